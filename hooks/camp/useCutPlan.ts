import { getText } from '@/i18n/getText';
import { listCutPlanChanges } from '@/lib/db/camp/campChanges';
import { createCutPlan, type CutPlan } from '@/lib/domain/camp/cutPlan';
import type { DailyTargets } from '@/lib/domain/nutrition/targets';
import type { Camp } from '@/types/records';

import { useFeatureAccess } from '../account/useAccount';
import { useProfile } from '../account/useProfile';
import { useBodyFigures } from '../nutrition/useTargets';
import { useToday } from '../runtime/useClock';
import { useUserRuntime } from '../runtime/useRuntime';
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
export function useApplyCutPlan(camp: Camp, plan: CutPlan): Action<[DailyTargets]> {
  const today = useToday();
  const { records } = useUserRuntime();
  const showToast = useShowToast();

  return useAction(async (targets: DailyTargets) => {
    await records.applyChanges(listCutPlanChanges(camp, targets, plan.maintenanceMacros, today));
    showToast({ message: getText('camp.cutPlan.appliedToast') });
  });
}
