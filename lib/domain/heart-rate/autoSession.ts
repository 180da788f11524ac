import type { Session, SessionType } from '@/types/records';
import type { TimeInterval } from '@/types/services/timer';
import { getEditedLocalDate, type LocalDate, toInstant, toLocalDate } from '../common/dates';
import { MAX_SESSION_SEC } from '../common/limits';
import { buildSession } from '../session/session';
import { READING_TIMEOUT_SEC, STRAP_IDLE_TIMEOUT_MS } from './strapTiming';

const START_DURATION_MS = 2 * 60_000;
const END_DURATION_MS = 5 * 60_000;
const COOL_DOWN_DURATION_MS = 20 * 60_000;
const COOL_DOWN_RISE_BPM = 20;

/** A session that the strap timed. */
export interface AutoSession {
  id: string;
  /** A candidate has been high for less than START_DURATION_MS. A draft awaits confirmation. */
  status: 'candidate' | 'recording' | 'draft' | 'discarded';
  localDate: LocalDate;
  startMs: number;
  /** The time of the last reading, until the session ends. */
  endMs: number;
  /** The first of the current sequence of low readings. */
  lowSinceMs: number | null;
}

export interface AutoSessionConfirmation extends TimeInterval {
  type: SessionType;
}

/** The time after a session, in which the heart rate falls but can stay above half of the maximum. */
export interface CoolDown {
  startMs: number;
  minBpm: number;
}

/** Returns the bpm that a high reading exceeds. During `coolDown`, only a new rise is high. */
export function getThresholdBpm(maxHr: number, coolDown: CoolDown | null, nowMs: number): number {
  const isCoolingDown = coolDown && nowMs - coolDown.startMs < COOL_DOWN_DURATION_MS;
  return Math.max(maxHr / 2, isCoolingDown ? coolDown.minBpm + COOL_DOWN_RISE_BPM : 0);
}

export function isAutoSessionOpen({ status }: AutoSession): boolean {
  return status === 'candidate' || status === 'recording';
}

export function createAutoSession(id: string, nowMs: number): AutoSession {
  const localDate = toLocalDate(nowMs);
  return { id, status: 'candidate', localDate, startMs: nowMs, endMs: nowMs, lowSinceMs: null };
}

/** Ends an open session at its last reading. */
export function closeAutoSession(session: AutoSession): AutoSession {
  return { ...session, status: session.status === 'candidate' ? 'discarded' : 'draft' };
}

/** Returns true when a gap or the length limit has ended an open session by `nowMs`. */
export function hasAutoSessionExpired(session: AutoSession, nowMs: number): boolean {
  const gapMs = nowMs - session.endMs;
  if (session.status === 'candidate') return gapMs > READING_TIMEOUT_SEC * 1000;
  return gapMs >= STRAP_IDLE_TIMEOUT_MS || nowMs - session.startMs > MAX_SESSION_SEC * 1000;
}

/** Applies a reading to an open session that has not expired. */
export function applyReading(session: AutoSession, isHigh: boolean, nowMs: number): AutoSession {
  if (isHigh) {
    const status = nowMs - session.startMs >= START_DURATION_MS ? 'recording' : session.status;
    return { ...session, status, endMs: nowMs, lowSinceMs: null };
  }
  if (session.status === 'candidate') return closeAutoSession(session);
  const lowSinceMs = session.lowSinceMs ?? nowMs;
  return nowMs - lowSinceMs >= END_DURATION_MS
    ? closeAutoSession({ ...session, endMs: lowSinceMs })
    : { ...session, endMs: nowMs, lowSinceMs };
}

export function buildStrapSession(
  draft: AutoSession,
  { type, startMs, endMs }: AutoSessionConfirmation,
): Session {
  const original = { instant: toInstant(draft.startMs), localDate: draft.localDate };
  return buildSession(
    {
      id: draft.id,
      type,
      source: 'strap',
      startAt: toInstant(startMs),
      localDate: getEditedLocalDate(original, new Date(startMs)),
      durationSec: Math.min(MAX_SESSION_SEC, Math.round((endMs - startMs) / 1000)),
    },
    endMs,
  );
}
