import { router, type Href } from 'expo-router';
import { useEffect } from 'react';

import { useAlertStore } from './useAlertStore';

/** Opens the page of a tapped notification. Call it once, from a component under the navigator. */
export function useAlertTapNavigation(): void {
  const { subscribeToTaps } = useAlertStore();
  useEffect(() => subscribeToTaps((path) => router.push(path as Href)), [subscribeToTaps]);
}
