import { MS_PER_MINUTE } from '@/time/durations';

import {
  EVENING_WINDOW,
  flushPromises,
  launchApp,
  MORNING_WINDOW,
  parseTime,
  PASSAGE,
  TONIGHT_ONLY_DRYING_HEIGHT_M,
} from './alertFixtures';

test('a deeper draught moves a closing alert earlier', async () => {
  const { notifier, setAlert, setDraught, listEvents } = await launchApp();
  await setAlert(EVENING_WINDOW, 'closing');

  await setDraught(2.2);

  const closingMs = listEvents(EVENING_WINDOW)[1].timeMs;
  expect(closingMs).toBeLessThan(parseTime('22:17'));
  expect(notifier.listPending()).toMatchObject([{ timeMs: closingMs - 30 * MS_PER_MINUTE }]);
});

test('a deeper draught moves a departure alert earlier', async () => {
  const { notifier, setAlert, setDraught } = await launchApp();
  await setAlert(PASSAGE, 'lastDeparture');

  await setDraught(2.2);

  expect(notifier.listPending()[0].timeMs).toBeLessThan(parseTime('07:36', '2027-06-05'));
});

test('a low-water allowance moves the alert and is named in it', async () => {
  const { notifier, tideStore, setAlert } = await launchApp();
  await setAlert(EVENING_WINDOW, 'closing');

  await tideStore.saveAllowance({ source: 'gauge', belowPredictionM: 0.3 });
  await flushPromises();

  const [{ timeMs, body }] = notifier.listPending();
  expect(timeMs).toBeLessThan(parseTime('21:47'));
  expect(body).toMatch(/Allows for 0\.3\sm less water\.$/);
});

test('a change of language rewrites the notification', async () => {
  const { notifier, localeStore, setAlert } = await launchApp();
  await setAlert(EVENING_WINDOW, 'closing');

  await localeStore.languagePreference.saveValue('fr');
  await flushPromises();

  expect(notifier.listPending()).toMatchObject([{ title: 'Dahouët ferme dans 30\u00a0min' }]);
});

test('an event that moves inside the lead time goes off at once', async () => {
  const { notifier, setAlert, setDraught } = await launchApp();
  await setAlert(MORNING_WINDOW, 'closing');

  await setDraught(2.2);

  expect(notifier.listDelivered()).toMatchObject([
    { title: expect.stringMatching(/^Dahouët closes in [12]\d\smin$/) },
  ]);
});

test('a window that disappears is reported once', async () => {
  const { notifier, setAlert, setDraught, setTimeMs } = await launchApp();
  await setAlert(EVENING_WINDOW, 'opening');

  await setDraught(6);
  await setTimeMs(parseTime('18:00'));

  expect(notifier.listDelivered()).toMatchObject([
    {
      title: 'Dahouët: times have changed',
      body: 'Your alert no longer applies (Opening, 17:05). Check the new times.',
    },
  ]);
});

test('a window that returns gets its alert back', async () => {
  const { notifier, setAlert, setDraught } = await launchApp();
  await setAlert(EVENING_WINDOW, 'opening');

  await setDraught(6);
  await setDraught(1.5);

  expect(notifier.listPending()).toMatchObject([{ timeMs: parseTime('16:35') }]);
});

test('a touch that moves into the past is reported', async () => {
  const { notifier, setAlert, setDraught, addAnchorage } = await launchApp();
  await setAlert(await addAnchorage(5), 'touch');

  await setDraught(4.5);

  expect(notifier.listDelivered()).toMatchObject([{ title: 'Verdelet: times have changed' }]);
});

test('a touch alert also covers a new grounding at an earlier low water', async () => {
  const { notifier, setAlert, setDraught, addAnchorage } = await launchApp();
  await setDraught(0.3);
  await setAlert(await addAnchorage(TONIGHT_ONLY_DRYING_HEIGHT_M), 'touch');

  await setDraught(1.5);

  expect(notifier.listPending().map(({ body }) => body)).toEqual([
    expect.stringMatching(/^Touches 12:/),
    expect.stringMatching(/^Touches 00:/),
  ]);
});

test('deleting the anchorage is reported', async () => {
  const { notifier, anchorageStore, setAlert, addAnchorage } = await launchApp();
  const target = await addAnchorage(3);
  await setAlert(target, 'touch');

  await anchorageStore.deleteAnchorage(target.anchorageId);
  await flushPromises();

  expect(notifier.listDelivered()).toMatchObject([{ path: '/alerts' }]);
});
