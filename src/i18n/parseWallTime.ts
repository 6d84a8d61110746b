import { MINUTES_PER_DAY, MINUTES_PER_HOUR } from '@/time/durations';

const SEPARATED_PATTERN = /^(\d{1,2})\s*[:.,hu]\s*([0-5]\d)(?::00)?$/;
const COMPACT_PATTERN = /^(\d{1,2})([0-5]\d)$/;
const WHOLE_HOUR_PATTERN = /^(\d{1,2})\s*[hu]$/;

/** Reads `08:04`, `8h04`, `8u04`, `08.04`, `0804` or `8h` as minutes from 0 to 1440. Otherwise null. */
export function parseWallTime(text: string): number | null {
  const normalized = text.trim().toLowerCase();
  const match =
    SEPARATED_PATTERN.exec(normalized) ??
    COMPACT_PATTERN.exec(normalized) ??
    WHOLE_HOUR_PATTERN.exec(normalized);
  if (!match) return null;
  const wallMinute = Number(match[1]) * MINUTES_PER_HOUR + Number(match[2] ?? 0);
  return wallMinute <= MINUTES_PER_DAY ? wallMinute : null;
}
