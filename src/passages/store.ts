import type { Services } from '@/services/Services';
import { loadStoredValue, type StoredValue } from '@/storage/storedValue';

import { EMPTY_PLAN, planSchema, type Plan } from './plan';

export interface PassageStore {
  readonly lastPlan: StoredValue<Plan>;
}

export async function createPassageStore({
  keyValueStore,
}: Pick<Services, 'keyValueStore'>): Promise<PassageStore> {
  const lastPlan = await loadStoredValue(keyValueStore, {
    key: 'passagePlan',
    schema: planSchema,
    defaultValue: EMPTY_PLAN,
  });
  return { lastPlan };
}
