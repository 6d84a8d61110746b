import { getDraughtM, type DraughtChoice } from '@/boat/boat';
import { useBoat } from '@/boat/hooks/useBoat';

import type { BoatClearance } from '../../accessWindow';

export function useBoatClearance(choice: DraughtChoice): BoatClearance {
  const boat = useBoat();
  return { draughtM: getDraughtM(boat, choice), marginM: boat.marginM };
}
