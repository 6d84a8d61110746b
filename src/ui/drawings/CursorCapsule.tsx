import type { ReactElement } from 'react';
import { G, Rect } from 'react-native-svg';

import { useColors } from '../hooks/useColors';
import { SPACING } from '../theme/metrics';
import { TEXT_VARIANTS } from '../theme/typography';
import { clamp, estimateTextWidth } from './labelLayout';
import { SvgLabel } from './SvgLabel';

interface CursorCapsuleProps {
  readonly x: number;
  readonly top: number;
  readonly text: string;
  /** The capsule stays between 0 and this width. */
  readonly boundsWidth: number;
}

export const CURSOR_CAPSULE_HEIGHT = 24;

export function CursorCapsule({ x, top, text, boundsWidth }: CursorCapsuleProps): ReactElement {
  const colors = useColors();
  // Every digit counts as a zero, so that the width is constant while the time changes.
  const textWidth = estimateTextWidth(text.replace(/\d/g, '0'), TEXT_VARIANTS.caption.fontSize);
  const width = textWidth + SPACING.xl;
  const left = clamp(x - width / 2, SPACING.xs, boundsWidth - SPACING.xs - width);
  return (
    <G>
      <Rect
        x={left}
        y={top}
        width={width}
        height={CURSOR_CAPSULE_HEIGHT}
        rx={CURSOR_CAPSULE_HEIGHT / 2}
        fill={colors.textPrimary}
      />
      <SvgLabel
        x={left + width / 2}
        y={top + 16.5}
        text={text}
        color={colors.surface}
        anchor="middle"
      />
    </G>
  );
}
