import { zodResolver } from '@hookform/resolvers/zod';
import DoorOpen from 'lucide-react-native/icons/door-open';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import * as z from 'zod';
import { Notice } from '@/components/ui/feedback/Notice';
import { FormTextField } from '@/components/ui/fields/FormFields';
import { Card } from '@/components/ui/layout/Card';
import { ListCard } from '@/components/ui/layout/ListCard';
import { ListRow } from '@/components/ui/layout/ListRow';
import { FormScreen } from '@/components/ui/screens/FormScreen';
import { SPACING } from '@/constants/layout';
import { TEXT_STYLES } from '@/constants/typography';
import { useGymRequest } from '@/hooks/gym/useGym';
import { useAction } from '@/hooks/ui/useAction';
import { useShowToast } from '@/hooks/ui/useShowToast';
import { getText } from '@/i18n/getText';
import { INVITATION_CODE_LENGTH, JOIN_CODE_LENGTH, normalizeCode } from '@/lib/domain/gym/members';
import type { ScreenProps } from '@/types/navigation/root';

const CODE_SCHEMA = z.object({
  code: z
    .string()
    .transform(normalizeCode)
    .refine(
      ({ length }) => length === JOIN_CODE_LENGTH || length === INVITATION_CODE_LENGTH,
      getText('gym.join.codeLength'),
    ),
});

const DISCLOSURES = [
  { id: 'coaches', icon: Eye, color: 'blue' },
  { id: 'specialists', icon: Users, color: 'violet' },
  { id: 'routes', icon: EyeOff, color: 'green' },
  { id: 'leaving', icon: DoorOpen, color: 'amber' },
] as const;

export function JoinGymScreen({ navigation, route }: ScreenProps<'JoinGym'>): ReactElement {
  const sendGymRequest = useGymRequest();
  const showToast = useShowToast();
  const form = useForm({
    resolver: zodResolver(CODE_SCHEMA),
    values: { code: route.params?.code ?? '' },
  });
  const isInvitation =
    normalizeCode(useWatch({ control: form.control, name: 'code' })).length > JOIN_CODE_LENGTH;
  const admission = useAction(
    async ({ code }: z.infer<typeof CODE_SCHEMA>) => {
      await sendGymRequest((api) =>
        isInvitation
          ? api.POST('/invitations/accept', { body: { invitationCode: code } })
          : api.POST('/gyms/join', { body: { joinCode: code } }),
      );
      showToast({ message: getText('gym.join.joined') });
      navigation.popToTop();
    },
    (message) => form.setError('code', { message }),
  );

  return (
    <FormScreen
      form={form}
      title={getText('gym.join.title')}
      submitLabel={getText(isInvitation ? 'gym.join.accept' : 'gym.join.submit')}
      onSubmit={admission.run}
    >
      <Card>
        <FormTextField
          name="code"
          label={getText('gym.join.code')}
          hint={getText('gym.join.codeHint')}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          style={styles.code}
        />
      </Card>
      {isInvitation ? (
        <Notice
          title={getText('gym.join.invitationTitle')}
          message={getText('gym.join.invitationMessage')}
        />
      ) : (
        <ListCard label={getText('gym.join.disclosure')}>
          {DISCLOSURES.map(({ id, ...style }) => (
            <ListRow
              key={id}
              {...style}
              title={getText(`gym.join.${id}.title`)}
              subtitle={getText(`gym.join.${id}.detail`)}
            />
          ))}
        </ListCard>
      )}
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  code: { ...TEXT_STYLES.metric, letterSpacing: SPACING.xs, textAlign: 'center' },
});
