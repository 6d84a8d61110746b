import type { SqlConnection, SqlDatabase } from '@/services/SqlDatabase';

import { createTaskQueue } from './taskQueue';

/** Queues every call, because a concurrent statement would otherwise join an open transaction. */
export function createSerialDatabase(connection: SqlConnection): SqlDatabase {
  const enqueueTask = createTaskQueue();
  return {
    execute: (sql) => enqueueTask(() => connection.execute(sql)),
    run: (sql, parameters) => enqueueTask(() => connection.run(sql, parameters)),
    selectRows: (sql, parameters) => enqueueTask(() => connection.selectRows(sql, parameters)),
    runTransaction: (task) =>
      enqueueTask(async () => {
        await connection.execute('BEGIN');
        try {
          await task(connection);
          await connection.execute('COMMIT');
        } catch (error) {
          // SQLite has already rolled back after some errors, such as a full disk.
          await connection.execute('ROLLBACK').catch(() => undefined);
          throw error;
        }
      }),
  };
}
