import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import * as z from 'zod';
import { createTimeSchema } from '@/components/nutrition/forms/entrySchemas';
import { TimeField } from '@/components/nutrition/forms/FoodFields';
import { createWaterSchema } from '@/components/nutrition/forms/macroSchemas';
import { FormNumberField } from '@/components/ui/fields/FormFields';
import { Card } from '@/components/ui/layout/Card';
import { FormScreen } from '@/components/ui/screens/FormScreen';
import { RecordLoader } from '@/components/ui/screens/RecordLoader';
import { useDeletion } from '@/hooks/data/useDeletion';
import { useSaveAndClose } from '@/hooks/data/useSaveAndClose';
import { useServices } from '@/hooks/runtime/useRuntime';
import { getText } from '@/i18n/getText';
import { createChange } from '@/lib/db/records';
import { WATER_RANGE_ML } from '@/lib/domain/nutrition/amounts';
import type { ScreenProps } from '@/types/navigation/root';
import type { WaterEntry } from '@/types/records';

export function WaterFormScreen({ route }: ScreenProps<'WaterForm'>): ReactElement {
  return (
    <RecordLoader type="water_entry" id={route.params.entryId}>
      {(entry) => <WaterForm entry={entry} />}
    </RecordLoader>
  );
}

function WaterForm({ entry }: { entry: WaterEntry }): ReactElement {
  const { clock } = useServices();
  const name = getText('nutrition.water.title');
  const saveAndClose = useSaveAndClose();
  const deletion = useDeletion('water_entry', { id: entry.id, name });
  const form = useForm({
    resolver: zodResolver(
      z.object({ ml: createWaterSchema(WATER_RANGE_ML), time: createTimeSchema(entry, clock) }),
    ),
    defaultValues: { ml: String(entry.ml), time: new Date(entry.consumedAt) },
  });
  return (
    <FormScreen
      form={form}
      title={getText('nutrition.water.editTitle')}
      deletion={deletion}
      onSubmit={({ ml, time }) =>
        saveAndClose(
          [createChange('water_entry', { ...entry, ...time, ml })],
          getText('nutrition.entry.updated', { name }),
        )
      }
    >
      <Card>
        <FormNumberField
          name="ml"
          label={getText('nutrition.entry.amount')}
          unit={getText('nutrition.units.ml')}
          inputMode="numeric"
        />
        <TimeField />
      </Card>
    </FormScreen>
  );
}
