import { sumBy } from '../common/numbers';
import {
  filterTerms,
  hasKind,
  SIZE_KINDS,
  type Term,
  type TermKind,
  TIME_KINDS,
} from './terms/term';
import { VOIDING_PHRASES, EATING_WORDS, PREPOSITIONS, SEQUENCE_PHRASES } from './terms/vocabulary';
import { containsPhrase, hasPhraseAt, hasPhraseBefore, type Token } from './tokens';

/** The terms that describe one item. */
export interface Clause {
  /** The term that says what the item is. */
  head: Term | undefined;
  terms: Term[];
  /** Includes the filler before the first term, which carries the tense. */
  tokens: Token[];
}

const MAX_CLAUSE_TERM_COUNT = 16;
const HEAD_KINDS: readonly TermKind[] = [
  'activity',
  'weight',
  'portion',
  'distanceM',
  'unknown',
  'rounds',
];
const SESSION_KINDS: readonly TermKind[] = [
  'activity',
  ...SIZE_KINDS,
  'workSec',
  'restSec',
  'rpe',
  'person',
  'note',
];
const REPEATABLE_KINDS: readonly TermKind[] = ['activity', 'portion', 'person', 'note', 'unknown'];
const VERB_PHRASES = [...EATING_WORDS, 'i', 'ive', 'did', 'book', 'schedule', 'got', 'went'];

// The costs of a grouping. Only their order matters.
const COST = {
  conflict: 20,
  joinedSentences: 7,
  missingHead: 8,
  brokenLink: 6,
  missingSize: 4,
  impliedHead: 3,
  joinedConjunction: 3,
  joinedComma: 2,
  joinedUnknown: 2,
  redundantSize: 1,
  clause: 0.5,
  termBeforeHead: 0.2,
};

/** Groups `terms` at the lowest total cost, because dictation often has no punctuation to split at. */
export function groupClauses(tokens: Token[], terms: Term[]): Clause[] {
  const groupings = [{ cost: 0, clauses: [] as Clause[] }];
  for (let end = 1; end <= terms.length; end++) {
    const minStart = Math.max(0, end - MAX_CLAUSE_TERM_COUNT);
    const options = groupings.slice(minStart).map(({ cost, clauses }, offset) => {
      const start = minStart + offset;
      const clauseTerms = terms.slice(start, end);
      const clause = {
        head: findHead(clauseTerms),
        terms: clauseTerms,
        tokens: tokens.slice(
          terms[start - 1]?.endIndex ?? 0,
          end === terms.length ? undefined : terms[end - 1]?.endIndex,
        ),
      };
      const splitCost = getSplitCost(tokens, terms[start - 1], terms[start]);
      return { cost: cost + splitCost + getClauseCost(tokens, clause), clauses, clause };
    });
    const best = options.reduce((first, second) => (second.cost < first.cost ? second : first));
    groupings.push({ cost: best.cost, clauses: [...best.clauses, best.clause] });
  }
  return groupings.at(-1)?.clauses ?? [];
}

function findHead(terms: Term[]): Term | undefined {
  const headKind = HEAD_KINDS.find((kind) => hasKind(terms, [kind]));
  return terms.find(({ kind }) => kind === headKind);
}

export function isSessionClause({ head }: Clause): boolean {
  return head !== undefined && SESSION_KINDS.includes(head.kind);
}

export function isVoiding(tokens: Token[], term: Term): boolean {
  return (
    term.kind === 'unknown' &&
    containsPhrase(tokens.slice(term.value.quoteStartIndex, term.endIndex), VOIDING_PHRASES)
  );
}

function isCompatible(term: Term, { head, terms }: Clause): boolean {
  if (
    !REPEATABLE_KINDS.includes(term.kind) &&
    terms.find(({ kind }) => kind === term.kind) !== term
  )
    return false;
  if (!head || head.kind === 'unknown' || term.kind === 'unknown' || TIME_KINDS.includes(term.kind))
    return true;
  if (head.kind === 'weight') return term === head;
  if (head.kind === 'portion') return term.kind === 'portion' || term.kind === 'mealHour';
  if (head.kind !== 'activity') return SESSION_KINDS.includes(term.kind);
  const { type, mode } = head.value;
  if (term.kind === 'activity') return term.value.type === type && term.value.mode === mode;
  if (term.kind === 'distanceM') return type === 'roadwork' || type === 'other';
  return term.kind === 'rounds' ? type !== 'roadwork' : SESSION_KINDS.includes(term.kind);
}

