import { replaceHarbourData } from '@/harbours/repository';
import type { Services } from '@/services/Services';
import type { SqlDatabase } from '@/services/SqlDatabase';
import { replaceReferencePoints } from '@/tides/repository';

import type { DataBundle } from './dataBundle';
import { compareVersions, DATA_FILE_NAMES, type Manifest } from './manifest';
import { replaceInstalledManifest, selectInstalledManifest } from './repository';

/** Replaces the published data in one transaction. The user's own tables are not touched. */
export function installData(
  database: SqlDatabase,
  manifest: Manifest,
  bundle: DataBundle,
): Promise<void> {
  return database.runTransaction(async (transaction) => {
    await replaceReferencePoints(transaction, bundle['reference-points.json']);
    await replaceHarbourData(transaction, bundle['harbours.json'], bundle['calendars.json']);
    await replaceInstalledManifest(transaction, manifest);
  });
}

/** Installs the app's own data on first launch, and after an upgrade unless a download is newer. */
export async function installBundledData({
  bundledData,
  database,
}: Pick<Services, 'bundledData' | 'database'>): Promise<void> {
  // The build validated these files, so launch does not validate them again.
  const manifest = bundledData.readManifest() as Manifest;
  const installedManifest = await selectInstalledManifest(database);
  if (installedManifest && !supersedes(manifest, installedManifest)) return;
  const files = DATA_FILE_NAMES.map((name) => [name, bundledData.readFile(name)]);
  await installData(database, manifest, Object.fromEntries(files) as DataBundle);
}

/** A build whose data changed under the same version number also replaces what is installed. */
function supersedes(bundled: Manifest, installed: Manifest): boolean {
  const order = compareVersions(bundled.version, installed.version);
  const installedHashes = installed.files.map((file) => file.sha256);
  return order === 0
    ? bundled.files.some((file) => !installedHashes.includes(file.sha256))
    : order > 0;
}
