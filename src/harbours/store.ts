export interface HarbourStore {
  reloadData(): Promise<void>;
}

export async function createHarbourStore(_dependencies: object): Promise<HarbourStore> {
  return { reloadData: async () => undefined };
}
