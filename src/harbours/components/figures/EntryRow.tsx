import { useState, type ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatter } from '@/i18n/hooks/useLocale';
import { parseWallTime } from '@/i18n/parseWallTime';
import type { LocalDate } from '@/time/localDate';
import { Button } from '@/ui/components/Button';
import { DatePickerSheet } from '@/ui/components/calendar/DatePickerSheet';
import { IconButton } from '@/ui/components/IconButton';
import { GUTTER, SPACING } from '@/ui/theme/metrics';

import { FigureField } from './FigureField';
import { useFiguresForm } from './useFiguresForm';

interface EntryRowProps {
  readonly index: number;
  readonly today: LocalDate;
  onRemove(): void;
}

/** One published opening: its date, and the times at which it opens and closes. */
export function EntryRow({ index, today, onRemove }: EntryRowProps): ReactElement {
  const { t } = useTranslation('figures');
  const { formatDateHeading } = useFormatter();
  const { control } = useFiguresForm();
  const { field: date } = useController({ control, name: `entries.${index}.date` });
  const [type, open, close] = useWatch({
    control,
    name: ['type', `entries.${index}.open`, `entries.${index}.close`],
  });
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [openMin, closeMin] = [open, close].map((text) => parseWallTime(text ?? ''));
  const isOvernight = openMin !== null && closeMin !== null && closeMin < openMin;
  const lockingHint = type === 'lock' && !close ? t('times.lockingHint') : undefined;
  const dateText = formatDateHeading(date.value, 'short');
  return (
    <View>
      <View style={styles.header}>
        <Button
          label={dateText}
          accessibilityLabel={t('times.changeDate', { date: dateText })}
          icon="calendar-outline"
          variant="tonal"
          isCompact
          onPress={() => setIsPickerOpen(true)}
          style={styles.date}
        />
        <IconButton
          icon="trash-outline"
          color="closedText"
          accessibilityLabel={t('times.remove', { date: dateText })}
          onPress={onRemove}
        />
      </View>
      <FigureField
        name={`entries.${index}.open`}
        label={t('times.open')}
        placeholder={t('times.placeholder')}
      />
      <FigureField
        name={`entries.${index}.close`}
        label={t('times.close')}
        placeholder={t('times.placeholder')}
        hint={isOvernight ? t('times.nextDay') : lockingHint}
      />
      {isPickerOpen && (
        <DatePickerSheet
          date={date.value}
          today={today}
          onSelect={date.onChange}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
    paddingHorizontal: GUTTER,
    paddingTop: SPACING.md,
  },
  date: { flexShrink: 1 },
});
