import { useEffect, useEffectEvent, useRef } from 'react';
import { useFormContext, useFormState, useWatch } from 'react-hook-form';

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
  const { defaultValues } = useFormState({ control });
  const [depthSource, depth, sounderOffset, measuredAtMs, timeSource] = useWatch({
    control,
    name: ['depthSource', 'depth', 'sounderOffset', 'measuredAtMs', 'timeSource'],
  });
  const { formatLengthInput } = useFormatter();
  const transducerDepthM = useObservable(useAnchorageStore().transducerDepthM);
  const nowMs = useNowMs();
  const proposedOffsetRef = useRef<string | null>(null);

  function proposeOffset(offsetM: number | null): void {
    proposedOffsetRef.current = offsetM === null ? '' : formatLengthInput(offsetM, 'down');
    setValue('sounderOffset', proposedOffsetRef.current);
  }

  const handleDepthChange = useEffectEvent(() => {
    // The tide can move 5 cm a minute, so neither the opening nor the saving time would do.
    if (timeSource === 'typed') setValue('measuredAtMs', nowMs);
    // A new sounding needs the current time and a correction the saved one: no default is safe.
    if (timeSource === 'saved' && depth !== defaultValues?.depth && measuredAtMs !== nowMs) {
      setValue('timeSource', 'unconfirmed');
    }
  });
  useEffect(() => {
    if (depth !== '') handleDepthChange();
  }, [depth]);

  // A proposed keel depth above the draught would add water under the keel.
  const handleDraughtChange = useEffectEvent((offsetM: number) => {
    if (depthSource === 'keel' && sounderOffset === proposedOffsetRef.current) {
      proposeOffset(offsetM);
    }
  });
  useEffect(() => handleDraughtChange(draughtM), [draughtM]);

  return {
    values: { depthSource, depth, sounderOffset, measuredAtMs, timeSource },
    changeSource(source) {
      if (source === depthSource) return;
      proposeOffset(source === 'keel' ? draughtM : transducerDepthM);
      setValue('depthSource', source, { shouldDirty: true });
    },
    changeTime(timeMs) {
      setValue('timeSource', timeMs === null ? 'typed' : 'chosen', { shouldValidate: true });
      setValue('measuredAtMs', timeMs ?? nowMs, { shouldDirty: true, shouldValidate: true });
    },
  };
}
