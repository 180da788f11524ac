import { zodResolver } from '@hookform/resolvers/zod';
import { parseISO } from 'date-fns/parseISO';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import * as z from 'zod';
import { ProfileFields } from '@/components/account/ProfileFields';
import { createProfileSchema } from '@/components/account/profileSchema';
import { allowBlank, createIntegerSchema } from '@/components/ui/fields/fieldSchemas';
import { FormNumberField } from '@/components/ui/fields/FormFields';
import { FormScreen } from '@/components/ui/screens/FormScreen';
import { useProfile } from '@/hooks/account/useProfile';
import { useToday } from '@/hooks/runtime/useClock';
import { useUserRuntime } from '@/hooks/runtime/useRuntime';
import { useShowToast } from '@/hooks/ui/useShowToast';
import { getText } from '@/i18n/getText';
import { RESTING_HR_RANGE } from '@/lib/domain/account/profile';
import type { ScreenProps } from '@/types/navigation/root';
import type { Profile } from '@/types/records';

export function ProfileFormScreen({ navigation }: ScreenProps<'ProfileForm'>): ReactElement {
  const { id, name, dob, sex, maxHr, restingHr, heightCm } = useProfile();
  const { records } = useUserRuntime();
  const showToast = useShowToast();
  const today = useToday();
  const form = useForm({
    resolver: zodResolver(
      createProfileSchema(today).and(
        z.object({ restingHr: allowBlank(createIntegerSchema(RESTING_HR_RANGE)) }),
      ),
    ),
    defaultValues: {
      name,
      sex,
      dob: parseISO(dob),
      maxHr: String(maxHr),
      restingHr: String(restingHr ?? ''),
      heightCm: String(heightCm ?? ''),
    },
  });

  async function saveProfile(fields: Partial<Profile>): Promise<void> {
    await records.updateRecord('profile', id, fields);
    showToast({ message: getText('account.profile.saved') });
    navigation.goBack();
  }

  return (
    <FormScreen form={form} title={getText('account.profile.title')} onSubmit={saveProfile}>
      <ProfileFields>
        <FormNumberField
          name="restingHr"
          label={getText('account.profile.restingHr')}
          unit={getText('common.units.bpm')}
          inputMode="numeric"
        />
      </ProfileFields>
    </FormScreen>
  );
}
