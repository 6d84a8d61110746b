import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../theme/metrics';
import { AppText } from './AppText';
import { Card } from './Card';
import { Divider } from './Divider';
import { SectionHeading } from './SectionHeading';

interface SectionProps {
  title?: string;
  detail?: string;
  footer?: string;
  /** One row per child. */
  children: ReactNode;
}

/** A grouped list: an optional heading, rows in a card with dividers, and an explanatory footer. */
export function Section({ title, detail, footer, children }: SectionProps): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View style={styles.section}>
      {title !== undefined && <SectionHeading title={title} detail={detail} />}
      <Card>
        {rows.map((row, rowIndex) => (
          <Fragment key={row.key}>
            {rowIndex > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
      </Card>
      {footer !== undefined && (
        <AppText color="textSecondary" style={styles.footer}>
          {footer}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.sm },
  footer: { paddingHorizontal: SPACING.xs },
});
