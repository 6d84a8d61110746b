import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Circle } from 'react-native-svg';

import { CoastlineView } from '@/coastline/components/CoastlineView';
import { createViewport } from '@/coastline/viewport';
import type { Position } from '@/geo/position';
import { useFormatter } from '@/i18n/hooks/useLocale';
import { useColors } from '@/ui/hooks/useColors';
import { useLayout } from '@/ui/hooks/useLayout';
import { GUTTER } from '@/ui/theme/metrics';

import { AnchorShape } from './AnchorShape';

const HEIGHT = 140;
const ZOOM = 10.6;

/** The first row of a `Section`. `position` must be on the chart. */
export function PositionMap({ position }: { position: Position }): ReactElement {
  const { t } = useTranslation('anchorages');
  const colors = useColors();
  const { formatPosition } = useFormatter();
  const width = useLayout().screenWidth - 2 * GUTTER;
  return (
    <CoastlineView
      size={{ width, height: HEIGHT }}
      viewport={createViewport(position, ZOOM)}
      accessibilityLabel={t('position.map', { position: formatPosition(position) })}
    >
      {(project) => {
        const { x, y } = project(position);
        return (
          <>
            <Circle
              cx={x}
              cy={y}
              r={17}
              fill={colors.primary}
              stroke={colors.surface}
              strokeWidth={2}
            />
            <AnchorShape x={x} y={y} color={colors.onPrimary} />
          </>
        );
      }}
    </CoastlineView>
  );
}
