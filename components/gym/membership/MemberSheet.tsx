import { type ReactElement, useState } from 'react';
import { Button } from '@/components/ui/controls/Button';
import { Sheet } from '@/components/ui/layout/Sheet';
import { AppText } from '@/components/ui/text/AppText';
import { useGymRequest, useRemoveMember } from '@/hooks/gym/useGym';
import { useAction } from '@/hooks/ui/useAction';
import { useAppNavigation } from '@/hooks/ui/useAppNavigation';
import { getText } from '@/i18n/getText';
import type { MemberAction } from '@/lib/domain/gym/members';
import type { Member } from '@/types/gym';

interface MemberSheetProps {
  member: Member;
  description: string;
  actions: MemberAction[];
  onClose: () => void;
}

/** Confirms in place, because iOS cannot open a second sheet while this one closes. */
export function MemberSheet({
  member,
  description,
  actions,
  onClose,
}: MemberSheetProps): ReactElement {
  const navigation = useAppNavigation();
  const sendGymRequest = useGymRequest();
  const removeMember = useRemoveMember();
  const [unconfirmedAction, setUnconfirmedAction] = useState<'remove' | 'transfer'>();
  const { gymId, userId, name } = member;
  const confirmation = useAction(async () => {
    if (unconfirmedAction === 'remove') await removeMember(member);
    else
      await sendGymRequest((api) =>
        api.PUT('/gyms/{gymId}/owner', { params: { path: { gymId } }, body: { userId } }),
      );
    onClose();
  });

  function selectAction(action: MemberAction): void {
    if (action !== 'assign') return setUnconfirmedAction(action);
    onClose();
    navigation.navigate('AssignFighters', { specialist: member });
  }

  if (unconfirmedAction)
    return (
      <Sheet title={getText(`gym.members.${unconfirmedAction}.title`, { name })} onClose={onClose}>
        <AppText color="muted">
          {getText(`gym.members.${unconfirmedAction}.message`, { name })}
        </AppText>
        <Button
          label={getText(`gym.members.${unconfirmedAction}.confirm`)}
          isLoading={confirmation.isPending}
          onPress={confirmation.run}
        />
        <Button variant="secondary" label={getText('common.cancel')} onPress={onClose} />
      </Sheet>
    );
  return (
    <Sheet title={name} onClose={onClose}>
      <AppText color="muted">{description}</AppText>
      {actions.map((action) => (
        <Button
          key={action}
          variant={action === 'remove' ? 'danger' : 'secondary'}
          label={getText(`gym.members.${action}.action`)}
          onPress={() => selectAction(action)}
        />
      ))}
    </Sheet>
  );
}
