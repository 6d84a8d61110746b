type BoundedCache<Value> = (
  values: Map<number, Value>,
  key: number,
  computeValue: () => Value,
) => Value;

/**
 * Returns a function that reads `key` from `values` and computes it when absent. All maps that
 * are passed to it hold `maxEntryCount` entries together; the oldest entry is evicted first.
 */
export function createBoundedCache<Value>(maxEntryCount: number): BoundedCache<Value> {
  const ringBuffer: ({ values: Map<number, Value>; key: number } | undefined)[] = [];
  let writeIndex = 0;
  return (values, key, computeValue) => {
    const cachedValue = values.get(key);
    if (cachedValue !== undefined) return cachedValue;
    const value = computeValue();
    const oldestEntry = ringBuffer[writeIndex];
    oldestEntry?.values.delete(oldestEntry.key);
    ringBuffer[writeIndex] = { values, key };
    writeIndex = (writeIndex + 1) % maxEntryCount;
    values.set(key, value);
    return value;
  };
}
