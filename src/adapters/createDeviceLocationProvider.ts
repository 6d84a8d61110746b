import * as Location from 'expo-location';

import type { Position } from '@/geo/position';
import type { LocationProvider } from '@/services/LocationProvider';
import { MS_PER_HOUR, MS_PER_SECOND } from '@/time/durations';

/** A cold GPS start with no network can take this long. */
const FIX_TIMEOUT_MS = 45 * MS_PER_SECOND;
const MAX_FIX_AGE_MS = 6 * MS_PER_HOUR;

export function createDeviceLocationProvider(): LocationProvider {
  return {
    async requestPosition() {
      try {
        const { granted } = await Location.requestForegroundPermissionsAsync();
        if (!granted) return { status: 'denied' };
        const fix = await Promise.race([
          Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.High }),
          new Promise<null>((resolve) => setTimeout(() => resolve(null), FIX_TIMEOUT_MS)),
        ]);
        return fix ? { status: 'found', position: getPosition(fix) } : { status: 'unavailable' };
      } catch {
        // Location services are switched off.
        return { status: 'unavailable' };
      }
    },

    // Rejects when the permission has not been granted.
    getLastKnownPosition: () =>
      Location.getLastKnownPositionAsync({ maxAge: MAX_FIX_AGE_MS }).then(
        (fix) => fix && getPosition(fix),
        () => null,
      ),
  };
}

function getPosition({ coords }: Location.LocationObject): Position {
  return { lat: coords.latitude, lon: coords.longitude };
}
