import { BillingError, type BillingFailure } from '@/services/Billing';
import { MS_PER_MINUTE, MS_PER_SECOND } from '@/time/durations';

export const OFFER_TIMEOUT_MS = 15 * MS_PER_SECOND;
/** For requests that may show a sign-in or payment dialog. */
export const DIALOG_TIMEOUT_MS = MS_PER_MINUTE;

export type BillingOutcome =
  'purchased' | 'restored' | 'nothingToRestore' | 'saveFailed' | BillingFailure;

/** Resolves with `timeoutResult` after `timeoutMs`. The request itself keeps running. */
export function applyTimeout<Result>(
  request: Promise<Result>,
  timeoutMs: number,
  timeoutResult: Result,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => resolve(timeoutResult), timeoutMs);
    void request.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

export function getBillingFailure(error: unknown): BillingFailure {
  return error instanceof BillingError ? error.failure : 'unreachable';
}
