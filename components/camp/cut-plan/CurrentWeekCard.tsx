import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';

import { MacroSummary } from '@/components/nutrition/forms/MacroSummary';
import { Button } from '@/components/ui/controls/Button';
import { Card } from '@/components/ui/layout/Card';
import { AppText } from '@/components/ui/text/AppText';
import { Metric } from '@/components/ui/text/Metric';
import { NUTRITION_STYLES } from '@/constants/nutrition';
import { useFeatureAccess } from '@/hooks/account/useAccount';
import { useProfile } from '@/hooks/account/useProfile';
import { useApplyCutPlan } from '@/hooks/camp/useCutPlan';
import { useDailyTargets } from '@/hooks/nutrition/useTargets';
import { useToday } from '@/hooks/runtime/useClock';
import { useAppNavigation } from '@/hooks/ui/useAppNavigation';
import { formatDate } from '@/i18n/format';
import { getText } from '@/i18n/getText';
import type { CutPlan, CutWeek } from '@/lib/domain/camp/cutPlan';
import { getWeightQuantity } from '@/lib/domain/common/weight';
import { MACRO_NAMES } from '@/lib/domain/nutrition/macros';
import type { Camp } from '@/types/records';

interface CurrentWeekCardProps {
  camp: Camp;
  plan: CutPlan;
  week: CutWeek;
}

export function CurrentWeekCard({ camp, plan, week }: CurrentWeekCardProps): ReactElement {
  const navigation = useAppNavigation();
  const { weightUnit } = useProfile();
  const canApply = useFeatureAccess('cut_plan') === 'allowed';
  const application = useApplyCutPlan(camp, plan);
  const targets = useDailyTargets(useToday()).data;
  const isApplied = (['kcal', ...MACRO_NAMES] as const).every(
    (name) => targets?.[name] === week.dailyMacros[name],
  );

  return (
    <>
      <Card
        title={getText('camp.cutPlan.weekTarget')}
        accessory={
          <AppText variant="caption" color="muted">
            {getText('camp.cutPlan.byDate', { date: formatDate(week.endDate) })}
          </AppText>
        }
      >
        <Metric variant="metricLarge" {...getWeightQuantity(week.targetKg, weightUnit, 'down')} />
      </Card>
      <Card title={getText('camp.cutPlan.eachDay')}>
        <MacroSummary macros={week.dailyMacros} />
        {canApply && targets && !isApplied && (
          <Button
            icon={NUTRITION_STYLES.food.icon}
            label={getText('camp.cutPlan.apply')}
            isLoading={application.isPending}
            onPress={() => application.run({ ...week.dailyMacros, waterMl: targets.waterMl })}
          />
        )}
        {isApplied && (
          <Button
            variant="secondary"
            icon={Check}
            label={getText('camp.cutPlan.applied')}
            onPress={() => navigation.popTo('Tabs', { screen: 'Nutrition' })}
          />
        )}
        {canApply && (
          <AppText variant="caption" color="muted">
            {getText('camp.cutPlan.applyHint')}
          </AppText>
        )}
      </Card>
    </>
  );
}
