import { useEffect, useState } from 'react';

import type { AccessCalculator } from '@/harbours/accessCalculator';
import type { Harbour } from '@/harbours/harbour';
import { useAccessCalculator } from '@/harbours/hooks/useAccessCalculator';
import type { Gated } from '@/subscription/gated';
import type { Interval } from '@/time/intervals';

import { computeDayStates, type DayStates, type Phase } from '../dayStates';

interface Result {
  readonly calculator: AccessCalculator;
  readonly harbours: readonly Harbour[];
  readonly startMs: number;
  readonly dayStates: Gated<DayStates>;
}

/** Harbours computed in one task. Touches and frames are handled between tasks. */
const BATCH_SIZE = 32;

const LOADING = { status: 'loading' } as const;

/** Computes the day's states after the first frame. It never returns those of other inputs. */
export function useDayStates(
  harbours: readonly Harbour[],
  { startMs, endMs }: Interval,
): Gated<DayStates> {
  const gatedCalculator = useAccessCalculator();
  const calculator = gatedCalculator.status === 'ready' ? gatedCalculator.value : null;
  const [result, setResult] = useState<Result | null>(null);

  useEffect(() => {
    if (!calculator) return undefined;
    return scheduleDayStates(calculator, harbours, { startMs, endMs }, (dayStates) =>
      setResult({ calculator, harbours, startMs, dayStates }),
    );
  }, [calculator, harbours, startMs, endMs]);

  if (gatedCalculator.status !== 'ready') return gatedCalculator;
  const isCurrent =
    result?.calculator === calculator && result.harbours === harbours && result.startMs === startMs;
  return isCurrent ? result.dayStates : LOADING;
}

/** Returns the function that cancels the remaining batches. */
function scheduleDayStates(
  calculator: AccessCalculator,
  harbours: readonly Harbour[],
  day: Interval,
  onFinish: (dayStates: Gated<DayStates>) => void,
): () => void {
  const value = new Map<Harbour, readonly Phase[]>();
  let timeout = setTimeout(() => computeBatch(0), 0);

  function computeBatch(startIndex: number): void {
    const endIndex = startIndex + BATCH_SIZE;
    try {
      const batch = computeDayStates(calculator, harbours.slice(startIndex, endIndex), day);
      batch.forEach((phases, harbour) => value.set(harbour, phases));
    } catch (error) {
      onFinish({ status: 'error', error });
      return;
    }
    if (endIndex < harbours.length) timeout = setTimeout(() => computeBatch(endIndex), 0);
    else onFinish({ status: 'ready', value });
  }

  return () => clearTimeout(timeout);
}
