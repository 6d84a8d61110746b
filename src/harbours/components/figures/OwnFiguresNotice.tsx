import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useLocale } from '@/i18n/hooks/useLocale';
import { Notice } from '@/ui/components/Notice';

import { describeOwnFields, describeUpdates } from '../../figures/noticeText';
import { hasOwnFigures, type Harbour } from '../../harbour';
import { usePointNames } from './usePointNames';

/** Says which figures are the user's, and what an update has changed since. Opens the form. */
export function OwnFiguresNotice({ harbour }: { harbour: Harbour }): ReactElement | null {
  const { t } = useTranslation('figures');
  const locale = useLocale();
  const getPointName = usePointNames();
  if (harbour.origin === 'bundled' && !hasOwnFigures(harbour)) return null;

  function openForm(): void {
    router.push({ pathname: '/harbour-figures', params: { id: harbour.id } });
  }

  if (harbour.origin === 'removed') {
    return (
      <Notice title={t('notice.removedTitle')} message={t('notice.removed')} onPress={openForm} />
    );
  }
  if (harbour.updatedFields.length > 0) {
    const message = `${describeUpdates(locale, harbour, getPointName)}\n${t('notice.stillApplies')}`;
    return <Notice title={t('notice.updatedTitle')} message={message} onPress={openForm} />;
  }
  const isOwnHarbour = harbour.origin === 'own';
  return (
    <Notice
      tone="info"
      icon="create"
      title={t(isOwnHarbour ? 'notice.ownHarbourTitle' : 'notice.ownTitle')}
      message={
        isOwnHarbour
          ? t('notice.ownHarbour')
          : t('notice.own', { fields: describeOwnFields(locale, harbour) })
      }
      onPress={openForm}
    />
  );
}
