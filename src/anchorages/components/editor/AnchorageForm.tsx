import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { FormProvider, useForm, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { getDraughtM } from '@/boat/boat';
import { useBoat } from '@/boat/hooks/useBoat';
import type { Position } from '@/geo/position';
import { useLocale } from '@/i18n/hooks/useLocale';
import { useTideCatalogue } from '@/tides/hooks/useTideCatalogue';
import { useNowMs } from '@/time/hooks/useClock';
import { FormScreen } from '@/ui/components/FormScreen';
import { Section } from '@/ui/components/Section';
import { TextField } from '@/ui/components/TextField';
import { useSaveReporter, useToast } from '@/ui/hooks/useToast';
import { closeScreen } from '@/ui/navigation';

import type { AnchorageInput } from '../../anchorage';
import type { AnchorageDraft } from '../../forms/anchorageDraft';
import { createAnchorageFormSchema, createAnchorageFormValues } from '../../forms/anchorageForm';
import { useAnchorages } from '../../hooks/useAnchorages';
import { useAnchorageStore } from '../../hooks/useAnchorageStore';
import { isBehindDam } from '../../proposal/basins';
import { proposeReferencePoint, selectProposedPointId } from '../../proposal/proposeReferencePoint';
import { DepthSection } from './DepthSection';
import { DraughtSection } from './DraughtSection';
import { PositionSection } from './PositionSection';
import { ReferencePointSection } from './ReferencePointSection';

const USER_EDIT = { shouldDirty: true, shouldValidate: true };

export function AnchorageForm({ draft }: { draft: AnchorageDraft }): ReactElement {
  const { t } = useTranslation('anchorages');
  const store = useAnchorageStore();
  const reportSave = useSaveReporter();
  const showToast = useToast();
  const boat = useBoat();
  const catalogue = useTideCatalogue();
  const context = {
    locale: useLocale(),
    nowMs: useNowMs(),
    anchorages: useAnchorages(),
    boat,
    catalogue,
  };
  const [savedId, setSavedId] = useState<string | null>(null);
  const form = useForm({
    defaultValues: createAnchorageFormValues(context, draft),
    resolver: zodResolver(createAnchorageFormSchema(context, draft)),
  });
  const { control, getValues, handleSubmit, setValue } = form;
  const { errors, isDirty, isSubmitting } = useFormState({ control });
  const [position, pointId, draughtChoice] = useWatch({
    control,
    name: ['position', 'referencePointId', 'draughtChoice'],
  });
  const point = pointId === null ? null : catalogue.getPoint(pointId);
  const isNew = draft.id === undefined;

  function changePosition(nextPosition: Position): void {
    const proposal = proposeReferencePoint(nextPosition, catalogue);
    const nextPointId = selectProposedPointId(proposal, getValues('referencePointId'));
    // A point that was chosen before any position, as in a quick calculation, is not replaced.
    const isPointKept = position === null && point !== null;
    setValue('position', nextPosition, USER_EDIT);
    if (isPointKept) return;
    setValue('referencePointId', nextPointId, { shouldValidate: nextPointId !== null });
  }

  async function saveInput(input: AnchorageInput): Promise<void> {
    await reportSave(store.saveAnchorage(input, draft.id).then(setSavedId));
  }

  function leaveForm(): void {
    if (isNew && savedId !== null) {
      router.replace({ pathname: '/anchorage/[id]', params: { id: savedId } });
    } else {
      closeScreen();
    }
  }

  return (
    <FormProvider {...form}>
      <FormScreen
        title={t(isNew ? 'editor.newTitle' : 'editor.editTitle')}
        isDirty={isDirty || (isNew && draft.measurement !== undefined)}
        isSaving={isSubmitting}
        isFinished={savedId !== null}
        onSave={handleSubmit(saveInput, () => showToast(t('editor.invalid')))}
        onFinish={leaveForm}
      >
        <Section>
          <TextField
            control={control}
            name="name"
            label={t('editor.name')}
            autoCapitalize="words"
          />
        </Section>
        <PositionSection
          position={position}
          error={errors.position?.message}
          onChange={changePosition}
        />
        <ReferencePointSection
          position={position}
          point={point}
          error={errors.referencePointId?.message}
          onChange={(id) => setValue('referencePointId', id, USER_EDIT)}
        />
        <DepthSection
          point={position && isBehindDam(position) ? null : point}
          draughtM={getDraughtM(boat, draughtChoice)}
        />
        <DraughtSection
          choice={draughtChoice}
          error={errors.draughtChoice?.message}
          onChange={(choice) => setValue('draughtChoice', choice, USER_EDIT)}
        />
      </FormScreen>
    </FormProvider>
  );
}
