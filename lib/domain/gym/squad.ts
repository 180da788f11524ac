import type { SquadFighter } from '@/types/gym';
import type { Camp } from '@/types/records';
import { getCampStatus, getDaysToFight, selectCurrentCamp } from '../camp/camp';
import { type MakeWeightSummary, summarizeMakeWeight } from '../camp/makeWeight';
import { countDaysBetween, type LocalDate, toLocalDate } from '../common/dates';
import { getReadinessBand } from '../readiness/score';
import { matchesName } from './members';

const MIN_INACTIVE_DAYS = 7;

/** From most to least urgent. */
const ALERTS = ['unsafe', 'behind', 'low_readiness', 'inactive', null] as const;

export const SQUAD_FILTERS = ['all', 'attention', 'inCamp', 'trainedToday'] as const;
export type SquadFilter = (typeof SQUAD_FILTERS)[number];

/** A fighter's figures on one date. */
export interface SquadEntry {
  fighter: SquadFighter;
  readinessScore: number | null;
  daysSinceSession: number | null;
  /** The active camp, or else the next planned one. */
  camp: Camp | null;
  isInCamp: boolean;
  daysToFight: number | null;
  makeWeight: MakeWeightSummary | null;
  /** The most urgent reason for the coach's attention. */
  alert: (typeof ALERTS)[number];
}

const PREDICATE_BY_FILTER: Record<SquadFilter, (entry: SquadEntry) => boolean> = {
  all: () => true,
  attention: (entry) => entry.alert !== null,
  inCamp: (entry) => entry.isInCamp,
  trainedToday: (entry) => entry.daysSinceSession === 0,
};

const nameCollator = new Intl.Collator('en');

/** Sorts by alert, then by name. */
export function rankSquad(fighters: SquadFighter[], today: LocalDate): SquadEntry[] {
  return fighters
    .map((fighter) => buildEntry(fighter, today))
    .sort(
      (first, second) =>
        ALERTS.indexOf(first.alert) - ALERTS.indexOf(second.alert) ||
        nameCollator.compare(first.fighter.name, second.fighter.name),
    );
}

export function filterSquad(
  entries: SquadEntry[],
  filter: SquadFilter,
  searchText?: string,
): SquadEntry[] {
  const filtered = entries.filter(PREDICATE_BY_FILTER[filter]);
  return searchText
    ? filtered.filter(({ fighter }) => matchesName(fighter.name, searchText))
    : filtered;
}

// A fighter in another time zone can already be on tomorrow's date, which counts as today.
function buildEntry(fighter: SquadFighter, today: LocalDate): SquadEntry {
  const { lastSession, latestReadiness, latestWeighIn } = fighter;
  const camp = selectCurrentCamp(fighter.camps, today);
  const figures = {
    fighter,
    readinessScore:
      latestReadiness && latestReadiness.localDate >= today ? latestReadiness.score : null,
    daysSinceSession: lastSession && Math.max(0, countDaysBetween(lastSession.localDate, today)),
    camp,
    isInCamp: camp !== null && getCampStatus(camp, today) === 'active',
    daysToFight: camp && getDaysToFight(camp, today),
    makeWeight: camp && summarizeMakeWeight(camp, latestWeighIn, today),
  };
  return { ...figures, alert: findAlert(figures, today) };
}

function findAlert(
  { fighter, makeWeight, readinessScore, daysSinceSession }: Omit<SquadEntry, 'alert'>,
  today: LocalDate,
): SquadEntry['alert'] {
  if (makeWeight?.status === 'unsafe' || makeWeight?.status === 'behind') return makeWeight.status;
  if (readinessScore !== null && getReadinessBand(readinessScore) === 'low') return 'low_readiness';
  const inactiveDays =
    daysSinceSession ?? countDaysBetween(toLocalDate(Date.parse(fighter.joinedAt)), today);
  return inactiveDays >= MIN_INACTIVE_DAYS ? 'inactive' : null;
}
