export type EntitlementState = 'trial' | 'active' | 'expired';

/** Instants are ISO 8601 UTC. */
export interface Entitlement {
  readonly state: EntitlementState;
  /** Null for a subscriber who never ran the trial on this device. */
  readonly trialStart: string | null;
  readonly expiresAt: string;
  /** When the app store signed this answer, by its own clock. Null for the local trial. */
  readonly verifiedAt: string | null;
}

export interface SubscriptionOffer {
  /** The yearly price, formatted by the app store in the user's currency. */
  readonly displayPrice: string;
  readonly termsUrl: string;
  /** The app store's page for changing or cancelling a subscription. */
  readonly managementUrl: string;
}

/** `pending`: the purchase awaits approval. `unsupported`: this device cannot make purchases. */
export type BillingFailure = 'cancelled' | 'pending' | 'refused' | 'unreachable' | 'unsupported';

export class BillingError extends Error {
  constructor(readonly failure: BillingFailure) {
    super(`Billing request failed: ${failure}`);
    this.name = 'BillingError';
  }
}

/** A request to the app store rejects with a `BillingError`. */
export interface Billing {
  /** Null before the trial or a purchase. */
  getStatus(): Promise<Entitlement | null>;
  /** Needs no network. A second call returns the first trial. */
  startTrial(): Promise<Entitlement>;
  getOffer(): Promise<SubscriptionOffer>;
  purchase(): Promise<Entitlement>;
  /** As `getStatus`, after synchronising with the user's app store account. */
  restore(): Promise<Entitlement | null>;
  /** Calls `listener` after a renewal, refund or approval. Returns the unsubscribe function. */
  subscribe(listener: () => void): () => void;
}
