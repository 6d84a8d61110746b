import { createHash, randomUUID } from 'node:crypto';

import { bundledData } from '@/adapters/bundledData';
import { createHttpDataHost } from '@/adapters/createHttpDataHost';

import { createDevServices } from '../../dev/createDevServices';
import { applyScenario } from '../../dev/scenario';
import { createMemoryKeyValueStore } from './createMemoryKeyValueStore';
import { createTestDatabase } from './createTestDatabase';

/** Friday 4 June 2027, 09:05 in France. */
export const DEFAULT_TIME = '2027-06-04T09:05:00+02:00';

/**
 * Returns the dev entry's fakes on real SQL, in the state of a `Scenario` (dev/scenario.ts).
 * `files` replaces bundled files: `{ 'calendars.json': (records) => [...records, fixture] }`.
 */
export async function createTestServices({
  time = DEFAULT_TIME,
  deviceTimeZone = 'Europe/Paris',
  files = {},
  database = undefined,
  keyValueStore = createMemoryKeyValueStore(),
  dataHost = createHttpDataHost(undefined),
  ...scenario
} = {}) {
  const services = createDevServices({
    bundledData: {
      readManifest: bundledData.readManifest,
      readFile: (name) => (files[name] ?? ((records) => records))(bundledData.readFile(name)),
    },
    clock: {
      getTimeMs: () => Date.parse(time),
      getTimeZone: () => deviceTimeZone,
      subscribe: () => () => undefined,
    },
    cryptography: {
      createUuid: randomUUID,
      computeSha256: async (text) => createHash('sha256').update(text).digest('hex'),
    },
    database: database ?? (await createTestDatabase()),
    dataHost,
    deviceLocale: { getLanguageCodes: () => ['en'] },
    keyValueStore,
  });
  await applyScenario(services, { time, ...scenario });
  return services;
}
