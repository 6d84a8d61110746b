import { listTargetEvents } from '@/alerts/alertEvents';
import { createEventSource } from '@/alerts/eventSource';
import { createStores } from '@/createStores';
import { MS_PER_DAY, MS_PER_HOUR, MS_PER_MINUTE } from '@/time/durations';

import { createTestServices, DEFAULT_TIME } from '../support/createTestServices';

const NOW_MS = Date.parse(DEFAULT_TIME);
const parseTime = (time, date = '2027-06-04') => Date.parse(`${date}T${time}+02:00`);
const flushPromises = () => new Promise((resolve) => setImmediate(resolve));

function createHarbourTarget(startMs, harbourId = 'dahouet') {
  return { kind: 'harbour', harbourId, window: { startMs, endMs: startMs + MS_PER_MINUTE } };
}

/** Open until 09:51. */
const MORNING_WINDOW = createHarbourTarget(NOW_MS);
/** Open from 17:05 to 22:17. */
const EVENING_WINDOW = createHarbourTarget(parseTime('19:30'));
/** Leave from 05:35 to 08:06. */
const PASSAGE = {
  kind: 'passage',
  fromHarbourId: 'dahouet',
  toHarbourId: 'saint-malo-sablons',
  durationMs: 4.8 * MS_PER_HOUR,
  departure: { startMs: parseTime('05:35', '2027-06-05'), endMs: parseTime('08:06', '2027-06-05') },
};

/** A 0.3 m draught clears this afternoon's low water of 1.96 m, but not tonight's 1.72 m. */
const TONIGHT_ONLY_DRYING_HEIGHT_M = 1.55;

async function launchApp({ services = undefined, ...options } = {}) {
  const appServices = services ?? (await createTestServices(options));
  const stores = await createStores(appServices);
  const { alertStore, anchorageStore, boatStore } = stores;
  const { clock } = appServices;
  const closeApp = alertStore.start();
  await flushPromises();

  function listEvents(target) {
    const source = createEventSource(target, alertStore.context.getValue());
    return listTargetEvents(target, source, clock.getTimeMs());
  }

  return {
    ...stores,
    services: appServices,
    notifier: appServices.notifier,
    closeApp,
    listEvents,
    setAlert: (target, eventKind, leadMin = 30) =>
      alertStore.saveAlert({
        subject: target,
        source: createEventSource(target, alertStore.context.getValue()),
        event: listEvents(target).find(({ kind }) => kind === eventKind),
        leadMin,
      }),
    async setDraught(keelDraughtM) {
      await boatStore.saveBoat({ keelDraughtM, boardUpDraughtM: null, marginM: 0.5 });
      await flushPromises();
    },
    async setTimeMs(timeMs) {
      clock.setTimeMs(timeMs);
      await flushPromises();
    },
    async addAnchorage(dryingHeightM) {
      const anchorageId = await anchorageStore.saveAnchorage({
        name: 'Verdelet',
        lat: 48.6,
        lon: -2.56,
        referencePointId: 'fr-dahouet',
        draughtChoice: 'keel',
        depthSource: 'dryingHeight',
        measuredDepthM: dryingHeightM,
        sounderOffsetM: 0,
        measuredAt: new Date(NOW_MS).toISOString(),
      });
      return { kind: 'anchorage', anchorageId };
    },
  };
}

describe('scheduling', () => {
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
});

describe('changed inputs', () => {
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
});

describe('limits', () => {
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
});
