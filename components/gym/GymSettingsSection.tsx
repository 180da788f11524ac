import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import KeyRound from 'lucide-react-native/icons/key-round';
import Warehouse from 'lucide-react-native/icons/warehouse';
import type { ReactElement } from 'react';
import { ListCard } from '@/components/ui/layout/ListCard';
import { ListRow } from '@/components/ui/layout/ListRow';
import { useCurrentGym, useGym, useGymRole } from '@/hooks/gym/useGym';
import { useRejectedWrites } from '@/hooks/gym/useRejectedWrites';
import { useAction } from '@/hooks/ui/useAction';
import { useAppNavigation } from '@/hooks/ui/useAppNavigation';
import { getText } from '@/i18n/getText';
import { LeaveGymRow } from './membership/LeaveGymRow';
import { getRoleText } from './membership/memberText';
import { MessageEmailsRow } from './messages/MessageEmailsRow';

export function GymSettingsSection(): ReactElement {
  const navigation = useAppNavigation();
  const current = useCurrentGym();
  const isStaff = useGymRole() !== 'fighter';
  const rejectedCount = useRejectedWrites().data?.length ?? 0;
  return (
    <ListCard label={getText('gym.title')}>
      {current ? (
        <ListRow
          icon={Warehouse}
          color="red"
          title={current.gym.name}
          subtitle={getRoleText(current.membership)}
        />
      ) : (
        <>
          <ListRow
            icon={KeyRound}
            color="red"
            title={getText('gym.join.title')}
            subtitle={getText('gym.join.hint')}
            onPress={() => navigation.navigate('JoinGym')}
          />
          <ListRow
            icon={Warehouse}
            color="violet"
            title={getText('gym.form.create')}
            subtitle={getText('gym.form.hint')}
            onPress={() => navigation.navigate('GymForm')}
          />
        </>
      )}
      {isStaff && <ViewSwitchRow />}
      {current && <MessageEmailsRow />}
      {rejectedCount > 0 && (
        <ListRow
          icon={CloudAlert}
          color="amber"
          title={getText('gym.unsent.title')}
          subtitle={getText('sync.changeCount', { count: rejectedCount })}
          onPress={() => navigation.navigate('UnsharedWrites')}
        />
      )}
      {current && !current.membership.isOwner && <LeaveGymRow current={current} />}
    </ListCard>
  );
}

function ViewSwitchRow(): ReactElement {
  const navigation = useAppNavigation();
  const isOwnTraining = useGym((status) => status.isOwnTraining);
  const setOwnTraining = useGym((status) => status.setOwnTraining);
  const otherView = isOwnTraining ? 'coaching' : 'training';
  const viewSwitch = useAction(async () => {
    await setOwnTraining(!isOwnTraining);
    navigation.popToTop();
  });
  return (
    <ListRow
      icon={ArrowLeftRight}
      color="green"
      title={getText(`gym.views.${otherView}.title`)}
      subtitle={getText(`gym.views.${otherView}.hint`)}
      onPress={viewSwitch.run}
    />
  );
}
