import { zodResolver } from '@hookform/resolvers/zod';
import Eye from 'lucide-react-native/icons/eye';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import * as z from 'zod';
import { Notice } from '@/components/ui/feedback/Notice';
import { FormChipField, FormTextField } from '@/components/ui/fields/FormFields';
import { Card } from '@/components/ui/layout/Card';
import { FormScreen } from '@/components/ui/screens/FormScreen';
import { useGymRequest } from '@/hooks/gym/useGym';
import { useShowToast } from '@/hooks/ui/useShowToast';
import { getText } from '@/i18n/getText';
import { isEmailAddress } from '@/lib/domain/account/email';
import type { ScreenProps } from '@/types/navigation/root';

const POSITIONS = ['coach', 'strength', 'running', 'nutrition'] as const;

const INVITATION_SCHEMA = z.object({
  email: z.string().trim().refine(isEmailAddress, getText('gym.invitation.invalidEmail')),
  position: z.enum(POSITIONS),
});

export function InviteStaffScreen({ navigation, route }: ScreenProps<'InviteStaff'>): ReactElement {
  const sendGymRequest = useGymRequest();
  const showToast = useShowToast();
  const form = useForm({
    resolver: zodResolver(INVITATION_SCHEMA),
    defaultValues: { email: '', position: 'coach' as const },
  });
  const selectedPosition = useWatch({ control: form.control, name: 'position' });

  async function sendInvitation({
    email,
    position,
  }: z.infer<typeof INVITATION_SCHEMA>): Promise<void> {
    await sendGymRequest((api) =>
      api.POST('/gyms/{gymId}/invitations', {
        params: { path: route.params },
        body:
          position === 'coach'
            ? { email, role: 'coach' }
            : { email, role: 'specialist', specialty: position },
      }),
    );
    showToast({ message: getText('gym.invitation.sent') });
    navigation.goBack();
  }

  return (
    <FormScreen
      form={form}
      title={getText('gym.invitation.title')}
      submitLabel={getText('gym.invitation.submit')}
      onSubmit={sendInvitation}
    >
      <Card>
        <FormTextField
          name="email"
          label={getText('gym.invitation.email')}
          hint={getText('gym.invitation.emailHint')}
          icon={Mail}
          inputMode="email"
          autoCapitalize="none"
          autoCorrect={false}
        />
      </Card>
      <Card>
        <FormChipField
          name="position"
          layout="grid"
          label={getText('gym.invitation.role')}
          options={POSITIONS}
          getLabel={(position) => getText(`gym.roles.${position}`)}
        />
        <Notice icon={Eye} message={getText(`gym.invitation.access.${selectedPosition}`)} />
      </Card>
    </FormScreen>
  );
}
