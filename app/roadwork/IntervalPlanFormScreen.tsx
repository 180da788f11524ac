import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import * as z from 'zod';
import { IntervalFields } from '@/components/roadwork/intervals/IntervalFields';
import { IntervalPreview } from '@/components/roadwork/intervals/IntervalPreview';
import { createTextSchema } from '@/components/ui/fields/fieldSchemas';
import { FormTextField } from '@/components/ui/fields/FormFields';
import { Columns } from '@/components/ui/layout/Columns';
import { FormScreen } from '@/components/ui/screens/FormScreen';
import { RecordLoader } from '@/components/ui/screens/RecordLoader';
import { useLocalValue } from '@/hooks/data/useLocalValue';
import { useDeleteRecord } from '@/hooks/data/useRecords';
import { useUserRuntime } from '@/hooks/runtime/useRuntime';
import { useAppNavigation } from '@/hooks/ui/useAppNavigation';
import { getText } from '@/i18n/getText';
import { ROADWORK_SETTINGS } from '@/lib/db/roadwork/roadworkValues';
import { MAX_NAME_LENGTH } from '@/lib/domain/common/limits';
import { DEFAULT_INTERVAL_SETUP, type IntervalSetup } from '@/lib/domain/roadwork/intervalPlan';
import { formatEfforts } from '@/lib/stores/roadwork/recordingText';
import type { ScreenProps } from '@/types/navigation/root';
import type { IntervalPlan } from '@/types/records';

// The steppers keep `setup` inside its ranges.
const planSchema = z.object({
  name: createTextSchema(MAX_NAME_LENGTH),
  setup: z.custom<IntervalSetup>(),
});

export function IntervalPlanFormScreen({ route }: ScreenProps<'IntervalPlanForm'>): ReactElement {
  const { planId } = route.params;
  if (planId === undefined) return <IntervalPlanForm />;
  return (
    <RecordLoader type="interval_plan" id={planId}>
      {(plan) => <IntervalPlanForm original={plan} />}
    </RecordLoader>
  );
}

function IntervalPlanForm({ original }: { original?: IntervalPlan }): ReactElement {
  const navigation = useAppNavigation();
  const { records, services } = useUserRuntime();
  const deleteRecord = useDeleteRecord();
  const [settings = ROADWORK_SETTINGS.defaultValue, saveSettings] =
    useLocalValue(ROADWORK_SETTINGS);
  const [id] = useState(() => original?.id ?? services.createId());
  const form = useForm({
    resolver: zodResolver(planSchema),
    defaultValues: { name: original?.name ?? '', setup: original ?? DEFAULT_INTERVAL_SETUP },
  });
  const { value: setup, onChange: setSetup } = useController({
    control: form.control,
    name: 'setup',
  }).field;

  async function savePlan({ name }: { name: string }): Promise<void> {
    const hasOwnName = name !== '' && name !== formatEfforts(original ?? setup);
    await records.saveRecord('interval_plan', {
      ...setup,
      id,
      name: hasOwnName ? name : formatEfforts(setup),
    });
    saveSettings({ ...settings, intervalPlanId: id });
    navigation.goBack();
  }

  return (
    <FormScreen
      form={form}
      width="wide"
      title={getText(original ? 'roadwork.intervals.editTitle' : 'roadwork.intervals.new')}
      onSubmit={savePlan}
      deletion={
        original && {
          label: getText('roadwork.intervals.delete'),
          onDelete: () => deleteRecord('interval_plan', id, getText('roadwork.intervals.deleted')),
        }
      }
    >
      <Columns
        first={
          <>
            <IntervalPreview setup={setup} />
            <FormTextField
              name="name"
              label={getText('roadwork.intervals.name')}
              placeholder={formatEfforts(setup)}
            />
          </>
        }
        second={<IntervalFields setup={setup} onChange={setSetup} />}
      />
    </FormScreen>
  );
}
