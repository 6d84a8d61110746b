import type { ReactElement, Ref } from 'react';
import { Platform, TextInput, type TextInputProps, type TextStyle } from 'react-native';

import { useColors, useThemeName } from '../hooks/useColors';
import { TOUCH_TARGET } from '../theme/metrics';
import { FONT_FAMILIES, TEXT_VARIANTS } from '../theme/typography';

export interface AppTextInputProps extends TextInputProps {
  accessibilityLabel: string;
  ref?: Ref<TextInput>;
}

/** Hex alpha. iOS makes a selection translucent by itself; Android would hide the selected text. */
const SELECTION_ALPHA = Platform.OS === 'android' ? '55' : '';

export function AppTextInput({ style, ...inputProps }: AppTextInputProps): ReactElement {
  const colors = useColors();
  const keyboardAppearance = useThemeName() === 'light' ? 'light' : 'dark';
  const textStyle: TextStyle = {
    minHeight: TOUCH_TARGET,
    minWidth: 0,
    padding: 0,
    color: colors.textPrimary,
    fontFamily: FONT_FAMILIES.regular,
    fontSize: TEXT_VARIANTS.label.fontSize,
    outlineWidth: 0,
    outlineStyle: 'solid',
  };
  return (
    <TextInput
      autoCorrect={false}
      keyboardAppearance={keyboardAppearance}
      maxFontSizeMultiplier={TEXT_VARIANTS.label.maxFontScale}
      placeholderTextColor={colors.textSecondary}
      selectionColor={colors.primary + SELECTION_ALPHA}
      selectionHandleColor={colors.primary}
      cursorColor={colors.primary}
      {...inputProps}
      style={[textStyle, style]}
    />
  );
}
