import {
  describeBasis,
  describeNeapingGap,
  describeState,
  describeWindow,
} from '@/harbours/accessText';
import { describeLevel, describeRules } from '@/harbours/ruleText';
import { createLocale } from '@/i18n/locale';

import { catalogue, createHarbour, createLevel, TIME_ZONE } from './fixtures';

const locale = createLocale('en', 'm', TIME_ZONE);
const harbour = createHarbour();
const NOW_MS = parseJuneTime('04T09:05');

function parseJuneTime(dayAndTime) {
  return typeof dayAndTime === 'number' ? dayAndTime : Date.parse(`2027-06-${dayAndTime}+02:00`);
}

function createWindow(start, end, fields = {}) {
  return { startMs: parseJuneTime(start), endMs: parseJuneTime(end), basis: 'level', ...fields };
}

function normalizeSpaces(text) {
  return text.replaceAll('\u00a0', ' ');
}

const morning = createWindow('04T04:47', '04T09:51');
const evening = createWindow('04T17:05', '04T22:17');
const locking = createWindow('04T09:00', '04T09:10', { isLocking: true, basis: 'calendar' });

test.each([
  ['Open until 09:51', 'headline', { status: 'open', window: morning }],
  ['Until 09:51', 'row', { status: 'open', window: morning }],
  ['until about 09:51', 'label', { status: 'open', window: { ...morning, basis: 'rule' } }],
  ['Opens at 17:05', 'headline', { status: 'closed', nextWindow: evening }],
  ['opens about 17:05', 'label', { status: 'closed', nextWindow: { ...evening, basis: 'rule' } }],
  [
    'Opens Sun 05:00',
    'row',
    { status: 'closed', nextWindow: createWindow('06T05:00', '06T07:00') },
  ],
  ['Locking 09:10', 'headline', { status: 'open', window: locking }],
  ['Next locking 09:10', 'headline', { status: 'closed', nextWindow: locking }],
  ['Closed to your boat', 'headline', { status: 'closed', reason: 'draught', nextWindow: null }],
  ['No times', 'row', { status: 'noTimes', reason: 'noData' }],
])('a state reads "%s" as a %s', (expectedText, style, state) => {
  expect(describeState(locale, harbour, state, NOW_MS, style)).toBe(expectedText);
});

test.each([
  ['04:47–09:51', morning],
  ['about 17:05–22:17', { ...evening, basis: 'rule' }],
  ['locking 09:10', locking],
  ['Thu 08:00–09:00', createWindow('03T08:00', '04T09:00')],
  ['until Sat 03:10', createWindow(-Infinity, '05T03:10')],
  ['Thu 19:00–00:30', createWindow('03T19:00', '04T00:30')],
  ['23:57–05:10', createWindow('04T23:57', '05T05:10')],
  ['from 05:00', createWindow('04T05:00', Infinity)],
  ['Open 24 hours', createWindow(-Infinity, Infinity)],
])('a window reads "%s"', (expectedText, window) => {
  expect(describeWindow(locale, harbour, window, NOW_MS)).toBe(expectedText);
});

test('a lock that needs an hour of notice reads as on request', () => {
  const state = { status: 'open', window: morning };
  expect(describeState(locale, createHarbour({ noticeHours: 1 }), state, NOW_MS, 'headline')).toBe(
    'On request until 09:51',
  );
});

test('the neaping warning names the day on which the boat can leave', () => {
  const nextWindow = { ...morning, startMs: Date.parse('2027-07-01T05:00+02:00') };
  const gap = { lastWindow: createWindow('04T21:00', '04T22:00'), nextWindow };
  expect(describeNeapingGap(locale, harbour, gap, NOW_MS)).toBe(
    'Go in tonight and you cannot leave until Thursday 1 July.',
  );
});

test('a window computed from the user’s level says so', () => {
  const ownHarbour = createHarbour({ type: 'sill' }, { figures: { sillLevel: createLevel(2) } });
  expect(describeBasis(locale, ownHarbour, morning)).toBe('Computed from your level');
});

test('a level that is not above chart datum names its datum', () => {
  expect(normalizeSpaces(describeLevel(locale, createLevel(0.5, 'NAP')))).toBe('NAP +0.5 m');
});

test.each([
  [
    { kind: 'highWaterOffsets', beforeHwMin: 90, afterHwMin: 0, highWaterPointId: 'fr-brest' },
    'Opens from 1 h 30 before high water until high water. High water is that of Brest.',
  ],
  [
    { kind: 'gateHeights', openLevel: createLevel(9), closeLevel: createLevel(9.1) },
    'Opens when the tide rises to 9.0 m and shuts when it falls to 9.1 m.',
  ],
  [
    {
      kind: 'serviceHours',
      schedules: [
        { season: ['04-15', '10-14'], weekdays: [1, 2, 3, 7], hours: [['06:00', '21:00']] },
      ],
    },
    'Service hours\n15 Apr–14 Oct, Mon–Wed, Sun: 06:00–21:00\nHours may differ on public holidays.',
  ],
])('a $kind rule is stated in words', (rule, expectedText) => {
  const ruleHarbour = createHarbour({ rules: [rule] });
  const sentences = describeRules(locale, ruleHarbour, (id) => catalogue.getPoint(id).name);
  expect(sentences.map(normalizeSpaces)).toEqual([expectedText]);
});
