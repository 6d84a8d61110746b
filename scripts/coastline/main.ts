import { existsSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { buildTiles } from './buildTiles';
import { readSources } from './sources';

const OUTPUT_PATH = join(__dirname, '../../data/coastline/tiles.json');

const inputDirectory = process.argv[2];
if (!inputDirectory || !existsSync(inputDirectory)) {
  console.error(`inputDirectory "${inputDirectory ?? ''}" does not exist`);
  console.error('Usage: npm run coastline:build -- <inputDirectory>');
  process.exit(1);
}

const tiles = buildTiles(readSources(inputDirectory));
// One tile a line keeps a diff to the tiles that changed.
const rows = Object.entries(tiles).map(([key, tile]) => `"${key}":${JSON.stringify(tile)}`);
const text = `{\n${rows.join(',\n')}\n}\n`;
writeFileSync(OUTPUT_PATH, text);
console.log(`Wrote ${rows.length} tiles, ${text.length} bytes, to ${OUTPUT_PATH}`);
