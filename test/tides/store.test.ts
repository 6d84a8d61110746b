import { replaceReferencePoints } from '@/tides/repository';
import { createTideStore } from '@/tides/store';
import { MS_PER_DAY, MS_PER_MINUTE } from '@/time/durations';
import { createStores } from '@/createStores';

import { createTestServices } from '../support/createTestServices';
import { createSolarTideRecord } from './fixtures';

const READING = { source: 'barometer', pressureHpa: 1033 };

let services;
let store;

beforeEach(async () => {
  services = await createTestServices();
  store = (await createStores(services)).tideStore;
});

function advanceClock(durationMs) {
  services.clock.setTimeMs(services.clock.getTimeMs() + durationMs);
}

test('an allowance survives a relaunch', async () => {
  await store.saveAllowance(READING);
  const relaunchedStore = await createTideStore(services);
  expect(relaunchedStore.allowance.getValue().reductionM).toBeCloseTo(0.2, 6);
});

test('an allowance expires after 24 hours', async () => {
  await store.saveAllowance(READING);
  advanceClock(MS_PER_DAY);
  expect(store.allowance.getValue()).toBeNull();
});

test('subscribers hear of the expiry and not of other minutes', async () => {
  await store.saveAllowance(READING);
  const listener = jest.fn();
  store.allowance.subscribe(listener);
  [MS_PER_MINUTE, MS_PER_DAY, MS_PER_MINUTE].forEach(advanceClock);
  expect(listener).toHaveBeenCalledTimes(1);
});

test('a failed save keeps the previous allowance', async () => {
  await store.saveAllowance(READING);
  services.setControl('Storage', 'full');
  await expect(store.clearAllowance()).rejects.toThrow();
  expect(store.allowance.getValue().reading).toEqual(READING);
});

test('recent points are the last five distinct choices, newest first', async () => {
  for (const id of ['a', 'b', 'c', 'd', 'e', 'f', 'd']) await store.addRecentPoint(id);
  expect(store.recentPointIds.getValue()).toEqual(['d', 'f', 'e', 'c', 'b']);
});

test('reloadData replaces a model that was already in use', async () => {
  store.catalogue.getValue().getModel('fr-brest');
  await replaceReferencePoints(services.database, [createSolarTideRecord({ z0M: 3 })]);
  await store.reloadData();
  expect(store.catalogue.getValue().getModel('fr-brest').z0M).toBe(3);
});
