import type { SqlJsStatic } from 'sql.js';

import type { SqlDatabase, SqlValue } from '@/services/SqlDatabase';
import { createSerialDatabase } from '@/storage/serialDatabase';

/** A real SQLite database in memory, for tests and benchmarks. */
export function createMemoryDatabase(sqlJs: SqlJsStatic): SqlDatabase {
  const database = new sqlJs.Database();
  return createSerialDatabase({
    execute: async (sql) => void database.exec(sql),
    run: async (sql, parameters = []) => void database.run(sql, [...parameters]),
    async selectRows<Row>(sql: string, parameters: readonly SqlValue[] = []) {
      const [result = { columns: [], values: [] }] = database.exec(sql, [...parameters]);
      return result.values.map(
        (values) =>
          Object.fromEntries(result.columns.map((column, index) => [column, values[index]])) as Row,
      );
    },
  });
}
