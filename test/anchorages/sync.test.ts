import { MS_PER_DAY, MS_PER_MINUTE } from '@/time/durations';

import { createInput } from './fixtures';
import { createDevice, START_MS } from './testDevice';

const settlePromises = () => new Promise((resolve) => setImmediate(resolve));

async function synchronizeAll(...devices) {
  for (const device of devices) await device.synchronize();
}

/** Two devices on one account that both hold one anchorage, which the phone created. */
async function createSyncedPair(options = {}) {
  const items = new Map();
  const phone = await createDevice({ items, ...options });
  const tablet = await createDevice({ items, ...options });
  const id = await phone.store.saveAnchorage(createInput({ name: 'Chausey' }));
  await synchronizeAll(phone, tablet);
  return { items, phone, tablet, id };
}

test('an anchorage reaches the other device unchanged', async () => {
  const { phone, tablet } = await createSyncedPair();
  expect(tablet.store.anchorages.getValue()).toEqual(phone.store.anchorages.getValue());
});

test('an edit on a device with a slow clock supersedes the version that it edited', async () => {
  const { phone, tablet, id } = await createSyncedPair();
  tablet.clock.setTimeMs(START_MS - MS_PER_DAY);
  await tablet.store.saveAnchorage(createInput({ name: 'Renamed' }), id);
  await synchronizeAll(tablet, phone);
  expect(phone.listNames()).toEqual(['Renamed']);
});

test('two devices that create the same name keep both anchorages', async () => {
  const { phone, tablet } = await createSyncedPair();
  await phone.store.saveAnchorage(createInput({ name: 'Sark' }));
  await tablet.store.saveAnchorage(createInput({ name: 'Sark' }));
  await synchronizeAll(phone, tablet, phone);
  expect(phone.listNames()).toEqual(['Chausey', 'Sark', 'Sark']);
});

test('opening an anchorage does not undo its deletion on another device', async () => {
  const { phone, tablet, id } = await createSyncedPair();
  await phone.store.deleteAnchorage(id);
  tablet.clock.setTimeMs(START_MS + MS_PER_DAY);
  await tablet.store.markOpened(id);
  await synchronizeAll(phone, tablet);
  expect(tablet.listNames()).toEqual([]);
});

test('a deleted anchorage leaves no name in the cloud', async () => {
  const { items, phone, tablet, id } = await createSyncedPair();
  await tablet.store.deleteAnchorage(id);
  await synchronizeAll(tablet, phone);
  expect([...items.values()].join()).not.toContain('Chausey');
});

test('a reinstall restores the anchorages without adding to the cloud', async () => {
  const { items } = await createSyncedPair();
  const expectedItems = new Map(items);
  const reinstalled = await createDevice({ items });
  await reinstalled.synchronize();
  expect([reinstalled.listNames(), items]).toEqual([['Chausey'], expectedItems]);
});

test('a device republishes what the cloud has lost', async () => {
  const { items, tablet } = await createSyncedPair();
  items.clear();
  const reinstalled = await createDevice({ items });
  await synchronizeAll(tablet, reinstalled);
  expect(reinstalled.listNames()).toEqual(['Chausey']);
});

test.each([
  ['no account', 'noAccount'],
  ['unreachable', 'failed'],
  ['full', 'quotaExceeded'],
])('in the mode "%s" the device works locally and reports it', async (mode, expected) => {
  const device = await createDevice();
  device.cloudStore.setMode(mode);
  await device.store.saveAnchorage(createInput({ name: 'Chausey' }));
  await device.synchronize();
  expect([device.listNames(), device.getOutcome()]).toEqual([['Chausey'], expected]);
});

describe.each([
  ['truncated', (text) => text.slice(0, -9), 'corrupt'],
  ['out-of-range', (text) => text.replace('"measuredDepthM":4', '"measuredDepthM":400'), 'corrupt'],
  ['newer-format', (text) => text.replace('"formatVersion":1', '"formatVersion":2'), 'newerFormat'],
])('%s cloud data', (_kind, alterText, expectedOutcome) => {
  async function createAlteredPair() {
    const pair = await createSyncedPair();
    await pair.phone.store.saveAnchorage(createInput({ name: 'Renamed' }), pair.id);
    await pair.phone.synchronize();
    const [[key, text]] = pair.items;
    pair.items.set(key, alterText(text));
    return { ...pair, key, alteredText: alterText(text) };
  }

  test('changes no local data, and is reported', async () => {
    const { tablet } = await createAlteredPair();
    await tablet.synchronize();
    expect([tablet.listNames(), tablet.getOutcome()]).toEqual([['Chausey'], expectedOutcome]);
  });

  test('is not overwritten by the device that owns its key', async () => {
    const { items, phone, key, alteredText } = await createAlteredPair();
    await phone.store.saveAnchorage(createInput({ name: 'Sark' }));
    await phone.synchronize();
    expect(items.get(key)).toBe(alteredText);
  });

  test('does not stop that device from syncing', async () => {
    const { phone, tablet } = await createAlteredPair();
    await synchronizeAll(phone, tablet);
    expect(tablet.listNames()).toEqual(['Renamed']);
  });
});

describe('at the size limit', () => {
  /** Holds two anchorages and a tombstone, but not three anchorages. */
  const MAX_BYTE_COUNT = 950;

  async function createOverfullPair(addedNames) {
    const pair = await createSyncedPair({ maxByteCount: MAX_BYTE_COUNT });
    for (const name of addedNames) {
      await pair.phone.store.saveAnchorage(createInput({ name }));
      await synchronizeAll(pair.phone, pair.tablet);
    }
    return pair;
  }

  test('the status says so, and neither device loses an anchorage', async () => {
    const { phone, tablet } = await createOverfullPair(['Herm', 'Sark']);
    expect([phone.getOutcome(), phone.listNames(), tablet.listNames()]).toEqual([
      'quotaExceeded',
      ['Chausey', 'Herm', 'Sark'],
      ['Chausey', 'Herm'],
    ]);
  });

  test('a deletion makes room', async () => {
    const { phone, tablet, id } = await createOverfullPair(['Herm', 'Sark']);
    await phone.store.deleteAnchorage(id);
    await synchronizeAll(phone, tablet);
    expect([phone.getOutcome(), tablet.listNames()]).toEqual(['synced', ['Herm', 'Sark']]);
  });

  test('a deletion reaches the other device while new anchorages still do not fit', async () => {
    const { phone, tablet, id } = await createOverfullPair(['Herm', 'Sark', 'Jethou']);
    await phone.store.deleteAnchorage(id);
    await synchronizeAll(phone, tablet);
    expect(tablet.listNames()).toEqual(['Herm']);
  });
});

describe('once started', () => {
  test('a save is published', async () => {
    const { items, phone } = await createSyncedPair();
    phone.store.start();
    await settlePromises();
    await phone.store.saveAnchorage(createInput({ name: 'Sark' }));
    await settlePromises();
    expect([...items.values()].join()).toContain('Sark');
  });

  test('a remote change that sends no event arrives within five minutes', async () => {
    const { phone, tablet, id } = await createSyncedPair();
    tablet.store.start();
    await settlePromises();
    await phone.store.deleteAnchorage(id);
    await phone.synchronize();
    tablet.clock.setTimeMs(START_MS + 5 * MS_PER_MINUTE);
    await settlePromises();
    expect(tablet.listNames()).toEqual([]);
  });
});
