import { z } from 'zod';

import { convertFromMetres, convertToMetres } from './lengthUnits';
import type { Locale } from './locale';
import { parseDecimal } from './parseDecimal';
import { parseWallTime } from './parseWallTime';

export interface LengthRange {
  readonly minM: number;
  readonly maxM: number;
}

export interface NumberRange {
  readonly min: number;
  readonly max: number;
  /** Decimals of the limits in messages. */
  readonly digitCount: number;
  readonly unit: string;
}

/** Reads the text of a field as a number. Its issue messages are in the user's language. */
export type NumberFieldSchema = z.ZodType<number, string>;

/** One hundredth of a foot: a limit that was converted for display must still be accepted. */
const CONVERSION_TOLERANCE_FT = 0.01;

export function createNumberFieldSchema(locale: Locale, range: NumberRange): NumberFieldSchema {
  const { formatDecimal } = locale.formatter;
  const message = locale.i18n.t('field.outOfRange', {
    min: formatDecimal(range.min, range.digitCount),
    max: `${formatDecimal(range.max, range.digitCount)}\u00a0${range.unit}`,
  });
  return createDecimalSchema(locale).refine(
    (value) => value >= range.min && value <= range.max,
    message,
  );
}

/** Reads a length in the user's unit and outputs metres. */
export function createLengthFieldSchema(locale: Locale, range: LengthRange): NumberFieldSchema {
  const { lengthUnit } = locale.formatter;
  const tolerance = lengthUnit === 'ft' ? CONVERSION_TOLERANCE_FT : 0;
  const min = convertFromMetres(range.minM, lengthUnit) - tolerance;
  const max = convertFromMetres(range.maxM, lengthUnit) + tolerance;
  const message = locale.i18n.t('field.outOfRange', formatLengthLimits(locale, range));
  return createDecimalSchema(locale)
    .refine((value) => value >= min && value <= max, message)
    .transform((value) =>
      Math.min(Math.max(convertToMetres(value, lengthUnit), range.minM), range.maxM),
    );
}

/** Outputs minutes from local midnight. */
export function createWallTimeFieldSchema(locale: Locale): NumberFieldSchema {
  return createParsingSchema(locale, parseWallTime, locale.i18n.t('field.notTime'));
}

/** Outputs null for a blank field. */
export function allowBlankField(schema: NumberFieldSchema): z.ZodType<number | null, string> {
  return z
    .string()
    .transform((text) => (text.trim() === '' ? null : text))
    .pipe(schema.nullable());
}

/** "0.3 to 6.0 m". */
export function describeLengthRange(locale: Locale, range: LengthRange): string {
  return locale.i18n.t('field.range', formatLengthLimits(locale, range));
}

function formatLengthLimits(
  { formatter }: Locale,
  { minM, maxM }: LengthRange,
): { min: string; max: string } {
  return {
    min: minM === 0 ? '0' : formatter.formatLengthValue(minM, 'up'),
    max: formatter.formatLength(maxM, 'down'),
  };
}

function createDecimalSchema(locale: Locale): NumberFieldSchema {
  const example = locale.formatter.formatDecimal(1.5, 1);
  return createParsingSchema(locale, parseDecimal, locale.i18n.t('field.notNumber', { example }));
}

function createParsingSchema(
  locale: Locale,
  parseText: (text: string) => number | null,
  unreadableMessage: string,
): NumberFieldSchema {
  return z.string().transform((text, context) => {
    const value = parseText(text);
    if (value !== null) return value;
    const message = text.trim() === '' ? locale.i18n.t('field.required') : unreadableMessage;
    context.addIssue({ code: 'custom', message });
    return z.NEVER;
  });
}
