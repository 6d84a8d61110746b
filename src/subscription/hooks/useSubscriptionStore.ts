import { createRequiredContext } from '@/ui/createRequiredContext';

import type { SubscriptionStore } from '../store';

export const [SubscriptionStoreContext, useSubscriptionStore] =
  createRequiredContext<SubscriptionStore>('SubscriptionStore');
