import type { ReactElement } from 'react';
import * as z from 'zod';
import {
  createQuantitySchema,
  createTimeSchema,
  toQuantityInput,
} from '@/components/nutrition/forms/entrySchemas';
import { TimeField } from '@/components/nutrition/forms/FoodFields';
import { createWaterSchema } from '@/components/nutrition/forms/macroSchemas';
import { QuantityFields, QuantitySummary } from '@/components/nutrition/forms/QuantityFields';
import { createWeightSchema } from '@/components/ui/fields/fieldSchemas';
import { FormNumberField } from '@/components/ui/fields/FormFields';
import { FormWeightField } from '@/components/ui/fields/FormWeightField';
import { useProfile } from '@/hooks/account/useProfile';
import { useServices } from '@/hooks/runtime/useRuntime';
import { getText } from '@/i18n/getText';
import { getWeightQuantity } from '@/lib/domain/common/weight';
import { WATER_RANGE_ML } from '@/lib/domain/nutrition/amounts';
import { getMeasuredQuantity } from '@/lib/domain/nutrition/food';
import { type EditorProps, EditorSheet } from './EditorSheet';

export function FoodEditor({ item, onDone, onClose }: EditorProps<'food_entry'>): ReactElement {
  const { clock } = useServices();
  const { food, record } = item;
  return (
    <EditorSheet
      title={food.name}
      schema={z.object({
        quantity: createQuantitySchema(food),
        time: createTimeSchema(record, clock),
      })}
      defaultValues={{
        quantity: toQuantityInput(getMeasuredQuantity(record)),
        time: new Date(record.consumedAt),
      }}
      onSubmit={({ quantity, time }) =>
        onDone({ ...item, record: { ...record, ...quantity, ...time } })
      }
      onClose={onClose}
    >
      <QuantitySummary food={food} />
      <QuantityFields food={food} />
      <TimeField />
    </EditorSheet>
  );
}

export function WaterEditor({ item, onDone, onClose }: EditorProps<'water_entry'>): ReactElement {
  const { clock } = useServices();
  const { record } = item;
  return (
    <EditorSheet
      title={getText('nutrition.water.title')}
      schema={z.object({
        ml: createWaterSchema(WATER_RANGE_ML),
        time: createTimeSchema(record, clock),
      })}
      defaultValues={{ ml: String(record.ml), time: new Date(record.consumedAt) }}
      onSubmit={({ ml, time }) => onDone({ ...item, record: { ...record, ...time, ml } })}
      onClose={onClose}
    >
      <FormNumberField
        name="ml"
        label={getText('nutrition.entry.amount')}
        unit={getText('nutrition.units.ml')}
        inputMode="numeric"
      />
      <TimeField />
    </EditorSheet>
  );
}

export function WeighInEditor({ item, onDone, onClose }: EditorProps<'weigh_in'>): ReactElement {
  const { clock } = useServices();
  const { weightUnit } = useProfile();
  const { id, kg: originalKg, measuredAt, localDate } = item.record;
  return (
    <EditorSheet
      title={getText('speech.review.weighIn')}
      schema={z.object({
        kg: createWeightSchema(weightUnit, originalKg),
        time: createTimeSchema({ consumedAt: measuredAt, localDate }, clock),
      })}
      defaultValues={{
        kg: getWeightQuantity(originalKg, weightUnit).value,
        time: new Date(measuredAt),
      }}
      onSubmit={({ kg, time }) =>
        onDone({
          ...item,
          record: { id, kg, measuredAt: time.consumedAt, localDate: time.localDate },
        })
      }
      onClose={onClose}
    >
      <FormWeightField
        name="kg"
        label={getText('speech.review.sections.weight')}
        unit={weightUnit}
      />
      <TimeField />
    </EditorSheet>
  );
}
