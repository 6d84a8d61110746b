import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { Position } from '@/geo/position';
import type { Gated } from '@/subscription/gated';
import { useTideCatalogue } from '@/tides/hooks/useTideCatalogue';
import { findNearestPoints } from '@/tides/pointSearch';
import { Divider } from '@/ui/components/Divider';
import { GlassSurface } from '@/ui/components/GlassSurface';
import { Notice } from '@/ui/components/Notice';
import { useLayout } from '@/ui/hooks/useLayout';
import { GUTTER, RADII, SPACING } from '@/ui/theme/metrics';

import { MAX_CONTROL_FONT_SCALE } from '../chartFrame';
import { useChartNavigation } from '../hooks/useChartNavigation';
import type { ChartDay } from '../hooks/useChartTime';
import { DestinationBar } from './DestinationBar';
import { TimeReadout } from './TimeReadout';
import { TimeSlider } from './TimeSlider';

interface TimeCardProps {
  readonly width: number;
  readonly day: ChartDay;
  readonly status: Gated<unknown>['status'];
  /** The slider draws the tide of the reference point nearest to this. */
  readonly position: Position;
}

const READOUT_WIDTH = 340;
const MIN_SLIDER_WIDTH = 280;

export function TimeCard({ width, ...props }: TimeCardProps): ReactElement {
  const { isWide } = useLayout();
  return (
    <GlassSurface style={[styles.card, { width }]}>
      <TimeControls width={width - 2 * GUTTER} {...props} />
      {!isWide && (
        <View style={styles.destinations}>
          <Divider inset={SPACING.sm} />
          <DestinationBar appearance="stacked" />
        </View>
      )}
    </GlassSurface>
  );
}

function TimeControls({ width, day, status, position }: TimeCardProps): ReactElement {
  const { t } = useTranslation(['chart', 'subscription']);
  const { openScreen } = useChartNavigation();
  const { fontScale } = useWindowDimensions();
  const [point] = findNearestPoints(useTideCatalogue().points, position, 1);

  if (status === 'locked' || status === 'error') {
    const isLocked = status === 'locked';
    return (
      <View style={styles.notice}>
        <Notice
          tone={isLocked ? 'info' : 'warning'}
          icon={isLocked ? 'lock-closed' : 'warning'}
          title={t(isLocked ? 'subscription:prompt.title' : 'subscription:gatedError.title')}
          onPress={() => openScreen(isLocked ? '/subscribe' : '/settings')}
        />
      </View>
    );
  }

  const readoutWidth = READOUT_WIDTH * Math.min(fontScale, MAX_CONTROL_FONT_SCALE);
  const rowSliderWidth = width - readoutWidth - GUTTER;
  const isRow = rowSliderWidth >= MIN_SLIDER_WIDTH;
  return (
    <View style={[styles.controls, isRow && styles.row]}>
      <View style={isRow && styles.rowReadout}>
        <TimeReadout day={day} />
      </View>
      {point && <TimeSlider width={isRow ? rowSliderWidth : width} day={day} point={point} />}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADII.card },
  controls: { paddingHorizontal: GUTTER, paddingVertical: SPACING.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: GUTTER, paddingTop: SPACING.md },
  rowReadout: { flex: 1 },
  notice: { padding: SPACING.sm },
  destinations: { paddingHorizontal: SPACING.sm },
});
