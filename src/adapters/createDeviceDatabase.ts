import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

import type { SqlDatabase } from '@/services/SqlDatabase';
import { createSerialDatabase } from '@/storage/serialDatabase';

const DATABASE_NAME = 'halftide.db';

/** Opens on first use, so that a failure reaches the startup screen and a retry opens again. */
export function createDeviceDatabase(): SqlDatabase {
  let database: SQLiteDatabase | undefined;

  async function openDatabase(): Promise<SQLiteDatabase> {
    if (!database) {
      database = await openDatabaseAsync(DATABASE_NAME);
      await database.execAsync('PRAGMA journal_mode = WAL');
    }
    return database;
  }

  return createSerialDatabase({
    execute: async (sql) => (await openDatabase()).execAsync(sql),
    async run(sql, parameters = []) {
      await (await openDatabase()).runAsync(sql, [...parameters]);
    },
    selectRows: async (sql, parameters = []) =>
      (await openDatabase()).getAllAsync(sql, [...parameters]),
  });
}
