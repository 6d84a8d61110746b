export interface BoatStore {}

export async function createBoatStore(_dependencies: object): Promise<BoatStore> {
  return {};
}
