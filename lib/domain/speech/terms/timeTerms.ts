import { matchAmount, matchDurationSec, matchHoursSec, matchNumber } from '../quantities';
import {
  allowPhrase,
  hasPhraseAt,
  hasPhraseBefore,
  listPhrases,
  mapMatches,
  type Match,
  matchValue,
  requirePhrase,
  skipPhrase,
  type Token,
} from '../tokens';
import { createTerms, type SpokenClock, type SpokenDay, type Term } from './term';

export const HALF_DAY_MIN = 12 * 60;

const WEEKDAYS = [
  'sunday, on sun',
  'monday, mon',
  'tuesday, tue, tues',
  'wednesday, wed, weds',
  'thursday, thu, thurs',
  'friday, fri',
  'saturday, on sat',
].map(listPhrases);
const MONTHS =
  'january february march april may june july august september october november december'
    .split(' ')
    .map((month) => [month, month.slice(0, 3)]);
const ORDINAL_SUFFIXES = ['st', 'nd', 'rd', 'th'];

const NOON_PHRASES = ['12 noon', 'noon', 'midday'];
const NOON: SpokenClock = { minuteOfDay: HALF_DAY_MIN, isAmbiguous: false };

type PhraseTable = (readonly [value: number, phrases: string[]])[];

function createTable(listByValue: Record<string, string>): PhraseTable {
  return Object.entries(listByValue).map(([value, list]) => [Number(value), listPhrases(list)]);
}

const DAY_OFFSETS = createTable({
  '-2': 'day before yesterday',
  '-1': 'yesterday, yesterdays',
  0: 'today, todays, later today, through the day, throughout the day, all day',
  1: 'tomorrow, tomorrows, tmrw, tomoz',
  2: 'day after tomorrow',
});
const PERIOD_HOURS = createTable({
  7: 'morning, mornings, first thing, before breakfast, before work',
  9: 'after breakfast, mid morning',
  11: 'before lunch',
  13: 'lunchtime, lunch time, at lunch',
  15: 'afternoon, arvo, after lunch',
  18: 'after work, before dinner',
  19: 'evening, night, tonight, tonights',
  21: 'before bed, after dinner',
});
const MEAL_HOURS = createTable({
  8: 'breakfast, brekkie, brekky',
  11: 'brunch',
  13: 'lunch',
  19: 'dinner, supper, for tea, for my tea, tea was',
});
const MINUTES_FROM_HOUR = createTable({
  '-15': 'quarter to',
  15: 'quarter past, quarter after',
  30: 'half past, half',
});

export function matchTimeTerms(tokens: Token[], index: number): Term[] {
  const durations = [...matchHoursSec(tokens, index), ...matchDurationSec(tokens, index)];
  return [
    ...createTerms('day', index, [
      ...matchRelativeDay(tokens, index),
      ...matchWeekday(tokens, index),
      ...matchDate(tokens, index),
    ]),
    ...createTerms('periodHour', index, matchTable(tokens, index, PERIOD_HOURS)),
    ...createTerms('mealHour', index, matchTable(tokens, index, MEAL_HOURS)),
    ...createTerms('clock', index, [
      ...matchValue(tokens, index, NOON_PHRASES, NOON),
      ...matchClock(tokens, index),
    ]),
    ...createTerms(
      'elapsedSec',
      index,
      requirePhrase(tokens, durations, ['ago']).filter(
        ({ value }) => value <= 2 * HALF_DAY_MIN * 60,
      ),
    ),
  ];
}

function matchTable(tokens: Token[], index: number, table: PhraseTable): Match<number>[] {
  return table.flatMap(([value, phrases]) => matchValue(tokens, index, phrases, value));
}

function matchRelativeDay(tokens: Token[], index: number): Match<SpokenDay>[] {
  const offsets = [
    ...matchTable(tokens, index, DAY_OFFSETS),
    ...mapMatches(
      requirePhrase(tokens, matchAmount(tokens, index), ['days ago']),
      (count) => -count,
    ).filter(({ value }) => value > -100),
  ];
  // Before another word, "later" can lead to a day of its own, as in "later tomorrow".
  if (tokens[index]?.endsClause || index === tokens.length - 1)
    offsets.push(...matchValue(tokens, index, ['later'], 0));
  // The second word of "this morning" and "last night" is a term of its own.
  if (matchTable(tokens, index + 1, PERIOD_HOURS).length > 0)
    offsets.push(
      ...matchValue(tokens, index, ['this'], 0),
      ...matchValue(tokens, index, ['last'], -1),
    );
  return mapMatches(offsets, (offset) => ({ offset }));
}

