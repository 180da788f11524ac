import type { Round, Session } from '@/types/records';
import { sumBy } from '../common/numbers';
import { type BpmSeries, type SeriesRange, summarizeSeries } from './series';

export const RECOVERY_SEC = 60;

/** Returns each round with the range of its work in the session's series. */
export function listWorkRanges(rounds: readonly Round[]): (SeriesRange & { round: Round })[] {
  let nextStartSec = 0;
  return rounds.map((round) => {
    const startSec = nextStartSec;
    nextStartSec += round.workSec + round.restSec;
    return { round, startSec, endSec: startSec + round.workSec };
  });
}

/**
 * Returns `session` with the figures of `series` for the whole and for each round.
 * The series omits pauses, so a recovery that spans one of `pauseOffsetsSec` is unknown.
 */
export function addHeartRate(
  session: Session,
  series: BpmSeries,
  maxHr: number | null,
  pauseOffsetsSec: readonly number[] = [],
): Session {
  const rounds = listWorkRanges(session.rounds).map(({ round, startSec, endSec }) => {
    const hasFullRest =
      round.restSec >= RECOVERY_SEC &&
      !pauseOffsetsSec.some(
        (offsetSec) => offsetSec >= endSec && offsetSec < endSec + RECOVERY_SEC,
      );
    return {
      ...round,
      ...summarizeSeries(series.slice(startSec, endSec)),
      recoveryBpm: hasFullRest ? getRecoveryBpm(series, endSec) : null,
    };
  });
  return { ...session, ...summarizeSeries(series), maxHr, rounds };
}

/** Returns null when no round has a recovery. */
export function getAverageRecoveryBpm(rounds: readonly Round[]): number | null {
  const recoveries = rounds.flatMap(({ recoveryBpm }) => recoveryBpm ?? []);
  return recoveries.length === 0
    ? null
    : Math.round(sumBy(recoveries, (bpm) => bpm) / recoveries.length);
}

/** Returns the round of another session at the same index, unless it is a different station. */
export function findComparableRound(otherRounds: readonly Round[], round: Round): Round | null {
  const other = otherRounds[round.index];
  return other && (other.stationName ?? null) === (round.stationName ?? null) ? other : null;
}

function getRecoveryBpm(series: BpmSeries, bellSec: number): number | null {
  const bellBpm = series[bellSec];
  const laterBpm = series[bellSec + RECOVERY_SEC];
  return bellBpm && laterBpm ? bellBpm - laterBpm : null;
}
