import {
  BillingError,
  type Billing,
  type BillingFailure,
  type Entitlement,
} from '@/services/Billing';

const TERMS_URL = 'https://www.apple.com/legal/internet-services/itunes/dev/stdeula/';
const MANAGEMENT_URL = 'https://apps.apple.com/account/subscriptions';

type RequestOutcome = 'completed' | BillingFailure;

/** Implemented in modules/store-kit. */
export interface StoreKitModule {
  getSubscription(): Promise<{ expiresAtMs: number; signedAtMs: number } | null>;
  /** Null when the App Store does not list the product. */
  getDisplayPrice(): Promise<string | null>;
  purchase(): Promise<RequestOutcome>;
  synchronize(): Promise<RequestOutcome>;
  addListener(eventName: 'onSubscriptionChange', listener: () => void): { remove(): void };
}

/** Adds App Store purchases to the local trial. */
export function createStoreKitBilling(storeKit: StoreKitModule, trialBilling: Billing): Billing {
  async function getStatus(): Promise<Entitlement | null> {
    const trial = await trialBilling.getStatus();
    const subscription = await storeKit.getSubscription();
    if (!subscription) return trial;
    return {
      // Both instants come from the App Store, so the device clock cannot revive a subscription.
      state: subscription.signedAtMs < subscription.expiresAtMs ? 'active' : 'expired',
      trialStart: trial?.trialStart ?? null,
      expiresAt: new Date(subscription.expiresAtMs).toISOString(),
      verifiedAt: new Date(subscription.signedAtMs).toISOString(),
    };
  }

  return {
    getStatus,
    startTrial: trialBilling.startTrial,
    async getOffer() {
      const displayPrice = await storeKit.getDisplayPrice();
      if (!displayPrice) throw new BillingError('unreachable');
      return { displayPrice, termsUrl: TERMS_URL, managementUrl: MANAGEMENT_URL };
    },
    async purchase() {
      assertCompleted(await storeKit.purchase());
      const entitlement = await getStatus();
      // The user has paid, but StoreKit does not list the transaction yet.
      if (entitlement?.state !== 'active') throw new BillingError('pending');
      return entitlement;
    },
    async restore() {
      assertCompleted(await storeKit.synchronize());
      return getStatus();
    },
    subscribe(listener) {
      const subscription = storeKit.addListener('onSubscriptionChange', listener);
      return () => subscription.remove();
    },
  };
}

function assertCompleted(outcome: RequestOutcome): void {
  if (outcome !== 'completed') throw new BillingError(outcome);
}
