import initSqlJs from 'sql.js';

import { createSerialDatabase } from '@/storage/serialDatabase';

/** A real SQLite database in memory. */
export async function createTestDatabase() {
  const database = new (await initSqlJs()).Database();
  return createSerialDatabase({
    execute: async (sql) => void database.exec(sql),
    run: async (sql, parameters = []) => void database.run(sql, [...parameters]),
    async selectRows(sql, parameters = []) {
      const [result = { columns: [], values: [] }] = database.exec(sql, [...parameters]);
      return result.values.map((values) =>
        Object.fromEntries(result.columns.map((column, index) => [column, values[index]])),
      );
    },
  });
}
