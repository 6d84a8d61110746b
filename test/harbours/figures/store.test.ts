import { createStores } from '@/createStores';
import { replaceHarbourData } from '@/harbours/repository';

import { createTestServices } from '../../support/createTestServices';
import { createLevel, createRecord, getDays } from '../access/fixtures';

const SILL_RECORD = createRecord({ id: 'sill', type: 'sill', sillLevel: createLevel(5) });
const RECORDS = [SILL_RECORD, createRecord({ id: 'second' }), createRecord({ id: 'third' })];
const OWN_SILL = { sillLevel: createLevel(6) };
const IDENTITY = {
  name: "Pointe d'Or'); DROP TABLE harbours;--",
  region: 'channel_fr',
  type: 'sill',
  lat: 48.6,
  lon: -2,
  referencePointId: 'fr-saint-malo',
};

async function launch(existingServices) {
  const services =
    existingServices ?? (await createTestServices({ files: { 'harbours.json': () => RECORDS } }));
  const stores = await createStores(services);
  const store = stores.harbourStore;
  const getHarbour = (id = 'sill') => store.harboursById.getValue().get(id);
  return {
    services,
    stores,
    store,
    getHarbour,
    getRequiredHeightM: (id) =>
      store.accessCalculator.getValue().getRequiredHeightM(getHarbour(id)),
    async updateData(records, calendars = []) {
      await services.database.runTransaction((transaction) =>
        replaceHarbourData(transaction, records, calendars),
      );
      await store.reloadData();
    },
  };
}

async function launchWithFigures(figures = OWN_SILL) {
  const app = await launch();
  await app.store.saveOwnFigures(app.getHarbour(), figures);
  return app;
}

describe('own figures', () => {
  test('replace the record’s after a relaunch', async () => {
    const { services } = await launchWithFigures();
    expect((await launch(services)).getRequiredHeightM()).toBe(8);
  });

  test('can be reset', async () => {
    const app = await launchWithFigures();
    await app.store.deleteOwnFigures('sill');
    expect((await launch(app.services)).getRequiredHeightM()).toBe(7);
  });

  test('are unchanged when the save fails', async () => {
    const app = await launch();
    app.services.setControl('Storage', 'full');
    await expect(app.store.saveOwnFigures(app.getHarbour(), OWN_SILL)).rejects.toThrow();
    expect(app.getRequiredHeightM()).toBe(7);
  });

  test('survive an update of the same figure, which is flagged', async () => {
    const app = await launchWithFigures();
    await app.updateData([{ ...SILL_RECORD, sillLevel: createLevel(5.5) }]);
    expect([app.getRequiredHeightM(), app.getHarbour().updatedFields]).toEqual([8, ['sillLevel']]);
  });

  test('are not flagged by an update of another figure', async () => {
    const app = await launchWithFigures();
    await app.updateData([{ ...SILL_RECORD, maxDraughtM: 2 }]);
    expect(app.getHarbour().updatedFields).toEqual([]);
  });

  test('are no longer flagged once saved again', async () => {
    const app = await launchWithFigures();
    await app.updateData([{ ...SILL_RECORD, sillLevel: createLevel(5.5) }]);
    await app.store.saveOwnFigures(app.getHarbour(), OWN_SILL);
    expect(app.getHarbour().updatedFields).toEqual([]);
  });

  test('are flagged when a calendar arrives for a date that they cover', async () => {
    const entry = { date: '2027-06-04', openMin: 480, closeMin: 600 };
    const app = await launchWithFigures({ scheduleEntries: [entry] });
    const period = { firstDate: entry.date, lastDate: entry.date };
    await app.updateData(RECORDS, [
      { harbourId: 'sill', ...period, entries: [{ ...entry, closeMin: 570 }] },
    ]);
    expect(app.getHarbour().updatedFields).toEqual(['scheduleEntries']);
  });

  test('keep a harbour that an update removes', async () => {
    const app = await launchWithFigures();
    await app.updateData([]);
    expect(app.getHarbour()).toMatchObject({ origin: 'removed', noTimesReason: null, ...OWN_SILL });
  });

  test('do not keep the withdrawn times of a removed harbour', async () => {
    const app = await launchWithFigures({ phone: '0299000000' });
    await app.updateData([]);
    expect(app.getHarbour()).toMatchObject({ phone: '0299000000', noTimesReason: 'noData' });
  });
});

describe('own harbours', () => {
  test('have windows and keep their name after an update and a relaunch', async () => {
    const app = await launch();
    const id = await app.store.saveOwnHarbour(IDENTITY, OWN_SILL);
    await app.updateData([]);
    const { store, getHarbour } = await launch(app.services);
    expect(getHarbour(id)).toMatchObject({ name: IDENTITY.name, origin: 'own' });
    expect(
      store.accessCalculator.getValue().findAccessWindows(getHarbour(id), getDays('2027-06-04')),
    ).toHaveLength(2);
  });

  test('leave the favourites when deleted', async () => {
    const { store } = await launch();
    const id = await store.saveOwnHarbour(IDENTITY, OWN_SILL);
    await store.toggleFavourite(id);
    await store.deleteOwnFigures(id);
    expect(store.favouriteIds.getValue()).toEqual([]);
  });
});

describe('berth offsets', () => {
  test('survive the removal and return of a harbour', async () => {
    const app = await launch();
    await app.store.saveBerthOffset('sill', 1.5);
    await app.updateData([]);
    await app.updateData(RECORDS);
    expect((await launch(app.services)).getRequiredHeightM()).toBe(8.5);
  });

  test('beyond 5 m are refused', async () => {
    await expect((await launch()).store.saveBerthOffset('sill', 5.5)).rejects.toThrow('CHECK');
  });
});

test.each([
  ['sill', 2, ['second', 'third', 'sill']],
  ['third', 0, ['third', 'sill', 'second']],
])('moving the favourite %s to index %d gives %j', async (id, toIndex, expectedIds) => {
  const { store } = await launch();
  for (const record of RECORDS) await store.toggleFavourite(record.id);
  await store.moveFavourite(id, toIndex);
  expect(store.favouriteIds.getValue()).toEqual(expectedIds);
});

test.each([
  [
    'the boat',
    ({ stores }) =>
      stores.boatStore.saveBoat({ keelDraughtM: 2, boardUpDraughtM: null, marginM: 0 }),
  ],
  [
    'the allowance',
    ({ stores }) => stores.tideStore.saveAllowance({ source: 'gauge', belowPredictionM: 0.3 }),
  ],
  ['a berth', ({ store }) => store.saveBerthOffset('sill', 1)],
  ['the data', ({ updateData }) => updateData(RECORDS)],
])('the calculator is replaced when %s changes', async (_, applyChange) => {
  const app = await launch();
  const calculator = app.store.accessCalculator.getValue();
  await applyChange(app);
  expect(app.store.accessCalculator.getValue()).not.toBe(calculator);
});
