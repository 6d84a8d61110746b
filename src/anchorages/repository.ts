import type { SqlConnection, SqlDatabase } from '@/services/SqlDatabase';
import { insertRows } from '@/storage/insertRows';

import type { AnchorageRecord } from './anchorage';

/** Opening times have their own table because they are local to the device and are not edits. */
export const ANCHORAGE_TABLES_V1 = `
  CREATE TABLE anchorages (id TEXT PRIMARY KEY, record TEXT NOT NULL);
  CREATE TABLE anchorage_openings (anchorage_id TEXT PRIMARY KEY, opened_ms INTEGER NOT NULL);
`;

/** Includes tombstones. Rows were validated before they were written. */
export async function selectAnchorageRecords(
  connection: SqlConnection,
): Promise<AnchorageRecord[]> {
  const rows = await connection.selectRows<{ record: string }>('SELECT record FROM anchorages');
  return rows.map((row) => JSON.parse(row.record) as AnchorageRecord);
}

export function upsertAnchorageRecords(
  database: SqlDatabase,
  records: readonly AnchorageRecord[],
): Promise<void> {
  const rows = records.map((record) => [record.id, JSON.stringify(record)]);
  return database.runTransaction((transaction) =>
    insertRows(transaction, 'INSERT OR REPLACE INTO anchorages (id, record)', rows),
  );
}

export async function selectOpeningTimes(connection: SqlConnection): Promise<Map<string, number>> {
  const rows = await connection.selectRows<{ anchorage_id: string; opened_ms: number }>(
    'SELECT anchorage_id, opened_ms FROM anchorage_openings',
  );
  return new Map(rows.map((row) => [row.anchorage_id, row.opened_ms]));
}

export function upsertOpeningTime(
  connection: SqlConnection,
  anchorageId: string,
  openedMs: number,
): Promise<void> {
  return connection.run(
    'INSERT OR REPLACE INTO anchorage_openings (anchorage_id, opened_ms) VALUES (?, ?)',
    [anchorageId, openedMs],
  );
}
