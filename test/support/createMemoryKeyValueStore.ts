export function createMemoryKeyValueStore(initialItems = {}) {
  const items = new Map<string, string>(Object.entries(initialItems));
  return {
    items,
    getItem: async (key) => items.get(key) ?? null,
    setItem: async (key, value) => void items.set(key, value),
  };
}
