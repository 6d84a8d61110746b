import { readFileSync } from 'node:fs';
import path from 'node:path';

import { createStores } from '@/createStores';

import { createMemoryKeyValueStore } from '../support/createMemoryKeyValueStore';
import { createTestDatabase } from '../support/createTestDatabase';
import { createTestServices } from '../support/createTestServices';
import storedValues from './fixtures/format-1.json';

// The fixtures are what format 1 wrote. They never change: a later format must still open them.
let keyValueStore;
let stores;

beforeAll(async () => {
  const database = await createTestDatabase();
  await database.execute(readFileSync(path.join(__dirname, 'fixtures/format-1.sql'), 'utf8'));
  const items = Object.entries(storedValues).map(([key, value]) => [key, JSON.stringify(value)]);
  keyValueStore = createMemoryKeyValueStore(Object.fromEntries(items));
  stores = await createStores(
    await createTestServices({ database, keyValueStore, isOnboarded: false }),
  );
});

test('every stored value is readable', () => {
  expect([...keyValueStore.items.keys()].filter((key) => key.endsWith('.unreadable'))).toEqual([]);
});

test('the boat is kept', () => {
  expect(stores.boatStore.boat.getValue()).toEqual({
    keelDraughtM: 1.85,
    boardUpDraughtM: 0.9,
    marginM: 0.3,
  });
});

test('the subscription is kept', () => {
  expect(stores.subscriptionStore.entitlement.getValue().state).toBe('active');
});

test('the favourites keep their order', () => {
  expect(stores.harbourStore.favouriteIds.getValue()).toEqual(['dahouet', 'binic']);
});

test('own figures and the berth offset are kept', () => {
  expect(stores.harbourStore.harboursById.getValue().get('erquy')).toMatchObject({
    berthOffsetM: 0.4,
    ownFigures: {
      bottomLevel: { heightM: 5, datum: 'CD' },
      scheduleEntries: [{ date: '2027-06-05', openMin: 480, closeMin: 600 }],
    },
  });
});

test('an own harbour is kept', () => {
  const ownHarbours = stores.harbourStore.harbours
    .getValue()
    .filter(({ origin }) => origin === 'own');

  expect(ownHarbours).toMatchObject([
    { name: 'Fixture quay', rules: [{ beforeHwMin: 60, afterHwMin: 90 }] },
  ]);
});

test('the anchorage is kept and the deleted one stays deleted', () => {
  expect(stores.anchorageStore.anchorages.getValue()).toMatchObject([
    { name: 'Côte d’Or', draughtChoice: 'board', measuredDepthM: 6, sounderOffsetM: 0.4 },
  ]);
});

test('the alert is kept', () => {
  expect(stores.alertStore.alerts.getValue()).toMatchObject([
    { subject: { harbourId: 'dahouet' }, leadMin: 30 },
  ]);
});

test('the last passage plan is kept', () => {
  expect(stores.passageStore.lastPlan.getValue()).toMatchObject({ toId: 'binic', distanceNm: 11 });
});
