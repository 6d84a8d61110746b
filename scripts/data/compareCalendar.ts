import { readFileSync } from 'node:fs';
import path from 'node:path';

import { createTideCatalogue } from '@/tides/catalogue';

import { compareCalendar, formatComparison } from './calendarComparison';
import { loadHarbours } from './loadHarbours';
import { readReferencePoints } from './readReferencePoints';

const USAGE = 'Usage: npm run data:compare-calendar -- <harbourId> <file>';

try {
  const positionals = process.argv.slice(2);
  if (positionals.length !== 2) throw new Error(USAGE);
  const [harbourId, filePath] = positionals;
  const catalogue = createTideCatalogue(readReferencePoints());
  const harbour = loadHarbours(catalogue).find(({ id }) => id === harbourId);
  if (!harbour) throw new Error(`Unknown harbourId "${harbourId}"`);
  // npm runs scripts in the project root, and records the caller's directory in INIT_CWD.
  const calendarText = readFileSync(path.resolve(process.env.INIT_CWD ?? '', filePath), 'utf8');
  console.log(formatComparison(compareCalendar(harbour, calendarText, catalogue)));
} catch (error) {
  console.error((error as Error).message);
  process.exitCode = 1;
}
