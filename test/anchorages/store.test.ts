import { createAnchorageIndex, searchAnchorages } from '@/anchorages/anchorageSearch';

import { createInput } from './fixtures';
import { createDevice, START_MS } from './testDevice';

function searchNames({ anchorages, openedMsById }, query = '') {
  const index = createAnchorageIndex(anchorages.getValue(), openedMsById.getValue());
  return searchAnchorages(index, query).map(({ name }) => name);
}

async function createDeviceWithTwoAnchorages() {
  const device = await createDevice();
  const olderId = await device.store.saveAnchorage(createInput({ name: 'Les Hébihens' }));
  device.clock.setTimeMs(START_MS + 1000);
  await device.store.saveAnchorage(createInput({ name: 'Chausey' }));
  device.clock.setTimeMs(START_MS + 2000);
  return { ...device, olderId };
}

test('a name with SQL punctuation is the same text after a relaunch', async () => {
  const { store, relaunch } = await createDevice();
  await store.saveAnchorage(createInput({ name: `Côte d'Or"; DROP` }));
  expect(searchNames(await relaunch())).toEqual([`Côte d'Or"; DROP`]);
});

test('an edit keeps the id and the creation time', async () => {
  const { store, clock } = await createDevice();
  const id = await store.saveAnchorage(createInput());
  clock.setTimeMs(START_MS + 1000);
  await store.saveAnchorage(createInput({ name: 'Renamed' }), id);
  expect(store.anchorages.getValue()).toMatchObject([
    {
      id,
      name: 'Renamed',
      createdAt: '2027-06-04T12:00:00.000Z',
      updatedAt: '2027-06-04T12:00:01.000Z',
    },
  ]);
});

test('another reference point gives a sounding another bottom level', async () => {
  const { store } = await createDevice();
  const id = await store.saveAnchorage(createInput());
  await store.saveAnchorage(createInput({ referencePointId: 'fr-saint-malo' }), id);
  expect(store.anchorages.getValue()[0].bottomBelowDatumM).not.toBeCloseTo(1, 1);
});

test('the transducer depth is remembered after a relaunch', async () => {
  const { store, relaunch } = await createDevice();
  await store.saveAnchorage(createInput({ depthSource: 'transducer', sounderOffsetM: 0.4 }));
  expect((await relaunch()).transducerDepthM.getValue()).toBe(0.4);
});

test('a failed save rejects and changes nothing', async () => {
  const { store, fillStorage } = await createDevice();
  fillStorage();
  await expect(store.saveAnchorage(createInput())).rejects.toThrow();
  expect(store.anchorages.getValue()).toEqual([]);
});

test('the most recently saved anchorage is listed first', async () => {
  const { store } = await createDeviceWithTwoAnchorages();
  expect(searchNames(store)).toEqual(['Chausey', 'Les Hébihens']);
});

test('opening an anchorage lists it first, also after a relaunch', async () => {
  const { store, olderId, relaunch } = await createDeviceWithTwoAnchorages();
  await store.markOpened(olderId);
  expect(searchNames(await relaunch())).toEqual(['Les Hébihens', 'Chausey']);
});

test('search ignores accents and case', async () => {
  const { store } = await createDeviceWithTwoAnchorages();
  expect(searchNames(store, 'HEBI')).toEqual(['Les Hébihens']);
});
