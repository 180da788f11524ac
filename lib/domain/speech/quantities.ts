import {
  allowPhrase,
  listPhrases,
  matchValue,
  mapMatches,
  type Match,
  matchPhrase,
  requirePhrase,
  skipPhrase,
  type Token,
} from './tokens';

const MINUTE_WORDS = ['minutes', 'minute', 'mins', 'min', 'm'];
const SECOND_WORDS = ['seconds', 'second', 'secs', 'sec', 's'];
const HOUR_WORDS = ['hours', 'hour', 'hrs', 'hr', 'h'];
const HALF_PHRASES = ['and a half', 'and half', 'and 1/2', '1/2'];
const AMOUNT_PHRASES = [
  [
    0.75,
    listPhrases(
      'three quarters of a, three quarters of an, 3 quarters of an, 3/4 of a, 3/4 of an, 3/4',
    ),
  ],
  [0.5, listPhrases('half a, half an, half of a, a half, half, 1/2 a, 1/2 an, 1/2')],
  [
    0.25,
    listPhrases(
      'a quarter of a, a quarter of an, quarter of a, quarter of an, 1/4 of a, 1/4 of an, 1/4',
    ),
  ],
  [2, listPhrases('a couple of, a couple, couple of, couple')],
  [6, ['half a dozen']],
  [1, ['a', 'an', 'another']],
] as const;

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

/** Adds hundreds and decimals to `matchNumber`: "a hundred and five", "sixty eight point nine", "1,500". */
export function matchDecimal(tokens: Token[], index: number): Match<number>[] {
  const integers = [...matchHundreds(tokens, index), ...matchNumber(tokens, index)];
  return [
    ...matchDigitsWithComma(tokens, index),
    ...integers.flatMap((integer) => addFraction(tokens, integer)),
  ];
}

/** Lists `integer` with each reading of the fraction that follows it, then alone. */
export function addFraction(tokens: Token[], integer: Match<number>): Match<number>[] {
  const addDigit = ({ value, nextIndex }: Match<number>, scale: number): Match<number>[] =>
    mapMatches(
      matchNumber(tokens, nextIndex).filter((digit) => digit.value < 10),
      (digit) => (Math.round(value * scale) + digit) / scale,
    );
  const tenths = requirePhrase(tokens, [integer], ['point']).flatMap((match) =>
    addDigit(match, 10),
  );
  // Scales and bottles show hundredths in steps of 5. Any other digit starts the next number.
  const hundredths = tenths
    .filter(
      ({ nextIndex }) => tokens[nextIndex]?.text === 'five' && !tokens[nextIndex - 1]?.endsClause,
    )
    .flatMap((match) => addDigit(match, 100));
  return [...hundredths, ...tenths, ...addHalf(tokens, [integer]), integer];
}

/** Adds "a", "half a" and "a couple of" to `matchDecimal`. */
export function matchAmount(tokens: Token[], index: number): Match<number>[] {
  return [
    ...AMOUNT_PHRASES.flatMap(([amount, phrases]) =>
      matchValue<number>(tokens, index, phrases, amount),
    ),
    ...matchDecimal(tokens, index),
  ];
}

/** Matches an amount of one unit, as in "two and a half miles" and "a mile and a half". */
export function matchMeasure(
  tokens: Token[],
  index: number,
  unitWords: readonly string[],
  unitSize: number,
): Match<number>[] {
  const amounts = requirePhrase(tokens, matchAmount(tokens, index), unitWords);
  // In "an hour and half an hour" the half starts the next amount.
  const withHalf = addHalf(tokens, amounts).filter(
    ({ nextIndex }) => matchPhrase(tokens, nextIndex - 2, ['and half a', 'and half an']) === null,
  );
  return mapMatches([...withHalf, ...amounts], (amount) => amount * unitSize);
}

function addHalf(tokens: Token[], matches: Match<number>[]): Match<number>[] {
  return mapMatches(requirePhrase(tokens, matches, HALF_PHRASES), (value) => value + 0.5);
}

function matchHundreds(tokens: Token[], index: number): Match<number>[] {
  const counts = [
    ...matchNumber(tokens, index),
    { value: 1, nextIndex: skipPhrase(tokens, index, ['a']) },
  ];
  return mapMatches(requirePhrase(tokens, counts, ['hundred']), (count) => count * 100).flatMap(
    (hundreds) => [
      ...mapMatches(
        matchNumber(tokens, skipPhrase(tokens, hundreds.nextIndex, ['and'])),
        (remainder) => hundreds.value + remainder,
      ),
      hundreds,
    ],
  );
}

/** A comma between digits separates thousands before three digits, and decimals otherwise. */
function matchDigitsWithComma(tokens: Token[], index: number): Match<number>[] {
  const [first, second] = [tokens[index], tokens[index + 1]];
  if (!first?.endsClause || second?.startOffset !== first.endOffset + 1) return [];
  if (!/^\d+$/.test(first.text + second.text)) return [];
  const separator = second.text.length === 3 ? '' : '.';
  return [{ value: Number(first.text + separator + second.text), nextIndex: index + 2 }];
}

/** Matches "half an hour", "an hour and a quarter" and "1 hour 20". */
export function matchHoursSec(tokens: Token[], index: number): Match<number>[] {
  const singleHour = matchValue(tokens, index, ['hour'], 1);
  const hours = [
    ...matchMeasure(tokens, index, HOUR_WORDS, 3600),
    ...mapMatches([...addHalf(tokens, singleHour), ...singleHour], (count) => count * 3600),
  ];
  return hours.flatMap((match) => {
    if (match.value % 3600 !== 0 || tokens[match.nextIndex - 1]?.endsClause) return [match];
    const minutes = [
      ...matchValue(tokens, match.nextIndex, ['and a quarter'], 15),
      ...matchNumber(tokens, skipPhrase(tokens, match.nextIndex, ['and'])),
    ].filter(
      ({ value, nextIndex }) =>
        value < 60 && (value >= 5 || matchPhrase(tokens, nextIndex, MINUTE_WORDS) !== null),
    );
    return [
      ...mapMatches(
        allowPhrase(tokens, minutes, MINUTE_WORDS),
        (count) => match.value + count * 60,
      ),
      match,
    ];
  });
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
  const amounts = [
    ...matchDecimal(tokens, index),
    ...matchValue(tokens, index, ['half a', 'half'], 0.5),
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
