import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useLocale, useLocaleStore } from '@/i18n/hooks/useLocale';
import { LENGTH_UNITS } from '@/i18n/lengthUnits';
import { useObservable } from '@/storage/hooks/useObservable';
import { ChoiceRow } from '@/ui/components/ChoiceRow';
import { ListRow } from '@/ui/components/ListRow';
import { Section } from '@/ui/components/Section';
import { useThemeStore } from '@/ui/hooks/useColors';
import { useSaveReporter } from '@/ui/hooks/useToast';
import { THEME_PREFERENCES } from '@/ui/theme/store';

import { LANGUAGE_NAMES } from '../languageNames';

export function DisplaySection(): ReactElement {
  const { t } = useTranslation('settings');
  const { language, formatter } = useLocale();
  const { lengthUnit } = useLocaleStore();
  const { themePreference } = useThemeStore();
  const selectedTheme = useObservable(themePreference);
  const reportSave = useSaveReporter();
  return (
    <Section title={t('display.title')} footer={t('display.footer')}>
      <ChoiceRow
        label={t('display.theme')}
        options={THEME_PREFERENCES.map((value) => ({ value, label: t(`theme.${value}`) }))}
        value={selectedTheme}
        onChange={(value) => reportSave(themePreference.saveValue(value))}
      />
      <ChoiceRow
        label={t('display.units')}
        options={LENGTH_UNITS.map((value) => ({ value, label: t(`unit.${value}`) }))}
        value={formatter.lengthUnit}
        onChange={(value) => reportSave(lengthUnit.saveValue(value))}
      />
      <ListRow
        isProminent
        title={t('display.language')}
        value={LANGUAGE_NAMES[language]}
        onPress={() => router.push('/settings/language')}
      />
    </Section>
  );
}
