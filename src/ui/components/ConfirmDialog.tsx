import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { SPACING } from '../theme/metrics';
import { AppText } from './AppText';
import { Button } from './Button';
import { Card } from './Card';
import { ModalLayer } from './ModalLayer';

interface ConfirmDialogProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm(): void;
  onCancel(): void;
}

/** Confirms a destructive action. The system alert is not used because it ignores the night theme. */
export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onCancel,
}: ConfirmDialogProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ModalLayer onDismiss={onCancel}>
      <View style={styles.frame}>
        <Card role="alertdialog" style={styles.dialog}>
          <ScrollView contentContainerStyle={styles.content}>
            <AppText variant="title" role="heading">
              {title}
            </AppText>
            <AppText color="textSecondary" style={styles.message}>
              {message}
            </AppText>
            <Button label={confirmLabel} variant="destructive" onPress={onConfirm} />
            <Button
              label={cancelLabel ?? t('action.cancel')}
              variant="neutral"
              onPress={onCancel}
            />
          </ScrollView>
        </Card>
      </View>
    </ModalLayer>
  );
}

const styles = StyleSheet.create({
  frame: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACING.xxl,
    pointerEvents: 'box-none',
  },
  dialog: { width: '100%', maxWidth: 340, flexShrink: 1 },
  content: { gap: SPACING.sm, padding: SPACING.xl },
  message: { marginBottom: SPACING.sm },
});
