import { readFileSync, statSync } from 'node:fs';
import Papa from 'papaparse';
import { z } from 'zod';

const MAX_FILE_SIZE_BYTES = 5_000_000;
const DELIMITERS = [',', ';', '\t'];

/**
 * Reads the rows below the header that has every column of `rowSchema`. Column order, letter case,
 * title rows and empty rows do not matter. An error names the file, row and column.
 */
export function readCsvTable<Shape extends z.ZodRawShape>(
  filePath: string,
  rowSchema: z.ZodObject<Shape>,
): z.output<z.ZodObject<Shape>>[] {
  if (statSync(filePath).size > MAX_FILE_SIZE_BYTES) {
    throw new Error(`${filePath}: file is larger than ${MAX_FILE_SIZE_BYTES} bytes`);
  }
  const columns = Object.keys(rowSchema.shape);
  const text = readFileSync(filePath, 'utf8').replace(/\r\n?/g, '\n');
  const table = findTable(text, columns);
  if (!table) {
    throw new Error(`${filePath}: expected UTF-8 text with the header ${columns.join(',')}`);
  }
  const { rows, headerIndex, header } = table;
  const records = rows.flatMap((cells, rowIndex) => {
    const isEmpty = cells.every((cell) => cell === '');
    if (rowIndex <= headerIndex || isEmpty || normalizeHeader(cells).join() === header.join()) {
      return [];
    }
    const location = `${filePath}, row ${rowIndex + 1}`;
    if (cells.slice(header.length).some((cell) => cell !== '')) {
      throw new Error(`${location}: ${cells.length} values for ${header.length} columns`);
    }
    const values = Object.fromEntries(header.map((name, index) => [name, cells[index] ?? '']));
    const result = rowSchema.safeParse(values);
    if (result.success) return [result.data];
    const [{ path, message }] = result.error.issues;
    const column = String(path[0]);
    throw new Error(`${location}: ${column} "${values[column]}": ${message}`);
  });
  if (records.length === 0) throw new Error(`${filePath}: no rows below the header`);
  return records;
}

function findTable(
  text: string,
  columns: readonly string[],
): { rows: string[][]; headerIndex: number; header: string[] } | null {
  for (const delimiter of DELIMITERS) {
    const rows = Papa.parse<string[]>(text, { delimiter, transform: (cell) => cell.trim() }).data;
    const headerIndex = rows.findIndex((cells) =>
      columns.every((column) => normalizeHeader(cells).includes(column)),
    );
    if (headerIndex >= 0) return { rows, headerIndex, header: normalizeHeader(rows[headerIndex]) };
  }
  return null;
}

function normalizeHeader(cells: readonly string[]): string[] {
  return cells.map((cell) => cell.toLowerCase().replace(/[\s-]+/g, '_'));
}
