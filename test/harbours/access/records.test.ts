import { calendarSchema } from '@/harbours/calendarSchema';
import { findReferenceErrors } from '@/harbours/referenceErrors';
import { resolveHarbour } from '@/harbours/resolveHarbour';

import { createHarbour, createLevel, createRecord } from './fixtures';

const HOURS = { kind: 'serviceHours', schedules: [{ hours: [['06:00', '22:00']] }] };
const OFFSETS = { kind: 'highWaterOffsets', beforeHwMin: 60, afterHwMin: 60 };
const SILL = { sillLevel: createLevel(2) };

describe('datums', () => {
  test.each([
    [createLevel(0.5, 'NAP'), 1.87],
    [createLevel(2.83, 'TAW'), 1.87],
    [createLevel(0.5, 'CD'), 0.5],
  ])('%j is %d m above a chart datum of NAP -1.37 m', (sillLevel, levelM) => {
    const record = createRecord({ type: 'sill', sillLevel });
    const harbour = resolveHarbour({ record }, () => ({ napAboveDatumM: 1.37 }));
    expect(harbour.governingLevel.levelM).toBe(levelM);
  });

  test('the levels of a rule are converted', () => {
    const record = createRecord({
      rules: [{ kind: 'levelBand', maxLevel: createLevel(2, 'NAP') }],
    });
    const harbour = resolveHarbour({ record }, () => ({ napAboveDatumM: 1.37 }));
    expect(harbour.rules[0].maxLevel).toEqual(createLevel(3.37));
  });

  test('a level with no datum is rejected', () => {
    expect(() => createRecord({ sillLevel: { heightM: 0.5 } })).toThrow('datum');
  });
});

describe('schemas', () => {
  test.each([
    ['an unknown field', { sillLevelM: 2 }],
    ['an unknown kind of rule', { rules: [{ kind: 'fullMoon' }] }],
    ['a repeated kind of rule', { rules: [OFFSETS, OFFSETS] }],
    [
      'hours that end before they start',
      { rules: [{ ...HOURS, schedules: [{ hours: [['22:00', '06:00']] }] }] },
    ],
  ])('a record with %s is rejected', (_, fields) => {
    expect(() => createRecord(fields)).toThrow();
  });

  test('a calendar entry outside the covered period is rejected', () => {
    const entries = [{ date: '2027-07-01', openMin: 0, closeMin: 60 }];
    const calendar = { harbourId: 'a', firstDate: '2027-06-01', lastDate: '2027-06-30', entries };
    expect(calendarSchema.safeParse(calendar).success).toBe(false);
  });
});

describe('noTimesReason', () => {
  test.each([
    ['a sill with a level', { type: 'sill', ...SILL }, null],
    ['a lock with service hours', { rules: [HOURS] }, null],
    ['a sill with only service hours', { type: 'sill', rules: [HOURS] }, 'noData'],
    ['a gate with a level and service hours', { type: 'gate', ...SILL, rules: [HOURS] }, 'noData'],
    ['a lock with only a level', SILL, 'noData'],
    [
      'a level with no reference point',
      { ...SILL, rules: [HOURS], referencePointId: null },
      'noReferencePoint',
    ],
    [
      'a level that cannot be converted',
      { type: 'sill', sillLevel: createLevel(-2, 'NAP') },
      'noReferencePoint',
    ],
    ['a basin that is not tidal', { rules: [OFFSETS], noTimesReason: 'notTidal' }, 'notTidal'],
  ])('%s', (_, fields, expectedReason) => {
    expect(createHarbour(fields).noTimesReason).toBe(expectedReason);
  });

  test.each([
    ['a level on a sill', { type: 'sill', noTimesReason: 'noData' }, SILL, null],
    [
      'a rule on a gate',
      { type: 'gate', noTimesReason: 'byArrangement' },
      { tideRule: OFFSETS },
      null,
    ],
    ['a level on a gate', { type: 'gate' }, SILL, 'noData'],
    [
      'a rule on a basin that is not tidal',
      { noTimesReason: 'notTidal' },
      { tideRule: OFFSETS },
      'notTidal',
    ],
  ])('with the user’s figures: %s', (_, fields, figures, expectedReason) => {
    expect(createHarbour(fields, { figures }).noTimesReason).toBe(expectedReason);
  });
});

describe('findReferenceErrors', () => {
  const points = [{ id: 'fr-saint-malo' }];
  const calendar = {
    harbourId: 'test-harbour',
    firstDate: '2027-01-01',
    lastDate: '2027-01-01',
    entries: [],
  };

  test('accepts consistent data', () => {
    expect(findReferenceErrors([createRecord(SILL)], [calendar], points)).toEqual([]);
  });

  test.each([
    ['Duplicate harbour id "test-harbour"', [{}, {}], []],
    ['Duplicate calendar', [{}], [calendar, calendar]],
    ['unknown harbourId "test-harbour"', [], [calendar]],
    ['unknown reference point "absent"', [{ referencePointId: 'absent' }], []],
    [
      'unknown reference point "other"',
      [{ rules: [{ ...OFFSETS, highWaterPointId: 'other' }] }],
      [],
    ],
    ['cannot convert datum TAW', [{ sillLevel: createLevel(1, 'TAW') }], []],
  ])('reports %s', (message, recordFields, calendars) => {
    expect(findReferenceErrors(recordFields.map(createRecord), calendars, points)).toEqual([
      expect.stringContaining(message),
    ]);
  });
});
