import { describeReason, describeState } from '@/harbours/accessText';
import { describeRules } from '@/harbours/ruleText';
import { LANGUAGES } from '@/i18n/languages';
import { createLocale } from '@/i18n/locale';

import { loadHarbours } from '../../../scripts/data/loadHarbours';
import {
  catalogue,
  createCalculator,
  findWindows,
  formatWindows,
  getState,
  TIME_ZONE,
} from './fixtures';

const NOON_MS = Date.parse('2027-06-04T12:00+02:00');
const harbours = loadHarbours(catalogue);
const locale = createLocale('en', 'm', TIME_ZONE);

function getHarbour(id) {
  return harbours.find((harbour) => harbour.id === id);
}

test('Dahouët is open twice on 4 June 2027 to a draught of 1.5 m', () => {
  expect(formatWindows(findWindows(getHarbour('dahouet'), '2027-06-04'))).toEqual([
    '06-04 04:47 to 06-04 09:51',
    '06-04 17:05 to 06-04 22:17',
  ]);
});

test('Morlaix has three separate lockings on a daylight tide', () => {
  const evening = findWindows(getHarbour('morlaix'), '2027-06-04').filter(
    ({ startMs }) => startMs > NOON_MS,
  );
  expect(evening.map(({ isLocking }) => isLocking)).toEqual([true, true, true]);
});

test('Binic stays shut on the neaps of 28 June 2027', () => {
  expect(findWindows(getHarbour('binic'), '2027-06-28')).toEqual([]);
  expect(getState(getHarbour('binic'), '2027-06-28T14:00+02:00').reason).toBe('neaps');
});

test('Plouër has no times, because it does not follow the sea tide', () => {
  expect(createCalculator().getState(getHarbour('plouer-sur-rance'), NOON_MS)).toEqual({
    status: 'noTimes',
    reason: 'notTidal',
  });
});

test('Victoria Marina is closed to a draught of 2.2 m, with the reason', () => {
  const harbour = getHarbour('st-peter-port-victoria-marina');
  const state = createCalculator({ draughtM: 2.2 }).getState(harbour, NOON_MS);
  expect(describeReason(locale, harbour, state)).toBe(
    'Your draught is over the limit of 1.8\u00a0m',
  );
});

test('the 24-hour lock at Hansweert reads as always open', () => {
  const harbour = getHarbour('hansweert-sluis');
  const state = createCalculator().getState(harbour, NOON_MS);
  expect(describeState(locale, harbour, state, NOON_MS, 'headline')).toBe('Open 24 hours');
});

test.each(LANGUAGES)('every rule has complete text in %s', (language) => {
  const languageLocale = createLocale(language, 'm', TIME_ZONE);
  const sentences = harbours.flatMap((harbour) =>
    describeRules(languageLocale, harbour, (id) => catalogue.getPoint(id)?.name),
  );
  expect(sentences.filter((text) => /\{\{|undefined|NaN|rule\.\w/.test(text))).toEqual([]);
});
