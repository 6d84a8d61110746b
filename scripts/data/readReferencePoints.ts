import path from 'node:path';

import { referencePointSchema, type ReferencePointRecord } from '@/tides/referencePointSchema';

import { PROJECT_DIRECTORY } from '../projectPaths';
import { readRecords } from './readRecords';

export const REFERENCE_POINT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'data/reference-points');

/** Reads and validates every `<id>.json` in `directory`. An error names the file. */
export function readReferencePoints(directory = REFERENCE_POINT_DIRECTORY): ReferencePointRecord[] {
  return readRecords(directory, referencePointSchema, ({ id }) => `${id}.json`);
}
