import type { Camp } from '@/types/records';

import { addLocalDays, countDaysBetween, type LocalDate } from '../common/dates';
import { type Range, sumBy } from '../common/numbers';
import { type CampDates, countCampDays } from './camp';

export const MAX_PHASE_COUNT = 6;

const TAPER = { share: 0.2, maxDays: 7 };
const PEAK = { share: 0.2, maxDays: 14 };

export type CampPhase = Camp['phases'][number];

/** Phases are edited as lengths, so that they can have no gap or overlap. */
export interface PhaseLength {
  name: string;
  dayCount: number;
}

export function countPhaseDays({ startDate, endDate }: CampPhase): number {
  return countDaysBetween(startDate, endDate) + 1;
}

export function isPhaseCurrent({ startDate, endDate }: CampPhase, today: LocalDate): boolean {
  return startDate <= today && today <= endDate;
}

export function listPhaseLengths(phases: readonly CampPhase[]): PhaseLength[] {
  return phases.map((phase) => ({ name: phase.name, dayCount: countPhaseDays(phase) }));
}

/** A camp of fewer than four days drops its first phases. */
export function proposePhaseLengths(
  camp: CampDates,
  getName: (key: 'base' | 'build' | 'peak' | 'taper') => string,
): PhaseLength[] {
  const campDays = countCampDays(camp);
  const taperDays = Math.min(TAPER.maxDays, Math.ceil(campDays * TAPER.share));
  const peakDays = Math.min(PEAK.maxDays, Math.ceil(campDays * PEAK.share), campDays - taperDays);
  const remainingDays = campDays - taperDays - peakDays;
  return [
    { name: getName('base'), dayCount: Math.floor(remainingDays / 2) },
    { name: getName('build'), dayCount: Math.ceil(remainingDays / 2) },
    { name: getName('peak'), dayCount: peakDays },
    { name: getName('taper'), dayCount: taperDays },
  ].filter(({ dayCount }) => dayCount > 0);
}

/** Covers the camp with consecutive phases in the proportions of `lengths`, each of a day or more. */
export function buildPhases(camp: CampDates, lengths: readonly PhaseLength[]): CampPhase[] {
  const campDays = countCampDays(camp);
  const keptLengths = lengths.slice(-campDays);
  const scale = campDays / sumBy(keptLengths, ({ dayCount }) => dayCount);
  const phases: CampPhase[] = [];
  let unscaledDays = 0;
  let startOffset = 0;

  for (const [index, { name, dayCount }] of keptLengths.entries()) {
    unscaledDays += dayCount;
    const maxEndOffset = campDays - (keptLengths.length - index);
    const scaledEndOffset = Math.round(unscaledDays * scale) - 1;
    const endOffset = Math.min(maxEndOffset, Math.max(startOffset, scaledEndOffset));
    phases.push({
      name,
      startDate: addLocalDays(camp.startDate, startOffset),
      endDate: addLocalDays(camp.startDate, endOffset),
    });
    startOffset = endOffset + 1;
  }
  return phases;
}

/** The phase at `index` and its neighbour each keep a day. A single phase cannot be resized. */
export function getPhaseDayRange(lengths: readonly PhaseLength[], index: number): Range {
  const dayCount = getDayCount(lengths, index);
  if (lengths.length === 1) return { min: dayCount, max: dayCount };
  return { min: 1, max: dayCount + getDayCount(lengths, getNeighborIndex(lengths, index)) - 1 };
}

/** The neighbour absorbs the change. A `dayCount` of 0 removes the phase. */
export function resizePhase(
  lengths: readonly PhaseLength[],
  index: number,
  dayCount: number,
): PhaseLength[] {
  const addedDays = dayCount - getDayCount(lengths, index);
  const changeByIndex = { [index]: addedDays, [getNeighborIndex(lengths, index)]: -addedDays };
  return lengths
    .map((length, lengthIndex) => ({
      ...length,
      dayCount: length.dayCount + (changeByIndex[lengthIndex] ?? 0),
    }))
    .filter((length) => length.dayCount > 0);
}

/** Gives the second half of the longest phase to a new phase called `name`. */
export function splitLongestPhase(lengths: readonly PhaseLength[], name: string): PhaseLength[] {
  const maxDays = Math.max(...lengths.map(({ dayCount }) => dayCount));
  const longest = lengths.find(({ dayCount }) => dayCount === maxDays && dayCount > 1);
  return lengths.flatMap((length) =>
    length === longest
      ? [
          { ...length, dayCount: Math.ceil(maxDays / 2) },
          { name, dayCount: Math.floor(maxDays / 2) },
        ]
      : length,
  );
}

function getNeighborIndex(lengths: readonly PhaseLength[], index: number): number {
  return index === lengths.length - 1 ? index - 1 : index + 1;
}

function getDayCount(lengths: readonly PhaseLength[], index: number): number {
  return lengths[index]?.dayCount ?? 0;
}
