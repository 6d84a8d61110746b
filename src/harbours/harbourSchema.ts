import { z } from 'zod';

import { REGIONS } from '@/geo/regions';

import { levelSchema } from './levelSchema';
import { ruleSchema } from './rules/ruleSchema';

export const HARBOUR_TYPES = ['lock', 'gate', 'sill', 'drying'] as const;

export type HarbourType = (typeof HARBOUR_TYPES)[number];

export const harbourIdSchema = z.string().regex(/^[a-z0-9]+(-[a-z0-9]+)*$/);

const textSchema = z.string().trim().min(1);

const sourceSchema = z.strictObject({
  publisher: textSchema,
  url: z.url({ protocol: /^https?$/ }),
  /** Omitted when the source is undated. */
  year: z.int().min(1900).max(2100).optional(),
  fields: z
    .array(
      z.enum([
        'type',
        'position',
        'sillLevel',
        'approachLevel',
        'bottomLevel',
        'maxDraughtM',
        'rules',
        'noticeHours',
        'noTimesReason',
        'phone',
        'vhfChannel',
        'note',
      ]),
    )
    .min(1),
});

export const harbourRecordSchema = z
  .strictObject({
    id: harbourIdSchema,
    name: textSchema,
    /** For chart labels and widgets, when `name` is long. */
    shortName: textSchema.max(24).optional(),
    /** The stretch of coast, for cluster labels. */
    area: textSchema.max(24).optional(),
    region: z.enum(REGIONS),
    type: z.enum(HARBOUR_TYPES),
    lat: z.number().min(42).max(56),
    lon: z.number().min(-6).max(8),
    /** Null when no reference point is on the same water. */
    referencePointId: z.string().min(1).nullable(),
    sillLevel: levelSchema.optional(),
    /** The shallowest point of the channel outside. */
    approachLevel: levelSchema.optional(),
    /** The berths of a drying harbour. The user's berth offset applies to it. */
    bottomLevel: levelSchema.optional(),
    maxDraughtM: z.number().min(0.3).max(20).optional(),
    /** The harbour is open when all of its rules allow it. */
    rules: z.array(ruleSchema).min(1).optional(),
    /** Passage must be requested this long ahead; 0 is on request with no stated notice. */
    noticeHours: z.number().min(0).max(168).optional(),
    /** Suppresses computed times whatever the other fields hold. */
    noTimesReason: z
      .enum(['closedToYachts', 'outOfService', 'notTidal', 'byArrangement', 'noData'])
      .optional(),
    /** E.164. */
    phone: z
      .string()
      .regex(/^\+[1-9]\d{7,14}$/)
      .optional(),
    vhfChannel: z.int().min(1).max(88).optional(),
    /** The grade of the weakest source of a level or rule. */
    confidence: z.enum(['official', 'guide', 'informal', 'unsourced']),
    sources: z.array(sourceSchema),
    /** For maintainers: conflicts between sources and how a value was derived. Never shown. */
    remarks: textSchema.optional(),
    /** Only what affects safety. */
    note: z.strictObject({ en: textSchema, fr: textSchema, nl: textSchema }).optional(),
  })
  .refine(({ rules = [] }) => new Set(rules.map((rule) => rule.kind)).size === rules.length, {
    path: ['rules'],
    message: 'Each kind of rule may occur once',
  });

export type HarbourRecord = z.infer<typeof harbourRecordSchema>;
