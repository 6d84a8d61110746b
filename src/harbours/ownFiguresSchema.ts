import { z } from 'zod';

import { scheduleEntrySchema } from './calendarSchema';
import { levelSchema } from './levelSchema';
import { ruleSchema } from './rules/ruleSchema';

/** What the user entered for one harbour. An omitted field keeps the record's value. */
export const ownFiguresSchema = z.strictObject({
  sillLevel: levelSchema.optional(),
  approachLevel: levelSchema.optional(),
  bottomLevel: levelSchema.optional(),
  /** Gate heights or offsets. Replaces the record's tide rule; its other rules still apply. */
  tideRule: ruleSchema.optional(),
  /** Each date that occurs here takes only these entries. */
  scheduleEntries: z.array(scheduleEntrySchema).min(1).optional(),
  /** Digits, with an optional leading plus. */
  phone: z
    .string()
    .regex(/^\+?\d+$/)
    .optional(),
  referencePointId: z.string().optional(),
});

export type OwnFigures = z.infer<typeof ownFiguresSchema>;
export type OwnField = keyof OwnFigures;

export const OWN_FIELDS = ownFiguresSchema.keyof().options;
