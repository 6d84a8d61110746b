import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ExpiryNotice } from '@/subscription/components/ExpiryNotice';
import { PageScreen } from '@/ui/components/PageScreen';

import { FavouriteOrder } from './FavouriteOrder';
import { WidgetInstructions } from './WidgetInstructions';
import { WidgetPreview } from './WidgetPreview';

export function WidgetsScreen(): ReactElement {
  const { t } = useTranslation('widgets');
  return (
    <PageScreen title={t('title')}>
      <WidgetPreview />
      <ExpiryNotice />
      <FavouriteOrder />
      <WidgetInstructions />
    </PageScreen>
  );
}
