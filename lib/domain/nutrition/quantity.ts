import { type Food, type FoodQuantity, measureFood } from './food';

const STEP_G = 10;

/** Lists null for grams when the food has a weight, then the serving labels. */
export function listQuantityUnits(food: Food): (string | null)[] {
  const labels = food.servings.map(({ label }) => label);
  return food.basisG ? [null, ...labels] : labels;
}

/** A change to grams keeps the weight. A change to another serving starts at one. */
export function changeQuantityUnit(
  food: Food,
  quantity: FoodQuantity,
  servingLabel: string | null,
): FoodQuantity {
  if (servingLabel === quantity.servingLabel) return quantity;
  if (servingLabel !== null) return { amount: 1, servingLabel };
  return { amount: measureFood(food, quantity).quantityG ?? 0, servingLabel };
}

/** Moves to the next whole serving or 10 g. The lowest result is half a step. */
export function stepQuantity(
  { amount, servingLabel }: FoodQuantity,
  direction: 1 | -1,
): FoodQuantity {
  const step = servingLabel === null ? STEP_G : 1;
  const stepCount = direction > 0 ? Math.floor(amount / step) + 1 : Math.ceil(amount / step) - 1;
  return { amount: Math.max(0.5, stepCount) * step, servingLabel };
}
