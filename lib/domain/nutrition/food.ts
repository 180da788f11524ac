import type { CustomFood, FoodEntry } from '@/types/records';
import { type Macros, mapMacros, scaleMacros } from './macros';

const SERVING_LABEL = 'serving';

export interface Serving {
  label: string;
  /** The serving as a multiple of the food's basis. */
  factor: number;
}

export interface Food {
  /** Null for a food that exists only as an entry or an ingredient. */
  id: string | null;
  name: string;
  aliases: string[];
  barcode: string | null;
  /** The macros of `basisG` grams. */
  basis: Macros;
  /** Null when the weight is unknown. The food is then measured in servings only. */
  basisG: number | null;
  /** The first is the default. */
  servings: Serving[];
}

/** A count of the serving `servingLabel`, or grams when that is null. */
export interface FoodQuantity {
  amount: number;
  servingLabel: string | null;
}

/** A quantity of a food with its macros. */
export type MeasuredFood = Macros &
  Pick<FoodEntry, 'name' | 'foodId' | 'quantityG' | 'servingLabel' | 'servingCount'>;

export function getDefaultQuantity({ servings: [serving], basisG }: Food): FoodQuantity {
  return serving
    ? { amount: 1, servingLabel: serving.label }
    : { amount: basisG ?? 0, servingLabel: null };
}

/** Returns `quantity` as a multiple of the food's basis. */
function getQuantityFactor(food: Food, { amount, servingLabel }: FoodQuantity): number {
  if (servingLabel === null && food.basisG) return amount / food.basisG;
  const serving = food.servings.find(({ label }) => label === servingLabel);
  if (!serving) throw new Error(`food id=${food.id} has no unit servingLabel=${servingLabel}`);
  return amount * serving.factor;
}

export function measureFood(
  food: Food,
  quantity: FoodQuantity = getDefaultQuantity(food),
): MeasuredFood {
  const factor = getQuantityFactor(food, quantity);
  const isWeighed = quantity.servingLabel === null;
  return {
    ...scaleMacros(food.basis, factor),
    name: food.name,
    foodId: food.id,
    quantityG: isWeighed ? quantity.amount : food.basisG && food.basisG * factor,
    servingLabel: quantity.servingLabel,
    servingCount: isWeighed ? null : quantity.amount,
  };
}

/** Returns a food with no quantity: a manual entry or a scanned meal. */
export function describeMeal(name: string, macros: Macros): MeasuredFood {
  return {
    ...mapMacros((field) => macros[field]),
    name,
    foodId: null,
    quantityG: null,
    servingLabel: null,
    servingCount: null,
  };
}

export function getMeasuredQuantity(measured: MeasuredFood): FoodQuantity {
  const { servingLabel, servingCount, quantityG } = measured;
  if (servingLabel && servingCount) return { amount: servingCount, servingLabel };
  if (quantityG) return { amount: quantityG, servingLabel: null };
  return { amount: 1, servingLabel: SERVING_LABEL };
}

/** The inverse of measureFood. It keeps the macros that were copied at the time. */
export function convertMeasuredFood(measured: MeasuredFood): Food {
  const { amount, servingLabel } = getMeasuredQuantity(measured);
  return {
    id: measured.foodId,
    name: measured.name,
    aliases: [],
    barcode: null,
    basis: mapMacros((field) => measured[field]),
    basisG: measured.quantityG || null,
    servings: servingLabel === null ? [] : [{ label: servingLabel, factor: 1 / amount }],
  };
}

export function convertCustomFood(customFood: CustomFood): Food {
  const { id, name, barcode, servingG, ...basis } = customFood;
  const servings = [{ label: SERVING_LABEL, factor: 1 }];
  return { id, name, aliases: [], barcode, basis, basisG: servingG || null, servings };
}
