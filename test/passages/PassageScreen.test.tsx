import { fireEvent, screen } from 'expo-router/testing-library';

import { flushUpdates, renderApp } from '../support/renderApp';

const PLAN_URL = '/passage?from=dahouet&to=saint-malo-sablons';
const TIME = '2027-06-05T04:00+02:00';

async function enterDistance(text) {
  fireEvent.press(screen.getByRole('button', { name: 'Distance, Enter' }));
  fireEvent.changeText(screen.getByLabelText('Distance'), text);
  fireEvent.press(screen.getByRole('button', { name: 'Done' }));
  await flushUpdates();
}

async function renderPlannedPassage() {
  const app = await renderApp({ url: PLAN_URL, time: TIME });
  await enterDistance('24,0');
  return app;
}

test('no departure is shown until the user enters the distance', async () => {
  await renderApp({ url: PLAN_URL, time: TIME });

  expect(screen.queryByText(/^Leave \d/)).toBeNull();
});

test('a distance below the straight line is refused at its field', async () => {
  await renderApp({ url: PLAN_URL, time: TIME });

  await enterDistance('15');

  expect(screen.getByRole('alert')).toHaveTextContent(/^Enter 21\.9 to/);
});

test('the answer says that tidal streams are not included', async () => {
  await renderPlannedPassage();

  expect(screen.getByText(/Tidal streams are not included/)).toBeOnTheScreen();
});

test('the last plan is shown after a relaunch', async () => {
  const { services, unmount } = await renderPlannedPassage();
  unmount();

  await renderApp({ url: '/passage', services });

  expect(screen.getByRole('heading', { name: /Leave 05:35\s– 08:06/ })).toBeOnTheScreen();
});

test('choosing a later option makes it the answer', async () => {
  await renderPlannedPassage();

  fireEvent.press(screen.getByRole('button', { name: /^Sun 6 Jun, Leave 06:24/ }));
  await flushUpdates();

  expect(screen.getByRole('heading', { name: /^Leave 06:24/ })).toBeOnTheScreen();
});

test('a lapsed subscription hides every time of a remembered plan', async () => {
  const { services } = await renderPlannedPassage();

  services.setControl('Entitlement', 'expired');
  await flushUpdates();

  expect(screen.queryByText(/\d\d:\d\d/)).toBeNull();
});

test('a destination that needs notice says how much', async () => {
  await renderApp({ url: '/passage?from=honfleur&to=le-havre-quinette', time: TIME });

  await enterDistance('12');

  expect(screen.getByText('Ask at least 48 h ahead.')).toBeOnTheScreen();
});
