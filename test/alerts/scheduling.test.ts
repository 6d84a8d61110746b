import { MS_PER_MINUTE } from '@/time/durations';

import {
  createHarbourTarget,
  EVENING_WINDOW,
  launchApp,
  MORNING_WINDOW,
  NOW_MS,
  parseTime,
  PASSAGE,
} from './alertFixtures';

test('a closing alert gives the closing time and the next window', async () => {
  const { notifier, setAlert } = await launchApp();

  await setAlert(MORNING_WINDOW, 'closing');

  expect(notifier.listPending()).toMatchObject([
    {
      timeMs: parseTime('09:21'),
      title: 'Dahouët closes in 30\u00a0min',
      body: 'Open until 09:51. Next window 17:05–22:17.',
      path: '/harbour/dahouet?date=2027-06-04',
    },
  ]);
});

test('an opening alert gives both ends of the window', async () => {
  const { notifier, setAlert } = await launchApp();

  await setAlert(EVENING_WINDOW, 'opening', 60);

  expect(notifier.listPending()).toMatchObject([
    { timeMs: parseTime('16:05'), body: 'Opens 17:05. Open until 22:17.' },
  ]);
});

test('a time from a harbour’s rule reads "about"', async () => {
  const { notifier, setAlert } = await launchApp();

  await setAlert(createHarbourTarget(parseTime('19:30'), 'paimpol'), 'opening');

  expect(notifier.listPending()[0].body).toMatch(/^Opens about /);
});

test('a window that is already open offers only its closing', async () => {
  const { listEvents } = await launchApp();

  expect(listEvents(MORNING_WINDOW).map(({ kind }) => kind)).toEqual(['closing']);
});

test('a lock that never closes offers no event', async () => {
  const { listEvents } = await launchApp();
  const window = { startMs: -Infinity, endMs: Infinity };

  expect(listEvents({ kind: 'harbour', harbourId: 'ijmuiden-noordersluis', window })).toEqual([]);
});

test('an anchorage alert gives the touch and the refloat', async () => {
  const { notifier, setAlert, addAnchorage } = await launchApp();

  await setAlert(await addAnchorage(3), 'touch');

  expect(notifier.listPending()[0].body).toMatch(/^Touches 11:\d\d\. Floats again 15:\d\d\.$/);
});

test('a departure alert gives the last time to leave', async () => {
  const { notifier, setAlert } = await launchApp();

  await setAlert(PASSAGE, 'lastDeparture');

  expect(notifier.listPending()).toMatchObject([
    { timeMs: parseTime('07:36', '2027-06-05'), body: 'Leave by 08:06.' },
  ]);
});

test('an alert set inside its lead time goes off once, with the true time left', async () => {
  const { notifier, setAlert, setTimeMs } = await launchApp();

  await setAlert(MORNING_WINDOW, 'closing', 60);
  await setTimeMs(NOW_MS + MS_PER_MINUTE);

  expect(notifier.listDelivered()).toMatchObject([{ title: 'Dahouët closes in 46\u00a0min' }]);
});

test('setting the same event again replaces its alert', async () => {
  const { notifier, setAlert } = await launchApp();

  await setAlert(MORNING_WINDOW, 'closing', 30);
  await setAlert(MORNING_WINDOW, 'closing', 10);

  expect(notifier.listPending()).toMatchObject([{ timeMs: parseTime('09:41') }]);
});

test('deleting an alert cancels its notification', async () => {
  const { notifier, alertStore, setAlert } = await launchApp();
  await setAlert(MORNING_WINDOW, 'closing');

  await alertStore.deleteAlert(alertStore.alerts.getValue()[0].id);

  expect(notifier.listPending()).toEqual([]);
});

test('a relaunch after delivery does not repeat the notification', async () => {
  const { notifier, services, setAlert, setTimeMs, closeApp } = await launchApp();
  await setAlert(MORNING_WINDOW, 'closing');
  closeApp();
  await setTimeMs(parseTime('09:30'));

  await launchApp({ services });

  expect(notifier.listDelivered()).toHaveLength(1);
});

test('an alert is removed once its event has passed', async () => {
  const { alertStore, setAlert, setTimeMs } = await launchApp();
  await setAlert(MORNING_WINDOW, 'closing');

  await setTimeMs(parseTime('09:51'));

  expect(alertStore.alerts.getValue()).toEqual([]);
});

describe('a harbour that opens on request', () => {
  function launchWithNotice(noticeHours) {
    const addNotice = (record) => (record.id === 'dahouet' ? { ...record, noticeHours } : record);
    return launchApp({ files: { 'harbours.json': (records) => records.map(addNotice) } });
  }

  test.each([
    [0, 'Opens on request.'],
    [1, 'Ask at least 1\u00a0h ahead.'],
  ])('with %d h of notice says so in its alert', async (noticeHours, expected) => {
    const app = await launchWithNotice(noticeHours);
    await app.setAlert(EVENING_WINDOW, 'opening');
    expect(app.notifier.listPending()[0].body).toContain(expected);
  });

  test('is named in the alert of a passage', async () => {
    const app = await launchWithNotice(0);
    await app.setAlert(PASSAGE, 'firstDeparture');
    expect(app.notifier.listPending()[0].body).toContain('Dahouët: Opens on request.');
  });
});
