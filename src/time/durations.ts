export const MS_PER_SECOND = 1000;
export const MS_PER_MINUTE = 60 * MS_PER_SECOND;
export const MS_PER_HOUR = 60 * MS_PER_MINUTE;
export const MS_PER_DAY = 24 * MS_PER_HOUR;
export const MINUTES_PER_HOUR = 60;
export const MINUTES_PER_DAY = 24 * MINUTES_PER_HOUR;

export function floorToMinute(timeMs: number): number {
  return Math.floor(timeMs / MS_PER_MINUTE) * MS_PER_MINUTE;
}

export function ceilToMinute(timeMs: number): number {
  return Math.ceil(timeMs / MS_PER_MINUTE) * MS_PER_MINUTE;
}

export function roundToMinute(timeMs: number): number {
  return Math.round(timeMs / MS_PER_MINUTE) * MS_PER_MINUTE;
}
