import type { CloudStore } from '@/services/CloudStore';

import type { DevControl } from '../DevControl';

const MODES = ['online', 'no account', 'unreachable', 'full', 'loses writes'] as const;

const FOREIGN_KEY = 'anchorages.another-device';
const FOREIGN_DOCUMENTS: Record<string, string | undefined> = {
  none: undefined,
  corrupt: '{"formatVersion":1,"records":[{"id":',
  'newer format': '{"formatVersion":2}',
};

/** The quota of both real providers. */
const MAX_BYTE_COUNT = 1024 * 1024;

type FakeCloudMode = (typeof MODES)[number];

export interface FakeCloudStore extends CloudStore {
  readonly controls: DevControl[];
  /** Pass one map to several fakes to give each device its own mode on one account. */
  readonly items: Map<string, string>;
  setMode(mode: FakeCloudMode): void;
}

export function createFakeCloudStore(
  items = new Map<string, string>(),
  maxByteCount = MAX_BYTE_COUNT,
): FakeCloudStore {
  const listeners = new Set<() => void>();
  let mode: FakeCloudMode = 'online';

  function notifyListeners(): void {
    listeners.forEach((listener) => listener());
  }

  function setMode(nextMode: FakeCloudMode): void {
    mode = nextMode;
    notifyListeners();
  }

  function assertReachable(): void {
    if (mode === 'unreachable') throw new Error('The fake cloud store is unreachable');
  }

  return {
    provider: 'googleDrive',
    items,
    setMode,
    async readItems() {
      assertReachable();
      if (mode === 'no account') return { status: 'noAccount' };
      return { status: 'read', items: Object.fromEntries(items) };
    },
    async writeItem(key, value) {
      assertReachable();
      const nextText = [...new Map(items).set(key, value)].flat().join('');
      const isOverQuota = new TextEncoder().encode(nextText).length > maxByteCount;
      if (mode === 'full' || isOverQuota) return 'quotaExceeded';
      if (mode !== 'loses writes') {
        items.set(key, value);
        notifyListeners();
      }
      return 'written';
    },
    async requestAccess() {
      setMode('online');
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    controls: [
      {
        label: 'Cloud account',
        options: MODES,
        getValue: () => mode,
        setValue: (option) => setMode(option as FakeCloudMode),
      },
      {
        label: 'Cloud data of another device',
        options: Object.keys(FOREIGN_DOCUMENTS),
        getValue: () =>
          Object.keys(FOREIGN_DOCUMENTS).find(
            (option) => FOREIGN_DOCUMENTS[option] === items.get(FOREIGN_KEY),
          ) ?? 'none',
        setValue(option) {
          const text = FOREIGN_DOCUMENTS[option];
          if (text === undefined) items.delete(FOREIGN_KEY);
          else items.set(FOREIGN_KEY, text);
          notifyListeners();
        },
      },
    ],
  };
}
