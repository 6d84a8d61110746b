import { z } from 'zod';

import { DRAUGHT_RANGE, type Boat } from '@/boat/boat';
import { createLengthFieldSchema } from '@/i18n/fieldSchemas';
import type { Locale } from '@/i18n/locale';

import type { DepthMeasurement } from '../anchorage';
import type { KeelSiteInput } from '../keelSite';
import {
  createBlankMeasurementValues,
  createMeasurementSchema,
  type MeasurementFormValues,
} from './measurementForm';

interface CalculatorFormValues extends MeasurementFormValues {
  draught: string;
}

interface Calculation extends DepthMeasurement {
  readonly draughtM: number;
}

/** Covers a draught that is typed to a tenth of a foot. */
const DRAUGHT_TOLERANCE_M = 0.035;

export function createCalculatorValues(
  { formatter }: Locale,
  boat: Boat,
  nowMs: number,
): CalculatorFormValues {
  return {
    ...createBlankMeasurementValues('chartedDepth', nowMs),
    draught: formatter.formatLengthInput(boat.keelDraughtM, 'up'),
  };
}

export function createCalculatorSchema(
  locale: Locale,
  nowMs: number,
): z.ZodType<Calculation, CalculatorFormValues> {
  return z
    .object({ draught: createLengthFieldSchema(locale, DRAUGHT_RANGE) })
    .transform(({ draught }) => ({ draughtM: draught }))
    .and(createMeasurementSchema(locale, nowMs, null));
}

/** An anchorage has no draught of its own: it takes the board only where that was typed. */
export function convertCalculation(
  { draughtM, ...measurement }: Calculation,
  referencePointId: string,
  { boardUpDraughtM }: Boat,
): KeelSiteInput {
  const isBoardUp =
    boardUpDraughtM !== null && Math.abs(draughtM - boardUpDraughtM) < DRAUGHT_TOLERANCE_M;
  return { ...measurement, referencePointId, draughtChoice: isBoardUp ? 'board' : 'keel' };
}
