import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { AppText } from '@/ui/components/AppText';
import { PressTarget } from '@/ui/components/PressTarget';
import { useColors } from '@/ui/hooks/useColors';
import { useLayout } from '@/ui/hooks/useLayout';
import { GUTTER, SPACING } from '@/ui/theme/metrics';
import { TONES } from '@/ui/theme/tones';

import type { Anchorage } from '../../anchorage';
import { useRowText } from '../../hooks/useRowText';
import { AnchorShape } from '../AnchorShape';

const DISC_RADIUS = 18;
/** On a narrower screen the caption of the clearance would squeeze the name. */
const MIN_CAPTIONED_WIDTH = 360;

export function AnchorageRow({ anchorage }: { anchorage: Anchorage }): ReactElement {
  const { t } = useTranslation('anchorages');
  const colors = useColors();
  const { isCramped, screenWidth } = useLayout();
  const { detail, figure, hasClearance, tone } = useRowText(anchorage);
  const { foreground, background } = TONES[tone];
  const figureLabel = hasClearance ? t('state.underKeel', { clearance: figure }) : figure;
  const align = isCramped ? 'left' : 'right';
  return (
    <PressTarget
      accessibilityLabel={[anchorage.name, figureLabel, detail].filter(Boolean).join(', ')}
      onPress={() => router.push({ pathname: '/anchorage/[id]', params: { id: anchorage.id } })}
      style={styles.row}
    >
      <Svg width={2 * DISC_RADIUS} height={2 * DISC_RADIUS}>
        <Circle cx={DISC_RADIUS} cy={DISC_RADIUS} r={DISC_RADIUS} fill={colors[background]} />
        <AnchorShape x={DISC_RADIUS} y={DISC_RADIUS} color={colors[foreground]} />
      </Svg>
      <View style={isCramped ? styles.fill : styles.columns}>
        <View style={!isCramped && styles.fill}>
          <AppText variant="label">{anchorage.name}</AppText>
          <AppText color="textSecondary">{detail}</AppText>
        </View>
        {figure !== null && (
          <View>
            <AppText variant="title" color={foreground} align={align}>
              {figure}
            </AppText>
            {hasClearance && screenWidth >= MIN_CAPTIONED_WIDTH && (
              <AppText color="textSecondary" align={align}>
                {t('section.underKeel')}
              </AppText>
            )}
          </View>
        )}
      </View>
    </PressTarget>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 66,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: GUTTER,
    paddingVertical: 10,
  },
  fill: { flex: 1 },
  columns: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
});
