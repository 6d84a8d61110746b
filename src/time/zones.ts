// The full zone data is required: the smaller builds have no summer time after 2030.
import moment from 'moment-timezone';

import { MINUTES_PER_DAY, MS_PER_DAY, MS_PER_MINUTE } from './durations';
import type { Interval } from './intervals';
import { getUtcDate, getUtcMidnightMs, type LocalDate } from './localDate';

/** Which instant to take when a clock change repeats or skips a wall-clock time. */
export type Disambiguation = 'earlier' | 'later';

const zonesByName = new Map<string, moment.MomentZone>();

export function isTimeZone(name: string): boolean {
  return moment.tz.zone(name) !== null;
}

export function getUtcOffsetMs(timeMs: number, timeZone: string): number {
  // moment counts minutes west of UTC.
  return 0 - getZone(timeZone).utcOffset(timeMs) * MS_PER_MINUTE;
}

export function getZoneAbbreviation(timeMs: number, timeZone: string): string {
  return getZone(timeZone).abbr(timeMs);
}

export function getLocalDate(timeMs: number, timeZone: string): LocalDate {
  return getUtcDate(timeMs + getUtcOffsetMs(timeMs, timeZone));
}

/** Returns the wall-clock minute of the day, 0 to 1439. */
export function getWallMinute(timeMs: number, timeZone: string): number {
  const minuteCount = Math.floor((timeMs + getUtcOffsetMs(timeMs, timeZone)) / MS_PER_MINUTE);
  return ((minuteCount % MINUTES_PER_DAY) + MINUTES_PER_DAY) % MINUTES_PER_DAY;
}

/** Converts a wall-clock minute of `date` to an instant. `wallMinute` above 1440 is the next day. */
export function convertWallTime(
  date: LocalDate,
  wallMinute: number,
  timeZone: string,
  disambiguation: Disambiguation = 'earlier',
): number {
  const wallMs = getUtcMidnightMs(date) + wallMinute * MS_PER_MINUTE;
  const candidatesMs = listCandidateInstants(wallMs, timeZone);
  const matchesMs = candidatesMs.filter((timeMs) => readsAs(timeMs, wallMs, timeZone));
  const choicesMs = matchesMs.length > 0 ? matchesMs : candidatesMs;
  return disambiguation === 'earlier' ? Math.min(...choicesMs) : Math.max(...choicesMs);
}

/** Returns the instants of `dayCount` local days from `date`. A day lasts 23, 24 or 25 hours. */
export function getDayInterval(date: LocalDate, timeZone: string, dayCount = 1): Interval {
  return {
    startMs: convertWallTime(date, 0, timeZone),
    endMs: convertWallTime(date, dayCount * MINUTES_PER_DAY, timeZone),
  };
}

/** True when the wall-clock time of `timeMs` occurs twice because the clocks go back. */
export function isRepeatedWallTime(timeMs: number, timeZone: string): boolean {
  const wallMs = timeMs + getUtcOffsetMs(timeMs, timeZone);
  return listCandidateInstants(wallMs, timeZone).some(
    (candidateMs) => candidateMs !== timeMs && readsAs(candidateMs, wallMs, timeZone),
  );
}

/** Applies the offsets of the day before and the day after, which differ across a clock change. */
function listCandidateInstants(wallMs: number, timeZone: string): number[] {
  return [
    wallMs - getUtcOffsetMs(wallMs - MS_PER_DAY, timeZone),
    wallMs - getUtcOffsetMs(wallMs + MS_PER_DAY, timeZone),
  ];
}

function readsAs(timeMs: number, wallMs: number, timeZone: string): boolean {
  return timeMs + getUtcOffsetMs(timeMs, timeZone) === wallMs;
}

/** Cached because `moment.tz.zone` normalises the name on every call. */
function getZone(timeZone: string): moment.MomentZone {
  const cachedZone = zonesByName.get(timeZone);
  if (cachedZone) return cachedZone;
  const zone = moment.tz.zone(timeZone);
  if (!zone) throw new RangeError(`Unknown timeZone "${timeZone}"`);
  zonesByName.set(timeZone, zone);
  return zone;
}
