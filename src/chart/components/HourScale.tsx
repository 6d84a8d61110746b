import type { ReactElement } from 'react';
import Svg from 'react-native-svg';

import { listHourTicks } from '@/tides/components/curve/hourTicks';
import { MINUTES_PER_HOUR } from '@/time/durations';
import { SvgLabel } from '@/ui/drawings/SvgLabel';
import { useColors } from '@/ui/hooks/useColors';

import type { ChartDay } from '../hooks/useChartTime';
import { getDayFraction } from '../sliderTime';

const STEP_HOURS = 6;
const HEIGHT = 20;

/** The hours under the slider, each at its true position when the clocks change. */
export function HourScale({ width, day }: { width: number; day: ChartDay }): ReactElement {
  const color = useColors().textSecondary;
  const labelProps = { y: HEIGHT - 2, color, weight: 'medium' } as const;
  return (
    <Svg width={width} height={HEIGHT}>
      <SvgLabel {...labelProps} x={0} text="00" />
      {listHourTicks(day.period, day.timeZone, STEP_HOURS).map(({ timeMs, wallMinute }) => (
        <SvgLabel
          {...labelProps}
          key={timeMs}
          x={getDayFraction(day.period, timeMs) * width}
          text={String(wallMinute / MINUTES_PER_HOUR).padStart(2, '0')}
          anchor="middle"
        />
      ))}
      <SvgLabel {...labelProps} x={width} text="24" anchor="end" />
    </Svg>
  );
}
