import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { InteractiveCoastlineView } from '@/coastline/components/InteractiveCoastlineView';
import { projectPosition, unprojectPoint, type WorldPoint } from '@/coastline/mercator';
import { alignViewport, convertToWorld, getInsetCentre } from '@/coastline/viewport';
import type { Position } from '@/geo/position';
import { useHarbour, useHarbours } from '@/harbours/hooks/useHarbours';
import { ExpiryNotice } from '@/subscription/components/ExpiryNotice';
import { AllowanceNotice } from '@/tides/components/AllowanceNotice';
import { useClock } from '@/time/hooks/useClock';
import { playSelectionHaptic } from '@/ui/haptics';
import { useLayout } from '@/ui/hooks/useLayout';
import { SIDE_PANEL_WIDTH, SPACING, TOUCH_TARGET } from '@/ui/theme/metrics';

import { computeChartFrame } from '../chartFrame';
import { clearHarbourSelection, useChartNavigation } from '../hooks/useChartNavigation';
import { useChartDay } from '../hooks/useChartTime';
import { useChartViewport } from '../hooks/useChartViewport';
import { useDayStates } from '../hooks/useDayStates';
import { useWindowSize } from '../hooks/useWindowSize';
import { ChartContent } from './ChartContent';
import { ChartControls } from './ChartControls';
import { HarbourSummarySheet } from './HarbourSummarySheet';
import { OwnPositionDot, type PositionFix } from './OwnPositionDot';
import { TimeCard } from './TimeCard';
import { TopBar } from './TopBar';

interface HarbourChartProps {
  /** An unknown id selects nothing. */
  readonly selectedId: string | undefined;
  readonly isPanelOpen?: boolean;
}

/** Close to the measured heights, which replace them after the first layout. */
const INITIAL_HEIGHTS = { phoneCard: 190, wideCard: 82, sheet: 450 };
/** The sheet leaves this much of the chart below the top bar. */
const MIN_CHART_HEIGHT = 90;
const LOCATE_ZOOM = 10;
/** About a metre. */
const POSITION_DIGIT_COUNT = 5;

/** The chart with everything that floats over it. It fills the window. */
export function HarbourChart({ selectedId, isPanelOpen = false }: HarbourChartProps): ReactElement {
  const clock = useClock();
  const size = useWindowSize();
  const { isWide } = useLayout();
  const safeArea = useSafeAreaInsets();
  const { openScreen } = useChartNavigation();
  const selectedHarbour = useHarbour(selectedId);
  const day = useChartDay();
  const dayStates = useDayStates(useHarbours(), day.period);
  const [ownFix, setOwnFix] = useState<PositionFix | null>(null);
  const [headerHeight, setHeaderHeight] = useState(TOUCH_TARGET);
  const [cardHeight, setCardHeight] = useState(INITIAL_HEIGHTS[isWide ? 'wideCard' : 'phoneCard']);
  const [sheetHeight, setSheetHeight] = useState(INITIAL_HEIGHTS.sheet);
  const sheetExtent = useSharedValue(0);

  const isSheetOpen = !isWide && selectedHarbour !== null;
  const frame = computeChartFrame({
    size,
    safeArea,
    isWide,
    isPanelOpen,
    headerHeight,
    cardHeight,
    sheetHeight: isSheetOpen ? sheetHeight : 0,
  });
  const { margins, insets } = frame;
  const controller = useChartViewport(size, insets, selectedHarbour);
  const centre = getInsetCentre(size, insets);

  function showOwnPosition(position: Position): void {
    setOwnFix({ position, timeMs: clock.getTimeMs() });
    const zoom = Math.max(controller.viewport.zoom, LOCATE_ZOOM);
    controller.moveTo(alignViewport(projectPosition(position), centre, zoom, size));
  }

  function addAnchorage(point: WorldPoint): void {
    const { lat, lon } = unprojectPoint(point);
    playSelectionHaptic();
    openScreen({
      pathname: '/anchorage-edit',
      params: { lat: lat.toFixed(POSITION_DIGIT_COUNT), lon: lon.toFixed(POSITION_DIGIT_COUNT) },
    });
  }

  return (
    <View style={styles.chart}>
      <InteractiveCoastlineView controller={controller} onLongPress={addAnchorage}>
        <ChartContent
          controller={controller}
          frame={frame}
          dayStates={dayStates.status === 'ready' ? dayStates.value : null}
          selectedHarbour={selectedHarbour}
          onBackgroundPress={() => isSheetOpen && clearHarbourSelection()}
        />
        {ownFix && <OwnPositionDot fix={ownFix} />}
      </InteractiveCoastlineView>
      <View
        onLayout={({ nativeEvent }) => setHeaderHeight(nativeEvent.layout.height)}
        style={[styles.header, { top: margins.top, left: margins.left, right: margins.right }]}
      >
        <TopBar width={size.width - margins.left - margins.right} />
        {dayStates.status !== 'locked' && (
          <View style={styles.notices}>
            {/* A harbour's summary and page have their own. */}
            {!selectedHarbour && <ExpiryNotice />}
            <AllowanceNotice period={day.period} hasSetupLink={false} />
          </View>
        )}
      </View>
      <ChartControls
        controller={controller}
        frame={frame}
        restingBottom={margins.bottom + cardHeight}
        sheetExtent={sheetExtent}
        onLocate={showOwnPosition}
      />
      <View
        aria-hidden={isSheetOpen}
        onLayout={({ nativeEvent }) => setCardHeight(nativeEvent.layout.height)}
        style={[styles.card, { left: frame.cardLeft, bottom: margins.bottom }]}
      >
        <TimeCard
          width={frame.cardWidth}
          day={day}
          status={dayStates.status}
          position={
            selectedHarbour ?? unprojectPoint(convertToWorld(centre, controller.viewport, size))
          }
        />
      </View>
      {!isWide && (
        <HarbourSummarySheet
          harbourId={selectedHarbour?.id ?? null}
          height={sheetHeight}
          maxHeight={size.height - margins.top - TOUCH_TARGET - MIN_CHART_HEIGHT}
          extent={sheetExtent}
          onHeightChange={setSheetHeight}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { ...StyleSheet.absoluteFill, overflow: 'hidden' },
  header: { position: 'absolute', gap: SPACING.sm, pointerEvents: 'box-none' },
  notices: { maxWidth: SIDE_PANEL_WIDTH, gap: SPACING.sm },
  card: { position: 'absolute' },
});
