import { useEffect, useState } from 'react';

import type { Position } from '../position';
import { useLocationProvider } from './useLocationProvider';

/** Never prompts for permission. Null until a fix is known. */
export function useLastKnownPosition(): Position | null {
  const locationProvider = useLocationProvider();
  const [position, setPosition] = useState<Position | null>(null);
  useEffect(() => {
    void locationProvider.getLastKnownPosition().then(setPosition);
  }, [locationProvider]);
  return position;
}
