import type { ReactElement } from 'react';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import { StyleSheet, useWindowDimensions, View, type TextInputProps } from 'react-native';

import { useColors } from '../hooks/useColors';
import { SPACING } from '../theme/metrics';
import { AppText } from './AppText';
import { AppTextInput } from './AppTextInput';
import { FieldRow } from './FieldRow';

export interface FormFieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
  label: string;
  hint?: string;
}

interface TextFieldProps<Values extends FieldValues, Output>
  extends
    FormFieldProps<Values, Output>,
    Pick<TextInputProps, 'autoCapitalize' | 'autoFocus' | 'keyboardType' | 'placeholder'> {
  unit?: string;
  /** A narrow input beside its label, for numbers and times. */
  isShort?: boolean;
}

const SHORT_INPUT_WIDTH = 112;

export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  unit,
  isShort = false,
  ...inputProps
}: TextFieldProps<Values, Output>): ReactElement {
  const colors = useColors();
  const { fontScale } = useWindowDimensions();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  const boxStyle = {
    width: isShort ? SHORT_INPUT_WIDTH * fontScale : undefined,
    backgroundColor: colors.surfaceVariant,
    borderColor: error ? colors.closedText : colors.surfaceVariant,
  };
  return (
    <FieldRow label={label} hint={hint} error={error?.message} isStacked={!isShort}>
      <View style={[styles.box, boxStyle]}>
        <AppTextInput
          ref={ref}
          accessibilityLabel={label}
          accessibilityHint={error?.message ?? hint}
          returnKeyType="done"
          {...inputProps}
          value={value}
          onChangeText={onChange}
          onBlur={onBlur}
          style={[styles.input, isShort && styles.shortInput]}
        />
        {unit !== undefined && (
          <AppText variant="label" weight="regular" color="textSecondary">
            {unit}
          </AppText>
        )}
      </View>
    </FieldRow>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    borderRadius: 12,
    borderWidth: 1,
  },
  input: { flex: 1 },
  shortInput: { textAlign: 'right' },
});
