import type { ReactElement } from 'react';
import { MonthCalendar } from '@/components/ui/controls/MonthCalendar';
import { SESSION_TYPE_STYLES } from '@/constants/sessionTypes';
import { useMonthSessions } from '@/hooks/history/useSessions';
import { getText } from '@/i18n/getText';
import type { LocalDate } from '@/lib/domain/common/dates';
import type { SessionType } from '@/types/records';

interface SessionCalendarProps {
  selectedDate: LocalDate;
  /** Null marks every type. */
  sessionType: SessionType | null;
  onSelect: (localDate: LocalDate) => void;
}

export function SessionCalendar({
  selectedDate,
  sessionType,
  onSelect,
}: SessionCalendarProps): ReactElement {
  const sessions = useMonthSessions(selectedDate).data ?? [];
  return (
    <MonthCalendar
      selectedDate={selectedDate}
      getMarks={(date) =>
        sessions
          .filter(
            ({ localDate, type }) =>
              localDate === date && (sessionType === null || type === sessionType),
          )
          .map(({ type }) => ({
            color: SESSION_TYPE_STYLES[type].color,
            label: getText(`common.sessionTypes.${type}`),
          }))
      }
      onSelect={onSelect}
    />
  );
}
