import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useColors } from '../hooks/useColors';
import { RADII, SPACING } from '../theme/metrics';
import { TONES, type Tone } from '../theme/tones';
import { AppText } from './AppText';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';

interface StatusViewProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message?: string;
  action?: { label: string; icon?: IconName; onPress(): void };
}

/** An empty or error state: what happened and what to do next. */
export function StatusView({
  icon,
  tone = 'info',
  title,
  message,
  action,
}: StatusViewProps): ReactElement {
  const backgroundColor = useColors()[TONES[tone].background];
  return (
    <View style={styles.container}>
      <View style={[styles.disc, { backgroundColor }]}>
        <Icon name={icon} size={32} color={TONES[tone].foreground} />
      </View>
      <AppText variant="title" role="heading" align="center">
        {title}
      </AppText>
      {message !== undefined && (
        <AppText color="textSecondary" align="center" style={styles.message}>
          {message}
        </AppText>
      )}
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

export function LoadingView(): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.container}>
      <ActivityIndicator
        size="large"
        color={useColors().primary}
        accessibilityLabel={t('loading')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.xxl,
    paddingVertical: 40,
  },
  disc: {
    width: 72,
    height: 72,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.round,
    marginBottom: SPACING.sm,
  },
  message: { maxWidth: 340 },
  action: { marginTop: SPACING.md },
});
