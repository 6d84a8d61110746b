import { DIALOG_TIMEOUT_MS, OFFER_TIMEOUT_MS } from '@/subscription/billingRequest';
import { createSubscriptionStore } from '@/subscription/store';
import { MS_PER_DAY, MS_PER_HOUR } from '@/time/durations';

import { createFakeBilling } from '../../dev/fakes/createFakeBilling';
import { createFakeClock } from '../../dev/fakes/createFakeClock';
import { createMemoryKeyValueStore } from '../support/createMemoryKeyValueStore';

const START_MS = Date.parse('2027-06-04T07:05:00Z');

beforeEach(() => jest.useFakeTimers());

async function launch(services) {
  const store = await createSubscriptionStore(services);
  const stop = store.start();
  await jest.advanceTimersByTimeAsync(0);
  return {
    ...services,
    store,
    getState: () => store.entitlement.getValue()?.state,
    relaunch: () => (stop(), launch(services)),
    async setElapsedMs(elapsedMs) {
      services.clock.setTimeMs(START_MS + elapsedMs);
      await jest.advanceTimersByTimeAsync(0);
    },
  };
}

async function launchInTrial() {
  const clock = createFakeClock({ getTimeMs: () => START_MS, subscribe: () => () => undefined });
  const billing = createFakeBilling(clock, createMemoryKeyValueStore());
  const app = await launch({ billing, clock, keyValueStore: createMemoryKeyValueStore() });
  await app.store.startTrial();
  return app;
}

async function launchSubscribed() {
  const app = await launchInTrial();
  await app.store.purchase();
  return app;
}

describe('the clock', () => {
  test('locks the open app when the trial ends', async () => {
    const app = await launchInTrial();
    const observedValues = [];
    app.store.isUnlocked.subscribe(() => observedValues.push(app.store.isUnlocked.getValue()));
    await app.setElapsedMs(72 * MS_PER_HOUR);
    expect(observedValues[0]).toBe(false);
  });

  test('leaves the identity of an unchanged entitlement alone', async () => {
    const app = await launchInTrial();
    const entitlement = app.store.entitlement.getValue();
    await app.setElapsedMs(5 * MS_PER_HOUR);
    expect(app.store.entitlement.getValue()).toBe(entitlement);
  });

  test('does not revive the trial when it is set back before a relaunch', async () => {
    const app = await launchInTrial();
    await app.setElapsedMs(80 * MS_PER_HOUR);
    await app.setElapsedMs(MS_PER_HOUR);
    expect((await app.relaunch()).getState()).toBe('expired');
  });

  test('once set far ahead, locks a subscriber out only until a restore', async () => {
    const app = await launchSubscribed();
    app.billing.setMode('not renewing');
    await app.setElapsedMs(3650 * MS_PER_DAY);
    await app.setElapsedMs(MS_PER_HOUR);
    expect([app.getState(), await app.store.restore(), app.getState()]).toEqual([
      'expired',
      'restored',
      'active',
    ]);
  });
});

describe.each(['slow', 'unreachable'])('with the store %s', (mode) => {
  test('a relaunch uses the stored subscription', async () => {
    const app = await launchSubscribed();
    app.billing.setMode(mode);
    await app.setElapsedMs(364 * MS_PER_DAY);
    expect((await app.relaunch()).getState()).toBe('active');
  });

  test('the stored subscription ends at its expiry', async () => {
    const app = await launchSubscribed();
    app.billing.setMode(mode);
    await app.setElapsedMs(365 * MS_PER_DAY);
    expect(app.getState()).toBe('expired');
  });

  test('the offer is reported as unreachable', async () => {
    const app = await launchInTrial();
    app.billing.setMode(mode);
    const offer = app.store.getOffer();
    await jest.advanceTimersByTimeAsync(OFFER_TIMEOUT_MS);
    expect(await offer).toBe('unreachable');
  });
});

describe('purchase', () => {
  test('activates an ended trial', async () => {
    const app = await launchInTrial();
    await app.setElapsedMs(80 * MS_PER_HOUR);
    expect([await app.store.purchase(), app.getState()]).toEqual(['purchased', 'active']);
  });

  test.each(['refused', 'cancelled', 'pending', 'unreachable', 'unsupported'])(
    'changes nothing when %s',
    async (mode) => {
      const app = await launchInTrial();
      const entitlement = app.store.entitlement.getValue();
      app.billing.setMode(mode);
      expect(await app.store.purchase()).toBe(mode);
      expect(app.store.entitlement.getValue()).toBe(entitlement);
    },
  );

  test('takes effect when the store approves it later', async () => {
    const app = await launchInTrial();
    await app.billing.setEntitlementState('active');
    await jest.advanceTimersByTimeAsync(0);
    expect(app.getState()).toBe('active');
  });

  test('is saved when it completes after the timeout', async () => {
    const app = await launchInTrial();
    const { purchase } = app.billing;
    app.billing.purchase = () =>
      new Promise((resolve) => setTimeout(() => resolve(purchase()), 2 * DIALOG_TIMEOUT_MS));
    const outcome = app.store.purchase();
    await jest.advanceTimersByTimeAsync(2 * DIALOG_TIMEOUT_MS);
    expect([await outcome, app.getState()]).toEqual(['pending', 'active']);
  });

  test('is not undone by an older status that arrives after it', async () => {
    const app = await launchInTrial();
    await app.billing.setEntitlementState('expired');
    const staleStatus = await app.billing.getStatus();
    app.billing.getStatus = () => new Promise((resolve) => setTimeout(resolve, 5000, staleStatus));
    await app.setElapsedMs(2 * MS_PER_HOUR);
    await app.store.purchase();
    await jest.advanceTimersByTimeAsync(5000);
    expect(app.getState()).toBe('active');
  });

  test('reports a storage failure as such', async () => {
    const app = await launchInTrial();
    app.keyValueStore.setItem = () => Promise.reject(new Error('Disk full'));
    expect(await app.store.purchase()).toBe('saveFailed');
  });
});

test('a renewal reaches the open app', async () => {
  const app = await launchSubscribed();
  await app.setElapsedMs(365 * MS_PER_DAY);
  expect(app.getState()).toBe('active');
});

test('restore without a purchase keeps the trial', async () => {
  const app = await launchInTrial();
  expect([await app.store.restore(), app.getState()]).toEqual(['nothingToRestore', 'trial']);
});

test('a corrupt cache does not restart the trial', async () => {
  const app = await launchInTrial();
  await app.setElapsedMs(80 * MS_PER_HOUR);
  app.keyValueStore.items.set('entitlement', '{"formatVersion":1,"value":{"entitle');
  expect((await app.relaunch()).getState()).toBe('expired');
});
