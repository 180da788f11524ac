import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { FormTextField } from '@/components/ui/fields/FormFields';
import { FormWeightField } from '@/components/ui/fields/FormWeightField';
import { Card } from '@/components/ui/layout/Card';
import { Columns } from '@/components/ui/layout/Columns';
import { FormScreen } from '@/components/ui/screens/FormScreen';
import { useProfile } from '@/hooks/account/useProfile';
import type { CampOverview } from '@/hooks/camp/useCamps';
import { useDeleteCamp, useSubmitCampForm } from '@/hooks/camp/useCampChanges';
import { useToday } from '@/hooks/runtime/useClock';
import { useAppNavigation } from '@/hooks/ui/useAppNavigation';
import { getText } from '@/i18n/getText';
import { summarizeMakeWeight } from '@/lib/domain/camp/makeWeight';
import { findWeightClass, type WeightClass } from '@/lib/domain/camp/weightClasses';
import { toLocalDate } from '@/lib/domain/common/dates';

import { MakeWeightStatusCard } from '../MakeWeightStatusCard';
import { CampDateFields } from './CampDateFields';
import { createCampSchema, createTargetSchema, getDefaultInput, toTargetInput } from './campSchema';
import { WeightClassField } from './WeightClassField';

export function CampForm({
  campId,
  camps,
  latestWeighIn,
}: CampOverview & { campId?: string }): ReactElement {
  const navigation = useAppNavigation();
  const { weightUnit } = useProfile();
  const today = useToday();
  const [original] = useState(camps.find(({ id }) => id === campId) ?? null);
  const submitCamp = useSubmitCampForm(original);
  const deleteCamp = useDeleteCamp();

  const otherCamps = camps.filter(({ id }) => id !== campId);
  const context = { original, otherCamps, latestKg: latestWeighIn?.kg, weightUnit };
  const form = useForm({
    resolver: zodResolver(createCampSchema(context)),
    defaultValues: getDefaultInput(context, today),
  });
  const [targetInput, weighInDate] = useWatch({
    control: form.control,
    name: ['target', 'weighInDate'],
  });
  const target = createTargetSchema(weightUnit).safeParse(targetInput).data;
  const draft = {
    officialKg: null,
    result: null,
    ...original,
    weighInDate: toLocalDate(weighInDate),
  };
  const summary = target && summarizeMakeWeight({ ...draft, ...target }, latestWeighIn, today);

  function selectWeightClass({ id, limitKg }: WeightClass): void {
    const input = toTargetInput({ targetKg: limitKg, weightClassId: id }, weightUnit);
    form.setValue('target', input, { shouldDirty: true, shouldValidate: true });
  }

  async function deleteAndClose(id: string): Promise<void> {
    await deleteCamp(id);
    navigation.popToTop();
  }

  return (
    <FormScreen
      form={form}
      width="wide"
      title={getText(original ? 'camp.form.edit' : 'camp.form.create')}
      deletion={
        original
          ? { label: getText('camp.form.delete'), onDelete: () => deleteAndClose(original.id) }
          : undefined
      }
      onSubmit={({ fields, currentKg }) => submitCamp(fields, currentKg)}
    >
      <Columns
        first={
          <Card>
            <FormTextField
              name="opponent"
              label={getText('camp.form.opponent')}
              placeholder={getText('camp.form.opponentPlaceholder')}
              autoCapitalize="words"
              autoCorrect={false}
            />
            <CampDateFields />
          </Card>
        }
        second={
          <>
            <Card>
              <WeightClassField
                value={findWeightClass(target?.weightClassId ?? null)}
                onChange={selectWeightClass}
              />
              <FormWeightField
                name="target.text"
                label={getText('camp.form.limit')}
                hint={getText('camp.form.limitHint')}
                unit={weightUnit}
              />
              {!latestWeighIn && (
                <FormWeightField
                  name="currentKg"
                  label={getText('camp.form.currentWeight')}
                  unit={weightUnit}
                />
              )}
            </Card>
            {summary && <MakeWeightStatusCard summary={summary} />}
          </>
        }
      />
    </FormScreen>
  );
}
