import { useBoat } from '@/boat/hooks/useBoat';
import { useAllowance } from '@/tides/hooks/useAllowance';
import { useTideCatalogue } from '@/tides/hooks/useTideCatalogue';

import type { KeelSiteContext } from '../keelSite';

export function useKeelSiteContext(): KeelSiteContext {
  return { catalogue: useTideCatalogue(), allowance: useAllowance(), boat: useBoat() };
}
