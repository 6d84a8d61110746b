import { createFiguresFormSchema } from '@/harbours/figures/formSchema';
import { createFormValues } from '@/harbours/figures/formValues';
import { createLocale } from '@/i18n/locale';

import { catalogue, createHarbour, createLevel, TIME_ZONE } from '../access/fixtures';

const DATE = '2027-06-04';
const GATE = createHarbour({ type: 'gate' });
const DUTCH_SILL = createHarbour({
  type: 'sill',
  region: 'netherlands',
  referencePointId: 'nl-den-helder',
});

function parseForm(changes, { harbour = GATE, lengthUnit = 'm' } = {}) {
  const locale = createLocale('en', lengthUnit, TIME_ZONE);
  const values = { ...createFormValues(harbour, locale.formatter), ...changes };
  const { data, error } = createFiguresFormSchema({ locale, catalogue, harbour }).safeParse(values);
  return { ...data, errorPaths: error?.issues.map(({ path }) => path.join('.')) ?? [] };
}

function createRows(...times) {
  return { entries: times.map(([open, close]) => ({ date: DATE, open, close })) };
}

test('blank fields override nothing', () => {
  expect(parseForm(createRows(['', ' '])).figures).toEqual({});
});

test.each([
  ['1,50', 1.5],
  [' −0.5 ', -0.5],
  ['0', 0],
])('the level "%s" is %d m', (sillLevel, heightM) => {
  expect(parseForm({ sillLevel }).figures.sillLevel).toEqual(createLevel(heightM));
});

test('a level in feet is stored in metres', () => {
  const { figures } = parseForm({ sillLevel: '10' }, { lengthUnit: 'ft' });
  expect(figures.sillLevel.heightM).toBeCloseTo(3.048);
});

test('a Dutch level is read against NAP unless chart datum is chosen', () => {
  const datums = [null, 'CD'].map(
    (datum) =>
      parseForm({ sillLevel: '-2', datum }, { harbour: DUTCH_SILL }).figures.sillLevel.datum,
  );
  expect(datums).toEqual(['NAP', 'CD']);
});

test('a gate with no closing height closes at its opening height', () => {
  const { figures } = parseForm({ ruleChoice: 'gateHeights', gateOpen: '8' });
  expect(figures.tideRule.closeLevel).toEqual(createLevel(8));
});

test.each(['150', '2h30', '2:30', '150 min'])('the offset "%s" is 150 minutes', (beforeHw) => {
  const { figures } = parseForm({ ruleChoice: 'highWaterOffsets', beforeHw, afterHw: '0' });
  expect(figures.tideRule.beforeHwMin).toBe(150);
});

test('corrected offsets keep the port that the recorded rule names', () => {
  const rule = {
    kind: 'highWaterOffsets',
    beforeHwMin: 60,
    afterHwMin: 60,
    highWaterPointId: 'fr-brest',
  };
  const harbour = createHarbour({ rules: [rule] });
  const { draft } = parseForm(
    { ruleChoice: rule.kind, beforeHw: '30', afterHw: '60' },
    { harbour },
  );
  expect(draft.rules).toEqual([{ ...rule, beforeHwMin: 30 }]);
});

test('a closing before the opening is on the next day', () => {
  expect(parseForm(createRows(['23h57', '05.10'])).figures.scheduleEntries).toEqual([
    { date: DATE, openMin: 1437, closeMin: 1750 },
  ]);
});

test.each([
  ['02 96 72 82 85', '0296728285'],
  ['+33 (0)2.96.72.82.85', '+33296728285'],
  ['0031 223-123456', '+31223123456'],
])('the telephone number "%s" dials %s', (phone, expectedPhone) => {
  expect(parseForm({ phone }).figures.phone).toBe(expectedPhone);
});

test.each([
  ['sillLevel', { sillLevel: '1,5,0' }],
  ['sillLevel', { sillLevel: '55' }],
  ['gateOpen', { ruleChoice: 'gateHeights', gateClose: '8' }],
  ['beforeHw', { ruleChoice: 'highWaterOffsets', beforeHw: '2.30', afterHw: '60' }],
  ['afterHw', { ruleChoice: 'highWaterOffsets', beforeHw: '60', afterHw: '400' }],
  ['afterHw', { ruleChoice: 'highWaterOffsets', beforeHw: '0', afterHw: '0' }],
  ['entries.0.close', createRows(['08:00', ''])],
  ['entries.0.close', createRows(['10:00', '08:00'])],
  ['entries.1.open', createRows(['08:00', '10:00'], ['09:00', '11:00'])],
  ['phone', { phone: '0296728285;ext=1' }],
])('%s has the error for %j', (expectedPath, changes) => {
  expect(parseForm(changes).errorPaths).toEqual([expectedPath]);
});

test('a level needs a reference point', () => {
  const harbour = createHarbour({ type: 'sill', referencePointId: null });
  expect(parseForm({ sillLevel: '2' }, { harbour }).errorPaths).toEqual(['referencePointId']);
});

test('a NAP level is refused at a point that cannot convert it', () => {
  const changes = { sillLevel: '-2', referencePointId: 'fr-brest' };
  expect(parseForm(changes, { harbour: DUTCH_SILL }).errorPaths).toEqual(['referencePointId']);
});

test('a new harbour reports every missing field at once', () => {
  expect(parseForm({}, { harbour: null }).errorPaths).toEqual([
    'name',
    'position',
    'referencePointId',
  ]);
});

test('a new harbour takes its time zone from its position, not from its reference point', () => {
  const referencePointId = catalogue.points.find(({ region }) => region === 'channel_islands').id;
  const changes = { name: 'Creek', position: { lat: 49.37, lon: -1.79 }, referencePointId };
  expect(parseForm(changes, { harbour: null }).draft.timeZone).toBe('Europe/Paris');
});

test('saved figures come back unchanged from an untouched form', () => {
  const figures = {
    sillLevel: createLevel(2.55),
    tideRule: { kind: 'gateHeights', openLevel: createLevel(8), closeLevel: createLevel(8.1) },
    scheduleEntries: [
      { date: DATE, openMin: 480, closeMin: null },
      { date: DATE, openMin: 1380, closeMin: 1500 },
    ],
    phone: '+33296728285',
  };
  expect(parseForm({}, { harbour: createHarbour({}, { figures }) }).figures).toEqual(figures);
});
