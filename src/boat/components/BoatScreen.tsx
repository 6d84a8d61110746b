import { useState, type ReactElement } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { FormScreen } from '@/ui/components/FormScreen';
import { Notice } from '@/ui/components/Notice';
import { clamp } from '@/ui/drawings/labelLayout';
import { useSaveReporter } from '@/ui/hooks/useToast';

import { useBoat } from '../hooks/useBoat';
import { useBoatForm } from '../hooks/useBoatForm';
import { useBoatStore } from '../hooks/useBoatStore';
import { BoatFields } from './BoatFields';
import { DraughtDrawing } from './DraughtDrawing';

const MIN_DRAWING_HEIGHT = 190;
const MAX_DRAWING_HEIGHT = 320;
/** Leaves the first fields in view on a short window. */
const DRAWING_HEIGHT_SHARE = 0.38;

export function BoatScreen(): ReactElement {
  const { t } = useTranslation('boat');
  const { saveBoat } = useBoatStore();
  const reportSave = useSaveReporter();
  const savedBoat = useBoat();
  const { control, handleSubmit } = useBoatForm(savedBoat);
  const { isDirty, isSubmitting } = useFormState({ control });
  const hasBoard = useWatch({ control, name: 'hasBoard' });
  const windowHeight = useWindowDimensions().height;
  const drawingHeight = clamp(
    DRAWING_HEIGHT_SHARE * windowHeight,
    MIN_DRAWING_HEIGHT,
    MAX_DRAWING_HEIGHT,
  );
  const [isSaved, setIsSaved] = useState(false);
  const submitForm = handleSubmit(async (boat) => setIsSaved(await reportSave(saveBoat(boat))));
  return (
    <FormScreen
      title={t('title')}
      isDirty={isDirty}
      isSaving={isSubmitting}
      isFinished={isSaved}
      onSave={submitForm}
      hero={<DraughtDrawing control={control} height={drawingHeight} />}
    >
      {savedBoat.boardUpDraughtM !== null && !hasBoard && <Notice message={t('boardRemoved')} />}
      <BoatFields control={control} footer={t('marginFooter')} />
    </FormScreen>
  );
}