function getClauseCost(tokens: Token[], clause: Clause): number {
  const { head, terms } = clause;
  const isUnsized = head?.kind === 'activity' && !hasKind(terms, SIZE_KINDS) && !isPlanLike(terms);
  const costs = [
    COST.clause,
    sumBy(terms, (term) => (isCompatible(term, clause) ? 0 : COST.conflict)),
    ...terms.map((term, index) => getJoinCost(tokens, terms[index - 1], term)),
    head ? terms.indexOf(head) * COST.termBeforeHead : COST.missingHead,
    head && SIZE_KINDS.includes(head.kind) ? COST.impliedHead : 0,
    isUnsized ? COST.missingSize : 0,
    hasTimeBetweenPortions(terms) ? COST.conflict : 0,
    hasKind(terms, ['rounds']) && hasKind(terms, ['durationSec']) ? COST.redundantSize : 0,
    ...terms.map((term, index) =>
      term.kind === 'unknown' && term !== head && !startsWithPreposition(tokens, terms[index - 1])
        ? COST.joinedUnknown
        : 0,
    ),
  ];
  return sumBy(costs, (cost) => cost);
}

/** A plan usually has a day and no size. */
function isPlanLike(terms: Term[]): boolean {
  return filterTerms(terms, 'day').some(({ value }) => !('offset' in value) || value.offset > 0);
}

function startsWithPreposition(tokens: Token[], previous: Term | undefined): boolean {
  return previous !== undefined && hasPhraseAt(tokens, previous.endIndex, PREPOSITIONS);
}

function getJoinCost(tokens: Token[], previous: Term | undefined, term: Term): number {
  if (!previous) return 0;
  const gap = tokens.slice(previous.endIndex, term.startIndex);
  const separators = tokens.slice(previous.endIndex - 1, term.startIndex);
  if (containsPhrase(gap, SEQUENCE_PHRASES) || separators.some(({ endsSentence }) => endsSentence))
    return COST.joinedSentences;
  if (term.kind === 'portion' && startsNextMeal(previous, term, gap)) return COST.joinedSentences;
  if (term.kind === 'person' && gap.length === 0 && TIME_KINDS.includes(previous.kind))
    return COST.joinedComma;
  const isList = [previous, term].every(
    ({ kind }) => kind !== 'activity' && REPEATABLE_KINDS.includes(kind),
  );
  if (term.kind === 'rpe' || term.kind === 'note') return 0;
  if (
    isList &&
    [previous, term].some(({ kind }) => kind !== 'unknown') &&
    !containsPhrase(gap, VERB_PHRASES)
  )
    return 0;
  if (containsPhrase(gap, ['and', 'plus', 'but'])) return COST.joinedConjunction;
  if (separators.some(({ endsClause }) => endsClause)) return COST.joinedComma;
  const followsTime = previous.kind === 'mealHour' || TIME_KINDS.includes(previous.kind);
  return !followsTime && containsPhrase(gap, VERB_PHRASES) ? COST.joinedComma : 0;
}

/** Water shares the time of a food only when "and" or "with" joins them. */
function startsNextMeal(previous: Term, term: Term<'portion'>, gap: Token[]): boolean {
  const hasWater = previous.kind === 'portion' && ('ml' in previous.value || 'ml' in term.value);
  return hasWater && !containsPhrase(gap, ['and', 'with']);
}

/** A time between two portions belongs to only one of them. */
function hasTimeBetweenPortions(terms: Term[]): boolean {
  const kinds = terms.map(({ kind }) => kind);
  return hasKind(terms.slice(kinds.indexOf('portion'), kinds.lastIndexOf('portion')), [
    ...TIME_KINDS,
    'mealHour',
  ]);
}

/** "Twenty minutes on the bag", "in 25 minutes" and "this morning" are not split. */
function getSplitCost(tokens: Token[], previous: Term | undefined, term: Term | undefined): number {
  if (!previous || !term) return 0;
  if (isVoiding(tokens, term) && getJoinCost(tokens, previous, term) <= COST.joinedComma)
    return COST.conflict;
  if (term.kind === 'rpe') return COST.brokenLink;
  if (tokens[previous.endIndex - 1]?.endsClause || getJoinCost(tokens, previous, term) > 0)
    return 0;
  const isLinked =
    (SIZE_KINDS.includes(previous.kind) &&
      hasPhraseBefore(tokens, term.startIndex, ['of', 'on', 'on the', 'in the'])) ||
    (SIZE_KINDS.includes(term.kind) && hasPhraseAt(tokens, previous.endIndex, ['in', 'for'])) ||
    (previous.kind === 'day' &&
      term.kind === 'periodHour' &&
      previous.endIndex === term.startIndex);
  return isLinked ? COST.brokenLink : 0;
}
