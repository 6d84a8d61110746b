import { useLastKnownPosition } from '@/geo/hooks/useLastKnownPosition';

import { useFavouriteIds, useHarbours } from '../../hooks/useHarbours';
import {
  createHarbourIndex,
  listHarbourItems,
  type HarbourFilter,
  type HarbourIndexEntry,
  type HarbourListItem,
} from '../harbourSearch';

export function useHarbourItems(filter: HarbourFilter): HarbourListItem[] {
  const index = useHarbourIndex();
  const favouriteIds = useFavouriteIds();
  return listHarbourItems(index, filter, favouriteIds);
}

/** A hook of its own, so that a keystroke does not rebuild the index. */
function useHarbourIndex(): HarbourIndexEntry[] {
  const harbours = useHarbours();
  const position = useLastKnownPosition();
  return createHarbourIndex(harbours, position);
}
