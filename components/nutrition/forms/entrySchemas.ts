import * as z from 'zod';
import { getText } from '@/i18n/getText';
import {
  formatAmount,
  isWithinLimits,
  QUANTITY_RANGE_G,
  SERVING_COUNT_RANGE,
} from '@/lib/domain/nutrition/amounts';
import { type ConsumptionTime, editConsumptionTime } from '@/lib/domain/nutrition/entries';
import {
  type Food,
  type FoodQuantity,
  type MeasuredFood,
  measureFood,
} from '@/lib/domain/nutrition/food';
import type { Clock } from '@/types/services/core';
import { createAmountSchema } from './macroSchemas';

export interface QuantityInput extends Pick<FoodQuantity, 'servingLabel'> {
  amount: string;
}

export function toQuantityInput({ amount, servingLabel }: FoodQuantity): QuantityInput {
  return { amount: formatAmount(amount), servingLabel };
}

export function createQuantitySchema(food: Food): z.ZodType<MeasuredFood, QuantityInput> {
  return z.custom<QuantityInput>().transform(({ amount, servingLabel }, context) => {
    const range = servingLabel === null ? QUANTITY_RANGE_G : SERVING_COUNT_RANGE;
    const parsed = createAmountSchema(range).safeParse(amount);
    const measured = parsed.success && measureFood(food, { amount: parsed.data, servingLabel });
    if (measured && isWithinLimits(measured)) return measured;
    context.addIssue(parsed.error?.issues[0]?.message ?? getText('nutrition.entry.tooLarge'));
    return z.NEVER;
  });
}

export function createTimeSchema(
  original: ConsumptionTime,
  clock: Clock,
): z.ZodType<ConsumptionTime, Date> {
  return z
    .date()
    .refine(
      (date) => +date <= Math.max(clock.now(), Date.parse(original.consumedAt)),
      getText('nutrition.entry.future'),
    )
    .transform((date) => editConsumptionTime(original, date));
}
