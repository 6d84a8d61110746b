import type { Services } from '@/services/Services';
import { MS_PER_SECOND } from '@/time/durations';

import { parseDataBundle, type DataBundle } from './dataBundle';
import { manifestSchema, type Manifest } from './manifest';

const REQUEST_TIMEOUT_MS = 15 * MS_PER_SECOND;
const MAX_MANIFEST_BYTE_COUNT = 16 * 1024;
export const MAX_FILE_BYTE_COUNT = 8 * 1024 * 1024;

export async function downloadManifest({
  dataHost,
}: Pick<Services, 'dataHost'>): Promise<Manifest> {
  const limits = { timeoutMs: REQUEST_TIMEOUT_MS, maxByteCount: MAX_MANIFEST_BYTE_COUNT };
  return manifestSchema.parse(JSON.parse(await dataHost.fetchText('version.json', limits)));
}

/** Downloads into memory and verifies each hash and record. Nothing is stored. */
export async function downloadBundle(
  { cryptography, dataHost }: Pick<Services, 'cryptography' | 'dataHost'>,
  manifest: Manifest,
): Promise<DataBundle> {
  const limits = { timeoutMs: REQUEST_TIMEOUT_MS, maxByteCount: MAX_FILE_BYTE_COUNT };
  const files: Record<string, unknown> = {};
  // One at a time, so that each file has the whole of a slow link within its timeout.
  for (const { name, sha256 } of manifest.files) {
    const text = await dataHost.fetchText(`${manifest.version}/${name}`, limits);
    const actualSha256 = await cryptography.computeSha256(text);
    if (actualSha256 !== sha256) {
      throw new Error(`${name} has sha256 ${actualSha256}, expected ${sha256}`);
    }
    files[name] = JSON.parse(text);
  }
  return parseDataBundle(files);
}
