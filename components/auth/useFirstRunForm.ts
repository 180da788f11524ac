import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import * as z from 'zod';
import { createProfileSchema, type ProfileInput } from '@/components/account/profileSchema';
import { createWeightSchema } from '@/components/ui/fields/fieldSchemas';
import { useAppRuntime, useUserRuntime } from '@/hooks/runtime/useRuntime';
import { useToday } from '@/hooks/runtime/useClock';
import { type Action, useAction } from '@/hooks/ui/useAction';
import { createChange } from '@/lib/db/records';
import { getDefaultUnits } from '@/lib/domain/account/profile';
import { toInstant } from '@/lib/domain/common/dates';
import type { Profile } from '@/types/records';

type Units = Pick<Profile, 'weightUnit' | 'distanceUnit'>;

interface FirstRunForm {
  form: UseFormReturn<
    ProfileInput & { kg: string },
    unknown,
    Pick<Profile, keyof ProfileInput> & { kg: number }
  >;
  role: Profile['role'];
  setRole: (role: Profile['role']) => void;
  units: Units;
  setUnits: (units: Units) => void;
  /** Saves the profile and the first weigh-in in one transaction. */
  submission: Action<[]>;
}

export function useFirstRunForm(): FirstRunForm {
  const { userId, records, services } = useUserRuntime();
  const suggestedName = useAppRuntime().authStore.getState().session?.suggestedName;
  const today = useToday();
  const [weighInId] = useState(services.createId);
  const [role, setRole] = useState<Profile['role']>('fighter');
  const [units, setUnits] = useState(getDefaultUnits(services.appHost.regionCode));
  const form = useForm({
    resolver: zodResolver(
      createProfileSchema(today).and(z.object({ kg: createWeightSchema(units.weightUnit) })),
    ),
    defaultValues: {
      name: suggestedName ?? '',
      dob: null,
      maxHr: '',
      sex: null,
      heightCm: '',
      kg: '',
    },
  });
  const submission = useAction(() =>
    form.handleSubmit(({ kg, ...fields }) =>
      records.applyChanges([
        createChange('profile', { id: userId, role, restingHr: null, ...units, ...fields }),
        createChange('weigh_in', {
          id: weighInId,
          measuredAt: toInstant(services.clock.now()),
          localDate: today,
          kg,
        }),
      ]),
    )(),
  );
  return { form, role, setRole, units, setUnits, submission };
}
