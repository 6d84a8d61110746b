import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useLocale } from '@/i18n/hooks/useLocale';
import { useNowMs } from '@/time/hooks/useClock';
import { AppText } from '@/ui/components/AppText';
import { Button } from '@/ui/components/Button';
import { FieldError } from '@/ui/components/FieldError';
import { GUTTER, SPACING } from '@/ui/theme/metrics';

import { describeMomentHeading } from '../../text/momentText';

interface SoundingTimeChoiceProps {
  readonly savedMs: number;
  readonly timeZone: string;
  readonly error: string | undefined;
  /** Null means now. */
  onSelect(timeMs: number | null): void;
}

/** Asks whether an edited depth is a new sounding or a correction of the saved one. */
export function SoundingTimeChoice({
  savedMs,
  timeZone,
  error,
  onSelect,
}: SoundingTimeChoiceProps): ReactElement {
  const { t } = useTranslation('anchorages');
  const savedTime = describeMomentHeading(useLocale(), savedMs, { timeZone, nowMs: useNowMs() });
  return (
    <View style={styles.content}>
      <AppText variant="label">{t('depth.timeQuestion')}</AppText>
      <Button variant="tonal" isCompact label={t('depth.justNow')} onPress={() => onSelect(null)} />
      <Button variant="tonal" isCompact label={savedTime} onPress={() => onSelect(savedMs)} />
      <FieldError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.sm, paddingHorizontal: GUTTER, paddingVertical: SPACING.md },
});
