import Papa from 'papaparse';

import { parseWallTime } from '@/i18n/parseWallTime';

import { parseCalendarDate } from './parseCalendarDate';
import { splitWords } from './words';

export interface Row {
  readonly lineNumber: number;
  readonly cells: readonly string[];
}

interface Columns {
  readonly dateIndex: number;
  /** One pair for each tide of a row. `closeIndex` is absent in a list of lockings. */
  readonly pairs: readonly { readonly openIndex: number; readonly closeIndex?: number }[];
}

export interface Table {
  readonly header: Row;
  readonly columns: Columns;
  /** The rows below the header, without empty ones. */
  readonly rows: readonly Row[];
}

const DELIMITERS = [',', ';', '\t', '|'];

/** `#REF!` and `####` are spreadsheet errors, not comments. */
const COMMENT_PATTERN = /^#\s/;
const DATE_WORD = /^(dates?|datum)$/;
const DAY_WORD = /^(day|jour|dag)$/;
const OPEN_WORD = /^(open|ouv|from$|start|debut|van$|vanaf|begin|locking|sas$|schutting)/;
const CLOSE_WORD = /^(clos|shut|ferm|to$|until|end$|fin$|sluit|dicht|gesloten|tot$|eind)/;
/** An opening height of 5.10 would otherwise be read as 05:10. */
const HEIGHT_WORD = /^(height|level|depth|hauteur|niveau|cote|hoogte|waterstand|peil|coef)/;
const NON_LOCAL_WORD = /^(utc|gmt|tu|min|minutes)$/;

/**
 * A title may contain any delimiter and any column name. So the delimiter is the first that gives
 * a row of data, and the header is the last row above that one to name the columns.
 */
export function findTable(text: string): Table {
  const parses = DELIMITERS.map((delimiter) => {
    const { rows, quoteErrorLine } = parseRows(text, delimiter);
    return { rows, quoteErrorLine, dataIndex: rows.findIndex(isDataRow) };
  });
  const parsesWithData = parses.filter(({ dataIndex }) => dataIndex >= 0);
  for (const { rows, quoteErrorLine, dataIndex } of [...parsesWithData, ...parses]) {
    const candidates = dataIndex >= 0 ? rows.slice(0, dataIndex).reverse() : rows;
    const header = candidates.find(({ cells }) => findColumns(cells) !== null);
    const columns = header && findColumns(header.cells);
    if (!columns) continue;
    if (quoteErrorLine) throw new Error(`Line ${quoteErrorLine}: a quotation mark is not closed`);
    checkHeader(header, columns);
    return { header, columns, rows: rows.slice(rows.indexOf(header) + 1) };
  }
  throw new Error(
    'No header row found. Expected UTF-8 CSV with the columns "Date, Open, Close", ' +
      '"Date, Ouverture, Fermeture" or "Datum, Open, Dicht"',
  );
}

function parseRows(text: string, delimiter: string): { rows: Row[]; quoteErrorLine?: number } {
  const { data, errors } = Papa.parse<string[]>(text.replace(/\r\n?/g, '\n'), { delimiter });
  let nextLineNumber = 1;
  const rows = data.map((cells) => {
    const lineNumber = nextLineNumber;
    // A quoted cell may span lines.
    nextLineNumber += cells.join('').split('\n').length;
    return { lineNumber, cells: cells.map((cell) => cell.trim()) };
  });
  return {
    rows: rows.filter(({ cells }) => cells.some(Boolean) && !COMMENT_PATTERN.test(cells[0])),
    quoteErrorLine: errors[0] && rows[errors[0].row ?? 0].lineNumber,
  };
}

function isDataRow({ cells }: Row): boolean {
  return cells.some((cell) => parseWallTime(cell) !== null) && cells.some(parseCalendarDate);
}

function findColumns(cells: readonly string[]): Columns | null {
  const wordsByColumn = cells.map(splitWords);
  const findIndexes = (pattern: RegExp): number[] =>
    wordsByColumn.flatMap((words, index) =>
      words.some((word) => pattern.test(word)) ? index : [],
    );
  // "Jour" beside "Date" holds the weekday.
  const dateIndexes = findIndexes(DATE_WORD);
  const [dateIndex] = [...dateIndexes, ...findIndexes(DAY_WORD)];
  const otherIndexes = [dateIndex, ...dateIndexes, ...findIndexes(HEIGHT_WORD)];
  const closeIndexes = findIndexes(CLOSE_WORD).filter((index) => !otherIndexes.includes(index));
  const openIndexes = findIndexes(OPEN_WORD).filter(
    (index) => !otherIndexes.includes(index) && !closeIndexes.includes(index),
  );
  const isPaired = closeIndexes.length === openIndexes.length || closeIndexes.length === 0;
  if (dateIndex === undefined || openIndexes.length === 0 || !isPaired) return null;
  return {
    dateIndex,
    pairs: openIndexes.map((openIndex, index) => ({ openIndex, closeIndex: closeIndexes[index] })),
  };
}

function checkHeader({ lineNumber, cells }: Row, { pairs }: Columns): void {
  for (const { openIndex, closeIndex } of pairs) {
    const name = cells[openIndex];
    const words = splitWords(name);
    if (words.some((word) => NON_LOCAL_WORD.test(word))) {
      throw new Error(`Line ${lineNumber}: column "${name}" is not a local clock time`);
    }
    // Openings whose closing column was not recognised must not pass for lockings.
    if (closeIndex === undefined && !words.some((word) => /^(locking|sas|schutting)/.test(word))) {
      throw new Error(`Line ${lineNumber}: column "${name}" has no closing column`);
    }
  }
}
