import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useColors } from '../hooks/useColors';
import { closeScreen } from '../navigation';
import { HeaderBar, type HeaderTitleProps } from './HeaderBar';
import { IconButton } from './IconButton';
import { ScrollBody } from './ScrollBody';
import { SkyBackdrop } from './SkyBackdrop';

interface PageScreenProps extends HeaderTitleProps {
  /** One `IconButton` with a glass background. */
  trailing?: ReactNode;
  /** Edge-to-edge content on the sky, such as the answer and its curve. */
  hero?: ReactNode;
  footer?: ReactNode;
  children?: ReactNode;
}

const SKY_FADE_HEIGHT = 260;

/** A pushed page: a back button and title on the sky, then scrolling content. */
export function PageScreen({
  hero,
  footer,
  children,
  ...headerProps
}: PageScreenProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const sky = (
    <View>
      {hero ? <SkyBackdrop /> : <SkyBackdrop height={SKY_FADE_HEIGHT} bottomColor="background" />}
      {hero}
    </View>
  );
  return (
    <View style={[styles.screen, { backgroundColor: colors.background }]}>
      <View style={[styles.header, { backgroundColor: colors.skyGradient[0] }]}>
        <HeaderBar
          {...headerProps}
          leading={
            <IconButton
              icon="chevron-back"
              background="glass"
              accessibilityLabel={t('action.back')}
              onPress={closeScreen}
            />
          }
        />
      </View>
      <ScrollBody hero={sky} footer={footer}>
        {children}
      </ScrollBody>
    </View>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 }, header: { zIndex: 1 } });
