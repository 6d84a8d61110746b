import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useLocale } from '@/i18n/hooks/useLocale';
import { useObservable } from '@/storage/hooks/useObservable';
import { useGated } from '@/subscription/hooks/useGated';
import { useNowMs } from '@/time/hooks/useClock';
import { Button } from '@/ui/components/Button';
import { IconButton } from '@/ui/components/IconButton';
import { ModalSheet } from '@/ui/components/ModalSheet';

import { isAlertForEvent, listTargetEvents } from '../alertEvents';
import type { AlertTarget } from '../alertTarget';
import { describeEventTime } from '../alertText';
import { createEventSource } from '../eventSource';
import { useAlertStore } from '../hooks/useAlertStore';
import { AlertForm } from './AlertForm';

interface AlertButtonProps {
  readonly target: AlertTarget;
  /** `icon` is a 44 pt bell for a row or header; `labelled` is a full-width button. */
  readonly appearance?: 'icon' | 'labelled';
}

/** Renders nothing while locked, or when none of the target's events is still to come. */
export function AlertButton({
  target,
  appearance = 'icon',
}: AlertButtonProps): ReactElement | null {
  const { t } = useTranslation('alerts');
  const store = useAlertStore();
  const alerts = useObservable(store.alerts);
  const context = useObservable(store.context);
  const permission = useObservable(store.permission);
  const locale = useLocale();
  const nowMs = useNowMs();
  const [isOpen, setIsOpen] = useState(false);
  const choices = useGated(() => {
    const source = context && createEventSource(target, context);
    return source && { source, events: listTargetEvents(target, source, nowMs) };
  });
  if (choices.status !== 'ready' || choices.value.events.length === 0) return null;

  const { source, events } = choices.value;
  const isSet = events.some((event) =>
    alerts.some((alert) => isAlertForEvent(alert, target, event)),
  );
  const activeIcon = isSet ? 'notifications' : 'notifications-outline';
  const icon = permission === 'denied' ? 'notifications-off-outline' : activeIcon;
  const time = describeEventTime(events[0], source.timeZone, nowMs, locale);
  const closeSheet = (): void => setIsOpen(false);
  return (
    <>
      {appearance === 'icon' ? (
        <IconButton
          icon={icon}
          color={isSet ? 'onPrimary' : 'primary'}
          background={isSet ? 'primary' : 'none'}
          accessibilityLabel={t(isSet ? 'button.isSetFor' : 'button.setFor', {
            name: source.name,
            time,
          })}
          onPress={() => setIsOpen(true)}
        />
      ) : (
        <Button
          icon={icon}
          variant={isSet ? 'tonal' : 'primary'}
          label={t(isSet ? 'button.isSet' : 'button.set')}
          onPress={() => setIsOpen(true)}
        />
      )}
      {isOpen && (
        <ModalSheet title={source.name} onClose={closeSheet}>
          <AlertForm subject={target} source={source} events={events} onFinish={closeSheet} />
        </ModalSheet>
      )}
    </>
  );
}
