export interface UpdateStore {
  start(): () => void;
}

export async function createUpdateStore(_dependencies: object): Promise<UpdateStore> {
  return { start: () => () => undefined };
}
