import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLayout } from '../hooks/useLayout';
import { GUTTER, SPACING } from '../theme/metrics';
import { AppText } from './AppText';
import { OptionRows, type Option } from './OptionRows';
import { SegmentedControl } from './SegmentedControl';

interface ChoiceRowProps<Value> {
  readonly label?: string;
  readonly options: readonly Option<Value>[];
  readonly value: Value;
  onChange(value: Value): void;
}

/** Segments inside a `Section`, or one row for each option where they would not fit. */
export function ChoiceRow<Value>({ label, ...choiceProps }: ChoiceRowProps<Value>): ReactElement {
  const { isCramped } = useLayout();
  return (
    <View>
      {label !== undefined && (
        <AppText variant="label" style={styles.label}>
          {label}
        </AppText>
      )}
      {isCramped ? (
        <OptionRows {...choiceProps} />
      ) : (
        <View style={styles.segments}>
          <SegmentedControl {...choiceProps} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  label: { paddingHorizontal: GUTTER, paddingTop: SPACING.md },
  segments: { paddingHorizontal: GUTTER, paddingVertical: 10 },
});
