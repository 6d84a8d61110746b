import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet } from 'react-native';

import { useAnchorages } from '@/anchorages/hooks/useAnchorages';
import { useStationaryPress } from '@/coastline/hooks/useStationaryPress';
import type { ViewportController } from '@/coastline/hooks/useViewportController';
import { projectPosition } from '@/coastline/mercator';
import type { Insets } from '@/coastline/viewport';
import { describeState } from '@/harbours/accessText';
import type { Harbour } from '@/harbours/harbour';
import { useHarbours } from '@/harbours/hooks/useHarbours';
import { useLocale } from '@/i18n/hooks/useLocale';
import type { Box } from '@/ui/drawings/labelLayout';

import { findExpandedViewport } from '../chartMoves';
import { ANCHORAGE_RADII, buildChartScene, type AnchorageItem } from '../chartScene';
import { buildClusters, getClusterZoom, type Cluster } from '../clusters';
import { findPhase, type DayStates } from '../dayStates';
import { HARBOUR_RADII, rankHarbours, type HarbourItem } from '../harbourClusters';
import { useChartNavigation } from '../hooks/useChartNavigation';
import { useChartStore } from '../hooks/useChartStore';
import { createDetailMeasurer } from '../pinText';
import { PinChoiceSheet, type PinChoice } from './PinChoiceSheet';
import { PinLayer } from './PinLayer';

interface ChartContentProps {
  readonly controller: ViewportController;
  readonly insets: Insets;
  readonly controlBoxes: readonly Box[];
  readonly dayStates: DayStates | null;
  readonly selectedHarbour: Harbour | null;
  onBackgroundPress(): void;
}

/** Clusters the harbours and anchorages, and handles presses on their pins. */
export function ChartContent({
  controller: { viewport, size, moveTo },
  insets,
  controlBoxes,
  dayStates,
  selectedHarbour,
  onBackgroundPress,
}: ChartContentProps): ReactElement {
  const { t } = useTranslation('chart');
  const locale = useLocale();
  const store = useChartStore();
  const { openScreen, selectHarbour } = useChartNavigation();
  const backgroundHandlers = useStationaryPress(onBackgroundPress);
  const [choiceList, setChoiceList] = useState<{ title: string; choices: PinChoice[] } | null>(
    null,
  );
  const { harbourClusters, anchorageClusters } = useClusters(getClusterZoom(viewport.zoom));
  const getDetailWidth = useDetailMeasurer(dayStates);
  const scene = buildChartScene({
    viewport,
    size,
    language: locale.language,
    harbourClusters,
    anchorageClusters,
    selectedHarbour,
    controlBoxes,
    getDetailWidth,
  });

  function createHarbourChoice({ harbour }: HarbourItem): PinChoice {
    const phase = findPhase(dayStates, harbour, store.timeMs.getValue());
    return {
      id: harbour.id,
      title: harbour.name,
      subtitle: phase && describeState(locale, harbour, phase.state, phase.startMs, 'headline'),
      status: phase?.state.status,
      onSelect: () => selectHarbour(harbour),
    };
  }

  function createAnchorageChoice({ anchorage: { id, name } }: AnchorageItem): PinChoice {
    const onSelect = (): void => openScreen({ pathname: '/anchorage/[id]', params: { id } });
    return { id, title: name, onSelect };
  }

  function openChoices(title: string, choices: PinChoice[]): void {
    if (choices.length === 1) choices[0].onSelect();
    else setChoiceList({ title, choices });
  }

  function handleHarbourPress(pressed: Cluster<HarbourItem>): void {
    // The selected pin is drawn over its cluster, and stands for it.
    const { harbour } = pressed.members[0];
    const { members } =
      harbourClusters.find((cluster) => cluster.members.some((item) => item.harbour === harbour)) ??
      pressed;
    const target = findExpandedViewport(members, HARBOUR_RADII, viewport.zoom, size, insets);
    if (target) moveTo(target);
    else openChoices(t('choice.harbour'), members.map(createHarbourChoice));
  }

  function handleAnchoragePress({ members }: Cluster<AnchorageItem>): void {
    const target = findExpandedViewport(members, ANCHORAGE_RADII, viewport.zoom, size, insets);
    if (target) moveTo(target);
    else openChoices(t('choice.anchorage'), members.map(createAnchorageChoice));
  }

  return (
    <>
      <Pressable
        aria-hidden
        accessible={false}
        focusable={false}
        style={styles.background}
        {...backgroundHandlers}
      />
      <PinLayer
        scene={scene}
        dayStates={dayStates}
        onHarbourPress={handleHarbourPress}
        onAnchoragePress={handleAnchoragePress}
      />
      {choiceList && <PinChoiceSheet {...choiceList} onClose={() => setChoiceList(null)} />}
    </>
  );
}

function useClusters(zoom: number): {
  harbourClusters: Cluster<HarbourItem>[];
  anchorageClusters: Cluster<AnchorageItem>[];
} {
  const harbourItems = rankHarbours(useHarbours());
  const anchorageItems = useAnchorages().map((anchorage) => ({
    anchorage,
    point: projectPosition(anchorage),
  }));
  return {
    harbourClusters: buildClusters(harbourItems, zoom, HARBOUR_RADII),
    anchorageClusters: buildClusters(anchorageItems, zoom, ANCHORAGE_RADII),
  };
}

/** A hook, so that the compiler keeps the measurer and its cache across viewport changes. */
function useDetailMeasurer(dayStates: DayStates | null): (harbour: Harbour) => number | null {
  return createDetailMeasurer(useLocale(), dayStates);
}

const styles = StyleSheet.create({ background: { ...StyleSheet.absoluteFill, cursor: 'auto' } });
