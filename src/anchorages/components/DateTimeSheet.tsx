import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { createWallTimeFieldSchema } from '@/i18n/fieldSchemas';
import { useLocale } from '@/i18n/hooks/useLocale';
import { parseWallTime } from '@/i18n/parseWallTime';
import { useNowMs } from '@/time/hooks/useClock';
import {
  convertWallTime,
  getLocalDate,
  getWallMinute,
  getZoneAbbreviation,
  isRepeatedWallTime,
  type Disambiguation,
} from '@/time/zones';
import { Button } from '@/ui/components/Button';
import { DayCell } from '@/ui/components/calendar/DayCell';
import { MonthCalendar } from '@/ui/components/calendar/MonthCalendar';
import { IconButton } from '@/ui/components/IconButton';
import { ModalSheet } from '@/ui/components/ModalSheet';
import { Section } from '@/ui/components/Section';
import { SegmentedControl } from '@/ui/components/SegmentedControl';
import { TextField } from '@/ui/components/TextField';

interface DateTimeSheetProps {
  readonly timeMs: number;
  readonly timeZone: string;
  /** Null means now. */
  onSelect(timeMs: number | null): void;
  /** Also called after `onSelect`. */
  onClose(): void;
}

const DISAMBIGUATIONS = ['earlier', 'later'] as const;

export function DateTimeSheet({
  timeMs,
  timeZone,
  onSelect,
  onClose,
}: DateTimeSheetProps): ReactElement {
  const { t } = useTranslation(['anchorages', 'common']);
  const locale = useLocale();
  const { formatWallTime, getZoneLabel } = locale.formatter;
  const today = getLocalDate(useNowMs(), timeZone);
  const [date, setDate] = useState(getLocalDate(timeMs, timeZone));
  const [month, setMonth] = useState(date);
  const [disambiguation, setDisambiguation] = useState<Disambiguation>(
    convertWallTime(date, getWallMinute(timeMs, timeZone), timeZone) < timeMs ? 'later' : 'earlier',
  );
  const { control, handleSubmit } = useForm({
    defaultValues: { time: formatWallTime(timeMs, timeZone) },
    resolver: zodResolver(z.object({ time: createWallTimeFieldSchema(locale) })),
  });
  const wallMinute = parseWallTime(useWatch({ control, name: 'time' })) ?? 0;
  const typedMs = convertWallTime(date, wallMinute, timeZone, disambiguation);
  const zone = getZoneLabel(typedMs, timeZone);

  function selectTime(selectedMs: number | null): void {
    onSelect(selectedMs);
    onClose();
  }

  return (
    <ModalSheet
      title={t('moment.title')}
      onClose={onClose}
      trailing={
        <IconButton
          icon="checkmark"
          background="primary"
          color="onPrimary"
          accessibilityLabel={t('common:action.done')}
          onPress={handleSubmit(() => selectTime(typedMs))}
        />
      }
    >
      <Section>
        <TextField
          control={control}
          name="time"
          label={t('moment.time')}
          hint={zone === null ? undefined : t('common:timesInZone', { zone })}
          keyboardType="numbers-and-punctuation"
          isShort
        />
      </Section>
      {isRepeatedWallTime(typedMs, timeZone) && (
        <SegmentedControl
          options={DISAMBIGUATIONS.map((value) => ({
            value,
            label: getZoneAbbreviation(
              convertWallTime(date, wallMinute, timeZone, value),
              timeZone,
            ),
          }))}
          value={disambiguation}
          onChange={setDisambiguation}
        />
      )}
      <MonthCalendar
        month={month}
        selectedDate={date}
        today={today}
        onMonthChange={setMonth}
        onSelect={setDate}
        renderDay={(day) => <DayCell {...day} />}
      />
      <Button label={t('common:now')} variant="tonal" onPress={() => selectTime(null)} />
    </ModalSheet>
  );
}
