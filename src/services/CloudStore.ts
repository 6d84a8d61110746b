export type CloudProvider = 'icloud' | 'googleDrive';

export type CloudReadResult =
  | { status: 'read'; items: Readonly<Record<string, string>> }
  | { status: 'noAccount' }
  /** The provider's own container is corrupt, so no item can be read or written. */
  | { status: 'unreadable' };

/**
 * A key-value store in the user's platform account, shared by their devices. A write that
 * resolves can still be lost to another device's. Calls reject when the provider is unreachable.
 */
export interface CloudStore {
  readonly provider: CloudProvider;
  readItems(): Promise<CloudReadResult>;
  writeItem(key: string, value: string): Promise<'written' | 'quotaExceeded'>;
  /** Shows the provider's consent prompt. Absent where the system settings grant access. */
  requestAccess?(): Promise<void>;
  /** Calls `listener` when items may have changed remotely. Returns the unsubscribe function. */
  subscribe(listener: () => void): () => void;
}
