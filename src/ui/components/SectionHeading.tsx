import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../theme/metrics';
import { AppText } from './AppText';

interface SectionHeadingProps {
  title: string;
  /** Grey text at the trailing edge. */
  detail?: string;
}

export function SectionHeading({ title, detail }: SectionHeadingProps): ReactElement {
  return (
    <View style={styles.heading}>
      <AppText variant="label" weight="bold" role="heading" style={styles.text}>
        {title}
      </AppText>
      {detail !== undefined && (
        <AppText color="textSecondary" style={styles.text}>
          {detail}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
    paddingHorizontal: SPACING.xs,
    paddingTop: SPACING.sm,
  },
  text: { flexShrink: 1 },
});
