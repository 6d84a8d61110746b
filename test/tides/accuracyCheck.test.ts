import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { checkAccuracy } from '../../scripts/accuracy/checkAccuracy';
import { writeReferencePoint } from '../../scripts/accuracy/writeReferencePoint';
import { readReferencePoints } from '../../scripts/data/readReferencePoints';
import { createSolarTideRecord, records } from './fixtures';

const INDEX_HEADER = 'file,year,reference_point_id,datum,source_ids';
/** The solar tide is 2.0 m at 06:00 and 6.0 m at 12:00: the errors are +3, -4 min and +6, -8 cm. */
const TABLE =
  'time_utc,kind,height_m\n2026-03-11T05:57:00Z,LW,1.94\n2026-03-11T12:04:00Z,HW,6.08\n';
const record = { ...createSolarTideRecord(), fittedTables: [{ sourceId: 'agency', year: 2027 }] };

let directory;
beforeEach(() => (directory = mkdtempSync(path.join(tmpdir(), 'official-tables-'))));
afterEach(() => rmSync(directory, { recursive: true }));

function runCheck({
  table = TABLE,
  indexRows = ['table.csv,2026,fr-brest,chart_datum,agency'],
} = {}) {
  writeFileSync(path.join(directory, 'index.csv'), [INDEX_HEADER, ...indexRows].join('\n'));
  writeFileSync(path.join(directory, 'table.csv'), table);
  return checkAccuracy(directory, [record]);
}

function getAccuracy(options) {
  return runCheck(options).checkedRecords[0].accuracy;
}

test('errors are the prediction minus the table', () => {
  expect(getAccuracy()).toEqual({
    kind: 'independent',
    eventCount: 2,
    timeErrorMin: { mean: -0.5, rms: 3.5, p95: expect.closeTo(3.95, 0), max: 4 },
    heightErrorM: { mean: -0.01, rms: 0.071, p95: 0.079, max: 0.08 },
  });
});

test('the report has a row for the table', () => {
  expect(runCheck().csv.split('\n')[1]).toMatch(/^fr-brest,table.csv,independent,2,0,-0.5,3.5,/);
});

test('a table that the point was fitted to is marked as fitted', () => {
  expect(getAccuracy({ indexRows: ['table.csv,2027,fr-brest,LAT,agency'] }).kind).toBe('fitted');
});

test('a fitted table is left out where an independent one exists', () => {
  const indexRows = ['table.csv,2026,fr-brest,LAT,agency', 'table.csv,2027,fr-brest,LAT,agency'];
  expect(getAccuracy({ indexRows })).toMatchObject({ kind: 'independent', eventCount: 2 });
});

test('heights on a land datum are not compared', () => {
  expect(
    getAccuracy({ indexRows: ['table.csv,2026,fr-brest,TAW,agency'] }).heightErrorM,
  ).toBeNull();
});

test('a checked record can be written and read back', () => {
  const { checkedRecords } = runCheck();
  writeReferencePoint(directory, checkedRecords[0]);
  expect(readReferencePoints(directory)).toEqual(checkedRecords);
});

test('published coefficients are compared in order', () => {
  writeFileSync(path.join(directory, 'index.csv'), `${INDEX_HEADER}\nother.csv,2026,,,agency`);
  const text = 'local_date,coefficient\n2026-01-01,69\n2026-01-01,84';
  writeFileSync(path.join(directory, 'coefficients-2026.csv'), text);
  expect(checkAccuracy(directory, records).coefficients).toMatchObject({
    count: 2,
    maxDifference: 10,
  });
});

test.each([
  ['semicolons and decimal commas', TABLE.replaceAll(',', ';').replaceAll('.', ',')],
  ['a byte order mark and mixed line ends', `\uFEFF${TABLE.replace('\n', '\r\n')}`],
  ['a title and empty rows', `Brest, 2026\n\n${TABLE},,\n`],
  ['other letter case', TABLE.replace('time_utc', 'Time UTC').replace('HW', 'hw')],
  ['times with a space and no zone', TABLE.replace(/T(\d\d:\d\d):00Z/g, ' $1')],
  ['a time with an offset', TABLE.replace('12:04:00Z', '13:04:00+01:00')],
  ['a repeated row', `${TABLE}2026-03-11T12:04:00Z,HW,6.08`],
])('a table with %s gives the same result', (_, table) => {
  expect(getAccuracy({ table })).toEqual(getAccuracy());
});

test.each([
  [
    'an ambiguous date',
    TABLE.replace('2026-03-11T', '11/03/2026 '),
    /row 2: time_utc "11\/03\/2026/,
  ],
  ['an impossible date', TABLE.replace('03-11', '02-30'), /row 2: time_utc "2026-02-30/],
  ['a height in centimetres', TABLE.replace('6.08', '608'), /row 3: height_m "608"/],
  ['an unquoted decimal comma', TABLE.replace('6.08', '6,08'), /row 3: 4 values for 3 columns/],
  ['no header', 'time,height', /header time_utc,kind,height_m/],
  ['more than 5 MB', 'x'.repeat(5_000_001), /larger than/],
])('a table with %s is refused with the cause', (_, table, message) => {
  expect(() => runCheck({ table })).toThrow(message);
});

test('an unknown reference point is named', () => {
  const indexRows = ['table.csv,2026,fr-atlantis,LAT,agency'];
  expect(() => runCheck({ indexRows })).toThrow('unknown reference_point_id "fr-atlantis"');
});
