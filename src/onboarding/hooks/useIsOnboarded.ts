import { useObservable } from '@/storage/hooks/useObservable';

import { useOnboardingStore } from './useOnboardingStore';

export function useIsOnboarded(): boolean {
  return useObservable(useOnboardingStore().pendingStep) === null;
}
