import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/ui/components/AppText';
import { SPACING } from '@/ui/theme/metrics';

export function PassageHeading({
  title,
  subtitle,
}: {
  title: string;
  subtitle?: string;
}): ReactElement {
  return (
    <View style={styles.heading}>
      <AppText variant="headline" role="heading">
        {title}
      </AppText>
      {subtitle !== undefined && (
        <AppText variant="label" weight="medium">
          {subtitle}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ heading: { gap: 2, paddingHorizontal: SPACING.xs } });
