import { z } from 'zod';

import { createLengthFieldSchema, type LengthRange } from '@/i18n/fieldSchemas';
import type { Locale } from '@/i18n/locale';

import {
  CHART_SOURCES,
  DEPTH_RANGE,
  hasSounderOffset,
  SOUNDER_OFFSET_RANGE,
  type DepthMeasurement,
  type DepthSource,
} from '../anchorage';

/** The fields that the editor and the calculator share. Lengths are text in the user's unit. */
export interface MeasurementFormValues {
  depthSource: DepthSource;
  depth: string;
  sounderOffset: string;
  measuredAtMs: number;
  /** Until the user sets the time, it is the minute at which the depth was last typed. */
  isTimeFixed: boolean;
}

/** Above the rounding of a field in feet, and below the smallest edit of one in metres. */
const UNCHANGED_TOLERANCE_M = 0.002;

export function createBlankMeasurementValues(
  depthSource: DepthSource,
  nowMs: number,
): MeasurementFormValues {
  return { depthSource, depth: '', sounderOffset: '', measuredAtMs: nowMs, isTimeFixed: false };
}

export function createMeasurementValues(
  { formatter }: Locale,
  { depthSource, measuredDepthM, sounderOffsetM, measuredAt }: DepthMeasurement,
): MeasurementFormValues {
  return {
    depthSource,
    depth: formatter.formatLengthInput(measuredDepthM, 'nearest'),
    sounderOffset: hasSounderOffset(depthSource)
      ? formatter.formatLengthInput(sounderOffsetM, 'nearest')
      : '',
    measuredAtMs: Date.parse(measuredAt),
    isTimeFixed: true,
  };
}

/** An untouched length keeps its value in `saved`, which its text in feet only approximates. */
export function createMeasurementSchema(
  locale: Locale,
  nowMs: number,
  saved: DepthMeasurement | null,
): z.ZodType<DepthMeasurement, MeasurementFormValues> {
  function createLengthSchema(range: LengthRange, savedM = NaN): z.ZodType<number, string> {
    return createLengthFieldSchema(locale, range).transform((valueM) =>
      Math.abs(valueM - savedM) < UNCHANGED_TOLERANCE_M ? savedM : valueM,
    );
  }

  const charted = z.object({
    depthSource: z.enum(CHART_SOURCES),
    depth: createLengthSchema(DEPTH_RANGE, saved?.measuredDepthM),
    sounderOffset: z.string().transform(() => 0),
    measuredAtMs: z.number(),
    isTimeFixed: z.boolean(),
  });
  const fromSurface = charted.extend({
    depthSource: z.literal('surface'),
    measuredAtMs: z.number().max(nowMs, locale.i18n.getFixedT(null, 'anchorages')('depth.future')),
  });
  const fromSounder = fromSurface.extend({
    depthSource: z.enum(['transducer', 'keel']),
    sounderOffset: createLengthSchema(SOUNDER_OFFSET_RANGE, saved?.sounderOffsetM),
  });
  return z
    .discriminatedUnion('depthSource', [charted, fromSurface, fromSounder])
    .transform(({ depthSource, depth, sounderOffset, measuredAtMs }) => ({
      depthSource,
      measuredDepthM: depth,
      sounderOffsetM: sounderOffset,
      measuredAt: new Date(measuredAtMs).toISOString(),
    }));
}
