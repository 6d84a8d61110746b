import { listTargetEvents } from '@/alerts/alertEvents';
import { createEventSource } from '@/alerts/eventSource';
import { createStores } from '@/createStores';
import { MS_PER_HOUR, MS_PER_MINUTE } from '@/time/durations';

import { createTestServices, DEFAULT_TIME } from '../support/createTestServices';

export const NOW_MS = Date.parse(DEFAULT_TIME);
export const parseTime = (time, date = '2027-06-04') => Date.parse(`${date}T${time}+02:00`);
export const flushPromises = () => new Promise((resolve) => setImmediate(resolve));

export function createHarbourTarget(startMs, harbourId = 'dahouet') {
  return { kind: 'harbour', harbourId, window: { startMs, endMs: startMs + MS_PER_MINUTE } };
}

/** Open until 09:51. */
export const MORNING_WINDOW = createHarbourTarget(NOW_MS);
/** Open from 17:05 to 22:17. */
export const EVENING_WINDOW = createHarbourTarget(parseTime('19:30'));
/** Leave from 05:35 to 08:06. */
export const PASSAGE = {
  kind: 'passage',
  fromHarbourId: 'dahouet',
  toHarbourId: 'saint-malo-sablons',
  durationMs: 4.8 * MS_PER_HOUR,
  departure: { startMs: parseTime('05:35', '2027-06-05'), endMs: parseTime('08:06', '2027-06-05') },
};

/** A 0.3 m draught clears this afternoon's low water of 1.96 m, but not tonight's 1.72 m. */
export const TONIGHT_ONLY_DRYING_HEIGHT_M = 1.55;

export async function launchApp({ services = undefined, ...options } = {}) {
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
