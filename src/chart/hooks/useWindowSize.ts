import { useWindowDimensions } from 'react-native';

import type { Size } from '@/coastline/viewport';

/** The same object until the window changes. A new one would redraw the coastline. */
export function useWindowSize(): Size {
  const { width, height } = useWindowDimensions();
  return { width, height };
}
