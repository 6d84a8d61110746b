export interface AlertStore {
  start(): () => void;
}

export async function createAlertStore(_dependencies: object): Promise<AlertStore> {
  return { start: () => () => undefined };
}
