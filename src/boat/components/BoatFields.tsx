import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { describeLengthRange, type LengthRange } from '@/i18n/fieldSchemas';
import { useLocale } from '@/i18n/hooks/useLocale';
import { convertFromMetres } from '@/i18n/lengthUnits';
import { Section } from '@/ui/components/Section';
import { StepperField } from '@/ui/components/StepperField';
import { SwitchRow } from '@/ui/components/SwitchRow';
import type { StepRange } from '@/ui/stepValue';

import { DEFAULT_MARGIN_M, DRAUGHT_RANGE, MARGIN_RANGE } from '../boat';
import type { BoatForm } from '../hooks/useBoatForm';

const STEP_BY_UNIT = { m: 0.1, ft: 0.5 } as const;
/** Where the first press of a stepper lands in an empty field. */
const FIRST_STEP_M = { keel: 1.5, board: 0.8 } as const;

interface BoatFieldsProps {
  control: BoatForm['control'];
  footer: string;
}

export function BoatFields({ control, footer }: BoatFieldsProps): ReactElement {
  const { t } = useTranslation('boat');
  const locale = useLocale();
  const unit = locale.formatter.lengthUnit;
  const {
    field: { value: hasBoard, onChange: setHasBoard },
  } = useController({ control, name: 'hasBoard' });

  function createStepRange({ minM, maxM }: LengthRange, startM: number): StepRange {
    return {
      min: convertFromMetres(minM, unit),
      max: convertFromMetres(maxM, unit),
      start: convertFromMetres(startM, unit),
      step: STEP_BY_UNIT[unit],
    };
  }

  return (
    <Section footer={footer}>
      <StepperField
        control={control}
        name="keelDraught"
        label={t('keelDraught')}
        hint={describeLengthRange(locale, DRAUGHT_RANGE)}
        range={createStepRange(DRAUGHT_RANGE, FIRST_STEP_M.keel)}
        unit={unit}
      />
      <StepperField
        control={control}
        name="margin"
        label={t('margin')}
        hint={describeLengthRange(locale, MARGIN_RANGE)}
        range={createStepRange(MARGIN_RANGE, DEFAULT_MARGIN_M)}
        unit={unit}
      />
      <SwitchRow
        isProminent
        title={t('hasBoard')}
        subtitle={t('hasBoardHint')}
        value={hasBoard}
        onChange={setHasBoard}
      />
      {hasBoard && (
        <StepperField
          control={control}
          name="boardUpDraught"
          label={t('boardUpDraught')}
          hint={t('boardUpHint')}
          range={createStepRange(DRAUGHT_RANGE, FIRST_STEP_M.board)}
          unit={unit}
        />
      )}
    </Section>
  );
}
