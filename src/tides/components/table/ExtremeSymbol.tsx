import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

import { useColors } from '@/ui/hooks/useColors';

import type { ExtremeKind } from '../../extremes';

const PATHS: Record<ExtremeKind, string> = {
  high: 'M1.5 2h13M8 15V5.5M4 9.5l4-4 4 4',
  low: 'M1.5 14h13M8 1v9.5M4 6.5l4 4 4-4',
};

/** Decorative: an arrow that ends at a line. */
export function ExtremeSymbol({ kind }: { kind: ExtremeKind }): ReactElement {
  const colors = useColors();
  return (
    <Svg width={16} height={16}>
      <Path
        d={PATHS[kind]}
        fill="none"
        stroke={kind === 'high' ? colors.primary : colors.textSecondary}
        strokeWidth={1.6}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
