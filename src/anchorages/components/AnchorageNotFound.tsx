import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StatusView } from '@/ui/components/StatusView';

export function AnchorageNotFound(): ReactElement {
  const { t } = useTranslation('anchorages');
  return (
    <StatusView
      icon="help"
      title={t('detail.notFoundTitle')}
      message={t('detail.notFoundMessage')}
      action={{ label: t('detail.showAll'), onPress: () => router.dismissTo('/anchorages') }}
    />
  );
}