function matchWeekday(tokens: Token[], index: number): Match<SpokenDay>[] {
  const nameIndex = skipPhrase(tokens, index, ['next week', 'last week', 'next', 'last', 'this']);
  return matchTable(tokens, nameIndex, [...WEEKDAYS.entries()]).map(
    ({ value: weekday, nextIndex }) => {
      const hasQualifier = (phrase: string): boolean =>
        [index, nextIndex].some((start) => hasPhraseAt(tokens, start, [phrase]));
      const value: SpokenDay = { weekday };
      if (hasQualifier('next week')) value.weekOffset = 1;
      else if (hasQualifier('last week')) value.weekOffset = -1;
      else if (hasPhraseAt(tokens, index, ['next'])) value.tense = 'future';
      else if (hasPhraseAt(tokens, index, ['last'])) value.tense = 'past';
      return { value, nextIndex: skipPhrase(tokens, nextIndex, ['next week', 'last week']) };
    },
  );
}

/** Matches "the 15th", "15th of January" and "January 15". */
function matchDate(tokens: Token[], index: number): Match<SpokenDay>[] {
  const matchMonth = (start: number): Match<number>[] =>
    matchTable(tokens, start, [...MONTHS.entries()]);
  const matchDay = (start: number): Match<number>[] =>
    matchNumber(tokens, start).filter(
      ({ value }) => Number.isInteger(value) && value >= 1 && value <= 31,
    );
  const ordinals = hasPhraseBefore(tokens, index, ['the'])
    ? requirePhrase(tokens, matchDay(index), ORDINAL_SUFFIXES)
    : [];
  return [
    ...allowPhrase(tokens, matchDay(index), ORDINAL_SUFFIXES).flatMap((day) =>
      mapMatches(matchMonth(skipPhrase(tokens, day.nextIndex, ['of'])), (month) => ({
        dayOfMonth: day.value,
        month,
      })),
    ),
    ...matchMonth(index).flatMap((month) =>
      mapMatches(
        allowPhrase(
          tokens,
          matchDay(skipPhrase(tokens, month.nextIndex, ['the'])),
          ORDINAL_SUFFIXES,
        ),
        (dayOfMonth) => ({ dayOfMonth, month: month.value }),
      ),
    ),
    ...mapMatches(ordinals, (dayOfMonth) => ({ dayOfMonth })),
  ];
}

function matchClock(tokens: Token[], index: number): Match<SpokenClock>[] {
  const text = tokens[index]?.text ?? '';
  const isIntroduced =
    hasPhraseBefore(tokens, index, ['at', 'at about', 'at around']) ||
    /:|^half$|^quarter$/.test(text);
  return matchMinuteOfDay(tokens, index).flatMap(({ value, nextIndex }) => {
    const morningMin = value % HALF_DAY_MIN;
    const isAmbiguous = value < HALF_DAY_MIN + 60 && !text.startsWith('0');
    const clock = { minuteOfDay: isAmbiguous ? morningMin : value, isAmbiguous };
    const precedesPeriod = hasPhraseAt(tokens, nextIndex, [
      'in the morning',
      'in the evening',
      'in the afternoon',
    ]);
    return [
      ...matchValue(tokens, nextIndex, ['am', 'a m'], {
        minuteOfDay: morningMin,
        isAmbiguous: false,
      }),
      ...matchValue(tokens, nextIndex, ['pm', 'p m'], {
        minuteOfDay: morningMin + HALF_DAY_MIN,
        isAmbiguous: false,
      }),
      ...matchValue(tokens, nextIndex, ['oclock', 'o clock'], clock),
      ...(isIntroduced || precedesPeriod ? [{ value: clock, nextIndex }] : []),
    ];
  });
}

/** Matches "6:30", "6.30", "630", "six thirty", "half six" and "six". */
function matchMinuteOfDay(tokens: Token[], index: number): Match<number>[] {
  const digits = /^([01]?\d|2[0-3])[:.]?([0-5]\d)$/.exec(tokens[index]?.text ?? '');
  if (digits) return [{ value: Number(digits[1]) * 60 + Number(digits[2]), nextIndex: index + 1 }];
  const matchHour = (start: number): Match<number>[] =>
    matchNumber(tokens, start).filter(
      ({ value }) => Number.isInteger(value) && value >= 1 && value <= 12,
    );
  const steps = matchNumber(tokens, index).filter(({ value }) => value % 5 === 0 && value < 30);
  const offsets = [
    ...matchTable(tokens, index, MINUTES_FROM_HOUR),
    ...requirePhrase(tokens, steps, ['past']),
    // Without "at", "5 to 7" is a range.
    ...(hasPhraseBefore(tokens, index, ['at'])
      ? mapMatches(requirePhrase(tokens, steps, ['to']), (minutes) => -minutes)
      : []),
  ];
  return [
    ...offsets.flatMap((minutes) =>
      mapMatches(matchHour(minutes.nextIndex), (hour) => hour * 60 + minutes.value),
    ),
    ...matchHour(index).flatMap(({ value: hour, nextIndex }) => {
      const minutes = tokens[index]?.endsClause
        ? []
        : matchNumber(tokens, nextIndex).filter(
            ({ value }) => Number.isInteger(value) && value >= 10 && value < 60,
          );
      return mapMatches([...minutes, { value: 0, nextIndex }], (minute) => hour * 60 + minute);
    }),
  ];
}
