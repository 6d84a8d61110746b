import { useState } from 'react';

import type { BillingOutcome } from '../billingRequest';
import { useSubscriptionStore } from './useSubscriptionStore';

type BillingAction = 'purchase' | 'restore';

interface BillingRequest {
  readonly runningAction: BillingAction | null;
  runAction(action: BillingAction): void;
}

export function useBillingRequest(onOutcome: (outcome: BillingOutcome) => void): BillingRequest {
  const subscriptionStore = useSubscriptionStore();
  const [runningAction, setRunningAction] = useState<BillingAction | null>(null);

  function runAction(action: BillingAction): void {
    if (runningAction !== null) return;
    setRunningAction(action);
    void subscriptionStore[action]().then((outcome) => {
      setRunningAction(null);
      onOutcome(outcome);
    });
  }

  return { runningAction, runAction };
}
