import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useLocale } from '@/i18n/hooks/useLocale';
import { useObservable } from '@/storage/hooks/useObservable';
import { MS_PER_MINUTE } from '@/time/durations';
import { useNowMs } from '@/time/hooks/useClock';
import { AppText } from '@/ui/components/AppText';
import { Button } from '@/ui/components/Button';
import { Chip } from '@/ui/components/Chip';
import { Notice } from '@/ui/components/Notice';
import { OptionRows } from '@/ui/components/OptionRows';
import { Section } from '@/ui/components/Section';
import { SectionHeading } from '@/ui/components/SectionHeading';
import { useSaveReporter } from '@/ui/hooks/useToast';
import { SPACING } from '@/ui/theme/metrics';

import { LEAD_TIMES_MIN, MAX_NOTIFICATION_COUNT, type Alert, type AlertSubject } from '../alert';
import { isAlertForEvent } from '../alertEvents';
import { describeEventTime, describeLeadTime } from '../alertText';
import type { AlertEvent, EventSource } from '../eventSource';
import { useAlertStore } from '../hooks/useAlertStore';
import { DeliveryNotices } from './DeliveryNotices';

interface AlertFormProps {
  readonly subject: AlertSubject;
  readonly source: EventSource;
  /** At least one, each of a different kind. */
  readonly events: readonly AlertEvent[];
  onFinish(): void;
}

const DEFAULT_LEAD_MIN = 30;

export function AlertForm({ subject, source, events, onFinish }: AlertFormProps): ReactElement {
  const { t } = useTranslation('alerts');
  const store = useAlertStore();
  const alerts = useObservable(store.alerts);
  const expiresMs = useObservable(store.context)?.expiresMs ?? 0;
  const locale = useLocale();
  const nowMs = useNowMs();
  const reportSave = useSaveReporter();
  const findAlert = (event: AlertEvent): Alert | undefined =>
    alerts.find((alert) => isAlertForEvent(alert, subject, event));
  const [eventKind, setEventKind] = useState((events.find(findAlert) ?? events[0]).kind);
  const [chosenLeadMin, setChosenLeadMin] = useState<number | null>(null);
  const [outcome, setOutcome] = useState<'saving' | 'denied' | 'limitReached' | null>(null);

  const event = events.find(({ kind }) => kind === eventKind) ?? events[0];
  const alert = findAlert(event);
  const leadMin = chosenLeadMin ?? alert?.leadMin ?? DEFAULT_LEAD_MIN;
  const deliveryMs = event.timeMs - leadMin * MS_PER_MINUTE;

  function describeOption(option: AlertEvent): string {
    const time = describeEventTime(option, source.timeZone, nowMs, locale);
    const optionAlert = findAlert(option);
    if (!optionAlert) return time;
    return t('sheet.eventWithAlert', { time, lead: describeLeadTime(optionAlert.leadMin, locale) });
  }

  async function saveAlert(): Promise<void> {
    const result = await store.saveAlert({ subject, source, event, leadMin });
    setOutcome(result === 'saved' ? null : result);
    // The sheet stays open while it has to explain why the alert may not arrive on time.
    const isReliable =
      store.permission.getValue() === 'granted' && !store.hasSchedulingError.getValue();
    if (result === 'saved' && isReliable) onFinish();
  }

  async function handleSave(): Promise<void> {
    setOutcome('saving');
    if (!(await reportSave(saveAlert()))) setOutcome(null);
  }

  async function handleRemove(id: string): Promise<void> {
    if (await reportSave(store.deleteAlert(id))) onFinish();
  }

  return (
    <>
      <Section title={t('sheet.eventHeading')}>
        <OptionRows
          value={event.kind}
          onChange={setEventKind}
          options={events.map((option) => ({
            value: option.kind,
            label: t(`event.${option.kind}`),
            description: describeOption(option),
          }))}
        />
      </Section>
      <View style={styles.leadTime}>
        <SectionHeading title={t('sheet.leadHeading')} />
        <View style={styles.chips}>
          {LEAD_TIMES_MIN.map((minutes) => (
            <Chip
              key={minutes}
              label={describeLeadTime(minutes, locale)}
              isSelected={minutes === leadMin}
              onPress={() => setChosenLeadMin(minutes)}
            />
          ))}
        </View>
        <AppText color="textSecondary" style={styles.explanation}>
          {deliveryMs > nowMs
            ? t('sheet.delivery', {
                time: locale.formatter.formatDayTime(deliveryMs, source.timeZone, nowMs),
              })
            : t('sheet.immediateDelivery', { lead: describeLeadTime(leadMin, locale) })}
          {subject.kind === 'anchorage' && ` ${t('sheet.anchorageCaution')}`}
        </AppText>
      </View>
      <DeliveryNotices wasRefused={outcome === 'denied'} />
      {deliveryMs >= expiresMs && (
        <Notice title={t('problem.expiryTitle')} message={t('problem.expiryMessage')} />
      )}
      {outcome === 'limitReached' && (
        <Notice
          title={t('problem.limitTitle')}
          message={t('problem.limitMessage', { limit: MAX_NOTIFICATION_COUNT })}
        />
      )}
      <Button
        icon="notifications"
        label={t(alert ? 'sheet.update' : 'sheet.save')}
        isBusy={outcome === 'saving'}
        onPress={handleSave}
      />
      {alert && (
        <Button
          variant="destructive"
          label={t('sheet.remove')}
          onPress={() => handleRemove(alert.id)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  leadTime: { gap: SPACING.xs },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
  explanation: { paddingHorizontal: SPACING.xs },
});
