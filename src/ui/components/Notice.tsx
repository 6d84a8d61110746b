import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useColors } from '../hooks/useColors';
import { GUTTER, RADII, SPACING, TOUCH_TARGET } from '../theme/metrics';
import { TONES, type Tone } from '../theme/tones';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { PressTarget } from './PressTarget';

interface NoticeProps {
  title?: string;
  message?: string;
  tone?: Tone;
  icon?: IconName;
  onPress?(): void;
}

/** A tinted message within a screen. */
export function Notice({
  title,
  message,
  tone = 'warning',
  icon = 'warning',
  onPress,
}: NoticeProps): ReactElement {
  const { foreground, background } = TONES[tone];
  const style = [styles.notice, { backgroundColor: useColors()[background] }];
  const content = (
    <>
      <View style={styles.icon}>
        <Icon name={icon} size={20} color={foreground} />
      </View>
      <View style={styles.texts}>
        {title !== undefined && (
          <AppText weight="semibold" color={foreground}>
            {title}
          </AppText>
        )}
        {message !== undefined && <AppText>{message}</AppText>}
      </View>
      {onPress && <Icon name="chevron-forward" size={16} color={foreground} />}
    </>
  );
  if (!onPress) return <View style={style}>{content}</View>;
  const accessibilityLabel = [title, message].filter(Boolean).join('. ');
  return (
    <PressTarget accessibilityLabel={accessibilityLabel} onPress={() => onPress()} style={style}>
      {content}
    </PressTarget>
  );
}

const styles = StyleSheet.create({
  notice: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: GUTTER,
    paddingVertical: SPACING.md,
    borderRadius: RADII.group,
  },
  icon: { alignSelf: 'flex-start' },
  texts: { flex: 1, gap: 2 },
});
