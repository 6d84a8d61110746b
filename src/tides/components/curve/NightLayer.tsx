import type { ReactElement } from 'react';
import { Defs, G, LinearGradient, Mask, Path, Rect, Stop } from 'react-native-svg';

import type { Position } from '@/geo/position';
import { findDaylightIntervals } from '@/time/daylight';
import { MS_PER_MINUTE } from '@/time/durations';
import { subtractIntervals, type Interval } from '@/time/intervals';
import { useSvgId } from '@/ui/drawings/useSvgId';
import { VerticalGradient } from '@/ui/drawings/VerticalGradient';
import { useColors } from '@/ui/hooks/useColors';

import type { CurveGeometry } from './curveGeometry';

interface NightLayerProps {
  readonly geometry: CurveGeometry;
  readonly nights: readonly Interval[];
}

interface MoonSymbolProps {
  readonly x: number;
  readonly y: number;
  readonly color: string;
}

const TWILIGHT_MS = 40 * MS_PER_MINUTE;
/** The shade fades in over this height, so that it has no top edge against the sky. */
const FADE_HEIGHT = 70;

/** Returns the sunset-to-sunrise intervals, clipped to `period`. */
export function findNights(position: Position, period: Interval): Interval[] {
  return subtractIntervals([period], findDaylightIntervals(position, period));
}

export function NightLayer({ geometry, nights }: NightLayerProps): ReactElement | null {
  const { width, height, period, getX } = geometry;
  const { nightOverlay, textPrimary } = useColors();
  const id = useSvgId();
  // The token is #RRGGBBAA, and a stop takes its alpha separately.
  const color = nightOverlay.slice(0, 7);
  const opacity = parseInt(nightOverlay.slice(7), 16) / 255;
  const stops = nights.flatMap(({ startMs, endMs }) => {
    const middleMs = (startMs + endMs) / 2;
    const dusk = [
      { timeMs: startMs - TWILIGHT_MS, opacity: 0 },
      { timeMs: Math.min(startMs + TWILIGHT_MS, middleMs), opacity },
    ];
    const dawn = [
      { timeMs: Math.max(endMs - TWILIGHT_MS, middleMs), opacity },
      { timeMs: endMs + TWILIGHT_MS, opacity: 0 },
    ];
    return [...(startMs > period.startMs ? dusk : []), ...(endMs < period.endMs ? dawn : [])];
  });
  // Android fills a shape in black when its gradient has no stops.
  if (stops.length === 0) return null;
  return (
    <G>
      <Defs>
        <LinearGradient id={`${id}shade`} x1={0} x2={1} y1={0} y2={0}>
          {stops.map((stop, index) => (
            <Stop
              key={index}
              offset={Math.min(Math.max(getX(stop.timeMs) / width, 0), 1)}
              stopColor={color}
              stopOpacity={stop.opacity}
            />
          ))}
        </LinearGradient>
        <VerticalGradient
          id={`${id}fade`}
          colors={[textPrimary, textPrimary]}
          opacities={[0, 1]}
          topY={0}
          bottomY={FADE_HEIGHT}
        />
        <Mask id={`${id}mask`} style={{ maskType: 'alpha' }}>
          <Rect width={width} height={height} fill={`url(#${id}fade)`} />
        </Mask>
      </Defs>
      <Rect width={width} height={height} fill={`url(#${id}shade)`} mask={`url(#${id}mask)`} />
    </G>
  );
}

export function MoonSymbol({ x, y, color }: MoonSymbolProps): ReactElement {
  return <Path d={`M${x - 1.5} ${y - 5.5}a5.7 5.7 0 1 0 7 7a5.2 5.2 0 0 1-7-7Z`} fill={color} />;
}
