import type { ReactElement } from 'react';
import { Text } from 'react-native-svg';

import { useColors } from '@/ui/hooks/useColors';
import type { ColorName } from '@/ui/theme/colors';
import { FONT_FAMILIES, type FontWeight } from '@/ui/theme/typography';

interface HaloTextProps {
  readonly x: number;
  /** The baseline. */
  readonly y: number;
  readonly text: string;
  readonly color: ColorName;
  readonly haloColor: ColorName;
  readonly fontSize: number;
  readonly weight: FontWeight;
  readonly anchor: 'start' | 'middle' | 'end';
  readonly letterSpacing?: number;
}

/** SVG text with an outline that keeps it legible over the shore. */
export function HaloText({
  text,
  color,
  haloColor,
  weight,
  anchor,
  ...layoutProps
}: HaloTextProps): ReactElement {
  const colors = useColors();
  const textProps = { ...layoutProps, fontFamily: FONT_FAMILIES[weight], textAnchor: anchor };
  // react-native-svg has no `paint-order`, so the outline is a second text behind the first.
  return (
    <>
      <Text
        {...textProps}
        fill="none"
        stroke={colors[haloColor]}
        strokeOpacity={0.85}
        strokeWidth={3.5}
        strokeLinejoin="round"
      >
        {text}
      </Text>
      <Text {...textProps} fill={colors[color]}>
        {text}
      </Text>
    </>
  );
}
