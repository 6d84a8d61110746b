import { createLengthFieldSchema } from '@/i18n/fieldSchemas';
import { createLocale } from '@/i18n/locale';
import { parseDecimal } from '@/i18n/parseDecimal';
import { parseWallTime } from '@/i18n/parseWallTime';
import { stepValue } from '@/ui/stepValue';

test.each([
  ['1,50', 1.5],
  ['1.50', 1.5],
  ['−0,5', -0.5],
  [' 2 ', 2],
  [',5', 0.5],
  ['-0', 0],
  ['1,5,0', null],
  ['', null],
  ['1e3', null],
  ['0x10', null],
  ['-', null],
])('parseDecimal("%s") is %s', (text, expected) => {
  expect(parseDecimal(text)).toBe(expected);
});

test.each([
  ['08:04', 484],
  ['8h04', 484],
  ['8 H 04', 484],
  ['8u04', 484],
  ['08.04', 484],
  ['0804', 484],
  ['8h', 480],
  ['24:00', 1440],
  ['24:01', null],
  ['08:60', null],
  ['8.5', null],
  ['', null],
])('parseWallTime("%s") is %s', (text, expected) => {
  expect(parseWallTime(text)).toBe(expected);
});

describe('a length field from 0.3 to 6.0 m', () => {
  function parseLength(text, lengthUnit = 'm') {
    const locale = createLocale('en', lengthUnit, 'Europe/Paris');
    const result = createLengthFieldSchema(locale, { minM: 0.3, maxM: 6 }).safeParse(text);
    return result.data ?? result.error.issues[0].message;
  }

  test('names the range of a value outside it', () => {
    expect(parseLength('6.01')).toBe('Enter 0.3 to 6.0\u00a0m.');
  });

  test('does not read blank text as 0', () => {
    expect(parseLength(' ')).toBe('Enter a value.');
  });

  test('converts feet to metres', () => {
    expect(parseLength('5', 'ft')).toBeCloseTo(1.524, 6);
  });

  test('accepts its upper limit as displayed in feet', () => {
    expect(parseLength('19.69', 'ft')).toBe(6);
  });
});

test.each([
  ['1.45', 1, 1.5],
  ['1.45', -1, 1.4],
  ['1,5', 1, 1.6],
  ['6', 1, 6],
  ['0.3', -1, 0.3],
  ['', 1, 1.5],
])('stepValue("%s", %i) is %d', (text, direction, expected) => {
  expect(stepValue(text, direction, { min: 0.3, max: 6, step: 0.1, start: 1.5 })).toBeCloseTo(
    expected,
    6,
  );
});
