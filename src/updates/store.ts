import { z } from 'zod';

import type { HarbourStore } from '@/harbours/store';
import type { Services } from '@/services/Services';
import { createObservable, type Observable } from '@/storage/observable';
import { loadStoredValue } from '@/storage/storedValue';
import type { TideStore } from '@/tides/store';
import { MS_PER_DAY } from '@/time/durations';

import { downloadBundle, downloadManifest } from './downloadData';
import { installData } from './installData';
import { compareVersions, type DataVersion } from './manifest';
import { selectInstalledManifest } from './repository';

export type CheckResult = 'updated' | 'upToDate' | 'failed';

export interface UpdateStore {
  readonly dataVersion: Observable<DataVersion>;
  /** When the data host last answered, or null if it never has. */
  readonly lastCheckMs: Observable<number | null>;
  /** Never rejects. Concurrent calls share one check. */
  checkForUpdate(): Promise<CheckResult>;
  /** Checks silently, at most once a day. */
  checkIfDue(): Promise<void>;
}

interface UpdateStoreDependencies extends Pick<
  Services,
  'clock' | 'cryptography' | 'database' | 'dataHost' | 'keyValueStore'
> {
  readonly harbourStore: Pick<HarbourStore, 'reloadData'>;
  readonly tideStore: Pick<TideStore, 'reloadData'>;
}

export async function createUpdateStore(
  dependencies: UpdateStoreDependencies,
): Promise<UpdateStore> {
  const { clock, database, harbourStore, keyValueStore, tideStore } = dependencies;
  const installedManifest = await selectInstalledManifest(database);
  if (!installedManifest) throw new Error('installBundledData must run before createUpdateStore');
  const dataVersion = createObservable<DataVersion>(installedManifest);
  const lastCheckMs = await loadStoredValue<number | null>(keyValueStore, {
    key: 'lastDataCheckMs',
    schema: z.number().nullable(),
    defaultValue: null,
  });
  let runningCheck: Promise<CheckResult> | null = null;

  async function applyUpdate(): Promise<CheckResult> {
    const manifest = await downloadManifest(dependencies);
    // Recorded only once the host has answered: a launch with no signal does not use up the day.
    await lastCheckMs.saveValue(clock.getTimeMs());
    if (compareVersions(manifest.version, dataVersion.getValue().version) <= 0) return 'upToDate';
    await installData(database, manifest, await downloadBundle(dependencies, manifest));
    await tideStore.reloadData();
    await harbourStore.reloadData();
    dataVersion.setValue(manifest);
    return 'updated';
  }

  function checkForUpdate(): Promise<CheckResult> {
    runningCheck ??= applyUpdate()
      .catch((): CheckResult => 'failed')
      .finally(() => (runningCheck = null));
    return runningCheck;
  }

  async function checkIfDue(): Promise<void> {
    const checkedMs = lastCheckMs.getValue();
    // The absolute difference also covers a clock that has been set back.
    const isDue = checkedMs === null || Math.abs(clock.getTimeMs() - checkedMs) >= MS_PER_DAY;
    if (isDue) await checkForUpdate();
  }

  return { dataVersion, lastCheckMs, checkForUpdate, checkIfDue };
}
