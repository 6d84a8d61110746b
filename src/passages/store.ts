export interface PassageStore {}

export async function createPassageStore(_dependencies: object): Promise<PassageStore> {
  return {};
}
