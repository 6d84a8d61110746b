import { act, fireEvent, screen } from 'expo-router/testing-library';
import { BackHandler, Platform } from 'react-native';
import { Path } from 'react-native-svg';

import { CoastlineLayers } from '@/coastline/components/CoastlineLayers';
import { DEFAULT_VIEWPORT } from '@/coastline/viewport';

import { createInput } from '../anchorages/fixtures';
import {
  BAY_VIEWPORT,
  dragSliderToHour,
  getButton,
  performGesture,
  pressButton,
  renderChart,
} from './chartDriver';

const OPEN_PIN = 'Dahouët, Open until 09:51';

function getSlider() {
  return screen.getByRole('adjustable', { name: 'Time shown on the chart' });
}

function getCoastlineProps() {
  return screen.UNSAFE_getByType(CoastlineLayers).findAllByType(Path)[0].props;
}

async function saveAnchorage(app, name) {
  const input = createInput({ name, lat: 48.62, lon: -2.66, referencePointId: 'fr-saint-malo' });
  return act(() => app.stores.anchorageStore.saveAnchorage(input));
}

afterEach(() => jest.restoreAllMocks());

describe('the time slider', () => {
  test('follows the clock', async () => {
    const app = await renderChart();
    await app.setTime('2027-06-04T09:51:00+02:00');
    expect(getButton('Dahouët, Opens at 17:05')).toBeVisible();
  });

  test('sets the state of the pins', async () => {
    await renderChart();
    await dragSliderToHour(18);
    expect(getButton('Dahouët, Open until 22:17')).toBeVisible();
  });

  test('returns to the present with Now', async () => {
    await renderChart();
    await dragSliderToHour(12);
    await pressButton('Now');
    expect(getButton(OPEN_PIN)).toBeVisible();
  });

  test('moves by half hours for a screen reader', async () => {
    await renderChart();
    fireEvent(getSlider(), 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });
    expect(getSlider()).toHaveAccessibilityValue({ text: '09:30, Friday 4 June' });
  });

  test('keeps its time of day on another date', async () => {
    await renderChart();
    await pressButton(/Choose a date/);
    await pressButton(/\b20 June/);
    expect(getSlider()).toHaveAccessibilityValue({ text: '09:05, Sunday 20 June' });
  });

  test('names its zone when the device is in another', async () => {
    await renderChart({ deviceTimeZone: 'America/New_York' });
    expect(screen.getByText('09:05 CEST')).toBeVisible();
  });

  test('renders neither the coastline nor an unchanged pin again', async () => {
    await renderChart();
    const coastlineProps = getCoastlineProps();
    const pinProps = getButton(/Le Légué/).props;

    await dragSliderToHour(10);

    expect(getButton('Dahouët, Opens at 17:05')).toBeVisible();
    expect(getCoastlineProps()).toBe(coastlineProps);
    expect(getButton(/Le Légué/).props).toBe(pinProps);
  });
});

describe('the summary sheet', () => {
  test('gives the same answer as the pin', async () => {
    await renderChart();
    await pressButton(OPEN_PIN);
    expect(screen.getByText('Open until 09:51')).toBeVisible();
  });

  test('leads to the harbour page on the date of the slider', async () => {
    const app = await renderChart({ url: '/?harbour=dahouet' });
    act(() => app.stores.chartStore.selectTime(Date.parse('2027-07-14T12:00+02:00')));
    await pressButton('Harbour details');
    expect(app.getSearchParams()).toEqual({ id: 'dahouet', date: '2027-07-14' });
  });

  test('closes when dragged down', async () => {
    await renderChart({ url: '/?harbour=dahouet' });
    await performGesture('summary-sheet', { translationY: 250, velocityY: 0 });
    expect(screen.queryByText('Harbour details')).toBeNull();
  });

  test('stays closed for an unknown harbour', async () => {
    await renderChart({ url: '/?harbour=atlantis' });
    expect(getSlider()).toBeVisible();
  });

  if (Platform.OS === 'android') {
    test('closes with the system back button', async () => {
      const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
      await renderChart();
      await pressButton(OPEN_PIN);
      const [, handleBackPress] = addEventListener.mock.lastCall;
      await act(async () => handleBackPress());
      expect(screen.queryByText('Harbour details')).toBeNull();
    });
  }
});

