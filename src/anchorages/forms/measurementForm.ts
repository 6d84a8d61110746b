import { z } from 'zod';

import { createLengthFieldSchema, type LengthRange } from '@/i18n/fieldSchemas';
import type { Locale } from '@/i18n/locale';

import {
  CHART_SOURCES,
  DEPTH_RANGE,
  hasSounderOffset,
  isSounding,
  SOUNDER_OFFSET_RANGE,
  type DepthMeasurement,
  type DepthSource,
} from '../anchorage';

/**
 * Where `measuredAtMs` comes from. `typed`: the minute at which the depth was last typed.
 * `unconfirmed`: the saved time of a sounding whose depth has since been edited.
 */
const TIME_SOURCES = ['typed', 'chosen', 'saved', 'unconfirmed'] as const;

/** The fields that the editor and the calculator share. Lengths are text in the user's unit. */
export interface MeasurementFormValues {
  depthSource: DepthSource;
  depth: string;
  sounderOffset: string;
  measuredAtMs: number;
  timeSource: (typeof TIME_SOURCES)[number];
}

/** Above the rounding of a field in feet, and below the smallest edit of one in metres. */
const UNCHANGED_TOLERANCE_M = 0.002;

export function createBlankMeasurementValues(
  depthSource: DepthSource,
  nowMs: number,
): MeasurementFormValues {
  return { depthSource, depth: '', sounderOffset: '', measuredAtMs: nowMs, timeSource: 'typed' };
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
    timeSource: isSounding(depthSource) ? 'saved' : 'typed',
  };
}

/** An untouched length keeps its value in `saved`, which its text in feet only approximates. */
export function createMeasurementSchema(
  locale: Locale,
  nowMs: number,
  saved: DepthMeasurement | null,
): z.ZodType<DepthMeasurement, MeasurementFormValues> {
  const t = locale.i18n.getFixedT(null, 'anchorages');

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
    timeSource: z.enum(TIME_SOURCES),
  });
  const fromSurface = charted.extend({
    depthSource: z.literal('surface'),
    measuredAtMs: z.number().max(nowMs, t('depth.future')),
    timeSource: z.enum(TIME_SOURCES).exclude(['unconfirmed'], t('depth.timeRequired')),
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
