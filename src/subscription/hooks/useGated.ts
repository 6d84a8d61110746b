import { useObservable } from '@/storage/hooks/useObservable';

import { computeGated, type Gated } from '../gated';
import { useSubscriptionStore } from './useSubscriptionStore';

/** Runs `computeValue` only while unlocked. Null gives `loading`; an exception gives `error`. */
export function useGated<Value>(computeValue: () => Value | null): Gated<Value> {
  const isUnlocked = useObservable(useSubscriptionStore().isUnlocked);
  return computeGated(isUnlocked, computeValue);
}
