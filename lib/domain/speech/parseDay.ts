import { type ItemContext, readClauseItems } from './clauseItems';
import { type Clause, groupClauses } from './clauses';
import { getStatedDay, getTense } from './resolveTime';
import type { SpokenItem } from './spokenItem';
import type { FindFoods } from './terms/foodPortions';
import { readFoodTerms } from './terms/foodTerms';
import { listFreeTextTerms, quoteTerms, sortRanges } from './terms/freeText';
import { type ScanOptions, scanTerms, splitLogTokens } from './terms/scanTerms';
import { findTerm, type SpokenDay } from './terms/term';
import { hasPhraseAt } from './tokens';

export interface DayContext extends ScanOptions, ItemContext {
  findFoods: FindFoods;
}

export interface ParsedDay {
  items: SpokenItem[];
  /** The phrases that are in no item, as they were written. */
  unreadPhrases: string[];
}

export async function parseDay(transcript: string, context: DayContext): Promise<ParsedDay> {
  const tokens = splitLogTokens(transcript);
  const utterance = { transcript, tokens };
  const valueTerms = scanTerms(tokens, context);
  const freeTerms = await Promise.all(
    listFreeTextTerms(tokens, valueTerms).map((range) =>
      readFoodTerms(tokens, range, context.findFoods),
    ),
  );
  const day: ParsedDay = { items: [], unreadPhrases: [] };
  let datedClause: Clause | undefined;
  for (const clause of groupClauses(tokens, sortRanges([...valueTerms, ...freeTerms.flat()]))) {
    const inheritedDay = datedClause && getInheritedDay(datedClause, clause);
    const { items, usedTerms } = readClauseItems({ utterance, clause, inheritedDay }, context);
    const previousItem = day.items.at(-1);
    day.items.push(...items.map((item) => markSharedDuration(item, clause, previousItem)));
    day.unreadPhrases.push(
      ...quoteTerms(
        utterance,
        clause.terms,
        clause.terms.filter((term) => !usedTerms.includes(term)),
      ),
    );
    if (getStatedDay(clause)) datedClause = clause;
    else if (!inheritedDay) datedClause = undefined;
  }
  return day;
}

/** A day carries on when it opened its clause ("yesterday I ran…"), or across "and" and "then". */
function getInheritedDay(datedClause: Clause, clause: Clause): SpokenDay | undefined {
  const term = findTerm(datedClause.terms, 'day');
  if (!term || ('offset' in term.value && term.value.offset === 0)) return undefined;
  const isPastDay =
    'offset' in term.value ? term.value.offset < 0 : getTense(datedClause) === 'past';
  if (getTense(clause) === (isPastDay ? 'future' : 'past')) return undefined;
  const opensClause = term.startIndex < (datedClause.head?.startIndex ?? Infinity);
  if (!opensClause && !hasPhraseAt(clause.tokens, 0, ['and', 'then'])) return undefined;
  return isPastDay && 'weekday' in term.value ? { ...term.value, tense: 'past' } : term.value;
}

/** In "pads and bag for an hour" the hour can cover both sessions, so neither duration is certain. */
function markSharedDuration(
  item: SpokenItem,
  clause: Clause,
  previous: SpokenItem | undefined,
): SpokenItem {
  const isShared =
    previous?.type === 'session' &&
    previous.record.distanceM === null &&
    previous.assumptions.includes('duration') &&
    !item.assumptions.includes('duration') &&
    findTerm(clause.terms, 'durationSec') &&
    hasPhraseAt(clause.tokens, 0, ['and']);
  return isShared ? { ...item, assumptions: [...item.assumptions, 'duration'] } : item;
}
