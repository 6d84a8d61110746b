import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/ui/components/Notice';
import { PageScreen } from '@/ui/components/PageScreen';

import { CautionDrawing } from './CautionDrawing';
import { CautionList } from './CautionList';

const DRAWING_HEIGHT = 280;

/** The caution of first launch, as a page under Settings. */
export function CautionScreen(): ReactElement {
  const { t } = useTranslation('onboarding');
  return (
    <PageScreen title={t('caution.title')} hero={<CautionDrawing height={DRAWING_HEIGHT} />}>
      <Notice title={t('caution.subtitle')} />
      <CautionList />
    </PageScreen>
  );
}
