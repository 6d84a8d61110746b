import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/ui/components/AppText';
import { PressTarget } from '@/ui/components/PressTarget';
import { SPACING, TOUCH_TARGET } from '@/ui/theme/metrics';

import { MAX_CONTROL_FONT_SCALE } from '../chartFrame';
import { useChartNavigation } from '../hooks/useChartNavigation';
import { DESTINATIONS, DestinationSymbol } from './DestinationSymbol';

interface DestinationBarProps {
  /** `stacked` puts each symbol above its name, `inline` beside it; `symbols` omits the names. */
  readonly appearance: 'stacked' | 'inline' | 'symbols';
}

/** Below this window width divided by the font scale, four names do not fit in a row. */
const MIN_ROW_WIDTH = 320;

export function DestinationBar({ appearance }: DestinationBarProps): ReactElement {
  const { t } = useTranslation('chart');
  const { openScreen } = useChartNavigation();
  const { width, fontScale } = useWindowDimensions();
  const isGrid = appearance === 'stacked' && width / fontScale < MIN_ROW_WIDTH;
  return (
    <View style={[styles.bar, appearance === 'stacked' && styles.wrapping]}>
      {DESTINATIONS.map((name) => (
        <PressTarget
          key={name}
          accessibilityLabel={t(`destination.${name}`)}
          onPress={() => openScreen(`/${name}`)}
          style={[styles.target, isGrid ? styles.gridCell : styles[appearance]]}
        >
          <DestinationSymbol name={name} />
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
  wrapping: { flexWrap: 'wrap' },
  target: { minWidth: TOUCH_TARGET, minHeight: TOUCH_TARGET, alignItems: 'center' },
  stacked: { flexGrow: 1, gap: 3, paddingTop: 9, paddingBottom: 10 },
  inline: { flexDirection: 'row', gap: 6, paddingHorizontal: 10 },
  symbols: { justifyContent: 'center' },
  gridCell: { minWidth: '50%', flexGrow: 1, flexDirection: 'row', gap: 6, paddingLeft: SPACING.sm },
});
