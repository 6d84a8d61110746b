import { allowBlankField, createWallTimeFieldSchema } from '@/i18n/fieldSchemas';
import type { Locale } from '@/i18n/locale';
import { MINUTES_PER_DAY } from '@/time/durations';
import { countDaysBetween } from '@/time/localDate';

import type { ScheduleEntry } from '../calendarSchema';
import { createScheduleEntry, exceedsOvernightLimit, findOverlaps } from '../scheduleEntries';
import type { FieldReader } from './fieldReader';
import type { FiguresFormValues } from './formValues';

/** Ignores blank rows. At a lock, a row with no closing time is a single locking. */
export function readEntries(
  { entries, type }: FiguresFormValues,
  locale: Locale,
  { addError, readField }: FieldReader,
): ScheduleEntry[] {
  const t = locale.i18n.getFixedT(null, 'figures');
  const openSchema = createWallTimeFieldSchema(locale);
  const closeSchema = type === 'lock' ? allowBlankField(openSchema) : openSchema;
  const rows = entries.flatMap(({ date, open, close }, index) => {
    if (open.trim() === '' && close.trim() === '') return [];
    const openMin = readField(['entries', index, 'open'], openSchema, open);
    const closeMin = readField<number | null>(['entries', index, 'close'], closeSchema, close);
    if (openMin === undefined || closeMin === undefined) return [];
    const entry = createScheduleEntry(date, openMin, closeMin);
    if (openMin === MINUTES_PER_DAY) {
      addError(['entries', index, 'open'], t('times.opensAtMidnight'));
    } else if (closeMin === openMin || exceedsOvernightLimit(entry)) {
      addError(['entries', index, 'close'], t('times.closesTooEarly'));
    } else {
      return [{ ...entry, index }];
    }
    return [];
  });
  for (const [, later] of findOverlaps(rows)) {
    addError(['entries', later.index, 'open'], t('times.overlap'));
  }
  return rows
    .sort((a, b) => countDaysBetween(b.date, a.date) || a.openMin - b.openMin)
    .map(({ date, openMin, closeMin }) => ({ date, openMin, closeMin }));
}
