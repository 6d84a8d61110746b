import { existsSync, mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { importCalendar, MAX_FILE_SIZE_BYTES } from '../../scripts/calendarImport/importCalendar';
import { readCalendars, readHarbours } from '../../scripts/data/readHarbours';
import { createRecord } from '../harbours/access/fixtures';

const RECORD = createRecord({
  rules: [{ kind: 'highWaterOffsets', beforeHwMin: 120, afterHwMin: 120 }],
});
/** High water at Saint-Malo is at about 07:15 on that day. */
const MORNING_ROW = '2027-06-04,05:15,09:15';

let dataDirectory;

function writeRecord(fileName, record) {
  writeFileSync(path.join(dataDirectory, 'harbours/channel_fr', fileName), JSON.stringify(record));
}

function importRows(rows, options = {}) {
  const filePath = path.join(dataDirectory, 'calendar.csv');
  writeFileSync(filePath, ['Date,Open,Close', ...rows].join('\n'));
  return importCalendar({
    harbourId: RECORD.id,
    filePath,
    isDryRun: false,
    dataDirectory,
    ...options,
  });
}

function hasCalendarDirectory() {
  return existsSync(path.join(dataDirectory, 'calendars'));
}

beforeEach(() => {
  dataDirectory = mkdtempSync(path.join(tmpdir(), 'halftide-calendar-'));
  mkdirSync(path.join(dataDirectory, 'harbours/channel_fr'), { recursive: true });
  writeRecord(`${RECORD.id}.json`, RECORD);
});

afterEach(() => rmSync(dataDirectory, { recursive: true }));

test('writes a calendar that states its covered period', () => {
  importRows([MORNING_ROW, '2027-06-05,closed,']);
  expect(readCalendars(dataDirectory)).toEqual([
    {
      harbourId: RECORD.id,
      firstDate: '2027-06-04',
      lastDate: '2027-06-05',
      entries: [{ date: '2027-06-04', openMin: 315, closeMin: 555 }],
    },
  ]);
});

test('a dry run prints the rows and writes nothing', () => {
  expect(importRows([MORNING_ROW], { isDryRun: true })).toEqual({
    output: 'date,open_min,close_min\n2027-06-04,315,555',
    warnings: [],
  });
  expect(hasCalendarDirectory()).toBe(false);
});

test('one unreadable row prevents the whole import', () => {
  expect(() => importRows([MORNING_ROW, '2027-06-05,dawn,10:00'])).toThrow('Line 3');
  expect(hasCalendarDirectory()).toBe(false);
});

test('warns of a row that is an hour from the rule', () => {
  expect(importRows(['2027-06-04,06:15,10:15']).warnings).toEqual([
    "line 2 (2027-06-04) is more than 45 min from the harbour's rule",
  ]);
});

test('warns of dates with no row', () => {
  expect(importRows([MORNING_ROW, '2027-06-07,-,-']).warnings).toEqual([
    expect.stringContaining('no row for 2027-06-05 to 2027-06-06'),
  ]);
});

test('a later calendar replaces its own dates and keeps the others', () => {
  importRows([MORNING_ROW, '2027-06-05,06:00,10:00']);
  importRows(['2027-06-05,06:10,10:00', '2027-06-06,07:00,11:00']);
  const [{ entries }] = readCalendars(dataDirectory);
  expect(entries.map(({ openMin }) => openMin)).toEqual([315, 370, 420]);
});

test('refuses a calendar that would leave unknown dates closed', () => {
  importRows([MORNING_ROW]);
  expect(() => importRows(['2027-08-01,06:00,10:00'])).toThrow('does not adjoin');
});

test('refuses a file over the size limit', () => {
  expect(() => importRows(['x'.repeat(MAX_FILE_SIZE_BYTES)])).toThrow('the limit is 1000000');
});

test('names an unknown harbour', () => {
  expect(() => importRows([MORNING_ROW], { harbourId: '../other' })).toThrow('"../other"');
});

test.each([
  ['an invalid record', { ...RECORD, id: 'second', lat: 'north' }],
  ['a record whose id is not its file name', RECORD],
])('readHarbours names the file of %s', (_, record) => {
  writeRecord('second.json', record);
  expect(() => readHarbours(dataDirectory)).toThrow('second.json');
});
