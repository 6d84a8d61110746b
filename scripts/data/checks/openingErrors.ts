import { createAccessCalculator } from '@/harbours/accessCalculator';
import type { Harbour } from '@/harbours/harbour';
import type { TideCatalogue } from '@/tides/catalogue';
import { getDayInterval } from '@/time/zones';

const BOAT = { draughtM: 1, marginM: 0.5 };
/** A summer month, because some locks keep regular hours only in season. */
const FIRST_DATE = '2027-07-01';
const DAY_COUNT = 31;

/** A harbour with times that never opens has contradictory rules or a wrong level. */
export function findOpeningErrors(harbour: Harbour, catalogue: TideCatalogue): string[] {
  if (harbour.noTimesReason) return [];
  const calculator = createAccessCalculator({ boat: BOAT, catalogue, allowance: null });
  const period = getDayInterval(FIRST_DATE, harbour.timeZone, DAY_COUNT);
  if (calculator.findAccessWindows(harbour, period).length > 0) return [];
  return [`no window for a ${BOAT.draughtM} m draught in ${DAY_COUNT} days from ${FIRST_DATE}`];
}
