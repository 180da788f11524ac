import { between, desc } from 'drizzle-orm';

import type { CampRecords } from '@/lib/domain/camp/comparison';
import type { Camp } from '@/types/records';

import type { QueryBuilder } from '../database';
import { listReadinessDays } from '../readiness/readinessDays';
import { camps } from '../schema/camp';
import { sessions } from '../schema/sessions';
import { listWeighIns } from '../weight/weighIns';

/** Lists the latest fight first. */
export function listCamps(db: QueryBuilder): Promise<Camp[]> {
  return db.select().from(camps).orderBy(desc(camps.fightDate));
}

export async function readCampRecords(
  db: QueryBuilder,
  { startDate, fightDate }: Camp,
): Promise<CampRecords> {
  const range = { startDate, endDate: fightDate };
  return {
    weighIns: await listWeighIns(db, range),
    sessions: await db
      .select()
      .from(sessions)
      .where(between(sessions.localDate, startDate, fightDate))
      .orderBy(sessions.localDate),
    readinessDays: await listReadinessDays(db, range),
  };
}
