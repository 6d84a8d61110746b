import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLayout } from '../hooks/useLayout';
import { GUTTER, SPACING } from '../theme/metrics';
import { AppText } from './AppText';
import { FieldError } from './FieldError';

interface FieldRowProps {
  label: string;
  hint?: string;
  error?: string;
  /** Puts the control under the label, at full width. */
  isStacked?: boolean;
  children: ReactNode;
}

/** The label, hint and error around one control, for use inside a `Section`. */
export function FieldRow({
  label,
  hint,
  error,
  isStacked = false,
  children,
}: FieldRowProps): ReactElement {
  const isVertical = useLayout().isCramped || isStacked;
  return (
    <View style={styles.row}>
      <View style={isVertical ? styles.vertical : styles.horizontal}>
        <View style={!isVertical && styles.labels}>
          <AppText variant="label">{label}</AppText>
          {hint !== undefined && <AppText color="textSecondary">{hint}</AppText>}
        </View>
        {children}
      </View>
      <FieldError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: 6, paddingHorizontal: GUTTER, paddingVertical: 10 },
  horizontal: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: SPACING.sm,
  },
  vertical: { gap: 6 },
  // The control wraps to its own line before the label gets narrower than this.
  labels: { flexGrow: 1, flexBasis: 120 },
});
