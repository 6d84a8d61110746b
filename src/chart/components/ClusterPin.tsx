import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Circle, Path } from 'react-native-svg';

import { SvgLabel } from '@/ui/drawings/SvgLabel';
import { useColors } from '@/ui/hooks/useColors';

import { buildRingPaths, countStatus, RING_RADIUS } from '../clusterRing';
import { getClusterName } from '../harbourClusters';
import { useChartTimeSelector } from '../hooks/useChartTime';
import type { HarbourPinProps } from './HarbourPin';
import { PinFrame } from './PinFrame';

export function ClusterPin({ pin, dayStates, onPress }: HarbourPinProps): ReactElement {
  const { t } = useTranslation('chart');
  const colors = useColors();
  const { members } = pin.cluster;
  const open = useChartTimeSelector((timeMs) => countStatus(dayStates, members, timeMs, 'open'));
  const closed = useChartTimeSelector((timeMs) =>
    countStatus(dayStates, members, timeMs, 'closed'),
  );
  const total = members.length;
  const noTimes = total - open - closed;
  // "0/5" would read as five closed harbours.
  const hasTimes = noTimes < total;
  const ring = buildRingPaths({ open, closed, noTimes });
  const name = getClusterName(pin.cluster);
  return (
    <PinFrame
      pin={pin}
      accessibilityLabel={
        hasTimes
          ? t('cluster.withStates', { name, total, open, closed })
          : t('cluster.withoutStates', { name, total })
      }
      onPress={() => onPress(pin.cluster)}
    >
      <Circle cy={1} r={21.5} fill={colors.shadow} />
      <Circle r={21} fill={colors.surface} stroke={colors.divider} strokeWidth={0.75} />
      <Path d={ring.open} fill="none" stroke={colors.openFill} strokeWidth={4.5} />
      <Path d={ring.closed} fill="none" stroke={colors.closedText} strokeWidth={2.6} />
      <Path
        d={ring.noTimes}
        fill="none"
        stroke={colors.textSecondary}
        strokeOpacity={0.5}
        strokeWidth={1.6}
      />
      <SvgLabel
        x={0}
        y={4.4}
        text={hasTimes ? `${open}/${total}` : String(total)}
        color={colors.textPrimary}
        weight="bold"
        anchor="middle"
        maxWidth={2 * RING_RADIUS - 5}
      />
    </PinFrame>
  );
}
