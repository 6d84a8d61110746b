import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { useColors } from '../hooks/useColors';
import { GUTTER, RADII } from '../theme/metrics';

interface CardProps extends ViewProps {
  isPadded?: boolean;
}

export function Card({ isPadded = false, style, ...viewProps }: CardProps): ReactElement {
  const backgroundColor = useColors().surface;
  return (
    <View
      style={[styles.card, isPadded && styles.padded, { backgroundColor }, style]}
      {...viewProps}
    />
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADII.group, borderCurve: 'continuous', overflow: 'hidden' },
  padded: { padding: GUTTER },
});
