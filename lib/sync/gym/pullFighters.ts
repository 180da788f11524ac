import { type Api, readBody } from '@/lib/api/client';
import { writeCache } from '@/lib/db/gym/cache';
import type { FighterRecords } from '@/types/gym';
import type { ApiSchemas, RecordOf, Session } from '@/types/records';
import type { GymSyncContext } from './context';

type FighterRecord = ApiSchemas['FighterRecord'];

export interface FighterPath {
  gymId: string;
  fighterId: string;
}

export interface SessionPage {
  sessions: Session[];
  hasMore: boolean;
}

export async function pullSquad(
  { api, database, clock }: GymSyncContext,
  gymId: string,
): Promise<void> {
  const { fighters } = await readBody(
    api.GET('/gyms/{gymId}/squad', { params: { path: { gymId } } }),
  );
  const squad = fighters.map((fighter) => ({
    ...fighter,
    camps: selectRecords(fighter.camps, 'camp'),
  }));
  await database.write((db) => writeCache(db, 'squad', gymId, squad, clock.now()));
}

export async function pullFighter(
  { api, database, clock }: GymSyncContext,
  path: FighterPath,
): Promise<void> {
  const summary = await readBody(
    api.GET('/gyms/{gymId}/fighters/{fighterId}', { params: { path } }),
  );
  await database.write((db) =>
    writeCache(db, 'fighter', path.fighterId, groupRecords(summary), clock.now()),
  );
}

export async function pullNotes(
  { api, database, clock }: GymSyncContext,
  path: FighterPath,
): Promise<void> {
  const { notes } = await readBody(
    api.GET('/gyms/{gymId}/fighters/{fighterId}/notes', { params: { path } }),
  );
  await database.write((db) => writeCache(db, 'notes', path.fighterId, notes, clock.now()));
}

/** Older sessions are not cached. */
export async function fetchSessionsBefore(
  api: Api,
  path: FighterPath,
  { id, startAt }: Session,
): Promise<SessionPage> {
  const params = { path, query: { beforeId: id, beforeStartAt: startAt } };
  const { records, hasMore } = await readBody(
    api.GET('/gyms/{gymId}/fighters/{fighterId}/sessions', { params }),
  );
  return { sessions: selectRecords(records, 'session'), hasMore };
}

function groupRecords({
  records,
  hasMoreSessions,
  canReadNutrition,
}: ApiSchemas['FighterSummary']): FighterRecords {
  const nutrition = {
    foodEntries: selectRecords(records, 'food_entry'),
    waterEntries: selectRecords(records, 'water_entry'),
    targets: selectRecords(records, 'nutrition_target'),
  };
  return {
    sessions: selectRecords(records, 'session'),
    hasMoreSessions,
    weighIns: selectRecords(records, 'weigh_in'),
    camps: selectRecords(records, 'camp'),
    readinessDays: selectRecords(records, 'readiness'),
    nutrition: canReadNutrition ? nutrition : null,
  };
}

function selectRecords<Type extends FighterRecord['type']>(
  records: FighterRecord[],
  type: Type,
): RecordOf<Type>[] {
  return records
    .filter((record) => record.type === type)
    .map(({ id, data }) => ({ ...data, id }) as RecordOf<Type>);
}
