import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useLocale } from '@/i18n/hooks/useLocale';
import { ExpiryNotice } from '@/subscription/components/ExpiryNotice';
import type { LocalDate } from '@/time/localDate';
import { getDayInterval } from '@/time/zones';
import { AppText } from '@/ui/components/AppText';
import { Section } from '@/ui/components/Section';
import { DayBar } from '@/ui/drawings/DayBar';
import { GUTTER, SPACING } from '@/ui/theme/metrics';

import { describePreview } from '../../figures/previewText';
import type { Harbour } from '../../harbour';
import { useAccessCalculator } from '../../hooks/useAccessCalculator';

interface PreviewSectionProps {
  /** Null while the form has an error. */
  readonly draft: Harbour | null;
  readonly date: LocalDate;
}

/** Shows what the typed figures give before they are saved, so that a wrong one stands out. */
export function PreviewSection({ draft, date }: PreviewSectionProps): ReactElement | null {
  const { t } = useTranslation('figures');
  const locale = useLocale();
  const calculator = useAccessCalculator();
  if (calculator.status !== 'ready') return null;
  const period = draft && getDayInterval(date, draft.timeZone);
  const windows = draft && period ? calculator.value.findAccessWindows(draft, period) : [];
  const text = draft && describePreview(locale, draft, date, windows, calculator.value);
  return (
    <>
      <Section
        title={t('preview.title')}
        detail={locale.formatter.formatDateHeading(date, 'short')}
      >
        <View aria-live="polite" style={styles.content}>
          {text?.headline !== undefined && (
            <AppText variant="label" color={windows.length > 0 ? 'openText' : 'textPrimary'}>
              {text.headline}
            </AppText>
          )}
          {period && windows.length > 0 && <DayBar period={period} windows={windows} />}
          <AppText color="textSecondary">{text?.detail ?? t('preview.incomplete')}</AppText>
        </View>
      </Section>
      <ExpiryNotice />
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.sm, padding: GUTTER },
});
