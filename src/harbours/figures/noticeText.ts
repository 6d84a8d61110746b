import type { Locale } from '@/i18n/locale';

import type { Harbour } from '../harbour';
import { findTideRule } from '../ownFigures';
import { OWN_FIELDS, type OwnField } from '../ownFiguresSchema';
import { describeLevel, describeRule, type GetPointName } from '../ruleText';

/** "sill level, telephone number". */
export function describeOwnFields(locale: Locale, { ownFigures }: Harbour): string {
  const t = locale.i18n.getFixedT(null, 'figures');
  const fields = OWN_FIELDS.filter((field) => ownFigures[field] !== undefined);
  return fields.map((field) => t(`field.${field}`)).join(', ');
}

/** One line for each overridden figure that an update changed, with its new value. */
export function describeUpdates(
  locale: Locale,
  harbour: Harbour,
  getPointName: GetPointName,
): string {
  const t = locale.i18n.getFixedT(null, 'figures');
  return harbour.updatedFields
    .map((field) => {
      if (field === 'scheduleEntries') return t('notice.updatedTimes');
      const value = describeRecordedValue(locale, harbour, field, getPointName);
      return value
        ? t('notice.updatedValue', { field: t(`field.${field}`), value })
        : t('notice.withdrawnValue', { field: t(`field.${field}`) });
    })
    .join('\n');
}

export function describeRecordedValue(
  locale: Locale,
  { record }: Harbour,
  field: Exclude<OwnField, 'scheduleEntries'>,
  getPointName: GetPointName,
): string | undefined {
  switch (field) {
    case 'phone':
      return record.phone;
    case 'referencePointId':
      return record.referencePointId === null ? undefined : getPointName(record.referencePointId);
    case 'tideRule': {
      const rule = findTideRule(record);
      return rule && describeRule(locale, rule, getPointName);
    }
    default: {
      const level = record[field];
      return level && describeLevel(locale, level);
    }
  }
}
