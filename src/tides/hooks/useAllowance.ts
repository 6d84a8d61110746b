import { useObservable } from '@/storage/hooks/useObservable';

import type { LowWaterAllowance } from '../allowance';
import { useTideStore } from './useTideStore';

export function useAllowance(): LowWaterAllowance | null {
  return useObservable(useTideStore().allowance);
}
