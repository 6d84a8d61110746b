import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useColors } from '../hooks/useColors';
import { RADII, SPACING } from '../theme/metrics';
import { TONES, type Tone } from '../theme/tones';
import { AppText } from './AppText';

export function Badge({ label, tone }: { label: string; tone: Tone }): ReactElement {
  const backgroundColor = useColors()[TONES[tone].background];
  return (
    <View style={[styles.badge, { backgroundColor }]}>
      <AppText weight="semibold" color={TONES[tone].foreground}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { paddingHorizontal: SPACING.md, paddingVertical: 5, borderRadius: RADII.round },
});
