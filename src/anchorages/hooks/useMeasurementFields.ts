import { useEffect, useEffectEvent } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';

import { useFormatter } from '@/i18n/hooks/useLocale';
import { useObservable } from '@/storage/hooks/useObservable';
import { useNowMs } from '@/time/hooks/useClock';

import type { DepthSource } from '../anchorage';
import type { MeasurementFormValues } from '../forms/measurementForm';
import { useAnchorageStore } from './useAnchorageStore';

interface MeasurementFields {
  readonly values: MeasurementFormValues;
  changeSource(source: DepthSource): void;
  /** Null means now. */
  changeTime(timeMs: number | null): void;
}

/** The rules between the measurement fields of the enclosing form. */
export function useMeasurementFields(draughtM: number): MeasurementFields {
  const { control, setValue } = useFormContext<MeasurementFormValues>();
  const [depthSource, depth, sounderOffset, measuredAtMs, isTimeFixed] = useWatch({
    control,
    name: ['depthSource', 'depth', 'sounderOffset', 'measuredAtMs', 'isTimeFixed'],
  });
  const { formatLengthInput } = useFormatter();
  const transducerDepthM = useObservable(useAnchorageStore().transducerDepthM);
  const nowMs = useNowMs();

  // The tide can move 5 cm a minute, so neither the opening nor the saving time would do.
  const stampTime = useEffectEvent(() => {
    if (!isTimeFixed) setValue('measuredAtMs', nowMs);
  });
  useEffect(() => {
    if (depth !== '') stampTime();
  }, [depth]);

  return {
    values: { depthSource, depth, sounderOffset, measuredAtMs, isTimeFixed },
    changeSource(source) {
      if (source === depthSource) return;
      const offsetM = source === 'keel' ? draughtM : transducerDepthM;
      setValue('sounderOffset', offsetM === null ? '' : formatLengthInput(offsetM, 'down'));
      setValue('depthSource', source, { shouldDirty: true });
    },
    changeTime(timeMs) {
      setValue('isTimeFixed', true);
      setValue('measuredAtMs', timeMs ?? nowMs, { shouldDirty: true, shouldValidate: true });
    },
  };
}
