import { parseISO } from 'date-fns/parseISO';

import { type LocalKey, readLocalValue, writeLocalValue } from '@/lib/db/localValues';
import { listDeletedDates, writeReadinessEntries } from '@/lib/db/readiness/readinessDays';
import { addLocalDays, type LocalDate, toLocalDate } from '@/lib/domain/common/dates';
import { summarizeHealthSamples } from '@/lib/domain/readiness/healthSamples';
import { BASELINE_DAYS, type Measurement, MEASUREMENTS } from '@/lib/domain/readiness/score';

import type { UserContext } from '../userContext';

/** A watch can deliver its samples late, so each import repeats this many earlier days. */
const OVERLAP_DAYS = 2;

/** Null while disconnected. `importedDate` is null until the first import. */
const HEALTH_CONNECTION: LocalKey<{ importedDate: LocalDate | null } | null> = {
  name: 'healthConnection',
  defaultValue: null,
};

export type HealthStatus =
  | { state: 'unavailable' | 'disconnected' | 'denied' }
  | { state: 'connected'; foundMeasurements: Measurement[] };

/** Asks for access, and makes the next import read the whole baseline. */
export async function connectHealthStore({ database, services }: UserContext): Promise<void> {
  await services.healthStore.requestAccess();
  await database.write((db) => writeLocalValue(db, HEALTH_CONNECTION, { importedDate: null }));
}

/** Keeps what was imported. */
export function disconnectHealthStore({ database }: UserContext): Promise<void> {
  return database.write((db) => writeLocalValue(db, HEALTH_CONNECTION, null));
}

/** Imports the samples since the last import, if the user has connected the health store. */
export async function importHealthData(context: UserContext): Promise<HealthStatus> {
  const access = await context.services.healthStore.getAccess();
  if (access === 'unavailable') return { state: 'unavailable' };
  const connection = await context.database.read((db) => readLocalValue(db, HEALTH_CONNECTION));
  if (!connection) return { state: 'disconnected' };
  if (access === 'denied') return { state: 'denied' };
  return {
    state: 'connected',
    foundMeasurements: await importSamples(context, connection.importedDate),
  };
}

async function importSamples(
  { database, services: { clock, healthStore } }: UserContext,
  importedDate: LocalDate | null,
): Promise<Measurement[]> {
  const nowMs = clock.now();
  const today = toLocalDate(nowMs);
  const isIncremental = importedDate !== null && importedDate <= today;
  const startDate = isIncremental
    ? addLocalDays(importedDate, -OVERLAP_DAYS)
    : addLocalDays(today, -BASELINE_DAYS);

  // The night that ends on startDate begins on the day before.
  const startMs = parseISO(addLocalDays(startDate, -1)).getTime();
  const samples = await healthStore.readSamples({ startMs, endMs: nowMs });
  const entries = summarizeHealthSamples(samples, healthStore.hrvMetric).filter(
    ({ localDate }) => localDate >= startDate && localDate <= today,
  );
  // A refusal on iOS looks like an empty store. Keeping importedDate lets a later grant catch up.
  if (entries.length === 0) return [];

  await database.write(async (db) => {
    const isStillConnected = (await readLocalValue(db, HEALTH_CONNECTION)) !== null;
    if (!isStillConnected) return;
    const deletedDates = importedDate === null ? [] : await listDeletedDates(db, startDate);
    const keptEntries = entries.filter(({ localDate }) => !deletedDates.includes(localDate));
    await writeReadinessEntries(db, keptEntries, nowMs);
    await writeLocalValue(db, HEALTH_CONNECTION, { importedDate: today });
  });
  return MEASUREMENTS.filter((name) => entries.some((entry) => entry[name] !== undefined));
}
