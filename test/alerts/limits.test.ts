import { MS_PER_DAY, MS_PER_MINUTE } from '@/time/durations';

import {
  createHarbourTarget,
  EVENING_WINDOW,
  launchApp,
  NOW_MS,
  parseTime,
  TONIGHT_ONLY_DRYING_HEIGHT_M,
} from './alertFixtures';

test('an alert due after the entitlement’s expiry gives no time', async () => {
  const { notifier, setAlert } = await launchApp({ entitlement: 'trial' });

  await setAlert(createHarbourTarget(parseTime('10:00', '2027-06-08')), 'closing');

  expect(notifier.listPending()).toMatchObject([
    { title: 'Your alert for Dahouët', body: 'Subscription needed to see times. Open Halftide.' },
  ]);
});

async function set64Alerts({ harbourStore, setAlert }) {
  const harbour = harbourStore.harboursById.getValue().get('dahouet');
  const period = { startMs: NOW_MS + 3 * MS_PER_DAY, endMs: NOW_MS + 40 * MS_PER_DAY };
  const windows = harbourStore.accessCalculator.getValue().findAccessWindows(harbour, period);
  for (const window of windows.slice(0, 64)) {
    await setAlert({ kind: 'harbour', harbourId: 'dahouet', window }, 'closing');
  }
}

test('the 65th alert is refused', async () => {
  const app = await launchApp();
  await set64Alerts(app);

  expect(await app.setAlert(EVENING_WINDOW, 'opening')).toBe('limitReached');
  expect(app.notifier.listPending()).toHaveLength(64);
});

test('extra touches never take the pending notifications past 64', async () => {
  const app = await launchApp();
  await app.setDraught(0.3);
  await app.setAlert(await app.addAnchorage(TONIGHT_ONLY_DRYING_HEIGHT_M), 'touch');
  await set64Alerts(app);

  await app.setDraught(1.5);

  const titles = app.notifier.listPending().map(({ title }) => title);
  expect(titles).toHaveLength(64);
  expect(titles.filter((title) => title.startsWith('Verdelet'))).toHaveLength(2);
});

test('with permission refused, no alert is saved', async () => {
  const { alertStore, setAlert } = await launchApp({ controls: { Notifications: 'denied' } });

  expect(await setAlert(EVENING_WINDOW, 'opening')).toBe('denied');
  expect(alertStore.alerts.getValue()).toEqual([]);
});

test('a launch does not ask for permission', async () => {
  const { notifier } = await launchApp();

  expect(notifier.calls).toEqual([]);
});

test('a failure to schedule is retried at the next clock tick', async () => {
  const controls = { Notifications: 'failing' };
  const { notifier, services, setAlert, setTimeMs } = await launchApp({ controls });
  await setAlert(EVENING_WINDOW, 'opening');

  services.setControl('Notifications', 'granted');
  await setTimeMs(NOW_MS + MS_PER_MINUTE);

  expect(notifier.listPending()).toHaveLength(1);
});
