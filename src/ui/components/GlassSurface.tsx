import { GlassView, isLiquidGlassAvailable } from 'expo-glass-effect';
import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { useColors, useThemeName } from '../hooks/useColors';

/** Floats over the chart or a drawing: system glass where it exists, otherwise a solid surface. */
export function GlassSurface({ style, ...viewProps }: ViewProps): ReactElement {
  const colors = useColors();
  // Glass has white highlights, which the night theme excludes.
  const isNight = useThemeName() === 'night';
  if (isLiquidGlassAvailable() && !isNight) return <GlassView style={style} {...viewProps} />;
  const solidStyle = {
    backgroundColor: colors.overlayBackground,
    borderColor: colors.divider,
    borderWidth: StyleSheet.hairlineWidth,
    boxShadow: `0 6px 22px ${colors.shadow}`,
  };
  return <View style={[solidStyle, style]} {...viewProps} />;
}
