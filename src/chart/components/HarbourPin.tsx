import type { ReactElement } from 'react';
import { Circle, G } from 'react-native-svg';

import { useLocale } from '@/i18n/hooks/useLocale';
import { StatusPinShape } from '@/ui/drawings/StatusPin';
import { useColors } from '@/ui/hooks/useColors';

import type { Pin } from '../chartScene';
import type { Cluster } from '../clusters';
import { findPhase, type DayStates } from '../dayStates';
import type { HarbourItem } from '../harbourClusters';
import { useChartTimeSelector } from '../hooks/useChartTime';
import { createLabelDetail, describePhase } from '../pinText';
import { PinFrame } from './PinFrame';

export interface HarbourPinProps {
  readonly pin: Pin<HarbourItem>;
  /** Null while loading and when the subscription has lapsed. The pin then shows no state. */
  readonly dayStates: DayStates | null;
  onPress(cluster: Cluster<HarbourItem>): void;
}

const SELECTED_SCALE = 1.75;
const HALO_COLORS = { open: 'openFill', closed: 'closedText', noTimes: 'primary' } as const;

export function HarbourPin({
  pin,
  dayStates,
  isSelected = false,
  onPress,
}: HarbourPinProps & { readonly isSelected?: boolean }): ReactElement {
  const locale = useLocale();
  const colors = useColors();
  const { harbour } = pin.cluster.members[0];
  const phase = useChartTimeSelector((timeMs) => findPhase(dayStates, harbour, timeMs));
  const status = phase?.state.status;
  const headline = phase && describePhase(locale, harbour, phase);
  return (
    <PinFrame
      pin={pin}
      accessibilityLabel={headline ? `${harbour.name}, ${headline}` : harbour.name}
      detail={phase && createLabelDetail(locale, harbour, phase)}
      isSelected={isSelected}
      onPress={() => onPress(pin.cluster)}
    >
      {isSelected && (
        <Circle r={31} fill={colors[HALO_COLORS[status ?? 'noTimes']]} fillOpacity={0.24} />
      )}
      <G transform={`scale(${isSelected ? SELECTED_SCALE : 1})`}>
        {status ? (
          <StatusPinShape status={status} hasRing />
        ) : (
          <Circle r={7.5} fill={colors.textSecondary} stroke={colors.surface} strokeWidth={2.5} />
        )}
      </G>
    </PinFrame>
  );
}
