import type { LocalDate } from '@/time/localDate';

import type { ScheduleEntry } from './calendarSchema';
import type { HarbourRecord } from './harbourSchema';
import type { OwnField, OwnFigures } from './ownFiguresSchema';
import type { Rule } from './rules/ruleSchema';

export const LEVEL_FIELDS = ['sillLevel', 'approachLevel', 'bottomLevel'] as const;

export type LevelField = (typeof LEVEL_FIELDS)[number];

export type NoTimesReason = NonNullable<HarbourRecord['noTimesReason']> | 'noReferencePoint';

export const BERTH_OFFSET_RANGE = { minM: -5, maxM: 5 } as const;

/** Up to this much notice can be given by radio during the approach. */
const MAX_APPROACH_NOTICE_HOURS = 1;

/** A calendar whose entries are parsed on first use. */
export interface HarbourCalendar {
  readonly firstDate: LocalDate;
  readonly lastDate: LocalDate;
  listEntries(date: LocalDate): readonly ScheduleEntry[];
}

/** The highest known level, which decides whether the boat has enough water. */
export interface GoverningLevel {
  readonly kind: 'sill' | 'approach' | 'bottom' | 'berth';
  readonly levelM: number;
}

/**
 * A record with the user's figures applied. Levels are above chart datum, except where the harbour
 * has no reference point to convert them with; no times are computed from those.
 */
export interface Harbour extends Omit<HarbourRecord, 'noTimesReason'> {
  readonly shortName: string;
  readonly timeZone: string;
  readonly rules: Rule[];
  /** `own` was added by the user. `removed` left the data, but has figures of the user's. */
  readonly origin: 'bundled' | 'own' | 'removed';
  /** Why times cannot be computed, or null when they can. Published times apply regardless. */
  readonly noTimesReason: NoTimesReason | null;
  /** Null when the depth is not checked. */
  readonly governingLevel: GoverningLevel | null;
  /** Positive when the user's berth dries higher than the harbour's bottom. */
  readonly berthOffsetM: number;
  /** The level of the user's berth, or null with no offset. */
  readonly berthLevelM: number | null;
  readonly calendar: HarbourCalendar | null;
  /** The record without the user's figures. */
  readonly record: HarbourRecord;
  readonly ownFigures: OwnFigures;
  /** Overridden fields whose value in the record changed after the user saved theirs. */
  readonly updatedFields: readonly OwnField[];
}

/** The published entries of `date`: empty when closed all day, null when no calendar covers it. */
export function findPublishedEntries(
  { calendar, ownFigures }: Harbour,
  date: LocalDate,
): readonly ScheduleEntry[] | null {
  const ownEntries = ownFigures.scheduleEntries?.filter((entry) => entry.date === date);
  if (ownEntries?.length) return ownEntries;
  const isCovered = calendar && date >= calendar.firstDate && date <= calendar.lastDate;
  return isCovered ? calendar.listEntries(date) : null;
}

/** Returns null when the harbour has times on `date`. */
export function getNoTimesReason(harbour: Harbour, date: LocalDate): NoTimesReason | null {
  return findPublishedEntries(harbour, date) ? null : harbour.noTimesReason;
}

export function hasPublishedTimes({ calendar, ownFigures }: Harbour): boolean {
  return calendar !== null || ownFigures.scheduleEntries !== undefined;
}

/** False when the harbour has no times on any date. */
export function mayHaveTimes(harbour: Harbour): boolean {
  return harbour.noTimesReason === null || hasPublishedTimes(harbour);
}

/** True when the harbour does not open on `date` for a boat that has not booked. */
export function needsBooking(harbour: Harbour, date: LocalDate): boolean {
  const { noticeHours = 0 } = harbour;
  return noticeHours > MAX_APPROACH_NOTICE_HOURS && findPublishedEntries(harbour, date) === null;
}

export function hasOwnFigures(harbour: Harbour): boolean {
  return Object.keys(harbour.ownFigures).length > 0;
}
