import type { SharedValue } from 'react-native-reanimated';

import { createRequiredContext } from '@/ui/createRequiredContext';

import type { Size, Viewport } from '../viewport';

/** What a view needs to follow the chart on the UI thread. It does not change during a gesture. */
export interface LiveProjection {
  readonly liveViewport: SharedValue<Viewport>;
  readonly size: Size;
}

export const [LiveProjectionContext, useLiveProjection] =
  createRequiredContext<LiveProjection>('LiveProjection');
