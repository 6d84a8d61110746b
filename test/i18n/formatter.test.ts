import { createLocale } from '@/i18n/locale';

const PARIS = 'Europe/Paris';

function createFormatter({ language = 'en', lengthUnit = 'm', deviceTimeZone = PARIS } = {}) {
  return createLocale(language, lengthUnit, deviceTimeZone).formatter;
}

test.each([
  [1.99, 'down', '1.9\u00a0m'],
  [1.91, 'up', '2.0\u00a0m'],
  [0.1 + 0.2, 'up', '0.3\u00a0m'],
  [-0.04, 'nearest', '0.0\u00a0m'],
  [-0.04, 'down', '−0.1\u00a0m'],
])('%d m rounded %s reads %s', (valueM, rounding, expected) => {
  expect(createFormatter().formatLength(valueM, rounding)).toBe(expected);
});

test('a draught in feet is rounded up', () => {
  expect(createFormatter({ lengthUnit: 'ft' }).formatExactLength(1.5, 'up')).toBe('5.0\u00a0ft');
});

test('French uses a decimal comma', () => {
  expect(createFormatter({ language: 'fr' }).formatExactLength(1.45, 'up')).toBe('1,45\u00a0m');
});

test('French writes the first of a month as an ordinal', () => {
  expect(createFormatter({ language: 'fr' }).formatDate('2027-07-01', 'long')).toBe(
    'jeudi 1er juillet',
  );
});

test('a position never reads 60 minutes', () => {
  expect(createFormatter().formatPosition({ lat: 48.9999999, lon: -2.5 })).toMatch(
    /^49°\s0\.000′\sN/,
  );
});

test('a time names its zone when the device is in another', () => {
  const formatter = createFormatter({ deviceTimeZone: 'America/New_York' });
  expect(formatter.formatTime(Date.parse('2027-03-28T09:28Z'), PARIS)).toBe('11:28\u00a0CEST');
});

test('a range across a clock change names both zones', () => {
  const interval = {
    startMs: Date.parse('2027-10-31T00:10Z'),
    endMs: Date.parse('2027-10-31T02:27Z'),
  };
  expect(createFormatter().formatTimeRange(interval, PARIS)).toBe('02:10\u00a0CEST–03:27\u00a0CET');
});

test.each([
  ['en', 'Friday 4 June'],
  ['fr', 'Vendredi 4 juin'],
  ['nl', 'Vrijdag 4 juni'],
])('a date heading in %s reads %s', (language, expected) => {
  expect(createFormatter({ language }).formatDateHeading('2027-06-04', 'long')).toBe(expected);
});

test.each([
  [46.9, '46 min'],
  [304, '5 h 04'],
  [4560, '3 d 4 h'],
])('%d minutes read %s', (minuteCount, expected) => {
  expect(
    createFormatter()
      .formatDuration(minuteCount * 60_000)
      .replaceAll('\u00a0', ' '),
  ).toBe(expected);
});
