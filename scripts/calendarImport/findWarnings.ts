import { createAccessCalculator } from '@/harbours/accessCalculator';
import type { AccessWindow } from '@/harbours/accessWindow';
import type { Harbour } from '@/harbours/harbour';
import { isTideRule } from '@/harbours/rules/ruleTraits';
import type { TideCatalogue } from '@/tides/catalogue';
import { MS_PER_MINUTE } from '@/time/durations';
import type { Interval } from '@/time/intervals';
import { addDays, countDaysBetween, type LocalDate } from '@/time/localDate';
import { convertWallTime } from '@/time/zones';

import type { ParsedEntry } from './parseCalendar';

/** Under an hour, so that a calendar in the wrong time zone is caught. */
const RULE_TOLERANCE_MIN = 45;
const RULE_TOLERANCE_MS = RULE_TOLERANCE_MIN * MS_PER_MINUTE;

export function findMissingDateWarnings(sortedDates: readonly LocalDate[]): string[] {
  return sortedDates.slice(1).flatMap((date, index) => {
    const previousDate = sortedDates[index];
    if (countDaysBetween(previousDate, date) === 1) return [];
    const range = [...new Set([addDays(previousDate, 1), addDays(date, -1)])].join(' to ');
    return `no row for ${range}; the harbour will read "Closed all day"`;
  });
}

/** Compares each entry with the harbour's tide rule, where it has one. */
export function findRuleWarnings(
  harbour: Harbour,
  entries: readonly ParsedEntry[],
  catalogue: TideCatalogue,
): string[] {
  if (harbour.noTimesReason || !harbour.rules.some(isTideRule)) return [];
  const ruleOnlyHarbour = { ...harbour, calendar: null, governingLevel: null };
  const boat = { draughtM: 0, marginM: 0 };
  const calculator = createAccessCalculator({ boat, catalogue, allowance: null });
  return entries.flatMap(({ date, openMin, closeMin, lineNumber }) => {
    const published = {
      startMs: convertWallTime(date, openMin, harbour.timeZone),
      endMs: convertWallTime(date, closeMin ?? openMin, harbour.timeZone),
    };
    const nearbyOpenings = calculator.findOpeningWindows(ruleOnlyHarbour, {
      startMs: published.startMs - RULE_TOLERANCE_MS,
      endMs: published.endMs + RULE_TOLERANCE_MS,
    });
    return nearbyOpenings.some((opening) => isMatch(published, opening))
      ? []
      : `line ${lineNumber} (${date}) is more than ${RULE_TOLERANCE_MIN} min from the harbour's rule`;
  });
}

/** A locking has no edges to compare, so being nearby is enough. */
function isMatch(published: Interval, opening: AccessWindow): boolean {
  return (
    opening.isLocking ||
    published.startMs === published.endMs ||
    (Math.abs(published.startMs - opening.startMs) <= RULE_TOLERANCE_MS &&
      Math.abs(published.endMs - opening.endMs) <= RULE_TOLERANCE_MS)
  );
}
