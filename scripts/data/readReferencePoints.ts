import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { z } from 'zod';

import { referencePointSchema, type ReferencePointRecord } from '@/tides/referencePointSchema';

import { PROJECT_DIRECTORY } from '../projectPaths';

export const REFERENCE_POINT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'data/reference-points');

/** Reads and validates every `<id>.json` in `directory`, in id order. */
export function readReferencePoints(directory = REFERENCE_POINT_DIRECTORY): ReferencePointRecord[] {
  return readdirSync(directory)
    .filter((fileName) => fileName.endsWith('.json'))
    .map((fileName) => readReferencePoint(path.join(directory, fileName)))
    .sort((a, b) => (a.id < b.id ? -1 : 1));
}

function readReferencePoint(filePath: string): ReferencePointRecord {
  try {
    const record = referencePointSchema.parse(JSON.parse(readFileSync(filePath, 'utf8')));
    if (path.basename(filePath, '.json') !== record.id) {
      throw new Error(`id "${record.id}" differs from the file name`);
    }
    return record;
  } catch (error) {
    const reason = error instanceof z.ZodError ? z.prettifyError(error) : (error as Error).message;
    throw new Error(`${filePath}: ${reason}`, { cause: error });
  }
}
