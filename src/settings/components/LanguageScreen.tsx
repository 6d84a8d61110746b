import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useLocaleStore } from '@/i18n/hooks/useLocale';
import { LANGUAGE_PREFERENCES } from '@/i18n/store';
import { useObservable } from '@/storage/hooks/useObservable';
import { OptionRows } from '@/ui/components/OptionRows';
import { PageScreen } from '@/ui/components/PageScreen';
import { Section } from '@/ui/components/Section';
import { useSaveReporter } from '@/ui/hooks/useToast';

import { LANGUAGE_NAMES } from '../languageNames';

export function LanguageScreen(): ReactElement {
  const { t } = useTranslation('settings');
  const { languagePreference } = useLocaleStore();
  const selectedPreference = useObservable(languagePreference);
  const reportSave = useSaveReporter();
  const options = LANGUAGE_PREFERENCES.map((value) => ({
    value,
    label: value === 'system' ? t('systemLanguage') : LANGUAGE_NAMES[value],
  }));
  return (
    <PageScreen title={t('display.language')}>
      <Section>
        <OptionRows
          options={options}
          value={selectedPreference}
          onChange={(value) => reportSave(languagePreference.saveValue(value))}
        />
      </Section>
    </PageScreen>
  );
}
