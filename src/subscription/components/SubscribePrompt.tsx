import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/ui/components/Button';
import { Card } from '@/ui/components/Card';
import { useThemeName } from '@/ui/hooks/useColors';
import { useToast } from '@/ui/hooks/useToast';

import { wasPurchased } from '../entitlement';
import { useBillingRequest } from '../hooks/useBillingRequest';
import { useEntitlement } from '../hooks/useEntitlement';
import { TideWaves } from './TideWaves';
import { WaterPanel } from './WaterPanel';

/** `hero` runs edge to edge under the sky; `card` fits in a list or a sheet. */
export type PromptVariant = 'hero' | 'card';

export function SubscribePrompt({ variant = 'hero' }: { variant?: PromptVariant }): ReactElement {
  const { t } = useTranslation('subscription');
  const showToast = useToast();
  const entitlement = useEntitlement();
  const { runningAction, runAction } = useBillingRequest((outcome) =>
    showToast(t(`outcome.${outcome}`)),
  );
  // A dark surface would not stand out from the water.
  const buttonVariant = useThemeName() === 'light' ? 'surface' : 'primary';
  const isHero = variant === 'hero';
  const hasSubscribed = entitlement !== null && wasPurchased(entitlement);
  const panel = (
    <WaterPanel
      title={t('prompt.title')}
      titleVariant={isHero ? 'headline' : 'title'}
      message={t(hasSubscribed ? 'prompt.subscriptionEnded' : 'prompt.trialEnded')}
    >
      <Button
        variant={buttonVariant}
        isCompact={!isHero}
        label={t('subscribe')}
        onPress={() => router.push('/subscribe')}
      />
      <Button
        variant="plainOnWater"
        isCompact
        label={t('restore')}
        isBusy={runningAction === 'restore'}
        onPress={() => runAction('restore')}
      />
    </WaterPanel>
  );
  if (!isHero) return <Card>{panel}</Card>;
  return (
    <View>
      <TideWaves isLocked />
      {panel}
    </View>
  );
}
