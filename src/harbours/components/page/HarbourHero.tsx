import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useNowMs } from '@/time/hooks/useClock';
import { AppText } from '@/ui/components/AppText';
import { Icon } from '@/ui/components/Icon';
import { PressTarget } from '@/ui/components/PressTarget';
import { estimateTextWidth } from '@/ui/drawings/labelLayout';
import { useColors } from '@/ui/hooks/useColors';
import { useLayout } from '@/ui/hooks/useLayout';
import { GUTTER, RADII, SPACING, TOUCH_TARGET } from '@/ui/theme/metrics';
import { TEXT_VARIANTS } from '@/ui/theme/typography';

import type { HarbourDay } from '../../page/harbourDay';
import { HarbourAnswerHeading } from '../HarbourAnswerHeading';
import { HarbourCurve } from '../HarbourCurve';

interface HarbourHeroProps {
  readonly day: HarbourDay;
  readonly cursorMs: number;
  readonly onScrub: (timeMs: number) => void;
  /** Returns to today and the current time. */
  readonly onReset: () => void;
}

/** The answer does not follow the cursor, so a scrubbed page never reads as open now. */
export function HarbourHero({ day, cursorMs, onScrub, onReset }: HarbourHeroProps): ReactElement {
  const { t } = useTranslation();
  const { screenWidth } = useLayout();
  const nowMs = useNowMs();
  const backgroundColor = useColors().primary;
  const isCursorOnLeft = cursorMs < (day.period.startMs + day.period.endMs) / 2;
  // A longer label would reach the cursor's capsule at noon.
  const hasResetText = estimateTextWidth(t('now'), TEXT_VARIANTS.body.fontSize) < screenWidth / 8;
  return (
    <View style={styles.hero}>
      <HarbourAnswerHeading answer={day.answer} />
      <View>
        <HarbourCurve
          context={day.context}
          date={day.date}
          width={screenWidth}
          cursorMs={cursorMs}
          onScrub={onScrub}
        />
        {day.context.tide && cursorMs !== nowMs && (
          <PressTarget
            accessibilityLabel={t('now')}
            onPress={() => onReset()}
            style={[styles.reset, isCursorOnLeft ? styles.right : styles.left]}
          >
            <View style={[styles.resetPill, { backgroundColor }]}>
              <Icon name="arrow-undo" size={15} color="onPrimary" />
              {hasResetText && (
                <AppText weight="semibold" color="onPrimary" allowFontScaling={false}>
                  {t('now')}
                </AppText>
              )}
            </View>
          </PressTarget>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { gap: SPACING.lg, paddingTop: SPACING.xs },
  reset: { position: 'absolute', top: 0, height: TOUCH_TARGET, paddingHorizontal: GUTTER },
  left: { left: 0 },
  right: { right: 0 },
  resetPill: {
    height: 28,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.round,
  },
});
