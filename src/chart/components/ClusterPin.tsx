import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Circle, Path } from 'react-native-svg';

import { useLocale } from '@/i18n/hooks/useLocale';
import { SvgLabel } from '@/ui/drawings/SvgLabel';
import { useColors } from '@/ui/hooks/useColors';

import { buildRingPaths, countStatus, RING_RADIUS, type StatusCounts } from '../clusterRing';
import { findPhase } from '../dayStates';
import { findSoleTimedHarbour, getClusterName, hasStateRing } from '../harbourClusters';
import { useChartTimeSelector } from '../hooks/useChartTime';
import { createLabelDetail } from '../pinText';
import type { HarbourPinProps } from './HarbourPin';
import { PinFrame } from './PinFrame';

const DIAMOND_PATH = 'M0-12.5L12.5 0L0 12.5L-12.5 0Z';
const CIRCLE_PATH = 'M0-10A10 10 0 0 1 0 10A10 10 0 0 1 0-10Z';

export function ClusterPin({ pin, dayStates, onPress }: HarbourPinProps): ReactElement {
  const { t } = useTranslation('chart');
  const locale = useLocale();
  const { members } = pin.cluster;
  const open = useChartTimeSelector((timeMs) => countStatus(dayStates, members, timeMs, 'open'));
  const closed = useChartTimeSelector((timeMs) =>
    countStatus(dayStates, members, timeMs, 'closed'),
  );
  const timedHarbour = findSoleTimedHarbour(members);
  const phase = useChartTimeSelector(
    (timeMs) => timedHarbour && findPhase(dayStates, timedHarbour, timeMs),
  );
  const total = members.length;
  const noTimes = total - open - closed;
  // "0/5" would read as five closed harbours.
  const hasTimes = noTimes < total;
  const name = getClusterName(pin.cluster);
  return (
    <PinFrame
      pin={pin}
      accessibilityLabel={
        hasTimes
          ? t('cluster.withStates', { name, total, open, closed })
          : t('cluster.withoutStates', { name, total })
      }
      detail={timedHarbour && phase ? createLabelDetail(locale, timedHarbour, phase) : undefined}
      onPress={() => onPress(pin.cluster)}
    >
      {hasStateRing(members) ? (
        <StateRing
          counts={{ open, closed, noTimes }}
          text={hasTimes ? `${open}/${total}` : `${total}`}
        />
      ) : (
        <CountBadge count={total} isDiamond={dayStates !== null} />
      )}
    </PinFrame>
  );
}

function StateRing({ counts, text }: { counts: StatusCounts; text: string }): ReactElement {
  const colors = useColors();
  const ring = buildRingPaths(counts);
  return (
    <>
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
        text={text}
        color={colors.textPrimary}
        weight="bold"
        anchor="middle"
        maxWidth={2 * RING_RADIUS - 5}
      />
    </>
  );
}

/** The diamond means no times. While states are not shown, the badge is round. */
function CountBadge({ count, isDiamond }: { count: number; isDiamond: boolean }): ReactElement {
  const { surface, textSecondary } = useColors();
  return (
    <>
      <Path
        d={isDiamond ? DIAMOND_PATH : CIRCLE_PATH}
        fill={surface}
        stroke={textSecondary}
        strokeWidth={1.6}
        strokeLinejoin="round"
      />
      <SvgLabel
        x={0}
        y={4}
        text={`${count}`}
        color={textSecondary}
        size={11}
        weight="bold"
        anchor="middle"
        maxWidth={13}
      />
    </>
  );
}
