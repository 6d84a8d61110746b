import { createTideCatalogue } from '@/tides/catalogue';

import { findDataErrors } from './checks/dataErrors';
import { computeCoverage } from './coverage';
import { loadHarbours } from './loadHarbours';
import { readDataBundle } from './readDataDirectory';

try {
  const bundle = readDataBundle();
  const errors = findDataErrors(bundle);
  if (errors.length > 0) throw new Error(errors.join('\n'));
  const catalogue = createTideCatalogue(bundle['reference-points.json']);
  console.table(computeCoverage(loadHarbours(catalogue)));
} catch (error) {
  console.error((error as Error).message);
  process.exitCode = 1;
}
