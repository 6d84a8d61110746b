import type { SqlConnection } from '@/services/SqlDatabase';
import { insertRows } from '@/storage/insertRows';

import { createCatalogueEntry, createLazyCatalogue, type TideCatalogue } from './catalogue';
import type { ReferencePoint, ReferencePointRecord } from './referencePointSchema';

/** The harmonics are a separate column so that launch does not parse them. */
export const TIDE_TABLES_V1 = `
  CREATE TABLE reference_points (
    id TEXT PRIMARY KEY NOT NULL,
    point_json TEXT NOT NULL,
    harmonics_json TEXT NOT NULL
  );
`;

export async function replaceReferencePoints(
  transaction: SqlConnection,
  records: readonly ReferencePointRecord[],
): Promise<void> {
  const rows = records
    .map(createCatalogueEntry)
    .map(({ point, readHarmonics }) => [
      point.id,
      JSON.stringify(point),
      JSON.stringify(readHarmonics()),
    ]);
  await transaction.execute('DELETE FROM reference_points');
  const insertSql = 'INSERT INTO reference_points (id, point_json, harmonics_json)';
  await insertRows(transaction, insertSql, rows);
}

/** The rows were validated before they were written. */
export async function loadTideCatalogue(connection: SqlConnection): Promise<TideCatalogue> {
  const rows = await connection.selectRows<{ point_json: string; harmonics_json: string }>(
    'SELECT point_json, harmonics_json FROM reference_points ORDER BY id',
  );
  return createLazyCatalogue(
    rows.map((row) => ({
      point: JSON.parse(row.point_json) as ReferencePoint,
      readHarmonics: () => JSON.parse(row.harmonics_json),
    })),
  );
}
