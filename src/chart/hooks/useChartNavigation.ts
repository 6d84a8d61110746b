import { router, useSegments, type Href } from 'expo-router';

import type { Harbour } from '@/harbours/harbour';
import { getLocalDate } from '@/time/zones';
import { playSelectionHaptic } from '@/ui/haptics';
import { useLayout } from '@/ui/hooks/useLayout';

import { useChartStore } from './useChartStore';

export interface ChartNavigation {
  openScreen(href: Href): void;
  /** Opens the summary sheet on a phone, and the harbour page in the side panel. */
  selectHarbour(harbour: Harbour): void;
}

export function clearHarbourSelection(): void {
  router.setParams({ harbour: undefined });
}

export function useChartNavigation(): ChartNavigation {
  const { isWide } = useLayout();
  const store = useChartStore();
  const segments: readonly string[] = useSegments();
  // A form stays under the new screen, so that nothing typed is lost.
  const replacesPanel = isWide && segments.length > 0 && !segments.includes('(forms)');

  function openScreen(href: Href): void {
    if (replacesPanel) router.dismissTo('/');
    router.push(href);
  }

  function selectHarbour({ id, timeZone }: Harbour): void {
    playSelectionHaptic();
    if (isWide) {
      const date = getLocalDate(store.timeMs.getValue(), timeZone);
      openScreen({ pathname: '/harbour/[id]', params: { id, date } });
    } else {
      router.setParams({ harbour: id });
    }
  }

  return { openScreen, selectHarbour };
}
