import Mail from 'lucide-react-native/icons/mail';
import UserPlus from 'lucide-react-native/icons/user-plus';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { IconButton } from '@/components/ui/controls/IconButton';
import { ListCard } from '@/components/ui/layout/ListCard';
import { ListRow } from '@/components/ui/layout/ListRow';
import { useGymRequest } from '@/hooks/gym/useGym';
import { useAction } from '@/hooks/ui/useAction';
import { useAppNavigation } from '@/hooks/ui/useAppNavigation';
import { joinDetails } from '@/i18n/format';
import { getText } from '@/i18n/getText';
import type { CurrentGym } from '@/types/gym';
import { MemberRow } from './MemberRow';
import { getRoleText } from './memberText';

export function StaffCard({ current }: { current: CurrentGym }): ReactElement {
  const navigation = useAppNavigation();
  const sendGymRequest = useGymRequest();
  const gymId = current.gym.id;
  const staff = ['coach', 'specialist'].flatMap((role) =>
    current.members.filter((member) => member.role === role),
  );
  const revocation = useAction((invitationId: string) =>
    sendGymRequest((api) =>
      api.DELETE('/gyms/{gymId}/invitations/{invitationId}', {
        params: { path: { gymId, invitationId } },
      }),
    ),
  );
  return (
    <ListCard label={getText('gym.members.staff')}>
      {staff.map((member) => (
        <MemberRow key={member.id} current={current} member={member} />
      ))}
      {current.invitations.map(({ id, email, ...position }) => (
        <ListRow
          key={id}
          icon={Mail}
          color="amber"
          title={email}
          subtitle={joinDetails(getText('gym.invitation.pending'), getRoleText(position))}
          action={
            <IconButton
              icon={X}
              label={getText('gym.invitation.revoke', { email })}
              onPress={() => revocation.run(id)}
            />
          }
        />
      ))}
      {current.membership.isOwner && (
        <ListRow
          icon={UserPlus}
          color="red"
          title={getText('gym.invitation.open')}
          titleColor="accentText"
          onPress={() => navigation.navigate('InviteStaff', { gymId })}
        />
      )}
    </ListCard>
  );
}
