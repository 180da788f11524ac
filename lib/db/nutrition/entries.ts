import { between, desc, eq, ne } from 'drizzle-orm';
import type { LocalDate } from '@/lib/domain/common/dates';
import type { FoodEntry, WaterEntry } from '@/types/records';
import type { QueryBuilder } from '../database';
import { foodEntries, waterEntries } from '../schema/nutrition';

const RECENT_ENTRY_COUNT = 400;

export function listFoodEntries(db: QueryBuilder, localDate: LocalDate): Promise<FoodEntry[]> {
  return db
    .select()
    .from(foodEntries)
    .where(eq(foodEntries.localDate, localDate))
    .orderBy(desc(foodEntries.consumedAt), desc(foodEntries.id));
}

/** Omits batch portions, which are logged from their batch. */
export function listRecentFoodEntries(db: QueryBuilder): Promise<FoodEntry[]> {
  return db
    .select()
    .from(foodEntries)
    .where(ne(foodEntries.source, 'batch'))
    .orderBy(desc(foodEntries.localDate), desc(foodEntries.consumedAt))
    .limit(RECENT_ENTRY_COUNT);
}

export async function listFoodDates(
  db: QueryBuilder,
  startDate: LocalDate,
  endDate: LocalDate,
): Promise<LocalDate[]> {
  const rows = await db
    .selectDistinct({ localDate: foodEntries.localDate })
    .from(foodEntries)
    .where(between(foodEntries.localDate, startDate, endDate));
  return rows.map((row) => row.localDate);
}

export function listWaterEntries(db: QueryBuilder, localDate: LocalDate): Promise<WaterEntry[]> {
  return db
    .select()
    .from(waterEntries)
    .where(eq(waterEntries.localDate, localDate))
    .orderBy(desc(waterEntries.consumedAt));
}
