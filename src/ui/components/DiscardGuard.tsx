import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from './ConfirmDialog';

/** While `isDirty`, asks before the screen is left by a button, a swipe or Android's back. */
export function DiscardGuard({ isDirty }: { isDirty: boolean }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [pendingAction, setPendingAction] = useState<NavigationAction | null>(null);
  usePreventRemove(isDirty, ({ data }) => setPendingAction(data.action));

  if (pendingAction === null) return null;
  return (
    <ConfirmDialog
      title={t('discard.title')}
      message={t('discard.message')}
      confirmLabel={t('discard.confirm')}
      cancelLabel={t('discard.cancel')}
      onCancel={() => setPendingAction(null)}
      onConfirm={() => {
        setPendingAction(null);
        navigation.dispatch(pendingAction);
      }}
    />
  );
}
