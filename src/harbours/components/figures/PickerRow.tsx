import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { FieldError } from '@/ui/components/FieldError';
import { ListRow } from '@/ui/components/ListRow';
import { GUTTER, SPACING } from '@/ui/theme/metrics';

interface PickerRowProps {
  readonly label: string;
  /** Undefined shows `prompt`. */
  readonly value: string | undefined;
  readonly prompt: string;
  readonly error: string | undefined;
  onPress(): void;
}

export function PickerRow({ label, value, prompt, error, onPress }: PickerRowProps): ReactElement {
  return (
    <View>
      <ListRow
        isProminent
        title={label}
        subtitle={value}
        value={value === undefined ? prompt : undefined}
        valueColor="primary"
        onPress={onPress}
      />
      {error !== undefined && (
        <View style={styles.error}>
          <FieldError message={error} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  error: { paddingHorizontal: GUTTER, paddingBottom: SPACING.md },
});
