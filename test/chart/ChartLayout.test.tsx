import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';

import { flushUpdates } from '../support/renderApp';
import { getButton, pressButton, renderChart, setWindowSize } from './chartDriver';

async function renderTablet(options = {}) {
  setWindowSize(1180, 820);
  return renderChart(options);
}

async function rotateToLandscape() {
  setWindowSize(844, 390);
  await flushUpdates();
}

test('a pin opens its harbour page on the date of the slider', async () => {
  const app = await renderTablet();

  await pressButton(/^Dahouët, Open/);

  expect(app.getPathname()).toBe('/harbour/dahouet');
  expect(app.getSearchParams().date).toBe('2027-06-04');
});

test('the harbour in the side panel is selected on the chart', async () => {
  await renderTablet({ url: '/harbour/dahouet' });

  expect(getButton(/^Dahouët, Open/)).toBeSelected();
});

test('another pin replaces the page, so that going back closes the panel', async () => {
  const app = await renderTablet({ url: '/harbour/dahouet' });
  await pressButton(/^Erquy, No times/);

  act(() => router.back());

  expect(app.getPathname()).toBe('/');
});

test('a pin leaves an open form under its page', async () => {
  const app = await renderTablet({ url: '/anchorage-edit' });
  await pressButton(/^Dahouët, Open/);

  act(() => router.back());

  expect(app.getPathname()).toBe('/anchorage-edit');
});

test('a rotation keeps what was typed in a form', async () => {
  await renderChart({ url: '/anchorage-edit' });
  fireEvent.changeText(screen.getByLabelText('Name'), 'Rohein');

  await rotateToLandscape();

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Rohein');
});

test('a rotation moves the summary sheet to the side panel', async () => {
  await renderChart({ url: '/?harbour=dahouet' });

  await rotateToLandscape();

  expect(getButton('Harbour details')).toBeVisible();
});
