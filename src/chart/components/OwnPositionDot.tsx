import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Circle } from 'react-native-svg';

import { AnchoredView } from '@/coastline/components/AnchoredView';
import { projectPosition } from '@/coastline/mercator';
import type { Position } from '@/geo/position';
import { MS_PER_MINUTE } from '@/time/durations';
import { useNowMs } from '@/time/hooks/useClock';
import { Drawing } from '@/ui/drawings/Drawing';
import { useColors } from '@/ui/hooks/useColors';

export interface PositionFix {
  readonly position: Position;
  readonly timeMs: number;
}

const SIZE = { width: 40, height: 40 };
/** The dot does not follow the boat, so an older fix would be taken for its position. */
const MAX_FIX_AGE_MS = 5 * MS_PER_MINUTE;

/** The last fix of the locate button. */
export function OwnPositionDot({ fix }: { readonly fix: PositionFix }): ReactElement | null {
  const { t } = useTranslation('chart');
  const { primary, surface } = useColors();
  const nowMs = useNowMs();
  if (nowMs - fix.timeMs > MAX_FIX_AGE_MS) return null;
  return (
    <AnchoredView point={projectPosition(fix.position)} size={SIZE}>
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
