import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';

import { StatusBadge } from '@/components/ui/feedback/StatusBadge';
import { ListCard } from '@/components/ui/layout/ListCard';
import { ListRow } from '@/components/ui/layout/ListRow';
import { FEATURE_STYLES } from '@/constants/paidFeatures';
import { useFeatureAccess } from '@/hooks/account/useAccount';
import { useProfile } from '@/hooks/account/useProfile';
import { useCutPlan } from '@/hooks/camp/useCutPlan';
import { useToday } from '@/hooks/runtime/useClock';
import { useAppNavigation } from '@/hooks/ui/useAppNavigation';
import { formatDate, formatInteger } from '@/i18n/format';
import { getText } from '@/i18n/getText';
import { isMinor } from '@/lib/domain/account/profile';
import { TIER_BY_FEATURE } from '@/lib/domain/account/tiers';
import { isCutClosed } from '@/lib/domain/camp/makeWeight';
import { isPhaseCurrent } from '@/lib/domain/camp/phases';
import { formatWeightLimit } from '@/lib/domain/common/weight';
import type { Camp } from '@/types/records';

const ROUTE_BY_FEATURE = {
  cut_plan: 'CutPlan',
  camp_phases: 'CampPhases',
  camp_comparison: 'CampComparison',
} as const;

/** Links to the paid features of `camp`. */
export function CampToolsCard({ camp }: { camp: Camp }): ReactElement {
  const { dob, weightUnit } = useProfile();
  const today = useToday();
  const week = useCutPlan(camp)?.weeks[0];
  const phase = camp.phases.find((candidate) => isPhaseCurrent(candidate, today));

  return (
    <ListCard>
      {!isMinor(dob, today) && !isCutClosed(camp, today) && (
        <FeatureRow
          camp={camp}
          feature="cut_plan"
          summary={
            week &&
            getText('camp.cutPlan.weekSummary', {
              kcal: formatInteger(week.dailyMacros.kcal),
              weight: formatWeightLimit(week.targetKg, weightUnit),
              day: formatDate(week.endDate, 'weekday'),
            })
          }
        />
      )}
      <FeatureRow
        camp={camp}
        feature="camp_phases"
        summary={
          phase &&
          getText('camp.phases.current', { name: phase.name, date: formatDate(phase.endDate) })
        }
      />
      <FeatureRow camp={camp} feature="camp_comparison" />
    </ListCard>
  );
}

interface FeatureRowProps {
  camp: Camp;
  feature: keyof typeof ROUTE_BY_FEATURE;
  summary?: string;
}

function FeatureRow({ camp, feature, summary }: FeatureRowProps): ReactElement {
  const navigation = useAppNavigation();
  const hasStoredData = feature === 'camp_phases' && camp.phases.length > 0;
  const isLocked = useFeatureAccess(feature, camp.startDate) === 'locked' && !hasStoredData;
  const badge = (
    <StatusBadge
      label={getText(`account.tiers.${TIER_BY_FEATURE[feature]}`)}
      tone="muted"
      icon={Lock}
    />
  );

  return (
    <ListRow
      {...FEATURE_STYLES[feature]}
      title={getText(`camp.tools.${feature}`)}
      subtitle={summary ?? getText(`account.features.${feature}.description`)}
      trailing={isLocked ? badge : undefined}
      onPress={() =>
        isLocked
          ? navigation.navigate('Paywall', { feature })
          : navigation.navigate(ROUTE_BY_FEATURE[feature], { campId: camp.id })
      }
    />
  );
}
