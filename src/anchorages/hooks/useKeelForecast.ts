import { mapGated, type Gated } from '@/subscription/gated';
import { useGated } from '@/subscription/hooks/useGated';
import { MS_PER_DAY, MS_PER_HOUR } from '@/time/durations';

import { createKeelForecast, type KeelForecast } from '../keelForecast';
import type { KeelSite } from '../keelSite';

/** The curve starts this long before the whole hour, to show where the tide is coming from. */
const LEAD_IN_MS = 2 * MS_PER_HOUR;

/** The forecast of the 24 hours around `timeMs`. It is `loading` while there is no site. */
export function useKeelForecast(
  createSite: () => KeelSite | null,
  timeMs: number,
): Gated<KeelForecast> {
  const gatedSite = useGated(createSite);
  const startMs = timeMs - (timeMs % MS_PER_HOUR) - LEAD_IN_MS;
  return mapGated(gatedSite, (site) =>
    createKeelForecast(site, { startMs, endMs: startMs + MS_PER_DAY }),
  );
}
