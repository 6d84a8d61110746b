import { createStoreKitBilling } from '@/adapters/billing/createStoreKitBilling';
import { createTrialBilling } from '@/adapters/billing/createTrialBilling';

import { createMemoryKeyValueStore } from '../support/createMemoryKeyValueStore';

const NOW_MS = Date.parse('2027-06-04T07:05:00Z');
const EXPIRY_MS = Date.parse('2028-06-04T07:05:00Z');

function createTrial(timeMs = NOW_MS, keyValueStore = createMemoryKeyValueStore()) {
  return createTrialBilling({ getTimeMs: () => timeMs }, keyValueStore);
}

function createBilling(storeKit) {
  return createStoreKitBilling({ getSubscription: async () => null, ...storeKit }, createTrial());
}

describe('trial billing', () => {
  test('has no status before the trial', async () => {
    expect(await createTrial().getStatus()).toBeNull();
  });

  test('returns the first trial when it is started again', async () => {
    const keyValueStore = createMemoryKeyValueStore();
    await createTrial(NOW_MS, keyValueStore).startTrial();
    const trial = await createTrial(EXPIRY_MS, keyValueStore).startTrial();
    expect(trial.expiresAt).toBe('2027-06-07T07:05:00.000Z');
  });

  test.each(['getOffer', 'purchase', 'restore'])('reports %s as unsupported', async (method) => {
    await expect(createTrial()[method]()).rejects.toMatchObject({ failure: 'unsupported' });
  });
});

describe('StoreKit billing', () => {
  test('reports the trial when the account has no subscription', async () => {
    const billing = createBilling({});
    await billing.startTrial();
    expect(await billing.getStatus()).toMatchObject({ state: 'trial', verifiedAt: null });
  });

  test('returns the signed subscription after a purchase', async () => {
    const billing = createBilling({
      purchase: async () => 'completed',
      getSubscription: async () => ({ expiresAtMs: EXPIRY_MS, signedAtMs: NOW_MS }),
    });
    expect(await billing.purchase()).toEqual({
      state: 'active',
      trialStart: null,
      expiresAt: '2028-06-04T07:05:00.000Z',
      verifiedAt: '2027-06-04T07:05:00.000Z',
    });
  });

  test('reports a subscription signed after its expiry as expired, whatever the device clock', async () => {
    const billing = createBilling({
      getSubscription: async () => ({ expiresAtMs: EXPIRY_MS, signedAtMs: EXPIRY_MS + 1 }),
    });
    expect((await billing.getStatus()).state).toBe('expired');
  });

  test.each(['cancelled', 'pending', 'refused', 'unreachable'])(
    'rejects a %s purchase',
    async (failure) => {
      const billing = createBilling({ purchase: async () => failure });
      await expect(billing.purchase()).rejects.toMatchObject({ failure });
    },
  );

  test('reports a completed purchase that is not listed yet as pending', async () => {
    const billing = createBilling({ purchase: async () => 'completed' });
    await expect(billing.purchase()).rejects.toMatchObject({ failure: 'pending' });
  });

  test('offers no price for a product that the store does not list', async () => {
    const billing = createBilling({ getDisplayPrice: async () => null });
    await expect(billing.getOffer()).rejects.toMatchObject({ failure: 'unreachable' });
  });
});
