import type { ReactElement } from 'react';
import { SettingsButton } from '@/components/account/SettingsButton';
import { MessagesButton } from '@/components/gym/MessagesButton';
import { TodayCards } from '@/components/today/TodayCards';
import { QueryView } from '@/components/ui/feedback/QueryView';
import { useCampOverview } from '@/hooks/camp/useCamps';
import { useHealthImport } from '@/hooks/readiness/useHealthImport';
import { useScoreUpdateAfterSync } from '@/hooks/readiness/useReadiness';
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
  const query = useCampOverview();

  // Today is the first tab and stays mounted, so these run behind every other screen too.
  useHealthImport();
  useScoreUpdateAfterSync();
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
      <QueryView query={query}>{(overview) => <TodayCards {...overview} />}</QueryView>
    </TabScreen>
  );
}
