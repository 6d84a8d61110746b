import { createChartStore } from '@/chart/store';
import { DEFAULT_VIEWPORT } from '@/coastline/viewport';
import { MS_PER_HOUR, MS_PER_MINUTE } from '@/time/durations';

import { createMemoryKeyValueStore } from '../support/createMemoryKeyValueStore';

const START_MS = Date.parse('2027-06-04T09:05+02:00');
const EVENING_MS = Date.parse('2027-06-04T17:00+02:00');

async function createStore(keyValueStore = createMemoryKeyValueStore()) {
  const clock = { timeMs: START_MS, getTimeMs: () => clock.timeMs };
  return { clock, store: await createChartStore({ clock, keyValueStore }) };
}

function flushWrites() {
  return new Promise((resolve) => setImmediate(resolve));
}

test('the time follows the clock until one is selected', async () => {
  const { clock, store } = await createStore();

  clock.timeMs += MS_PER_MINUTE;

  expect(store.timeMs.getValue()).toBe(START_MS + MS_PER_MINUTE);
});

test('a selected time stays while the clock advances', async () => {
  const { clock, store } = await createStore();
  store.selectTime(EVENING_MS);

  clock.timeMs += 59 * MS_PER_MINUTE;

  expect(store.timeMs.getValue()).toBe(EVENING_MS);
});

test('a selected time gives way to the clock after an hour', async () => {
  const { clock, store } = await createStore();
  store.selectTime(EVENING_MS);

  clock.timeMs += MS_PER_HOUR;

  expect(store.timeMs.getValue()).toBe(clock.timeMs);
});

test('the viewport survives a relaunch', async () => {
  const keyValueStore = createMemoryKeyValueStore();
  (await createStore(keyValueStore)).store.saveViewport(DEFAULT_VIEWPORT);
  await flushWrites();

  const { store } = await createStore(keyValueStore);

  expect(store.getViewport()).toEqual(DEFAULT_VIEWPORT);
});

test('the viewport is kept for the session when storage is full', async () => {
  const setItem = () => Promise.reject(new Error('Storage is full'));
  const { store } = await createStore({ ...createMemoryKeyValueStore(), setItem });

  store.saveViewport(DEFAULT_VIEWPORT);
  await flushWrites();

  expect(store.getViewport()).toEqual(DEFAULT_VIEWPORT);
});
