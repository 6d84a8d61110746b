import * as fc from 'fast-check';

import { MS_PER_DAY } from '@/time/durations';

import { createInput } from './fixtures';
import { createDevice, START_MS } from './testDevice';

const DEVICE_COUNT = 3;

const stepArbitrary = fc.record({
  deviceIndex: fc.nat(DEVICE_COUNT - 1),
  action: fc.constantFrom(
    'create',
    'edit',
    'edit',
    'delete',
    'sync',
    'sync',
    'sync',
    'syncAll',
    'rollBack',
  ),
  mode: fc.constantFrom('online', 'online', 'online', 'unreachable', 'no account', 'loses writes'),
  targetIndex: fc.nat(5),
  skewMs: fc.constantFrom(0, 0, 1, -MS_PER_DAY, MS_PER_DAY),
});

/** Returns every version that a device wrote, each with the name of the version that it replaced. */
async function runSteps(steps, devices, items) {
  const versions = [];
  let savedItems = new Map();
  for (const [stepIndex, { deviceIndex, action, mode, targetIndex, skewMs }] of steps.entries()) {
    const { store, clock, cloudStore, database } = devices[deviceIndex];
    clock.setTimeMs(START_MS + skewMs);
    cloudStore.setMode(mode);
    const anchorages = store.anchorages.getValue();
    const target = action === 'create' ? undefined : anchorages[targetIndex % anchorages.length];

    if (action === 'sync') await store.sync.synchronize();
    // Concurrent cycles all read before any of them writes.
    else if (action === 'syncAll') await Promise.all(devices.map((device) => device.synchronize()));
    else if (action === 'rollBack') {
      // Drive has no write precondition, so a stale copy of the whole store can replace a newer one.
      const staleItems = savedItems;
      savedItems = new Map(items);
      items.clear();
      staleItems.forEach((value, key) => items.set(key, value));
    } else {
      let id = target?.id;
      if (action === 'delete' && target) await store.deleteAnchorage(id);
      else id = await store.saveAnchorage(createInput({ name: `Step ${stepIndex}` }), id);
      const [row] = await database.selectRows('SELECT record FROM anchorages WHERE id = ?', [id]);
      versions.push({ ...JSON.parse(row.record), replacedName: target?.name });
    }
  }
  return versions;
}

/** Runs the steps on three devices, then lets all of them and a fresh installation sync. */
async function runScenario(steps) {
  const items = new Map();
  let uuidCount = 0;
  const createUuid = () => `uuid-${uuidCount++}`;
  const devices = await Promise.all(
    Array.from({ length: DEVICE_COUNT + 1 }, () => createDevice({ items, createUuid })),
  );
  const versions = await runSteps(steps, devices.slice(0, DEVICE_COUNT), items);
  for (const device of [...devices, ...devices]) {
    device.cloudStore.setMode('online');
    await device.synchronize();
  }
  const results = devices.map(({ store }) =>
    Object.fromEntries(store.anchorages.getValue().map((anchorage) => [anchorage.id, anchorage])),
  );
  return { versions, results };
}

function assertForAnySteps(checkScenario) {
  const stepsArbitrary = fc.array(stepArbitrary, { minLength: 10, maxLength: 50, size: 'max' });
  const property = fc.asyncProperty(stepsArbitrary, async (steps) =>
    checkScenario(await runScenario(steps)),
  );
  return fc.assert(property, { seed: 20270604, numRuns: 60 });
}

test('three devices and a reinstall converge', () =>
  assertForAnySteps(({ results }) => {
    for (const result of results) expect(result).toEqual(results[0]);
  }));

test('a version is lost only to a later one, or to an edit at the same time', () =>
  assertForAnySteps(({ versions, results: [result] }) => {
    for (const { id, updatedAt } of versions) {
      const isDeletedLater = versions.some(
        (other) => other.id === id && other.deleted && other.updatedAt >= updatedAt,
      );
      expect(result[id] ? result[id].updatedAt >= updatedAt : isDeletedLater).toBe(true);
    }
  }));

test('a version that any device edited or deleted never returns, whatever the clocks', () =>
  assertForAnySteps(({ versions, results: [result] }) => {
    const replacedNames = versions.map(({ replacedName }) => replacedName);
    expect(Object.values(result).filter(({ name }) => replacedNames.includes(name))).toEqual([]);
  }));
