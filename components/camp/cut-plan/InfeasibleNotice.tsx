import type { ReactElement } from 'react';

import { Notice } from '@/components/ui/feedback/Notice';
import { useProfile } from '@/hooks/account/useProfile';
import { useAppNavigation } from '@/hooks/ui/useAppNavigation';
import { formatDate } from '@/i18n/format';
import { getText } from '@/i18n/getText';
import type { CutPlan } from '@/lib/domain/camp/cutPlan';
import {
  findLightestClass,
  findWeightClass,
  getDefaultClassGroup,
} from '@/lib/domain/camp/weightClasses';
import { formatWeightLimit } from '@/lib/domain/common/weight';
import type { Camp } from '@/types/records';

/** Offers a later date and a heavier class in place of an unsafe cut. */
export function InfeasibleNotice({ camp, plan }: { camp: Camp; plan: CutPlan }): ReactElement {
  const navigation = useAppNavigation();
  const profile = useProfile();
  const group = findWeightClass(camp.weightClassId)?.group ?? getDefaultClassGroup(profile);
  const nextClass = findLightestClass(group, plan.finalKg);

  const dateText = plan.earliestDate
    ? getText('camp.cutPlan.infeasible.earliestDate', {
        date: formatDate(plan.earliestDate, 'withYear'),
      })
    : getText('camp.cutPlan.infeasible.noDeficit');
  const classText = nextClass
    ? getText('camp.cutPlan.infeasible.nextClass', {
        name: getText(`camp.weightClasses.${nextClass.name}`),
        limit: formatWeightLimit(nextClass.limitKg, profile.weightUnit),
      })
    : getText('camp.cutPlan.infeasible.openClass');

  return (
    <Notice
      tone="danger"
      title={getText('camp.cutPlan.infeasible.title', {
        limit: formatWeightLimit(camp.targetKg, profile.weightUnit),
      })}
      message={`${dateText} ${classText}`}
      action={{
        label: getText('camp.cutPlan.infeasible.action'),
        onPress: () => navigation.navigate('CampForm', { campId: camp.id }),
      }}
    />
  );
}
