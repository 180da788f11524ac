import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { ReactElement } from 'react';
import { ListRow } from '@/components/ui/layout/ListRow';
import { useUpcomingAgenda } from '@/hooks/gym/useAgenda';
import { useToday } from '@/hooks/runtime/useClock';
import { useAppNavigation } from '@/hooks/ui/useAppNavigation';
import { formatRelativeDate, formatTime } from '@/i18n/format';
import { getText } from '@/i18n/getText';
import { AgendaCard } from './bookings/AgendaCard';
import { EnableRemindersRow } from './bookings/reminderPermission';

export function BookedTodayCard(): ReactElement {
  const navigation = useAppNavigation();
  const today = useToday();
  const entries = useUpcomingAgenda();
  const todaysEntries = entries.filter((entry) => entry.localDate === today);
  const nextEntry = entries.find((entry) => entry.localDate > today && !entry.isCancelled);
  return (
    <AgendaCard label={getText('gym.bookings.today')} entries={todaysEntries}>
      <ListRow
        icon={CalendarDays}
        title={getText(todaysEntries.length > 0 ? 'gym.bookings.seeAll' : 'gym.bookings.none')}
        subtitle={
          nextEntry
            ? getText('gym.bookings.next', {
                type: getText(`common.sessionTypes.${nextEntry.type}`),
                date: formatRelativeDate(nextEntry.localDate, today),
                time: formatTime(nextEntry.startAt),
              })
            : getText('gym.bookings.planHint')
        }
        onPress={() => navigation.navigate('Schedule')}
      />
      <EnableRemindersRow entries={entries} />
    </AgendaCard>
  );
}
