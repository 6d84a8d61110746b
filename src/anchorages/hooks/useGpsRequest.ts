import { useRef, useState } from 'react';

import { useLocationProvider } from '@/geo/hooks/useLocationProvider';
import type { Position } from '@/geo/position';
import type { LocationResult } from '@/services/LocationProvider';

interface GpsRequest {
  readonly status: LocationResult['status'] | 'idle' | 'waiting';
  requestPosition(): Promise<void>;
  /** Ignores a pending fix, so that it cannot replace a pin that was dropped meanwhile. */
  cancelRequest(): void;
}

export function useGpsRequest(onFound: (position: Position) => void): GpsRequest {
  const locationProvider = useLocationProvider();
  const [status, setStatus] = useState<GpsRequest['status']>('idle');
  const pendingRequestRef = useRef<Promise<LocationResult> | null>(null);
  return {
    status,
    async requestPosition() {
      setStatus('waiting');
      const request = locationProvider.requestPosition();
      pendingRequestRef.current = request;
      const result = await request;
      if (pendingRequestRef.current !== request) return;
      setStatus(result.status);
      if (result.status === 'found') onFound(result.position);
    },
    cancelRequest() {
      pendingRequestRef.current = null;
      setStatus('idle');
    },
  };
}
