import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING, TOUCH_TARGET } from '../../theme/metrics';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { PressTarget } from '../PressTarget';

interface PeriodStepperProps {
  title: string;
  titleLabel: string;
  previousLabel: string;
  nextLabel: string;
  onTitlePress(): void;
  onStep(direction: 1 | -1): void;
}

/** A day, month or year as a heading that opens a picker, with previous and next buttons. */
export function PeriodStepper({
  title,
  titleLabel,
  previousLabel,
  nextLabel,
  onTitlePress,
  onStep,
}: PeriodStepperProps): ReactElement {
  return (
    <View style={styles.bar}>
      <PressTarget
        accessibilityLabel={titleLabel}
        onPress={() => onTitlePress()}
        style={styles.titleButton}
      >
        <AppText variant="value" maxFontSizeMultiplier={1.2} style={styles.title}>
          {title}
        </AppText>
        <Icon name="chevron-down" size={16} color="textSecondary" />
      </PressTarget>
      <IconButton
        icon="chevron-back"
        background="surface"
        color="primary"
        accessibilityLabel={previousLabel}
        onPress={() => onStep(-1)}
      />
      <IconButton
        icon="chevron-forward"
        background="surface"
        color="primary"
        accessibilityLabel={nextLabel}
        onPress={() => onStep(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  titleButton: {
    flex: 1,
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingLeft: SPACING.xs,
  },
  title: { flexShrink: 1 },
});
