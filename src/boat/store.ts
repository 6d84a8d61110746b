import type { Services } from '@/services/Services';
import type { Observable } from '@/storage/observable';
import { loadStoredValue } from '@/storage/storedValue';

import { boatSchema, type Boat } from './boat';

export interface BoatStore {
  /** Null until the user enters a boat, and when the stored one is unreadable. */
  readonly boat: Observable<Boat | null>;
  saveBoat(boat: Boat): Promise<void>;
}

export async function createBoatStore({
  keyValueStore,
}: Pick<Services, 'keyValueStore'>): Promise<BoatStore> {
  const boat = await loadStoredValue<Boat | null>(keyValueStore, {
    key: 'boat',
    schema: boatSchema.nullable(),
    defaultValue: null,
  });
  return { boat, saveBoat: boat.saveValue };
}
