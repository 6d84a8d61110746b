export interface SnapshotStore {
  start(): () => void;
}

export async function createSnapshotStore(_dependencies: object): Promise<SnapshotStore> {
  return { start: () => () => undefined };
}
