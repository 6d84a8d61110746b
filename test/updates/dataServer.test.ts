import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { createHttpDataHost } from '@/adapters/createHttpDataHost';
import { createStores } from '@/createStores';

import { createSampleUpdate } from '../../dev/sampleUpdate';
import { writeHostDirectory } from '../../scripts/data/dataRelease';
import { startDataServer } from '../../server/startDataServer';
import { createTestServices } from '../support/createTestServices';

const hostDirectory = mkdtempSync(path.join(tmpdir(), 'halftide-host-'));
let server;

beforeAll(async () => {
  writeHostDirectory(createSampleUpdate(Date.parse('2027-06-01T00:00Z')), hostDirectory);
  server = await startDataServer(hostDirectory, 0);
});

afterAll(() => {
  server.closeAllConnections();
  server.close();
  rmSync(hostDirectory, { recursive: true });
});

test('the app installs a release that the build wrote and the server serves', async () => {
  const dataHost = createHttpDataHost(`http://127.0.0.1:${server.address().port}`);
  const { harbourStore, updateStore } = await createStores({
    ...(await createTestServices()),
    dataHost,
  });

  await updateStore.checkForUpdate();

  expect(harbourStore.harboursById.getValue().get('sample-lock').name).toMatch(
    /not a real harbour/,
  );
});
