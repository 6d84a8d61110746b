import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { FormProvider, useForm, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useLocale } from '@/i18n/hooks/useLocale';
import { useTideCatalogue } from '@/tides/hooks/useTideCatalogue';
import type { LocalDate } from '@/time/localDate';
import { FormScreen } from '@/ui/components/FormScreen';
import { Notice } from '@/ui/components/Notice';
import { Section } from '@/ui/components/Section';
import { TextField } from '@/ui/components/TextField';
import { useSaveReporter, useToast } from '@/ui/hooks/useToast';
import { closeScreen } from '@/ui/navigation';

import { createFiguresFormSchema, type FiguresInput } from '../../figures/formSchema';
import { createFormValues, isOwnHarbourForm } from '../../figures/formValues';
import { describeUpdates } from '../../figures/noticeText';
import { hasOwnFigures, type Harbour } from '../../harbour';
import { useHarbourStore } from '../../hooks/useHarbourStore';
import { formatPhone } from '../../page/harbourText';
import { IdentitySection } from './IdentitySection';
import { LevelsSection } from './LevelsSection';
import { PointSection } from './PointSection';
import { PreviewSection } from './PreviewSection';
import { RemoveButton } from './RemoveButton';
import { RuleSection } from './RuleSection';
import { TimesSection } from './TimesSection';
import { usePointNames } from './usePointNames';

interface FiguresFormProps {
  /** Null adds a harbour of the user's. */
  readonly harbour: Harbour | null;
  /** The day that is previewed, and the date of a new published time. */
  readonly date: LocalDate;
  readonly today: LocalDate;
}

type Outcome = { kind: 'saved' } | { kind: 'added'; id: string } | { kind: 'deleted' };

export function FiguresForm({ harbour, date, today }: FiguresFormProps): ReactElement {
  const { t } = useTranslation('figures');
  const locale = useLocale();
  const store = useHarbourStore();
  const reportSave = useSaveReporter();
  const showToast = useToast();
  const getPointName = usePointNames();
  const schema = createFiguresFormSchema({ locale, catalogue: useTideCatalogue(), harbour });
  const form = useForm({
    defaultValues: createFormValues(harbour, locale.formatter),
    resolver: zodResolver(schema),
  });
  const { control, handleSubmit } = form;
  const { isDirty, isSubmitting } = useFormState({ control });
  const draft = schema.safeParse(useWatch({ control })).data?.draft ?? null;
  const [outcome, setOutcome] = useState<Outcome | null>(null);

  const isOwnHarbour = isOwnHarbourForm(harbour);
  const isTidal = harbour?.record.noTimesReason !== 'notTidal';
  const choosesPoint =
    isOwnHarbour || !harbour?.referencePointId || 'referencePointId' in harbour.ownFigures;
  const recordedPhone = harbour?.record.phone;

  async function saveInput({ figures, identity }: FiguresInput): Promise<Outcome> {
    if (identity) {
      const id = await store.saveOwnHarbour(identity, figures, harbour?.id);
      if (!harbour) return { kind: 'added', id };
    } else if (harbour) {
      await store.saveOwnFigures(harbour, figures);
    }
    return { kind: 'saved' };
  }

  function removeFigures({ id, origin }: Harbour): void {
    const kind = origin === 'bundled' ? 'saved' : 'deleted';
    void reportSave(store.deleteOwnFigures(id).then(() => setOutcome({ kind })));
  }

  function leaveForm(): void {
    if (outcome?.kind === 'added') {
      router.replace({ pathname: '/harbour/[id]', params: { id: outcome.id } });
    } else if (outcome?.kind === 'deleted') router.dismissTo('/');
    else closeScreen();
  }

  return (
    <FormProvider {...form}>
      <FormScreen
        title={t(isOwnHarbour ? (harbour ? 'editTitle' : 'newTitle') : 'title')}
        subtitle={harbour?.shortName}
        isDirty={isDirty}
        isSaving={isSubmitting}
        isFinished={outcome !== null}
        onSave={handleSubmit(
          (input) => reportSave(saveInput(input).then(setOutcome)),
          () => showToast(t('invalid')),
        )}
        onFinish={leaveForm}
      >
        {harbour && harbour.updatedFields.length > 0 ? (
          <Notice
            title={t('notice.updatedTitle')}
            message={`${describeUpdates(locale, harbour, getPointName)}\n${t('notice.review')}`}
          />
        ) : (
          <Notice tone="info" icon="create" message={t(isTidal ? 'introduction' : 'notTidal')} />
        )}
        {isOwnHarbour && <IdentitySection />}
        {isTidal && choosesPoint && <PointSection />}
        {isTidal && <LevelsSection harbour={harbour} />}
        {isTidal && <RuleSection harbour={harbour} />}
        <TimesSection date={date} today={today} />
        <PreviewSection draft={draft} date={date} />
        <Section title={t('phone.title')}>
          <TextField
            control={control}
            name="phone"
            label={t('phone.label')}
            hint={recordedPhone && t('onRecord', { value: formatPhone(recordedPhone) })}
            keyboardType="phone-pad"
          />
        </Section>
        {harbour && (harbour.origin !== 'bundled' || hasOwnFigures(harbour)) && (
          <RemoveButton harbour={harbour} onConfirm={() => removeFigures(harbour)} />
        )}
      </FormScreen>
    </FormProvider>
  );
}
