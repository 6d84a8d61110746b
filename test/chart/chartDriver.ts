import { act, fireEvent, screen } from 'expo-router/testing-library';
import { Dimensions } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { createChartStore } from '@/chart/store';
import { createViewport } from '@/coastline/viewport';

import { createTestServices } from '../support/createTestServices';
import { flushUpdates, renderApp } from '../support/renderApp';

/** Dahouët is a single pin here, and Binic's two basins are a cluster. */
export const BAY_VIEWPORT = createViewport({ lat: 48.55, lon: -2.64 }, 10);

/** Launches the app with the chart left at `viewport`. */
export async function renderChart({ url, viewport = BAY_VIEWPORT, ...options } = {}) {
  jest.useRealTimers();
  const services = await createTestServices(options);
  (await createChartStore(services)).saveViewport(viewport);
  return renderApp({ url, services });
}

export function getButton(name) {
  return screen.getByRole('button', { name });
}

export async function pressButton(name) {
  fireEvent.press(getButton(name));
  await flushUpdates();
}

/** Runs a gesture that starts with no translation, then reports `event` once. */
export async function performGesture(testId, event) {
  const startEvent = { ...event, translationX: 0, translationY: 0 };
  const events = [
    { ...startEvent, state: State.BEGAN },
    { ...startEvent, state: State.ACTIVE },
    { ...event, state: State.ACTIVE },
    { ...event, state: State.END },
  ];
  await act(async () => fireGestureHandler(getByGestureTestId(testId), events));
  await flushUpdates();
}

/** The track is 338 points wide on the default window. */
export function dragSliderToHour(hour) {
  return performGesture('time-slider', { x: (338 * hour) / 24 });
}

export function setWindowSize(width, height) {
  const window = { width, height, scale: 2, fontScale: 1 };
  act(() => Dimensions.set({ window, screen: window }));
}
