import { between, count, desc, sql } from 'drizzle-orm';
import type { Session } from '@/types/records';
import type { QueryBuilder } from '../database';
import { sessions } from '../schema/sessions';
import type { DateRange } from './timeline';

const RECENT_SCAN_LIMIT = 12;

export interface TrainingTotals {
  sessionCount: number;
  roundCount: number;
  durationSec: number;
  distanceM: number;
}

/** Returns the latest session of each recently trained type, newest first. */
export async function listRecentSessions(db: QueryBuilder): Promise<Session[]> {
  const rows = await db
    .select()
    .from(sessions)
    .orderBy(desc(sessions.localDate), desc(sessions.startAt))
    .limit(RECENT_SCAN_LIMIT);
  return rows.filter(
    (session, index) => rows.findIndex(({ type }) => type === session.type) === index,
  );
}

export async function getTrainingTotals(
  db: QueryBuilder,
  { startDate, endDate }: DateRange,
): Promise<TrainingTotals> {
  const [totals] = await db
    .select({
      sessionCount: count(),
      roundCount: sql<number>`total(json_array_length(${sessions.rounds}))`,
      durationSec: sql<number>`total(${sessions.durationSec})`,
      distanceM: sql<number>`total(${sessions.distanceM})`,
    })
    .from(sessions)
    .where(between(sessions.localDate, startDate, endDate));
  return totals as TrainingTotals;
}

/** `month` is YYYY-MM. */
export function listMonthSessions(
  db: QueryBuilder,
  month: string,
): Promise<Pick<Session, 'localDate' | 'type'>[]> {
  return db
    .select({ localDate: sessions.localDate, type: sessions.type })
    .from(sessions)
    .where(between(sessions.localDate, `${month}-01`, `${month}-31`))
    .orderBy(sessions.localDate, sessions.startAt);
}
