import { createStores } from '@/createStores';
import { MS_PER_DAY, MS_PER_HOUR, MS_PER_MINUTE } from '@/time/durations';

import { createTestServices, DEFAULT_TIME } from '../support/createTestServices';

const NOW_MS = Date.parse(DEFAULT_TIME);
const DEEP_BOAT = { keelDraughtM: 2.2, boardUpDraughtM: null, marginM: 0.5 };

afterEach(() => jest.useRealTimers());

/** A trial keeps the snapshot short. */
async function launchApp({ favouriteIds = ['dahouet'], ...options } = {}) {
  const services = await createTestServices({ entitlement: 'trial', ...options });
  const stores = await createStores(services);
  for (const id of favouriteIds) await stores.harbourStore.toggleFavourite(id);
  jest.useFakeTimers();
  const closeApp = stores.snapshotStore.start();
  await jest.runAllTimersAsync();
  return { ...services, ...stores, closeApp };
}

test('the widget shows the first favourite’s window', async () => {
  const { widgetStore } = await launchApp();

  expect(widgetStore.readWidgetLines()).toEqual(['Dahouët, Open until 09:51']);
});

test('with no favourites the widget says how to add one', async () => {
  const { widgetStore } = await launchApp({ favouriteIds: [] });

  expect(widgetStore.readWidgetLines()).toEqual(['Star a harbour to see it here']);
});

test('a window that ends at 14:10 reads closed at 14:11 when the app last ran at 13:00', async () => {
  const entries = [
    { date: '2027-06-04', openMin: 720, closeMin: 850 },
    { date: '2027-06-04', openMin: 1320, closeMin: 1400 },
  ];
  const calendar = {
    harbourId: 'le-chatelier',
    firstDate: '2027-06-04',
    lastDate: '2027-06-04',
    entries,
  };
  const { widgetStore, closeApp } = await launchApp({
    time: '2027-06-04T13:00:00+02:00',
    favouriteIds: ['le-chatelier'],
    files: { 'calendars.json': () => [calendar] },
  });

  closeApp();

  const readAt = (time) => widgetStore.readWidgetLines(Date.parse(`2027-06-04T${time}+02:00`))[0];
  expect(readAt('14:09')).toMatch(/Open until 14:10$/);
  expect(readAt('14:11')).toMatch(/Opens 22:00$/);
});

test('the widget reads "Subscription needed" from the expiry, with the app closed', async () => {
  const { widgetStore, closeApp } = await launchApp();
  const expiresMs = NOW_MS + 72 * MS_PER_HOUR;

  closeApp();

  expect(widgetStore.readWidgetLines(expiresMs - MS_PER_MINUTE)[0]).toMatch(/^Dahouët, Open/);
  expect(widgetStore.readWidgetLines(expiresMs)).toEqual(['Subscription needed']);
});

test('a subscription’s snapshot lasts to its last day', async () => {
  const { widgetStore } = await launchApp({ entitlement: 'active' });

  expect(widgetStore.readWidgetLines(NOW_MS + 364 * MS_PER_DAY)[0]).toMatch(/^Dahouët, Open/);
});

test('a launch never replaces a year’s snapshot with a short one', async () => {
  const { widgetStore } = await launchApp({ entitlement: 'active' });

  expect(widgetStore.writtenTexts).toHaveLength(1);
});

test('a clock tick does not rebuild the snapshot', async () => {
  const { widgetStore, clock } = await launchApp();

  clock.setTimeMs(NOW_MS + MS_PER_MINUTE);
  await jest.runAllTimersAsync();

  expect(widgetStore.writtenTexts).toHaveLength(1);
});

test('a deeper draught reaches the widget even if the app closes before the full build', async () => {
  const { widgetStore, boatStore, closeApp } = await launchApp({ entitlement: 'active' });

  await boatStore.saveBoat(DEEP_BOAT);
  await jest.advanceTimersByTimeAsync(100);
  closeApp();

  expect(widgetStore.readWidgetLines(NOW_MS + 40 * MS_PER_MINUTE)[0]).toMatch(/^Dahouët, Opens/);
});

test('a build that is overtaken by a change is never written', async () => {
  const { widgetStore, harbourStore } = await launchApp({ entitlement: 'active' });
  await harbourStore.toggleFavourite('binic');
  await jest.advanceTimersByTimeAsync(1010);
  const writeCount = widgetStore.writtenTexts.length;

  await harbourStore.toggleFavourite('binic');
  await jest.runAllTimersAsync();

  expect(widgetStore.writtenTexts.slice(writeCount).join()).not.toContain('Binic');
});

test('a low-water allowance shortens the window and is named', async () => {
  const { widgetStore, tideStore } = await launchApp();

  await tideStore.saveAllowance({ source: 'gauge', belowPredictionM: 0.3 });
  await jest.runAllTimersAsync();

  expect(widgetStore.readWidgetLines()[0]).toMatch(/^Dahouët, Open until 09:4\d, −0\.3\sm$/);
});

test('the allowance is no longer named after 24 hours, with the app closed', async () => {
  const { widgetStore, tideStore } = await launchApp();

  await tideStore.saveAllowance({ source: 'gauge', belowPredictionM: 0.3 });
  await jest.runAllTimersAsync();

  expect(widgetStore.readWidgetLines(NOW_MS + MS_PER_DAY)[0]).toMatch(/until \d\d:\d\d$/);
});

test('the user’s own sill level reaches the widget', async () => {
  const { widgetStore, harbourStore } = await launchApp();
  const harbour = harbourStore.harboursById.getValue().get('dahouet');

  await harbourStore.saveOwnFigures(harbour, { sillLevel: { heightM: 7.5, datum: 'CD' } });
  await jest.runAllTimersAsync();

  expect(widgetStore.readWidgetLines()[0]).toMatch(/^Dahouët, Opens/);
});

test('a change of language reaches the widget', async () => {
  const { widgetStore, localeStore } = await launchApp();

  await localeStore.languagePreference.saveValue('nl');
  await jest.runAllTimersAsync();

  expect(widgetStore.readWidgetLines()).toEqual(['Dahouët, Open tot 09:51']);
});

test('a purchase unlocks the widget', async () => {
  const { widgetStore, subscriptionStore } = await launchApp({ entitlement: 'expired' });

  const purchase = subscriptionStore.purchase();
  await jest.runAllTimersAsync();
  await purchase;

  expect(widgetStore.readWidgetLines()).toEqual(['Dahouët, Open until 09:51']);
});

test('a failed write is repeated at the next clock tick', async () => {
  const controls = { 'Widget storage': 'failing' };
  const { widgetStore, clock, setControl } = await launchApp({ controls });

  setControl('Widget storage', 'working');
  clock.setTimeMs(NOW_MS + MS_PER_MINUTE);
  await jest.runAllTimersAsync();

  expect(widgetStore.readWidgetLines()).toEqual(['Dahouët, Open until 09:51']);
});
