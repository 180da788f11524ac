import type { ReactElement } from 'react';

import { Button } from '@/components/ui/controls/Button';
import { EmptyState } from '@/components/ui/feedback/EmptyState';
import { NarrowCard } from '../NarrowCard';
import { LogWeighInButton } from '@/components/weight/LogWeighInButton';
import { FEATURE_STYLES } from '@/constants/paidFeatures';
import { useAppNavigation } from '@/hooks/ui/useAppNavigation';
import { getText } from '@/i18n/getText';
import type { CutPlanRefusal } from '@/lib/domain/camp/cutPlan';

/** Says why there is no cut plan, and asks for what is missing. */
export function RefusalCard({ refusal }: { refusal: CutPlanRefusal }): ReactElement {
  const navigation = useAppNavigation();

  return (
    <NarrowCard>
      <EmptyState
        {...FEATURE_STYLES.cut_plan}
        title={getText(`camp.cutPlan.refusals.${refusal}.title`)}
        message={getText(`camp.cutPlan.refusals.${refusal}.message`)}
      />
      {refusal === 'missing_weight' && <LogWeighInButton />}
      {refusal === 'missing_profile' && (
        <Button
          label={getText('camp.cutPlan.completeProfile')}
          onPress={() => navigation.navigate('ProfileForm')}
        />
      )}
    </NarrowCard>
  );
}
