import { z } from 'zod';

import type { Entitlement } from '@/services/Billing';

import { getStateAt } from './entitlement';

/** The last answer from billing, with what is needed to detect a clock that was set back. */
export interface EntitlementCache {
  readonly entitlement: Entitlement;
  /** The device clock's last reading. */
  readonly observedAtMs: number;
  /** How far the device clock is known to be behind. Never negative. */
  readonly clockLagMs: number;
}

export const entitlementSchema: z.ZodType<Entitlement> = z.object({
  state: z.enum(['trial', 'active', 'expired']),
  trialStart: z.iso.datetime().nullable(),
  expiresAt: z.iso.datetime(),
  verifiedAt: z.iso.datetime().nullable(),
});

export const entitlementCacheSchema: z.ZodType<EntitlementCache> = z.object({
  entitlement: entitlementSchema,
  observedAtMs: z.number(),
  clockLagMs: z.number().nonnegative(),
});

/** Records a clock reading. `observedAtMs + clockLagMs` never decreases. */
export function observeClock(cache: EntitlementCache, nowMs: number): EntitlementCache {
  const stepMs = nowMs - cache.observedAtMs;
  // A forward step that covers the whole lag is the clock being corrected, not time passing.
  const clockLagMs = stepMs >= cache.clockLagMs ? 0 : cache.clockLagMs + Math.max(0, -stepMs);
  return { entitlement: cache.entitlement, observedAtMs: nowMs, clockLagMs };
}

export function applyBillingAnswer(
  cache: EntitlementCache | null,
  answer: Entitlement,
  nowMs: number,
): EntitlementCache {
  if (cache === null || hasNewSignature(cache, answer)) {
    // The app store's time replaces the recorded one, which undoes a clock once set far ahead.
    const storeTimeMs = answer.verifiedAt === null ? nowMs : Date.parse(answer.verifiedAt);
    const clockLagMs = Math.max(0, storeTimeMs - nowMs);
    return { entitlement: answer, observedAtMs: nowMs, clockLagMs };
  }
  // An unsigned answer is the local trial. It replaces neither a purchase nor an earlier trial.
  const entitlement = answer.verifiedAt === null ? cache.entitlement : answer;
  return { ...observeClock(cache, nowMs), entitlement };
}

/** The entitlement at `nowMs`, with its start and expiry expressed on the device's clock. */
export function resolveEntitlement(cache: EntitlementCache, nowMs: number): Entitlement {
  const { entitlement, clockLagMs } = observeClock(cache, nowMs);
  const convertToDeviceTime = (instant: string): string =>
    new Date(Date.parse(instant) - clockLagMs).toISOString();
  return {
    ...entitlement,
    state: getStateAt(entitlement, nowMs + clockLagMs),
    trialStart: entitlement.trialStart && convertToDeviceTime(entitlement.trialStart),
    expiresAt: convertToDeviceTime(entitlement.expiresAt),
  };
}

function hasNewSignature(cache: EntitlementCache, answer: Entitlement): boolean {
  return answer.verifiedAt !== null && answer.verifiedAt !== cache.entitlement.verifiedAt;
}
