import type { ScheduleEntry } from '@/harbours/calendarSchema';
import {
  createScheduleEntry,
  exceedsOvernightLimit,
  findOverlaps,
  MAX_OVERNIGHT_HOURS,
} from '@/harbours/scheduleEntries';
import { parseWallTime } from '@/i18n/parseWallTime';
import { MINUTES_PER_DAY } from '@/time/durations';
import { countDaysBetween, type LocalDate } from '@/time/localDate';

import { findTable, type Row, type Table } from './findTable';
import { parseCalendarDate } from './parseCalendarDate';
import { splitWords } from './words';

export interface ParsedEntry extends ScheduleEntry {
  readonly lineNumber: number;
}

interface ParsedCalendar {
  /** Every date that has a row, closed ones included, in order. */
  readonly dates: readonly LocalDate[];
  /** In time order. */
  readonly entries: readonly ParsedEntry[];
}

interface ParsedRow {
  readonly lineNumber: number;
  readonly date: LocalDate;
  readonly entries: readonly ParsedEntry[];
}

/** A longer period is a mistyped year, which would close the harbour on every date between. */
const MAX_DAY_COUNT = 731;
const MAX_REPORTED_ERROR_COUNT = 20;
/** What UTF-8 decoding makes of an accent in a spreadsheet's default encoding. */
const REPLACEMENT_CHARACTER = '\ufffd';
const ENCODING_ERROR = 'the text is not UTF-8; save the file as "CSV UTF-8"';
const NO_OPENING_PATTERN = /^(|x|closed|no opening|fermee?|pas d ouverture|gesloten|dicht)$/;
const DATE_OR_TIME_PATTERN = /\d\s*[:hu./-]\s*\d/i;

/** Throws one error that lists the line of every unreadable or overlapping row. */
export function parseCalendar(text: string, allowsLockings: boolean): ParsedCalendar {
  const table = findTable(text);
  const errors: string[] = [];
  const rows: ParsedRow[] = [];
  for (const row of table.rows.filter((candidate) => !isHeading(candidate, table))) {
    try {
      rows.push(parseRow(row, table, rows.at(-1)));
    } catch (error) {
      const { message } = error as Error;
      const cause = message.includes(REPLACEMENT_CHARACTER) ? ENCODING_ERROR : message;
      errors.push(`Line ${row.lineNumber}: ${cause}`);
    }
  }
  rows.sort((a, b) => a.date.localeCompare(b.date));
  const entries = rows
    .flatMap((row) => row.entries)
    .sort((a, b) => a.date.localeCompare(b.date) || a.openMin - b.openMin);
  errors.push(
    ...findMissingClosings(entries, allowsLockings),
    ...findOverlaps(entries).map(
      ([first, second]) => `Line ${second.lineNumber}: overlaps line ${first.lineNumber}`,
    ),
    ...findPeriodErrors(rows),
  );
  if (errors.length > 0) throw new Error(summarizeErrors(errors));
  if (entries.length === 0) throw new Error('No opening times below the header row');
  return { dates: [...new Set(rows.map((row) => row.date))], entries };
}

/** A month's name, a footnote or a repeated header. */
function isHeading({ cells }: Row, { header }: Table): boolean {
  const filledCells = cells.filter(Boolean);
  return (
    cells.every((cell, index) => cell === header.cells[index]) ||
    (filledCells.length === 1 &&
      /[a-z]{3}/i.test(filledCells[0]) &&
      !DATE_OR_TIME_PATTERN.test(filledCells[0]) &&
      !parseCalendarDate(filledCells[0]))
  );
}

function parseRow({ lineNumber, cells }: Row, table: Table, previous?: ParsedRow): ParsedRow {
  const { dateIndex, pairs } = table.columns;
  const extraCell = cells.slice(table.header.cells.length).find((cell) => /\d/.test(cell));
  if (extraCell) throw new Error(`"${extraCell}" is beyond the last column of the header`);
  const dateCell = cells[dateIndex] ?? '';
  const date = dateCell === '' ? previous?.date : parseCalendarDate(dateCell);
  if (!date) throw new Error(`unreadable date "${dateCell}"; expected DD/MM/YYYY or YYYY-MM-DD`);
  const entries = pairs.flatMap(({ openIndex, closeIndex }) => {
    const closeCell = closeIndex === undefined ? '' : cells[closeIndex];
    const entry = parseEntry(date, cells[openIndex] ?? '', closeCell ?? '');
    return entry ? { ...entry, lineNumber } : [];
  });
  // Merged cells export the date once. A time that runs backwards belongs to another date.
  const previousOpenMin = previous?.entries.at(-1)?.openMin ?? -1;
  if (dateCell === '' && entries.some(({ openMin }) => openMin < previousOpenMin)) {
    throw new Error('no date');
  }
  entries.slice(1).forEach(({ openMin }, index) => {
    if (openMin < entries[index].openMin) {
      throw new Error('a later column opens earlier; give each date its own row');
    }
  });
  return { lineNumber, date, entries };
}

function parseEntry(date: LocalDate, openCell: string, closeCell: string): ScheduleEntry | null {
  if (isNoOpening(openCell) && isNoOpening(closeCell)) return null;
  const openMin = parseTime(openCell, 'opening');
  if (openMin === MINUTES_PER_DAY) throw new Error('opens at 24:00; use 00:00 on the next date');
  const closeMin = isNoOpening(closeCell) ? null : parseTime(closeCell, 'closing');
  if (closeMin === openMin) throw new Error(`opens and closes at "${openCell}"`);
  const entry = createScheduleEntry(date, openMin, closeMin);
  if (exceedsOvernightLimit(entry)) {
    throw new Error(
      `"${openCell}" to "${closeCell}" is over ${MAX_OVERNIGHT_HOURS} h across midnight; ` +
        'swap the times, or split the row at 24:00',
    );
  }
  return entry;
}

function isNoOpening(cell: string): boolean {
  return !/[#?]/.test(cell) && NO_OPENING_PATTERN.test(splitWords(cell).join(' '));
}

function parseTime(cell: string, columnName: string): number {
  const wallMinute = parseWallTime(cell);
  if (wallMinute === null) {
    throw new Error(`unreadable ${columnName} time "${cell}"; expected 08:04, 8h04 or 08.04`);
  }
  return wallMinute;
}

/** A lock's calendar may list single lockings, but then no row has a closing time. */
function findMissingClosings(entries: readonly ParsedEntry[], allowsLockings: boolean): string[] {
  const unclosed = entries.filter(({ closeMin }) => closeMin === null);
  if (allowsLockings && unclosed.length === entries.length) return [];
  return unclosed.map(({ lineNumber }) => `Line ${lineNumber}: no closing time`);
}

function findPeriodErrors(sortedRows: readonly ParsedRow[]): string[] {
  const [first, last] = [sortedRows[0], sortedRows.at(-1)];
  if (!last || countDaysBetween(first.date, last.date) < MAX_DAY_COUNT) return [];
  return [
    `Line ${first.lineNumber} (${first.date}) and line ${last.lineNumber} (${last.date}) ` +
      `are more than ${MAX_DAY_COUNT} days apart`,
  ];
}

function summarizeErrors(errors: readonly string[]): string {
  const omittedCount = errors.length - MAX_REPORTED_ERROR_COUNT;
  const lines = errors.slice(0, MAX_REPORTED_ERROR_COUNT);
  return [...lines, ...(omittedCount > 0 ? [`and ${omittedCount} more errors`] : [])].join('\n');
}
