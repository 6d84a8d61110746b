/** Times or tides, or the reason why they cannot be shown. */
export type Gated<Value> =
  | { readonly status: 'loading' }
  | { readonly status: 'error'; readonly error: unknown }
  | { readonly status: 'locked' }
  | { readonly status: 'ready'; readonly value: Value };

/** Never calls `computeValue` while locked. A null result is not ready yet. */
export function computeGated<Value>(
  isUnlocked: boolean,
  computeValue: () => Value | null,
): Gated<Value> {
  if (!isUnlocked) return { status: 'locked' };
  try {
    const value = computeValue();
    return value === null ? { status: 'loading' } : { status: 'ready', value };
  } catch (error) {
    return { status: 'error', error };
  }
}

/** Transforms a ready value and passes the other states through. */
export function mapGated<Input, Output>(
  gated: Gated<Input>,
  transformValue: (value: Input) => Output | null,
): Gated<Output> {
  return gated.status === 'ready' ? computeGated(true, () => transformValue(gated.value)) : gated;
}
