import { randomUUID } from 'node:crypto';

import { ANCHORAGE_TABLES_V1 } from '@/anchorages/repository';
import { createAnchorageStore } from '@/anchorages/store';
import { createObservable } from '@/storage/observable';

import { addStorageFailures } from '../../dev/fakes/addStorageFailures';
import { createFakeClock } from '../../dev/fakes/createFakeClock';
import { createFakeCloudStore } from '../../dev/fakes/createFakeCloudStore';
import { createMemoryKeyValueStore } from '../support/createMemoryKeyValueStore';
import { createTestDatabase } from '../support/createTestDatabase';
import { SOLAR_CATALOGUE } from './fixtures';

export const START_MS = Date.parse('2027-06-04T12:00:00Z');

/** A fresh installation on the account whose cloud content is `items`. It syncs only on request. */
export async function createDevice({
  items = new Map(),
  maxByteCount = undefined,
  createUuid = randomUUID,
} = {}) {
  const database = await createTestDatabase();
  await database.execute(ANCHORAGE_TABLES_V1);
  const storage = addStorageFailures({ database, keyValueStore: createMemoryKeyValueStore() });
  const dependencies = {
    ...storage,
    clock: createFakeClock({ getTimeMs: () => START_MS, subscribe: () => () => undefined }),
    cloudStore: createFakeCloudStore(items, maxByteCount),
    cryptography: { createUuid },
    tideStore: { catalogue: createObservable(SOLAR_CATALOGUE) },
  };
  const store = await createAnchorageStore(dependencies);
  return {
    ...dependencies,
    store,
    relaunch: () => createAnchorageStore(dependencies),
    fillStorage: () => storage.controls[0].setValue('full'),
    synchronize: () => store.sync.synchronize(),
    getOutcome: () => store.sync.status.getValue().outcome,
    listNames: () =>
      store.anchorages
        .getValue()
        .map(({ name }) => name)
        .sort(),
  };
}
