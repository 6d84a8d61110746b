import type { Entitlement } from '@/services/Billing';
import { useObservable } from '@/storage/hooks/useObservable';

import { useSubscriptionStore } from './useSubscriptionStore';

export function useEntitlement(): Entitlement | null {
  return useObservable(useSubscriptionStore().entitlement);
}
