import type { Services } from '@/services/Services';

import { createModeControl } from '../createModeControl';
import type { DevControl } from '../DevControl';

type Storage = Pick<Services, 'database' | 'keyValueStore'>;

/** In the mode "full", reads work and every write is rejected. */
export function addStorageFailures({
  database,
  keyValueStore,
}: Storage): Storage & { controls: DevControl[] } {
  const control = createModeControl('Storage', ['working', 'full']);

  async function runWrite(write: () => Promise<void>): Promise<void> {
    if (control.getValue() === 'full') throw new Error('Storage mode is "full"');
    await write();
  }

  return {
    controls: [control],
    database: {
      selectRows: database.selectRows,
      execute: (sql) => runWrite(() => database.execute(sql)),
      run: (sql, parameters) => runWrite(() => database.run(sql, parameters)),
      runTransaction: (task) => runWrite(() => database.runTransaction(task)),
    },
    keyValueStore: {
      getItem: (key) => keyValueStore.getItem(key),
      setItem: (key, value) => runWrite(() => keyValueStore.setItem(key, value)),
    },
  };
}
