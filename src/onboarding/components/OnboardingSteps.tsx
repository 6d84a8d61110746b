import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BoatFields } from '@/boat/components/BoatFields';
import { DraughtDrawing } from '@/boat/components/DraughtDrawing';
import { useBoatForm } from '@/boat/hooks/useBoatForm';
import { useBoatStore } from '@/boat/hooks/useBoatStore';
import { useObservable } from '@/storage/hooks/useObservable';
import { BenefitList } from '@/subscription/components/BenefitList';
import { useEntitlement } from '@/subscription/hooks/useEntitlement';
import { useSubscriptionStore } from '@/subscription/hooks/useSubscriptionStore';
import { Button } from '@/ui/components/Button';
import { clamp } from '@/ui/drawings/labelLayout';
import { useSaveReporter } from '@/ui/hooks/useToast';

import { useOnboardingStore } from '../hooks/useOnboardingStore';
import type { OnboardingStep } from '../store';
import { CautionDrawing } from './CautionDrawing';
import { CautionList } from './CautionList';
import { StepFrame } from './StepFrame';
import { TrialDrawing } from './TrialDrawing';
import { UnitButton } from './UnitButton';

/** What a step's other content needs, in points. Its drawing takes the rest of the window. */
const CONTENT_HEIGHTS = { caution: 580, boat: 440, trial: 600 } as const;
const DRAWING_HEIGHT_RANGE = { min: 190, max: 350 } as const;

/** The form lives here, so that typed values survive a step back. */
export function OnboardingSteps(): ReactElement {
  const { t } = useTranslation(['onboarding', 'common']);
  const onboardingStore = useOnboardingStore();
  const boatStore = useBoatStore();
  const subscriptionStore = useSubscriptionStore();
  const reportSave = useSaveReporter();
  const firstStep = useObservable(onboardingStore.pendingStep) ?? 'caution';
  const entitlement = useEntitlement();
  const [step, setStep] = useState<OnboardingStep>(firstStep);
  const [isBoatLost] = useState(firstStep === 'boat' && entitlement !== null);
  const { control, handleSubmit } = useBoatForm(useObservable(boatStore.boat));
  const insets = useSafeAreaInsets();
  const safeHeight = useWindowDimensions().height - insets.top - insets.bottom;
  const drawingHeight = clamp(
    safeHeight - CONTENT_HEIGHTS[step],
    DRAWING_HEIGHT_RANGE.min,
    DRAWING_HEIGHT_RANGE.max,
  );

  async function advanceAfterSave(save: Promise<void>, nextStep: OnboardingStep): Promise<void> {
    if (await reportSave(save)) setStep(nextStep);
  }

  switch (step) {
    case 'caution':
      return (
        <StepFrame
          key={step}
          step={step}
          title={t('caution.title')}
          subtitle={t('caution.subtitle')}
          illustration={<CautionDrawing height={drawingHeight} />}
          action={
            <Button
              label={t('caution.accept')}
              onPress={() => advanceAfterSave(onboardingStore.acceptCaution(), 'boat')}
            />
          }
        >
          <CautionList />
        </StepFrame>
      );
    case 'boat':
      return (
        <StepFrame
          key={step}
          step={step}
          title={t('boat.title')}
          subtitle={t(isBoatLost ? 'boat.askAgain' : 'boat.subtitle')}
          onBack={() => setStep('caution')}
          trailing={<UnitButton />}
          illustration={<DraughtDrawing control={control} height={drawingHeight} />}
          action={
            <Button
              label={t('common:action.continue')}
              onPress={handleSubmit((boat) => advanceAfterSave(boatStore.saveBoat(boat), 'trial'))}
            />
          }
        >
          <BoatFields control={control} footer={t('boat.footer')} />
        </StepFrame>
      );
    case 'trial':
      return (
        <StepFrame
          key={step}
          step={step}
          isActionPinned
          title={t('trial.title')}
          subtitle={t('trial.subtitle')}
          onBack={() => setStep('boat')}
          illustration={<TrialDrawing height={drawingHeight} />}
          action={
            <Button
              label={t('trial.start')}
              onPress={() => reportSave(subscriptionStore.startTrial())}
            />
          }
        >
          <BenefitList footer={t('trial.footer')} />
        </StepFrame>
      );
  }
}
