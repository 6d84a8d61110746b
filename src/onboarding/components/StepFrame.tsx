import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/ui/components/AppText';
import { IconButton } from '@/ui/components/IconButton';
import { ScrollBody } from '@/ui/components/ScrollBody';
import { SkyBackdrop } from '@/ui/components/SkyBackdrop';
import { useColors } from '@/ui/hooks/useColors';
import { GUTTER, RADII, SPACING, TOUCH_TARGET } from '@/ui/theme/metrics';

import { ONBOARDING_STEPS, type OnboardingStep } from '../store';

interface StepFrameProps {
  step: OnboardingStep;
  title: string;
  subtitle: string;
  /** Also handles Android's back button. */
  onBack?(): void;
  trailing?: ReactNode;
  illustration: ReactNode;
  action: ReactNode;
  /** Keeps `action` in view. Otherwise it follows the content, which must be read or filled first. */
  isActionPinned?: boolean;
  children: ReactNode;
}

export function StepFrame({
  step,
  title,
  subtitle,
  onBack,
  trailing,
  illustration,
  action,
  isActionPinned = false,
  children,
}: StepFrameProps): ReactElement {
  const { t } = useTranslation();
  const backgroundColor = useColors().skyGradient[0];
  const insets = useSafeAreaInsets();
  const paddingTop = Math.max(insets.top + SPACING.xs, SPACING.md);

  useEffect(() => {
    if (!onBack || Platform.OS !== 'android') return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [onBack]);

  const hero = (
    <View>
      <SkyBackdrop />
      <View style={styles.titles}>
        <AppText variant="headline" role="heading">
          {title}
        </AppText>
        <AppText variant="label" weight="regular" color="textSecondary">
          {subtitle}
        </AppText>
      </View>
      {illustration}
    </View>
  );
  return (
    <>
      <View style={[styles.bar, { backgroundColor, paddingTop }]}>
        <View style={styles.side}>
          {onBack && (
            <IconButton
              icon="chevron-back"
              background="glass"
              accessibilityLabel={t('action.back')}
              onPress={onBack}
            />
          )}
        </View>
        <StepProgress step={step} />
        <View style={[styles.side, styles.trailing]}>{trailing}</View>
      </View>
      <ScrollBody hero={hero} footer={isActionPinned ? undefined : action}>
        {children}
      </ScrollBody>
      {isActionPinned && (
        <View style={[styles.pinnedAction, { paddingBottom: insets.bottom + GUTTER }]}>
          {action}
        </View>
      )}
    </>
  );
}

function StepProgress({ step }: { step: OnboardingStep }): ReactElement {
  const { t } = useTranslation('onboarding');
  const colors = useColors();
  const stepIndex = ONBOARDING_STEPS.indexOf(step);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('progress', { step: stepIndex + 1, total: ONBOARDING_STEPS.length })}
      style={styles.progress}
    >
      {ONBOARDING_STEPS.map((name, index) => (
        <View
          key={name}
          style={[
            styles.segment,
            { backgroundColor: colors.primary },
            index > stepIndex && styles.pendingSegment,
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: GUTTER,
    paddingBottom: SPACING.xs,
    zIndex: 1,
  },
  side: { flex: 1, minHeight: TOUCH_TARGET },
  trailing: { alignItems: 'flex-end' },
  progress: { flexDirection: 'row', gap: 6 },
  segment: { width: 28, height: 5, borderRadius: RADII.round },
  pinnedAction: { paddingHorizontal: GUTTER, paddingTop: SPACING.sm },
  pendingSegment: { opacity: 0.22 },
  titles: { gap: SPACING.xs, paddingHorizontal: SPACING.xl, paddingTop: SPACING.sm },
});
