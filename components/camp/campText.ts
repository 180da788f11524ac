import { formatDate } from '@/i18n/format';
import type { CampPhase } from '@/lib/domain/camp/phases';
import { getText } from '@/i18n/getText';
import { countCampWeeks, getCampStatus, getCampWeekNumber } from '@/lib/domain/camp/camp';
import { findWeightClass } from '@/lib/domain/camp/weightClasses';
import { countDaysBetween, type LocalDate } from '@/lib/domain/common/dates';
import { formatWeightLimit } from '@/lib/domain/common/weight';
import type { Camp, WeightUnit } from '@/types/records';

export function formatOpponent({ opponent }: Camp): string {
  return opponent ? getText('camp.versus', { opponent }) : getText('camp.unconfirmedOpponent');
}

/** Returns the name of the weight class, or the limit when the target was typed. */
export function formatCampWeight(camp: Camp, weightUnit: WeightUnit): string {
  const weightClass = findWeightClass(camp.weightClassId);
  return weightClass
    ? getText(`camp.weightClasses.${weightClass.name}`)
    : formatWeightLimit(camp.targetKg, weightUnit);
}

export function formatCampProgress(camp: Camp, today: LocalDate): string {
  return getText(`camp.progress.${getCampStatus(camp, today)}`, {
    count: countDaysBetween(today, camp.startDate),
    week: getCampWeekNumber(camp, today),
    total: countCampWeeks(camp),
  });
}

export function formatPhaseDates({ startDate, endDate }: CampPhase): string {
  return getText('camp.phases.dates', { start: formatDate(startDate), end: formatDate(endDate) });
}
