import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { createLocale } from '@/i18n/locale';
import { createPointIndex, findDefaultPointId, groupPoints } from '@/tides/pointSearch';
import { referencePointSchema } from '@/tides/referencePointSchema';
import { describeAccuracy } from '@/tides/tideText';

import { readReferencePoints } from '../../scripts/data/readReferencePoints';
import { catalogue, createSolarTideRecord } from './fixtures';

describe('referencePointSchema', () => {
  test.each([
    ['z0M', undefined],
    ['amplitudesM', [2]],
    ['tz', 'Europe/Atlantis'],
  ])('rejects %s of %j', (field, value) => {
    const { error } = referencePointSchema.safeParse({
      ...createSolarTideRecord(),
      [field]: value,
    });
    expect(error.issues.map((issue) => issue.path)).toEqual([[field]]);
  });
});

describe('readReferencePoints', () => {
  let directory;
  beforeEach(() => (directory = mkdtempSync(path.join(tmpdir(), 'reference-points-'))));
  afterEach(() => rmSync(directory, { recursive: true }));

  test.each([
    ['fr-brest.json', '{', /fr-brest\.json: .*JSON/],
    [
      'fr-brest.json',
      JSON.stringify({ ...createSolarTideRecord(), z0M: '4' }),
      /fr-brest\.json: .*z0M/s,
    ],
    [
      'fr-other.json',
      JSON.stringify(createSolarTideRecord()),
      /fr-other\.json: expected at fr-brest\.json/,
    ],
  ])('names the file and the cause of error %#', (fileName, text, message) => {
    writeFileSync(path.join(directory, fileName), text);
    expect(() => readReferencePoints(directory)).toThrow(message);
  });
});

describe('groupPoints', () => {
  const index = createPointIndex(catalogue.points);
  const suggestions = [{ key: 'recent', points: [catalogue.getPoint('fr-brest')] }];

  test.each([
    ['st vaast', 'Saint-Vaast-la-Hougue'],
    ['ST-MALO', 'Saint-Malo'],
    ['dahouet', 'Dahouët'],
    ['ploumanach', "Ploumanac'h"],
  ])('finds "%s"', (query, name) => {
    const groups = groupPoints(index, { query, region: null }, suggestions);
    expect(groups.flatMap(({ points }) => points.map((point) => point.name))).toEqual([name]);
  });

  test('keeps one region', () => {
    const groups = groupPoints(index, { query: '', region: 'belgium' }, suggestions);
    expect(groups.map(({ key }) => key)).toEqual(['belgium']);
  });

  test('puts suggestions first while nothing is filtered', () => {
    expect(groupPoints(index, { query: ' ', region: null }, suggestions)[0].key).toBe('recent');
  });
});

test.each([
  [['removed', 'fr-calais'], { lat: 51.44, lon: 3.6 }, 'fr-calais'],
  [[], { lat: 51.44, lon: 3.6 }, 'nl-vlissingen'],
  [[], null, 'fr-brest'],
])('the default point for recent ids %j at %j is %s', (recentIds, position, expectedId) => {
  expect(findDefaultPointId(catalogue, recentIds, position)).toBe(expectedId);
});

describe('describeAccuracy', () => {
  const locale = createLocale('en', 'm', 'Europe/Paris');
  const checked = { kind: 'independent', timeErrorMin: { p95: 4.2 }, heightErrorM: { p95: 0.091 } };

  test.each([
    [checked, /^Usually within 5\smin and 10\scm of official tables$/],
    [{ ...checked, heightErrorM: null }, /heights not checked$/],
    [{ ...checked, kind: 'fitted' }, /not checked independently$/],
    [null, /^Not checked/],
  ])('describes %j', (accuracy, expected) => {
    expect(describeAccuracy(locale, accuracy)).toMatch(expected);
  });
});
