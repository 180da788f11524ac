import type { ReactElement } from 'react';

import { Card } from '@/components/ui/layout/Card';
import { RowList } from '@/components/ui/layout/ListCard';
import { ListRow } from '@/components/ui/layout/ListRow';
import { Metric } from '@/components/ui/text/Metric';
import { getText } from '@/i18n/getText';
import { type CampPhase, countPhaseDays } from '@/lib/domain/camp/phases';

import { formatPhaseDates } from '../campText';
import { PhaseBar } from './PhaseBar';

export function PhaseListCard({ phases }: { phases: CampPhase[] }): ReactElement {
  return (
    <Card>
      <PhaseBar phases={phases} />
      <RowList>
        {phases.map((phase) => (
          <ListRow
            key={phase.startDate}
            title={phase.name}
            subtitle={formatPhaseDates(phase)}
            trailing={
              <Metric
                variant="metricSmall"
                value={countPhaseDays(phase)}
                unit={getText('camp.phases.dayUnit', { count: countPhaseDays(phase) })}
              />
            }
          />
        ))}
      </RowList>
    </Card>
  );
}
