import type { ReactElement } from 'react';
import { Text, type TextProps, type TextStyle } from 'react-native';

import { useColors } from '../hooks/useColors';
import type { ColorName } from '../theme/colors';
import {
  FONT_FAMILIES,
  TEXT_VARIANTS,
  type FontWeight,
  type TextVariant,
} from '../theme/typography';

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  weight?: FontWeight;
  align?: TextStyle['textAlign'];
}

export function AppText({
  variant = 'body',
  color = 'textPrimary',
  weight,
  align,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const colors = useColors();
  const { weight: defaultWeight, maxFontScale, ...metrics } = TEXT_VARIANTS[variant];
  const textStyle: TextStyle = {
    ...metrics,
    color: colors[color],
    fontFamily: FONT_FAMILIES[weight ?? defaultWeight],
    // Inter's tabular set also widens hyphens and spaces, so it applies only to text with digits.
    fontVariant: hasDigit(textProps.children) ? ['tabular-nums'] : undefined,
    textAlign: align,
  };
  return <Text maxFontSizeMultiplier={maxFontScale} {...textProps} style={[textStyle, style]} />;
}

function hasDigit(children: TextProps['children']): boolean {
  return [children].flat().some((child) => typeof child !== 'object' && /\d/.test(String(child)));
}
