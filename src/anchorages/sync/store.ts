import type { CloudProvider } from '@/services/CloudStore';
import type { Services } from '@/services/Services';
import { createObservable, subscribeToAll, type Observable } from '@/storage/observable';
import { createTaskQueue } from '@/storage/taskQueue';
import { MS_PER_MINUTE } from '@/time/durations';

import type { RecordStore } from '../recordStore';
import {
  createSynchronizer,
  type SynchronizerDependencies,
  type SyncOutcome,
} from './synchronizer';

/** Google Drive reports no remote change, and a failed or lost write needs another attempt. */
const POLL_INTERVAL_MS = 5 * MS_PER_MINUTE;

export interface SyncStatus {
  /** `pending` lasts until the first attempt ends. */
  readonly outcome: SyncOutcome | 'pending' | 'failed';
  readonly attemptMs: number;
}

export interface SyncStore {
  readonly provider: CloudProvider;
  readonly status: Observable<SyncStatus>;
  /** Never rejects: the result is in `status`. */
  synchronize(): Promise<void>;
  /** Shows the provider’s consent prompt, if it has one, then synchronises. */
  connectAccount(): Promise<void>;
  start(): () => void;
}

export type SyncDependencies = SynchronizerDependencies & Pick<Services, 'clock'>;

export async function createSyncStore(
  dependencies: SyncDependencies,
  recordStore: RecordStore,
): Promise<SyncStore> {
  const { clock, cloudStore } = dependencies;
  const runCycle = await createSynchronizer(dependencies, recordStore);
  const status = createObservable<SyncStatus>({ outcome: 'pending', attemptMs: clock.getTimeMs() });
  const enqueueTask = createTaskQueue();
  let queuedCycle: Promise<void> | null = null;

  /** Requests made before the queued cycle starts share it. */
  function synchronize(): Promise<void> {
    queuedCycle ??= enqueueTask(async () => {
      queuedCycle = null;
      const outcome = await runCycle().catch(() => 'failed' as const);
      status.setValue({ outcome, attemptMs: clock.getTimeMs() });
    });
    return queuedCycle;
  }

  function pollCloud(): void {
    const elapsedMs = Math.abs(clock.getTimeMs() - status.getValue().attemptMs);
    if (elapsedMs >= POLL_INTERVAL_MS) void synchronize();
  }

  return {
    provider: cloudStore.provider,
    status,
    synchronize,
    async connectAccount() {
      // A dismissed or failed prompt needs no report of its own: the cycle finds no account.
      await cloudStore.requestAccess?.().catch(() => undefined);
      await synchronize();
    },
    start() {
      void synchronize();
      const unsubscribeChanges = subscribeToAll(
        [recordStore, cloudStore],
        () => void synchronize(),
      );
      const unsubscribeClock = clock.subscribe(pollCloud);
      return () => {
        unsubscribeChanges();
        unsubscribeClock();
      };
    },
  };
}
