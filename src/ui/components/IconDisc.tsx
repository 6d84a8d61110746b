import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useColors } from '../hooks/useColors';
import { RADII } from '../theme/metrics';
import { TONES, type Tone } from '../theme/tones';
import { Icon, type IconName } from './Icon';

interface IconDiscProps {
  name: IconName;
  tone?: Tone;
}

/** A tinted icon that leads a `ListRow`. */
export function IconDisc({ name, tone = 'info' }: IconDiscProps): ReactElement {
  const { foreground, background } = TONES[tone];
  return (
    <View style={[styles.disc, { backgroundColor: useColors()[background] }]}>
      <Icon name={name} size={20} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.round,
  },
});
