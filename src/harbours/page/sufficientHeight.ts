import type { LocalDate } from '@/time/localDate';

import type { BoatClearance } from '../accessWindow';
import { computeRequiredHeightM, isOverDraughtLimit } from '../dayAccess';
import { getNoTimesReason, type Harbour } from '../harbour';

/**
 * The height of tide that the boat needs. Null where stating it would invite a passage that the
 * app does not offer: the level is not enough to give times, or the boat is over the limit.
 */
export function findSufficientHeightM(
  harbour: Harbour,
  boat: BoatClearance,
  date: LocalDate,
): number | null {
  if (getNoTimesReason(harbour, date) || isOverDraughtLimit(harbour, boat)) return null;
  return computeRequiredHeightM(harbour, boat);
}
