import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Defs, G, Line, Path, Rect } from 'react-native-svg';

import { describeWindow } from '@/harbours/accessText';
import { useLocale } from '@/i18n/hooks/useLocale';
import type { Interval } from '@/time/intervals';
import { AppText } from '@/ui/components/AppText';
import { Card } from '@/ui/components/Card';
import { ClipShape } from '@/ui/drawings/ClipShape';
import { Drawing } from '@/ui/drawings/Drawing';
import { estimateTextWidth } from '@/ui/drawings/labelLayout';
import { SvgLabel } from '@/ui/drawings/SvgLabel';
import { useSvgId } from '@/ui/drawings/useSvgId';
import { useColors } from '@/ui/hooks/useColors';
import { useLayout } from '@/ui/hooks/useLayout';
import { GUTTER, SPACING } from '@/ui/theme/metrics';
import { TEXT_VARIANTS } from '@/ui/theme/typography';

import { getDiagramPeriod, listTickTimes } from '../diagramLayout';
import type { Passage, PassageOption } from '../passageOptions';

interface PassageDiagramProps {
  passage: Passage;
  option: PassageOption;
}

const LANE_HEIGHT = 22;
const ARRIVAL_LANE_Y = 100;
const HEIGHT = ARRIVAL_LANE_Y + LANE_HEIGHT + 22;
const MIDDLE_Y = (LANE_HEIGHT + ARRIVAL_LANE_Y) / 2;
const LABEL_SIZE = TEXT_VARIANTS.caption.fontSize;
/** Keeps a single minute, such as a locking, visible. */
const MIN_BAR_WIDTH = 4;

/** One lane per harbour with its window, joined by a ribbon from the departures to the arrivals. */
export function PassageDiagram({ passage, option }: PassageDiagramProps): ReactElement {
  const { t } = useTranslation('passages');
  const colors = useColors();
  const locale = useLocale();
  const { from, to } = passage;
  const width = useLayout().screenWidth - 4 * GUTTER;
  const period = getDiagramPeriod(option);

  function getX(timeMs: number): number {
    return (
      Math.min(Math.max((timeMs - period.startMs) / (period.endMs - period.startMs), 0), 1) * width
    );
  }

  function getSpan({ startMs, endMs }: Interval): Span {
    return { left: Math.min(getX(startMs), getX(endMs) - MIN_BAR_WIDTH), right: getX(endMs) };
  }

  const leave = getSpan(option.departure);
  const arrive = getSpan(option.arrival);
  const ribbon = `M${leave.left} ${LANE_HEIGHT}C${leave.left} ${MIDDLE_Y} ${arrive.left} ${MIDDLE_Y} ${arrive.left} ${ARRIVAL_LANE_Y}H${arrive.right}C${arrive.right} ${MIDDLE_Y} ${leave.right} ${MIDDLE_Y} ${leave.right} ${LANE_HEIGHT}Z`;
  const duration = locale.formatter.formatDuration(passage.durationMs);
  const capsuleWidth = estimateTextWidth(duration, LABEL_SIZE) + 20;
  const centreX = (leave.left + leave.right + arrive.left + arrive.right) / 4;
  return (
    <Card isPadded style={styles.card}>
      <LaneCaption
        name={from.shortName}
        window={describeWindow(locale, from, option.departureWindow, option.departure.startMs)}
      />
      <Drawing
        width={width}
        height={HEIGHT}
        accessibilityLabel={t('diagram.label', { from: from.name, to: to.name, duration })}
      >
        {listTickTimes(period, to.timeZone).map((timeMs) => (
          <G key={timeMs}>
            <Line
              x1={getX(timeMs)}
              x2={getX(timeMs)}
              y1={LANE_HEIGHT}
              y2={ARRIVAL_LANE_Y}
              stroke={colors.divider}
              strokeDasharray="2 4"
            />
            <SvgLabel
              x={Math.min(Math.max(getX(timeMs), 10), width - 10)}
              y={HEIGHT - 3}
              text={locale.formatter.formatWallTime(timeMs, to.timeZone).slice(0, 2)}
              color={colors.textSecondary}
              weight="medium"
              anchor="middle"
            />
          </G>
        ))}
        <Path d={ribbon} fill={colors.primary} fillOpacity={0.22} stroke={colors.primary} />
        <Lane
          y={0}
          width={width}
          window={getSpan(option.departureWindow)}
          chosen={leave}
          label={t('diagram.leave')}
        />
        <Lane
          y={ARRIVAL_LANE_Y}
          width={width}
          window={getSpan(option.arrivalWindow)}
          chosen={arrive}
          label={t('diagram.arrive')}
        />
        <Rect
          x={centreX - capsuleWidth / 2}
          y={MIDDLE_Y - 12}
          width={capsuleWidth}
          height={24}
          rx={12}
          fill={colors.surface}
          stroke={colors.primary}
          strokeWidth={1.2}
        />
        <SvgLabel
          x={centreX}
          y={MIDDLE_Y + 4.5}
          text={duration}
          color={colors.textPrimary}
          anchor="middle"
        />
      </Drawing>
      <LaneCaption
        name={to.shortName}
        window={describeWindow(locale, to, option.arrivalWindow, option.departure.startMs)}
      />
    </Card>
  );
}

interface Span {
  readonly left: number;
  readonly right: number;
}

interface LaneProps {
  y: number;
  width: number;
  window: Span;
  chosen: Span;
  label: string;
}

function Lane({ y, width, window, chosen, label }: LaneProps): ReactElement {
  const colors = useColors();
  const clipId = useSvgId();
  const radius = LANE_HEIGHT / 2;
  const arc = `A${radius} ${radius} 0 0 1`;
  const trackPath = `M${radius} ${y}H${width - radius}${arc} ${width - radius} ${y + LANE_HEIGHT}H${radius}${arc} ${radius} ${y}Z`;
  const chosenWidth = chosen.right - chosen.left;
  return (
    <G>
      <Defs>
        <ClipShape id={clipId} path={trackPath} />
      </Defs>
      <Path d={trackPath} fill={colors.surfaceVariant} />
      <G clipPath={`url(#${clipId})`}>
        <Rect
          x={window.left}
          y={y}
          width={window.right - window.left}
          height={LANE_HEIGHT}
          rx={6}
          fill={colors.openFill}
        />
        <Rect
          x={chosen.left}
          y={y}
          width={chosenWidth}
          height={LANE_HEIGHT}
          rx={Math.min(6, chosenWidth / 2)}
          fill={colors.primary}
        />
      </G>
      {estimateTextWidth(label, LABEL_SIZE) + SPACING.sm < chosenWidth && (
        <SvgLabel
          x={chosen.left + chosenWidth / 2}
          y={y + 15.5}
          text={label}
          color={colors.onPrimary}
          anchor="middle"
        />
      )}
    </G>
  );
}

function LaneCaption({ name, window }: { name: string; window: string }): ReactElement {
  return (
    <View style={styles.caption}>
      <AppText weight="semibold">{name}</AppText>
      <AppText color="textSecondary">{window}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: 6, paddingVertical: SPACING.md },
  caption: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
});
