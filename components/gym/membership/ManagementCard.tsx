import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { ListCard } from '@/components/ui/layout/ListCard';
import { ListRow } from '@/components/ui/layout/ListRow';
import { useGymRequest } from '@/hooks/gym/useGym';
import { useAppNavigation } from '@/hooks/ui/useAppNavigation';
import { getText } from '@/i18n/getText';
import type { CurrentGym } from '@/types/gym';
import { ConfirmRow } from './ConfirmRow';
import { LeaveGymRow } from './LeaveGymRow';

export function ManagementCard({ current }: { current: CurrentGym }): ReactElement {
  const navigation = useAppNavigation();
  const sendGymRequest = useGymRequest();
  const { id: gymId, name } = current.gym;
  return (
    <ListCard label={getText('gym.members.manage')}>
      {current.membership.isOwner ? (
        <>
          <ListRow
            icon={Pencil}
            title={getText('gym.form.rename')}
            onPress={() => navigation.navigate('GymForm')}
          />
          <ConfirmRow
            label={getText('gym.close.action')}
            title={getText('gym.close.title', { gym: name })}
            message={getText('gym.close.message')}
            onConfirm={() =>
              sendGymRequest((api) => api.DELETE('/gyms/{gymId}', { params: { path: { gymId } } }))
            }
          />
        </>
      ) : (
        <LeaveGymRow current={current} />
      )}
    </ListCard>
  );
}
