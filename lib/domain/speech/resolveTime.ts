import { addDays } from 'date-fns/addDays';
import { set } from 'date-fns/set';
import type { Clause } from './clauses';
import { findTerm, hasKind, type SpokenClock, type SpokenDay, type Tense } from './terms/term';
import { HALF_DAY_MIN } from './terms/timeTerms';
import { PAST_WORDS, PLAN_PHRASES } from './terms/vocabulary';
import { containsPhrase } from './tokens';

export interface ResolvedTime {
  instantMs: number;
  isAssumed: boolean;
}

export interface TimeOptions {
  nowMs: number;
  tense: Tense | undefined;
  /** The day of an earlier clause, for a clause that names none. */
  inheritedDay?: SpokenDay;
  /** An item of today without a time ends at `nowMs`. */
  durationSec?: number;
}

const DEFAULT_EVENING_HOUR = 18;
const DEFAULT_MORNING_HOUR = 7;
const FIRST_WAKING_MIN = 5 * 60;
const FIRST_GYM_MIN = 9 * 60;
const DATE_SEARCH_DAY_COUNT = 366;

export function getTense({ terms, tokens }: Clause): Tense | undefined {
  if (hasKind(terms, ['rpe', 'weight']) || containsPhrase(tokens, PAST_WORDS)) return 'past';
  if (containsPhrase(tokens, PLAN_PHRASES)) return 'future';
  return hasKind(terms, ['portion']) ? 'past' : undefined;
}

export function getStatedDay({ terms, tokens }: Clause): SpokenDay | undefined {
  const isToday = containsPhrase(tokens, ['tonight', 'today', 'this morning']);
  return findTerm(terms, 'day')?.value ?? (isToday ? { offset: 0 } : undefined);
}

export function resolveTime(
  clause: Clause,
  { nowMs, tense, inheritedDay, durationSec = 0 }: TimeOptions,
): ResolvedTime {
  const { terms } = clause;
  const elapsedSec = findTerm(terms, 'elapsedSec')?.value;
  if (elapsedSec !== undefined) return { instantMs: nowMs - elapsedSec * 1000, isAssumed: false };

  const statedDay = getStatedDay(clause);
  const day = statedDay ?? inheritedDay;
  const dayOffset = day ? getDayOffset(day, nowMs, tense) : 0;
  const isDayAssumed = day !== statedDay || dayOffset === null;
  const getInstantMs = (minutes: number, offset = dayOffset ?? 0): number =>
    +set(addDays(nowMs, offset), {
      hours: Math.floor(minutes / 60),
      minutes: minutes % 60,
      seconds: 0,
      milliseconds: 0,
    });
  const periodHour = (findTerm(terms, 'mealHour') ?? findTerm(terms, 'periodHour'))?.value;
  const clock = findTerm(terms, 'clock')?.value;
  const isMorningItem =
    hasKind(terms, ['weight', 'distanceM']) ||
    findTerm(terms, 'activity')?.value.type === 'roadwork';
  const fitsTense = (instantMs: number): boolean =>
    tense === undefined || instantMs > nowMs === (tense === 'future');

  if (!clock) {
    const instantMs = getInstantMs(
      60 * (periodHour ?? (isMorningItem ? DEFAULT_MORNING_HOUR : DEFAULT_EVENING_HOUR)),
    );
    if (dayOffset || (periodHour !== undefined && fitsTense(instantMs)))
      return { instantMs, isAssumed: true };
    const nextHourMs = getInstantMs((new Date(nowMs).getHours() + 1) * 60);
    return {
      instantMs: tense === 'future' ? nextHourMs : nowMs - durationSec * 1000,
      isAssumed: true,
    };
  }

  const readings = listClockReadings(clock, periodHour, isMorningItem);
  const fitting = readings.filter((minutes) => dayOffset || fitsTense(getInstantMs(minutes)));
  if (fitting[0] !== undefined)
    return { instantMs: getInstantMs(fitting[0]), isAssumed: isDayAssumed || fitting.length > 1 };
  // The time does not fit today, so it is on the nearest day that fits the tense.
  const stepDayCount = day && 'weekday' in day ? 7 : 1;
  return {
    instantMs: getInstantMs(
      readings[0] ?? clock.minuteOfDay,
      tense === 'future' ? stepDayCount : -stepDayCount,
    ),
    isAssumed: true,
  };
}

/** Lists the minutes of the day that `clock` can mean, most likely first. */
function listClockReadings(
  { minuteOfDay, isAmbiguous }: SpokenClock,
  periodHour: number | undefined,
  isMorningItem: boolean,
): number[] {
  if (!isAmbiguous) return [minuteOfDay];
  const afterNoonMin = minuteOfDay + HALF_DAY_MIN;
  if (periodHour !== undefined)
    return [periodHour * 60 - minuteOfDay < HALF_DAY_MIN / 2 ? minuteOfDay : afterNoonMin];
  if (minuteOfDay < FIRST_WAKING_MIN)
    return isMorningItem ? [afterNoonMin, minuteOfDay] : [afterNoonMin];
  return isMorningItem || minuteOfDay >= FIRST_GYM_MIN
    ? [minuteOfDay, afterNoonMin]
    : [afterNoonMin, minuteOfDay];
}

/** Returns the days from today, or null for a date that does not exist. Without a tense, a day is ahead. */
function getDayOffset(day: SpokenDay, nowMs: number, tense: Tense | undefined): number | null {
  if ('offset' in day) return day.offset;
  const getIsoWeekday = (weekday: number): number => weekday || 7;
  if ('weekday' in day && day.weekOffset)
    return (
      day.weekOffset * 7 + getIsoWeekday(day.weekday) - getIsoWeekday(new Date(nowMs).getDay())
    );
  const statedTense = 'weekday' in day ? day.tense : undefined;
  const direction = (statedTense ?? tense) === 'past' ? -1 : 1;
  for (let dayCount = statedTense ? 1 : 0; dayCount <= DATE_SEARCH_DAY_COUNT; dayCount++) {
    const date = addDays(nowMs, dayCount * direction);
    const isMatch =
      'weekday' in day
        ? date.getDay() === day.weekday
        : date.getDate() === day.dayOfMonth && date.getMonth() === (day.month ?? date.getMonth());
    if (isMatch) return dayCount * direction;
  }
  return null;
}
