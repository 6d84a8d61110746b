import { useObservable } from '@/storage/hooks/useObservable';

import type { TideCatalogue } from '../catalogue';
import { useTideStore } from './useTideStore';

export function useTideCatalogue(): TideCatalogue {
  return useObservable(useTideStore().catalogue);
}
