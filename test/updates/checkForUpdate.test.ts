import { bundledData } from '@/adapters/bundledData';
import { createHttpDataHost } from '@/adapters/createHttpDataHost';
import { createStores } from '@/createStores';
import { MAX_FILE_BYTE_COUNT } from '@/updates/downloadData';

import { createTestServices } from '../support/createTestServices';
import { createUpdateBodies, startTestDataHost, UPDATE_VERSION } from './testDataHost';

const MANIFEST_PATH = '/data/version.json';
const CALENDARS_PATH = `/data/${UPDATE_VERSION}/calendars.json`;
const VALID_BODIES = createUpdateBodies();

let host;
afterEach(() => host.stop());

async function launch(routes = VALID_BODIES, wrapDataHost = (dataHost) => dataHost) {
  host = await startTestDataHost(routes);
  const services = {
    ...(await createTestServices()),
    dataHost: wrapDataHost(createHttpDataHost(host.url)),
  };
  return { services, ...(await createStores(services)) };
}

function dumpPublishedData(database) {
  const tables = ['reference_points', 'harbours', 'calendars', 'installed_data'];
  return Promise.all(tables.map((table) => database.selectRows(`SELECT * FROM ${table}`)));
}

async function expectFailureWithoutChange({ services, updateStore }) {
  const dataBefore = await dumpPublishedData(services.database);
  expect(await updateStore.checkForUpdate()).toBe('failed');
  expect(await dumpPublishedData(services.database)).toEqual(dataBefore);
}

function replaceRoute(path, route) {
  return { ...VALID_BODIES, [path]: route };
}

function editHarbours(editRecords) {
  return createUpdateBodies((files) => ({
    ...files,
    'harbours.json': editRecords(files['harbours.json']),
  }));
}

describe('a newer version', () => {
  test('reaches the open stores', async () => {
    const { harbourStore, updateStore } = await launch();

    expect(await updateStore.checkForUpdate()).toBe('updated');
    expect(harbourStore.harboursById.getValue().get('morlaix').calendar.firstDate).toBe(
      '2027-06-01',
    );
  });

  test('is still installed after a relaunch with older bundled data', async () => {
    const { services, updateStore } = await launch();
    await updateStore.checkForUpdate();

    expect((await createStores(services)).updateStore.dataVersion.getValue().version).toBe(
      UPDATE_VERSION,
    );
  });

  test('is replaced by an app upgrade with newer bundled data', async () => {
    const { services, updateStore } = await launch();
    await updateStore.checkForUpdate();
    const readManifest = () => ({ ...bundledData.readManifest(), version: '9999.10' });

    const { harbourStore } = await createStores({
      ...services,
      bundledData: { ...bundledData, readManifest },
    });

    expect(harbourStore.harboursById.getValue().get('morlaix').calendar).toBeNull();
  });

  test('keeps the favourite and berth offset of a harbour that it removes', async () => {
    const { services, harbourStore, updateStore } = await launch(
      editHarbours((records) => records.filter(({ id }) => id !== 'erquy')),
    );
    await harbourStore.toggleFavourite('erquy');
    await harbourStore.saveBerthOffset('erquy', 0.4);
    await updateStore.checkForUpdate();
    const readManifest = () => ({ ...bundledData.readManifest(), version: '9999.2' });

    const restored = (
      await createStores({ ...services, bundledData: { ...bundledData, readManifest } })
    ).harbourStore;

    expect(restored.favouriteIds.getValue()).toEqual(['erquy']);
    expect(restored.harboursById.getValue().get('erquy').berthOffsetM).toBe(0.4);
  });
});

test('an older version is not downloaded', async () => {
  const { updateStore } = await launch(createUpdateBodies(undefined, { version: '2026.12' }));

  expect(await updateStore.checkForUpdate()).toBe('upToDate');
  expect(host.requests).toHaveLength(1);
});

