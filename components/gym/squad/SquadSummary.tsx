import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/ui/layout/Card';
import { Row } from '@/components/ui/layout/Stack';
import { Metric } from '@/components/ui/text/Metric';
import { SPACING } from '@/constants/layout';
import { useUpcomingAgenda } from '@/hooks/gym/useAgenda';
import { useGymRole } from '@/hooks/gym/useGym';
import type { Squad } from '@/hooks/gym/useSquad';
import { useCurrentMinuteMs, useToday } from '@/hooks/runtime/useClock';
import { formatRelativeDate, formatTime } from '@/i18n/format';
import { getText } from '@/i18n/getText';
import { filterSquad } from '@/lib/domain/gym/squad';
import { SquadAge } from './SquadAge';

export function SquadSummary({
  squad: { entries, fetchedAtMs },
  isWide,
}: {
  squad: Squad;
  isWide: boolean;
}): ReactElement {
  const isCoach = useGymRole() === 'coach';
  return (
    <Card style={styles.card}>
      <Row justify="space-between" gap="xs" wraps>
        <Metric
          label={getText('gym.squad.filters.attention')}
          value={filterSquad(entries, 'attention').length}
        />
        <Metric
          label={getText('gym.squad.filters.trainedToday')}
          value={filterSquad(entries, 'trainedToday').length}
          unit={getText('gym.squad.ofTotal', { total: entries.length })}
        />
        <Metric
          label={getText('gym.squad.filters.inCamp')}
          value={filterSquad(entries, 'inCamp').length}
        />
        {isWide && isCoach && <NextBookingMetric />}
      </Row>
      <SquadAge fetchedAtMs={fetchedAtMs} />
    </Card>
  );
}

function NextBookingMetric(): ReactElement {
  const nowMs = useCurrentMinuteMs();
  const today = useToday();
  const label = getText('gym.squad.nextBooking');
  const next = useUpcomingAgenda().find(
    (entry) => entry.occurrence && !entry.isCancelled && Date.parse(entry.startAt) >= nowMs,
  );
  if (!next) return <Metric label={label} value={null} />;
  return (
    <Metric
      label={label}
      value={formatTime(next.startAt)}
      unit={
        next.localDate === today
          ? getText(`common.sessionTypes.${next.type}`)
          : formatRelativeDate(next.localDate, today)
      }
    />
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs, paddingBottom: SPACING.md },
});
