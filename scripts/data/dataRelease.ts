import { createHash } from 'node:crypto';
import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { parseDataBundle, type DataBundle } from '@/updates/dataBundle';
import { MAX_FILE_BYTE_COUNT } from '@/updates/downloadData';
import {
  DATA_FILE_NAMES,
  DATA_FORMAT_VERSION,
  type DataVersion,
  type Manifest,
} from '@/updates/manifest';

/** One published version: the manifest and the text of each file that it lists. */
export interface DataRelease {
  readonly manifest: Manifest;
  readonly texts: Readonly<Record<string, string>>;
}

/** Applies the same checks as the app, so that a release which builds is one that installs. */
export function createDataRelease(dataVersion: DataVersion, bundle: DataBundle): DataRelease {
  parseDataBundle(bundle);
  const texts = Object.fromEntries(
    DATA_FILE_NAMES.map((name) => [name, JSON.stringify(bundle[name])]),
  );
  const files = DATA_FILE_NAMES.map((name) => {
    const byteCount = Buffer.byteLength(texts[name]);
    if (byteCount > MAX_FILE_BYTE_COUNT) {
      throw new Error(`${name} has ${byteCount} bytes; the app accepts ${MAX_FILE_BYTE_COUNT}`);
    }
    return { name, sha256: createHash('sha256').update(texts[name]).digest('hex') };
  });
  return { manifest: { formatVersion: DATA_FORMAT_VERSION, ...dataVersion, files }, texts };
}

/** Writes the layout that a static host serves: `data/version.json` and `data/<version>/<name>`. */
export function writeHostDirectory(release: DataRelease, hostDirectory: string): void {
  const dataDirectory = path.join(hostDirectory, 'data');
  writeRelease(release, dataDirectory, path.join(dataDirectory, release.manifest.version));
}

export function writeRelease(
  { manifest, texts }: DataRelease,
  manifestDirectory: string,
  fileDirectory: string,
): void {
  mkdirSync(fileDirectory, { recursive: true });
  for (const [name, text] of Object.entries(texts))
    writeFileSync(path.join(fileDirectory, name), text);
  writeFileSync(path.join(manifestDirectory, 'version.json'), JSON.stringify(manifest));
}
