import type { CurveAccess } from '@/tides/components/curve/curveTypes';
import type { LocalDate } from '@/time/localDate';
import { getDayInterval } from '@/time/zones';

import { getNoTimesReason } from '../harbour';
import type { HarbourContext } from '../page/harbourContext';
import { findSufficientHeightM } from '../page/sufficientHeight';

/** Undefined when `date` has no times, so that the curve shows the tide alone. */
export function buildCurveAccess(
  { calculator, harbour }: HarbourContext,
  date: LocalDate,
): CurveAccess | undefined {
  if (getNoTimesReason(harbour, date)) return undefined;
  const windows = calculator
    .findAccessWindows(harbour, getDayInterval(date, harbour.timeZone))
    .map(({ startMs, endMs, basis, isLocking }) => ({
      startMs,
      endMs,
      isApproximate: basis === 'rule',
      isInstant: isLocking,
    }));
  return { windows, requiredHeightM: findSufficientHeightM(harbour, calculator.boat, date) };
}
