function createRecord(id, name, type, fields) {
  const position = { lat: 48.64, lon: -2.03, region: 'channel_fr' };
  const source = { confidence: 'guide', sources: [] };
  return { id, name, type, referencePointId: 'fr-saint-malo', ...position, ...source, ...fields };
}

const createLevel = (heightM) => ({ heightM, datum: 'CD' });

/** Invented harbours on the tide of Saint-Malo, so that a correction of the data breaks no test. */
export const FIXTURE_HARBOURS = [
  createRecord('test-sill', 'Test Sill', 'sill', {
    sillLevel: createLevel(2),
    phone: '+33199001234',
    vhfChannel: 9,
    sources: [
      { publisher: 'Test Guide', url: 'https://example.org', year: 2021, fields: ['sillLevel'] },
    ],
    note: { en: 'Staffed from 08:00.', fr: 'Ouvert dès 08:00.', nl: 'Bemand vanaf 08:00.' },
  }),
  createRecord('test-drying', 'Test Drying', 'drying', { bottomLevel: createLevel(3) }),
  createRecord('test-high-berth', 'Test High Berth', 'drying', { bottomLevel: createLevel(8) }),
  createRecord('test-silted', 'Test Silted', 'sill', {
    sillLevel: createLevel(4),
    noTimesReason: 'noData',
  }),
  createRecord('test-gate', 'Test Gate', 'gate', {
    sillLevel: createLevel(8.5),
    rules: [{ kind: 'highWaterOffsets', beforeHwMin: 150, afterHwMin: 150 }],
  }),
  createRecord('test-lock', 'Test Lock', 'lock', {}),
  createRecord('test-lockings', 'Test Lockings', 'lock', {
    rules: [{ kind: 'highWaterLockings', offsetsMin: [-90, 0, 60] }],
  }),
  createRecord('test-day-lock', 'Test Day Lock', 'lock', {
    sillLevel: createLevel(-6),
    rules: [{ kind: 'serviceHours', schedules: [{ hours: [['06:00', '21:00']] }] }],
  }),
  createRecord('test-sea-lock', 'Test Sea Lock', 'lock', {
    region: 'netherlands',
    maxDraughtM: 1.8,
    rules: [{ kind: 'continuousService' }],
  }),
];

/** Covers December 2027 only. 6 December has no entry. */
export const FIXTURE_CALENDAR = {
  harbourId: 'test-lock',
  firstDate: '2027-12-01',
  lastDate: '2027-12-31',
  entries: [
    { date: '2027-12-04', openMin: 8 * 60 + 4, closeMin: 12 * 60 + 37 },
    { date: '2027-12-04', openMin: 20 * 60 + 41, closeMin: 25 * 60 + 10 },
  ],
};

/** The `files` option of `renderApp`. */
export const FIXTURE_FILES = {
  'harbours.json': () => FIXTURE_HARBOURS,
  'calendars.json': () => [FIXTURE_CALENDAR],
};
