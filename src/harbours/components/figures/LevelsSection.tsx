import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useLocale } from '@/i18n/hooks/useLocale';
import { useTideCatalogue } from '@/tides/hooks/useTideCatalogue';
import { FieldRow } from '@/ui/components/FieldRow';
import { Section } from '@/ui/components/Section';
import { SegmentedControl } from '@/ui/components/SegmentedControl';

import { findRegion } from '../../figures/formSchema';
import { listDatums, listLevelFields, selectDatum } from '../../figures/formValues';
import type { Harbour, LevelField } from '../../harbour';
import { describeLevel } from '../../ruleText';
import { FigureField } from './FigureField';
import { useFiguresForm } from './useFiguresForm';

export function LevelsSection({ harbour }: { harbour: Harbour | null }): ReactElement {
  const { t } = useTranslation('figures');
  const locale = useLocale();
  const catalogue = useTideCatalogue();
  const { control } = useFiguresForm();
  const { field: datumField } = useController({ control, name: 'datum' });
  const [type, position] = useWatch({ control, name: ['type', 'position'] });
  const region = findRegion(position, { harbour, catalogue });
  const datums = listDatums(region);
  const datum = selectDatum(datumField.value, region);

  function describeRecord(field: LevelField): string {
    const level = harbour?.record[field];
    return level
      ? t('onRecord', { value: describeLevel(locale, level) })
      : t(`levels.hints.${field}`);
  }

  return (
    <Section title={t('levels.title')} footer={t('levels.footer', { datum: t(`datums.${datum}`) })}>
      {datums.length > 1 && (
        <FieldRow label={t('levels.datum')} isStacked>
          <SegmentedControl
            options={datums.map((value) => ({
              value,
              label: value === 'CD' ? t('levels.chartDatum') : value,
            }))}
            value={datum}
            onChange={datumField.onChange}
          />
        </FieldRow>
      )}
      {listLevelFields(type, harbour).map((field) => (
        <FigureField
          key={field}
          name={field}
          label={t(`levels.labels.${field}`)}
          hint={describeRecord(field)}
          unit={locale.formatter.lengthUnit}
        />
      ))}
    </Section>
  );
}
