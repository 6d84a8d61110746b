import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ExpiryNotice } from '@/subscription/components/ExpiryNotice';
import { SubscribePrompt } from '@/subscription/components/SubscribePrompt';
import { useEntitlement } from '@/subscription/hooks/useEntitlement';
import { PageScreen } from '@/ui/components/PageScreen';

import { FavouriteOrder } from './FavouriteOrder';
import { WidgetInstructions } from './WidgetInstructions';
import { WidgetPreview } from './WidgetPreview';

export function WidgetsScreen(): ReactElement {
  const { t } = useTranslation('widgets');
  const isLocked = useEntitlement()?.state === 'expired';
  return (
    <PageScreen title={t('title')}>
      <WidgetPreview />
      <ExpiryNotice />
      {isLocked && <SubscribePrompt variant="card" />}
      <FavouriteOrder />
      <WidgetInstructions />
    </PageScreen>
  );
}
