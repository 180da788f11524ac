import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { SettingsButton } from '@/components/account/SettingsButton';
import { GymGate } from '@/components/gym/GymGate';
import { FormerFightersCard } from '@/components/gym/membership/FormerFightersCard';
import { JoinCodeCard } from '@/components/gym/membership/JoinCodeCard';
import { ManagementCard } from '@/components/gym/membership/ManagementCard';
import { MemberRow } from '@/components/gym/membership/MemberRow';
import { StaffCard } from '@/components/gym/membership/StaffCard';
import { Columns } from '@/components/ui/layout/Columns';
import { ListCard } from '@/components/ui/layout/ListCard';
import { ListRow } from '@/components/ui/layout/ListRow';
import { TabScreen } from '@/components/ui/screens/TabScreen';
import { useGymName } from '@/hooks/gym/useGym';
import { useIsTablet } from '@/hooks/ui/useIsTablet';
import { getText } from '@/i18n/getText';
import { listFighters } from '@/lib/domain/gym/members';
import type { CurrentGym } from '@/types/gym';

export function GymScreen(): ReactElement {
  return (
    <TabScreen title={getText('gym.title')} caption={useGymName()} actions={<SettingsButton />}>
      <GymGate>{(current) => <GymCards current={current} />}</GymGate>
    </TabScreen>
  );
}

function GymCards({ current }: { current: CurrentGym }): ReactElement {
  const isTablet = useIsTablet();
  const fighters = listFighters(current);
  const countText = getText('gym.fighterCount', { count: fighters.length });
  return (
    <Columns
      first={
        <>
          <JoinCodeCard gym={current.gym} />
          <StaffCard current={current} />
          {isTablet && <ManagementCard current={current} />}
        </>
      }
      second={
        <>
          <ListCard>
            <ListRow
              icon={Users}
              color="red"
              title={countText}
              subtitle={getText('gym.members.fightersHint')}
            />
            {fighters.map((member) => (
              <MemberRow key={member.id} current={current} member={member} />
            ))}
          </ListCard>
          <FormerFightersCard current={current} />
          {!isTablet && <ManagementCard current={current} />}
        </>
      }
    />
  );
}
