import type { Position } from '@/geo/position';
import type { LocationProvider } from '@/services/LocationProvider';

import { createModeControl } from '../createModeControl';
import type { DevControl } from '../DevControl';

const POSITIONS = {
  'Baie de Saint-Brieuc': { lat: 48.62, lon: -2.6 },
  Morbihan: { lat: 47.62, lon: -2.78 },
  Oosterschelde: { lat: 51.6, lon: 3.9 },
} satisfies Record<string, Position>;

type PositionName = keyof typeof POSITIONS;

export interface FakeLocationProvider extends LocationProvider {
  readonly controls: DevControl[];
}

/** Like a device, it has no last known position until permission has been requested. */
export function createFakeLocationProvider(): FakeLocationProvider {
  const positionNames = Object.keys(POSITIONS) as PositionName[];
  const control = createModeControl('Location', [...positionNames, 'denied', 'unavailable']);
  let lastPosition: Position | null = null;
  return {
    controls: [control],
    async requestPosition() {
      const mode = control.getValue();
      if (mode === 'denied' || mode === 'unavailable') return { status: mode };
      lastPosition = POSITIONS[mode];
      return { status: 'found', position: lastPosition };
    },
    getLastKnownPosition: async () => lastPosition,
  };
}
