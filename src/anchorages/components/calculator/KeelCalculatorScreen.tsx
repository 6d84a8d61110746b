import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { FormProvider, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DRAUGHT_RANGE } from '@/boat/boat';
import { createLengthFieldSchema } from '@/i18n/fieldSchemas';
import { useLocale } from '@/i18n/hooks/useLocale';
import { useObservable } from '@/storage/hooks/useObservable';
import { ExpiryNotice } from '@/subscription/components/ExpiryNotice';
import { SubscribePrompt } from '@/subscription/components/SubscribePrompt';
import { useTideStore } from '@/tides/hooks/useTideStore';
import { useClock, useNowMs } from '@/time/hooks/useClock';
import { Button } from '@/ui/components/Button';
import { FormScreen } from '@/ui/components/FormScreen';
import { Section } from '@/ui/components/Section';
import { TextField } from '@/ui/components/TextField';
import { AnswerHeading } from '@/ui/drawings/AnswerHeading';

import { encodeCalculationParameters } from '../../forms/anchorageDraft';
import {
  convertCalculation,
  createCalculatorSchema,
  createCalculatorValues,
} from '../../forms/calculatorForm';
import { useKeelForecast } from '../../hooks/useKeelForecast';
import { useKeelSiteContext } from '../../hooks/useKeelSiteContext';
import { computeKeelState } from '../../keelForecast';
import { createKeelSite } from '../../keelSite';
import { describeKeelState } from '../../text/keelText';
import { DepthSection } from '../editor/DepthSection';
import { ReferencePointSection } from '../editor/ReferencePointSection';
import { MomentRow } from '../MomentRow';
import { CalculationResult } from './CalculationResult';

export function KeelCalculatorScreen(): ReactElement {
  const { t } = useTranslation('anchorages');
  const locale = useLocale();
  const clock = useClock();
  const nowMs = useNowMs();
  const siteContext = useKeelSiteContext();
  const { boat, catalogue } = siteContext;
  const [pointId, setPointId] = useState(useObservable(useTideStore().recentPointIds).at(0));
  const [chosenMs, setChosenMs] = useState<number | null>(null);
  const schema = createCalculatorSchema(locale, nowMs);
  const form = useForm({
    mode: 'onTouched',
    defaultValues: createCalculatorValues(locale, boat, nowMs),
    resolver: zodResolver(schema),
  });
  const { control } = form;
  const values = useWatch({ control });
  const calculation = schema.safeParse(values).data;
  const typedDraughtM = createLengthFieldSchema(locale, DRAUGHT_RANGE).safeParse(
    values.draught,
  ).data;
  const point = pointId === undefined ? null : catalogue.getPoint(pointId);
  const input = calculation && point && convertCalculation(calculation, point.id, boat);
  const timeMs = chosenMs ?? nowMs;
  const timeZone = point?.tz ?? clock.getTimeZone();
  const gated = useKeelForecast(() => {
    const site = input && createKeelSite(input, siteContext);
    return site ? { ...site, draughtM: calculation.draughtM } : null;
  }, timeMs);
  const forecast = gated.status === 'ready' ? gated.value : null;
  const state = forecast && computeKeelState(forecast, timeMs);

  if (gated.status === 'locked') {
    return (
      <FormScreen title={t('calculator.title')}>
        <SubscribePrompt variant="card" />
      </FormScreen>
    );
  }
  return (
    <FormProvider {...form}>
      <FormScreen
        title={t('calculator.title')}
        hero={
          state ? (
            <AnswerHeading {...describeKeelState(locale, state, { timeZone, nowMs })} />
          ) : (
            <AnswerHeading
              headline={t('calculator.incomplete')}
              emphasis={null}
              emphasisColor="textPrimary"
              detail={t('calculator.incompleteHint')}
            />
          )
        }
        footer={
          input && (
            <Button
              label={t('calculator.save')}
              onPress={() =>
                router.replace({
                  pathname: '/anchorage-edit',
                  params: encodeCalculationParameters(input),
                })
              }
            />
          )
        }
      >
        <ExpiryNotice />
        <ReferencePointSection position={null} point={point} onChange={setPointId} />
        <DepthSection point={point} draughtM={typedDraughtM ?? boat.keelDraughtM} />
        <Section>
          <TextField
            control={control}
            name="draught"
            label={t('draught.title')}
            unit={locale.formatter.lengthUnit}
            keyboardType="decimal-pad"
            isShort
          />
          <MomentRow
            label={t('calculator.when')}
            timeMs={timeMs}
            timeZone={timeZone}
            onChange={setChosenMs}
          />
        </Section>
        {forecast && state && <CalculationResult forecast={forecast} state={state} />}
      </FormScreen>
    </FormProvider>
  );
}
