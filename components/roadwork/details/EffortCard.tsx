import type { ReactElement } from 'react';
import { RpeGrid } from '@/components/log/RpeGrid';
import { Card } from '@/components/ui/layout/Card';
import { Row } from '@/components/ui/layout/Stack';
import { Metric } from '@/components/ui/text/Metric';
import { useUserRuntime } from '@/hooks/runtime/useRuntime';
import { useAction } from '@/hooks/ui/useAction';
import { getText } from '@/i18n/getText';
import { getSessionLoad } from '@/lib/domain/session/session';
import type { Session } from '@/types/records';

/** Shows the heart rate and load that are known, and asks for the RPE of an unrated session. */
export function EffortCard({ session }: { session: Session }): ReactElement {
  const { records } = useUserRuntime();
  const rating = useAction((rpe: number) => records.updateRecord('session', session.id, { rpe }));
  const metrics = [
    { label: getText('history.metrics.avgHr'), value: session.avgHr },
    { label: getText('roadwork.metrics.peakHr'), value: session.peakHr },
    { label: getText('history.metrics.rpe'), value: session.rpe },
    { label: getText('history.metrics.load'), value: getSessionLoad(session) },
  ].filter(({ value }) => value !== null);
  return (
    <Card
      title={getText(session.rpe === null ? 'roadwork.details.rate' : 'roadwork.details.effort')}
    >
      {metrics.length > 0 && (
        <Row gap="xxl" justify={metrics.length > 2 ? 'space-between' : undefined} wraps>
          {metrics.map((metric) => (
            <Metric key={metric.label} {...metric} />
          ))}
        </Row>
      )}
      {session.rpe === null && <RpeGrid onSelect={rating.run} />}
    </Card>
  );
}
