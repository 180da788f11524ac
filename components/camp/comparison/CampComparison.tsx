import { type ReactElement, useState } from 'react';

import { ChipGroup } from '@/components/ui/controls/ChipGroup';
import { EmptyState } from '@/components/ui/feedback/EmptyState';
import { QueryView } from '@/components/ui/feedback/QueryView';
import { NarrowCard } from '../NarrowCard';
import { Columns } from '@/components/ui/layout/Columns';
import { AppText } from '@/components/ui/text/AppText';
import { FEATURE_STYLES } from '@/constants/paidFeatures';
import { useCampComparison } from '@/hooks/camp/useCamps';
import { useToday } from '@/hooks/runtime/useClock';
import { useAppNavigation } from '@/hooks/ui/useAppNavigation';
import { formatDate, joinDetails } from '@/i18n/format';
import { getText } from '@/i18n/getText';
import { type ComparisonMetric, getCurrentOffset } from '@/lib/domain/camp/comparison';
import type { Camp } from '@/types/records';

import { MetricComparisonCard } from './MetricComparisonCard';

const BODY_METRICS: ComparisonMetric[] = ['weight', 'readiness'];
const TRAINING_METRICS: ComparisonMetric[] = ['load', 'sparring', 'roadwork'];

/** `camps` has the latest fight first. */
export function CampComparison({ camp, camps }: { camp: Camp; camps: Camp[] }): ReactElement {
  const navigation = useAppNavigation();
  const [selectedId, setSelectedId] = useState<string>();
  const earlierCamps = camps.filter(({ fightDate }) => fightDate < camp.fightDate);
  const earlierCamp = earlierCamps.find(({ id }) => id === selectedId) ?? earlierCamps[0];

  if (!earlierCamp)
    return (
      <NarrowCard>
        <EmptyState
          {...FEATURE_STYLES.camp_comparison}
          title={getText('camp.comparison.emptyTitle')}
          message={getText('camp.comparison.emptyMessage')}
          action={{
            label: getText('camp.comparison.emptyAction'),
            onPress: () => navigation.navigate('CampForm'),
          }}
        />
      </NarrowCard>
    );

  return (
    <>
      <ChipGroup
        label={getText('camp.comparison.earlier')}
        layout="scroll"
        options={earlierCamps}
        getLabel={({ opponent, fightDate }) =>
          joinDetails(opponent, formatDate(fightDate, 'withYear'))
        }
        value={earlierCamp}
        onChange={({ id }) => setSelectedId(id)}
      />
      <ComparisonCards camp={camp} earlierCamp={earlierCamp} />
    </>
  );
}

function ComparisonCards({ camp, earlierCamp }: { camp: Camp; earlierCamp: Camp }): ReactElement {
  const offset = getCurrentOffset(camp, useToday());
  const query = useCampComparison(camp, earlierCamp);

  return (
    <>
      <AppText variant="caption" color="muted">
        {getText(offset === 0 ? 'camp.comparison.atFight' : 'camp.comparison.atOffset', {
          count: -offset,
        })}
      </AppText>
      <QueryView query={query}>
        {({ current, earlier }) => {
          const renderCard = (metric: ComparisonMetric): ReactElement => (
            <MetricComparisonCard
              key={metric}
              metric={metric}
              current={current[metric]}
              earlier={earlier[metric]}
              offset={offset}
            />
          );
          return (
            <Columns
              first={BODY_METRICS.map(renderCard)}
              second={TRAINING_METRICS.map(renderCard)}
            />
          );
        }}
      </QueryView>
    </>
  );
}
