import { getDraughtM } from '@/boat/boat';
import { createBoatStore } from '@/boat/store';

import { createMemoryKeyValueStore } from '../support/createMemoryKeyValueStore';

const BOAT = { keelDraughtM: 1.5, boardUpDraughtM: 0.7, marginM: 0.5 };
const serializeBoat = (changes) =>
  JSON.stringify({ formatVersion: 1, value: { ...BOAT, ...changes } });

test('a saved boat survives a relaunch', async () => {
  const keyValueStore = createMemoryKeyValueStore();
  await (await createBoatStore({ keyValueStore })).saveBoat(BOAT);
  expect((await createBoatStore({ keyValueStore })).boat.getValue()).toEqual(BOAT);
});

test.each([
  ['truncated text', serializeBoat({}).slice(0, 40)],
  ['a missing margin', serializeBoat({ marginM: undefined })],
  ['a zero draught', serializeBoat({ keelDraughtM: 0, boardUpDraughtM: null })],
  ['a board deeper than the keel', serializeBoat({ boardUpDraughtM: 2 })],
])('a stored boat with %s is absent, never a default', async (_description, text) => {
  const store = await createBoatStore({ keyValueStore: createMemoryKeyValueStore({ boat: text }) });
  expect(store.boat.getValue()).toBeNull();
});

test('the board choice uses the keel when the boat has no board-up draught', () => {
  expect(getDraughtM({ ...BOAT, boardUpDraughtM: null }, 'board')).toBe(1.5);
});
