import { useObservable } from '@/storage/hooks/useObservable';

import type { Harbour } from '../harbour';
import { useHarbourStore } from './useHarbourStore';

export function useHarbours(): readonly Harbour[] {
  return useObservable(useHarbourStore().harbours);
}

/** Returns null for an unknown `id`. */
export function useHarbour(id: string | null | undefined): Harbour | null {
  const harboursById = useObservable(useHarbourStore().harboursById);
  return (id && harboursById.get(id)) || null;
}

export function useFavouriteIds(): readonly string[] {
  return useObservable(useHarbourStore().favouriteIds);
}
