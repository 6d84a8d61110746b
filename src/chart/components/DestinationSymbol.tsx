import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

import { AnchorShape } from '@/anchorages/components/AnchorShape';
import { useColors } from '@/ui/hooks/useColors';

/** The icon font has none of these. Each is drawn in a 24 x 24 box. */
const SYMBOL_PATHS = {
  harbours: {
    fill: 'M12 .8 16.2 4H7.8ZM8.7 10h6.6l.2 1.5-7.3 4ZM15.8 13.8l.4 3-8.7 4.7.4-3.3ZM16.5 19.1 17 23H9.3Z',
    stroke: 'M9.8 4.6v3.6M14.2 4.6v3.6M8 8.4h8',
  },
  tides: {
    fill: '',
    stroke: 'M2 6.5q2.5-2 5 0t5 0 5 0 5 0M2 12q2.5-2 5 0t5 0 5 0 5 0M2 17.5q2.5-2 5 0t5 0 5 0 5 0',
  },
  passage: {
    fill: 'M11 2.5V14H3.5ZM12.6 1Q19.8 5 20.8 14h-8.2q2-6.5 0-13ZM2.2 15.6h19.6q-.9 2.7-3 4H5.2q-2.1-1.3-3-4Z',
    stroke: 'M2.5 22.3q2.4-1.4 4.75 0t4.75 0 4.75 0 4.75 0',
  },
};

export const DESTINATIONS = ['harbours', 'tides', 'anchorages', 'passage'] as const;

export function DestinationSymbol({ name }: { name: (typeof DESTINATIONS)[number] }): ReactElement {
  const { primary } = useColors();
  if (name === 'anchorages') {
    return (
      <Svg width={24} height={24} viewBox="-10.5 -10.8 21 21">
        <AnchorShape x={0} y={0} color={primary} />
      </Svg>
    );
  }
  const { fill, stroke } = SYMBOL_PATHS[name];
  return (
    <Svg width={24} height={24}>
      <Path d={fill} fill={primary} />
      <Path d={stroke} fill="none" stroke={primary} strokeWidth={1.9} strokeLinecap="round" />
    </Svg>
  );
}
