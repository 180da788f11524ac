import type { ReactElement } from 'react';

import { CampFeatureScreen } from '@/components/camp/CampFeatureScreen';
import { CutPlanCards } from '@/components/camp/cut-plan/CutPlanCards';
import { RefusalCard } from '@/components/camp/cut-plan/RefusalCard';
import { QueryView } from '@/components/ui/feedback/QueryView';
import { useProfile } from '@/hooks/account/useProfile';
import { useBodyFigures } from '@/hooks/nutrition/useTargets';
import { useToday } from '@/hooks/runtime/useClock';
import { createCutPlan } from '@/lib/domain/camp/cutPlan';
import type { ScreenProps } from '@/types/navigation/root';

export function CutPlanScreen({ route }: ScreenProps<'CutPlan'>): ReactElement {
  const profile = useProfile();
  const today = useToday();
  const query = useBodyFigures(today);

  return (
    <CampFeatureScreen campId={route.params.campId} feature="cut_plan">
      {(camp) => (
        <QueryView query={query}>
          {(figures) => {
            const result = createCutPlan(camp, profile, figures, today);
            return result.plan ? (
              <CutPlanCards camp={camp} plan={result.plan} />
            ) : (
              <RefusalCard refusal={result.refusal} />
            );
          }}
        </QueryView>
      )}
    </CampFeatureScreen>
  );
}
