import type { DraughtChoice } from '@/boat/boat';
import { useObservable } from '@/storage/hooks/useObservable';
import type { Gated } from '@/subscription/gated';
import { useGated } from '@/subscription/hooks/useGated';

import type { AccessCalculator } from '../accessCalculator';
import { useHarbourStore } from './useHarbourStore';

export function useAccessCalculator(choice: DraughtChoice = 'keel'): Gated<AccessCalculator> {
  const store = useHarbourStore();
  const calculator = useObservable(
    choice === 'keel' ? store.accessCalculator : store.boardUpAccessCalculator,
  );
  return useGated(() => calculator);
}
