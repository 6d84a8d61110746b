import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Circle } from 'react-native-svg';

import { AnchoredView } from '@/coastline/components/AnchoredView';
import { projectPosition } from '@/coastline/mercator';
import type { Position } from '@/geo/position';
import { Drawing } from '@/ui/drawings/Drawing';
import { useColors } from '@/ui/hooks/useColors';

const SIZE = { width: 40, height: 40 };

/** The last fix of the locate button. It does not follow the boat. */
export function OwnPositionDot({ position }: { readonly position: Position }): ReactElement {
  const { t } = useTranslation('chart');
  const { primary, surface } = useColors();
  return (
    <AnchoredView point={projectPosition(position)} size={SIZE}>
      <View style={styles.dot}>
        <Drawing {...SIZE} accessibilityLabel={t('locate.position')}>
          <Circle cx={20} cy={20} r={19} fill={primary} fillOpacity={0.18} />
          <Circle cx={20} cy={20} r={8} fill={primary} stroke={surface} strokeWidth={3} />
        </Drawing>
      </View>
    </AnchoredView>
  );
}

const styles = StyleSheet.create({ dot: { pointerEvents: 'none' } });
