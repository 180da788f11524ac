import { eq } from 'drizzle-orm';
import type { QueryBuilder } from './database';
import { localValues } from './schema/sync';

/** Identifies a JSON value that stays on this device. */
export interface LocalKey<T> {
  name: string;
  defaultValue: T;
}

export async function readLocalValue<T>(db: QueryBuilder, key: LocalKey<T>): Promise<T> {
  const [row] = await db.select().from(localValues).where(eq(localValues.name, key.name));
  return row ? (row.value as T) : key.defaultValue;
}

/** A null `value` deletes the row. */
export async function writeLocalValue<T>(
  db: QueryBuilder,
  { name }: LocalKey<T>,
  value: T,
): Promise<void> {
  if (value === null) {
    await db.delete(localValues).where(eq(localValues.name, name));
  } else {
    await db
      .insert(localValues)
      .values({ name, value })
      .onConflictDoUpdate({ target: localValues.name, set: { value } });
  }
}
