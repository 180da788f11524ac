import { index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { BatchRecipe, FoodEntry } from '@/types/records';

const macroColumns = {
  proteinG: real().notNull(),
  carbG: real().notNull(),
  fatG: real().notNull(),
};

export const foodEntries = sqliteTable(
  'food_entries',
  {
    id: text().primaryKey(),
    consumedAt: text().notNull(),
    localDate: text().notNull(),
    name: text().notNull(),
    kcal: real().notNull(),
    ...macroColumns,
    source: text().$type<FoodEntry['source']>().notNull(),
    portionOfId: text(),
    foodId: text(),
    quantityG: real(),
    servingLabel: text(),
    servingCount: real(),
  },
  (table) => [
    index('food_entries_by_date').on(table.localDate, table.consumedAt, table.id),
    index('food_entries_by_batch').on(table.portionOfId),
  ],
);

export const customFoods = sqliteTable('custom_foods', {
  id: text().primaryKey(),
  name: text().notNull(),
  kcal: real().notNull(),
  ...macroColumns,
  servingG: real(),
  barcode: text(),
});

export const batchRecipes = sqliteTable(
  'batch_recipes',
  {
    id: text().primaryKey(),
    name: text().notNull(),
    cookedAt: text().notNull(),
    totalKcal: real().notNull(),
    ...macroColumns,
    portionCount: integer().notNull(),
    ingredients: text({ mode: 'json' }).$type<BatchRecipe['ingredients']>().notNull(),
  },
  (table) => [index('batch_recipes_by_date').on(table.cookedAt)],
);

export const waterEntries = sqliteTable(
  'water_entries',
  {
    id: text().primaryKey(),
    consumedAt: text().notNull(),
    localDate: text().notNull(),
    ml: integer().notNull(),
  },
  (table) => [index('water_entries_by_date').on(table.localDate, table.consumedAt)],
);

export const nutritionTargets = sqliteTable('nutrition_targets', {
  id: text().primaryKey(),
  kcal: real().notNull(),
  ...macroColumns,
  waterMl: integer().notNull(),
});
