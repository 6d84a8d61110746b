import { existsSync } from 'node:fs';
import path from 'node:path';

import { calendarSchema, type Calendar } from '@/harbours/calendarSchema';
import { harbourRecordSchema, type HarbourRecord } from '@/harbours/harbourSchema';

import { PROJECT_DIRECTORY } from '../projectPaths';
import { readRecords } from './readRecords';

export const DATA_DIRECTORY = path.join(PROJECT_DIRECTORY, 'data');

/** Reads and validates every `harbours/<region>/<id>.json`, in id order. */
export function readHarbours(dataDirectory = DATA_DIRECTORY): HarbourRecord[] {
  return readRecords(path.join(dataDirectory, 'harbours'), harbourRecordSchema, ({ region, id }) =>
    path.join(region, `${id}.json`),
  ).sort((a, b) => (a.id < b.id ? -1 : 1));
}

/** Reads and validates every `calendars/<harbourId>.json`. The directory may be absent. */
export function readCalendars(dataDirectory = DATA_DIRECTORY): Calendar[] {
  const directory = path.join(dataDirectory, 'calendars');
  if (!existsSync(directory)) return [];
  return readRecords(directory, calendarSchema, ({ harbourId }) => `${harbourId}.json`);
}
