import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import { AppText } from '@/ui/components/AppText';
import { Button } from '@/ui/components/Button';
import { Card } from '@/ui/components/Card';
import { SkyBackdrop } from '@/ui/components/SkyBackdrop';
import { useLayout } from '@/ui/hooks/useLayout';
import { GUTTER, SPACING } from '@/ui/theme/metrics';

import { AnchoredBoat } from '../crossSection/AnchoredBoat';
import { computeSectionLayout, SEABED_Y } from '../crossSection/sectionLayout';
import { openEditor } from '../navigation';

const PICTURE = { draughtM: 1.5, depthM: 2.6, height: SEABED_Y + 22 };

export function EmptyListCard(): ReactElement {
  const { t } = useTranslation('anchorages');
  const width = useLayout().screenWidth - 2 * GUTTER;
  const layout = computeSectionLayout(width, PICTURE.draughtM, PICTURE.depthM);
  return (
    <Card>
      <View aria-hidden>
        <SkyBackdrop />
        <View>
          <Svg width={width} height={PICTURE.height}>
            <AnchoredBoat layout={{ ...layout, boatX: width / 2 }} draughtM={PICTURE.draughtM} />
          </Svg>
        </View>
      </View>
      <View style={styles.content}>
        <AppText variant="title" role="heading" align="center">
          {t('list.emptyTitle')}
        </AppText>
        <AppText color="textSecondary" align="center">
          {t('list.emptyMessage')}
        </AppText>
        <Button label={t('list.add')} icon="add" onPress={openEditor} style={styles.button} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.sm, padding: GUTTER },
  button: { marginTop: SPACING.sm },
});
