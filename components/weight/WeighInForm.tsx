import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import * as z from 'zod';

import { ChipGroup } from '@/components/ui/controls/ChipGroup';
import { createWeightSchema } from '@/components/ui/fields/fieldSchemas';
import { FormDateField } from '@/components/ui/fields/FormFields';
import { FormWeightField } from '@/components/ui/fields/FormWeightField';
import { Card } from '@/components/ui/layout/Card';
import { FormScreen } from '@/components/ui/screens/FormScreen';
import { TEXT_STYLES } from '@/constants/typography';
import { useProfile } from '@/hooks/account/useProfile';
import { useDeletion } from '@/hooks/data/useDeletion';
import { useSaveAndClose } from '@/hooks/data/useSaveAndClose';
import { useServices } from '@/hooks/runtime/useRuntime';
import { useInitialSelection } from '@/hooks/ui/useInitialSelection';
import { formatDate } from '@/i18n/format';
import { getText } from '@/i18n/getText';
import { getEditedLocalDate, toInstant, toLocalDate } from '@/lib/domain/common/dates';
import {
  formatQuantity,
  formatWeight,
  getWeightQuantity,
  WEIGHT_UNITS,
} from '@/lib/domain/common/weight';
import type { WeighIn, WeightUnit } from '@/types/records';
import { createChange } from '@/lib/db/records';

import { getChangeQuantity } from './weightText';

interface WeighInFormProps {
  /** The weigh-in to edit. */
  original?: WeighIn;
  /** Prefills a new weigh-in. */
  previous?: WeighIn | null;
}

export function WeighInForm({ original, previous }: WeighInFormProps): ReactElement {
  const { clock, createId } = useServices();
  const saveAndClose = useSaveAndClose();
  const [unit, setUnit] = useState(useProfile().weightUnit);
  const [{ id, measuredAt, localDate }] = useState(
    () =>
      original ?? {
        id: createId(),
        measuredAt: toInstant(clock.now()),
        localDate: toLocalDate(clock.now()),
      },
  );
  // The unrounded weight behind the field's text.
  const [exactKg, setExactKg] = useState((original ?? previous)?.kg);
  const deletion = useDeletion(
    'weigh_in',
    { id, name: getText('camp.weighIn.title') },
    getText('camp.weighIn.delete'),
  );

  const weightSchema = createWeightSchema(unit, exactKg);
  const timeSchema = z
    .date()
    .refine(
      (time) => time.getTime() <= Math.max(clock.now(), Date.parse(measuredAt)),
      getText('camp.weighIn.future'),
    );
  const form = useForm({
    resolver: zodResolver(z.object({ kg: weightSchema, time: timeSchema })),
    defaultValues: {
      kg: exactKg === undefined ? '' : getWeightQuantity(exactKg, unit).value,
      time: new Date(measuredAt),
    },
  });
  const weightText = useWatch({ control: form.control, name: 'kg' });
  const typedKg = weightSchema.safeParse(weightText).data;
  const selectionProps = useInitialSelection(weightText);

  function changeUnit(newUnit: WeightUnit): void {
    setUnit(newUnit);
    setExactKg(typedKg);
    if (typedKg !== undefined) form.setValue('kg', getWeightQuantity(typedKg, newUnit).value);
  }

  function saveWeighIn({ kg, time }: { kg: number; time: Date }): Promise<void> {
    const weighIn = {
      id,
      kg,
      measuredAt: toInstant(time),
      localDate: getEditedLocalDate({ instant: measuredAt, localDate }, time),
    };
    return saveAndClose(
      [createChange('weigh_in', weighIn)],
      getText('camp.weighIn.saved', { weight: formatWeight(kg, unit) }),
    );
  }

  return (
    <FormScreen
      form={form}
      title={getText(original ? 'camp.weighIn.edit' : 'camp.weighIn.title')}
      deletion={original && deletion}
      onSubmit={saveWeighIn}
    >
      <Card>
        <FormWeightField
          name="kg"
          label={getText('camp.weight.title')}
          hint={previous ? describeChange(previous, typedKg, unit) : undefined}
          unit={unit}
          {...(!original && { autoFocus: true, ...selectionProps })}
          style={styles.input}
        />
        <ChipGroup
          label={getText('account.settings.weightUnit')}
          layout="fill"
          options={WEIGHT_UNITS}
          getLabel={String}
          value={unit}
          onChange={changeUnit}
        />
      </Card>
      <Card>
        <FormDateField
          name="time"
          label={getText('camp.weighIn.time')}
          hint={getText('camp.weighIn.timeHint')}
          hasTime
        />
      </Card>
    </FormScreen>
  );
}

function describeChange(previous: WeighIn, typedKg: number | undefined, unit: WeightUnit): string {
  const changeKg = (typedKg ?? previous.kg) - previous.kg;
  return getText(changeKg === 0 ? 'camp.weighIn.previous' : 'camp.weighIn.change', {
    change: formatQuantity(getChangeQuantity(changeKg, unit)),
    weight: formatWeight(previous.kg, unit),
    date: formatDate(previous.localDate),
  });
}

const styles = StyleSheet.create({
  // iOS misaligns a single-line input that has a line height.
  input: { ...TEXT_STYLES.metricLarge, lineHeight: undefined, textAlign: 'center' },
});
