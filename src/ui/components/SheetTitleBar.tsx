import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { GUTTER, SPACING } from '../theme/metrics';
import type { TextVariant } from '../theme/typography';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface SheetTitleBarProps {
  title: string;
  variant: TextVariant;
  /** Controls before the close button. */
  trailing?: ReactNode;
  onClose(): void;
}

export function SheetTitleBar({
  title,
  variant,
  trailing,
  onClose,
}: SheetTitleBarProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.bar}>
      <AppText variant={variant} role="heading" maxFontSizeMultiplier={1.5} style={styles.title}>
        {title}
      </AppText>
      {trailing}
      <IconButton icon="close" accessibilityLabel={t('action.close')} onPress={onClose} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingTop: GUTTER,
    paddingBottom: SPACING.sm,
    paddingLeft: SPACING.xl,
    paddingRight: GUTTER,
  },
  title: { flex: 1, minWidth: 0 },
});
