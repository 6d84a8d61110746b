import { createStores } from '@/createStores';
import { describeState } from '@/harbours/accessText';
import { createLocale } from '@/i18n/locale';
import { MS_PER_DAY, MS_PER_MINUTE } from '@/time/durations';
import { buildWidgetSnapshot, FULL_DURATION_MS } from '@/widgets/buildWidgetSnapshot';
import { parseSnapshot } from '@/widgets/snapshot';
import { appendTime, getWidgetEntry } from '@/widgets/widgetEntry';

import { createTestServices } from '../support/createTestServices';

/** Covers the clock change of 31 October. */
const NOW_MS = Date.parse('2027-10-15T09:05:00+02:00');
const MONTH_MS = 31 * MS_PER_DAY;
const WATCH_TRANSFER_LIMIT_BYTES = 262_144;
const ENGLISH = createLocale('en', 'm', 'Europe/Paris');

const CALENDAR = {
  harbourId: 'plouer-sur-rance',
  firstDate: '2027-10-20',
  lastDate: '2027-10-24',
  entries: [
    { date: '2027-10-20', openMin: 600, closeMin: 720 },
    { date: '2027-10-22', openMin: 540, closeMin: null },
    { date: '2027-10-24', openMin: 1380, closeMin: 1500 },
  ],
};

let stores;

beforeAll(async () => {
  const files = { 'calendars.json': () => [CALENDAR] };
  stores = await createStores(await createTestServices({ files }));
});

const getHarbour = (id) => stores.harbourStore.harboursById.getValue().get(id);
const getCalculator = () => stores.harbourStore.accessCalculator.getValue();

async function buildSnapshot(harbourIds, options = {}) {
  const {
    locale = ENGLISH,
    maxDurationMs = MONTH_MS,
    expiresMs = NOW_MS + 400 * MS_PER_DAY,
  } = options;
  const inputs = {
    favourites: options.favourites ?? harbourIds.map(getHarbour),
    calculator: getCalculator(),
    catalogue: stores.tideStore.catalogue.getValue(),
    allowance: null,
    locale,
    expiresMs,
    createUrl: (path) => `halftide://${path}`,
  };
  const yieldControl = async () => undefined;
  const snapshot = await buildWidgetSnapshot(inputs, {
    nowMs: NOW_MS,
    maxDurationMs,
    yieldControl,
  });
  return parseSnapshot(JSON.stringify(snapshot));
}

/** Each window's ends and each midnight, with the minute before. */
function listBoundariesMs(harbour) {
  const period = { startMs: NOW_MS, endMs: NOW_MS + MONTH_MS };
  const windows = getCalculator().findAccessWindows(harbour, period);
  const midnightsMs = Array.from(
    { length: 15 },
    (_, dayIndex) => Date.parse('2027-10-16T00:00:00+02:00') + dayIndex * MS_PER_DAY,
  );
  return [...midnightsMs, ...windows.flatMap(({ startMs, endMs }) => [startMs, endMs])]
    .flatMap((timeMs) => [timeMs - MS_PER_MINUTE, timeMs])
    .filter((timeMs) => timeMs >= period.startMs && timeMs < period.endMs);
}

async function expectAgreement(harbourId, locale) {
  const harbour = getHarbour(harbourId);
  const snapshot = await buildSnapshot([harbourId], { locale });
  const timesMs = listBoundariesMs(harbour);

  const widgetStates = timesMs.map((timeMs) => {
    const [row] = getWidgetEntry(snapshot, timeMs, locale).rows;
    const { status, label, shortLabel } = row.phrase;
    return [status, appendTime(shortLabel, row), status === 'open' && appendTime(label, row)];
  });

  const pageStates = timesMs.map((timeMs) => {
    const state = getCalculator().getState(harbour, timeMs);
    const getText = (style) => describeState(locale, harbour, state, timeMs, style);
    // The page adds "at" to an opening on the same day; the widget's label serves every day.
    return [state.status, getText('row'), state.status === 'open' && getText('headline')];
  });
  expect(widgetStates).toEqual(pageStates);
}

