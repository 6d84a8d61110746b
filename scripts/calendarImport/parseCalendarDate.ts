import { LANGUAGES } from '@/i18n/languages';
import { formatDatePattern } from '@/time/formatDatePattern';
import {
  getIsoWeekday,
  getMonthStart,
  isLocalDate,
  listDates,
  type LocalDate,
} from '@/time/localDate';

import { splitWords } from './words';

const SAMPLE_MONDAY = '2024-01-01';
/** A spreadsheet may export a date with a time of midnight. */
const MIDNIGHT_PATTERN = /[ T]0?0:00(:00)?$/;
const ORDINAL_SUFFIXES = ['er', 'st', 'nd', 'rd', 'th'];

const MONTH_NAMES = Array.from({ length: 12 }, (_, monthIndex) =>
  listNames(getMonthStart(SAMPLE_MONDAY, monthIndex), ['MMMM', 'MMM']),
);
const WEEKDAY_NAMES = listDates(SAMPLE_MONDAY, 7).map((date) => listNames(date, ['dddd']));

/**
 * Reads `2027-06-04`, `4/6/2027`, `04.06.27`, `4 juin 2027` or `vr 4 jun 2027`. Returns null for
 * anything else, and where the weekday contradicts the date.
 */
export function parseCalendarDate(cell: string): LocalDate | null {
  const words = splitWords(cell.trim().replace(MIDNIGHT_PATTERN, '')).filter(
    (word) => !ORDINAL_SUFFIXES.includes(word),
  );
  const weekday = words.length === 4 ? words.shift() : undefined;
  if (words.length !== 3) return null;
  const [day, month, year] = /^\d{4}$/.test(words[0]) ? words.reverse() : words;
  const date = [
    year.length === 2 ? `20${year}` : year,
    parseMonth(month).padStart(2, '0'),
    day.padStart(2, '0'),
  ].join('-');
  if (!isLocalDate(date)) return null;
  return !weekday || isAbbreviation(weekday, WEEKDAY_NAMES[getIsoWeekday(date) - 1]) ? date : null;
}

/** Returns `word` itself unless it names exactly one month. */
function parseMonth(word: string): string {
  const matches = MONTH_NAMES.filter((names) => isAbbreviation(word, names));
  return matches.length === 1 ? String(MONTH_NAMES.indexOf(matches[0]) + 1) : word;
}

function isAbbreviation(word: string, names: readonly string[]): boolean {
  return names.some((name) => name.startsWith(word));
}

function listNames(date: LocalDate, patterns: readonly string[]): string[] {
  return LANGUAGES.flatMap((language) =>
    patterns.flatMap((pattern) => splitWords(formatDatePattern(date, pattern, language))),
  );
}
