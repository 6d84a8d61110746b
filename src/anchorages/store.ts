export interface AnchorageStore {
  start(): () => void;
}

export async function createAnchorageStore(_dependencies: object): Promise<AnchorageStore> {
  return { start: () => () => undefined };
}
