import type { SqlDatabase } from '@/services/SqlDatabase';

/** `migrations[n]` is the SQL that takes `user_version` from n to n + 1. */
export async function migrateDatabase(
  database: SqlDatabase,
  migrations: readonly string[],
): Promise<void> {
  const [{ user_version: storedVersion }] = await database.selectRows<{ user_version: number }>(
    'PRAGMA user_version',
  );
  if (storedVersion > migrations.length) {
    throw new Error(`user_version ${storedVersion} is newer than supported ${migrations.length}`);
  }
  for (let version = storedVersion; version < migrations.length; version++) {
    await database.runTransaction(async (transaction) => {
      await transaction.execute(migrations[version]);
      await transaction.execute(`PRAGMA user_version = ${version + 1}`);
    });
  }
}
