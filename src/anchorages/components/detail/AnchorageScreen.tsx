import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PageScreen } from '@/ui/components/PageScreen';

import { useAnchorages } from '../../hooks/useAnchorages';
import { useAnchorageStore } from '../../hooks/useAnchorageStore';
import { AnchorageNotFound } from '../AnchorageNotFound';
import { AnchoragePage } from './AnchoragePage';

interface AnchorageScreenProps {
  readonly id: string;
  renderAlertButton(anchorageId: string): ReactNode;
}

export function AnchorageScreen({ id, renderAlertButton }: AnchorageScreenProps): ReactElement {
  const { t } = useTranslation('anchorages');
  const store = useAnchorageStore();
  const anchorage = useAnchorages().find((candidate) => candidate.id === id);
  const isFound = anchorage !== undefined;

  useEffect(() => {
    // A failure only affects the order of the list, which does not warrant a message.
    if (isFound) store.markOpened(id).catch(() => undefined);
  }, [store, id, isFound]);

  if (anchorage) {
    return <AnchoragePage key={id} anchorage={anchorage} alertButton={renderAlertButton(id)} />;
  }
  return (
    <PageScreen title={t('list.title')}>
      <AnchorageNotFound />
    </PageScreen>
  );
}
