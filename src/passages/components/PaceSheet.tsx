import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { createNumberFieldSchema } from '@/i18n/fieldSchemas';
import { useLocale } from '@/i18n/hooks/useLocale';
import { Button } from '@/ui/components/Button';
import { ModalSheet } from '@/ui/components/ModalSheet';
import { Section } from '@/ui/components/Section';
import { StepperField } from '@/ui/components/StepperField';

import { DISTANCE_RANGE_NM, SPEED_RANGE_KN, type Plan } from '../plan';

interface PaceSheetProps {
  plan: Plan;
  minDistanceNm: number;
  onChange(plan: Plan): void;
  onClose(): void;
}

/** The form for the distance and the speed. */
export function PaceSheet({
  plan,
  minDistanceNm,
  onChange,
  onClose,
}: PaceSheetProps): ReactElement {
  const { t } = useTranslation(['passages', 'common']);
  const locale = useLocale();
  const { formatDecimal } = locale.formatter;
  const distanceRange = { min: minDistanceNm, max: DISTANCE_RANGE_NM.max };
  const schema = z.object({
    distanceNm: createNumberFieldSchema(locale, {
      ...distanceRange,
      digitCount: 1,
      unit: t('unit.nm'),
    }),
    speedKn: createNumberFieldSchema(locale, {
      ...SPEED_RANGE_KN,
      digitCount: 1,
      unit: t('unit.kn'),
    }),
  });
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(schema),
    defaultValues: {
      distanceNm:
        plan.distanceNm === null
          ? ''
          : formatDecimal(plan.distanceNm, Number.isInteger(plan.distanceNm) ? 0 : 1),
      speedKn: formatDecimal(plan.speedKn, 1),
    },
  });
  const submit = handleSubmit((values) => {
    onChange({ ...plan, ...values });
    onClose();
  });

  return (
    <ModalSheet title={t('pace.title')} onClose={onClose}>
      <Section footer={t('pace.footer')}>
        <StepperField
          control={control}
          name="distanceNm"
          label={t('input.distance')}
          hint={t('pace.lowerBound', {
            distance: `${formatDecimal(minDistanceNm, 1)}\u00a0${t('unit.nm')}`,
          })}
          range={{ ...distanceRange, step: 1 }}
          unit={t('unit.nm')}
        />
        <StepperField
          control={control}
          name="speedKn"
          label={t('input.speed')}
          hint={t('pace.overGround')}
          range={{ ...SPEED_RANGE_KN, step: 0.5 }}
          unit={t('unit.kn')}
        />
      </Section>
      <Button label={t('common:action.done')} onPress={submit} />
    </ModalSheet>
  );
}
