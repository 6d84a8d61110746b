import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet } from 'react-native';

import { useStationaryPress } from '@/coastline/hooks/useStationaryPress';
import type { ViewportController } from '@/coastline/hooks/useViewportController';
import type { Harbour } from '@/harbours/harbour';

import type { ChartFrame } from '../chartFrame';
import { findExpandedViewport } from '../chartMoves';
import { ANCHORAGE_SPACING, type AnchorageItem } from '../chartScene';
import type { Cluster } from '../clusters';
import type { DayStates } from '../dayStates';
import { HARBOUR_SPACING, type HarbourItem } from '../harbourClusters';
import { useChartNavigation } from '../hooks/useChartNavigation';
import { useChartScene } from '../hooks/useChartScene';
import { HarbourChoiceSheet } from './HarbourChoiceSheet';
import { PinChoiceSheet } from './PinChoiceSheet';
import { PinLayer } from './PinLayer';

interface ChartContentProps {
  readonly controller: ViewportController;
  readonly frame: ChartFrame;
  readonly dayStates: DayStates | null;
  readonly selectedHarbour: Harbour | null;
  onBackgroundPress(): void;
}

/** The pins, and what a press on one does: open it, zoom in on it, or list what it holds. */
export function ChartContent({
  controller: { viewport, size, moveTo },
  frame: { insets, controlBoxes },
  dayStates,
  selectedHarbour,
  onBackgroundPress,
}: ChartContentProps): ReactElement {
  const { t } = useTranslation('chart');
  const { openScreen, selectHarbour } = useChartNavigation();
  const backgroundHandlers = useStationaryPress(onBackgroundPress);
  const scene = useChartScene({ viewport, size, selectedHarbour, controlBoxes }, dayStates);
  const [harbourChoices, setHarbourChoices] = useState<readonly HarbourItem[]>([]);
  const [anchorageChoices, setAnchorageChoices] = useState<readonly AnchorageItem[]>([]);

  function openAnchorage(id: string): void {
    openScreen({ pathname: '/anchorage/[id]', params: { id } });
  }

  function handleHarbourPress({ members }: Cluster<HarbourItem>): void {
    const target = findExpandedViewport(members, HARBOUR_SPACING, viewport.zoom, size, insets);
    if (members.length === 1) selectHarbour(members[0].harbour);
    else if (target) moveTo(target);
    else setHarbourChoices(members);
  }

  function handleAnchoragePress({ members }: Cluster<AnchorageItem>): void {
    const target = findExpandedViewport(members, ANCHORAGE_SPACING, viewport.zoom, size, insets);
    if (members.length === 1) openAnchorage(members[0].anchorage.id);
    else if (target) moveTo(target);
    else setAnchorageChoices(members);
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
      {harbourChoices.length > 0 && (
        <HarbourChoiceSheet
          members={harbourChoices}
          dayStates={dayStates}
          onSelect={selectHarbour}
          onClose={() => setHarbourChoices([])}
        />
      )}
      {anchorageChoices.length > 0 && (
        <PinChoiceSheet
          title={t('choice.anchorage')}
          choices={anchorageChoices.map(({ anchorage: { id, name } }) => ({
            id,
            title: name,
            onSelect: () => openAnchorage(id),
          }))}
          onClose={() => setAnchorageChoices([])}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ background: { ...StyleSheet.absoluteFill, cursor: 'auto' } });
