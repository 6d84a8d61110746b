import { act, screen } from 'expo-router/testing-library';

import {
  chooseTime,
  launchApp,
  launchOnDetail,
  launchWithAnchorage,
  listAnchorages,
  pressControl,
} from './screenActions';

/** A 1.5 m draught touches at 16:59 and refloats at 23:01, French time. */
const DRYING = { depthSource: 'dryingHeight', measuredDepthM: 0.26 };
const IN_THE_RANCE = { lat: 48.57, lon: -1.98, measuredDepthM: 9 };

describe('the list', () => {
  test('gives the clearance and the next touch', async () => {
    await launchWithAnchorage(DRYING);
    const name = 'Les Hébihens, 1.2 m under the keel, Touches at 16:59';
    expect(screen.getByRole('button', { name })).toBeOnTheScreen();
  });

  test('names the board-up draught', async () => {
    const boat = { boardUpDraughtM: 0.8 };
    await launchWithAnchorage({ ...DRYING, draughtChoice: 'board' }, { boat });
    expect(screen.getByText(/^Board up · Touches at /)).toBeOnTheScreen();
  });

  test('gives no clearance behind a dam', async () => {
    await launchWithAnchorage(IN_THE_RANCE);
    expect(screen.getByRole('button', { name: 'Les Hébihens, No tide data' })).toBeOnTheScreen();
  });

  test('follows the clock', async () => {
    const app = await launchWithAnchorage(DRYING);
    await app.setTime('2027-06-04T17:30:00+02:00');
    const name = 'Les Hébihens, Aground, Refloats at 23:01';
    expect(screen.getByRole('button', { name })).toBeOnTheScreen();
  });
});

describe('the detail', () => {
  test('counts down to the touch', async () => {
    await launchOnDetail(DRYING);
    expect(screen.getByText('Touches in 2 h 59')).toBeOnTheScreen();
  });

  test('says when the boat stays afloat', async () => {
    await launchOnDetail({ measuredDepthM: 9 });
    expect(screen.getByText('Afloat for the next 48 h')).toBeOnTheScreen();
  });

  test('gives the reason in place of a forecast behind a dam', async () => {
    await launchOnDetail(IN_THE_RANCE);
    expect(screen.getByText(/behind a dam/)).toBeOnTheScreen();
    expect(screen.queryByText(/Afloat/)).toBeNull();
  });

  test('shows any chosen time', async () => {
    await launchOnDetail(DRYING);
    await chooseTime('Choose a date and time', '18h30');
    expect(screen.getByRole('heading', { name: 'Refloats at 23:01' })).toBeOnTheScreen();
  });

  test('returns from a chosen time to now', async () => {
    await launchOnDetail(DRYING);
    await chooseTime('Choose a date and time', '18:30');
    await pressControl('Today at 18:30. Back to now');
    expect(screen.getByRole('heading', { name: '1.2 m under the keel' })).toBeOnTheScreen();
  });

  test('returns to now by itself after ten minutes', async () => {
    const app = await launchOnDetail(DRYING);
    await chooseTime('Choose a date and time', '18:30');
    await app.setTime('2027-06-04T14:10:00+02:00');
    expect(screen.getByRole('heading', { name: '1.2 m under the keel' })).toBeOnTheScreen();
  });

  test('lowers the clearance by the allowance', async () => {
    const { stores } = await launchOnDetail(DRYING);
    await act(() => stores.tideStore.saveAllowance({ source: 'gauge', belowPredictionM: 0.3 }));
    expect(screen.getByRole('heading', { name: '0.9 m under the keel' })).toBeOnTheScreen();
  });

  test('warns before the boat is neaped', async () => {
    const berth = {
      referencePointId: 'fr-saint-malo',
      depthSource: 'dryingHeight',
      measuredDepthM: 8.5,
    };
    await launchOnDetail(berth, { time: '2027-06-24T23:00:00+02:00' });
    expect(screen.getByText(/cannot float again until Thursday 1 July/)).toBeOnTheScreen();
  });

  test('says that it uses the keel after the board-up draught is removed', async () => {
    const boat = { keelDraughtM: 1.5, boardUpDraughtM: 0.8, marginM: 0.5 };
    const { stores } = await launchOnDetail({ ...DRYING, draughtChoice: 'board' }, { boat });
    await act(() => stores.boatStore.saveBoat({ ...boat, boardUpDraughtM: null }));
    expect(screen.getByText('Using the keel draught')).toBeOnTheScreen();
  });

  test('keeps the anchorage when the deletion is cancelled', async () => {
    const app = await launchOnDetail();
    await pressControl('Edit or delete');
    await pressControl('Delete anchorage');
    await pressControl('Cancel');
    expect(listAnchorages(app)).toHaveLength(1);
  });
});

test.each(['/anchorage/unknown', '/anchorage-edit?id=unknown'])('%s is not found', async (url) => {
  await launchApp({ url });
  expect(screen.getByText('Anchorage not found')).toBeOnTheScreen();
});

describe('with a lapsed subscription', () => {
  const LAPSED = { entitlement: 'expired' };
  /** Texts, accessibility labels and drawings, on covered screens too. */
  const serializeScreens = () =>
    JSON.stringify(screen.toJSON(), (key, value) => (key.startsWith('_') ? undefined : value));
  const GATED_TEXT = /under (the )?keel|Touches|Refloats|Afloat|Aground|Seabed|tide was/;

  test('the list keeps the anchorage', async () => {
    await launchWithAnchorage({}, LAPSED);
    expect(screen.getByText('Les Hébihens')).toBeOnTheScreen();
  });

  test('the list, the detail and the editor reveal no clearance, time or tide', async () => {
    await launchOnDetail({ measuredDepthM: 3 }, LAPSED);
    await pressControl(/^Sounding, /);
    expect(serializeScreens()).not.toMatch(GATED_TEXT);
  });

  test('the quick calculation is replaced by the subscribe prompt', async () => {
    await launchApp({ url: '/keel-calculator', ...LAPSED });
    expect(screen.getByRole('button', { name: /subscribe/i })).toBeOnTheScreen();
    expect(screen.queryByLabelText('Charted depth')).toBeNull();
  });
});

test('the sync row in settings connects a missing account', async () => {
  await launchApp({ url: '/settings', controls: { 'Cloud account': 'no account' } });
  await pressControl(/On this device only/);
  expect(screen.getByText('Up to date, checked at 14:00')).toBeOnTheScreen();
});
