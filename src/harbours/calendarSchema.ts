import { z } from 'zod';

import { MINUTES_PER_DAY } from '@/time/durations';

import { harbourIdSchema } from './harbourSchema';

/** Wall-clock minutes from the midnight that starts `date`. */
export const scheduleEntrySchema = z
  .strictObject({
    date: z.iso.date(),
    openMin: z
      .int()
      .min(0)
      .max(MINUTES_PER_DAY - 1),
    /** Above 1440 on the next day. Null for a single locking at `openMin`. */
    closeMin: z
      .int()
      .max(2 * MINUTES_PER_DAY)
      .nullable(),
  })
  .refine((entry) => entry.closeMin === null || entry.closeMin > entry.openMin, {
    path: ['closeMin'],
    message: 'closeMin must be after openMin',
  });

/** A date from `firstDate` to `lastDate` with no entry is closed all day. */
export const calendarSchema = z
  .strictObject({
    harbourId: harbourIdSchema,
    firstDate: z.iso.date(),
    lastDate: z.iso.date(),
    entries: z.array(scheduleEntrySchema),
  })
  .refine(({ firstDate, lastDate }) => firstDate <= lastDate, {
    path: ['lastDate'],
    message: 'lastDate must not be before firstDate',
  })
  .refine(
    ({ firstDate, lastDate, entries }) =>
      entries.every(({ date }) => date >= firstDate && date <= lastDate),
    { path: ['entries'], message: 'Every entry must lie between firstDate and lastDate' },
  );

export type ScheduleEntry = z.infer<typeof scheduleEntrySchema>;
export type Calendar = z.infer<typeof calendarSchema>;
