import CalendarX from 'lucide-react-native/icons/calendar-x';
import Play from 'lucide-react-native/icons/play';
import { type ReactElement, useState } from 'react';
import { Button } from '@/components/ui/controls/Button';
import { StatusBadge } from '@/components/ui/feedback/StatusBadge';
import { ListRow } from '@/components/ui/layout/ListRow';
import { SESSION_TYPE_STYLES } from '@/constants/sessionTypes';
import { useCurrentGym } from '@/hooks/gym/useGym';
import { useToday } from '@/hooks/runtime/useClock';
import { useStartTimer } from '@/hooks/timer/useTimer';
import { formatRounds, formatTime, joinDetails } from '@/i18n/format';
import { getText } from '@/i18n/getText';
import type { AgendaEntry } from '@/lib/domain/gym/agenda';
import type { Booking, Member } from '@/types/gym';
import { UnsentBadge } from '../UnsentBadge';
import { BookingSheet } from './BookingSheet';

/** Opens the booking's details. On its day, a booking with rounds also starts the timer. */
export function AgendaRow({ entry }: { entry: AgendaEntry }): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const timerStart = useStartTimer();
  const current = useCurrentGym();
  const { type, roundSetup, occurrence } = entry;
  const badge = renderBadge(entry);
  const canStart = entry.localDate === useToday() && !badge;
  return (
    <>
      <ListRow
        {...SESSION_TYPE_STYLES[type]}
        title={getText(`common.sessionTypes.${type}`)}
        titleColor={entry.isCancelled ? 'muted' : 'text'}
        subtitle={joinDetails(
          formatTime(entry.startAt),
          entry.venue,
          current?.membership.role === 'coach' &&
            occurrence &&
            describeFighters(occurrence.booking, current.members),
        )}
        trailing={badge}
        action={
          canStart &&
          roundSetup && (
            <Button
              size="small"
              icon={Play}
              label={formatRounds(roundSetup)}
              accessibilityLabel={getText('gym.bookings.startRounds', {
                setup: formatRounds(roundSetup),
              })}
              onPress={() => timerStart.run({ type, ...roundSetup })}
            />
          )
        }
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <BookingSheet entry={entry} onClose={() => setIsOpen(false)} />}
    </>
  );
}

/** Returns the only fighter's name or the count, with no-break spaces. */
function describeFighters({ fighterIds }: Booking, members: Member[]): string {
  const count = fighterIds.length;
  const onlyFighter = members.find(({ userId }) => count === 1 && userId === fighterIds[0]);
  return (onlyFighter?.name ?? getText('gym.fighterCount', { count })).replaceAll(' ', '\u00a0');
}

function renderBadge({ isCancelled, occurrence }: AgendaEntry): ReactElement | undefined {
  if (isCancelled)
    return (
      <StatusBadge
        tone="muted"
        icon={CalendarX}
        label={getText('gym.bookings.statuses.cancelled')}
      />
    );
  const syncState = occurrence?.booking.syncState;
  return syncState && <UnsentBadge syncState={syncState} />;
}
