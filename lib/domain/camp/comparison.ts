import type { Camp, Readiness, Session, WeighIn } from '@/types/records';

import type { LocalDate } from '../common/dates';
import { getSessionLoad } from '../session/session';
import { toEpochDay } from '../weight/weightTrend';
import { sumBy } from '../common/numbers';

const READINESS_WINDOW_DAYS = 7;

export type ComparisonMetric = 'weight' | 'load' | 'sparring' | 'roadwork' | 'readiness';

/** The records between a camp's start and its fight, oldest first. */
export interface CampRecords {
  weighIns: WeighIn[];
  sessions: Session[];
  readinessDays: Readiness[];
}

/** `x` is the offset from the fight date in days, so it is 0 or negative. */
export interface SeriesPoint {
  x: number;
  y: number;
}

export type CampSeries = Record<ComparisonMetric, SeriesPoint[]>;

/** Returns the `x` that `camp` has reached. */
export function getCurrentOffset(camp: Camp, today: LocalDate): number {
  return Math.min(0, getOffset(camp, today));
}

/** Load, sparring rounds and roadwork metres are running totals. Weight stops at the weigh-in. */
export function buildCampSeries(
  camp: Camp,
  { weighIns, sessions, readinessDays }: CampRecords,
  today: LocalDate,
): CampSeries {
  function accumulateSessions(getValue: (session: Session) => number | null): SeriesPoint[] {
    const totalByOffset = new Map<number, number>();
    for (const session of sessions) {
      const offset = getOffset(camp, session.localDate);
      totalByOffset.set(offset, (totalByOffset.get(offset) ?? 0) + (getValue(session) ?? 0));
    }
    const points: SeriesPoint[] = [];
    for (let x = getOffset(camp, camp.startDate); x <= getCurrentOffset(camp, today); x++)
      points.push({ x, y: (points.at(-1)?.y ?? 0) + (totalByOffset.get(x) ?? 0) });
    return points;
  }

  const lastKgByOffset = new Map(
    weighIns
      .filter(({ localDate }) => localDate <= camp.weighInDate)
      .map(({ localDate, kg }) => [getOffset(camp, localDate), kg]),
  );
  const scores = readinessDays.flatMap(({ localDate, score }) =>
    score === null ? [] : { x: getOffset(camp, localDate), y: score },
  );
  return {
    weight: [...lastKgByOffset].map(([x, y]) => ({ x, y })),
    load: accumulateSessions(getSessionLoad),
    sparring: accumulateSessions(({ type, rounds }) => (type === 'sparring' ? rounds.length : 0)),
    roadwork: accumulateSessions(({ type, distanceM }) => (type === 'roadwork' ? distanceM : 0)),
    readiness: calculateRollingMeans(scores, READINESS_WINDOW_DAYS),
  };
}

/** Returns the latest value at or before `offset`, or null before the series starts. */
export function findValueAt(points: readonly SeriesPoint[], offset: number): number | null {
  return points.filter(({ x }) => x <= offset).at(-1)?.y ?? null;
}

function calculateRollingMeans(points: SeriesPoint[], windowDays: number): SeriesPoint[] {
  return points.map(({ x }) => {
    const window = points.filter((point) => point.x <= x && point.x > x - windowDays);
    return { x, y: sumBy(window, ({ y }) => y) / window.length };
  });
}

function getOffset(camp: Camp, localDate: LocalDate): number {
  return toEpochDay(localDate) - toEpochDay(camp.fightDate);
}
