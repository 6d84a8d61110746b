import type { ScheduleEntry } from './calendarSchema';
import { LEVEL_FIELDS, type Harbour, type HarbourCalendar } from './harbour';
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
  /** The calendar's entries, at that time, for the dates that the user gave times for. */
  readonly baseEntries: readonly ScheduleEntry[];
  readonly isOwnHarbour: boolean;
}

export type OwnHarbourIdentity = Pick<
  HarbourRecord,
  'name' | 'region' | 'type' | 'lat' | 'lon' | 'referencePointId'
>;

export function createOwnRecord(id: string, identity: OwnHarbourIdentity): HarbourRecord {
  return { ...identity, id, confidence: 'unsourced', sources: [] };
}

export function createOwnEntry(
  { record, origin, calendar }: Pick<Harbour, 'record' | 'origin' | 'calendar'>,
  figures: OwnFigures,
): OwnEntry {
  return {
    figures,
    baseRecord: record,
    baseEntries: listOverriddenEntries(figures, calendar),
    isOwnHarbour: origin === 'own',
  };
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
  { figures, baseRecord, baseEntries }: OwnEntry,
  record: HarbourRecord,
  calendar: HarbourCalendar | null,
): OwnField[] {
  function listVersions(field: OwnField): [unknown, unknown] {
    if (field === 'scheduleEntries') return [baseEntries, listOverriddenEntries(figures, calendar)];
    if (field === 'tideRule') return [findTideRule(baseRecord), findTideRule(record)];
    return [baseRecord[field], record[field]];
  }

  return OWN_FIELDS.filter((field) => {
    // Both versions passed through one schema, so equal values have the same key order.
    const [before, after] = listVersions(field).map((value) => JSON.stringify(value));
    return figures[field] !== undefined && before !== after;
  });
}

export function findTideRule(record: HarbourRecord): Rule | undefined {
  return record.rules?.find(isTideRule);
}

function listOverriddenEntries(
  { scheduleEntries = [] }: OwnFigures,
  calendar: HarbourCalendar | null,
): ScheduleEntry[] {
  const dates = new Set(scheduleEntries.map(({ date }) => date));
  return [...dates].flatMap((date) => calendar?.listEntries(date) ?? []);
}