describe('a cluster', () => {
  test('zooms in to its harbours', async () => {
    await renderChart({ viewport: DEFAULT_VIEWPORT });
    await pressButton(/^Dahouët, group of 3 harbours. Open: 1/);
    expect(getButton(OPEN_PIN)).toBeVisible();
  });

  test('offers each harbour when no zoom separates them', async () => {
    const app = await renderChart();
    await pressButton(/^Binic, group of 2/);
    await pressButton(/^Binic \(avant-port\)/);
    expect(app.getSearchParams()).toEqual({ harbour: 'binic-avant-port' });
  });
});

describe('the viewport', () => {
  test('is saved after a pan', async () => {
    const app = await renderChart();
    await performGesture('chart-pan', { translationX: 80, velocityX: 0, velocityY: 0 });
    expect(app.stores.chartStore.getViewport().x).toBeLessThan(BAY_VIEWPORT.x);
  });

  test('zooms in by one level on a double tap', async () => {
    const app = await renderChart();
    await performGesture('chart-double-tap', { x: 100, y: 300 });
    expect(app.stores.chartStore.getViewport().zoom).toBe(11);
  });

  test('zooms out by one level with its button', async () => {
    const app = await renderChart();
    await pressButton('Zoom out');
    expect(app.stores.chartStore.getViewport().zoom).toBe(9);
  });

  test('moves to the position of the device', async () => {
    await renderChart({ controls: { Location: 'Oosterschelde' } });
    await pressButton('Show my position');
    expect(getButton(/^Stavenisse/)).toBeVisible();
  });

  test('removes the dot of a fix that is over five minutes old', async () => {
    const app = await renderChart({ controls: { Location: 'Oosterschelde' } });
    await pressButton('Show my position');
    const dot = screen.getByLabelText('Your last position');
    await app.setTime('2027-06-04T09:12:00+02:00');
    expect(dot).not.toBeOnTheScreen();
  });

  test('says why it cannot move when location is denied', async () => {
    await renderChart({ controls: { Location: 'denied' } });
    await pressButton('Show my position');
    expect(screen.getByText(/Allow Halftide to use your location/)).toBeVisible();
  });
});

describe('anchorages', () => {
  test('a long press starts one at that position', async () => {
    const app = await renderChart();
    await performGesture('chart-long-press', { x: 195, y: 422 });
    expect(app.getSearchParams()).toEqual({ lat: '48.55000', lon: '-2.64000' });
  });

  test('a pin opens its anchorage', async () => {
    const app = await renderChart();
    const id = await saveAnchorage(app, 'Rohein');
    await pressButton('Anchorage: Rohein');
    expect(app.getPathname()).toBe(`/anchorage/${id}`);
  });

  test('two at one position can each be chosen', async () => {
    const app = await renderChart();
    await saveAnchorage(app, 'Rohein');
    const id = await saveAnchorage(app, 'Rohein, neaps');
    await pressButton('Group of 2 anchorages');
    await pressButton('Rohein, neaps');
    expect(app.getPathname()).toBe(`/anchorage/${id}`);
  });
});

test('an allowance for low water is shown while it changes the pins', async () => {
  const app = await renderChart();
  await act(() => app.stores.tideStore.saveAllowance({ source: 'gauge', belowPredictionM: 0.3 }));
  expect(await screen.findByRole('button', { name: /^Dahouët, Open until 09:4/ })).toBeVisible();
  expect(screen.getByText(/30 cm/)).toBeVisible();
});

describe('the subscription', () => {
  test('once lapsed, leaves pins that name their harbour and nothing else', async () => {
    await renderChart({ entitlement: 'expired' });
    expect(getButton('Dahouët')).toBeVisible();
    expect(getButton('Binic, group of 2 harbours')).toBeVisible();
  });

  test('once lapsed, is offered in place of the slider', async () => {
    const app = await renderChart({ entitlement: 'expired' });
    expect(screen.queryByRole('adjustable')).toBeNull();
    await pressButton('Subscribe to see times');
    expect(app.getPathname()).toBe('/subscribe');
  });

  test('is announced in the last day of the trial', async () => {
    const app = await renderChart({ entitlement: 'trial' });
    await app.setTime('2027-06-06T12:00:00+02:00');
    expect(screen.getByText('Trial ends tomorrow at 09:05')).toBeVisible();
  });
});

test.each([
  ['Search harbours', '/harbours'],
  ['Settings', '/settings'],
  ['Harbours', '/harbours'],
  ['Tides', '/tides'],
  ['Anchorages', '/anchorages'],
  ['Passage', '/passage'],
])('%s opens %s', async (name, expectedPathname) => {
  const app = await renderChart();
  await pressButton(name);
  expect(app.getPathname()).toBe(expectedPathname);
});
