import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useColors } from '../hooks/useColors';
import { GUTTER, RADII, SPACING } from '../theme/metrics';
import { AppTextInput } from './AppTextInput';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

interface SearchFieldProps {
  placeholder: string;
  value: string;
  onChange(value: string): void;
  autoFocus?: boolean;
}

export function SearchField({
  placeholder,
  value,
  onChange,
  autoFocus,
}: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={[styles.field, { backgroundColor: useColors().surfaceVariant }]}>
      <Icon name="search" size={20} color="textSecondary" />
      <AppTextInput
        accessibilityLabel={placeholder}
        role="searchbox"
        autoCapitalize="none"
        autoFocus={autoFocus}
        enterKeyHint="search"
        placeholder={placeholder}
        value={value}
        onChangeText={onChange}
        style={styles.input}
      />
      {value !== '' && (
        <IconButton
          icon="close-circle"
          background="none"
          color="textSecondary"
          accessibilityLabel={t('action.clear')}
          onPress={() => onChange('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: GUTTER,
    borderRadius: RADII.round,
  },
  input: { flex: 1 },
});
