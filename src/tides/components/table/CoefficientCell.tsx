import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, Rect } from 'react-native-svg';

import { AppText } from '@/ui/components/AppText';
import type { CalendarDay } from '@/ui/components/calendar/MonthCalendar';
import { useSvgId } from '@/ui/drawings/useSvgId';
import { VerticalGradient } from '@/ui/drawings/VerticalGradient';
import { useColors, useThemeName } from '@/ui/hooks/useColors';
import type { ColorName, Gradient } from '@/ui/theme/colors';
import { RADII } from '@/ui/theme/metrics';

import { MAX_COEFFICIENT, MIN_COEFFICIENT } from '../../coefficient';
import type { MonthDay } from '../../tideTable';
import { MoonDisc } from './MoonDisc';

export const LARGE_COEFFICIENT = 90;

/** Large coefficients stand out as deep water on a light screen and as bright water on a dark one. */
export function useLargeCoefficientStyle(): { gradient: Gradient; textColor: ColorName } {
  const colors = useColors();
  return useThemeName() === 'light'
    ? { gradient: colors.waterGradient, textColor: 'onWater' }
    : { gradient: [colors.primary, colors.primary], textColor: 'onPrimary' };
}

const CELL_HEIGHT = 76;
/** The water covers the coefficient at the lowest and leaves the date clear at the highest. */
const MIN_WATER_HEIGHT = 22;
const MAX_WATER_HEIGHT = 54;
const MAX_FONT_SCALE = 1.15;

/** A day of the month view, filled with water in proportion to its coefficient. */
export function CoefficientCell({
  dayOfMonth,
  isSelected,
  isToday,
  maxCoefficient,
  moon,
}: CalendarDay & MonthDay): ReactElement {
  const colors = useColors();
  const largeStyle = useLargeCoefficientStyle();
  const gradientId = useSvgId();
  const isLarge = maxCoefficient >= LARGE_COEFFICIENT;
  const fraction = (maxCoefficient - MIN_COEFFICIENT) / (MAX_COEFFICIENT - MIN_COEFFICIENT);
  const waterHeight = MIN_WATER_HEIGHT + fraction * (MAX_WATER_HEIGHT - MIN_WATER_HEIGHT);
  return (
    <View style={[styles.cell, { backgroundColor: colors.surface }]}>
      <View style={styles.water}>
        <Svg width="100%" height={waterHeight}>
          <Defs>
            <VerticalGradient
              id={gradientId}
              colors={isLarge ? largeStyle.gradient : colors.sectionWaterGradient}
              topY={0}
              bottomY={waterHeight}
            />
          </Defs>
          <Rect width="100%" height={waterHeight} fill={`url(#${gradientId})`} />
        </Svg>
      </View>
      <View style={styles.dateLine}>
        <AppText
          weight={isSelected || isToday ? 'bold' : 'medium'}
          color={isToday ? 'primary' : 'textPrimary'}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {dayOfMonth}
        </AppText>
        {moon.isPrincipal && <MoonDisc cycleFraction={moon.cycleFraction} size={10} />}
      </View>
      <AppText
        variant="label"
        weight="bold"
        align="center"
        color={isLarge ? largeStyle.textColor : 'textPrimary'}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {maxCoefficient}
      </AppText>
      {(isSelected || isToday) && (
        <View
          style={[styles.ring, { borderColor: isSelected ? colors.textPrimary : colors.primary }]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  cell: {
    minHeight: CELL_HEIGHT,
    justifyContent: 'space-between',
    overflow: 'hidden',
    paddingVertical: 3,
    borderRadius: RADII.cell,
  },
  water: { position: 'absolute', left: 0, right: 0, bottom: 0 },
  dateLine: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingLeft: '11%',
    paddingRight: '7%',
  },
  ring: { position: 'absolute', inset: 0, borderWidth: 2, borderRadius: RADII.cell },
});
