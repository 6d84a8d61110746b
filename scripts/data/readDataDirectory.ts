import type { DataBundle } from '@/updates/dataBundle';
import { dataVersionSchema, type DataVersion } from '@/updates/manifest';

import versionFile from '../../data/version.json';
import { readCalendars, readHarbours } from './readHarbours';
import { readReferencePoints } from './readReferencePoints';

export function readDataVersion(): DataVersion {
  return dataVersionSchema.parse(versionFile);
}

export function readDataBundle(): DataBundle {
  return {
    'reference-points.json': readReferencePoints(),
    'harbours.json': readHarbours(),
    'calendars.json': readCalendars(),
  };
}
