import { z } from 'zod';

import { levelSchema } from '../levelSchema';

export const MAX_OFFSET_MIN = 360;

const offsetMinSchema = z.int().min(-MAX_OFFSET_MIN).max(MAX_OFFSET_MIN);
const coefficientSchema = z.int().min(20).max(120);
/** `HH:MM` on the harbour's clock; `24:00` is the end of the day. */
const wallTimeSchema = z.string().regex(/^(([01]\d|2[0-3]):[0-5]\d|24:00)$/, 'Expected HH:MM');
const monthDaySchema = z
  .string()
  .regex(/^(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])$/, 'Expected MM-DD');

const hoursSchema = z
  .tuple([wallTimeSchema, wallTimeSchema])
  .refine(([start, end]) => start < end, 'The start must be before the end; split at 24:00');

/** An omitted field selects every date. */
const dateSelectorShape = {
  /** First and last day, both included. The season may span New Year. */
  season: z.tuple([monthDaySchema, monthDaySchema]).optional(),
  /** Monday is 1 and Sunday is 7. */
  weekdays: z.array(z.int().min(1).max(7)).min(1).optional(),
};

const offsetsShape = { beforeHwMin: offsetMinSchema, afterHwMin: offsetMinSchema };
const gateHeightsShape = { openLevel: levelSchema, closeLevel: levelSchema };
/** The port whose high water the rule uses, when it is not the harbour's reference point. */
const highWaterPointShape = { highWaterPointId: z.string().min(1).optional() };

/** How long after a listed locking an outbound boat is let out. */
const outboundDelayShape = { outboundDelayMin: z.int().min(1).max(60).optional() };

const highWaterOffsetsSchema = z
  .strictObject({
    kind: z.literal('highWaterOffsets'),
    ...offsetsShape,
    ...highWaterPointShape,
    /** Replaces the offsets from `minCoefficient` upwards. */
    byCoefficient: z
      .array(z.strictObject({ minCoefficient: coefficientSchema, ...offsetsShape }))
      .min(1)
      .optional(),
  })
  .refine(
    (rule) =>
      [rule, ...(rule.byCoefficient ?? [])].every(
        (offsets) => offsets.beforeHwMin + offsets.afterHwMin > 0,
      ),
    'beforeHwMin + afterHwMin must be positive',
  );

const gateHeightsSchema = z.strictObject({
  kind: z.literal('gateHeights'),
  ...gateHeightsShape,
  /** Replaces the heights from `minCoefficient` upwards. */
  byCoefficient: z
    .array(z.strictObject({ minCoefficient: coefficientSchema, ...gateHeightsShape }))
    .min(1)
    .optional(),
});

const highWaterLockingsSchema = z.strictObject({
  kind: z.literal('highWaterLockings'),
  /** Negative before high water. */
  offsetsMin: z.array(offsetMinSchema).min(1),
  ...outboundDelayShape,
  ...highWaterPointShape,
});

const clockLockingsSchema = z.strictObject({
  kind: z.literal('clockLockings'),
  ...outboundDelayShape,
  schedules: z
    .array(z.strictObject({ ...dateSelectorShape, times: z.array(wallTimeSchema).min(1) }))
    .min(1),
});

const serviceHoursSchema = z.strictObject({
  kind: z.literal('serviceHours'),
  /** A date takes the union of every schedule that selects it. */
  schedules: z
    .array(z.strictObject({ ...dateSelectorShape, hours: z.array(hoursSchema).min(1) }))
    .min(1),
});

const levelBandSchema = z
  .strictObject({
    kind: z.literal('levelBand'),
    minLevel: levelSchema.optional(),
    maxLevel: levelSchema.optional(),
  })
  .refine((rule) => rule.minLevel ?? rule.maxLevel, 'minLevel or maxLevel is required');

export const ruleSchema = z.discriminatedUnion('kind', [
  highWaterOffsetsSchema,
  gateHeightsSchema,
  highWaterLockingsSchema,
  clockLockingsSchema,
  serviceHoursSchema,
  levelBandSchema,
  z.strictObject({ kind: z.literal('continuousService') }),
  z.strictObject({ kind: z.literal('daylight') }),
  z.strictObject({ kind: z.literal('minCoefficient'), minCoefficient: coefficientSchema }),
  /** Opens only on tides whose high water falls within `hours`. */
  z.strictObject({ kind: z.literal('highWaterHours'), hours: hoursSchema }),
  /** Both dates are included. */
  z.strictObject({ kind: z.literal('closure'), firstDate: z.iso.date(), lastDate: z.iso.date() }),
]);

export type Rule = z.infer<typeof ruleSchema>;
export type RuleOfKind<Kind extends Rule['kind']> = Extract<Rule, { kind: Kind }>;
