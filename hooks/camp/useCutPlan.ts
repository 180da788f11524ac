import { getText } from '@/i18n/getText';
import { createCutPlan, type CutPlan } from '@/lib/domain/camp/cutPlan';
import { addLocalDays } from '@/lib/domain/common/dates';
import type { Macros } from '@/lib/domain/nutrition/macros';
import type { Camp } from '@/types/records';

import { useFeatureAccess } from '../account/useAccount';
import { useProfile } from '../account/useProfile';
import { useBodyFigures, useSaveTargets } from '../nutrition/useTargets';
import { useToday } from '../runtime/useClock';
import { type Action, useAction } from '../ui/useAction';
import { useShowToast } from '../ui/useShowToast';

/** Returns null while it loads, when the feature is locked and when no plan is offered. */
export function useCutPlan(camp: Camp): CutPlan | null {
  const profile = useProfile();
  const today = useToday();
  const figures = useBodyFigures(today).data;
  const isLocked = useFeatureAccess('cut_plan', camp.startDate) === 'locked';
  return figures && !isLocked ? createCutPlan(camp, profile, figures, today).plan : null;
}

/** Sets the nutrition targets from today, and ends their deficit after the weigh-in. */
export function useApplyCutPlan(camp: Camp, plan: CutPlan): Action<[dailyMacros: Macros]> {
  const today = useToday();
  const saveTargets = useSaveTargets();
  const showToast = useShowToast();

  return useAction(async (dailyMacros: Macros) => {
    await saveTargets(addLocalDays(camp.weighInDate, 1), plan.maintenanceMacros);
    await saveTargets(today, dailyMacros);
    showToast({ message: getText('camp.cutPlan.appliedToast') });
  });
}
