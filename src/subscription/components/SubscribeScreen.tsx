import { openURL } from 'expo-linking';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useLocale } from '@/i18n/hooks/useLocale';
import { useClock } from '@/time/hooks/useClock';
import { AppText } from '@/ui/components/AppText';
import { Button } from '@/ui/components/Button';
import { FormScreen } from '@/ui/components/FormScreen';
import { useToast } from '@/ui/hooks/useToast';
import { closeScreen } from '@/ui/navigation';

import type { BillingOutcome } from '../billingRequest';
import { describeEntitlement } from '../entitlementText';
import { useBillingRequest } from '../hooks/useBillingRequest';
import { useEntitlement } from '../hooks/useEntitlement';
import { useOffer } from '../hooks/useOffer';
import { BenefitList } from './BenefitList';
import { OutcomeNotice } from './OutcomeNotice';
import { TideWaves } from './TideWaves';
import { WaterPanel } from './WaterPanel';

export function SubscribeScreen(): ReactElement {
  const { t } = useTranslation('subscription');
  const locale = useLocale();
  const clock = useClock();
  const entitlement = useEntitlement();
  const isActive = entitlement?.state === 'active';
  const status = entitlement && describeEntitlement(locale, entitlement, clock.getTimeZone());
  return (
    <FormScreen
      title={t('title')}
      hero={
        <View>
          <TideWaves isLocked={false} />
          <WaterPanel
            title={t(isActive ? 'screen.activeHeadline' : 'screen.headline')}
            message={status ? `${status.title} · ${status.detail}` : ''}
          />
        </View>
      }
      footer={<PurchaseActions isActive={isActive} />}
    >
      <BenefitList />
    </FormScreen>
  );
}

function PurchaseActions({ isActive }: { isActive: boolean }): ReactElement {
  const { t } = useTranslation(['subscription', 'common']);
  const showToast = useToast();
  const { offer, failure, retry } = useOffer();
  const [outcome, setOutcome] = useState<BillingOutcome | null>(null);
  const { runningAction, runAction } = useBillingRequest(setOutcome);
  // An approval can arrive after `pending` was shown, and a subscriber needs no price.
  const shownOutcome = isActive
    ? outcome === 'pending'
      ? 'purchased'
      : outcome
    : (outcome ?? failure);

  function openLink(url: string): void {
    openURL(url).catch(() => showToast(t('screen.linkFailed')));
  }

  function startAction(action: 'purchase' | 'restore'): void {
    setOutcome(null);
    runAction(action);
  }

  return (
    <>
      {shownOutcome && <OutcomeNotice outcome={shownOutcome} />}
      {isActive && <Button label={t('common:action.done')} onPress={closeScreen} />}
      {isActive && offer && (
        <Button
          variant="tonal"
          label={t('screen.manage')}
          onPress={() => openLink(offer.managementUrl)}
        />
      )}
      {!isActive && failure === null && (
        <Button
          label={
            offer ? t('screen.purchase', { price: offer.displayPrice }) : t('screen.loadingPrice')
          }
          isBusy={offer === null || runningAction === 'purchase'}
          onPress={() => startAction('purchase')}
        />
      )}
      {!isActive && failure !== null && failure !== 'unsupported' && (
        <Button label={t('common:action.retry')} onPress={retry} />
      )}
      {offer && (
        <AppText color="textSecondary" align="center">
          {t('screen.renewal')}
        </AppText>
      )}
      <View style={styles.links}>
        {failure !== 'unsupported' && (
          <Button
            variant="plain"
            isCompact
            style={styles.link}
            label={t('restore')}
            isBusy={runningAction === 'restore'}
            onPress={() => startAction('restore')}
          />
        )}
        {offer && (
          <Button
            variant="plain"
            isCompact
            style={styles.link}
            label={t('screen.terms')}
            onPress={() => openLink(offer.termsUrl)}
          />
        )}
        <Button
          variant="plain"
          isCompact
          style={styles.link}
          label={t('screen.privacy')}
          onPress={() => router.push('/settings/privacy')}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
  link: { maxWidth: '100%', paddingHorizontal: 10 },
});