describe('agreement with the harbour page at each boundary for a month', () => {
  test.each([
    ['a sill', 'dahouet'],
    ['a gate that stays shut at neaps', 'binic'],
    ['a rule around high water', 'paimpol'],
    ['separate lockings', 'morlaix'],
    ['hourly lockings', 'rance-barrage'],
    ['a 24-hour lock', 'ijmuiden-noordersluis'],
    ['another time zone', 'st-helier-marina'],
    ['no times', 'le-chatelier'],
    ['a calendar that covers only some days', 'plouer-sur-rance'],
  ])('%s', (_, harbourId) => expectAgreement(harbourId, ENGLISH));

  test.each([
    ['fr', 'dahouet'],
    ['fr', 'paimpol'],
    ['fr', 'morlaix'],
    ['nl', 'dahouet'],
    ['nl', 'paimpol'],
    ['nl', 'morlaix'],
  ])('in %s at %s', (language, harbourId) =>
    expectAgreement(harbourId, createLocale(language, 'm', 'Europe/Paris')),
  );
});

test('a lock that needs notice reads "On request" beside one that does not', async () => {
  const openLock = getHarbour('goes-goese-sas');
  const snapshot = await buildSnapshot([], {
    favourites: [openLock, { ...openLock, id: 'with-notice', noticeHours: 1 }],
  });

  const { rows } = getWidgetEntry(snapshot, NOW_MS, ENGLISH);

  expect(rows.map(({ phrase }) => phrase.shortLabel)).toEqual([
    expect.stringMatching(/^Until/),
    expect.stringMatching(/^On request until/),
  ]);
});

test('only the first three favourites are included, in order', async () => {
  const { harbours } = await buildSnapshot(['binic', 'dahouet', 'paimpol', 'morlaix']);

  expect(harbours.map(({ url }) => url)).toEqual([
    'halftide:///harbour/binic',
    'halftide:///harbour/dahouet',
    'halftide:///harbour/paimpol',
  ]);
});

test('a lock that never closes stops reading open when the snapshot runs out', async () => {
  const snapshot = await buildSnapshot(['ijmuiden-noordersluis']);

  expect(getWidgetEntry(snapshot, NOW_MS + MONTH_MS - 1, ENGLISH).rows[0].phrase.status).toBe(
    'open',
  );
  expect(getWidgetEntry(snapshot, NOW_MS + MONTH_MS, ENGLISH).text).toBe('Open Halftide to update');
});

test('a clock set before the snapshot shows no state', async () => {
  const snapshot = await buildSnapshot(['ijmuiden-noordersluis']);

  expect(getWidgetEntry(snapshot, NOW_MS - 2 * MS_PER_DAY, ENGLISH).kind).toBe('outdated');
});

test('a harbour whose spans have run out shows no state', async () => {
  const snapshot = await buildSnapshot(['dahouet', 'ijmuiden-noordersluis']);
  snapshot.harbours[1].spanEndsMin = [60];

  expect(getWidgetEntry(snapshot, NOW_MS, ENGLISH).kind).toBe('outdated');
});

test('a snapshot built after expiry holds no times or levels', async () => {
  const { harbours } = await buildSnapshot(['dahouet'], { expiresMs: NOW_MS });

  expect(harbours[0]).toMatchObject({ name: 'Dahouët', spanEndsMin: [], hourlyLevels: [] });
});

test.each([
  ['usual harbours', ['dahouet', 'saint-malo-sablons', 'binic']],
  ['the most lockings', ['rance-barrage', 'rance-barrage', 'rance-barrage']],
])('a year of %s fits the watch transfer', async (_, harbourIds) => {
  const snapshot = await buildSnapshot(harbourIds, { maxDurationMs: FULL_DURATION_MS });

  expect(Buffer.byteLength(JSON.stringify(snapshot))).toBeLessThan(WATCH_TRANSFER_LIMIT_BYTES);
});

test.each([
  ['missing', null],
  ['empty', ''],
  ['truncated', '{"formatVersion":1,"lang'],
  ['of a later format', '{"formatVersion":2}'],
])('a snapshot that is %s asks for an update', (_, text) => {
  expect(getWidgetEntry(parseSnapshot(text), NOW_MS, ENGLISH).text).toBe('Open Halftide to update');
});
