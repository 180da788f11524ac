import { and, between, eq, gte, isNull } from 'drizzle-orm';
import { shallow } from 'zustand/vanilla/shallow';

import { addLocalDays, type LocalDate } from '@/lib/domain/common/dates';
import {
  applyEntry,
  getReadinessDay,
  type ReadinessEntry,
} from '@/lib/domain/readiness/readinessDay';
import { BASELINE_DAYS, calculateReadiness } from '@/lib/domain/readiness/score';
import type { Readiness, RecordChange } from '@/types/records';

import type { QueryBuilder } from '../database';
import type { DateRange } from '../history/timeline';
import { createChange, writeChanges } from '../records';
import { listRecordsById } from '../recordTables';
import { readinessDays } from '../schema/camp';
import { recordVersions } from '../schema/sync';

/** Lists oldest first. Without `range`, it lists every day. */
export function listReadinessDays(db: QueryBuilder, range?: DateRange): Promise<Readiness[]> {
  return db
    .select()
    .from(readinessDays)
    .where(range && between(readinessDays.id, range.startDate, range.endDate))
    .orderBy(readinessDays.id);
}

/** Lists the dates from `startDate` on whose record has a tombstone. */
export async function listDeletedDates(
  db: QueryBuilder,
  startDate: LocalDate,
): Promise<LocalDate[]> {
  const rows = await db
    .select({ id: recordVersions.id })
    .from(recordVersions)
    .leftJoin(readinessDays, eq(readinessDays.id, recordVersions.id))
    .where(
      and(
        eq(recordVersions.type, 'readiness'),
        gte(recordVersions.id, startDate),
        isNull(readinessDays.id),
      ),
    );
  return rows.map(({ id }) => id);
}

/** Merges each entry into its day. A day that stays the same is not written, so it does not sync. */
export async function writeReadinessEntries(
  db: QueryBuilder,
  entries: readonly ReadinessEntry[],
  nowMs: number,
): Promise<void> {
  const dates = entries.map(({ localDate }) => localDate);
  const storedDays = await listRecordsById(db, 'readiness', dates);
  const changes = entries.flatMap((entry) => {
    const day = getReadinessDay(storedDays, entry.localDate);
    const updatedDay = applyEntry(day, entry);
    return shallow(day, updatedDay) ? [] : createChange('readiness', updatedDay);
  });
  await writeReadinessChanges(db, changes, nowMs);
}

/** Also updates the scores that depend on `changes`. */
export async function writeReadinessChanges(
  db: QueryBuilder,
  changes: RecordChange[],
  nowMs: number,
): Promise<void> {
  await writeChanges(db, changes, nowMs);
  await updateDependentScores(
    db,
    changes.map(({ id }) => id),
    nowMs,
  );
}

/** Updates the scores of `changedDates`, and of the later days whose baseline holds them. */
export async function updateDependentScores(
  db: QueryBuilder,
  changedDates: readonly LocalDate[],
  nowMs: number,
): Promise<void> {
  const dates = [...changedDates].sort();
  const [startDate, lastDate] = [dates[0], dates.at(-1)];
  if (startDate === undefined || lastDate === undefined) return;
  await updateScores(db, { startDate, endDate: addLocalDays(lastDate, BASELINE_DAYS) }, nowMs);
}

/** Rewrites the stored scores that are out of date. Coaches see the stored score. */
export async function updateScores(
  db: QueryBuilder,
  { startDate, endDate }: DateRange,
  nowMs: number,
): Promise<void> {
  const days = await listReadinessDays(db, {
    startDate: addLocalDays(startDate, -BASELINE_DAYS),
    endDate,
  });
  const changes = days.flatMap((day, index) => {
    if (day.localDate < startDate) return [];
    const { score } = calculateReadiness(
      day,
      days.slice(Math.max(0, index - BASELINE_DAYS), index),
    );
    return score === day.score ? [] : createChange('readiness', { ...day, score });
  });
  await writeChanges(db, changes, nowMs);
}
