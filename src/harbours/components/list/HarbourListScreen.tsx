import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ExpiryNotice } from '@/subscription/components/ExpiryNotice';
import { SubscribePrompt } from '@/subscription/components/SubscribePrompt';
import { AllowanceNotice } from '@/tides/components/AllowanceNotice';
import { Button } from '@/ui/components/Button';
import { IconButton } from '@/ui/components/IconButton';
import { SheetScreen } from '@/ui/components/SheetScreen';

import { useAccessCalculator } from '../../hooks/useAccessCalculator';
import { HarbourList } from './HarbourList';

export function HarbourListScreen({
  isSearchFocused,
}: {
  readonly isSearchFocused: boolean;
}): ReactElement {
  const { t } = useTranslation('harbours');
  const isLocked = useAccessCalculator().status === 'locked';
  const notices = isLocked ? (
    <SubscribePrompt variant="card" />
  ) : (
    <>
      <ExpiryNotice />
      <AllowanceNotice hasSetupLink={false} />
    </>
  );
  return (
    <SheetScreen
      title={t('list.title')}
      trailing={
        <IconButton icon="add" accessibilityLabel={t('list.addHarbour')} onPress={openNewHarbour} />
      }
    >
      <HarbourList
        isSearchFocused={isSearchFocused}
        header={notices}
        footer={
          <Button
            label={t('list.addHarbour')}
            icon="add"
            variant="plain"
            onPress={openNewHarbour}
          />
        }
        onSelect={(id) => router.push({ pathname: '/harbour/[id]', params: { id } })}
      />
    </SheetScreen>
  );
}

function openNewHarbour(): void {
  router.push('/harbour-new');
}
