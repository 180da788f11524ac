import Eye from 'lucide-react-native/icons/eye';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { FighterPickerField } from '@/components/gym/FighterPickerField';
import { getRoleText } from '@/components/gym/membership/memberText';
import { Notice } from '@/components/ui/feedback/Notice';
import { FormScreen } from '@/components/ui/screens/FormScreen';
import { useCurrentGym, useGymRequest } from '@/hooks/gym/useGym';
import { getText } from '@/i18n/getText';
import { listAssignedFighters } from '@/lib/domain/gym/members';
import type { ScreenProps } from '@/types/navigation/root';

export function AssignFightersScreen({
  navigation,
  route,
}: ScreenProps<'AssignFighters'>): ReactElement {
  const { specialist } = route.params;
  const { gymId, userId, name } = specialist;
  const sendGymRequest = useGymRequest();
  const assignedFighters = listAssignedFighters(useCurrentGym(), userId);
  const form = useForm({
    defaultValues: { fighterIds: assignedFighters.map((fighter) => fighter.userId) },
  });

  async function saveAssignments(body: { fighterIds: string[] }): Promise<void> {
    await sendGymRequest((api) =>
      api.PUT('/gyms/{gymId}/specialists/{userId}/fighters', {
        params: { path: { gymId, userId } },
        body,
      }),
    );
    navigation.goBack();
  }

  return (
    <FormScreen
      form={form}
      title={name}
      subtitle={getRoleText(specialist)}
      onSubmit={saveAssignments}
    >
      <Notice icon={Eye} message={getText('gym.members.assign.message', { name })} />
      <FighterPickerField />
    </FormScreen>
  );
}
