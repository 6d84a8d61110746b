import { act, fireEvent, screen } from 'expo-router/testing-library';

import { flushUpdates, renderApp } from '../support/renderApp';
import { createInput, SOLAR_FILES } from './fixtures';

/** High water on the solar tide: 14:00 in France. */
const HIGH_WATER_TIME = '2027-06-04T12:00:00Z';

export function launchApp(options = {}) {
  return renderApp({ url: '/anchorages', time: HIGH_WATER_TIME, files: SOLAR_FILES, ...options });
}

/** Opens the list with one saved anchorage, "Les Hébihens". */
export async function launchWithAnchorage(fields = {}, options = {}) {
  const app = await launchApp(options);
  await act(() => app.stores.anchorageStore.saveAnchorage(createInput(fields)));
  await flushUpdates();
  return app;
}

export async function launchOnDetail(fields = {}, options = {}) {
  const app = await launchWithAnchorage(fields, options);
  await pressControl(/^Les Hébihens, /);
  return app;
}

export async function pressControl(name, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await flushUpdates();
}

export async function enterText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await flushUpdates();
}

export function listAnchorages(app) {
  return app.stores.anchorageStore.anchorages.getValue();
}

export async function chooseTime(opener, time) {
  await pressControl(opener);
  await enterText('Time', time);
  await pressControl('Done');
}
