import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { AppText } from '@/ui/components/AppText';
import { Button } from '@/ui/components/Button';
import { SectionHeading } from '@/ui/components/SectionHeading';
import { useColors } from '@/ui/hooks/useColors';
import { RADII, SPACING } from '@/ui/theme/metrics';

import type { Harbour } from '../../harbour';
import { formatPhone } from '../../page/harbourText';
import { useDialler } from '../../page/hooks/useDialler';

/** A handheld radio, which the icon font lacks. */
const RADIO_PATH =
  'M2 1a1 1 0 0 1 2 0v4h5a2 2 0 0 1 2 2v11a2 2 0 0 1-2 2H3a2 2 0 0 1-2-2V7a2 2 0 0 1 1-1.7ZM3.5 7.5v4h5v-4Z';

export function OfficeSection({ harbour }: { readonly harbour: Harbour }): ReactElement {
  const { t } = useTranslation('harbours');
  const colors = useColors();
  const dialPhone = useDialler();
  const { id, phone, vhfChannel, ownFigures } = harbour;
  const missingText = phone === undefined ? t('office.noPhone') : undefined;
  return (
    <View style={styles.section}>
      <SectionHeading
        title={t('office.title')}
        detail={ownFigures.phone ? t('ownFigure') : missingText}
      />
      <View style={styles.controls}>
        {phone === undefined ? (
          <Button
            label={t('office.addPhone')}
            icon="add"
            variant="tonal"
            style={styles.call}
            onPress={() => router.push({ pathname: '/harbour-figures', params: { id } })}
          />
        ) : (
          <Button
            label={formatPhone(phone)}
            accessibilityLabel={t('office.call', { phone: formatPhone(phone) })}
            icon="call"
            style={styles.call}
            onPress={() => dialPhone(phone)}
          />
        )}
        {vhfChannel !== undefined && (
          <View style={[styles.channel, { backgroundColor: colors.surface }]}>
            <Svg width={12} height={20}>
              <Path d={RADIO_PATH} fill={colors.textPrimary} fillRule="evenodd" />
            </Svg>
            <AppText variant="label">{t('office.vhf', { channel: vhfChannel })}</AppText>
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.sm },
  controls: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
  call: { flexGrow: 8, maxWidth: '100%', paddingHorizontal: SPACING.lg },
  channel: {
    flexGrow: 1,
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.round,
  },
});
