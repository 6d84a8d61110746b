import { getDurationMs } from '@/time/intervals';
import { getMonthStart, isLocalDate } from '@/time/localDate';
import { convertWallTime, getDayInterval, getLocalDate, isRepeatedWallTime } from '@/time/zones';

const PARIS = 'Europe/Paris';

test.each([
  ['2027-03-28', 23],
  ['2027-06-04', 24],
  ['2027-10-31', 25],
  ['2057-10-28', 25],
])('the local day %s lasts %i hours', (date, hourCount) => {
  expect(getDurationMs(getDayInterval(date, PARIS))).toBe(hourCount * 3_600_000);
});

test('the local date changes at local midnight', () => {
  expect(getLocalDate(Date.parse('2027-06-04T22:00Z'), PARIS)).toBe('2027-06-05');
});

test.each([
  ['repeated', '2027-10-31', 'earlier', '2027-10-31T00:30Z'],
  ['repeated', '2027-10-31', 'later', '2027-10-31T01:30Z'],
  ['skipped', '2027-03-28', 'earlier', '2027-03-28T00:30Z'],
  ['skipped', '2027-03-28', 'later', '2027-03-28T01:30Z'],
])('a %s 02:30 on %s resolves to the %s instant', (_, date, disambiguation, expected) => {
  expect(convertWallTime(date, 150, PARIS, disambiguation)).toBe(Date.parse(expected));
});

test('a wall minute above 1440 is on the next day', () => {
  expect(convertWallTime('2027-06-04', 1500, PARIS)).toBe(Date.parse('2027-06-05T01:00+02:00'));
});

test.each([
  ['2027-10-30T23:59Z', false],
  ['2027-10-31T00:00Z', true],
  ['2027-10-31T01:59Z', true],
  ['2027-10-31T02:00Z', false],
])('isRepeatedWallTime at %s is %s', (time, expected) => {
  expect(isRepeatedWallTime(Date.parse(time), PARIS)).toBe(expected);
});

test.each(['2027-02-30', '2027-13-01', '4 June', ''])('isLocalDate rejects "%s"', (text) => {
  expect(isLocalDate(text)).toBe(false);
});

test('getMonthStart does not skip February after the 31st', () => {
  expect(getMonthStart('2027-01-31', 1)).toBe('2027-02-01');
});
