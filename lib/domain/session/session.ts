import type { Round, Session, SessionType } from '@/types/records';
import { toInstant, toLocalDate } from '../common/dates';
import { type Range, sumBy } from '../common/numbers';

export const SESSION_TYPES = [
  'sparring',
  'bag',
  'pads',
  'strength',
  'roadwork',
  'recovery',
  'circuit',
  'other',
] as const satisfies readonly SessionType[];

export const ROUND_SESSION_TYPES: readonly SessionType[] = [
  'sparring',
  'bag',
  'pads',
  'circuit',
  'other',
];

export const ROADWORK_MODES = ['run', 'walk', 'ride'] as const;

export const RPE_RANGE: Range = { min: 1, max: 10 };

const DEFAULT_DURATION_MIN: Record<SessionType, number> = {
  sparring: 30,
  bag: 30,
  pads: 30,
  strength: 45,
  roadwork: 30,
  recovery: 20,
  circuit: 30,
  other: 60,
};

/** Completes `fields` with defaults. Without `startAt`, the session ends at `nowMs`. */
export function buildSession(fields: Partial<Session> & { id: string }, nowMs: number): Session {
  const type = fields.type ?? 'other';
  const durationSec = fields.durationSec ?? DEFAULT_DURATION_MIN[type] * 60;
  const startAt = fields.startAt ?? toInstant(nowMs - durationSec * 1000);
  return {
    type,
    startAt,
    localDate: toLocalDate(Date.parse(startAt)),
    durationSec,
    rpe: null,
    notes: '',
    source: 'manual',
    rounds: [],
    sparringPartner: null,
    avgHr: null,
    peakHr: null,
    maxHr: null,
    templateId: null,
    mode: type === 'roadwork' ? 'run' : null,
    distanceM: null,
    intervals: null,
    ...fields,
  };
}

/** Returns a session with the same work as `original` that ends at `nowMs`, without its measurements. */
export function repeatSession(original: Session, id: string, nowMs: number): Session {
  const { type, durationSec, rpe, mode, distanceM } = original;
  const rounds = original.rounds.map(({ index, workSec, restSec, stationName }) => ({
    index,
    workSec,
    restSec,
    stationName,
  }));
  return buildSession({ id, type, durationSec, rpe, mode, distanceM, rounds }, nowMs);
}

export function getRoundsDurationSec(rounds: readonly Round[]): number {
  return sumBy(rounds, (round) => round.workSec + round.restSec);
}

/** Returns RPE × minutes, or null for an unrated session. */
export function getSessionLoad({ rpe, durationSec }: Session): number | null {
  return rpe === null ? null : Math.round((rpe * durationSec) / 60);
}
