import {
  BillingError,
  type Billing,
  type Entitlement,
  type EntitlementState,
} from '@/services/Billing';
import type { Clock } from '@/services/Clock';
import type { KeyValueStore } from '@/services/KeyValueStore';
import { loadStoredValue, type StoredValue } from '@/storage/storedValue';
import { createTrialEntitlement, getStateAt } from '@/subscription/entitlement';
import { entitlementSchema } from '@/subscription/entitlementCache';
import { floorToMinute, MS_PER_DAY } from '@/time/durations';

import type { DevControl } from '../DevControl';

const ENTITLEMENT_STATES = ['trial', 'active', 'expired'] as const;
const MODES = [
  'working',
  'not renewing',
  'slow',
  'unreachable',
  'refused',
  'cancelled',
  'pending',
  'unsupported',
] as const;
const SUBSCRIPTION_DURATION_MS = 365 * MS_PER_DAY;

type FakeBillingMode = (typeof MODES)[number];

export interface FakeBilling extends Billing {
  readonly controls: DevControl[];
  /** Starts a trial or a year's subscription now, or ends the subscription now. */
  setEntitlementState(state: EntitlementState): Promise<void>;
  setMode(mode: FakeBillingMode): void;
}

/** The account's entitlement is kept in `keyValueStore`, so that it survives a reload. */
export function createFakeBilling(clock: Clock, keyValueStore: KeyValueStore): FakeBilling {
  const listeners = new Set<() => void>();
  let mode: FakeBillingMode = 'working';
  let account: StoredValue<Entitlement | null> | undefined;

  async function loadAccount(): Promise<StoredValue<Entitlement | null>> {
    const loaded =
      account ??
      (await loadStoredValue<Entitlement | null>(keyValueStore, {
        key: 'dev.billing',
        schema: entitlementSchema.nullable(),
        defaultValue: null,
      }));
    return (account ??= loaded);
  }

  async function saveEntitlement(entitlement: Entitlement): Promise<Entitlement> {
    await (await loadAccount()).saveValue(entitlement);
    return entitlement;
  }

  function createSignedEntitlement(state: EntitlementState): Entitlement {
    const nowMs = floorToMinute(clock.getTimeMs());
    const verifiedAt = new Date(nowMs).toISOString();
    if (state === 'trial') return { ...createTrialEntitlement(nowMs), verifiedAt };
    const expiresAtMs = nowMs + (state === 'active' ? SUBSCRIPTION_DURATION_MS : 0);
    const trialStart = account?.getValue()?.trialStart ?? null;
    return { state, trialStart, expiresAt: new Date(expiresAtMs).toISOString(), verifiedAt };
  }

  async function contactStore(): Promise<Entitlement | null> {
    const loadedAccount = await loadAccount();
    if (mode === 'slow') await new Promise(() => undefined);
    if (mode === 'unreachable' || mode === 'unsupported') throw new BillingError(mode);
    return loadedAccount.getValue();
  }

  async function getStatus(): Promise<Entitlement | null> {
    const entitlement = await contactStore();
    const isRenewalDue =
      entitlement?.state === 'active' && getStateAt(entitlement, clock.getTimeMs()) === 'expired';
    return isRenewalDue && mode !== 'not renewing'
      ? saveEntitlement(createSignedEntitlement('active'))
      : entitlement;
  }

  async function setEntitlementState(state: EntitlementState): Promise<void> {
    await saveEntitlement(createSignedEntitlement(state));
    listeners.forEach((listener) => listener());
  }

  function setMode(nextMode: FakeBillingMode): void {
    mode = nextMode;
    listeners.forEach((listener) => listener());
  }

  return {
    getStatus,
    setEntitlementState,
    setMode,
    startTrial: async () =>
      (await loadAccount()).getValue() ??
      saveEntitlement(createTrialEntitlement(clock.getTimeMs())),
    async getOffer() {
      await contactStore();
      return {
        displayPrice: '€19.99',
        termsUrl: 'https://example.com/terms',
        managementUrl: 'https://example.com/subscriptions',
      };
    },
    async purchase() {
      await contactStore();
      if (mode === 'refused' || mode === 'cancelled' || mode === 'pending') {
        throw new BillingError(mode);
      }
      return saveEntitlement(createSignedEntitlement('active'));
    },
    async restore() {
      const entitlement = await getStatus();
      if (entitlement?.state !== 'active') return entitlement;
      const verifiedAt = new Date(floorToMinute(clock.getTimeMs())).toISOString();
      return saveEntitlement({ ...entitlement, verifiedAt });
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    controls: [
      {
        label: 'Entitlement',
        options: ENTITLEMENT_STATES,
        getValue() {
          const entitlement = account?.getValue();
          return entitlement ? getStateAt(entitlement, clock.getTimeMs()) : '';
        },
        setValue: (option) => void setEntitlementState(option as EntitlementState),
      },
      {
        label: 'App store',
        options: MODES,
        getValue: () => mode,
        setValue: (option) => setMode(option as FakeBillingMode),
      },
    ],
  };
}
