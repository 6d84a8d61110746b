import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ScreenFrame } from '@/ui/components/ScreenFrame';
import { SkyBackdrop } from '@/ui/components/SkyBackdrop';
import { useColors } from '@/ui/hooks/useColors';
import { useLayout } from '@/ui/hooks/useLayout';
import { GUTTER, RADII } from '@/ui/theme/metrics';

import { OnboardingSteps } from './OnboardingSteps';

const MAX_PANEL_HEIGHT = 880;

/** Fills a phone. On a wide window it is a centred panel. */
export function OnboardingScreen(): ReactElement {
  const colors = useColors();
  const { isWide, screenWidth } = useLayout();
  return (
    <View style={[styles.screen, isWide && styles.wideScreen]}>
      {isWide && <SkyBackdrop />}
      <View
        style={[
          styles.panel,
          { width: screenWidth, backgroundColor: colors.background },
          isWide && [styles.widePanel, { boxShadow: `0 6px 22px ${colors.shadow}` }],
        ]}
      >
        <ScreenFrame>
          <OnboardingSteps />
        </ScreenFrame>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  wideScreen: { paddingVertical: GUTTER },
  panel: { flex: 1 },
  widePanel: { maxHeight: MAX_PANEL_HEIGHT, borderRadius: RADII.card, overflow: 'hidden' },
});
