import type { ReactElement } from 'react';
import { ListCard } from '@/components/ui/layout/ListCard';
import { ListRow } from '@/components/ui/layout/ListRow';
import { Metric } from '@/components/ui/text/Metric';
import { getText } from '@/i18n/getText';
import { formatClock } from '@/lib/domain/common/duration';
import type { Round } from '@/types/records';

export function RoundList({ rounds }: { rounds: Round[] }): ReactElement {
  return (
    <ListCard>
      {rounds.map(({ index, workSec, stationName, peakHr }) => (
        <ListRow
          key={index}
          title={stationName ?? getText('timer.round', { round: index + 1 })}
          subtitle={peakHr ? getText('timer.analysis.peakBpm', { bpm: peakHr }) : undefined}
          trailing={<Metric variant="metricSmall" value={formatClock(workSec)} />}
        />
      ))}
    </ListCard>
  );
}
