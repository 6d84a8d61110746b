import type { HarbourRecord } from '@/harbours/harbourSchema';
import { getUtcDate, listDates } from '@/time/localDate';

import { createDataRelease, type DataRelease } from '../scripts/data/dataRelease';
import { readDataBundle, readDataVersion } from '../scripts/data/readDataDirectory';

const CALENDAR_DAY_COUNT = 400;

const SAMPLE_HARBOUR: HarbourRecord = {
  id: 'sample-lock',
  name: 'Sample lock (not a real harbour)',
  shortName: 'Sample lock',
  region: 'channel_fr',
  type: 'lock',
  lat: 48.75,
  lon: -2.55,
  referencePointId: 'fr-saint-malo',
  confidence: 'unsourced',
  sources: [],
};

/** The real data plus one made-up harbour and its calendar, under the next version number. */
export function createSampleUpdate(nowMs: number): DataRelease {
  const bundle = readDataBundle();
  const dates = listDates(getUtcDate(nowMs), CALENDAR_DAY_COUNT);
  const calendar = {
    harbourId: SAMPLE_HARBOUR.id,
    firstDate: dates[0],
    lastDate: dates[dates.length - 1],
    entries: dates.map((date) => ({ date, openMin: 9 * 60, closeMin: 12 * 60 })),
  };
  return createDataRelease(
    { version: `${readDataVersion().version}.1`, publishedAt: new Date(nowMs).toISOString() },
    {
      ...bundle,
      'harbours.json': [...bundle['harbours.json'], SAMPLE_HARBOUR],
      'calendars.json': [...bundle['calendars.json'], calendar],
    },
  );
}
