import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { Notice } from '@/ui/components/Notice';

import type { BillingOutcome } from '../billingRequest';

export function OutcomeNotice({ outcome }: { outcome: BillingOutcome }): ReactElement {
  const { t } = useTranslation('subscription');
  const message = t(`outcome.${outcome}`);
  useEffect(() => AccessibilityInfo.announceForAccessibility(message), [message]);
  switch (outcome) {
    case 'purchased':
    case 'restored':
      return <Notice tone="open" icon="checkmark-circle" message={message} />;
    case 'cancelled':
    case 'pending':
    case 'nothingToRestore':
      return <Notice tone="info" icon="information-circle" message={message} />;
    default:
      return <Notice message={message} />;
  }
}
