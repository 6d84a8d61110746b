import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Circle, G, Line } from 'react-native-svg';

import { CoastlineView } from '@/coastline/components/CoastlineView';
import { HaloText } from '@/coastline/components/HaloText';
import {
  DEFAULT_VIEWPORT,
  fitViewport,
  type Insets,
  type ScreenPoint,
  type Size,
} from '@/coastline/viewport';
import type { Harbour } from '@/harbours/harbour';
import { estimateTextWidth } from '@/ui/drawings/labelLayout';
import { useColors } from '@/ui/hooks/useColors';
import { SPACING } from '@/ui/theme/metrics';
import { TEXT_VARIANTS } from '@/ui/theme/typography';

interface PassageMapProps {
  size: Size;
  /** What the header and the sheet cover. */
  coveredInsets: Insets;
  from: Harbour | null;
  to: Harbour | null;
}

/** Room for the names and the attribution. */
const PADDING = { top: 34, side: 48, bottom: 58 };
const MAX_ZOOM = 10;
const LABEL_SIZE = TEXT_VARIANTS.body.fontSize;

/** The two harbours and the straight line between them, which is not a route. */
export function PassageMap({ size, coveredInsets, from, to }: PassageMapProps): ReactElement {
  const { t } = useTranslation('passages');
  const colors = useColors();
  const harbours = [from, to].filter((harbour) => harbour !== null);
  const insets = {
    top: coveredInsets.top + PADDING.top,
    left: PADDING.side,
    right: PADDING.side,
    bottom: coveredInsets.bottom + PADDING.bottom,
  };
  const viewport =
    harbours.length > 0 ? fitViewport(harbours, size, insets, MAX_ZOOM) : DEFAULT_VIEWPORT;
  const accessibilityLabel =
    from && to ? t('map.between', { from: from.name, to: to.name }) : t('map.empty');

  function renderEnds(points: ScreenPoint[]): ReactElement {
    const [start, end] = points;
    // The upper harbour's name goes above it and the lower one's below, clear of the line.
    const upperIndex = end && end.y < start.y ? 1 : 0;
    return (
      <G>
        {end && (
          <Line
            x1={start.x}
            y1={start.y}
            x2={end.x}
            y2={end.y}
            stroke={colors.primary}
            strokeWidth={3}
            strokeLinecap="round"
            strokeDasharray="0.1 7"
          />
        )}
        {harbours.map((harbour, index) => {
          const { x, y } = points[index];
          const halfWidth = estimateTextWidth(harbour.shortName, LABEL_SIZE) / 2 + SPACING.sm;
          return (
            <G key={harbour.id}>
              <Circle
                cx={x}
                cy={y}
                r={7.5}
                fill={harbour === from ? colors.surface : colors.primary}
                stroke={harbour === from ? colors.primary : colors.surface}
                strokeWidth={3}
              />
              <HaloText
                x={Math.min(Math.max(x, halfWidth), size.width - halfWidth)}
                y={index === upperIndex ? y - 16 : y + 27}
                text={harbour.shortName}
                color="textPrimary"
                haloColor="seaFill"
                fontSize={LABEL_SIZE}
                weight="semibold"
                anchor="middle"
              />
            </G>
          );
        })}
      </G>
    );
  }

  return (
    <CoastlineView
      size={size}
      coveredInsets={coveredInsets}
      viewport={viewport}
      accessibilityLabel={accessibilityLabel}
    >
      {(project) => renderEnds(harbours.map(project))}
    </CoastlineView>
  );
}
