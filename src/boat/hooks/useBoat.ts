import { useObservable } from '@/storage/hooks/useObservable';

import type { Boat } from '../boat';
import { useBoatStore } from './useBoatStore';

/** For screens behind onboarding, which mount only once a boat is stored. */
export function useBoat(): Boat {
  const boat = useObservable(useBoatStore().boat);
  if (boat === null) throw new Error('useBoat was called before a boat was stored');
  return boat;
}
