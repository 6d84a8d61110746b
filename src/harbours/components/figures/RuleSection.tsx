import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useLocale } from '@/i18n/hooks/useLocale';
import { useTideCatalogue } from '@/tides/hooks/useTideCatalogue';
import { OptionRows } from '@/ui/components/OptionRows';
import { Section } from '@/ui/components/Section';

import { findRegion } from '../../figures/formSchema';
import { RULE_CHOICES, selectDatum } from '../../figures/formValues';
import { describeRecordedValue } from '../../figures/noticeText';
import type { Harbour } from '../../harbour';
import { FigureField } from './FigureField';
import { useFiguresForm } from './useFiguresForm';
import { usePointNames } from './usePointNames';

export function RuleSection({ harbour }: { harbour: Harbour | null }): ReactElement {
  const { t } = useTranslation('figures');
  const locale = useLocale();
  const catalogue = useTideCatalogue();
  const getPointName = usePointNames();
  const { control } = useFiguresForm();
  const { field: choice } = useController({ control, name: 'ruleChoice' });
  const [datumChoice, position] = useWatch({ control, name: ['datum', 'position'] });
  const datum = selectDatum(datumChoice, findRegion(position, { harbour, catalogue }));
  const { lengthUnit } = locale.formatter;
  const recordedRule = harbour
    ? describeRecordedValue(locale, harbour, 'tideRule', getPointName)
    : undefined;
  const options = RULE_CHOICES.map((value) =>
    value === 'recorded'
      ? { value, label: t(recordedRule ? 'rule.recorded' : 'rule.none'), description: recordedRule }
      : { value, label: t(`rule.${value}`) },
  );
  const footer = recordedRule === undefined ? undefined : t('rule.footer');
  return (
    <>
      <Section title={t('rule.title')}>
        <OptionRows options={options} value={choice.value} onChange={choice.onChange} />
      </Section>
      {choice.value === 'gateHeights' && (
        <Section footer={footer}>
          <FigureField
            name="gateOpen"
            label={t('rule.gateOpen')}
            hint={t('rule.gateOpenHint', { datum: t(`datums.${datum}`) })}
            unit={lengthUnit}
          />
          <FigureField
            name="gateClose"
            label={t('rule.gateClose')}
            hint={t('rule.gateCloseHint')}
            unit={lengthUnit}
          />
        </Section>
      )}
      {choice.value === 'highWaterOffsets' && (
        <Section footer={footer}>
          <FigureField name="beforeHw" label={t('rule.beforeHw')} unit={t('rule.minuteUnit')} />
          <FigureField name="afterHw" label={t('rule.afterHw')} unit={t('rule.minuteUnit')} />
        </Section>
      )}
    </>
  );
}
