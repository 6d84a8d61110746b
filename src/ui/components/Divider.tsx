import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useColors } from '../hooks/useColors';
import { GUTTER } from '../theme/metrics';

export function Divider({ inset = GUTTER }: { inset?: number }): ReactElement {
  const backgroundColor = useColors().divider;
  return (
    <View style={{ height: StyleSheet.hairlineWidth, marginHorizontal: inset, backgroundColor }} />
  );
}
