import { Host, Switch } from '@expo/ui';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useColors, useThemeName } from '../hooks/useColors';
import { Icon } from './Icon';
import { ListRow } from './ListRow';

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  isProminent?: boolean;
  value: boolean;
  onChange(value: boolean): void;
}

/** The whole row is the control; the native switch only shows its state. */
export function SwitchRow({ value, onChange, ...rowProps }: SwitchRowProps): ReactElement {
  const colors = useColors();
  const themeName = useThemeName();
  // The native switch has a white thumb, which the night theme excludes.
  const indicator =
    themeName === 'night' ? (
      <Icon name={value ? 'checkbox' : 'square-outline'} size={28} color="primary" />
    ) : (
      <View aria-hidden style={styles.indicator}>
        <Host matchContents ignoreSafeArea="all" colorScheme={themeName} seedColor={colors.primary}>
          <Switch value={value} onValueChange={onChange} />
        </Host>
      </View>
    );
  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-checked={value}
      trailing={indicator}
      onPress={() => onChange(!value)}
    />
  );
}

const styles = StyleSheet.create({ indicator: { pointerEvents: 'none' } });
