import { allowBlankField, createLengthFieldSchema } from '@/i18n/fieldSchemas';
import type { Locale } from '@/i18n/locale';

import type { Harbour, LevelField } from '../harbour';
import { LEVEL_RANGE, type Level } from '../levelSchema';
import { findTideRule } from '../ownFigures';
import type { OwnFigures } from '../ownFiguresSchema';
import { MAX_OFFSET_MIN, type Rule } from '../rules/ruleSchema';
import { getHighWaterPointId } from '../rules/ruleTraits';
import type { FieldReader } from './fieldReader';
import { listLevelFields, type FiguresFormValues } from './formValues';
import { parseOffsetMin, parsePhone } from './parseFields';
import { readEntries } from './readEntries';

interface ReadContext extends FieldReader {
  readonly locale: Locale;
  readonly harbour: Harbour | null;
  readonly datum: Level['datum'];
}

/** Reads only the fields that the form shows. A blank field keeps the record's value. */
export function readFigures(values: FiguresFormValues, context: ReadContext): OwnFigures {
  const entries = readEntries(values, context.locale, context);
  const figures: OwnFigures = {
    tideRule: readTideRule(values, context),
    scheduleEntries: entries.length > 0 ? entries : undefined,
    phone: readPhone(values.phone, context),
  };
  for (const field of listLevelFields(values.type, context.harbour)) {
    figures[field] = readLevel(values, field, context);
  }
  return figures;
}

function readLevel(
  values: FiguresFormValues,
  field: LevelField | 'gateOpen' | 'gateClose',
  { locale, datum, readField }: ReadContext,
): Level | undefined {
  const schema = createLengthFieldSchema(locale, LEVEL_RANGE);
  const fieldSchema = field === 'gateOpen' ? schema : allowBlankField(schema);
  const heightM = readField<number | null>([field], fieldSchema, values[field]);
  return typeof heightM === 'number' ? { heightM, datum } : undefined;
}

function readTideRule(values: FiguresFormValues, context: ReadContext): Rule | undefined {
  if (values.ruleChoice === 'recorded') return undefined;
  if (values.ruleChoice === 'gateHeights') {
    const openLevel = readLevel(values, 'gateOpen', context);
    const closeLevel = readLevel(values, 'gateClose', context);
    return openLevel && { kind: 'gateHeights', openLevel, closeLevel: closeLevel ?? openLevel };
  }
  const beforeHwMin = readOffset(values, 'beforeHw', context);
  const afterHwMin = readOffset(values, 'afterHw', context);
  if (beforeHwMin === undefined || afterHwMin === undefined) return undefined;
  if (beforeHwMin + afterHwMin === 0) {
    context.addError(['afterHw'], context.locale.i18n.getFixedT(null, 'figures')('rule.neverOpen'));
    return undefined;
  }
  const recordedRule = context.harbour && findTideRule(context.harbour.record);
  const highWaterPointId = recordedRule ? getHighWaterPointId(recordedRule) : undefined;
  return { kind: 'highWaterOffsets', beforeHwMin, afterHwMin, highWaterPointId };
}

function readOffset(
  values: FiguresFormValues,
  field: 'beforeHw' | 'afterHw',
  { locale, addError }: ReadContext,
): number | undefined {
  const offsetMin = parseOffsetMin(values[field]);
  if (offsetMin !== null && offsetMin <= MAX_OFFSET_MIN) return offsetMin;
  const t = locale.i18n.getFixedT(null, 'figures');
  addError([field], t('rule.notMinutes', { max: MAX_OFFSET_MIN }));
  return undefined;
}

function readPhone(text: string, { locale, addError }: ReadContext): string | undefined {
  if (text.trim() === '') return undefined;
  const phone = parsePhone(text);
  if (phone === null) addError(['phone'], locale.i18n.getFixedT(null, 'figures')('phone.invalid'));
  return phone ?? undefined;
}
