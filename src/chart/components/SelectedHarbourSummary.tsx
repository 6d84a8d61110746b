import type { ReactElement } from 'react';

import { HarbourSummary } from '@/harbours/components/HarbourSummary';
import { useObservable } from '@/storage/hooks/useObservable';

import { clearHarbourSelection } from '../hooks/useChartNavigation';
import { useChartStore } from '../hooks/useChartStore';

/** A harbour's summary at the slider's time. */
export function SelectedHarbourSummary({ harbourId }: { harbourId: string }): ReactElement {
  const timeMs = useObservable(useChartStore().timeMs);
  return <HarbourSummary harbourId={harbourId} timeMs={timeMs} onClose={clearHarbourSelection} />;
}
