import { existsSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { buildTiles } from './buildTiles';
import { buildTowns } from './buildTowns';
import { readSources } from './sources';

const OUTPUT_DIRECTORY = join(__dirname, '../../data/coastline');

/** One entry a line keeps a diff to the entries that changed. */
function writeRows(fileName: string, rows: string[], [open, close]: string): void {
  const text = `${open}\n${rows.join(',\n')}\n${close}\n`;
  writeFileSync(join(OUTPUT_DIRECTORY, fileName), text);
  console.log(`Wrote ${fileName}: ${rows.length} entries, ${Buffer.byteLength(text)} bytes`);
}

const inputDirectory = process.argv[2];
if (!inputDirectory || !existsSync(inputDirectory)) {
  console.error(`inputDirectory "${inputDirectory ?? ''}" does not exist`);
  console.error('Usage: npm run coastline:build -- <inputDirectory>');
  process.exit(1);
}

const sources = readSources(inputDirectory);
const tileRows = Object.entries(buildTiles(sources)).map(
  ([key, tile]) => `"${key}":${JSON.stringify(tile)}`,
);
const townRows = buildTowns(sources).map((town) => JSON.stringify(town));
writeRows('tiles.json', tileRows, '{}');
writeRows('towns.json', townRows, '[]');
