import { type ReactElement, useState } from 'react';
import { Avatar } from '@/components/ui/layout/Avatar';
import { ListRow } from '@/components/ui/layout/ListRow';
import { SIZE } from '@/constants/layout';
import { formatDate, joinDetails } from '@/i18n/format';
import { getText } from '@/i18n/getText';
import { toLocalDate } from '@/lib/domain/common/dates';
import { listAssignedFighters, listMemberActions } from '@/lib/domain/gym/members';
import type { CurrentGym, Member } from '@/types/gym';
import { MemberSheet } from './MemberSheet';
import { getRoleText } from './memberText';

export function MemberRow({
  current,
  member,
}: {
  current: CurrentGym;
  member: Member;
}): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const actions = listMemberActions(current.membership, member);
  const description = describeMember(current, member);
  return (
    <>
      <ListRow
        leading={<Avatar name={member.name} size={SIZE.tile} />}
        title={member.name}
        subtitle={description}
        onPress={actions.length > 0 ? () => setIsOpen(true) : undefined}
      />
      {isOpen && (
        <MemberSheet
          member={member}
          description={description}
          actions={actions}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

function describeMember(current: CurrentGym, member: Member): string {
  if (member.role === 'coach') return getRoleText(member);
  if (member.role === 'specialist') {
    const count = listAssignedFighters(current, member.userId).length;
    return joinDetails(getRoleText(member), getText('gym.fighterCount', { count }));
  }
  const specialists = current.members.filter(({ userId }) => member.specialistIds.includes(userId));
  return specialists.length > 0
    ? getText('gym.members.worksWith', { names: specialists.map(({ name }) => name).join(', ') })
    : getText('gym.members.joined', {
        date: formatDate(toLocalDate(Date.parse(member.joinedAt)), 'withYear'),
      });
}
