import { z } from 'zod';

import type { Services } from '@/services/Services';
import { createObservable, subscribeToAll, type Observable } from '@/storage/observable';
import { loadStoredValue } from '@/storage/storedValue';

import {
  allowanceSchema,
  createAllowance,
  type AllowanceReading,
  type LowWaterAllowance,
} from './allowance';
import type { TideCatalogue } from './catalogue';
import { loadTideCatalogue } from './repository';

const MAX_RECENT_POINT_COUNT = 5;

export interface TideStore {
  /** Has a new identity after `reloadData`. */
  readonly catalogue: Observable<TideCatalogue>;
  /** Becomes null when it expires. */
  readonly allowance: Observable<LowWaterAllowance | null>;
  /** Most recent first. */
  readonly recentPointIds: Observable<string[]>;
  saveAllowance(reading: AllowanceReading): Promise<void>;
  clearAllowance(): Promise<void>;
  addRecentPoint(pointId: string): Promise<void>;
  reloadData(): Promise<void>;
}

export async function createTideStore({
  clock,
  database,
  keyValueStore,
}: Pick<Services, 'clock' | 'database' | 'keyValueStore'>): Promise<TideStore> {
  const [initialCatalogue, storedAllowance, recentPointIds] = await Promise.all([
    loadTideCatalogue(database),
    loadStoredValue(keyValueStore, {
      key: 'lowWaterAllowance',
      schema: allowanceSchema.nullable(),
      defaultValue: null,
    }),
    loadStoredValue(keyValueStore, {
      key: 'recentReferencePointIds',
      schema: z.array(z.string()),
      defaultValue: [],
    }),
  ]);
  const catalogue = createObservable(initialCatalogue);

  function getActiveAllowance(): LowWaterAllowance | null {
    const allowance = storedAllowance.getValue();
    return allowance && clock.getTimeMs() < allowance.endMs ? allowance : null;
  }

  function subscribeToAllowance(listener: () => void): () => void {
    let lastAllowance = getActiveAllowance();
    return subscribeToAll([storedAllowance, clock], () => {
      const allowance = getActiveAllowance();
      if (allowance === lastAllowance) return;
      lastAllowance = allowance;
      listener();
    });
  }

  return {
    catalogue,
    allowance: { getValue: getActiveAllowance, subscribe: subscribeToAllowance },
    recentPointIds,
    saveAllowance: (reading) =>
      storedAllowance.saveValue(createAllowance(reading, clock.getTimeMs())),
    clearAllowance: () => storedAllowance.saveValue(null),
    addRecentPoint: (pointId) =>
      recentPointIds.updateValue((ids) =>
        [pointId, ...ids.filter((id) => id !== pointId)].slice(0, MAX_RECENT_POINT_COUNT),
      ),
    reloadData: async () => catalogue.setValue(await loadTideCatalogue(database)),
  };
}
