import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { useLocale } from '@/i18n/hooks/useLocale';
import { useClock, useNowMs } from '@/time/hooks/useClock';
import { Notice } from '@/ui/components/Notice';

import { isExpiryImminent } from '../entitlement';
import { describeImminentExpiry } from '../entitlementText';
import { useEntitlement } from '../hooks/useEntitlement';

interface ExpiryNoticeProps {
  style?: StyleProp<ViewStyle>;
}

/** Renders nothing until the entitlement's last 24 hours. */
export function ExpiryNotice({ style }: ExpiryNoticeProps): ReactElement | null {
  const locale = useLocale();
  const clock = useClock();
  const nowMs = useNowMs();
  const entitlement = useEntitlement();
  if (entitlement === null || !isExpiryImminent(entitlement, nowMs)) return null;
  const { title, detail } = describeImminentExpiry(locale, entitlement, clock.getTimeZone(), nowMs);
  return (
    <View style={style}>
      <Notice
        icon="hourglass"
        title={title}
        message={detail}
        onPress={() => router.push('/subscribe')}
      />
    </View>
  );
}
