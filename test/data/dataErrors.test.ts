import type { HarbourRecord } from '@/harbours/harbourSchema';

import { findDataErrors } from '../../scripts/data/checks/dataErrors';
import { readReferencePoints } from '../../scripts/data/readReferencePoints';

type SourceField = HarbourRecord['sources'][number]['fields'][number];

const referencePoints = readReferencePoints();

const createLevel = (heightM: number) => ({ heightM, datum: 'CD' as const });
const citeFields = (...fields: SourceField[]) => [
  { publisher: 'Example harbour office', url: 'https://example.com/', fields },
];

/** A valid sill harbour at Dahouët, where the tide ranges from about 0 m to 12 m. */
const RECORD: HarbourRecord = {
  id: 'example',
  name: 'Example',
  region: 'channel_fr',
  type: 'sill',
  lat: 48.5817,
  lon: -2.5717,
  referencePointId: 'fr-dahouet',
  sillLevel: createLevel(5.5),
  confidence: 'official',
  sources: citeFields('sillLevel'),
};

function findErrors(changes: Partial<HarbourRecord>) {
  return findDataErrors({
    'reference-points.json': referencePoints,
    'harbours.json': [{ ...RECORD, ...changes }],
    'calendars.json': [],
  });
}

function findRuleErrors(...rules: NonNullable<HarbourRecord['rules']>) {
  return findErrors({ rules, sources: citeFields('sillLevel', 'rules') });
}

it('accepts a valid record', () => {
  expect(findErrors({})).toEqual([]);
});

it('reports an unknown reference point', () => {
  expect(findErrors({ referencePointId: 'fr-missing' })).toEqual([
    'Harbour "example": unknown reference point "fr-missing"',
  ]);
});

describe('sources', () => {
  it.each<[SourceField, Partial<HarbourRecord>]>([
    ['approachLevel', { approachLevel: createLevel(4) }],
    ['rules', { rules: [{ kind: 'daylight' }] }],
    ['maxDraughtM', { maxDraughtM: 2 }],
    ['phone', { phone: '+33100000000' }],
    ['vhfChannel', { vhfChannel: 9 }],
  ])('reports %s with no source', (field, changes) => {
    expect(findErrors(changes)).toEqual([`Harbour "example": ${field} has no source`]);
  });

  it('reports a citation of a field with no value', () => {
    expect(findErrors({ sources: citeFields('sillLevel', 'phone') })).toEqual([
      expect.stringContaining('a source cites phone'),
    ]);
  });

  it('reports a level in a record graded as unsourced', () => {
    expect(findErrors({ confidence: 'unsourced' })).toEqual([
      expect.stringContaining('confidence is "unsourced"'),
    ]);
  });
});

describe('levels', () => {
  it('reports a sill above the highest tide', () => {
    expect(findErrors({ sillLevel: createLevel(14) })).toContainEqual(
      expect.stringMatching(/sillLevel is 14.00 m .* at most/),
    );
  });

  it('reports a drying height entered with the wrong sign', () => {
    expect(findErrors({ sillLevel: createLevel(-5.5) })).toEqual([
      expect.stringMatching(/sillLevel is -5.50 m .* at least/),
    ]);
  });

  it('accepts a deep sill in a lock', () => {
    expect(findErrors({ type: 'lock', sillLevel: createLevel(-5.5) })).toEqual([]);
  });

  it('reports a gate that opens below its sill', () => {
    const level = createLevel(4);
    expect(
      findRuleErrors({ kind: 'gateHeights', openLevel: level, closeLevel: createLevel(7) }),
    ).toEqual([expect.stringContaining('a gate height is 4.00 m')]);
  });

  it('reports a high-water limit below mid tide', () => {
    expect(findRuleErrors({ kind: 'levelBand', maxLevel: createLevel(2) })).toContainEqual(
      expect.stringContaining('maxLevel is 2.00 m'),
    );
  });
});

describe('positions', () => {
  it('reports a position inland', () => {
    expect(findErrors({ lat: 48.54, lon: -2.49 })).toEqual([expect.stringContaining('from water')]);
  });

  it('reports a distant reference point', () => {
    expect(findErrors({ referencePointId: 'fr-saint-malo' })).toEqual([
      expect.stringContaining('"fr-saint-malo" is over 11 NM away'),
    ]);
  });
});

describe('openings', () => {
  it('reports rules that never allow a passage', () => {
    expect(findRuleErrors({ kind: 'minCoefficient', minCoefficient: 120 })).toEqual([
      expect.stringContaining('no window for a 1 m draught'),
    ]);
  });

  it('expects no window of a harbour with no times', () => {
    expect(findErrors({ noTimesReason: 'outOfService' })).toEqual([]);
  });
});
