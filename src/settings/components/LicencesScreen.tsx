import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/ui/components/AppText';
import { ListRow } from '@/ui/components/ListRow';
import { ModalSheet } from '@/ui/components/ModalSheet';
import { PageScreen } from '@/ui/components/PageScreen';
import { Section } from '@/ui/components/Section';

import licences from '../licences.json';

type Licence = (typeof licences)[number];

/** `npm run licences:build` writes the list, with one entry for each distinct licence text. */
export function LicencesScreen(): ReactElement {
  const { t } = useTranslation('settings');
  const [openLicence, setOpenLicence] = useState<Licence | null>(null);
  return (
    <PageScreen title={t('sources.licences')}>
      <Section>
        {licences.map((licence) => (
          <ListRow
            key={licence.packageNames[0]}
            title={licence.packageNames.join(', ')}
            onPress={() => setOpenLicence(licence)}
          />
        ))}
      </Section>
      {openLicence && (
        <ModalSheet title={t('sources.licence')} onClose={() => setOpenLicence(null)}>
          <AppText weight="semibold">{openLicence.packageNames.join(', ')}</AppText>
          <AppText>{openLicence.text}</AppText>
        </ModalSheet>
      )}
    </PageScreen>
  );
}
