import { and, eq, lt, notInArray, type SQL } from 'drizzle-orm';
import { listFighters } from '@/lib/domain/gym/members';
import type { FighterRecords, GymOverview, MessagePage, Note, SquadFighter } from '@/types/gym';
import type { QueryBuilder } from '../database';
import { gymCache } from '../schema/gym';

const CACHE_LIFETIME_MS = 7 * 24 * 60 * 60_000;

/** The cached value of each kind. The comment names its id. */
interface CacheValues {
  /** The user. */
  overview: GymOverview;
  /** The gym. */
  squad: SquadFighter[];
  /** The fighter. */
  fighter: FighterRecords;
  /** The fighter. */
  notes: Note[];
  /** The thread. */
  messages: MessagePage;
}

type CacheKind = keyof CacheValues;

export interface CacheEntry<T> {
  value: T;
  fetchedAtMs: number;
}

export async function readCacheEntry<Kind extends CacheKind>(
  db: QueryBuilder,
  kind: Kind,
  id: string,
): Promise<CacheEntry<CacheValues[Kind]> | null> {
  const [row] = await db.select().from(gymCache).where(buildKeyCondition(kind, id));
  return row ? { value: row.value as CacheValues[Kind], fetchedAtMs: row.fetchedAtMs } : null;
}

export async function readCache<Kind extends CacheKind>(
  db: QueryBuilder,
  kind: Kind,
  id: string,
): Promise<CacheValues[Kind] | null> {
  return (await readCacheEntry(db, kind, id))?.value ?? null;
}

export async function writeCache<Kind extends CacheKind>(
  db: QueryBuilder,
  kind: Kind,
  id: string,
  value: CacheValues[Kind],
  fetchedAtMs: number,
): Promise<void> {
  await db
    .insert(gymCache)
    .values({ kind, id, value, fetchedAtMs })
    .onConflictDoUpdate({ target: [gymCache.kind, gymCache.id], set: { value, fetchedAtMs } });
}

/** Changes an entry without extending its lifetime. Does nothing when it is absent. */
export async function updateCache<Kind extends CacheKind>(
  db: QueryBuilder,
  kind: Kind,
  id: string,
  update: (value: CacheValues[Kind]) => CacheValues[Kind],
): Promise<void> {
  const value = await readCache(db, kind, id);
  if (value)
    await db
      .update(gymCache)
      .set({ value: update(value) })
      .where(buildKeyCondition(kind, id));
}

export async function deleteExpiredEntries(db: QueryBuilder, nowMs: number): Promise<void> {
  await db.delete(gymCache).where(lt(gymCache.fetchedAtMs, nowMs - CACHE_LIFETIME_MS));
}

/** Deletes everything to which `overview` no longer gives access. */
export async function purgeCache(
  db: QueryBuilder,
  { current, threads }: GymOverview,
): Promise<void> {
  const staffGym = current?.membership.role === 'fighter' ? null : current;
  const fighterIds = listFighters(staffGym).map(({ userId }) => userId);
  const formerFighterIds = staffGym?.formerFighters.map(({ id }) => id) ?? [];
  const accessibleIdsByKind = {
    squad: staffGym ? [staffGym.gym.id] : [],
    fighter: fighterIds,
    notes: [...fighterIds, ...formerFighterIds],
    messages: threads.map(({ id }) => id),
  };
  for (const [kind, ids] of Object.entries(accessibleIdsByKind))
    await db.delete(gymCache).where(and(eq(gymCache.kind, kind), notInArray(gymCache.id, ids)));
  if (staffGym)
    await updateCache(db, 'squad', staffGym.gym.id, (squad) =>
      squad.filter(({ id }) => fighterIds.includes(id)),
    );
}

function buildKeyCondition(kind: CacheKind, id: string): SQL | undefined {
  return and(eq(gymCache.kind, kind), eq(gymCache.id, id));
}
