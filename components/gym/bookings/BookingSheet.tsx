import Pencil from 'lucide-react-native/icons/pencil';
import Play from 'lucide-react-native/icons/play';
import { type ReactElement, useState } from 'react';
import { Button } from '@/components/ui/controls/Button';
import { Sheet } from '@/components/ui/layout/Sheet';
import { Row } from '@/components/ui/layout/Stack';
import { AppText } from '@/components/ui/text/AppText';
import { useDeleteRecord } from '@/hooks/data/useRecords';
import { useCancelBooking } from '@/hooks/gym/useAgenda';
import { useGymRole } from '@/hooks/gym/useGym';
import { useToday } from '@/hooks/runtime/useClock';
import { useStartTimer } from '@/hooks/timer/useTimer';
import { useAction } from '@/hooks/ui/useAction';
import { useAppNavigation } from '@/hooks/ui/useAppNavigation';
import { formatRounds } from '@/i18n/format';
import { getText } from '@/i18n/getText';
import type { AgendaEntry } from '@/lib/domain/gym/agenda';
import { EDIT_SCOPES, type EditScope, isWeekly } from '@/lib/domain/gym/bookings';
import { ROUND_SESSION_TYPES } from '@/lib/domain/session/session';
import { DEFAULT_ROUND_SETUP } from '@/lib/domain/timer/roundSetup';
import { BookingFacts } from './BookingFacts';

interface BookingSheetProps {
  entry: AgendaEntry;
  onClose: () => void;
}

export function BookingSheet({ entry, onClose }: BookingSheetProps): ReactElement {
  const navigation = useAppNavigation();
  const cancelBooking = useCancelBooking();
  const deleteRecord = useDeleteRecord();
  const [isChoosingScope, setIsChoosingScope] = useState(false);
  const { occurrence } = entry;
  const canEdit = (useGymRole() === 'coach' || !occurrence) && !entry.isCancelled;
  const removal = useAction(async (scope: EditScope) => {
    if (occurrence) await cancelBooking(occurrence, scope);
    else await deleteRecord('personal_booking', entry.id, getText('gym.personal.deleted'));
    onClose();
  });

  function openForm(): void {
    onClose();
    if (occurrence) navigation.navigate('BookingForm', occurrence);
    else navigation.navigate('PersonalBookingForm', { bookingId: entry.id });
  }

  function startRemoval(): void {
    if (occurrence && isWeekly(occurrence.booking)) setIsChoosingScope(true);
    else void removal.run('single');
  }

  if (isChoosingScope)
    return (
      <Sheet title={getText('gym.bookings.cancelTitle')} onClose={onClose}>
        <AppText color="muted">{getText('gym.bookings.cancelMessage')}</AppText>
        {EDIT_SCOPES.map((scope) => (
          <Button
            key={scope}
            variant="danger"
            label={getText(`gym.bookings.scopes.${scope}`)}
            onPress={() => removal.run(scope)}
          />
        ))}
        <Button variant="secondary" label={getText('gym.bookings.keep')} onPress={onClose} />
      </Sheet>
    );
  return (
    <Sheet
      title={getText(`common.sessionTypes.${entry.type}`)}
      onClose={onClose}
      footer={
        <>
          <StartButton entry={entry} onClose={onClose} />
          {canEdit && (
            <Row gap="sm">
              <Button
                isFlexible
                variant="secondary"
                icon={Pencil}
                label={getText('common.edit')}
                onPress={openForm}
              />
              <Button
                isFlexible
                variant="danger"
                label={getText(occurrence ? 'gym.bookings.cancel' : 'common.delete')}
                onPress={startRemoval}
              />
            </Row>
          )}
        </>
      }
    >
      <BookingFacts entry={entry} />
    </Sheet>
  );
}

function StartButton({ entry, onClose }: BookingSheetProps): ReactElement | null {
  const timerStart = useStartTimer();
  const isToday = entry.localDate === useToday();
  const setup = entry.roundSetup ?? DEFAULT_ROUND_SETUP;
  if (!isToday || entry.isCancelled || !ROUND_SESSION_TYPES.includes(entry.type)) return null;
  return (
    <Button
      icon={Play}
      label={getText('gym.bookings.startTimer', { setup: formatRounds(setup) })}
      onPress={() => {
        onClose();
        void timerStart.run({ type: entry.type, ...setup });
      }}
    />
  );
}
