import { createContext, use } from 'react';
import { useWindowDimensions } from 'react-native';

import { SIDE_PANEL_WIDTH, WIDE_LAYOUT_MIN_WIDTH } from '../theme/metrics';

export interface Layout {
  /** True when screens open in a side panel and the chart stays visible. */
  readonly isWide: boolean;
  /** Width of the screen's content in points. Size drawings from this. */
  readonly screenWidth: number;
  /** True when large text or a narrow screen leaves no room for content side by side. */
  readonly isCramped: boolean;
}

/** Screen width divided by the font scale, below which rows stack vertically. */
const CRAMPED_WIDTH = 300;

/** Null outside a `ScreenFrame`. */
export const ScreenWidthContext = createContext<number | null>(null);

export function useLayout(): Layout {
  const { width, fontScale } = useWindowDimensions();
  const isWide = width >= WIDE_LAYOUT_MIN_WIDTH;
  const screenWidth = use(ScreenWidthContext) ?? (isWide ? SIDE_PANEL_WIDTH : width);
  return { isWide, screenWidth, isCramped: screenWidth / fontScale < CRAMPED_WIDTH };
}
