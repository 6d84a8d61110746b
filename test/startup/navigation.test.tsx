import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';

import { flushUpdates, renderApp } from '../support/renderApp';

test('an unknown link offers a way back to the chart', async () => {
  const app = await renderApp({ url: '/no-such-page' });

  fireEvent.press(screen.getByRole('button', { name: 'Go to the chart' }));

  expect(app.getPathname()).toBe('/');
});

test('a link to a page has the chart behind it', async () => {
  const app = await renderApp({ url: '/harbour/dahouet' });

  fireEvent.press(screen.getByRole('button', { name: 'Back' }));

  expect(app.getPathname()).toBe('/');
});

test('the error boundary leads away from a screen that always fails', async () => {
  const app = await renderApp();
  app.stores.passageStore.lastPlan.getValue = () => {
    throw new Error('Injected render failure');
  };
  await act(async () => router.push('/passage'));
  console.error.mockClear();

  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));
  await flushUpdates();

  expect(screen.getByRole('button', { name: 'Harbours' })).toBeOnTheScreen();
});

test('a failed save is reported and changes nothing', async () => {
  const { services, stores } = await renderApp({ url: '/harbour/dahouet' });
  services.setControl('Storage', 'full');

  fireEvent.press(screen.getByRole('button', { name: /favourites/ }));
  await flushUpdates();

  expect(screen.getByText(/Couldn’t save/)).toBeOnTheScreen();
  expect(stores.harbourStore.favouriteIds.getValue()).toEqual([]);
});

test('leaving a form with unsaved input asks first', async () => {
  const app = await renderApp({ url: '/boat' });
  fireEvent.changeText(screen.getByLabelText('Keel draught'), '1,8');

  fireEvent.press(screen.getByRole('button', { name: 'Cancel' }));
  await flushUpdates();
  expect(app.getPathname()).toBe('/boat');

  fireEvent.press(screen.getByRole('button', { name: 'Discard' }));
  await flushUpdates();
  expect(app.getPathname()).toBe('/');
});
