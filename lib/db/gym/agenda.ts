import { between } from 'drizzle-orm';
import { toLocalDate } from '@/lib/domain/common/dates';
import type { Range } from '@/lib/domain/common/numbers';
import { type AgendaEntry, listAgenda } from '@/lib/domain/gym/agenda';
import type { QueryBuilder } from '../database';
import { personalBookings } from '../schema/gym';
import { GYM_VIEW_TABLES, readOverview } from './views';

export const AGENDA_TABLES = [...GYM_VIEW_TABLES, personalBookings];

export async function readAgenda(
  db: QueryBuilder,
  userId: string,
  rangeMs: Range,
): Promise<AgendaEntry[]> {
  const overview = await readOverview(db, userId);
  const ownBookings = await db
    .select()
    .from(personalBookings)
    .where(between(personalBookings.localDate, toLocalDate(rangeMs.min), toLocalDate(rangeMs.max)));
  return listAgenda(overview?.current ?? null, ownBookings, rangeMs);
}
