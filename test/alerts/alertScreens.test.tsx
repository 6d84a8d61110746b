import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';

import { createTestServices } from '../support/createTestServices';
import { flushUpdates, renderApp } from '../support/renderApp';

const EVENING_BELL = 'Set an alert: Dahouët, 17:05';

async function press(name, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await flushUpdates();
}

async function openSheet(options = {}) {
  const app = await renderApp({ url: '/harbour/dahouet', entitlement: 'trial', ...options });
  await press(EVENING_BELL);
  return app;
}

async function setAlertAndOpenList() {
  const app = await openSheet();
  await press('Set alert');
  act(() => router.replace('/alerts'));
  await flushUpdates();
  return app;
}

test('the bell sets an alert for the chosen event and lead time', async () => {
  const { services } = await openSheet();

  await press(/^Closing/, 'radio');
  await press('1 h');
  await press('Set alert');

  expect(services.notifier.listPending()).toMatchObject([
    { timeMs: Date.parse('2027-06-04T21:17:00+02:00') },
  ]);
});

test('the bell shows that its alert is set, and can remove it', async () => {
  const { services } = await openSheet();
  await press('Set alert');

  await press('Alert set: Dahouët, 17:05');
  await press('Remove alert');

  expect(services.notifier.listPending()).toEqual([]);
  expect(screen.getByRole('button', { name: EVENING_BELL })).toBeOnTheScreen();
});

test('with permission refused, the bell explains why and leads to the system settings', async () => {
  const { services } = await openSheet({ controls: { Notifications: 'denied' } });

  await press('Set alert');
  await press(/^Notifications are off/);

  expect(services.notifier.calls).toEqual(['register', 'openSettings']);
});

test('the bell explains a permission that is withdrawn while it is open', async () => {
  const { services } = await openSheet();
  services.setControl('Notifications', 'denied');

  await press('Set alert');

  expect(screen.getByText('Notifications are off')).toBeOnTheScreen();
});

test('the list shows the allowance that its times include', async () => {
  const { stores } = await setAlertAndOpenList();

  await act(() => stores.tideStore.saveAllowance({ source: 'gauge', belowPredictionM: 0.3 }));

  expect(screen.getByText(/^Allowing for /)).toBeOnTheScreen();
});

test.each([
  ['inexact', 'Alerts may come late'],
  ['failing', 'Alerts could not be scheduled'],
])('with %s notifications, the sheet stays open and warns', async (mode, warning) => {
  await openSheet({ controls: { Notifications: mode } });

  await press('Set alert');

  expect(screen.getByText(warning)).toBeOnTheScreen();
});

test('a failed save is reported and schedules nothing', async () => {
  const { services } = await openSheet();
  services.setControl('Storage', 'full');

  await press('Set alert');

  expect(screen.getByText(/^Couldn’t save/)).toBeOnTheScreen();
  expect(services.notifier.listPending()).toEqual([]);
});

test('the list cancels an alert', async () => {
  const { services } = await setAlertAndOpenList();

  await press('Remove alert: Dahouët, Opening · 17:05');

  expect(services.notifier.listPending()).toEqual([]);
  expect(screen.getByText('No alerts')).toBeOnTheScreen();
});

test('the list says when an alert no longer applies', async () => {
  const { stores } = await setAlertAndOpenList();

  await act(() =>
    stores.boatStore.saveBoat({ keelDraughtM: 6, boardUpDraughtM: null, marginM: 0.5 }),
  );
  await flushUpdates();

  expect(screen.getByText(/this alert no longer applies$/)).toBeOnTheScreen();
});

test('the list shows no times once the subscription has lapsed', async () => {
  const { services } = await setAlertAndOpenList();

  await act(() => services.billing.setEntitlementState('expired'));
  await flushUpdates();

  expect(screen.getByText('Subscription needed to see times')).toBeOnTheScreen();
  expect(screen.queryByText(/17:05/)).toBeNull();
});

test('a tap on a notification opens its harbour', async () => {
  const app = await setAlertAndOpenList();
  const { notifier } = app.services;

  act(() => notifier.tapNotification(notifier.listPending()[0]));
  await flushUpdates();

  expect(app.getPathname()).toBe('/harbour/dahouet');
});

test('a tap that launches the app opens its harbour', async () => {
  const services = await createTestServices();
  function subscribeToTaps(listener) {
    listener('/harbour/binic');
    return () => undefined;
  }
  const notifier = { ...services.notifier, subscribeToTaps };

  const app = await renderApp({ services: { ...services, notifier } });

  expect(app.getPathname()).toBe('/harbour/binic');
});
