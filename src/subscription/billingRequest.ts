import { BillingError, type BillingFailure } from '@/services/Billing';
import { MS_PER_SECOND } from '@/time/durations';

export const BILLING_TIMEOUT_MS = 15 * MS_PER_SECOND;

/** Only for requests that show no system dialog, where the user may take any time. */
export function applyBillingTimeout<Result>(request: Promise<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new BillingError('unreachable')), BILLING_TIMEOUT_MS);
    void request.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

export function getBillingFailure(error: unknown): BillingFailure {
  return error instanceof BillingError ? error.failure : 'unreachable';
}
