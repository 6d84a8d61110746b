import type { Entitlement, EntitlementState } from '@/services/Billing';
import { floorToMinute, MS_PER_HOUR } from '@/time/durations';

const TRIAL_DURATION_MS = 72 * MS_PER_HOUR;
const EXPIRY_NOTICE_DURATION_MS = 24 * MS_PER_HOUR;

export function createTrialEntitlement(startMs: number): Entitlement {
  // The clock ticks once a minute, so the trial ends on a minute boundary.
  const startMinuteMs = floorToMinute(startMs);
  return {
    state: 'trial',
    trialStart: new Date(startMinuteMs).toISOString(),
    expiresAt: new Date(startMinuteMs + TRIAL_DURATION_MS).toISOString(),
    verifiedAt: null,
  };
}

export function getExpiryMs(entitlement: Entitlement): number {
  return Date.parse(entitlement.expiresAt);
}

export function getStateAt(entitlement: Entitlement, timeMs: number): EntitlementState {
  return timeMs >= getExpiryMs(entitlement) ? 'expired' : entitlement.state;
}

export function isExpiryImminent(entitlement: Entitlement, timeMs: number): boolean {
  return (
    getStateAt(entitlement, timeMs) !== 'expired' &&
    getExpiryMs(entitlement) - timeMs <= EXPIRY_NOTICE_DURATION_MS
  );
}

/** Distinguishes an ended subscription from an ended trial. */
export function wasPurchased(entitlement: Entitlement): boolean {
  const { trialStart } = entitlement;
  return (
    trialStart === null || getExpiryMs(entitlement) - Date.parse(trialStart) !== TRIAL_DURATION_MS
  );
}
