import { LEVEL_FIELDS } from './harbour';
import type { HarbourRecord } from './harbourSchema';
import { OWN_FIELDS, type OwnField, type OwnFigures } from './ownFiguresSchema';
import type { Rule } from './rules/ruleSchema';
import { isTideRule } from './rules/ruleTraits';

/** One stored row of the user's. */
export interface OwnEntry {
  readonly figures: OwnFigures;
  /**
   * The record as it was when the user saved. It reveals what an update changed, and stands in
   * for a record that an update removed. For a harbour of the user's it is the only record.
   */
  readonly baseRecord: HarbourRecord;
  readonly isOwnHarbour: boolean;
}

export function applyOwnFigures(record: HarbourRecord, figures: OwnFigures): HarbourRecord {
  const merged = {
    ...record,
    phone: figures.phone ?? record.phone,
    referencePointId: figures.referencePointId ?? record.referencePointId,
  };
  for (const field of LEVEL_FIELDS) merged[field] = figures[field] ?? record[field];
  if (figures.tideRule) {
    const otherRules = record.rules?.filter((rule) => !isTideRule(rule)) ?? [];
    merged.rules = [figures.tideRule, ...otherRules];
  }
  return merged;
}

export function findUpdatedFields(
  { figures, baseRecord }: OwnEntry,
  record: HarbourRecord,
): OwnField[] {
  return OWN_FIELDS.filter(
    (field) =>
      figures[field] !== undefined &&
      serializeField(baseRecord, field) !== serializeField(record, field),
  );
}

export function findTideRule(record: HarbourRecord): Rule | undefined {
  return record.rules?.find(isTideRule);
}

/** Records have passed through the same schema, so equal values have the same key order. */
function serializeField(record: HarbourRecord, field: OwnField): string | undefined {
  if (field === 'scheduleEntries') return undefined;
  return JSON.stringify(field === 'tideRule' ? findTideRule(record) : record[field]);
}
