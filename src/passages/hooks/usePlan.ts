import { useState } from 'react';

import { useSaveReporter } from '@/ui/hooks/useToast';

import { changeHarbours, type Plan } from '../plan';
import { usePassageStore } from './usePassageStore';

/** Starts from the last plan, with the harbours of a link applied, and remembers each change. */
export function usePlan(
  fromId: string | undefined,
  toId: string | undefined,
): [Plan, (plan: Plan) => void] {
  const { lastPlan } = usePassageStore();
  const reportSave = useSaveReporter();
  const [plan, setPlan] = useState(() => {
    const storedPlan = lastPlan.getValue();
    return changeHarbours(storedPlan, fromId ?? storedPlan.fromId, toId ?? storedPlan.toId);
  });

  function changePlan(nextPlan: Plan): void {
    setPlan(nextPlan);
    void reportSave(lastPlan.saveValue(nextPlan));
  }

  return [plan, changePlan];
}
