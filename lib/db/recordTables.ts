import { inArray } from 'drizzle-orm';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';
import type { RecordChange, RecordOf, RecordType } from '@/types/records';
import type { QueryBuilder } from './database';
import { camps, readinessDays, weighIns } from './schema/camp';
import { personalBookings } from './schema/gym';
import {
  batchRecipes,
  customFoods,
  foodEntries,
  nutritionTargets,
  waterEntries,
} from './schema/nutrition';
import { profiles } from './schema/profile';
import { intervalPlans, routes } from './schema/roadwork';
import { sessions } from './schema/sessions';
import { heartRateSeries, templates } from './schema/timer';

type RecordTable = SQLiteTable & { id: SQLiteColumn };

/** The table of each synced type. The compiler checks each row type against the API contract. */
export const RECORD_TABLES: Record<RecordType, RecordTable> = {
  profile: profiles,
  session: sessions,
  heart_rate_series: heartRateSeries,
  template: templates,
  route: routes,
  interval_plan: intervalPlans,
  food_entry: foodEntries,
  custom_food: customFoods,
  batch_recipe: batchRecipes,
  water_entry: waterEntries,
  nutrition_target: nutritionTargets,
  weigh_in: weighIns,
  camp: camps,
  readiness: readinessDays,
  personal_booking: personalBookings,
} satisfies { [T in RecordType]: { $inferSelect: RecordOf<T> } };

export function isRecordType(type: string): type is RecordType {
  return Object.hasOwn(RECORD_TABLES, type);
}

export function groupByType<T extends { type: RecordType }>(
  items: readonly T[],
): Map<RecordType, T[]> {
  const groups = new Map<RecordType, T[]>();
  for (const item of items) {
    const group = groups.get(item.type) ?? [];
    group.push(item);
    groups.set(item.type, group);
  }
  return groups;
}

export async function listRecordsById<T extends RecordType>(
  db: QueryBuilder,
  type: T,
  ids: string[],
): Promise<RecordOf<T>[]> {
  const table: RecordTable = RECORD_TABLES[type];
  return (await db.select().from(table).where(inArray(table.id, ids))) as RecordOf<T>[];
}

export async function findRecord<T extends RecordType>(
  db: QueryBuilder,
  type: T,
  id: string,
): Promise<RecordOf<T> | null> {
  const [record] = await listRecordsById(db, type, [id]);
  return record ?? null;
}

/** Replaces or deletes rows without changing their versions. The last change of an id wins. */
export async function replaceRows(
  db: QueryBuilder,
  changes: readonly RecordChange[],
): Promise<void> {
  for (const [type, group] of groupByType(changes)) {
    const table = RECORD_TABLES[type];
    const recordById = new Map(group.map(({ id, record }) => [id, record]));
    const rows = [...recordById.values()].filter((record) => record !== null);
    await db.delete(table).where(inArray(table.id, [...recordById.keys()]));
    if (rows.length > 0) await db.insert(table).values(rows);
  }
}
