import {
  mapMatches,
  type Match,
  matchPhrase,
  requirePhrase,
  skipPhrase,
  type Token,
} from './tokens';

const MINUTE_WORDS = ['minutes', 'minute', 'mins', 'min', 'm'];
const SECOND_WORDS = ['seconds', 'second', 'secs', 'sec', 's'];
const HALF_PHRASES = ['and a half', 'and half'];

/** Reads "twenty two" as 22, then as 20, because the "two" can start the next number. */
export function matchNumber(tokens: Token[], index: number, isPlural = false): Match<number>[] {
  const first = tokens[index];
  if (first?.value === undefined) return [];
  const second = tokens[index + 1];
  const matches: Match<number>[] = [];
  const isCompound =
    first.text.endsWith('ty') &&
    !first.endsClause &&
    second?.isPlural === isPlural &&
    /^\D/.test(second.text);
  if (isCompound && second.value !== undefined && second.value < 10) {
    matches.push({ value: first.value + second.value, nextIndex: index + 2 });
  }
  if (first.isPlural === isPlural) matches.push({ value: first.value, nextIndex: index + 1 });
  return matches;
}

/** Matches "2:30", "ninety seconds", "a minute and a half" and "two minutes thirty". */
export function matchDurationSec(tokens: Token[], index: number): Match<number>[] {
  const minutes = matchMinutesSec(tokens, index);
  return [
    ...matchClockSec(tokens, index),
    ...mapMatches(requirePhrase(tokens, minutes, HALF_PHRASES), (seconds) => seconds + 30),
    ...minutes,
    ...minutes.flatMap((match) => addTrailingSeconds(tokens, match)),
    ...requirePhrase(tokens, matchNumber(tokens, index), SECOND_WORDS),
  ];
}

/** Adds a following number from 10 to 59, as in "two thirty". */
export function addTrailingSeconds(tokens: Token[], duration: Match<number>): Match<number>[] {
  return matchNumber(tokens, skipPhrase(tokens, duration.nextIndex, ['and']))
    .filter(({ value }) => value >= 10 && value < 60)
    .map(({ value, nextIndex }) => ({
      value: duration.value + value,
      nextIndex: skipPhrase(tokens, nextIndex, SECOND_WORDS),
    }));
}

function matchClockSec(tokens: Token[], index: number): Match<number>[] {
  const clock = /^(\d+):([0-5]\d)$/.exec(tokens[index]?.text ?? '');
  if (!clock) return [];
  return [
    {
      value: Number(clock[1]) * 60 + Number(clock[2]),
      nextIndex: skipPhrase(tokens, index + 1, MINUTE_WORDS),
    },
  ];
}

function matchMinutesSec(tokens: Token[], index: number): Match<number>[] {
  const numbers = matchNumber(tokens, index);
  const amounts = [
    ...mapMatches(requirePhrase(tokens, numbers, HALF_PHRASES), (value) => value + 0.5),
    ...numbers,
    ...requirePhrase(tokens, [{ value: 0.5, nextIndex: index }], ['half a', 'half']),
  ];
  const matches = mapMatches(
    requirePhrase(tokens, amounts, MINUTE_WORDS),
    (minutes) => minutes * 60,
  );
  const singleMinuteEnd = matchPhrase(tokens, index, ['a minute', 'a minutes', 'a min', 'minute']);
  // After a number, "minute" is that number's unit.
  const followsNumber = tokens[index]?.text === 'minute' && tokens[index - 1]?.isPlural === false;
  if (singleMinuteEnd !== null && !followsNumber)
    matches.push({ value: 60, nextIndex: singleMinuteEnd });
  return matches;
}
