import { and, desc, eq, isNotNull, lt, lte } from 'drizzle-orm';
import type { Session } from '@/types/records';
import type { QueryBuilder } from '../database';
import { sessions } from '../schema/sessions';

/** Returns the latest earlier session of the same type that has heart rate. */
export async function findPreviousSession(
  db: QueryBuilder,
  { type, localDate, startAt }: Pick<Session, 'type' | 'localDate' | 'startAt'>,
): Promise<Session | null> {
  const [session] = await db
    .select()
    .from(sessions)
    .where(
      and(
        eq(sessions.type, type),
        lte(sessions.localDate, localDate),
        lt(sessions.startAt, startAt),
        isNotNull(sessions.avgHr),
      ),
    )
    .orderBy(desc(sessions.localDate), desc(sessions.startAt))
    .limit(1);
  return session ?? null;
}
