import { z } from 'zod';

import type { BoatStore } from '@/boat/store';
import type { Services } from '@/services/Services';
import { deriveObservable, type Observable } from '@/storage/observable';
import { loadStoredValue } from '@/storage/storedValue';
import type { SubscriptionStore } from '@/subscription/store';

export const ONBOARDING_STEPS = ['caution', 'boat', 'trial'] as const;

export type OnboardingStep = (typeof ONBOARDING_STEPS)[number];

export interface OnboardingStore {
  /** The first step whose result is not stored, or null when onboarding is complete. */
  readonly pendingStep: Observable<OnboardingStep | null>;
  acceptCaution(): Promise<void>;
}

interface OnboardingDependencies extends Pick<Services, 'keyValueStore'> {
  readonly boatStore: BoatStore;
  readonly subscriptionStore: SubscriptionStore;
}

export async function createOnboardingStore({
  boatStore,
  keyValueStore,
  subscriptionStore,
}: OnboardingDependencies): Promise<OnboardingStore> {
  const isCautionAccepted = await loadStoredValue(keyValueStore, {
    key: 'isCautionAccepted',
    schema: z.boolean(),
    defaultValue: false,
  });
  const pendingStep = deriveObservable(
    [isCautionAccepted, boatStore.boat, subscriptionStore.entitlement],
    (isAccepted, boat, entitlement): OnboardingStep | null => {
      if (!isAccepted) return 'caution';
      if (boat === null) return 'boat';
      return entitlement === null ? 'trial' : null;
    },
  );
  return { pendingStep, acceptCaution: () => isCautionAccepted.saveValue(true) };
}
