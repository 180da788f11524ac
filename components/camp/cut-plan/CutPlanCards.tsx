import type { ReactElement } from 'react';

import { Notice } from '@/components/ui/feedback/Notice';
import { Card } from '@/components/ui/layout/Card';
import { Columns } from '@/components/ui/layout/Columns';
import { RowList } from '@/components/ui/layout/ListCard';
import { ListRow } from '@/components/ui/layout/ListRow';
import { AppText } from '@/components/ui/text/AppText';
import { Metric } from '@/components/ui/text/Metric';
import { formatRatePercent } from '@/components/weight/weightText';
import { useProfile } from '@/hooks/account/useProfile';
import { formatDate, formatInteger } from '@/i18n/format';
import { getText } from '@/i18n/getText';
import type { CutPlan } from '@/lib/domain/camp/cutPlan';
import { getWeightQuantity } from '@/lib/domain/common/weight';
import type { Camp } from '@/types/records';

import { CurrentWeekCard } from './CurrentWeekCard';
import { InfeasibleNotice } from './InfeasibleNotice';

export function CutPlanCards({ camp, plan }: { camp: Camp; plan: CutPlan }): ReactElement {
  const { weightUnit } = useProfile();
  const [currentWeek] = plan.weeks;

  return (
    <Columns
      first={
        <>
          {plan.strategy === 'infeasible' && <InfeasibleNotice camp={camp} plan={plan} />}
          {currentWeek && <CurrentWeekCard camp={camp} plan={plan} week={currentWeek} />}
        </>
      }
      second={
        <>
          <Card title={getText('camp.cutPlan.weeks')}>
            <AppText variant="caption" color="muted">
              {getText(`camp.cutPlan.strategies.${plan.strategy}`, {
                rate: formatRatePercent(plan.weeklyRate),
              })}
            </AppText>
            <RowList>
              {plan.weeks.map(({ endDate, targetKg, dailyMacros }) => (
                <ListRow
                  key={endDate}
                  title={getText(
                    endDate === camp.weighInDate
                      ? 'camp.makeWeight.weighInDate'
                      : 'camp.cutPlan.byDate',
                    { date: formatDate(endDate) },
                  )}
                  subtitle={getText('camp.cutPlan.macros', {
                    ...dailyMacros,
                    kcal: formatInteger(dailyMacros.kcal),
                  })}
                  trailing={
                    <Metric
                      variant="metricSmall"
                      {...getWeightQuantity(targetKg, weightUnit, 'down')}
                    />
                  }
                />
              ))}
            </RowList>
          </Card>
          <Notice message={getText('camp.cutPlan.disclaimer')} />
        </>
      }
    />
  );
}
