import { act, fireEvent, screen } from 'expo-router/testing-library';

import { flushUpdates } from '../support/renderApp';
import {
  enterText,
  launchApp,
  launchOnDetail,
  launchWithAnchorage,
  listAnchorages,
  pressControl,
} from './screenActions';

/** A 1.5 m draught touches at 16:59 and refloats at 23:01, French time. */
const DRYING = { depthSource: 'dryingHeight', measuredDepthM: 0.26 };
const NEW_ANCHORAGE_URL = '/anchorage-edit?lat=49.91&lon=-4';

async function chooseTime(opener, time) {
  await pressControl(opener);
  await enterText('Time', time);
  await pressControl('Done');
}

describe('the list', () => {
  test('gives the clearance and the next touch', async () => {
    await launchWithAnchorage(DRYING);
    const name = 'Les Hébihens, 1.2 m under the keel, Touches at 16:59';
    expect(screen.getByRole('button', { name })).toBeOnTheScreen();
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

describe('the editor', () => {
  test('proposes a reference point for the GPS position', async () => {
    await launchApp({ url: '/anchorage-edit', controls: { Location: 'Morbihan' } });
    await pressControl('Use GPS');
    expect(screen.getByRole('button', { name: /^Vannes, 1\.\d NM away$/ })).toBeOnTheScreen();
  });

  test('offers the near points where they disagree', async () => {
    await launchApp({ url: '/anchorage-edit?lat=47.575&lon=-2.885' });
    expect(
      screen.getByRole('radio', { name: /^Le Logeo, .* later$/, checked: false }),
    ).toBeOnTheScreen();
  });

  test('shows the derived level before saving', async () => {
    await launchApp({ url: NEW_ANCHORAGE_URL });
    await enterText('Measured depth', '2,2');
    expect(screen.getByText('Seabed dries 0.8 m')).toBeOnTheScreen();
  });

  test('takes the minute at which the depth was typed', async () => {
    const app = await launchApp({ url: NEW_ANCHORAGE_URL });
    await app.setTime('2027-06-04T14:20:00+02:00');
    await enterText('Measured depth', '4');
    await app.setTime('2027-06-04T14:30:00+02:00');
    expect(screen.getByText('Today at 14:20')).toBeOnTheScreen();
  });

  test('refuses a future measurement time', async () => {
    await launchApp({ url: NEW_ANCHORAGE_URL });
    await chooseTime(/^Measured, /, '14:01');
    expect(screen.getByText(/This time is in the future/)).toBeOnTheScreen();
  });

  test('fills in the remembered transducer depth', async () => {
    await launchWithAnchorage({ depthSource: 'transducer', sounderOffsetM: 0.4 });
    await pressControl('Add an anchorage');
    await pressControl('Transducer', 'radio');
    expect(screen.getByLabelText('Transducer depth')).toHaveDisplayValue('0.4');
  });

  test('offers the current time when the depth of a saved sounding changes', async () => {
    const app = await launchOnDetail();
    await pressControl(/^Sounding, /);
    await enterText('Measured depth', '5');
    await pressControl(/^A new sounding\?/);
    await pressControl('Save');
    expect(listAnchorages(app)[0].measuredAt).toBe('2027-06-04T12:00:00.000Z');
  });

  test('reports a failed save and keeps what was typed', async () => {
    const { services } = await launchApp({ url: NEW_ANCHORAGE_URL });
    await enterText('Name', 'Chausey');
    await enterText('Measured depth', '4');
    services.setControl('Storage', 'full');
    await pressControl('Save');
    expect(screen.getByText(/Couldn’t save/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Chausey');
  });
});

describe('the quick calculation', () => {
  async function calculateClearance() {
    const app = await launchApp({ url: '/keel-calculator' });
    await pressControl('Choose');
    fireEvent.changeText(screen.getByRole('searchbox'), 'solar');
    await flushUpdates();
    fireEvent.press(screen.getByText('Solar Bay'));
    await enterText('Charted depth', '1.25');
    await enterText('Draught', '1,2');
    await chooseTime(/^When, /, '20:00');
    return app;
  }

  test('gives the water under the keel and saves nothing', async () => {
    const app = await calculateClearance();
    expect(screen.getByRole('heading', { name: '0.5 m under the keel' })).toBeOnTheScreen();
    expect(listAnchorages(app)).toEqual([]);
  });

  test('can be saved with its depth and reference point', async () => {
    const app = await calculateClearance();
    await pressControl('Save as an anchorage');
    await enterText('Name', 'Calculated');
    await pressControl('Use GPS');
    await pressControl('Save');
    expect(listAnchorages(app)).toMatchObject([
      { referencePointId: 'solar', bottomBelowDatumM: 1.25 },
    ]);
  });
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
