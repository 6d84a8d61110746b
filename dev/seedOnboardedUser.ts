import type { Boat } from '@/boat/boat';
import { createBoatStore } from '@/boat/store';
import { createOnboardingStore } from '@/onboarding/store';
import type { EntitlementState } from '@/services/Billing';
import type { Services } from '@/services/Services';
import { createSubscriptionStore } from '@/subscription/store';

import type { FakeBilling } from './fakes/createFakeBilling';

const DEFAULT_BOAT: Boat = { keelDraughtM: 1.5, boardUpDraughtM: null, marginM: 0.5 };

interface OnboardedUser {
  readonly boat?: Partial<Boat>;
  readonly entitlement?: EntitlementState;
}

/** Stores what onboarding would store. Call it before the app's stores are created. */
export async function seedOnboardedUser(
  services: Pick<Services, 'clock' | 'keyValueStore'> & { readonly billing: FakeBilling },
  { boat, entitlement = 'active' }: OnboardedUser = {},
): Promise<void> {
  const boatStore = await createBoatStore(services);
  const subscriptionStore = await createSubscriptionStore(services);
  const onboardingStore = await createOnboardingStore({
    ...services,
    boatStore,
    subscriptionStore,
  });
  await onboardingStore.acceptCaution();
  await boatStore.saveBoat({ ...DEFAULT_BOAT, ...boat });
  await services.billing.setEntitlementState(entitlement);
  // `startTrial` stores the account's existing entitlement, whatever the fake's failure mode.
  await subscriptionStore.startTrial();
}
