import type { SqlConnection } from '@/services/SqlDatabase';

import { manifestSchema, type Manifest } from './manifest';

/** The version is stored with the data, so that one transaction changes both. */
export const UPDATE_TABLES_V1 = `
  CREATE TABLE installed_data (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    manifest TEXT NOT NULL
  );
`;

export async function selectInstalledManifest(connection: SqlConnection): Promise<Manifest | null> {
  const [row] = await connection.selectRows<{ manifest: string }>(
    'SELECT manifest FROM installed_data',
  );
  return row ? (manifestSchema.safeParse(JSON.parse(row.manifest)).data ?? null) : null;
}

export async function replaceInstalledManifest(
  connection: SqlConnection,
  manifest: Manifest,
): Promise<void> {
  await connection.run('INSERT OR REPLACE INTO installed_data (id, manifest) VALUES (1, ?)', [
    JSON.stringify(manifest),
  ]);
}
