import type { ReactElement } from 'react';
import { Card } from '@/components/ui/layout/Card';
import { Row } from '@/components/ui/layout/Stack';
import { Metric } from '@/components/ui/text/Metric';
import { getText } from '@/i18n/getText';
import { formatClock } from '@/lib/domain/common/duration';
import { getSessionLoad } from '@/lib/domain/session/session';
import type { Session } from '@/types/records';

export function SessionSummaryCard({ session }: { session: Session }): ReactElement {
  return (
    <Card>
      <Row justify="space-between" wraps>
        {session.rounds.length > 0 && (
          <Metric label={getText('history.metrics.rounds')} value={session.rounds.length} />
        )}
        <Metric label={getText('history.metrics.time')} value={formatClock(session.durationSec)} />
        {session.avgHr === null ? (
          <Metric label={getText('history.metrics.load')} value={getSessionLoad(session)} />
        ) : (
          <Metric label={getText('history.metrics.avgHr')} value={session.avgHr} />
        )}
        <Metric label={getText('history.metrics.rpe')} value={session.rpe} />
      </Row>
    </Card>
  );
}
