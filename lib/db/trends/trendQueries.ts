import { between, count, desc, isNotNull, min, type SQL, sql } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';
import type { LocalDate } from '@/lib/domain/common/dates';
import { fillWeeks, getPeriodStart, type TrendWeek } from '@/lib/domain/trends/trendWeeks';
import type { SessionType } from '@/types/records';
import type { QueryBuilder } from '../database';
import { getTrainingTotals, type TrainingTotals } from '../history/sessions';
import type { DateRange } from '../history/timeline';
import { readinessDays } from '../schema/camp';
import { sessions } from '../schema/sessions';

export const TREND_TABLES = [sessions, readinessDays];

export interface TypeTotal {
  type: SessionType;
  durationSec: number;
}

export interface Trends {
  range: DateRange;
  /** Starts no earlier than the week of the first record. */
  weeks: TrendWeek[];
  /** The period of the same length before `weeks`. Empty unless the log covers all of it. */
  previousWeeks: TrendWeek[];
  totals: TrainingTotals;
  typeTotals: TypeTotal[];
}

/** A null `weekCount` covers the whole log. */
export async function getTrends(
  db: QueryBuilder,
  endDate: LocalDate,
  weekCount: number | null,
): Promise<Trends> {
  const firstDate = await findFirstDate(db, endDate);
  const comparisonStart = weekCount === null ? firstDate : getPeriodStart(endDate, weekCount * 2);
  const allWeeks = await listTrendWeeks(db, {
    startDate: firstDate > comparisonStart ? firstDate : comparisonStart,
    endDate,
  });
  const weeks = weekCount === null ? allWeeks : allWeeks.slice(-weekCount);
  const range = { startDate: getPeriodStart(endDate, weeks.length), endDate };
  return {
    range,
    weeks,
    previousWeeks: allWeeks.length === weeks.length * 2 ? allWeeks.slice(0, weeks.length) : [],
    totals: await getTrainingTotals(db, range),
    typeTotals: await listTypeTotals(db, range),
  };
}

export async function listTrendWeeks(
  db: QueryBuilder,
  { startDate, endDate }: DateRange,
): Promise<TrendWeek[]> {
  const { type, mode, rpe, durationSec, distanceM, rounds, localDate } = sessions;
  const weekStart = selectWeekStart(localDate);
  const isMeasuredRun = sql`${mode} = 'run' and ${distanceM} > 0`;
  const sessionRows = await db
    .select({
      weekStart,
      load: sql<number>`total(round(${rpe} * ${durationSec} / 60.0))`,
      unratedCount: sql<number>`total(${rpe} is null)`,
      roundCount: sql<number>`total(json_array_length(${rounds}))`,
      sparringRoundCount: sql<number>`total(json_array_length(${rounds})) filter (where ${type} = 'sparring')`,
      distanceM: sql<number>`total(${distanceM})`,
      runSec: sql<number>`total(${durationSec}) filter (where ${isMeasuredRun})`,
      runDistanceM: sql<number>`total(${distanceM}) filter (where ${isMeasuredRun})`,
    })
    .from(sessions)
    .where(between(localDate, startDate, endDate))
    .groupBy(weekStart);

  const recoveryBpm = sql`json_extract(round_entry.value, '$.recoveryBpm')`;
  const recoveryRows = await db
    .select({
      weekStart,
      recoverySumBpm: sql<number>`total(${recoveryBpm})`,
      recoveryCount: count(recoveryBpm),
    })
    .from(sessions)
    .crossJoin(sql`json_each(${rounds}) as round_entry`)
    .where(between(localDate, startDate, endDate))
    .groupBy(weekStart);

  // A readiness record's id is its date, and is indexed.
  const readinessWeekStart = selectWeekStart(readinessDays.id);
  const readinessRows = await db
    .select({
      weekStart: readinessWeekStart,
      readinessSum: sql<number>`total(${readinessDays.score})`,
      readinessCount: count(readinessDays.score),
    })
    .from(readinessDays)
    .where(between(readinessDays.id, startDate, endDate))
    .groupBy(readinessWeekStart);

  return fillWeeks([...sessionRows, ...recoveryRows, ...readinessRows], startDate, endDate);
}

function listTypeTotals(db: QueryBuilder, { startDate, endDate }: DateRange): Promise<TypeTotal[]> {
  const durationSec = sql<number>`total(${sessions.durationSec})`;
  return db
    .select({ type: sessions.type, durationSec })
    .from(sessions)
    .where(between(sessions.localDate, startDate, endDate))
    .groupBy(sessions.type)
    .orderBy(desc(durationSec));
}

/** Returns the date of the first session or readiness score, or `endDate` when that is earlier. */
async function findFirstDate(db: QueryBuilder, endDate: LocalDate): Promise<LocalDate> {
  const rows = [
    ...(await db.select({ date: min(sessions.localDate) }).from(sessions)),
    ...(await db
      .select({ date: min(readinessDays.id) })
      .from(readinessDays)
      .where(isNotNull(readinessDays.score))),
  ];
  return rows.reduce((earliest, { date }) => (date && date < earliest ? date : earliest), endDate);
}

function selectWeekStart(dateColumn: SQLiteColumn): SQL<LocalDate> {
  return sql`date(${dateColumn}, '-6 days', 'weekday 1')`;
}
