import type { SqlConnection } from '@/services/SqlDatabase';
import { insertRows } from '@/storage/insertRows';

import type { Calendar, ScheduleEntry } from './calendarSchema';
import type { HarbourCalendar } from './harbour';
import { createHarbourCalendar } from './harbourCalendar';
import type { HarbourRecord } from './harbourSchema';
import type { OwnEntry } from './ownFigures';
import type { OwnFigures } from './ownFiguresSchema';

/** The user's tables have no foreign key to `harbours`: their rows outlive a removed harbour. */
export const HARBOUR_TABLES_V1 = `
  CREATE TABLE harbours (id TEXT PRIMARY KEY, record TEXT NOT NULL);
  CREATE TABLE calendars (
    harbour_id TEXT PRIMARY KEY,
    first_date TEXT NOT NULL,
    last_date TEXT NOT NULL,
    entries TEXT NOT NULL
  );
  CREATE TABLE own_figures (
    harbour_id TEXT PRIMARY KEY,
    figures TEXT NOT NULL,
    base_record TEXT NOT NULL,
    base_entries TEXT NOT NULL,
    is_own_harbour INTEGER NOT NULL
  );
  CREATE TABLE berth_offsets (
    harbour_id TEXT PRIMARY KEY,
    offset_m REAL NOT NULL CHECK (offset_m BETWEEN -5 AND 5),
    updated_at TEXT NOT NULL
  );
`;

export interface HarbourData {
  readonly records: readonly HarbourRecord[];
  readonly calendarsById: ReadonlyMap<string, HarbourCalendar>;
}

export async function replaceHarbourData(
  transaction: SqlConnection,
  records: readonly HarbourRecord[],
  calendars: readonly Calendar[],
): Promise<void> {
  await transaction.execute('DELETE FROM harbours; DELETE FROM calendars;');
  await insertRows(
    transaction,
    'INSERT INTO harbours (id, record)',
    records.map((record) => [record.id, JSON.stringify({ ...record, remarks: undefined })]),
  );
  await insertRows(
    transaction,
    'INSERT INTO calendars (harbour_id, first_date, last_date, entries)',
    calendars.map(({ harbourId, firstDate, lastDate, entries }) => [
      harbourId,
      firstDate,
      lastDate,
      JSON.stringify(entries),
    ]),
  );
}

/** Rows were validated before they were written, so launch does not validate them again. */
export async function selectHarbourData(connection: SqlConnection): Promise<HarbourData> {
  const harbourRows = await connection.selectRows<{ record: string }>(
    'SELECT record FROM harbours',
  );
  const calendarRows = await connection.selectRows<{
    harbour_id: string;
    first_date: string;
    last_date: string;
    entries: string;
  }>('SELECT harbour_id, first_date, last_date, entries FROM calendars');
  return {
    records: harbourRows.map((row) => JSON.parse(row.record) as HarbourRecord),
    calendarsById: new Map(
      calendarRows.map((row) => [
        row.harbour_id,
        createHarbourCalendar(
          row.first_date,
          row.last_date,
          () => JSON.parse(row.entries) as ScheduleEntry[],
        ),
      ]),
    ),
  };
}

export async function selectOwnEntries(connection: SqlConnection): Promise<Map<string, OwnEntry>> {
  const rows = await connection.selectRows<{
    harbour_id: string;
    figures: string;
    base_record: string;
    base_entries: string;
    is_own_harbour: number;
  }>('SELECT harbour_id, figures, base_record, base_entries, is_own_harbour FROM own_figures');
  return new Map(
    rows.map((row) => [
      row.harbour_id,
      {
        figures: JSON.parse(row.figures) as OwnFigures,
        baseRecord: JSON.parse(row.base_record) as HarbourRecord,
        baseEntries: JSON.parse(row.base_entries) as ScheduleEntry[],
        isOwnHarbour: row.is_own_harbour === 1,
      },
    ]),
  );
}

export function upsertOwnEntry(connection: SqlConnection, entry: OwnEntry): Promise<void> {
  return connection.run(
    `INSERT OR REPLACE INTO own_figures
     (harbour_id, figures, base_record, base_entries, is_own_harbour) VALUES (?, ?, ?, ?, ?)`,
    [
      entry.baseRecord.id,
      JSON.stringify(entry.figures),
      JSON.stringify(entry.baseRecord),
      JSON.stringify(entry.baseEntries),
      Number(entry.isOwnHarbour),
    ],
  );
}

export function deleteOwnEntry(connection: SqlConnection, harbourId: string): Promise<void> {
  return connection.run('DELETE FROM own_figures WHERE harbour_id = ?', [harbourId]);
}

export async function selectBerthOffsets(connection: SqlConnection): Promise<Map<string, number>> {
  const rows = await connection.selectRows<{ harbour_id: string; offset_m: number }>(
    'SELECT harbour_id, offset_m FROM berth_offsets',
  );
  return new Map(rows.map((row) => [row.harbour_id, row.offset_m]));
}

export function upsertBerthOffset(
  connection: SqlConnection,
  harbourId: string,
  offsetM: number,
  timeMs: number,
): Promise<void> {
  return connection.run(
    'INSERT OR REPLACE INTO berth_offsets (harbour_id, offset_m, updated_at) VALUES (?, ?, ?)',
    [harbourId, offsetM, new Date(timeMs).toISOString()],
  );
}
