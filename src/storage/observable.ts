import { proxy, ref, subscribe } from 'valtio/vanilla';

/** An immutable value that is replaced as a whole. Components read it with `useObservable`. */
export interface Observable<Value> {
  getValue(): Value;
  /** Returns the unsubscribe function. */
  subscribe(listener: () => void): () => void;
}

export interface WritableObservable<Value> extends Observable<Value> {
  setValue(value: Value): void;
}

export function createObservable<Value>(initialValue: Value): WritableObservable<Value> {
  // `ref` keeps valtio from proxying the value, which would slow the numerical code that reads it.
  const state = proxy({ current: ref({ value: initialValue }) });
  return {
    getValue: () => state.current.value,
    setValue(value) {
      if (!Object.is(value, state.current.value)) state.current = ref({ value });
    },
    subscribe: (listener) => subscribe(state, () => listener(), true),
  };
}

/** Calls `listener` when any source changes. Returns the unsubscribe function. */
export function subscribeToAll(
  sources: readonly Pick<Observable<unknown>, 'subscribe'>[],
  listener: () => void,
): () => void {
  const unsubscribers = sources.map((source) => source.subscribe(listener));
  return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
}

/** Derives a value that is recomputed on the first read after a source's value changes. */
export function deriveObservable<const Inputs extends readonly unknown[], Value>(
  sources: { readonly [Index in keyof Inputs]: Observable<Inputs[Index]> },
  computeValue: (...inputs: Inputs) => Value,
): Observable<Value> {
  let cache: { inputs: unknown[]; value: Value } | undefined;
  return {
    getValue() {
      const inputs = sources.map((source) => source.getValue());
      if (!cache || cache.inputs.some((input, index) => !Object.is(input, inputs[index]))) {
        cache = { inputs, value: computeValue(...(inputs as unknown as Inputs)) };
      }
      return cache.value;
    },
    subscribe: (listener) => subscribeToAll(sources, listener),
  };
}
