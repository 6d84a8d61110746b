import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, G, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import { createCurveGeometry } from '@/tides/components/curve/curveGeometry';
import { MoonSymbol } from '@/tides/components/curve/NightLayer';
import { useTideCatalogue } from '@/tides/hooks/useTideCatalogue';
import type { ReferencePoint } from '@/tides/referencePointSchema';
import { findDaylightIntervals } from '@/time/daylight';
import { MS_PER_MINUTE } from '@/time/durations';
import type { Interval } from '@/time/intervals';
import { SvgLabel } from '@/ui/drawings/SvgLabel';
import { useSvgId } from '@/ui/drawings/useSvgId';
import { useColors } from '@/ui/hooks/useColors';
import { RADII } from '@/ui/theme/metrics';

import { getDayFraction } from '../sliderTime';

interface SliderTrackProps {
  readonly width: number;
  readonly period: Interval;
  /** Gives the daylight and the tide curve. */
  readonly point: ReferencePoint;
}

export const TRACK_HEIGHT = 38;

const TWILIGHT_MS = 40 * MS_PER_MINUTE;
const SUN_RAYS_PATH =
  'M0-5.2V-7M0 5.2V7M-5.2 0H-7M5.2 0H7M3.7-3.7 5-5M-3.7 3.7-5 5M-3.7-3.7-5-5M3.7 3.7 5 5';

/** Day and night, with the day's tide at `point`. */
export function SliderTrack({ width, period, point }: SliderTrackProps): ReactElement {
  const colors = useColors();
  const gradientId = useSvgId();
  const model = useTideCatalogue().getModel(point.id);
  const [{ startMs: sunriseMs, endMs: sunsetMs }] = findDaylightIntervals(point, period);
  const stops = [
    { timeMs: sunriseMs - TWILIGHT_MS, color: colors.nightTrack },
    { timeMs: sunriseMs + TWILIGHT_MS, color: colors.dayTrack },
    { timeMs: sunsetMs - TWILIGHT_MS, color: colors.dayTrack },
    { timeMs: sunsetMs + TWILIGHT_MS, color: colors.nightTrack },
  ];
  const noonX = getDayFraction(period, (sunriseMs + sunsetMs) / 2) * width;
  const curve =
    model &&
    createCurveGeometry({
      model,
      allowance: null,
      period,
      width,
      height: TRACK_HEIGHT,
      plotTop: 9,
      plotBottom: 24,
      includedHeightsM: [],
    });
  return (
    <View style={styles.track}>
      <Svg width={width} height={TRACK_HEIGHT}>
        <Defs>
          <LinearGradient id={gradientId} x1={0} x2={1} y1={0} y2={0}>
            {stops.map(({ timeMs, color }, index) => (
              <Stop key={index} offset={getDayFraction(period, timeMs)} stopColor={color} />
            ))}
          </LinearGradient>
        </Defs>
        <Rect width={width} height={TRACK_HEIGHT} fill={`url(#${gradientId})`} />
        {curve && <Path d={curve.areaPath} fill={colors.waterGradient[0]} fillOpacity={0.86} />}
        <MoonSymbol x={17} y={13} color={colors.onWater} />
        <G transform={`translate(${noonX} 13)`}>
          <Circle r={3.2} fill={colors.warningText} />
          <Path
            d={SUN_RAYS_PATH}
            stroke={colors.warningText}
            strokeWidth={1.5}
            strokeLinecap="round"
          />
        </G>
        <SvgLabel
          x={width - 11}
          y={TRACK_HEIGHT - 4}
          text={point.name.split(' (')[0]}
          color={colors.onWater}
          size={10}
          weight="medium"
          anchor="end"
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ track: { borderRadius: RADII.cell, overflow: 'hidden' } });
