import type { BundledData } from '@/services/BundledData';

/** `npm run data:build` writes these files. Each is evaluated only when it is first read. */
const FILE_READERS: Record<string, () => unknown> = {
  'reference-points.json': () => require('../../generated/data/reference-points.json'),
  'harbours.json': () => require('../../generated/data/harbours.json'),
  'calendars.json': () => require('../../generated/data/calendars.json'),
};

export const bundledData: BundledData = {
  readManifest: () => require('../../generated/data/version.json'),
  readFile: (name) => FILE_READERS[name](),
};
