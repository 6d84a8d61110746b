import { z } from 'zod';

import type { KeyValueStore } from '@/services/KeyValueStore';

import { createObservable, type Observable } from './observable';
import { createTaskQueue } from './taskQueue';

const FORMAT_VERSION = 1;

export interface StoredValueDefinition<Value> {
  readonly key: string;
  readonly schema: z.ZodType<Value>;
  /** Used when nothing readable is stored. Use null where a guess would be unsafe. */
  readonly defaultValue: Value;
}

/** Writes go to storage first, so a rejected write leaves the observable value unchanged. */
export interface StoredValue<Value> extends Observable<Value> {
  saveValue(value: Value): Promise<void>;
  updateValue(getNextValue: (currentValue: Value) => Value): Promise<void>;
}

export async function loadStoredValue<Value>(
  keyValueStore: KeyValueStore,
  definition: StoredValueDefinition<Value>,
): Promise<StoredValue<Value>> {
  const observable = createObservable<Value>(await readValue(keyValueStore, definition));
  const enqueueTask = createTaskQueue();

  function updateValue(getNextValue: (currentValue: Value) => Value): Promise<void> {
    return enqueueTask(async () => {
      const value = definition.schema.parse(getNextValue(observable.getValue()));
      const text = JSON.stringify({ formatVersion: FORMAT_VERSION, value });
      await keyValueStore.setItem(definition.key, text);
      observable.setValue(value);
    });
  }

  return {
    getValue: observable.getValue,
    subscribe: observable.subscribe,
    saveValue: (value) => updateValue(() => value),
    updateValue,
  };
}

async function readValue<Value>(
  keyValueStore: KeyValueStore,
  { key, schema, defaultValue }: StoredValueDefinition<Value>,
): Promise<Value> {
  const text = await keyValueStore.getItem(key);
  if (text === null) return defaultValue;
  const envelopeSchema = z.object({ formatVersion: z.literal(FORMAT_VERSION), value: schema });
  try {
    return (envelopeSchema.parse(JSON.parse(text)) as { value: Value }).value;
  } catch {
    // The next save overwrites `key`, so the unreadable text is kept under another one.
    await keyValueStore.setItem(`${key}.unreadable`, text);
    return defaultValue;
  }
}
