import { useAnchorages } from '@/anchorages/hooks/useAnchorages';
import { projectPosition } from '@/coastline/mercator';
import type { Harbour } from '@/harbours/harbour';
import { useHarbours } from '@/harbours/hooks/useHarbours';
import { useLocale } from '@/i18n/hooks/useLocale';

import {
  ANCHORAGE_SPACING,
  buildChartScene,
  type AnchorageItem,
  type ChartScene,
  type SceneInputs,
} from '../chartScene';
import { buildClusters, getClusterZoom, type Cluster } from '../clusters';
import type { DayStates } from '../dayStates';
import { HARBOUR_SPACING, rankHarbours, type HarbourItem } from '../harbourClusters';
import { createDetailMeasurer } from '../pinText';

type ViewInputs = Pick<SceneInputs, 'viewport' | 'size' | 'selectedHarbour' | 'controlBoxes'>;

// Each step is its own hook, so that React Compiler repeats only those whose inputs changed.

export function useChartScene(inputs: ViewInputs, dayStates: DayStates | null): ChartScene {
  const { language } = useLocale();
  const zoom = getClusterZoom(inputs.viewport.zoom);
  const harbourClusters = useHarbourClusters(zoom);
  const anchorageClusters = useAnchorageClusters(zoom);
  const getDetailWidth = useDetailMeasurer(dayStates);
  return buildChartScene({
    ...inputs,
    language,
    harbourClusters,
    anchorageClusters,
    getDetailWidth,
  });
}

function useHarbourClusters(zoom: number): Cluster<HarbourItem>[] {
  return buildClusters(useRankedHarbours(), zoom, HARBOUR_SPACING);
}

function useRankedHarbours(): HarbourItem[] {
  return rankHarbours(useHarbours());
}

function useAnchorageClusters(zoom: number): Cluster<AnchorageItem>[] {
  const items = useAnchorages().map((anchorage) => ({
    anchorage,
    point: projectPosition(anchorage),
  }));
  return buildClusters(items, zoom, ANCHORAGE_SPACING);
}

function useDetailMeasurer(dayStates: DayStates | null): (harbour: Harbour) => number | null {
  return createDetailMeasurer(useLocale(), dayStates);
}
