import { parseISO } from 'date-fns/parseISO';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import type { ReactElement } from 'react';
import { ListCard } from '@/components/ui/layout/ListCard';
import { ListRow } from '@/components/ui/layout/ListRow';
import { useAppNavigation } from '@/hooks/ui/useAppNavigation';
import { formatRelativeDate } from '@/i18n/format';
import { getText } from '@/i18n/getText';
import { type LocalDate, toInstant } from '@/lib/domain/common/dates';
import type { SessionType } from '@/types/records';

const BACKDATED_START_TIME = '18:00';

interface EmptyDayProps {
  localDate: LocalDate;
  today: LocalDate;
  sessionType: SessionType | null;
}

/** A calendar day without entries. Unless it is in the future, a session can be logged on it. */
export function EmptyDay({ localDate, today, sessionType }: EmptyDayProps): ReactElement {
  const navigation = useAppNavigation();
  const isFuture = localDate > today;
  const draft = {
    ...(sessionType && { type: sessionType }),
    ...(localDate < today && {
      startAt: toInstant(parseISO(`${localDate}T${BACKDATED_START_TIME}`)),
    }),
  };
  return (
    <ListCard label={formatRelativeDate(localDate, today)}>
      <ListRow
        icon={CalendarPlus}
        title={getText(sessionType ? 'history.noMatches.title' : 'history.calendar.emptyDay')}
        subtitle={getText(isFuture ? 'history.calendar.futureDay' : 'history.calendar.logOnDay')}
        onPress={isFuture ? undefined : () => navigation.navigate('SessionForm', { draft })}
      />
    </ListCard>
  );
}
