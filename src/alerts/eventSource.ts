import type { Anchorage } from '@/anchorages/anchorage';
import { findGroundings, getGroundingInterval } from '@/anchorages/groundings';
import { createAnchorageSite, type KeelSiteContext } from '@/anchorages/keelSite';
import type { AccessCalculator } from '@/harbours/accessCalculator';
import type { AccessWindow } from '@/harbours/accessWindow';
import { findDepartureIntervals } from '@/harbours/departureIntervals';
import type { Harbour } from '@/harbours/harbour';
import { hasOverlap, type Interval } from '@/time/intervals';
import { getLocalDate } from '@/time/zones';

import type { AlertSubject, EventKind } from './alert';

/** Everything that an event's time depends on. */
export interface EventContext extends KeelSiteContext {
  readonly calculator: AccessCalculator;
  readonly harboursById: ReadonlyMap<string, Harbour>;
  readonly anchorages: readonly Anchorage[];
}

/** One end of an interval. */
export interface AlertEvent {
  readonly kind: EventKind;
  readonly timeMs: number;
  /** An unknown end is infinite. */
  readonly interval: Interval;
  readonly isApproximate: boolean;
}

export interface EventSource {
  readonly name: string;
  readonly timeZone: string;
  /** The route that shows the event. */
  getPath(eventMs: number): string;
  /** Returns the ends of the intervals that overlap `period`, in time order. */
  findEvents(period: Interval): AlertEvent[];
}

/** Returns null when the subject no longer exists. */
export function createEventSource(
  subject: AlertSubject,
  context: EventContext,
): EventSource | null {
  const { harboursById, calculator } = context;
  switch (subject.kind) {
    case 'harbour': {
      const harbour = harboursById.get(subject.harbourId);
      return harbour ? createHarbourSource(harbour, calculator) : null;
    }
    case 'anchorage': {
      const anchorage = context.anchorages.find(({ id }) => id === subject.anchorageId);
      return anchorage ? createAnchorageSource(anchorage, context) : null;
    }
    case 'passage': {
      const from = harboursById.get(subject.fromHarbourId);
      const to = harboursById.get(subject.toHarbourId);
      return from && to ? createPassageSource(from, to, subject.durationMs, calculator) : null;
    }
  }
}

function createHarbourSource(harbour: Harbour, calculator: AccessCalculator): EventSource {
  const { id, shortName, timeZone } = harbour;
  return {
    name: shortName,
    timeZone,
    getPath: (eventMs) => `/harbour/${id}?date=${getLocalDate(eventMs, timeZone)}`,
    findEvents: (period) =>
      calculator
        .findAccessWindows(harbour, period)
        .flatMap((window) =>
          listEnds(
            window,
            window.isLocking ? [null, 'locking'] : ['opening', 'closing'],
            hasRuleBasis(window),
          ),
        ),
  };
}

function createAnchorageSource(anchorage: Anchorage, context: EventContext): EventSource | null {
  const site = createAnchorageSite(anchorage, context);
  if (site === null) return null;
  return {
    name: anchorage.name,
    timeZone: site.timeZone,
    getPath: () => `/anchorage/${anchorage.id}`,
    findEvents: (period) =>
      findGroundings(site, period).flatMap((grounding) =>
        listEnds(getGroundingInterval(grounding), ['touch', 'refloat'], false),
      ),
  };
}

function createPassageSource(
  from: Harbour,
  to: Harbour,
  durationMs: number,
  calculator: AccessCalculator,
): EventSource {
  return {
    name: `${from.shortName} – ${to.shortName}`,
    timeZone: from.timeZone,
    getPath: () => `/passage?from=${from.id}&to=${to.id}`,
    findEvents(period) {
      const arrivalPeriod = {
        startMs: period.startMs + durationMs,
        endMs: period.endMs + durationMs,
      };
      const departureWindows = calculator.findAccessWindows(from, period);
      const arrivalWindows = calculator.findAccessWindows(to, arrivalPeriod);
      const isApproximate = [...departureWindows, ...arrivalWindows].some(hasRuleBasis);
      return findDepartureIntervals(departureWindows, arrivalWindows, durationMs)
        .filter((interval) => hasOverlap(interval, period))
        .flatMap((interval) =>
          listEnds(interval, ['firstDeparture', 'lastDeparture'], isApproximate),
        );
    },
  };
}

function listEnds(
  interval: Interval,
  [startKind, endKind]: readonly [EventKind | null, EventKind],
  isApproximate: boolean,
): AlertEvent[] {
  const end = { kind: endKind, timeMs: interval.endMs, interval, isApproximate };
  const events = startKind ? [{ ...end, kind: startKind, timeMs: interval.startMs }, end] : [end];
  return events.filter(({ timeMs }) => Number.isFinite(timeMs));
}

function hasRuleBasis(window: AccessWindow): boolean {
  return window.basis === 'rule';
}
