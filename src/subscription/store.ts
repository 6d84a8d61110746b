export interface SubscriptionStore {
  start(): () => void;
}

export async function createSubscriptionStore(_dependencies: object): Promise<SubscriptionStore> {
  return { start: () => () => undefined };
}
