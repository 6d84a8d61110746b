import { z } from 'zod';

import { MAX_ZOOM, MIN_ZOOM, type Viewport } from '@/coastline/viewport';
import type { Services } from '@/services/Services';
import { createObservable, deriveObservable, type Observable } from '@/storage/observable';
import { loadStoredValue } from '@/storage/storedValue';
import { floorToMinute, MS_PER_HOUR } from '@/time/durations';

export interface ChartStore {
  /** The instant that the pins show: the selected time, or the current minute. */
  readonly timeMs: Observable<number>;
  readonly isFollowingClock: Observable<boolean>;
  selectTime(timeMs: number): void;
  followClock(): void;
  /** Where the chart was left, or null before it has been moved. */
  getViewport(): Viewport | null;
  saveViewport(viewport: Viewport): void;
}

interface TimeSelection {
  readonly timeMs: number;
  readonly expiryMs: number;
}

/** A time left on the slider could later be taken for the present, so it expires. */
const SELECTION_TIMEOUT_MS = MS_PER_HOUR;

const viewportSchema = z.object({
  x: z.number(),
  y: z.number(),
  zoom: z.number().min(MIN_ZOOM).max(MAX_ZOOM),
});

export async function createChartStore({
  clock,
  keyValueStore,
}: Pick<Services, 'clock' | 'keyValueStore'>): Promise<ChartStore> {
  const storedViewport = await loadStoredValue<Viewport | null>(keyValueStore, {
    key: 'chartViewport',
    schema: viewportSchema.nullable(),
    defaultValue: null,
  });
  let viewport = storedViewport.getValue();

  const nowMs: Observable<number> = {
    getValue: () => floorToMinute(clock.getTimeMs()),
    subscribe: (listener) => clock.subscribe(listener),
  };
  const selection = createObservable<TimeSelection | null>(null);
  const selectedTimeMs = deriveObservable([selection, nowMs], (selected, currentMs) =>
    selected && currentMs < selected.expiryMs ? selected.timeMs : null,
  );

  return {
    timeMs: deriveObservable([selectedTimeMs, nowMs], (selected, current) => selected ?? current),
    isFollowingClock: deriveObservable([selectedTimeMs], (selected) => selected === null),
    selectTime(timeMs) {
      selection.setValue({ timeMs, expiryMs: nowMs.getValue() + SELECTION_TIMEOUT_MS });
    },
    followClock: () => selection.setValue(null),
    getViewport: () => viewport,
    saveViewport(nextViewport) {
      viewport = nextViewport;
      // A failed write costs only the position at the next launch, so a pan does not report it.
      storedViewport.saveValue(nextViewport).catch(() => undefined);
    },
  };
}
