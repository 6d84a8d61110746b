export interface ChartStore {}

export async function createChartStore(_dependencies: object): Promise<ChartStore> {
  return {};
}
