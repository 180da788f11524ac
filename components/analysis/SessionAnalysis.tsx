import type { ReactElement } from 'react';
import { ListCard } from '@/components/ui/layout/ListCard';
import { ListRow } from '@/components/ui/layout/ListRow';
import { Metric } from '@/components/ui/text/Metric';
import { getText } from '@/i18n/getText';
import { formatClock } from '@/lib/domain/common/duration';
import type { Session } from '@/types/records';

export function SessionAnalysis({ session }: { session: Session }): ReactElement | null {
  if (session.rounds.length === 0) return null;
  return (
    <ListCard>
      {session.rounds.map(({ index, workSec }) => (
        <ListRow
          key={index}
          title={getText('timer.round', { round: index + 1 })}
          trailing={<Metric variant="metricSmall" value={formatClock(workSec)} />}
        />
      ))}
    </ListCard>
  );
}
