import { useSyncExternalStore } from 'react';

import { useClock } from '@/time/hooks/useClock';
import type { Interval } from '@/time/intervals';
import type { LocalDate } from '@/time/localDate';
import { getDayInterval, getLocalDate } from '@/time/zones';

import { getSliderTimeZone } from '../sliderTime';
import { useChartStore } from './useChartStore';

export interface ChartDay {
  readonly date: LocalDate;
  readonly timeZone: string;
  readonly period: Interval;
}

/**
 * Derives a value from the slider's time. The component renders again only when that value
 * changes, so `selectValue` must return a primitive or an existing object.
 */
export function useChartTimeSelector<Value>(selectValue: (timeMs: number) => Value): Value {
  const { timeMs } = useChartStore();
  return useSyncExternalStore(timeMs.subscribe, () => selectValue(timeMs.getValue()));
}

/** The day that the slider spans. */
export function useChartDay(): ChartDay {
  const clock = useClock();
  const timeZone = useSyncExternalStore(clock.subscribe, () =>
    getSliderTimeZone(clock.getTimeZone(), clock.getTimeMs()),
  );
  const date = useChartTimeSelector((timeMs) => getLocalDate(timeMs, timeZone));
  return { date, timeZone, period: getDayInterval(date, timeZone) };
}
