import type { Food, Serving } from '@/lib/domain/nutrition/food';
import { type Macros, mapMacros } from '@/lib/domain/nutrition/macros';

const BASIS_AMOUNT = 100;

/** The macros are per 100 g, or per 100 of `unit`. `servings` maps a label to its size. */
interface FoodRow extends Macros {
  id: string;
  name: string;
  aliases?: string[];
  brand?: string;
  barcode?: string;
  unit?: 'g' | 'ml';
  servings: Record<string, number>;
}

/** Metro evaluates a module at its first `require`, so the tables cost nothing at launch. */
export function loadFoodTable(): Food[] {
  const rows: FoodRow[] = [...require('@/data/foods.json'), ...require('@/data/products.json')];
  return rows.map((row) => ({
    id: row.id,
    name: row.brand ? `${row.brand} ${row.name}` : row.name,
    aliases: row.aliases ?? [],
    barcode: row.barcode ?? null,
    basis: mapMacros((field) => row[field]),
    basisG: row.unit === 'ml' ? null : BASIS_AMOUNT,
    servings: listServings(row),
  }));
}

/** USDA gives no density for a drink, so its servings are labelled with their volume. */
function listServings({ servings, unit }: FoodRow): Serving[] {
  const sizes =
    unit === 'ml'
      ? [...Object.values(servings), BASIS_AMOUNT].map(
          (ml) => [`${Math.round(ml)} ml`, ml] as const,
        )
      : Object.entries(servings);
  return sizes.map(([label, size]) => ({ label, factor: size / BASIS_AMOUNT }));
}
