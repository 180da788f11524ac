import type { ReactElement } from 'react';
import { SettingsButton } from '@/components/account/SettingsButton';
import { UpgradeBanner } from '@/components/account/UpgradeBanner';
import { BookedTodayCard } from '@/components/gym/BookedTodayCard';
import { MessagesButton } from '@/components/gym/MessagesButton';
import { AutoSessionCard } from '@/components/heart-rate/AutoSessionCard';
import { WaterCard } from '@/components/nutrition/WaterCard';
import { TrainingCard } from '@/components/today/TrainingCard';
import { Columns } from '@/components/ui/layout/Columns';
import { TabScreen } from '@/components/ui/screens/TabScreen';
import { useProfile } from '@/hooks/account/useProfile';
import { useClockValue, useToday } from '@/hooks/runtime/useClock';
import { formatDate } from '@/i18n/format';
import { getText } from '@/i18n/getText';
import { getFirstName } from '@/lib/domain/account/profile';
import { getDayPeriod } from '@/lib/domain/common/dates';

export function TodayScreen(): ReactElement {
  const { name } = useProfile();
  const today = useToday();
  const dayPeriod = useClockValue(getDayPeriod);
  return (
    <TabScreen
      caption={formatDate(today, 'long')}
      title={getText(`today.greeting.${dayPeriod}`, { name: getFirstName(name) })}
      actions={
        <>
          <MessagesButton />
          <SettingsButton />
        </>
      }
    >
      <Columns
        first={
          <>
            <AutoSessionCard />
            <TrainingCard />
          </>
        }
        second={
          <>
            <WaterCard />
            <BookedTodayCard />
            <UpgradeBanner />
          </>
        }
      />
    </TabScreen>
  );
}
