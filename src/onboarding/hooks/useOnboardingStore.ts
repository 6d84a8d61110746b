import { createRequiredContext } from '@/ui/createRequiredContext';

import type { OnboardingStore } from '../store';

export const [OnboardingStoreContext, useOnboardingStore] =
  createRequiredContext<OnboardingStore>('OnboardingStore');
