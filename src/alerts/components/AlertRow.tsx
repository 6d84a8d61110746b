import { router, type Href } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useLocale } from '@/i18n/hooks/useLocale';
import { useObservable } from '@/storage/hooks/useObservable';
import { useGated } from '@/subscription/hooks/useGated';
import { useNowMs } from '@/time/hooks/useClock';
import { AppText } from '@/ui/components/AppText';
import { IconButton } from '@/ui/components/IconButton';
import { IconDisc } from '@/ui/components/IconDisc';
import { PressTarget } from '@/ui/components/PressTarget';
import { useLayout } from '@/ui/hooks/useLayout';
import { useSaveReporter } from '@/ui/hooks/useToast';
import { GUTTER, SPACING } from '@/ui/theme/metrics';

import type { Alert } from '../alert';
import { findFollowedEvent } from '../alertEvents';
import { describeEventTime, describeLeadTime } from '../alertText';
import { createEventSource } from '../eventSource';
import { useAlertStore } from '../hooks/useAlertStore';

const SUBJECT_ICONS = { harbour: 'boat', anchorage: 'water', passage: 'navigate' } as const;

export function AlertRow({ alert }: { readonly alert: Alert }): ReactElement {
  const { t } = useTranslation('alerts');
  const store = useAlertStore();
  const context = useObservable(store.context);
  const locale = useLocale();
  const nowMs = useNowMs();
  const reportSave = useSaveReporter();
  const { isCramped } = useLayout();
  const source = context && createEventSource(alert.subject, context);
  const followed = useGated(() => ({ event: source && findFollowedEvent(alert, source, nowMs) }));

  const name = alert.subjectName;
  const eventName = t(`event.${alert.eventKind}`);
  const event = followed.status === 'ready' ? followed.value.event : null;
  const headline = event
    ? `${eventName} · ${describeEventTime(event, alert.timeZone, nowMs, locale)}`
    : eventName;
  const detail = event
    ? t('list.lead', { lead: describeLeadTime(alert.leadMin, locale) })
    : t(followed.status === 'locked' ? 'list.locked' : 'list.lost');
  return (
    <View style={styles.row}>
      <PressTarget
        accessibilityLabel={[name, headline, detail].join(', ')}
        onPress={() => source && router.push(source.getPath(alert.eventMs) as Href)}
        style={styles.link}
      >
        {!isCramped && (
          <IconDisc name={SUBJECT_ICONS[alert.subject.kind]} tone={event ? 'info' : 'warning'} />
        )}
        <View style={styles.texts}>
          <AppText variant="label">{name}</AppText>
          <AppText weight="medium">{headline}</AppText>
          <AppText color={event ? 'textSecondary' : 'warningText'}>{detail}</AppText>
        </View>
      </PressTarget>
      <IconButton
        icon="trash-outline"
        background="none"
        color="textSecondary"
        accessibilityLabel={t('list.remove', { name, event: headline })}
        onPress={() => reportSave(store.deleteAlert(alert.id))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: SPACING.sm },
  link: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingLeft: GUTTER,
    paddingVertical: SPACING.md,
  },
  texts: { flex: 1 },
});
