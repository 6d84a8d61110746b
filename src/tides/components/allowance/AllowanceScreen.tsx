import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useController, useForm, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useLocale } from '@/i18n/hooks/useLocale';
import { convertFromMetres } from '@/i18n/lengthUnits';
import { Button } from '@/ui/components/Button';
import { FormScreen } from '@/ui/components/FormScreen';
import { Notice } from '@/ui/components/Notice';
import { Section } from '@/ui/components/Section';
import { SegmentedControl } from '@/ui/components/SegmentedControl';
import { StepperField } from '@/ui/components/StepperField';
import { useSaveReporter } from '@/ui/hooks/useToast';

import { computeReductionM, STANDARD_PRESSURE_HPA, type AllowanceReading } from '../../allowance';
import {
  createAllowanceFormSchema,
  createAllowanceFormValues,
  GAUGE_DIFFERENCE_RANGE,
  PRESSURE_RANGE,
  type AllowanceFormValues,
} from '../../allowanceFormSchema';
import { useAllowance } from '../../hooks/useAllowance';
import { useTideStore } from '../../hooks/useTideStore';
import { AllowancePreview } from './AllowancePreview';

const SOURCES = ['barometer', 'gauge'] as const;

export function AllowanceScreen(): ReactElement {
  const { t } = useTranslation('allowance');
  const locale = useLocale();
  const tideStore = useTideStore();
  const allowance = useAllowance();
  const reportSave = useSaveReporter();
  const [isFinished, setIsFinished] = useState(false);
  const schema = createAllowanceFormSchema(locale);
  const { control, handleSubmit } = useForm<AllowanceFormValues, unknown, AllowanceReading>({
    resolver: zodResolver(schema),
    defaultValues: createAllowanceFormValues(locale.formatter, allowance?.reading ?? null),
  });
  const { dirtyFields, isSubmitting } = useFormState({ control });
  const { field: source } = useController({ control, name: 'source' });
  const reading = schema.safeParse(useWatch({ control })).data;
  const { lengthUnit } = locale.formatter;

  async function finishAfter(save: Promise<void>): Promise<void> {
    setIsFinished(await reportSave(save));
  }

  return (
    <FormScreen
      title={t('title')}
      isDirty={Boolean(dirtyFields.pressureHpa || dirtyFields.belowPredictionM)}
      isSaving={isSubmitting}
      isFinished={isFinished}
      onSave={handleSubmit((value) => finishAfter(tideStore.saveAllowance(value)))}
      footer={
        allowance ? (
          <Button
            label={t('clear')}
            variant="destructive"
            onPress={() => void finishAfter(tideStore.clearAllowance())}
          />
        ) : undefined
      }
    >
      <AllowancePreview reductionM={reading ? computeReductionM(reading) : null} />
      <SegmentedControl
        options={SOURCES.map((value) => ({ value, label: t(`source.${value}`) }))}
        value={source.value}
        onChange={source.onChange}
      />
      <Section footer={t(`hint.${source.value}`, { pressure: STANDARD_PRESSURE_HPA })}>
        {source.value === 'barometer' ? (
          <StepperField
            key="barometer"
            control={control}
            name="pressureHpa"
            label={t('label.barometer')}
            range={{ ...PRESSURE_RANGE, step: 1, start: STANDARD_PRESSURE_HPA }}
            unit={PRESSURE_RANGE.unit}
          />
        ) : (
          <StepperField
            key="gauge"
            control={control}
            name="belowPredictionM"
            label={t('label.gauge')}
            range={{
              min: 0,
              max: convertFromMetres(GAUGE_DIFFERENCE_RANGE.maxM, lengthUnit),
              step: 0.1,
              start: 0.1,
            }}
            unit={lengthUnit}
          />
        )}
      </Section>
      <Notice tone="info" icon="information-circle" message={t('scope')} />
    </FormScreen>
  );
}
