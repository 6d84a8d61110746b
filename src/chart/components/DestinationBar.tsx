import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg from 'react-native-svg';

import { AppText } from '@/ui/components/AppText';
import { PressTarget } from '@/ui/components/PressTarget';
import { useColors } from '@/ui/hooks/useColors';
import { SPACING, TOUCH_TARGET } from '@/ui/theme/metrics';

import { MAX_CONTROL_FONT_SCALE } from '../chartFrame';
import { useChartNavigation } from '../hooks/useChartNavigation';
import { SymbolShape } from './SymbolShape';

interface DestinationBarProps {
  /** `stacked` puts each symbol above its name, `inline` beside it; `symbols` omits the names. */
  readonly appearance: 'stacked' | 'inline' | 'symbols';
}

const DESTINATIONS = [
  { name: 'harbours', href: '/harbours', symbol: 'lighthouse' },
  { name: 'tides', href: '/tides', symbol: 'waves' },
  { name: 'anchorages', href: '/anchorages', symbol: 'anchor' },
  { name: 'passage', href: '/passage', symbol: 'sailboat' },
] as const;

/** Below this window width divided by the font scale, four names do not fit in a row. */
const MIN_ROW_WIDTH = 320;

export function DestinationBar({ appearance }: DestinationBarProps): ReactElement {
  const { t } = useTranslation('chart');
  const { primary } = useColors();
  const { openScreen } = useChartNavigation();
  const { width, fontScale } = useWindowDimensions();
  const isGrid = appearance === 'stacked' && width / fontScale < MIN_ROW_WIDTH;
  return (
    <View style={[styles.bar, isGrid && styles.grid]}>
      {DESTINATIONS.map(({ name, href, symbol }) => (
        <PressTarget
          key={name}
          accessibilityLabel={t(`destination.${name}`)}
          onPress={() => openScreen(href)}
          style={[styles.target, isGrid ? styles.gridCell : styles[appearance]]}
        >
          <Svg width={24} height={24}>
            <SymbolShape name={symbol} color={primary} />
          </Svg>
          {appearance !== 'symbols' && (
            <AppText weight="semibold" maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}>
              {t(`destination.${name}`)}
            </AppText>
          )}
        </PressTarget>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row' },
  grid: { flexWrap: 'wrap', paddingVertical: SPACING.xs },
  target: { minWidth: TOUCH_TARGET, minHeight: TOUCH_TARGET, alignItems: 'center' },
  stacked: { flexGrow: 1, gap: 3, paddingTop: 9, paddingBottom: 10 },
  inline: { flexDirection: 'row', gap: 6, paddingHorizontal: 9 },
  symbols: { justifyContent: 'center' },
  gridCell: { width: '50%', flexDirection: 'row', gap: 6, paddingLeft: SPACING.sm },
});
