import { useObservable } from '@/storage/hooks/useObservable';

import type { Anchorage } from '../anchorage';
import { useAnchorageStore } from './useAnchorageStore';

export function useAnchorages(): readonly Anchorage[] {
  return useObservable(useAnchorageStore().anchorages);
}
