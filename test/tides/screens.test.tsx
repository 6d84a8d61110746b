import { act, fireEvent, screen } from 'expo-router/testing-library';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { flushUpdates, renderApp } from '../support/renderApp';

const SAINT_MALO_URL = '/tides?point=fr-saint-malo';
const MORNING_HIGH_WATER = /^High water 07:18, 11.3 m, range 9.1 m, coefficient 82$/;

async function press(label) {
  fireEvent.press(screen.getByLabelText(label));
  await flushUpdates();
}

async function saveReading(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await press('Save');
}

describe('tide table', () => {
  test('the next-day button shows the next day', async () => {
    await renderApp({ url: SAINT_MALO_URL });
    await press('Next day');
    expect(screen.getByText('Saturday 5 June')).toBeOnTheScreen();
  });

  test('a swipe to the right shows the previous day', async () => {
    await renderApp({ url: SAINT_MALO_URL });
    await act(async () =>
      fireGestureHandler(getByGestureTestId('tide-table-swipe'), [
        { state: State.ACTIVE, translationX: 20 },
        { state: State.END, translationX: 120 },
      ]),
    );
    expect(screen.getByText('Thursday 3 June')).toBeOnTheScreen();
  });

  test('the day follows the clock past midnight', async () => {
    const app = await renderApp({ url: SAINT_MALO_URL });
    await app.setTime('2027-06-05T00:01:00+02:00');
    expect(screen.getByText('Saturday 5 June')).toBeOnTheScreen();
  });

  test('a day chosen in the month view opens in the day view', async () => {
    await renderApp({ url: SAINT_MALO_URL });
    await press('Month');
    await press('Saturday 19 June 2027, coefficient 71, Full moon');
    await press(/^Saturday 19 June\. /);
    expect(screen.getByLabelText('Saturday 19 June 2027. Choose a date')).toBeOnTheScreen();
  });

  test('the point chosen in the picker is the default after a relaunch', async () => {
    const app = await renderApp({ url: '/tides' });
    await press('Choose a reference point');
    fireEvent.changeText(screen.getByLabelText('Search by name'), 'st malo');
    await flushUpdates();
    await press('Saint-Malo');
    app.unmount();
    await renderApp({ url: '/tides', services: app.services });
    expect(screen.getByLabelText(MORNING_HIGH_WATER)).toBeOnTheScreen();
  });

  test('the picker lists the nearest points on request', async () => {
    await renderApp({ url: '/tides', controls: { Location: 'Morbihan' } });
    await press('Choose a reference point');
    await press('Show the nearest to me');
    expect(screen.getAllByRole('radio', { name: /^(Vannes|Arradon)/ })[0]).toBeOnTheScreen();
    expect(screen.getByText('Nearest')).toBeOnTheScreen();
  });

  test('the picker says when the position is denied', async () => {
    await renderApp({ url: '/tides', controls: { Location: 'denied' } });
    await press('Choose a reference point');
    await press('Show the nearest to me');
    expect(screen.getByText(/^Halftide may not use your position/)).toBeOnTheScreen();
  });

  test('an unknown point offers the picker', async () => {
    await renderApp({ url: '/tides?point=atlantis' });
    expect(screen.getByText('No tide table for this place')).toBeOnTheScreen();
  });

  test('a malformed date shows today', async () => {
    await renderApp({ url: `${SAINT_MALO_URL}&date=2027-02-30` });
    expect(screen.getByText('Friday 4 June')).toBeOnTheScreen();
  });

  test('a lapsed subscription hides the tides and keeps the accuracy', async () => {
    await renderApp({ url: SAINT_MALO_URL, entitlement: 'expired' });
    expect(screen.queryByLabelText(/^High water/)).toBeNull();
    expect(screen.getByText('Accuracy of the tide')).toBeOnTheScreen();
  });

  test('an allowance does not change it', async () => {
    const app = await renderApp({ url: SAINT_MALO_URL, time: '2027-06-04T05:00:00+02:00' });
    await act(() => app.stores.tideStore.saveAllowance({ source: 'gauge', belowPredictionM: 0.5 }));
    expect(screen.getByLabelText(MORNING_HIGH_WATER)).toBeOnTheScreen();
  });
});

describe('accuracy', () => {
  test('the tide table links to its point’s derivation', async () => {
    await renderApp({ url: SAINT_MALO_URL });
    await press(/^Accuracy of the tide/);
    expect(screen.getByText(/^From the records of an official tide gauge/)).toBeOnTheScreen();
  });

  test('a point with no official table says so', async () => {
    await renderApp({ url: '/accuracy?point=ci-st-peter-port' });
    expect(screen.getByText('Not checked against official tables')).toBeOnTheScreen();
  });

  test('an unknown point leaves the general notes and credits', async () => {
    await renderApp({ url: '/accuracy?point=atlantis' });
    expect(screen.getByText(/^TICON-4, EOT20, Shom/)).toBeOnTheScreen();
  });
});

describe('allowance', () => {
  test('a saved barometer reading is shown where it applies', async () => {
    await renderApp({ url: '/accuracy' });
    await press('Allow for high pressure or wind');
    await saveReading('Air pressure', '1030');
    expect(
      screen.getByLabelText('Allowing for 17 cm less water. Until Sat 09:05'),
    ).toBeOnTheScreen();
  });

  test('a gauge difference is read in the user’s unit', async () => {
    const app = await renderApp({ url: '/allowance', lengthUnit: 'ft' });
    await press('Tide gauge');
    await saveReading('Below the prediction', '1,5');
    expect(app.stores.tideStore.allowance.getValue().reductionM).toBeCloseTo(0.4572, 4);
  });

  test('a pressure in inches gets a message and stays in the field', async () => {
    await renderApp({ url: '/allowance' });
    await saveReading('Air pressure', '30.4');
    expect(screen.getByText('Enter 920 to 1070 hPa.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Air pressure')).toHaveDisplayValue('30.4');
  });

  test('it can be removed', async () => {
    const app = await renderApp({ url: '/allowance' });
    await act(() => app.stores.tideStore.saveAllowance({ source: 'gauge', belowPredictionM: 0.5 }));
    await press('Remove the allowance');
    expect(app.stores.tideStore.allowance.getValue()).toBeNull();
  });
});
