import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useLocale } from '@/i18n/hooks/useLocale';
import { useNowMs } from '@/time/hooks/useClock';
import { AppText } from '@/ui/components/AppText';
import { Icon } from '@/ui/components/Icon';
import { IconButton } from '@/ui/components/IconButton';
import { PressTarget } from '@/ui/components/PressTarget';
import { useColors } from '@/ui/hooks/useColors';
import { GUTTER, RADII, SPACING, TOUCH_TARGET } from '@/ui/theme/metrics';

import { describeMomentHeading } from '../../text/momentText';
import { DateTimeSheet } from '../DateTimeSheet';

interface TimeControlsProps {
  readonly timeMs: number;
  readonly timeZone: string;
  /** Null means now. */
  onSelect(timeMs: number | null): void;
}

/** Floats in the sky of the cross-section. Any time other than now is named, with a way back. */
export function TimeControls({ timeMs, timeZone, onSelect }: TimeControlsProps): ReactElement {
  const { t } = useTranslation('anchorages');
  const locale = useLocale();
  const colors = useColors();
  const nowMs = useNowMs();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const moment = describeMomentHeading(locale, timeMs, { timeZone, nowMs });
  return (
    <View style={styles.controls}>
      {timeMs !== nowMs && (
        <PressTarget
          accessibilityLabel={t('moment.backToNow', { moment })}
          onPress={() => onSelect(null)}
          style={[styles.pill, { backgroundColor: colors.textPrimary }]}
        >
          <AppText
            weight="semibold"
            color="background"
            maxFontSizeMultiplier={1.3}
            style={styles.text}
          >
            {moment}
          </AppText>
          <Icon name="close" size={18} color="background" />
        </PressTarget>
      )}
      <IconButton
        icon="calendar-outline"
        background="glass"
        color="primary"
        accessibilityLabel={t('moment.choose')}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <DateTimeSheet
          timeMs={timeMs}
          timeZone={timeZone}
          onSelect={onSelect}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  controls: {
    position: 'absolute',
    top: SPACING.sm,
    left: GUTTER,
    right: GUTTER,
    flexDirection: 'row',
    justifyContent: 'flex-end',
    gap: SPACING.sm,
    pointerEvents: 'box-none',
  },
  pill: {
    minHeight: TOUCH_TARGET,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: 14,
    borderRadius: RADII.round,
  },
  text: { flexShrink: 1 },
});
