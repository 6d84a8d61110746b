import type { SqlConnection, SqlValue } from '@/services/SqlDatabase';

/** SQLite has allowed 32,766 parameters per statement since 3.32. */
const MAX_PARAMETER_COUNT = 30_000;

/**
 * Appends `VALUES` for `rows` to `insertSql`, such as `INSERT INTO harbours (id, record)`.
 * Rows are batched because each statement is one round trip to native code.
 */
export async function insertRows(
  connection: SqlConnection,
  insertSql: string,
  rows: readonly (readonly SqlValue[])[],
): Promise<void> {
  if (rows.length === 0) return;
  const rowPlaceholders = `(${rows[0].map(() => '?').join(', ')})`;
  const batchSize = Math.floor(MAX_PARAMETER_COUNT / rows[0].length);
  for (let startIndex = 0; startIndex < rows.length; startIndex += batchSize) {
    const batch = rows.slice(startIndex, startIndex + batchSize);
    const placeholders = batch.map(() => rowPlaceholders).join(', ');
    await connection.run(`${insertSql} VALUES ${placeholders}`, batch.flat());
  }
}
