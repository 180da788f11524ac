import type { ReactElement } from 'react';
import { BookingCalendar } from '@/components/gym/bookings/BookingCalendar';
import { DetailScreen } from '@/components/ui/screens/DetailScreen';
import { getText } from '@/i18n/getText';
import type { ScreenProps } from '@/types/navigation/root';

/** A fighter's gym bookings and personal bookings. */
export function ScheduleScreen({ navigation }: ScreenProps<'Schedule'>): ReactElement {
  return (
    <DetailScreen title={getText('gym.bookings.title')} width="wide">
      <BookingCalendar
        createLabel={getText('gym.personal.create')}
        onCreate={(localDate) => navigation.navigate('PersonalBookingForm', { localDate })}
      />
    </DetailScreen>
  );
}
