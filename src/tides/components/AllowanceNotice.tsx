import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatter } from '@/i18n/hooks/useLocale';
import { useClock, useNowMs } from '@/time/hooks/useClock';
import { hasOverlap, type Interval } from '@/time/intervals';
import { Button } from '@/ui/components/Button';
import { Notice } from '@/ui/components/Notice';

import { getAllowancePeriod } from '../allowance';
import { useAllowance } from '../hooks/useAllowance';
import { formatSmallLength } from '../tideText';

interface AllowanceNoticeProps {
  /** What the screen shows. Nothing is rendered when an allowance could not affect it. */
  period?: Interval;
  /** False hides the link that is offered while no allowance is set. */
  hasSetupLink?: boolean;
}

function openAllowance(): void {
  router.push('/allowance');
}

export function AllowanceNotice({
  period,
  hasSetupLink = true,
}: AllowanceNoticeProps): ReactElement | null {
  const { t } = useTranslation('allowance');
  const formatter = useFormatter();
  const clock = useClock();
  const nowMs = useNowMs();
  const allowance = useAllowance();
  if (period && !hasOverlap(period, allowance ?? getAllowancePeriod(nowMs))) return null;
  if (!allowance) {
    return hasSetupLink ? (
      <Button
        label={t('notice.add')}
        icon="speedometer-outline"
        variant="plain"
        isCompact
        onPress={openAllowance}
      />
    ) : null;
  }
  const time = formatter.formatDayTime(allowance.endMs, clock.getTimeZone(), nowMs);
  return (
    <Notice
      icon="speedometer"
      title={t('notice.title', {
        height: formatSmallLength(formatter, allowance.reductionM, 'up'),
      })}
      message={t('notice.until', { time })}
      onPress={openAllowance}
    />
  );
}
