import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useFormatter } from '@/i18n/hooks/useLocale';

import { playSelectionHaptic } from '../haptics';
import { useColors } from '../hooks/useColors';
import { stepValue, type StepRange } from '../stepValue';
import { FONT_FAMILIES, TEXT_VARIANTS } from '../theme/typography';
import { AppText } from './AppText';
import { AppTextInput } from './AppTextInput';
import { FieldRow } from './FieldRow';
import { IconButton } from './IconButton';
import type { FormFieldProps } from './TextField';

interface StepperFieldProps<Values extends FieldValues, Output> extends FormFieldProps<
  Values,
  Output
> {
  /** In the displayed unit. It limits the buttons; the form's schema checks typed text. */
  range: StepRange;
  unit: string;
}

const CHARACTER_WIDTH = 14;
const MIN_CHARACTER_COUNT = 4;
const MAX_CHARACTER_COUNT = 7;

/** A number that can be stepped or typed. */
export function StepperField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  range,
  unit,
}: StepperFieldProps<Values, Output>): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const { formatDecimal } = useFormatter();
  const { fontScale } = useWindowDimensions();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });

  const characterCount = Math.min(Math.max(value.length, MIN_CHARACTER_COUNT), MAX_CHARACTER_COUNT);
  const inputWidth = characterCount * CHARACTER_WIDTH * fontScale;

  function applyStep(direction: 1 | -1): void {
    playSelectionHaptic();
    onChange(
      formatDecimal(stepValue(value, direction, range), Number.isInteger(range.step) ? 0 : 1),
    );
  }

  return (
    <FieldRow label={label} hint={hint} error={error?.message}>
      <View style={styles.stepper}>
        <IconButton
          icon="remove"
          color="primary"
          accessibilityLabel={t('field.decrease', { label })}
          onPress={() => applyStep(-1)}
        />
        <View style={styles.reading}>
          <AppTextInput
            ref={ref}
            accessibilityLabel={label}
            accessibilityHint={error?.message ?? hint}
            keyboardType="decimal-pad"
            returnKeyType="done"
            placeholder="–"
            selectTextOnFocus
            value={value}
            onChangeText={onChange}
            onBlur={onBlur}
            style={[
              styles.input,
              {
                width: inputWidth,
                color: error ? colors.closedText : colors.textPrimary,
              },
            ]}
          />
          <AppText variant="title">{unit}</AppText>
        </View>
        <IconButton
          icon="add"
          color="primary"
          accessibilityLabel={t('field.increase', { label })}
          onPress={() => applyStep(1)}
        />
      </View>
    </FieldRow>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center' },
  reading: { flexDirection: 'row', alignItems: 'center', gap: 5, paddingRight: 14 },
  input: {
    fontFamily: FONT_FAMILIES.bold,
    fontSize: TEXT_VARIANTS.title.fontSize,
    textAlign: 'right',
  },
});
