import type { DraughtChoice } from '@/boat/boat';
import { mapGated, type Gated } from '@/subscription/gated';
import { useNowMs } from '@/time/hooks/useClock';
import type { LocalDate } from '@/time/localDate';

import type { Harbour } from '../../harbour';
import { buildHarbourDay, type HarbourDay } from '../harbourDay';
import { useHarbourContext } from './useHarbourContext';

export function useHarbourDay(
  harbour: Harbour,
  choice: DraughtChoice,
  date: LocalDate,
): Gated<HarbourDay> {
  const nowMs = useNowMs();
  const gatedContext = useHarbourContext(harbour, choice);
  return mapGated(gatedContext, (context) => buildHarbourDay(context, date, nowMs));
}
