import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/ui/components/Notice';

export function BoardRemovedNotice(): ReactElement {
  const { t } = useTranslation('anchorages');
  return (
    <Notice
      tone="info"
      icon="information-circle"
      title={t('draught.boardRemovedTitle')}
      message={t('draught.boardRemovedMessage')}
      onPress={() => router.push('/boat')}
    />
  );
}
