import type { ReactElement } from 'react';
import { FoodEntryRow } from '@/components/nutrition/FoodEntryRow';
import { ListCard } from '@/components/ui/layout/ListCard';
import { WeighInRow } from '@/components/weight/WeighInRow';
import type { TimelineDay } from '@/hooks/history/useTimeline';
import { formatRelativeDate } from '@/i18n/format';
import type { LocalDate } from '@/lib/domain/common/dates';
import { SessionRow } from './SessionRow';

interface TimelineDayCardProps {
  day: TimelineDay;
  today: LocalDate;
  onSelectSession: (sessionId: string) => void;
}

export function TimelineDayCard({
  day,
  today,
  onSelectSession,
}: TimelineDayCardProps): ReactElement {
  return (
    <ListCard label={formatRelativeDate(day.localDate, today)}>
      {day.entries.map(({ type, record }) => {
        if (type === 'food_entry') return <FoodEntryRow key={record.id} entry={record} />;
        if (type === 'weigh_in') return <WeighInRow key={record.id} weighIn={record} />;
        return (
          <SessionRow key={record.id} session={record} onPress={() => onSelectSession(record.id)} />
        );
      })}
    </ListCard>
  );
}
