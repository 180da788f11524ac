import { zodResolver } from '@hookform/resolvers/zod';
import Warehouse from 'lucide-react-native/icons/warehouse';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import * as z from 'zod';
import { EmptyState } from '@/components/ui/feedback/EmptyState';
import { createNameSchema } from '@/components/ui/fields/fieldSchemas';
import { FormTextField } from '@/components/ui/fields/FormFields';
import { Card } from '@/components/ui/layout/Card';
import { FormScreen } from '@/components/ui/screens/FormScreen';
import { useCurrentGym, useGym, useGymRequest } from '@/hooks/gym/useGym';
import { useServices } from '@/hooks/runtime/useRuntime';
import { getText } from '@/i18n/getText';
import type { ScreenProps } from '@/types/navigation/root';

const GYM_SCHEMA = z.object({ name: createNameSchema() });

export function GymFormScreen({ navigation }: ScreenProps<'GymForm'>): ReactElement {
  const { appHost } = useServices();
  const sendGymRequest = useGymRequest();
  const setOwnTraining = useGym((status) => status.setOwnTraining);
  const [original] = useState(useCurrentGym()?.gym);
  const timeZone = original?.timeZone ?? appHost.getTimeZone();
  const form = useForm({
    resolver: zodResolver(GYM_SCHEMA),
    defaultValues: { name: original?.name ?? '' },
  });

  async function saveGym({ name }: z.infer<typeof GYM_SCHEMA>): Promise<void> {
    await sendGymRequest((api) =>
      original
        ? api.PATCH('/gyms/{gymId}', { params: { path: { gymId: original.id } }, body: { name } })
        : api.POST('/gyms', { body: { name, timeZone } }),
    );
    await setOwnTraining(false);
    navigation.popToTop();
  }

  return (
    <FormScreen
      form={form}
      title={getText(original ? 'gym.form.rename' : 'gym.form.create')}
      submitLabel={getText(original ? 'common.save' : 'gym.form.submit')}
      onSubmit={saveGym}
    >
      <Card>
        {!original && (
          <EmptyState
            icon={Warehouse}
            title={getText('gym.form.introTitle')}
            message={getText('gym.form.introMessage')}
          />
        )}
        <FormTextField
          name="name"
          label={getText('gym.form.name')}
          autoCapitalize="words"
          hint={getText('gym.form.timeZone', { timeZone: timeZone.replaceAll('_', ' ') })}
        />
      </Card>
    </FormScreen>
  );
}
