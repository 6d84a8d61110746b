import type { DraughtChoice } from '@/boat/boat';
import { useLocale } from '@/i18n/hooks/useLocale';
import { mapGated, type Gated } from '@/subscription/gated';
import { useAllowance } from '@/tides/hooks/useAllowance';
import { useTideCatalogue } from '@/tides/hooks/useTideCatalogue';

import type { Harbour } from '../../harbour';
import { useAccessCalculator } from '../../hooks/useAccessCalculator';
import type { HarbourContext } from '../harbourContext';

export function useHarbourContext(harbour: Harbour, choice?: DraughtChoice): Gated<HarbourContext> {
  const locale = useLocale();
  const catalogue = useTideCatalogue();
  const allowance = useAllowance();
  const gatedCalculator = useAccessCalculator(choice);
  return mapGated(gatedCalculator, (calculator) => {
    const { referencePointId } = harbour;
    const model = referencePointId === null ? null : catalogue.getModel(referencePointId);
    return { locale, calculator, harbour, tide: model && { model, allowance } };
  });
}
