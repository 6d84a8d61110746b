import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useObservable } from '@/storage/hooks/useObservable';
import { Notice } from '@/ui/components/Notice';

import { useAlertStore } from '../hooks/useAlertStore';

interface DeliveryNoticesProps {
  /** Android reports a first refusal as `undetermined`, because it lets the app ask again. */
  readonly wasRefused: boolean;
}

/** Explains anything that stops or delays notifications. */
export function DeliveryNotices({ wasRefused }: DeliveryNoticesProps): ReactElement {
  const { t } = useTranslation('alerts');
  const store = useAlertStore();
  const permission = useObservable(store.permission);
  const hasSchedulingError = useObservable(store.hasSchedulingError);
  const isDenied = permission === 'denied' || (permission === 'undetermined' && wasRefused);
  return (
    <>
      {isDenied && (
        <Notice
          icon="notifications-off"
          title={t('problem.deniedTitle')}
          message={t('problem.deniedMessage')}
          onPress={store.openSettings}
        />
      )}
      {permission === 'inexact' && (
        <Notice
          icon="alarm"
          title={t('problem.inexactTitle')}
          message={t('problem.inexactMessage')}
          onPress={store.openSettings}
        />
      )}
      {hasSchedulingError && (
        <Notice title={t('problem.schedulingTitle')} message={t('problem.schedulingMessage')} />
      )}
    </>
  );
}
