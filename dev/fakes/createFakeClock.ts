import type { Clock } from '@/services/Clock';
import { createObservable, subscribeToAll } from '@/storage/observable';
import { MS_PER_DAY, MS_PER_HOUR, MS_PER_MINUTE } from '@/time/durations';

import type { DevControl } from '../DevControl';

const REAL_TIME = 'real time';
const SHIFTS_MS: Record<string, number> = {
  '−1 day': -MS_PER_DAY,
  '−1 h': -MS_PER_HOUR,
  '+10 min': 10 * MS_PER_MINUTE,
  '+1 h': MS_PER_HOUR,
  '+1 day': MS_PER_DAY,
  '+30 days': 30 * MS_PER_DAY,
};

export interface FakeClock extends Clock {
  readonly controls: DevControl[];
  /** Stops the clock at `timeMs`. */
  setTimeMs(timeMs: number): void;
}

/** Follows `baseClock` until a time is set. */
export function createFakeClock(baseClock: Clock): FakeClock {
  const fixedTimeMs = createObservable<number | null>(null);

  function getTimeMs(): number {
    return fixedTimeMs.getValue() ?? baseClock.getTimeMs();
  }

  return {
    getTimeMs,
    getTimeZone: baseClock.getTimeZone,
    setTimeMs: fixedTimeMs.setValue,
    subscribe: (listener) => subscribeToAll([baseClock, fixedTimeMs], listener),
    controls: [
      {
        label: 'Clock',
        options: [REAL_TIME, ...Object.keys(SHIFTS_MS)],
        getValue: () => (fixedTimeMs.getValue() === null ? REAL_TIME : ''),
        setValue: (option) =>
          fixedTimeMs.setValue(option === REAL_TIME ? null : getTimeMs() + SHIFTS_MS[option]),
      },
    ],
  };
}