test.each([
  ['status 404', replaceRoute(CALENDARS_PATH, undefined)],
  ['status 500', replaceRoute(MANIFEST_PATH, (response) => response.writeHead(500).end())],
  [
    'a connection that drops mid-file',
    replaceRoute(CALENDARS_PATH, (response) =>
      response.writeHead(200, { 'Content-Length': 999 }).write('[', () => response.destroy()),
    ),
  ],
  ['a truncated file', replaceRoute(CALENDARS_PATH, VALID_BODIES[CALENDARS_PATH].slice(0, -9))],
  ['a wrong hash', replaceRoute(CALENDARS_PATH, '[]')],
  [
    'a captive portal page',
    replaceRoute(MANIFEST_PATH, '<!doctype html><title>Marina Wi-Fi</title>'),
  ],
  ['an unknown format', createUpdateBodies(undefined, { formatVersion: 2 })],
  ['an invalid record', editHarbours(([first, ...rest]) => [{ ...first, lat: 'north' }, ...rest])],
  [
    'an unknown reference point',
    editHarbours(([first, ...rest]) => [{ ...first, referencePointId: 'fr-nowhere' }, ...rest]),
  ],
  ['an empty harbour list', editHarbours(() => [])],
])('%s leaves the data unchanged', async (_, routes) => {
  await expectFailureWithoutChange(await launch(routes));
});

test('a stalled response leaves the data unchanged', async () => {
  const routes = replaceRoute(MANIFEST_PATH, (response) => response.writeHead(200).write('{'));
  const shortenTimeout = (dataHost) => ({
    fetchText: (path, limits) =>
      dataHost.fetchText(path, { ...limits, timeoutMs: limits.timeoutMs / 100 }),
  });

  await expectFailureWithoutChange(await launch(routes, shortenTimeout));
});

test('an oversized file is refused although its hash and records are valid', async () => {
  const routes = { ...VALID_BODIES };
  const text = `[${' '.repeat(MAX_FILE_BYTE_COUNT)}]`;
  const manifest = JSON.parse(routes[MANIFEST_PATH]);
  const app = await launch(routes);
  manifest.files.find(({ name }) => name === 'calendars.json').sha256 =
    await app.services.cryptography.computeSha256(text);
  Object.assign(routes, { [MANIFEST_PATH]: JSON.stringify(manifest), [CALENDARS_PATH]: text });

  await expectFailureWithoutChange(app);
});

test.each([
  [
    'file name',
    createUpdateBodies(({ 'calendars.json': calendars, ...files }) => ({
      ...files,
      '../calendars.json': calendars,
    })),
  ],
  ['version', createUpdateBodies(undefined, { version: '9999/../9999' })],
])('a %s that contains ../ is never requested', async (_, routes) => {
  await expectFailureWithoutChange(await launch(routes));
  expect(host.requests.map((request) => request.url)).toEqual([MANIFEST_PATH]);
});

test('a failure in the last statement of the transaction leaves the data unchanged', async () => {
  const app = await launch();
  await app.services.database.execute(
    "CREATE TRIGGER fail BEFORE INSERT ON installed_data BEGIN SELECT RAISE(ABORT, 'disk full'); END",
  );

  await expectFailureWithoutChange(app);
});

test('two checks at once share one download', async () => {
  const { updateStore } = await launch();

  const results = await Promise.all([updateStore.checkForUpdate(), updateStore.checkForUpdate()]);

  expect(results).toEqual(['updated', 'updated']);
  expect(host.requests.map((request) => request.url)).toEqual(Object.keys(VALID_BODIES));
});

test('two installations send identical requests', async () => {
  const { updateStore } = await launch();
  const otherServices = { ...(await createTestServices()), dataHost: createHttpDataHost(host.url) };
  const takeRequests = () => host.requests.splice(0).map(({ url, headers }) => ({ url, headers }));

  await updateStore.checkForUpdate();
  const firstRequests = takeRequests();
  await (await createStores(otherServices)).updateStore.checkForUpdate();

  expect(takeRequests()).toEqual(firstRequests);
});

test.each([
  [23, 1],
  [24, 2],
])(
  'a launch %i hours after a check makes the request count %i',
  async (hourCount, requestCount) => {
    const { services, updateStore } = await launch(createUpdateBodies(undefined, { version: '1' }));
    await updateStore.checkIfDue();
    services.clock.setTimeMs(services.clock.getTimeMs() + hourCount * 3_600_000);

    await (await createStores(services)).updateStore.checkIfDue();

    expect(host.requests).toHaveLength(requestCount);
  },
);
