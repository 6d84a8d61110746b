import { getCalendars } from 'expo-localization';
import { AppState } from 'react-native';

import type { Clock } from '@/services/Clock';
import { MS_PER_MINUTE } from '@/time/durations';
import { isTimeZone } from '@/time/zones';

export function createDeviceClock(): Clock {
  const listeners = new Set<() => void>();
  let timeZone = readTimeZone();
  let timeout: ReturnType<typeof setTimeout> | undefined;

  function notifyListeners(): void {
    clearTimeout(timeout);
    timeout = setTimeout(notifyListeners, MS_PER_MINUTE - (Date.now() % MS_PER_MINUTE));
    timeZone = readTimeZone();
    listeners.forEach((listener) => listener());
  }

  notifyListeners();
  // Timers do not run in the background.
  AppState.addEventListener('change', (state) => state === 'active' && notifyListeners());

  return {
    getTimeMs: () => Date.now(),
    getTimeZone: () => timeZone,
    subscribe(listener) {
      // A wrapper, so that one function can hold several subscriptions.
      const callListener = (): void => listener();
      listeners.add(callListener);
      return () => listeners.delete(callListener);
    },
  };
}

/** The device may report no zone, or one that is newer than the bundled zone data. */
function readTimeZone(): string {
  const { timeZone } = getCalendars()[0];
  return timeZone !== null && isTimeZone(timeZone) ? timeZone : 'UTC';
}
