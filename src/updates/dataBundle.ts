import { z } from 'zod';

import { calendarSchema } from '@/harbours/calendarSchema';
import { harbourRecordSchema } from '@/harbours/harbourSchema';
import { findReferenceErrors } from '@/harbours/referenceErrors';
import { referencePointSchema } from '@/tides/referencePointSchema';

import type { DataFileName } from './manifest';

const dataBundleSchema = z.object({
  'reference-points.json': z.array(referencePointSchema).min(1),
  'harbours.json': z.array(harbourRecordSchema).min(1),
  'calendars.json': z.array(calendarSchema),
} satisfies Record<DataFileName, z.ZodType>);

/** The parsed content of each data file, by file name. */
export type DataBundle = z.infer<typeof dataBundleSchema>;

/** Checks every record and every reference between records. Throws on any fault. */
export function parseDataBundle(files: Readonly<Record<string, unknown>>): DataBundle {
  const bundle = dataBundleSchema.parse(files);
  const points = bundle['reference-points.json'];
  const errors = findReferenceErrors(bundle['harbours.json'], bundle['calendars.json'], points);
  if (new Set(points.map((point) => point.id)).size < points.length) {
    errors.push('Duplicate reference point id');
  }
  if (errors.length > 0) throw new Error(errors.join('\n'));
  return bundle;
}
