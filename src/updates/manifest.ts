import { z } from 'zod';

/** Raised when a change to the record schemas would be misread by a released app. */
export const DATA_FORMAT_VERSION = 1;

export const DATA_FILE_NAMES = [
  'reference-points.json',
  'harbours.json',
  'calendars.json',
] as const;

export type DataFileName = (typeof DATA_FILE_NAMES)[number];

/** The version and the file names become URL segments, so both are restricted. */
export const dataVersionSchema = z.object({
  version: z.string().regex(/^\d{1,9}(\.\d{1,9}){0,3}$/, 'Expected numbers separated by dots'),
  publishedAt: z.iso.datetime(),
});

export const manifestSchema = dataVersionSchema.extend({
  formatVersion: z.literal(DATA_FORMAT_VERSION),
  files: z
    .array(z.object({ name: z.enum(DATA_FILE_NAMES), sha256: z.string().regex(/^[0-9a-f]{64}$/) }))
    .length(DATA_FILE_NAMES.length)
    .refine(
      (files) => new Set(files.map((file) => file.name)).size === files.length,
      'Duplicate file name',
    ),
});

export type DataVersion = z.infer<typeof dataVersionSchema>;
export type Manifest = z.infer<typeof manifestSchema>;

/** Compares part by part, so that 2027.10 is newer than 2027.9. Positive when `first` is newer. */
export function compareVersions(first: string, second: string): number {
  const firstParts = first.split('.').map(Number);
  const secondParts = second.split('.').map(Number);
  for (let index = 0; index < Math.max(firstParts.length, secondParts.length); index++) {
    const difference = (firstParts[index] ?? 0) - (secondParts[index] ?? 0);
    if (difference !== 0) return difference;
  }
  return 0;
}
