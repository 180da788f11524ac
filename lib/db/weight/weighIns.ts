import { between, desc, lte } from 'drizzle-orm';

import type { LocalDate } from '@/lib/domain/common/dates';
import type { WeighIn } from '@/types/records';

import type { QueryBuilder } from '../database';
import type { DateRange } from '../history/timeline';
import { weighIns } from '../schema/camp';

/** Lists oldest first. Without `range`, it lists every weigh-in. */
export function listWeighIns(db: QueryBuilder, range?: DateRange): Promise<WeighIn[]> {
  return db
    .select()
    .from(weighIns)
    .where(range && between(weighIns.localDate, range.startDate, range.endDate))
    .orderBy(weighIns.localDate, weighIns.measuredAt);
}

export async function findLatestWeighIn(
  db: QueryBuilder,
  maxDate?: LocalDate,
): Promise<WeighIn | null> {
  const [weighIn] = await db
    .select()
    .from(weighIns)
    .where(maxDate === undefined ? undefined : lte(weighIns.localDate, maxDate))
    .orderBy(desc(weighIns.localDate), desc(weighIns.measuredAt))
    .limit(1);
  return weighIn ?? null;
}
