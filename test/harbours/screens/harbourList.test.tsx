import { fireEvent, screen } from 'expo-router/testing-library';

import { flushUpdates, renderApp } from '../../support/renderApp';
import { FIXTURE_FILES } from './fixtureHarbours';

function openList(options = {}) {
  return renderApp({ url: '/harbours', files: FIXTURE_FILES, ...options });
}

async function pressButton(name) {
  fireEvent.press(screen.getAllByRole('button', { name })[0]);
  await flushUpdates();
}

async function searchFor(query) {
  fireEvent.changeText(screen.getByLabelText('Search by name'), query);
  await flushUpdates();
}

/** FlashList recycles its cells, so their order in the tree is not the order on the screen. */
function listRowNames() {
  const rows = screen.queryAllByRole('button', { name: /^Test [\w ]+, / });
  return rows.map((row) => row.props.accessibilityLabel.split(',')[0]).sort();
}

test('a row states the current and the next window', async () => {
  await renderApp({ url: '/harbours' });
  await searchFor('dahouet');
  const name = 'Dahouët, Sill 5.5 m, Open until 09:51, next 17:05–22:17';
  expect(screen.getByRole('button', { name })).toBeVisible();
});

test('a row opens its harbour', async () => {
  const app = await openList();
  await pressButton(/^Test Drying, /);
  expect(app.getPathname()).toBe('/harbour/test-drying');
});

test('a type chip filters the rows', async () => {
  await openList();
  await pressButton('Drying');
  expect(listRowNames()).toEqual(['Test Drying', 'Test High Berth']);
});

test('the region menu filters the rows', async () => {
  await openList();
  await pressButton('Region');
  fireEvent.press(screen.getByRole('radio', { name: 'Netherlands' }));
  await flushUpdates();
  expect(listRowNames()).toEqual(['Test Sea Lock']);
});

test('an empty result offers to show every harbour', async () => {
  await openList();
  await searchFor('zzzz');
  await pressButton('Show all harbours');
  expect(listRowNames()).toContain('Test Drying');
});

test('a favourite survives a relaunch', async () => {
  const app = await openList();
  await pressButton('Add Test Drying to favourites');
  app.unmount();
  await renderApp({ url: '/harbours', services: app.services });
  expect(screen.getByRole('button', { name: 'Remove Test Drying from favourites' })).toBeVisible();
});

test('a favourite that cannot be saved is reported', async () => {
  const app = await openList();
  app.services.setControl('Storage', 'full');
  await pressButton('Add Test Drying to favourites');
  expect(screen.getByText(/^Couldn’t save/)).toBeOnTheScreen();
});

test('a locked row has its level and no state', async () => {
  await openList({ entitlement: 'expired' });
  expect(screen.getByRole('button', { name: 'Test Drying, Dries 3.0 m' })).toBeVisible();
});

test('the list offers to add a harbour', async () => {
  const app = await openList();
  await pressButton('Add a harbour of your own');
  expect(app.getPathname()).toBe('/harbour-new');
});
