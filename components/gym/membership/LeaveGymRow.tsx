import type { ReactElement } from 'react';
import { useRemoveMember } from '@/hooks/gym/useGym';
import { getText } from '@/i18n/getText';
import type { CurrentGym } from '@/types/gym';
import { ConfirmRow } from './ConfirmRow';

export function LeaveGymRow({
  current: { gym, membership },
}: {
  current: CurrentGym;
}): ReactElement {
  const removeMember = useRemoveMember();
  return (
    <ConfirmRow
      label={getText('gym.leave.action')}
      title={getText('gym.leave.title', { gym: gym.name })}
      message={getText(membership.role === 'fighter' ? 'gym.leave.fighter' : 'gym.leave.staff')}
      onConfirm={() => removeMember(membership)}
    />
  );
}
