import * as fc from 'fast-check';

import { createTrialEntitlement, isExpiryImminent, wasPurchased } from '@/subscription/entitlement';
import {
  applyBillingAnswer,
  observeClock,
  resolveEntitlement,
} from '@/subscription/entitlementCache';
import { MS_PER_DAY, MS_PER_HOUR, MS_PER_MINUTE } from '@/time/durations';

const START_MS = Date.parse('2027-06-04T07:05:00Z');
const atHour = (hour) => START_MS + hour * MS_PER_HOUR;
const trial = createTrialEntitlement(START_MS);
const trialCache = applyBillingAnswer(null, trial, START_MS);

function createSubscription(signedAtMs = START_MS) {
  return {
    state: 'active',
    trialStart: null,
    expiresAt: new Date(START_MS + 365 * MS_PER_DAY).toISOString(),
    verifiedAt: new Date(signedAtMs).toISOString(),
  };
}
const paidCache = applyBillingAnswer(null, createSubscription(), START_MS);

function observeHours(cache, hours) {
  return hours.map(atHour).reduce(observeClock, cache);
}

describe('trial', () => {
  test('runs until the last minute of 72 hours', () => {
    expect(resolveEntitlement(trialCache, atHour(72) - MS_PER_MINUTE).state).toBe('trial');
  });

  test('is expired at 72 hours', () => {
    expect(resolveEntitlement(trialCache, atHour(72)).state).toBe('expired');
  });

  test('is not replaced by a later trial', () => {
    const cache = applyBillingAnswer(trialCache, createTrialEntitlement(atHour(80)), atHour(80));
    expect(resolveEntitlement(cache, atHour(80)).state).toBe('expired');
  });

  test.each([
    [47.9, false],
    [48, true],
    [71.9, true],
    [72, false],
  ])('at hour %s, an imminent expiry is %s', (hour, expected) => {
    expect(isExpiryImminent(trial, atHour(hour))).toBe(expected);
  });
});

describe('a clock that is set back', () => {
  test('does not revive an expired trial', () => {
    expect(resolveEntitlement(observeHours(trialCache, [73]), atHour(1)).state).toBe('expired');
  });

  test('does not make an ended trial read as an ended subscription', () => {
    expect(wasPurchased(resolveEntitlement(observeHours(trialCache, [73]), atHour(1)))).toBe(false);
  });

  test('does not pause the trial', () => {
    const cache = observeHours(trialCache, [60, 0, 6]);
    expect(resolveEntitlement(cache, atHour(12)).state).toBe('expired');
  });

  test('moves the announced expiry by the same amount', () => {
    const { expiresAt } = resolveEntitlement(observeHours(trialCache, [60]), atHour(0));
    expect(Date.parse(expiresAt)).toBe(atHour(12));
  });

  test('costs no time once it is corrected', () => {
    const cache = observeHours(paidCache, [1, -200_000, -199_999, 3]);
    expect(resolveEntitlement(cache, atHour(3))).toEqual(createSubscription());
  });

  test('does not revive a subscription through a repeated answer from the store', () => {
    const cache = applyBillingAnswer(
      observeHours(paidCache, [9000]),
      createSubscription(),
      atHour(1),
    );
    expect(resolveEntitlement(cache, atHour(1)).state).toBe('expired');
  });

  test('is measured against the time of a new signature', () => {
    const cache = applyBillingAnswer(paidCache, createSubscription(atHour(9000)), atHour(1));
    expect(resolveEntitlement(cache, atHour(1)).state).toBe('expired');
  });

  test('never lowers the recorded time, whatever the sequence of readings', () => {
    const getRecordedTimeMs = (cache) => cache.observedAtMs + cache.clockLagMs;
    const property = fc.property(fc.array(fc.integer({ min: -100, max: 100 })), (hours) => {
      const before = observeHours(trialCache, hours.slice(0, -1));
      const after = observeHours(trialCache, hours);
      expect(getRecordedTimeMs(after)).toBeGreaterThanOrEqual(getRecordedTimeMs(before));
    });
    fc.assert(property, { seed: 6 });
  });
});

describe('subscription', () => {
  test('is unlocked by a new signature after the clock was once set far ahead', () => {
    const lockedCache = observeHours(paidCache, [90_000, 2]);
    const cache = applyBillingAnswer(lockedCache, createSubscription(atHour(2)), atHour(2));
    expect(resolveEntitlement(cache, atHour(2)).state).toBe('active');
  });

  test('is not replaced by the local trial when the store account is signed out', () => {
    const cache = applyBillingAnswer(paidCache, trial, atHour(100));
    expect(resolveEntitlement(cache, atHour(100)).state).toBe('active');
  });

  test('ends when the store reports a refund', () => {
    const refund = { ...createSubscription(atHour(5)), state: 'expired' };
    const cache = applyBillingAnswer(paidCache, refund, atHour(5));
    expect(resolveEntitlement(cache, atHour(5)).state).toBe('expired');
  });
});
