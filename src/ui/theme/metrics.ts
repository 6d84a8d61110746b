/** All values are points. */
export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24 } as const;

export const RADII = { cell: 14, group: 20, card: 24, round: 999 } as const;

export const GUTTER = SPACING.lg;
export const TOUCH_TARGET = 44;

export const SIDE_PANEL_WIDTH = 390;
/** From this window width, screens open in a side panel over the chart. */
export const WIDE_LAYOUT_MIN_WIDTH = 740;
