import path from 'node:path';
import { parseArgs } from 'node:util';

import { importCalendar } from './importCalendar';

const USAGE = 'Usage: npm run data:import-calendar -- <harbourId> <file> [--dry-run]';

try {
  const { positionals, values } = parseArgs({
    options: { 'dry-run': { type: 'boolean', default: false } },
    allowPositionals: true,
  });
  if (positionals.length !== 2) throw new Error(USAGE);
  const { output, warnings } = importCalendar({
    harbourId: positionals[0],
    // npm runs scripts in the project root, and records the caller's directory in INIT_CWD.
    filePath: path.resolve(process.env.INIT_CWD ?? '', positionals[1]),
    isDryRun: values['dry-run'],
  });
  for (const warning of warnings) console.error(`Warning: ${warning}`);
  console.log(output);
} catch (error) {
  console.error((error as Error).message);
  process.exitCode = 1;
}
