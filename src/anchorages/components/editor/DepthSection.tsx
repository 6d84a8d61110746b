import type { ReactElement } from 'react';
import { useFormContext, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useLocale } from '@/i18n/hooks/useLocale';
import { useClock } from '@/time/hooks/useClock';
import type { ReferencePoint } from '@/tides/referencePointSchema';
import { ChoiceRow } from '@/ui/components/ChoiceRow';
import { Section } from '@/ui/components/Section';
import { TextField } from '@/ui/components/TextField';

import { CHART_SOURCES, hasSounderOffset, isSounding, SOUNDING_SOURCES } from '../../anchorage';
import type { MeasurementFormValues } from '../../forms/measurementForm';
import { useMeasurementFields } from '../../hooks/useMeasurementFields';
import { MomentRow } from '../MomentRow';
import { DerivedLevelNotice } from './DerivedLevelNotice';
import { SoundingTimeChoice } from './SoundingTimeChoice';

interface DepthSectionProps {
  readonly point: ReferencePoint | null;
  /** The proposed keel depth for a sounder that reads from the keel. */
  readonly draughtM: number;
}

/** Edits the `MeasurementFormValues` of the enclosing form. */
export function DepthSection({ point, draughtM }: DepthSectionProps): ReactElement {
  const { t } = useTranslation('anchorages');
  const locale = useLocale();
  const clock = useClock();
  const { control } = useFormContext<MeasurementFormValues>();
  const { errors } = useFormState({ control });
  const { values, changeSource, changeTime } = useMeasurementFields(draughtM);
  const { depthSource, measuredAtMs, timeSource } = values;
  const timeZone = point?.tz ?? clock.getTimeZone();
  const isSounded = isSounding(depthSource);
  const lengthProps = {
    control,
    unit: locale.formatter.lengthUnit,
    keyboardType: 'decimal-pad',
    isShort: true,
  } as const;

  return (
    <>
      <Section title={t('depth.title')}>
        <ChoiceRow
          options={[
            { value: true, label: t('depth.sounding') },
            { value: false, label: t('depth.chart') },
          ]}
          value={isSounded}
          onChange={(value) => {
            if (value !== isSounded) changeSource(value ? 'surface' : 'chartedDepth');
          }}
        />
        <ChoiceRow
          label={t(isSounded ? 'depth.measuredFrom' : 'depth.chartFigure')}
          options={(isSounded ? SOUNDING_SOURCES : CHART_SOURCES).map((value) => ({
            value,
            label: t(`depth.source.${value}`),
          }))}
          value={depthSource}
          onChange={changeSource}
        />
        <TextField {...lengthProps} name="depth" label={t(`depth.reading.${depthSource}`)} />
        {hasSounderOffset(depthSource) && (
          <TextField
            {...lengthProps}
            name="sounderOffset"
            label={t(depthSource === 'keel' ? 'depth.keelOffset' : 'depth.transducerOffset')}
            hint={t('depth.offsetHint')}
          />
        )}
        {isSounded && timeSource === 'unconfirmed' && (
          <SoundingTimeChoice
            savedMs={measuredAtMs}
            timeZone={timeZone}
            error={errors.timeSource?.message}
            onSelect={changeTime}
          />
        )}
        {isSounded && timeSource !== 'unconfirmed' && (
          <MomentRow
            label={t('depth.measuredAt')}
            timeMs={measuredAtMs}
            timeZone={timeZone}
            error={errors.measuredAtMs?.message}
            onChange={changeTime}
          />
        )}
      </Section>
      {point && <DerivedLevelNotice point={point} values={values} />}
    </>
  );
}
