import { useSyncExternalStore } from 'react';

import type { Clock } from '@/services/Clock';
import { createRequiredContext } from '@/ui/createRequiredContext';

import { floorToMinute } from '../durations';

export const [ClockContext, useClock] = createRequiredContext<Clock>('Clock');

/** The current minute. It advances on time and on return to the foreground. */
export function useNowMs(): number {
  const clock = useClock();
  return useSyncExternalStore(clock.subscribe, () => floorToMinute(clock.getTimeMs()));
}
