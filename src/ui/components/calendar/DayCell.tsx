import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useColors } from '../../hooks/useColors';
import { RADII, TOUCH_TARGET } from '../../theme/metrics';
import { AppText } from '../AppText';
import type { CalendarDay } from './MonthCalendar';

interface DayCellProps extends CalendarDay {
  /** Underlined with a red bar, such as a day with no access. */
  isMarked?: boolean;
}

export function DayCell({
  dayOfMonth,
  isSelected,
  isToday,
  isMarked = false,
}: DayCellProps): ReactElement {
  const colors = useColors();
  const cellStyle = {
    backgroundColor: isSelected
      ? colors.textPrimary
      : isMarked
        ? colors.closedContainer
        : colors.surface,
    borderColor: isToday ? colors.primary : 'transparent',
  };
  const textColor = isSelected ? 'background' : isMarked ? 'closedText' : 'textPrimary';
  return (
    <View style={[styles.cell, cellStyle]}>
      <AppText variant="label" color={textColor} maxFontSizeMultiplier={1.3}>
        {dayOfMonth}
      </AppText>
      {isMarked && <View style={[styles.mark, { backgroundColor: colors[textColor] }]} />}
    </View>
  );
}

const styles = StyleSheet.create({
  cell: {
    minHeight: TOUCH_TARGET + 2,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.cell,
    borderWidth: 2,
  },
  mark: { position: 'absolute', bottom: 4, width: 14, height: 3, borderRadius: 2 },
});
