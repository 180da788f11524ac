import type { Round, Session } from '@/types/records';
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

function getRecoveryBpm(series: BpmSeries, bellSec: number): number | null {
  const bellBpm = series[bellSec];
  const laterBpm = series[bellSec + RECOVERY_SEC];
  return bellBpm && laterBpm ? bellBpm - laterBpm : null;
}
