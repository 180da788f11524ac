import type { ReactElement } from 'react';
import { Card } from '@/components/ui/layout/Card';
import { Row, Stack } from '@/components/ui/layout/Stack';
import { AppText } from '@/components/ui/text/AppText';
import { Metric } from '@/components/ui/text/Metric';
import { formatDate } from '@/i18n/format';
import { getText } from '@/i18n/getText';
import { getAverageRecoveryBpm } from '@/lib/domain/heart-rate/sessionHeartRate';
import type { Session } from '@/types/records';

const FIGURES = [
  { name: 'average', getValue: (session: Session) => session.avgHr },
  { name: 'peak', getValue: (session: Session) => session.peakHr },
  { name: 'recovery', getValue: (session: Session) => getAverageRecoveryBpm(session.rounds) },
] as const;

export function ComparisonCard({
  session,
  previous,
}: {
  session: Session;
  previous: Session;
}): ReactElement {
  return (
    <Card
      title={getText('timer.analysis.comparison')}
      accessory={
        <AppText variant="caption" color="muted">
          {formatDate(previous.localDate)}
        </AppText>
      }
    >
      <Row>
        {FIGURES.map(({ name, getValue }) => {
          const [value, previousValue] = [getValue(session), getValue(previous)];
          if (value === null || previousValue === null) return null;
          return (
            <Stack key={name} gap="none" isFlexible>
              <Metric
                label={getText(`timer.analysis.${name}`)}
                value={formatChange(value - previousValue)}
                unit={getText('common.units.bpm')}
                color={name === 'recovery' && value > previousValue ? 'success' : 'text'}
              />
              <AppText variant="caption" color="muted">
                {getText('timer.analysis.change', { value, previousValue })}
              </AppText>
            </Stack>
          );
        })}
      </Row>
    </Card>
  );
}

/** Formats a difference with its sign, using the typographic minus. */
function formatChange(change: number): string {
  if (change === 0) return '0';
  return change > 0 ? `+${change}` : `−${-change}`;
}
