import { parseArgs } from 'node:util';

import { readReferencePoints, REFERENCE_POINT_DIRECTORY } from '../data/readReferencePoints';
import { checkAccuracy } from './checkAccuracy';
import { writeReferencePoint } from './writeReferencePoint';

const USAGE = 'Usage: npm run data:check-accuracy -- <directory> [--dry-run]';

function runCommand(): void {
  const { values, positionals } = parseArgs({
    options: { 'dry-run': { type: 'boolean', default: false } },
    allowPositionals: true,
  });
  if (positionals.length !== 1) throw new Error(USAGE);
  const { csv, checkedRecords, coefficients } = checkAccuracy(
    positionals[0],
    readReferencePoints(),
  );
  console.log(csv);
  if (coefficients) {
    const { count, exactCount, maxDifference } = coefficients;
    console.error(
      `Coefficients: ${exactCount} of ${count} exact, largest difference ${maxDifference}`,
    );
  }
  if (values['dry-run']) return;
  checkedRecords.forEach((record) => writeReferencePoint(REFERENCE_POINT_DIRECTORY, record));
  console.error(`Wrote the accuracy of ${checkedRecords.length} reference points`);
}

try {
  runCommand();
} catch (error) {
  console.error((error as Error).message);
  process.exitCode = 1;
}
