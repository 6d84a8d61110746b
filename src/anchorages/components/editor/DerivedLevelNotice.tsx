import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useLocale } from '@/i18n/hooks/useLocale';
import { useGated } from '@/subscription/hooks/useGated';
import { predictHeight } from '@/tides/heights';
import { useTideCatalogue } from '@/tides/hooks/useTideCatalogue';
import type { ReferencePoint } from '@/tides/referencePointSchema';
import { useNowMs } from '@/time/hooks/useClock';
import { Notice } from '@/ui/components/Notice';

import { isSounding } from '../../anchorage';
import { createMeasurementSchema, type MeasurementFormValues } from '../../forms/measurementForm';
import { computeBottomBelowDatumM } from '../../keelSite';
import { describeSeabed } from '../../text/keelText';

interface DerivedLevelNoticeProps {
  readonly point: ReferencePoint;
  readonly values: MeasurementFormValues;
}

/** Gated like a tide: the sounding minus the level is the height of the tide. */
export function DerivedLevelNotice({
  point,
  values,
}: DerivedLevelNoticeProps): ReactElement | null {
  const { t } = useTranslation('anchorages');
  const locale = useLocale();
  const catalogue = useTideCatalogue();
  const schema = createMeasurementSchema(locale, useNowMs(), null);
  const gated = useGated(() => {
    const measurement = schema.safeParse(values).data;
    const model = catalogue.getModel(point.id);
    if (!measurement || !model) return null;
    return {
      bottomBelowDatumM: computeBottomBelowDatumM(measurement, model),
      tideHeightM: predictHeight(model, values.measuredAtMs),
    };
  });

  const isSounded = isSounding(values.depthSource);
  if (gated.status === 'locked' && isSounded) {
    return <Notice tone="info" icon="lock-closed" message={t('depth.levelLocked')} />;
  }
  if (gated.status !== 'ready') return null;
  const height = locale.formatter.formatLength(gated.value.tideHeightM, 'nearest');
  return (
    <Notice
      tone="info"
      icon="layers"
      title={describeSeabed(locale, gated.value.bottomBelowDatumM)}
      message={isSounded ? t('depth.tideThen', { height, point: point.name }) : undefined}
    />
  );
}
