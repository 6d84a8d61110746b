import { z } from 'zod';

import { loadStoredValue } from '@/storage/storedValue';

import { createMemoryKeyValueStore } from '../support/createMemoryKeyValueStore';

const DEFINITION = { key: 'count', schema: z.number().nullable(), defaultValue: null };

test('a saved value is read back by the next launch', async () => {
  const keyValueStore = createMemoryKeyValueStore();
  await (await loadStoredValue(keyValueStore, DEFINITION)).saveValue(3);

  expect((await loadStoredValue(keyValueStore, DEFINITION)).getValue()).toBe(3);
});

describe.each([
  ['truncated JSON', '{"formatVersion":1,"val'],
  ['a value of another type', '{"formatVersion":1,"value":"3"}'],
  ['a newer format', '{"formatVersion":2,"value":3}'],
])('%s', (_, text) => {
  test('reads as the default value', async () => {
    const storedValue = await loadStoredValue(
      createMemoryKeyValueStore({ count: text }),
      DEFINITION,
    );
    expect(storedValue.getValue()).toBeNull();
  });

  test('is kept after the next save', async () => {
    const keyValueStore = createMemoryKeyValueStore({ count: text });
    await (await loadStoredValue(keyValueStore, DEFINITION)).saveValue(4);
    expect(keyValueStore.items.get('count.unreadable')).toBe(text);
  });
});

test('a failed write leaves the value unchanged', async () => {
  const keyValueStore = {
    getItem: async () => null,
    setItem: () => Promise.reject(new Error('full')),
  };
  const storedValue = await loadStoredValue(keyValueStore, DEFINITION);

  await expect(storedValue.saveValue(3)).rejects.toThrow('full');
  expect(storedValue.getValue()).toBeNull();
});

test('concurrent updates each see the previous one', async () => {
  const storedValue = await loadStoredValue(createMemoryKeyValueStore(), DEFINITION);

  await Promise.all([1, 2, 3].map(() => storedValue.updateValue((count) => count + 1)));

  expect(storedValue.getValue()).toBe(3);
});
