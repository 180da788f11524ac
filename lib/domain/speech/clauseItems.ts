import { toInstant, toLocalDate } from '../common/dates';
import { buildBooking, buildPersonalBooking } from '../gym/bookings';
import { buildFoodEntry } from '../nutrition/entries';
import { measureFood } from '../nutrition/food';
import { buildSession } from '../session/session';
import { getRoundSetup } from '../timer/roundSetup';
import { type Clause, isSessionClause, isVoiding } from './clauses';
import { getTense, type ResolvedTime, resolveTime } from './resolveTime';
import { formatNotes, readSessionTerms, type SessionReading } from './sessionClause';
import { listAssumptions, type SpokenItem } from './spokenItem';
import { quoteTerms, type Utterance } from './terms/freeText';
import {
  filterTerms,
  findTerm,
  type Portion,
  type SpokenDay,
  type Term,
  type TermKind,
  TIME_KINDS,
} from './terms/term';

export interface ItemContext {
  nowMs: number;
  createId: () => string;
  /** Set for the coach of a gym, whose plans are gym bookings. */
  coachId: string | null;
}

interface ClauseSource {
  utterance: Utterance;
  clause: Clause;
  inheritedDay: SpokenDay | undefined;
}

interface ClauseItems {
  items: SpokenItem[];
  usedTerms: Term[];
}

const NO_ITEMS: ClauseItems = { items: [], usedTerms: [] };
const PLAN_KINDS: readonly TermKind[] = ['activity', 'rounds', 'workSec', 'restSec'];

export function readClauseItems(source: ClauseSource, context: ItemContext): ClauseItems {
  const { clause } = source;
  if (clause.terms.some((term) => isVoiding(source.utterance.tokens, term))) return NO_ITEMS;
  const { items, usedTerms } = isSessionClause(clause)
    ? readTraining(source, context)
    : readMeasurements(source, context);
  if (items.length === 0) return NO_ITEMS;
  return {
    items,
    usedTerms: [...usedTerms, ...TIME_KINDS.flatMap((kind) => findTerm(clause.terms, kind) ?? [])],
  };
}

function readTraining(
  { utterance, clause, inheritedDay }: ClauseSource,
  context: ItemContext,
): ClauseItems {
  const { nowMs, createId } = context;
  const reading = readSessionTerms(utterance, clause.terms, 'other');
  const session = buildSession({ id: createId(), source: 'voice', ...reading.fields }, nowMs);
  const time = resolveTime(clause, {
    nowMs,
    inheritedDay,
    tense: getTense(clause),
    durationSec: session.durationSec,
  });
  if (time.instantMs > nowMs) return readPlan(clause, reading, time, context);
  // A coach cannot log a fighter's session.
  if (clause.terms[0]?.kind === 'person' && clause.terms[0].value.length > 0) return NO_ITEMS;
  const noteTerms = clause.terms.filter(
    (term) =>
      !reading.usedTerms.includes(term) &&
      ['note', 'activity', 'person', 'distanceM', 'rounds'].includes(term.kind),
  );
  const record = {
    ...session,
    startAt: toInstant(time.instantMs),
    localDate: toLocalDate(time.instantMs),
    notes: formatNotes(quoteTerms(utterance, clause.terms, noteTerms)),
  };
  const assumptions = [...reading.assumptions, ...listAssumptions({ time: time.isAssumed })];
  return {
    items: [{ type: 'session', record, assumptions }],
    usedTerms: [...reading.usedTerms, ...noteTerms],
  };
}

function readPlan(
  { terms }: Clause,
  reading: SessionReading,
  time: ResolvedTime,
  { coachId, createId }: ItemContext,
): ClauseItems {
  const { type, rounds } = reading.fields;
  const plan = {
    id: createId(),
    type,
    startAt: toInstant(time.instantMs),
    roundSetup: rounds ? getRoundSetup(rounds) : null,
  };
  const usedTerms = reading.usedTerms.filter(({ kind }) => PLAN_KINDS.includes(kind));
  const duration = findTerm(terms, 'durationSec');
  const assumptions = [
    ...reading.assumptions.filter((assumption) => assumption !== 'duration'),
    ...listAssumptions({ time: time.isAssumed, duration: coachId !== null && !duration }),
  ];
  if (coachId === null)
    return {
      items: [{ type: 'personal_booking', record: buildPersonalBooking(plan), assumptions }],
      usedTerms,
    };
  const fighters = filterTerms(terms, 'person').filter(({ value }) => value.length > 0);
  const record = buildBooking({
    ...plan,
    coachId,
    fighterIds: [...new Set(fighters.flatMap(({ value }) => value))],
    ...(duration && { durationMin: Math.round(duration.value / 60) }),
  });
  return {
    items: [{ type: 'booking', record, assumptions }],
    usedTerms: [...usedTerms, ...fighters, ...(duration ? [duration] : [])],
  };
}

/** Reads a weigh-in, or foods and water. None of them can be in the future. */
function readMeasurements(
  { clause, inheritedDay }: ClauseSource,
  { nowMs, createId }: ItemContext,
): ClauseItems {
  const time = resolveTime(clause, { nowMs, inheritedDay, tense: 'past' });
  if (time.instantMs > nowMs || getTense(clause) === 'future') return NO_ITEMS;
  const { head, terms } = clause;
  if (head?.kind === 'weight') {
    const record = {
      id: createId(),
      kg: head.value.kg,
      measuredAt: toInstant(time.instantMs),
      localDate: toLocalDate(time.instantMs),
    };
    const assumptions = listAssumptions({ unit: head.value.isUnitAssumed, time: time.isAssumed });
    return { items: [{ type: 'weigh_in', record, assumptions }], usedTerms: [head] };
  }
  const portions = filterTerms(terms, 'portion');
  return {
    items: portions.map(({ value }) => buildPortionItem(value, createId(), time)),
    usedTerms: [...portions, ...filterTerms(terms, 'mealHour').slice(0, 1)],
  };
}

function buildPortionItem(portion: Portion, id: string, time: ResolvedTime): SpokenItem {
  const fields = {
    id,
    consumedAt: toInstant(time.instantMs),
    localDate: toLocalDate(time.instantMs),
  };
  const assumptions = listAssumptions({ amount: portion.isAmountAssumed, time: time.isAssumed });
  if ('ml' in portion)
    return { type: 'water_entry', record: { ...fields, ml: portion.ml }, assumptions };
  const { food, quantity } = portion;
  return {
    type: 'food_entry',
    record: buildFoodEntry(measureFood(food, quantity), fields),
    food,
    assumptions,
  };
}
