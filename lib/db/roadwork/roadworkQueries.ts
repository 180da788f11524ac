import { and, between, count, desc, eq, sql } from 'drizzle-orm';
import type { IntervalPlan, Session } from '@/types/records';
import type { QueryBuilder } from '../database';
import type { DateRange } from '../history/timeline';
import { intervalPlans } from '../schema/roadwork';
import { sessions } from '../schema/sessions';

const RECENT_SESSION_COUNT = 4;

export interface RoadworkTotals {
  sessionCount: number;
  distanceM: number;
  durationSec: number;
}

export function listIntervalPlans(db: QueryBuilder): Promise<IntervalPlan[]> {
  return db
    .select()
    .from(intervalPlans)
    .orderBy(sql`${intervalPlans.name} collate nocase`, intervalPlans.id);
}

export function listRecentRoadwork(db: QueryBuilder): Promise<Session[]> {
  return db
    .select()
    .from(sessions)
    .where(eq(sessions.type, 'roadwork'))
    .orderBy(desc(sessions.localDate), desc(sessions.startAt))
    .limit(RECENT_SESSION_COUNT);
}

export async function getRoadworkTotals(
  db: QueryBuilder,
  range: DateRange,
): Promise<RoadworkTotals> {
  const [totals] = await db
    .select({
      sessionCount: count(),
      distanceM: sql<number>`total(${sessions.distanceM})`,
      durationSec: sql<number>`total(${sessions.durationSec})`,
    })
    .from(sessions)
    .where(
      and(
        eq(sessions.type, 'roadwork'),
        between(sessions.localDate, range.startDate, range.endDate),
      ),
    );
  return totals as RoadworkTotals;
}
