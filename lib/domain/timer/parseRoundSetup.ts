import { matchPhrase, splitTokens, type Token } from '../speech/tokens';
import { DEFAULT_ROUND_SETUP, isValidRoundSetup, type RoundSetup } from './roundSetup';
import { matchSetupClause } from './roundSetupClauses';

const MAX_TOKEN_COUNT = 40;

// "timer for" and "timer to" come first, so that their prepositions are not read as 4 and 2.
const FILLER_PHRASES = [
  ...['timer', 'clock', 'it', 'up', 'go', 'going', 'want', 'like'].flatMap((word) => [
    `${word} for`,
    `${word} to`,
    word,
  ]),
  ...`a and between bag can could do doing each gimme give hey heavy i id im in just lets make me
    need now of ok okay on pads please right round rounds run set shadow shadowboxing boxing skipping
    so spar sparring start thanks the then today uh um us we well were with work you
    alright for get gonna mate mitts period periods put stick wanna yeah`.split(/\s+/),
];

/** Returns null for unrelated speech and for a value outside ROUND_SETUP_LIMITS. */
export function parseRoundSetup(transcript: string): RoundSetup | null {
  const tokens = splitTokens(transcript);
  const fields = tokens.length <= MAX_TOKEN_COUNT ? parseClauses(tokens, 0, {}) : null;
  if (!fields) return null;
  const setup = { ...DEFAULT_ROUND_SETUP, ...fields };
  return isValidRoundSetup(setup) ? setup : null;
}

/** Finds the first reading that uses every token, has a round count and sets no field twice. */
function parseClauses(
  tokens: Token[],
  index: number,
  fields: Partial<RoundSetup>,
): Partial<RoundSetup> | null {
  if (index >= tokens.length) return fields.roundCount === undefined ? null : fields;
  for (const clause of matchSetupClause(tokens, index)) {
    if (Object.keys(clause.value).some((field) => field in fields)) continue;
    const result = parseClauses(tokens, clause.nextIndex, { ...fields, ...clause.value });
    if (result) return result;
  }
  const fillerEnd = matchPhrase(tokens, index, FILLER_PHRASES);
  return fillerEnd === null ? null : parseClauses(tokens, fillerEnd, fields);
}
