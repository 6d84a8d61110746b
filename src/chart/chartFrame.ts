import { listInsetBoxes } from '@/coastline/labelPlacement';
import type { Insets, Size } from '@/coastline/viewport';
import type { Box } from '@/ui/drawings/labelLayout';
import { GUTTER, SIDE_PANEL_WIDTH, SPACING, TOUCH_TARGET } from '@/ui/theme/metrics';

/** The controls float over the chart, which they would hide at the largest text sizes. */
export const MAX_CONTROL_FONT_SCALE = 1.5;

export const CONTROL_GAP = SPACING.md;

export interface FrameInputs {
  readonly size: Size;
  readonly safeArea: Insets;
  readonly isWide: boolean;
  readonly isPanelOpen: boolean;
  /** The top bar with its notices. */
  readonly headerHeight: number;
  readonly cardHeight: number;
  /** Zero while the summary sheet is closed. */
  readonly sheetHeight: number;
}

/** Where the controls are, and what they leave of the chart. */
export interface ChartFrame {
  /** From the window's edges to the top bar. `bottom` is to the time card. */
  readonly margins: Insets;
  readonly cardLeft: number;
  readonly cardWidth: number;
  /** From the window's edges to the part of the chart that no bar, card or panel covers. */
  readonly insets: Insets;
  readonly hasLocateButton: boolean;
  readonly hasZoomControl: boolean;
  /** The areas in which a label could not be read. */
  readonly controlBoxes: readonly Box[];
}

/** On a phone the time card is wider than the top bar. */
const PHONE_CARD_MARGIN = 10;
const LOCATE_HEIGHT = TOUCH_TARGET + CONTROL_GAP;
const ZOOM_HEIGHT = 2 * TOUCH_TARGET + CONTROL_GAP;
/** The zoom buttons give way where they would leave less of the chart's height than this. */
const MIN_FREE_HEIGHT = 60;
const ATTRIBUTION_SIZE = { width: 220, height: 22 };

/** The side panel and the controls of a wide window keep this distance from its edges. */
export function getWideMargins({ top, right, bottom, left }: Insets, size: Size): Insets {
  const verticalMargin = size.height < 500 ? SPACING.sm : GUTTER;
  return {
    top: Math.max(top + SPACING.sm, verticalMargin),
    right: Math.max(right, GUTTER),
    bottom: Math.max(bottom, verticalMargin),
    left: Math.max(left, GUTTER),
  };
}

export function computeChartFrame(inputs: FrameInputs): ChartFrame {
  const { size, isWide, isPanelOpen, headerHeight, cardHeight, sheetHeight } = inputs;
  const margins = getControlMargins(inputs);
  const cardOverhang = isWide ? 0 : GUTTER - PHONE_CARD_MARGIN;
  const insets = {
    top: margins.top + headerHeight,
    right: 0,
    bottom: Math.max(margins.bottom + cardHeight, sheetHeight),
    left: isPanelOpen ? margins.left - GUTTER : 0,
  };
  const floorY = size.height - insets.bottom;
  const freeHeight = floorY - insets.top;
  const hasLocateButton = freeHeight >= LOCATE_HEIGHT + CONTROL_GAP;
  const hasZoomControl = freeHeight >= LOCATE_HEIGHT + ZOOM_HEIGHT + MIN_FREE_HEIGHT;
  const buttonsHeight = (hasLocateButton ? LOCATE_HEIGHT : 0) + (hasZoomControl ? ZOOM_HEIGHT : 0);
  const { left } = margins;
  const right = size.width - margins.right;
  return {
    margins,
    insets,
    cardLeft: left - cardOverhang,
    cardWidth: right - left + 2 * cardOverhang,
    hasLocateButton,
    hasZoomControl,
    controlBoxes: [
      ...listInsetBoxes(size, insets),
      { left: right - TOUCH_TARGET, right, top: floorY - buttonsHeight, bottom: floorY },
      {
        left,
        right: left + ATTRIBUTION_SIZE.width,
        top: floorY - ATTRIBUTION_SIZE.height,
        bottom: floorY,
      },
    ],
  };
}

function getControlMargins({ size, safeArea, isWide, isPanelOpen }: FrameInputs): Insets {
  if (isWide) {
    const margins = getWideMargins(safeArea, size);
    return { ...margins, left: margins.left + (isPanelOpen ? SIDE_PANEL_WIDTH + GUTTER : 0) };
  }
  return {
    top: Math.max(safeArea.top + SPACING.sm, SPACING.md),
    right: safeArea.right + GUTTER,
    bottom: Math.max(safeArea.bottom, PHONE_CARD_MARGIN),
    left: safeArea.left + GUTTER,
  };
}
