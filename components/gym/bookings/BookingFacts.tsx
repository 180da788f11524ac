import { addMinutes } from 'date-fns/addMinutes';
import Bell from 'lucide-react-native/icons/bell';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import MapPin from 'lucide-react-native/icons/map-pin';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { Field } from '@/components/ui/fields/Field';
import { RowList } from '@/components/ui/layout/ListCard';
import { ListRow } from '@/components/ui/layout/ListRow';
import { AppText } from '@/components/ui/text/AppText';
import { useCurrentGym } from '@/hooks/gym/useGym';
import { useClockValue } from '@/hooks/runtime/useClock';
import { formatDate, formatRounds, formatTime, joinDetails } from '@/i18n/format';
import { getText } from '@/i18n/getText';
import { formatClock } from '@/lib/domain/common/duration';
import { type AgendaEntry, getBookingStatus } from '@/lib/domain/gym/agenda';
import { isWeekly } from '@/lib/domain/gym/bookings';
import type { Booking } from '@/types/gym';
import { formatLeadTime } from './formatLeadTime';

export function BookingFacts({ entry }: { entry: AgendaEntry }): ReactElement {
  const { localDate, startAt, venue, roundSetup, reminderMin } = entry;
  const booking = entry.occurrence?.booking;
  const status = useClockValue((nowMs) => getBookingStatus(entry, nowMs));
  const times = booking ? [startAt, addMinutes(startAt, booking.durationMin)] : [startAt];
  return (
    <>
      <RowList>
        <ListRow
          icon={CalendarDays}
          color="red"
          title={formatDate(localDate, 'long')}
          subtitle={joinDetails(
            times.map(formatTime).join('–'),
            booking && isWeekly(booking) && getText('gym.bookings.weekly'),
            status !== 'scheduled' && getText(`gym.bookings.statuses.${status}`),
          )}
        />
        {venue ? <ListRow icon={MapPin} color="blue" title={venue} /> : null}
        {roundSetup && (
          <ListRow
            icon={Timer}
            color="green"
            title={joinDetails(
              formatRounds(roundSetup),
              getText('gym.bookings.rest', { time: formatClock(roundSetup.restSec) }),
            )}
          />
        )}
        {reminderMin.length > 0 && status === 'scheduled' && (
          <ListRow
            icon={Bell}
            color="amber"
            title={getText('gym.reminders.summary', {
              times: reminderMin.map(formatLeadTime).join(', '),
            })}
          />
        )}
      </RowList>
      {booking && <Attendees booking={booking} />}
    </>
  );
}

/** Shows a coach the fighters, and a fighter the coach. */
function Attendees({
  booking: { fighterIds, coachId },
}: {
  booking: Booking;
}): ReactElement | null {
  const current = useCurrentGym();
  const isCoach = current?.membership.role === 'coach';
  const attendees = current?.members.filter(({ userId }) =>
    isCoach ? fighterIds.includes(userId) : userId === coachId,
  );
  if (!attendees?.length) return null;
  return (
    <Field
      label={getText(isCoach ? 'gym.fighterCount' : 'gym.bookings.bookedBy', {
        count: attendees.length,
      })}
    >
      <AppText>{attendees.map(({ name }) => name).join(', ')}</AppText>
    </Field>
  );
}
