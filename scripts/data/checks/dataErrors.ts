import { findReferenceErrors } from '@/harbours/referenceErrors';
import { resolveHarbour } from '@/harbours/resolveHarbour';
import { createTideCatalogue } from '@/tides/catalogue';
import type { DataBundle } from '@/updates/dataBundle';

import { findLevelErrors } from './levelErrors';
import { findOpeningErrors } from './openingErrors';
import { findPositionErrors } from './positionErrors';
import { findSourceErrors } from './sourceErrors';

/** Returns one message for each fault in a bundle that has passed its schemas. */
export function findDataErrors(bundle: DataBundle): string[] {
  const records = bundle['harbours.json'];
  const points = bundle['reference-points.json'];
  const referenceErrors = findReferenceErrors(records, bundle['calendars.json'], points);
  // The remaining checks compute tides, which needs every reference to resolve.
  if (referenceErrors.length > 0) return referenceErrors;

  const catalogue = createTideCatalogue(points);
  return records.flatMap((record) => {
    const harbour = resolveHarbour({ record }, catalogue.getPoint);
    return [
      ...findSourceErrors(record),
      ...findPositionErrors(record, catalogue),
      ...findLevelErrors(harbour, catalogue),
      ...findOpeningErrors(harbour, catalogue),
    ].map((message) => `Harbour "${record.id}": ${message}`);
  });
}
