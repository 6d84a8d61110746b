import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { FieldError } from '@/ui/components/FieldError';
import { GUTTER, SPACING } from '@/ui/theme/metrics';

/** The error under a form row that is not a `FieldRow`. */
export function RowError({ message }: { message: string | undefined }): ReactElement | null {
  if (message === undefined) return null;
  return (
    <View style={styles.frame}>
      <FieldError message={message} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { paddingHorizontal: GUTTER, paddingBottom: SPACING.md },
});
