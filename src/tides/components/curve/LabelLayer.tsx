import type { ReactElement } from 'react';
import { G } from 'react-native-svg';

import { SvgLabel } from '@/ui/drawings/SvgLabel';
import { useColors } from '@/ui/hooks/useColors';

import { getLinesHeight, LINE_SPACING, type CurveLabel } from './curveLabels';

export function LabelLayer({ labels }: { readonly labels: readonly CurveLabel[] }): ReactElement {
  const colors = useColors();
  return (
    <G>
      {labels.flatMap(({ lines, left, right, top }, labelIndex) =>
        lines.map((line, lineIndex) => (
          <SvgLabel
            key={`${labelIndex}:${lineIndex}`}
            x={(left + right) / 2}
            y={top + getLinesHeight(lines.slice(0, lineIndex + 1)) - LINE_SPACING - 1}
            text={line.text}
            size={line.size}
            weight={line.weight}
            color={colors[line.color]}
            anchor="middle"
          />
        )),
      )}
    </G>
  );
}
