import { z } from 'zod';

import { DRAUGHT_CHOICES } from '@/boat/boat';

import {
  DEPTH_RANGE,
  DEPTH_SOURCES,
  MAX_NAME_LENGTH,
  SOUNDER_OFFSET_RANGE,
  type AnchorageRecord,
} from './anchorage';

const idSchema = z.string().min(1).max(64);

/** The fixed precision makes string order equal to time order. */
const timestampSchema = z.iso.datetime({ precision: 3 });

export const anchorageNameSchema = z
  .string()
  .min(1)
  .refine((name) => [...name].length <= MAX_NAME_LENGTH);

export const sounderOffsetSchema = z
  .number()
  .min(SOUNDER_OFFSET_RANGE.minM)
  .max(SOUNDER_OFFSET_RANGE.maxM);

export const positionSchema = z.object({
  lat: z.number().min(-90).max(90),
  lon: z.number().min(-180).max(180),
});

export const measurementSchema = z.object({
  depthSource: z.enum(DEPTH_SOURCES),
  measuredDepthM: z.number().min(DEPTH_RANGE.minM).max(DEPTH_RANGE.maxM),
  sounderOffsetM: sounderOffsetSchema,
  measuredAt: timestampSchema,
});

/** Parsing also fixes the key order, so equal records have equal JSON. */
export const anchorageRecordSchema: z.ZodType<AnchorageRecord> = z.discriminatedUnion('deleted', [
  z.strictObject({
    id: idSchema,
    name: anchorageNameSchema,
    ...positionSchema.shape,
    referencePointId: z.string().min(1),
    ...measurementSchema.shape,
    bottomBelowDatumM: z.number(),
    draughtChoice: z.enum(DRAUGHT_CHOICES),
    createdAt: timestampSchema,
    updatedAt: timestampSchema,
    deleted: z.literal(false),
  }),
  z.strictObject({ id: idSchema, updatedAt: timestampSchema, deleted: z.literal(true) }),
]);
