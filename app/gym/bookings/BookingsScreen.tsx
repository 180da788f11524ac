import type { ReactElement } from 'react';
import { SettingsButton } from '@/components/account/SettingsButton';
import { BookingCalendar } from '@/components/gym/bookings/BookingCalendar';
import { GymGate } from '@/components/gym/GymGate';
import { SpeakDayButton } from '@/components/speech/SpeakDayButton';
import { TabScreen } from '@/components/ui/screens/TabScreen';
import { useGymName } from '@/hooks/gym/useGym';
import { useAppNavigation } from '@/hooks/ui/useAppNavigation';
import { getText } from '@/i18n/getText';

/** The coach's tab. */
export function BookingsScreen(): ReactElement {
  const navigation = useAppNavigation();
  return (
    <TabScreen
      title={getText('gym.bookings.title')}
      caption={useGymName()}
      actions={
        <>
          <SpeakDayButton />
          <SettingsButton />
        </>
      }
    >
      <GymGate>
        {() => (
          <BookingCalendar
            createLabel={getText('gym.bookings.create')}
            onCreate={(localDate) => navigation.navigate('BookingForm', { localDate })}
          />
        )}
      </GymGate>
    </TabScreen>
  );
}
