import {
  deleteAutoSession,
  listAutoSessions,
  writeAutoSession,
} from '@/lib/db/heart-rate/autoSessions';
import { writeSample } from '@/lib/db/heart-rate/samples';
import { createWriteBatcher } from '@/lib/db/heart-rate/writeBatcher';
import { findRecord } from '@/lib/db/recordTables';
import { profiles } from '@/lib/db/schema/profile';
import {
  applyReading,
  type AutoSession,
  closeAutoSession,
  type CoolDown,
  createAutoSession,
  getThresholdBpm,
  hasAutoSessionExpired,
  isAutoSessionOpen,
} from '@/lib/domain/heart-rate/autoSession';
import type { HeartRateSample } from '@/lib/domain/heart-rate/series';
import { logError } from '@/lib/logError';
import type { UserContext } from '../userContext';
import type { StrapReading } from './strapStore';

const EXPIRY_CHECK_INTERVAL_MS = 5000;

interface AutoSessionDetector {
  processReading(reading: StrapReading): void;
  /** Ends the open session at its last reading. */
  closeSession(): void;
  /** Also ends the open session. */
  startCoolDown(): void;
}

/** Applies the auto-timing rule to readings and stores each step. It continues a session that an earlier process left open. */
export async function createAutoSessionDetector({
  userId,
  database,
  services: { clock, createId },
  addCleanup,
}: UserContext): Promise<AutoSessionDetector> {
  const queueWrite = createWriteBatcher(database);
  let openSession: AutoSession | null = null;
  let coolDown: CoolDown | null = null;
  let maxHr: number | undefined;

  async function loadMaxHr(): Promise<void> {
    maxHr = (await database.read((db) => findRecord(db, 'profile', userId)))?.maxHr;
  }

  function storeSession(session: AutoSession, sample?: HeartRateSample): void {
    openSession = isAutoSessionOpen(session) ? session : null;
    queueWrite(async (db) => {
      if (session.status === 'discarded') return deleteAutoSession(db, session.id);
      await writeAutoSession(db, session);
      if (sample) await writeSample(db, session.id, sample);
    });
  }

  function closeSession(): void {
    if (openSession) storeSession(closeAutoSession(openSession));
  }

  function startCoolDown(): void {
    closeSession();
    coolDown = { startMs: clock.now(), minBpm: Infinity };
  }

  function closeExpiredSession(): void {
    if (openSession && hasAutoSessionExpired(openSession, clock.now())) closeSession();
  }

  function processReading({ bpm, receivedAtMs }: StrapReading): void {
    closeExpiredSession();
    if (openSession?.status === 'recording') coolDown = null;
    if (coolDown) coolDown.minBpm = Math.min(coolDown.minBpm, bpm);
    const isHigh = maxHr !== undefined && bpm > getThresholdBpm(maxHr, coolDown, receivedAtMs);
    if (!openSession && !isHigh) return;
    const session = openSession ?? createAutoSession(createId(), receivedAtMs);
    const offsetSec = Math.floor((receivedAtMs - session.startMs) / 1000);
    storeSession(applyReading(session, isHigh, receivedAtMs), { offsetSec, bpm });
  }

  await loadMaxHr();
  for (const session of await database.read((db) =>
    listAutoSessions(db, ['candidate', 'recording']),
  )) {
    closeSession();
    openSession = session;
  }
  closeExpiredSession();

  const expiryInterval = setInterval(closeExpiredSession, EXPIRY_CHECK_INTERVAL_MS);
  addCleanup(() => clearInterval(expiryInterval));
  addCleanup(
    database.subscribeToCommits((wasWritten) => {
      if (wasWritten(profiles)) loadMaxHr().catch(logError);
    }),
  );
  return { processReading, closeSession, startCoolDown };
}
