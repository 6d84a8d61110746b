import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { AppText } from '@/ui/components/AppText';
import { useColors } from '@/ui/hooks/useColors';
import { RADII } from '@/ui/theme/metrics';

interface AttributionProps {
  /** Adds the credit for town names. */
  readonly hasTowns?: boolean;
  readonly style?: StyleProp<ViewStyle>;
}

/** The ODbL requires this credit wherever the coastline is shown. */
export function Attribution({ hasTowns = false, style }: AttributionProps): ReactElement {
  const { t } = useTranslation('coastline');
  const backgroundColor = useColors().overlayBackground;
  return (
    <View style={[styles.frame, style]}>
      <View style={[styles.background, { backgroundColor }]} />
      <AppText variant="caption" color="textSecondary" allowFontScaling={false} style={styles.text}>
        {hasTowns ? `${t('attribution')}, GeoNames` : t('attribution')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { paddingHorizontal: 6, pointerEvents: 'none' },
  background: { ...StyleSheet.absoluteFill, borderRadius: RADII.round, opacity: 0.7 },
  text: { fontSize: 11 },
});
