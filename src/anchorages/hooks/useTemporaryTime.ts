import { useState } from 'react';

import { MS_PER_MINUTE } from '@/time/durations';
import { useNowMs } from '@/time/hooks/useClock';

const LIFETIME_MS = 10 * MS_PER_MINUTE;

/**
 * A selected time that reverts to null after ten minutes. Otherwise a phone that is picked up later
 * would show the clearance of another time, which could be taken for the current one.
 */
export function useTemporaryTime(): [number | null, (timeMs: number | null) => void] {
  const nowMs = useNowMs();
  const [selection, setSelection] = useState<{ timeMs: number | null; expiryMs: number } | null>(
    null,
  );
  return [
    selection && nowMs < selection.expiryMs ? selection.timeMs : null,
    (timeMs) => setSelection({ timeMs, expiryMs: nowMs + LIFETIME_MS }),
  ];
}
