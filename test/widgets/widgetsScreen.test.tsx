import { act, fireEvent, screen } from 'expo-router/testing-library';

import { flushUpdates, renderApp } from '../support/renderApp';

async function openWidgets(favouriteIds, options = {}) {
  const app = await renderApp({ url: '/widgets', entitlement: 'trial', ...options });
  for (const id of favouriteIds) await act(() => app.stores.harbourStore.toggleFavourite(id));
  await flushUpdates();
  return app;
}

async function press(name) {
  fireEvent.press(screen.getByRole('button', { name }));
  await flushUpdates();
}

test('with no favourites, the screen leads to the harbour list', async () => {
  const app = await openWidgets([]);

  await press('Choose harbours');

  expect(app.getPathname()).toBe('/harbours');
});

test('the preview shows what the widget shows', async () => {
  const { services } = await openWidgets(['dahouet', 'saint-malo-sablons']);

  const text = services.widgetStore.readWidgetLines().join('. ');

  expect(text).toBe('Dahouët, Open until 09:51. Les Sablons, Open until 12:10');
  expect(screen.getByLabelText(`Medium widget: ${text}`)).toBeOnTheScreen();
});

test('the preview follows the clock', async () => {
  const app = await openWidgets(['dahouet']);

  await app.setTime('2027-06-04T09:51:00+02:00');

  expect(screen.getByLabelText('Small widget: Dahouët, Opens 17:05')).toBeOnTheScreen();
});

test('moving the fourth favourite up puts it on the widget', async () => {
  const { services } = await openWidgets(['dahouet', 'binic', 'paimpol', 'morlaix']);

  await press('Move Morlaix up');

  const names = services.widgetStore.readWidgetLines().map((line) => line.split(',')[0]);
  expect(names).toEqual(['Dahouët', 'Binic', 'Morlaix']);
});

test('a lapsed subscription shows no times in the preview', async () => {
  await openWidgets(['dahouet'], { entitlement: 'expired' });

  expect(screen.getByLabelText('Small widget: Subscription needed')).toBeOnTheScreen();
  expect(screen.queryByText(/09:51/)).toBeNull();
});

test('a failed write is shown and can be retried', async () => {
  const { services } = await openWidgets(['dahouet'], {
    controls: { 'Widget storage': 'failing' },
  });
  services.setControl('Widget storage', 'working');

  await press(/^The widgets could not be updated/);

  expect(services.widgetStore.readWidgetLines()).toEqual(['Dahouët, Open until 09:51']);
});
