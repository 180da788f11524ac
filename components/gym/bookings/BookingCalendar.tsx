import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import { type ReactElement, useState } from 'react';
import { MonthCalendar } from '@/components/ui/controls/MonthCalendar';
import { QueryView } from '@/components/ui/feedback/QueryView';
import { Columns } from '@/components/ui/layout/Columns';
import { ListRow } from '@/components/ui/layout/ListRow';
import { SESSION_TYPE_STYLES } from '@/constants/sessionTypes';
import { useAgenda } from '@/hooks/gym/useAgenda';
import { useToday } from '@/hooks/runtime/useClock';
import { formatRelativeDate } from '@/i18n/format';
import { getText } from '@/i18n/getText';
import { addLocalDays, type LocalDate } from '@/lib/domain/common/dates';
import type { AgendaEntry } from '@/lib/domain/gym/agenda';
import { AgendaCard } from './AgendaCard';
import { EnableRemindersRow, RemindersDeniedNotice } from './reminderPermission';

const FOLLOWING_DAY_COUNT = 6;
const MAX_MONTH_DAYS = 31;

interface BookingCalendarProps {
  createLabel: string;
  onCreate: (localDate: LocalDate) => void;
}

/** A month, with the agenda of the week that starts on the selected day. */
export function BookingCalendar({ createLabel, onCreate }: BookingCalendarProps): ReactElement {
  const today = useToday();
  const [selectedDate = today, setSelectedDate] = useState<LocalDate>();
  const monthStart = `${selectedDate.slice(0, 7)}-01`;
  const query = useAgenda(
    monthStart,
    addLocalDays(monthStart, MAX_MONTH_DAYS + FOLLOWING_DAY_COUNT),
  );
  const listEntries = (localDate: LocalDate): AgendaEntry[] =>
    query.data?.filter((entry) => entry.localDate === localDate) ?? [];
  const selectedEntries = listEntries(selectedDate);
  const followingDates = Array.from({ length: FOLLOWING_DAY_COUNT }, (_, index) =>
    addLocalDays(selectedDate, index + 1),
  ).filter((localDate) => listEntries(localDate).length > 0);
  return (
    <Columns
      first={
        <MonthCalendar
          selectedDate={selectedDate}
          getMarks={(localDate) =>
            listEntries(localDate)
              .filter((entry) => !entry.isCancelled)
              .map(({ type }) => ({
                color: SESSION_TYPE_STYLES[type].color,
                label: getText(`common.sessionTypes.${type}`),
              }))
          }
          onSelect={setSelectedDate}
        />
      }
      second={
        <QueryView query={query}>
          {(entries) => (
            <>
              <AgendaCard label={formatRelativeDate(selectedDate, today)} entries={selectedEntries}>
                <ListRow
                  icon={CalendarPlus}
                  color="red"
                  title={createLabel}
                  titleColor="accentText"
                  subtitle={selectedEntries.length === 0 ? getText('gym.bookings.none') : undefined}
                  onPress={() => onCreate(selectedDate)}
                />
                <EnableRemindersRow entries={entries} />
              </AgendaCard>
              {entries.length > 0 && <RemindersDeniedNotice />}
              {followingDates.map((localDate) => (
                <AgendaCard
                  key={localDate}
                  label={formatRelativeDate(localDate, today)}
                  entries={listEntries(localDate)}
                />
              ))}
            </>
          )}
        </QueryView>
      }
    />
  );
}
