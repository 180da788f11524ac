import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/controls/Button';
import { ListRow } from '@/components/ui/layout/ListRow';
import { Row } from '@/components/ui/layout/Stack';
import { SPACING } from '@/constants/layout';
import { useReminderPrompt, useUpcomingAgenda } from '@/hooks/gym/useAgenda';
import { useToday } from '@/hooks/runtime/useClock';
import { useAppNavigation } from '@/hooks/ui/useAppNavigation';
import { formatRelativeDate, formatTime } from '@/i18n/format';
import { getText } from '@/i18n/getText';
import type { LocalDate } from '@/lib/domain/common/dates';
import type { AgendaEntry } from '@/lib/domain/gym/agenda';
import { AgendaCard } from './bookings/AgendaCard';

export function BookedTodayCard(): ReactElement {
  const navigation = useAppNavigation();
  const today = useToday();
  const entries = useUpcomingAgenda();
  const requestPermission = useReminderPrompt(entries);
  const todaysEntries = entries.filter((entry) => entry.localDate === today);
  const openSchedule = (): void => navigation.navigate('Schedule');
  return (
    <AgendaCard
      label={getText('gym.bookings.today')}
      entries={todaysEntries}
      accessory={
        <Row gap="none" style={styles.links}>
          {requestPermission && (
            <Button
              variant="plain"
              size="small"
              label={getText('gym.reminders.remindMe')}
              onPress={requestPermission}
            />
          )}
          {todaysEntries.length > 0 && (
            <Button
              variant="plain"
              size="small"
              label={getText('gym.bookings.seeAll')}
              accessibilityLabel={getText('gym.bookings.seeAllBookings')}
              onPress={openSchedule}
            />
          )}
        </Row>
      }
    >
      {todaysEntries.length === 0 && (
        <ListRow
          icon={CalendarDays}
          title={getText('gym.bookings.none')}
          subtitle={describeNextBooking(entries, today)}
          onPress={openSchedule}
        />
      )}
    </AgendaCard>
  );
}

function describeNextBooking(entries: AgendaEntry[], today: LocalDate): string {
  const next = entries.find((entry) => !entry.isCancelled);
  if (!next) return getText('gym.bookings.planHint');
  return getText('gym.bookings.next', {
    type: getText(`common.sessionTypes.${next.type}`),
    date: formatRelativeDate(next.localDate, today),
    time: formatTime(next.startAt),
  });
}

const styles = StyleSheet.create({
  // The touch targets extend into the card's padding.
  links: { marginVertical: -SPACING.md, marginRight: -SPACING.md },
});
