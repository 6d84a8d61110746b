export interface TideStore {
  reloadData(): Promise<void>;
}

export async function createTideStore(_dependencies: object): Promise<TideStore> {
  return { reloadData: async () => undefined };
}
