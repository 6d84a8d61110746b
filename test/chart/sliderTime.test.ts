import { getDayFraction, getSliderTimeZone, getTimeAtFraction, stepTime } from '@/chart/sliderTime';
import { getDayInterval } from '@/time/zones';

const JUNE_MS = Date.parse('2027-06-04T09:05+02:00');

test.each([
  ['24 hours', '2027-06-04', '2027-06-04T12:00+02:00'],
  ['23 hours', '2027-03-28', '2027-03-28T12:30+02:00'],
  ['25 hours', '2027-10-31', '2027-10-31T11:30+01:00'],
])('the middle of the track is the middle of a day of %s', (_length, date, expectedTime) => {
  const day = getDayInterval(date, 'Europe/Paris');

  expect(getTimeAtFraction(day, 0.5)).toBe(Date.parse(expectedTime));
});

test('both occurrences of a repeated hour have their own position on the track', () => {
  const day = getDayInterval('2027-10-31', 'Europe/Paris');

  const fractions = ['02:30+02:00', '02:30+01:00'].map((time) =>
    getDayFraction(day, Date.parse(`2027-10-31T${time}`)),
  );

  expect(fractions).toEqual([2.5 / 25, 3.5 / 25]);
});

test.each([
  [-0.2, '00:00'],
  [1.2, '23:59'],
])('a drag to %d of the track stays within the day, at %s', (fraction, expectedTime) => {
  const day = getDayInterval('2027-06-04', 'Europe/Paris');

  expect(getTimeAtFraction(day, fraction)).toBe(Date.parse(`2027-06-04T${expectedTime}+02:00`));
});

test.each([
  [1, '09:30'],
  [-1, '09:00'],
])('a step of %d from 09:05 goes to %s', (direction, expectedTime) => {
  expect(stepTime(JUNE_MS, direction)).toBe(Date.parse(`2027-06-04T${expectedTime}+02:00`));
});

test.each([
  ['Europe/Amsterdam', 'Europe/Paris'],
  ['Europe/London', 'Europe/Guernsey'],
  ['America/New_York', 'Europe/Paris'],
])('on a device in %s the slider is in %s', (deviceTimeZone, expectedTimeZone) => {
  expect(getSliderTimeZone(deviceTimeZone, JUNE_MS)).toBe(expectedTimeZone);
});
