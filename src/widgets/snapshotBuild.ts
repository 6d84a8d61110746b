import type { SnapshotInputs } from './buildWidgetSnapshot';

/** One run of the builder, which a later change of inputs cancels. */
export interface Build {
  readonly inputs: SnapshotInputs | null;
  readonly nowMs: number;
  /** Never resolves once the build is cancelled, which abandons the code that awaits it. */
  waitFor(delayMs: number): Promise<void>;
  cancel(): void;
}

export function createBuild(inputs: SnapshotInputs | null, nowMs: number): Build {
  let isCancelled = false;
  let timeout: ReturnType<typeof setTimeout> | undefined;
  return {
    inputs,
    nowMs,
    waitFor: (delayMs) =>
      new Promise((resolve) => {
        if (!isCancelled) timeout = setTimeout(resolve, delayMs);
      }),
    cancel() {
      isCancelled = true;
      clearTimeout(timeout);
    },
  };
}
