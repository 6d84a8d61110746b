import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { ListRow } from '@/ui/components/ListRow';
import { Section } from '@/ui/components/Section';

const APPLE_STEPS = [
  { icon: 'apps-outline', title: 'homeScreen', text: 'homeScreenIos' },
  { icon: 'lock-closed-outline', title: 'lockScreen', text: 'lockScreenIos' },
  { icon: 'watch-outline', title: 'watch', text: 'watchIos' },
] as const;

const ANDROID_STEPS = [
  { icon: 'apps-outline', title: 'homeScreen', text: 'homeScreenAndroid' },
] as const;

export function WidgetInstructions(): ReactElement {
  const { t } = useTranslation('widgets');
  const steps = Platform.OS === 'android' ? ANDROID_STEPS : APPLE_STEPS;
  return (
    <Section title={t('instructions.title')}>
      {steps.map(({ icon, title, text }) => (
        <ListRow
          key={title}
          isProminent
          icon={icon}
          title={t(`instructions.${title}`)}
          subtitle={t(`instructions.${text}`)}
        />
      ))}
    </Section>
  );
}
