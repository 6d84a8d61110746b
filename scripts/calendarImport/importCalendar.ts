import { mkdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { calendarSchema, type Calendar } from '@/harbours/calendarSchema';
import { createTideCatalogue } from '@/tides/catalogue';
import { addDays } from '@/time/localDate';

import { loadHarbours } from '../data/loadHarbours';
import { DATA_DIRECTORY, readCalendars } from '../data/readHarbours';
import { readReferencePoints } from '../data/readReferencePoints';
import { findMissingDateWarnings, findRuleWarnings } from './findWarnings';
import { parseCalendar } from './parseCalendar';

interface ImportOptions {
  readonly harbourId: string;
  readonly filePath: string;
  readonly isDryRun: boolean;
  /** Holds `harbours/` and receives `calendars/`. */
  readonly dataDirectory?: string;
}

interface ImportResult {
  readonly output: string;
  readonly warnings: readonly string[];
}

/** A year of two tides a day takes about 20 kB. */
export const MAX_FILE_SIZE_BYTES = 1_000_000;

/** Throws, and writes nothing, when any row is unreadable or overlaps another. */
export function importCalendar({
  harbourId,
  filePath,
  isDryRun,
  dataDirectory = DATA_DIRECTORY,
}: ImportOptions): ImportResult {
  const text = readCalendarFile(filePath);
  const catalogue = createTideCatalogue(readReferencePoints());
  const harbour = loadHarbours(catalogue, dataDirectory).find(({ id }) => id === harbourId);
  if (!harbour) throw new Error(`Unknown harbourId "${harbourId}"`);

  const { dates, entries } = parseCalendar(text, harbour.type === 'lock');
  const warnings = [
    ...findMissingDateWarnings(dates),
    ...findRuleWarnings(harbour, entries, catalogue),
  ];
  if (isDryRun) {
    const rows = entries.map(({ date, openMin, closeMin }) => [date, openMin, closeMin].join(','));
    return { output: ['date,open_min,close_min', ...rows].join('\n'), warnings };
  }

  const imported: Calendar = {
    harbourId,
    firstDate: dates[0],
    lastDate: dates[dates.length - 1],
    entries: entries.map(({ date, openMin, closeMin }) => ({ date, openMin, closeMin })),
  };
  const outputPath = path.join(dataDirectory, 'calendars', `${harbourId}.json`);
  const existing = readCalendars(dataDirectory).find((stored) => stored.harbourId === harbourId);
  const calendar = calendarSchema.parse(
    existing ? mergeCalendars(existing, imported, outputPath) : imported,
  );
  mkdirSync(path.dirname(outputPath), { recursive: true });
  writeFileSync(outputPath, formatCalendar(calendar));
  const period = `${calendar.firstDate} to ${calendar.lastDate}`;
  return { output: `Wrote ${entries.length} entries. ${outputPath} covers ${period}.`, warnings };
}

function readCalendarFile(filePath: string): string {
  const stats = statSync(filePath, { throwIfNoEntry: false });
  if (!stats?.isFile()) throw new Error(`No such file: ${filePath}`);
  if (stats.size > MAX_FILE_SIZE_BYTES) {
    throw new Error(`${filePath} has ${stats.size} bytes; the limit is ${MAX_FILE_SIZE_BYTES}`);
  }
  return readFileSync(filePath, 'utf8');
}

/** Next year's calendar must not erase the rest of this year's. */
function mergeCalendars(existing: Calendar, imported: Calendar, existingPath: string): Calendar {
  if (
    imported.firstDate > addDays(existing.lastDate, 1) ||
    existing.firstDate > addDays(imported.lastDate, 1)
  ) {
    throw new Error(
      `${existingPath} covers ${existing.firstDate} to ${existing.lastDate}, which does not ` +
        `adjoin ${imported.firstDate} to ${imported.lastDate}. Delete it, or add the dates between.`,
    );
  }
  return {
    harbourId: imported.harbourId,
    firstDate: existing.firstDate < imported.firstDate ? existing.firstDate : imported.firstDate,
    lastDate: existing.lastDate > imported.lastDate ? existing.lastDate : imported.lastDate,
    entries: [
      ...existing.entries.filter(({ date }) => date < imported.firstDate),
      ...imported.entries,
      ...existing.entries.filter(({ date }) => date > imported.lastDate),
    ],
  };
}

/** One entry a line, so that the file can be reviewed beside the harbour's own. */
function formatCalendar(calendar: Calendar): string {
  const text = JSON.stringify(calendar, null, 2);
  return `${text.replace(/\{\s+"date"[^}]+\}/g, (entry) => entry.replace(/\s+/g, ' '))}\n`;
}
