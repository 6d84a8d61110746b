import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';

import { useColors } from '../hooks/useColors';
import type { ColorName } from '../theme/colors';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the control or text beside it carries the meaning. */
export function Icon({ name, size = 22, color = 'textPrimary' }: IconProps): ReactElement {
  const colors = useColors();
  return <Ionicons aria-hidden name={name} size={size} color={colors[color]} />;
}
