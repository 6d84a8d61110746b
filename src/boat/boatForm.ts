import { z } from 'zod';

import { createLengthFieldSchema, type NumberFieldSchema } from '@/i18n/fieldSchemas';
import { convertToMetres, type LengthUnit } from '@/i18n/lengthUnits';
import type { Formatter, Locale } from '@/i18n/locale';
import { parseDecimal } from '@/i18n/parseDecimal';

import {
  DEFAULT_MARGIN_M,
  DRAUGHT_RANGE,
  hasValidBoardDraught,
  MARGIN_RANGE,
  type Boat,
} from './boat';

/** Lengths are text in the user's unit. */
export interface BoatFormValues {
  keelDraught: string;
  margin: string;
  hasBoard: boolean;
  boardUpDraught: string;
}

/** Without a `boat`, the keel draught is empty: a preset one could be accepted unread. */
export function createBoatFormValues({ formatter }: Locale, boat: Boat | null): BoatFormValues {
  const formatField = (valueM: number | null | undefined): string =>
    typeof valueM === 'number' ? formatter.formatLengthInput(valueM, 'up') : '';
  return {
    keelDraught: formatField(boat?.keelDraughtM),
    margin: formatField(boat?.marginM ?? DEFAULT_MARGIN_M),
    hasBoard: typeof boat?.boardUpDraughtM === 'number',
    boardUpDraught: formatField(boat?.boardUpDraughtM),
  };
}

/** Rewrites lengths typed in `sourceUnit` in the unit of `formatter`. Unreadable text is kept. */
export function convertBoatFormValues(
  values: BoatFormValues,
  sourceUnit: LengthUnit,
  formatter: Formatter,
): BoatFormValues {
  function convertText(text: string): string {
    const value = parseDecimal(text);
    // Rounding up would add a centimetre on each switch there and back.
    return value === null
      ? text
      : formatter.formatLengthInput(convertToMetres(value, sourceUnit), 'nearest');
  }
  return {
    keelDraught: convertText(values.keelDraught),
    margin: convertText(values.margin),
    hasBoard: values.hasBoard,
    boardUpDraught: convertText(values.boardUpDraught),
  };
}

export function createBoatFormSchema(
  locale: Locale,
  savedBoat: Boat | null,
): z.ZodType<Boat, BoatFormValues> {
  const t = locale.i18n.getFixedT(null, 'boat');
  const draughtSchema = createLengthFieldSchema(locale, DRAUGHT_RANGE);
  const keelSchema = z.string().trim().min(1, t('keelRequired')).pipe(draughtSchema);
  const marginSchema = createLengthFieldSchema(locale, MARGIN_RANGE);
  const initialValues = createBoatFormValues(locale, savedBoat);

  // Fields are read in one transform, so that every invalid field is reported at once.
  return z.custom<BoatFormValues>().transform((values, context) => {
    function readLengthM(
      name: Exclude<keyof BoatFormValues, 'hasBoard'>,
      schema: NumberFieldSchema,
      initialM: number | null | undefined,
    ): number {
      // An untouched field keeps its exact value, which its text in feet only approximates.
      if (typeof initialM === 'number' && values[name] === initialValues[name]) return initialM;
      const result = schema.safeParse(values[name]);
      if (result.success) return result.data;
      context.addIssue({ code: 'custom', path: [name], message: result.error.issues[0].message });
      return NaN;
    }

    const boat: Boat = {
      keelDraughtM: readLengthM('keelDraught', keelSchema, savedBoat?.keelDraughtM),
      marginM: readLengthM('margin', marginSchema, savedBoat?.marginM ?? DEFAULT_MARGIN_M),
      boardUpDraughtM: values.hasBoard
        ? readLengthM('boardUpDraught', draughtSchema, savedBoat?.boardUpDraughtM)
        : null,
    };
    const areDraughtsReadable = ![boat.keelDraughtM, boat.boardUpDraughtM].includes(NaN);
    if (areDraughtsReadable && !hasValidBoardDraught(boat)) {
      const keel = locale.formatter.formatExactLength(boat.keelDraughtM, 'up');
      const message = t('boardTooDeep', { keel });
      context.addIssue({ code: 'custom', path: ['boardUpDraught'], message });
    }
    return boat;
  });
}
