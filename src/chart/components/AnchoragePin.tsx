import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Circle, G } from 'react-native-svg';

import { AnchorShape } from '@/anchorages/components/AnchorShape';
import { SvgLabel } from '@/ui/drawings/SvgLabel';
import { useColors } from '@/ui/hooks/useColors';

import type { AnchorageItem, Pin } from '../chartScene';
import type { Cluster } from '../clusters';
import { PinFrame } from './PinFrame';

interface AnchoragePinProps {
  readonly pin: Pin<AnchorageItem>;
  onPress(cluster: Cluster<AnchorageItem>): void;
}

export function AnchoragePin({ pin, onPress }: AnchoragePinProps): ReactElement {
  const { t } = useTranslation('chart');
  const colors = useColors();
  const { members } = pin.cluster;
  const total = members.length;
  return (
    <PinFrame
      pin={pin}
      accessibilityLabel={
        total > 1
          ? t('anchorage.cluster', { total })
          : t('anchorage.single', { name: members[0].anchorage.name })
      }
      onPress={() => onPress(pin.cluster)}
    >
      <Circle r={13} fill={colors.primary} stroke={colors.surface} strokeWidth={2} />
      <G transform="scale(0.8)">
        <AnchorShape x={0} y={0} color={colors.onPrimary} />
      </G>
      {total > 1 && (
        <>
          <Circle cx={12} cy={-12} r={10} fill={colors.surface} stroke={colors.primary} />
          <SvgLabel
            x={12}
            y={-8.2}
            text={String(total)}
            color={colors.primary}
            size={11}
            weight="bold"
            anchor="middle"
            maxWidth={17}
          />
        </>
      )}
    </PinFrame>
  );
}
