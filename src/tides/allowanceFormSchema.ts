import { z } from 'zod';

import { createLengthFieldSchema, createNumberFieldSchema } from '@/i18n/fieldSchemas';
import type { Formatter, Locale } from '@/i18n/locale';

import type { AllowanceReading } from './allowance';

export const PRESSURE_RANGE = { min: 920, max: 1070, digitCount: 0, unit: 'hPa' };
export const GAUGE_DIFFERENCE_RANGE = { minM: 0, maxM: 2 };

export interface AllowanceFormValues {
  source: AllowanceReading['source'];
  pressureHpa: string;
  belowPredictionM: string;
}

/** Only the field of the chosen source is read. */
export function createAllowanceFormSchema(
  locale: Locale,
): z.ZodType<AllowanceReading, AllowanceFormValues> {
  return z.discriminatedUnion('source', [
    z.object({
      source: z.literal('barometer'),
      pressureHpa: createNumberFieldSchema(locale, PRESSURE_RANGE),
      belowPredictionM: z.string(),
    }),
    z.object({
      source: z.literal('gauge'),
      pressureHpa: z.string(),
      belowPredictionM: createLengthFieldSchema(locale, GAUGE_DIFFERENCE_RANGE),
    }),
  ]);
}

export function createAllowanceFormValues(
  formatter: Formatter,
  reading: AllowanceReading | null,
): AllowanceFormValues {
  return {
    source: reading?.source ?? 'barometer',
    pressureHpa:
      reading?.source === 'barometer'
        ? formatter.formatDecimal(Math.ceil(reading.pressureHpa), 0)
        : '',
    belowPredictionM:
      reading?.source === 'gauge'
        ? formatter.formatLengthInput(reading.belowPredictionM, 'up')
        : '',
  };
}
