import type { ReactElement } from 'react';
import { Text } from 'react-native-svg';

import { FONT_FAMILIES, TEXT_VARIANTS, type FontWeight } from '../theme/typography';
import { estimateTextWidth } from './labelLayout';

interface SvgLabelProps {
  readonly x: number;
  /** The baseline. */
  readonly y: number;
  readonly text: string;
  readonly color: string;
  readonly size?: number;
  readonly weight?: FontWeight;
  readonly anchor?: 'start' | 'middle' | 'end';
  /** The font shrinks until the text fits this width. */
  readonly maxWidth?: number;
}

export function SvgLabel({
  x,
  y,
  text,
  color,
  size = TEXT_VARIANTS.caption.fontSize,
  weight = 'semibold',
  anchor = 'start',
  maxWidth,
}: SvgLabelProps): ReactElement {
  const fontSize =
    maxWidth === undefined ? size : Math.min(size, maxWidth / estimateTextWidth(text, 1));
  return (
    <Text
      x={x}
      y={y}
      fill={color}
      fontFamily={FONT_FAMILIES[weight]}
      fontSize={fontSize}
      textAnchor={anchor}
    >
      {text}
    </Text>
  );
}
