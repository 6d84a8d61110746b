import { computeDistanceToWaterM, MAX_PIN_DISTANCE_TO_WATER_M } from '@/coastline/waterDistance';
import { computeDistanceNm } from '@/geo/position';
import type { HarbourRecord } from '@/harbours/harbourSchema';
import type { TideCatalogue } from '@/tides/catalogue';

/** Catches a mistyped id. It cannot tell whether a nearer point is on the same water. */
const MAX_REFERENCE_POINT_DISTANCE_NM = 11;

export function findPositionErrors(record: HarbourRecord, catalogue: TideCatalogue): string[] {
  const errors: string[] = [];
  if (computeDistanceToWaterM(record) > MAX_PIN_DISTANCE_TO_WATER_M) {
    errors.push(
      `position ${record.lat}, ${record.lon} is over ${MAX_PIN_DISTANCE_TO_WATER_M} m from water`,
    );
  }
  const point = record.referencePointId && catalogue.getPoint(record.referencePointId);
  if (point && computeDistanceNm(record, point) > MAX_REFERENCE_POINT_DISTANCE_NM) {
    errors.push(`reference point "${point.id}" is over ${MAX_REFERENCE_POINT_DISTANCE_NM} NM away`);
  }
  return errors;
}
