import * as fc from 'fast-check';

import {
  containsTime,
  intersectIntervals,
  mergeIntervals,
  roundIntervalsInward,
  subtractIntervals,
} from '@/time/intervals';

const TIMES = Array.from({ length: 60 }, (_, index) => index);
const intervalLists = fc.array(
  fc
    .tuple(fc.nat(50), fc.nat(9))
    .map(([startMs, durationMs]) => ({ startMs, endMs: startMs + durationMs })),
  { maxLength: 6 },
);

function listCoveredTimes(intervals) {
  return TIMES.filter((timeMs) => intervals.some((interval) => containsTime(interval, timeMs)));
}

function checkOperation(operation, isKept) {
  fc.assert(
    fc.property(intervalLists, intervalLists, (first, second) => {
      const expected = listCoveredTimes(first).filter((timeMs) =>
        isKept(listCoveredTimes(second).includes(timeMs)),
      );
      expect(listCoveredTimes(operation(mergeIntervals(first), mergeIntervals(second)))).toEqual(
        expected,
      );
    }),
    { seed: 1 },
  );
}

test('intersectIntervals keeps the times that are in both lists', () => {
  checkOperation(intersectIntervals, (isInSecond) => isInSecond);
});

test('subtractIntervals keeps the times that are only in the first list', () => {
  checkOperation(subtractIntervals, (isInSecond) => !isInSecond);
});

test('mergeIntervals joins adjacent intervals', () => {
  expect(
    mergeIntervals([
      { startMs: 5, endMs: 9 },
      { startMs: 0, endMs: 5 },
    ]),
  ).toEqual([{ startMs: 0, endMs: 9 }]);
});

test('roundIntervalsInward shrinks both ends to whole minutes', () => {
  expect(roundIntervalsInward([{ startMs: 1, endMs: 179_999 }])).toEqual([
    { startMs: 60_000, endMs: 120_000 },
  ]);
});

test('roundIntervalsInward drops an interval with no whole minute', () => {
  expect(roundIntervalsInward([{ startMs: 1, endMs: 119_999 }])).toEqual([]);
});
