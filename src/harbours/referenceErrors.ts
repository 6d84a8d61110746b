import type { Calendar } from './calendarSchema';
import type { HarbourRecord } from './harbourSchema';
import { listLevels, type DatumReference } from './resolveHarbour';
import { getHighWaterPointId } from './rules/ruleTraits';

/** Checks what a schema cannot see in one record. Returns one message for each fault. */
export function findReferenceErrors(
  records: readonly HarbourRecord[],
  calendars: readonly Calendar[],
  referencePoints: readonly (DatumReference & { readonly id: string })[],
): string[] {
  const pointsById = new Map(referencePoints.map((point) => [point.id, point]));
  const harbourIds = records.map((record) => record.id);
  const calendarIds = calendars.map((calendar) => calendar.harbourId);
  return [
    ...findDuplicates(harbourIds).map((id) => `Duplicate harbour id "${id}"`),
    ...findDuplicates(calendarIds).map((id) => `Duplicate calendar for harbourId "${id}"`),
    ...calendarIds
      .filter((id) => !harbourIds.includes(id))
      .map((id) => `Calendar has unknown harbourId "${id}"`),
    ...records.flatMap((record) =>
      findPointErrors(record, pointsById).map((message) => `Harbour "${record.id}": ${message}`),
    ),
  ];
}

function findPointErrors(
  record: HarbourRecord,
  pointsById: ReadonlyMap<string, DatumReference>,
): string[] {
  const { referencePointId, rules = [] } = record;
  const errors = [referencePointId, ...rules.map(getHighWaterPointId)]
    .filter((id) => id && !pointsById.has(id))
    .map((id) => `unknown reference point "${id}"`);
  const point = referencePointId === null ? undefined : pointsById.get(referencePointId);
  const landLevel = listLevels(record).find((level) => level.datum !== 'CD');
  if (point && landLevel && (point.napAboveDatumM ?? null) === null) {
    errors.push(
      `cannot convert datum ${landLevel.datum}: "${referencePointId}" has no napAboveDatumM`,
    );
  }
  return errors;
}

function findDuplicates(ids: readonly string[]): string[] {
  return [...new Set(ids.filter((id, index) => ids.indexOf(id) !== index))];
}
