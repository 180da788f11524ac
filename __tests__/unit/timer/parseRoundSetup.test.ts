import fc from 'fast-check';
import { parseRoundSetup } from '@/lib/domain/timer/parseRoundSetup';
import { isValidRoundSetup } from '@/lib/domain/timer/roundSetup';

describe('parseRoundSetup', () => {
  it.each([
    ['six threes, minute rest', 6, 180, 60],
    ['6 3s 1 minute rest', 6, 180, 60],
    ['six by three', 6, 180, 60],
    ['6x3', 6, 180, 60],
    ['ten two minute rounds thirty seconds rest', 10, 120, 30],
    ['eight rounds of a minute and a half, no rest', 8, 90, 0],
    ['4 rounds of 2:30 with 45 seconds off', 4, 150, 45],
    ['twelve rounds', 12, 180, 60],
    ['twenty two minute rounds', 20, 120, 60],
    ['twenty two rounds', 22, 180, 60],
    ['twenty five twos', 25, 120, 60],
    ['six thirty second rounds with fifteen seconds rest', 6, 30, 15],
    ['four forty five second rounds', 4, 45, 60],
    ['five rounds three minutes thirty seconds rest', 5, 180, 30],
    ['five rounds of two minutes thirty, one minute rest', 5, 150, 60],
    ['three rounds of two and a half minutes', 3, 150, 60],
    ['set a timer for six threes with half a minute between rounds', 6, 180, 30],
    ["let's do 8 rounds, 2 minutes on, 30 off", 8, 120, 30],
    ['three minute rounds, ten rounds, rest for forty five', 10, 180, 45],
    ['six threes one thirty rest', 6, 180, 90],
    ['six threes with a minute’s rest', 6, 180, 60],
    ['six by three minute rest', 6, 180, 60],
    ['six rounds two minute rest', 6, 180, 120],
    ['ten thirties back to back', 10, 30, 0],
    ['6 × 3:00, 1:30 rest', 6, 180, 90],
    ['10 2-minute rounds, 30s rest', 10, 120, 30],
  ])('reads "%s"', (transcript, roundCount, workSec, restSec) => {
    expect(parseRoundSetup(transcript)).toEqual({ roundCount, workSec, restSec });
  });

  it.each([
    ['6 3s', 6],
    ["6 3's", 6],
    ['63s', 6],
    ['63', 6],
    ['6:3', 6],
    ['6 3', 6],
    ['six trees', 6],
    ['six frees', 6],
    ['123s', 12],
    ['to threes', 2],
    ['for threes', 4],
    ['ate threes', 8],
    ['won round', 1],
    ['six threes won minute wrest', 6],
    ['63s minute rest', 6],
    ['63 minute rest', 6],
  ])('reads the recognizer spelling "%s" as %i × 3:00', (transcript, roundCount) => {
    expect(parseRoundSetup(transcript)).toEqual({ roundCount, workSec: 180, restSec: 60 });
  });

  it.each([
    'forty threes',
    'thirty one rounds',
    '0 rounds',
    '403s',
    'six rounds of eleven minutes',
    'six rounds of 29 seconds',
    'six threes six minutes rest',
    '2.5 rounds',
  ])('returns null for the out-of-limit "%s"', (transcript) => {
    expect(parseRoundSetup(transcript)).toBeNull();
  });

  it.each([
    '',
    'call me at six',
    'twenty five minutes',
    'three minute rounds',
    'I lost six rounds yesterday',
    'six threes ten twos',
  ])('returns null for the unrelated or incomplete "%s"', (transcript) => {
    expect(parseRoundSetup(transcript)).toBeNull();
  });

  it('returns null or a setup within the limits for arbitrary text', () => {
    const word = fc.oneof(
      fc.constantFrom(
        'six',
        'threes',
        'rounds',
        'of',
        'minute',
        'rest',
        'for',
        'twenty',
        '2:30',
        'x',
        'and a half',
      ),
      fc.string(),
    );

    fc.assert(
      fc.property(fc.array(word), (words) => {
        const setup = parseRoundSetup(words.join(' '));
        expect(setup === null || isValidRoundSetup(setup)).toBe(true);
      }),
      { seed: 1, numRuns: 2000 },
    );
  });
});
