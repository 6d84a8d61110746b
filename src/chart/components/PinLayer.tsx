import type { ReactElement } from 'react';

import { PlaceNames } from '@/coastline/components/PlaceNames';

import type { AnchorageItem, ChartScene } from '../chartScene';
import type { Cluster } from '../clusters';
import type { DayStates } from '../dayStates';
import type { HarbourItem } from '../harbourClusters';
import { AnchoragePin } from './AnchoragePin';
import { ClusterPin } from './ClusterPin';
import { HarbourPin } from './HarbourPin';

interface PinLayerProps {
  readonly scene: ChartScene;
  readonly dayStates: DayStates | null;
  onHarbourPress(cluster: Cluster<HarbourItem>): void;
  onAnchoragePress(cluster: Cluster<AnchorageItem>): void;
}

/** Names and pins, from back to front. */
export function PinLayer({
  scene: { placeLabels, anchoragePins, harbourPins, selectedPin },
  dayStates,
  onHarbourPress,
  onAnchoragePress,
}: PinLayerProps): ReactElement {
  return (
    <>
      <PlaceNames labels={placeLabels} />
      {anchoragePins.map((pin) => (
        <AnchoragePin
          key={pin.cluster.members[0].anchorage.id}
          pin={pin}
          onPress={onAnchoragePress}
        />
      ))}
      {harbourPins.map((pin) => {
        const PinView = pin.cluster.members.length > 1 ? ClusterPin : HarbourPin;
        const key = pin.cluster.members[0].harbour.id;
        return <PinView key={key} pin={pin} dayStates={dayStates} onPress={onHarbourPress} />;
      })}
      {selectedPin && (
        <HarbourPin
          key={selectedPin.cluster.members[0].harbour.id}
          pin={selectedPin}
          dayStates={dayStates}
          isSelected
          onPress={onHarbourPress}
        />
      )}
    </>
  );
}
