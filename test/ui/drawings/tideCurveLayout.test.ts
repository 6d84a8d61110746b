import * as fc from 'fast-check';

import { buildCurveAccess } from '@/harbours/components/curveAccess';
import { createLocale } from '@/i18n/locale';
import { listHourTicks } from '@/tides/components/curve/hourTicks';
import { computeTideCurveLayout } from '@/tides/components/curve/tideCurveLayout';
import { addDays } from '@/time/localDate';
import { getDayInterval } from '@/time/zones';
import { hasBoxOverlap } from '@/ui/drawings/labelLayout';

import {
  BUNDLED_HARBOURS,
  createHarbourContext,
} from '../../harbours/screens/createHarbourContext';

const HEIGHT = 268;

function computeLayout(harbourId, date, { width = 390, ...options } = {}) {
  const context = createHarbourContext(harbourId, options);
  const { locale, harbour, tide } = context;
  const period = getDayInterval(date, harbour.timeZone);
  const access = buildCurveAccess(context, date);
  const size = { width, height: HEIGHT, hasHeightLabels: true };
  return computeTideCurveLayout(
    { ...size, ...tide, period, timeZone: harbour.timeZone, access },
    locale,
  );
}

function listTexts({ labels }) {
  return labels.flatMap(({ lines }) => lines.map(({ text }) => text.replace('\u00a0', ' ')));
}

test('the windows and the required height are labelled', () => {
  expect(listTexts(computeLayout('dahouet', '2027-06-04'))).toEqual(
    expect.arrayContaining(['04:47', '09:51', '17:05', '22:17', '7.5 m needed']),
  );
});

test('a locking has one label, marked as approximate', () => {
  const texts = listTexts(computeLayout('test-lockings', '2027-06-04'));
  expect(texts.filter((text) => text.startsWith('≈'))).toHaveLength(6);
});

test('a required height far below low water is not drawn', () => {
  expect(computeLayout('test-day-lock', '2027-06-04').access.requiredHeightM).toBeNull();
});

test('a required height above high water stays inside the plot', () => {
  const { geometry } = computeLayout('test-high-berth', '2027-06-28');
  expect(geometry.getY(10)).toBeCloseTo(geometry.plotTop);
});

test('no label overlaps another or is clipped, at any harbour, date and width', () => {
  const ids = BUNDLED_HARBOURS.filter((harbour) => harbour.referencePointId).map(({ id }) => id);
  const locale = createLocale('fr', 'ft', 'Europe/Paris');
  fc.assert(
    fc.property(
      fc.constantFrom(...ids),
      fc.nat(365),
      fc.integer({ min: 288, max: 440 }),
      (id, dayIndex, width) => {
        const { labels } = computeLayout(id, addDays('2027-01-01', dayIndex), { width, locale });
        const misplacedLabels = labels.filter(
          (label) =>
            label.left < 0 ||
            label.right > width ||
            label.top < 0 ||
            label.bottom > HEIGHT ||
            labels.some((other) => other !== label && hasBoxOverlap(label, other)),
        );
        expect(misplacedLabels).toEqual([]);
      },
    ),
    { seed: 1, numRuns: 200 },
  );
});

test.each([
  ['2027-03-28', 2],
  ['2027-06-04', 3],
  ['2027-10-31', 4],
])('on %s the 03:00 tick is %i hours after midnight', (date, hourCount) => {
  const period = getDayInterval(date, 'Europe/Paris');
  const [firstTick] = listHourTicks(period, 'Europe/Paris', 3);
  expect(firstTick).toEqual({ wallMinute: 180, timeMs: period.startMs + hourCount * 3_600_000 });
});
