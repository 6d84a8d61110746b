import { useEffect, useState } from 'react';

import type { BillingFailure, SubscriptionOffer } from '@/services/Billing';

import { useSubscriptionStore } from './useSubscriptionStore';

interface OfferRequest {
  /** Null while loading and after a failure. */
  readonly offer: SubscriptionOffer | null;
  readonly failure: BillingFailure | null;
  retry(): void;
}

export function useOffer(): OfferRequest {
  const subscriptionStore = useSubscriptionStore();
  const [result, setResult] = useState<SubscriptionOffer | BillingFailure | null>(null);

  useEffect(() => {
    if (result === null) void subscriptionStore.getOffer().then(setResult);
  }, [result, subscriptionStore]);

  const retry = (): void => setResult(null);
  return typeof result === 'string'
    ? { offer: null, failure: result, retry }
    : { offer: result, failure: null, retry };
}
