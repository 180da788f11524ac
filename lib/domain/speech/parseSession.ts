import type { Session, SessionType } from '@/types/records';
import { toInstant } from '../common/dates';
import { isInRange } from '../common/numbers';
import { RPE_RANGE } from '../session/session';
import { type Clause, groupClauses, isSessionClause } from './clauses';
import { resolveTime } from './resolveTime';
import { formatNotes, readSessionTerms } from './sessionClause';
import { type Assumption, listAssumptions } from './spokenItem';
import { listFreeTextTerms, quoteTerms, sortRanges } from './terms/freeText';
import { scanTerms, splitLogTokens } from './terms/scanTerms';
import { findTerm, hasKind, SIZE_KINDS, type Term, TIME_KINDS } from './terms/term';
import { FILLER_PHRASES } from './terms/vocabulary';
import { hasPhraseAt, skipPhrases, type Token } from './tokens';

export interface SpokenSession {
  /** `notes` has every word that filled no other field. */
  fields: Partial<Session> & Pick<Session, 'notes'>;
  assumptions: Assumption[];
}

/** Reads one finished session. A second session in the transcript stays in the notes. */
export function parseSession(
  transcript: string,
  nowMs: number,
  defaultType: SessionType = 'other',
): SpokenSession {
  const tokens = splitLogTokens(transcript);
  const terms = addNoteTerms(tokens, scanTerms(tokens));
  const clause = selectSessionClause(tokens, terms);
  const { fields, assumptions, usedTerms } = readSessionTerms(
    { transcript, tokens },
    clause.terms,
    defaultType,
  );
  const time = resolveTime(clause, { nowMs, tense: 'past', durationSec: fields.durationSec });
  const timeTerms =
    time.instantMs <= nowMs ? TIME_KINDS.flatMap((kind) => findTerm(clause.terms, kind) ?? []) : [];
  const noteTerms = terms.filter((term) => !usedTerms.includes(term) && !timeTerms.includes(term));
  return {
    fields: {
      ...fields,
      ...(timeTerms.length > 0 && { startAt: toInstant(time.instantMs) }),
      notes: formatNotes(quoteTerms({ transcript, tokens }, terms, noteTerms)),
    },
    assumptions: [
      ...assumptions,
      ...listAssumptions({ time: timeTerms.length === 0 || time.isAssumed }),
    ],
  };
}

/** Reads only the RPE, so that nothing measured can change. Every other word is a note. */
export function parseDebrief(transcript: string): SpokenSession['fields'] {
  const tokens = splitLogTokens(transcript);
  const rpe = findTerm(scanTerms(tokens), 'rpe') ?? matchOpeningRating(tokens);
  if (!rpe) return { notes: formatNotes([transcript.trim()]) };
  const terms = addNoteTerms(tokens, [rpe]);
  const noteTerms = terms.filter((term) => term !== rpe);
  return {
    rpe: rpe.value,
    notes: formatNotes(quoteTerms({ transcript, tokens }, terms, noteTerms)),
  };
}

export function appendLine(existing: string, addition: string): string {
  return [existing.trim(), addition].filter(Boolean).join('\n');
}

function addNoteTerms(tokens: Token[], terms: Term[]): Term[] {
  return sortRanges([...terms, ...listFreeTextTerms(tokens, terms)]);
}

/** Joins the first session that has a size with the clauses that describe no other item. */
function selectSessionClause(tokens: Token[], terms: Term[]): Clause {
  const clauses = groupClauses(tokens, terms);
  const sessions = clauses.filter(isSessionClause);
  const sizedSessions = sessions.filter((clause) => hasKind(clause.terms, SIZE_KINDS));
  const main = sizedSessions[0] ?? sessions[0];
  const looseTerms = clauses
    .filter(({ head }) => !head)
    .flatMap((clause) => clause.terms)
    .filter(({ kind }) => sizedSessions.length === 0 || !SIZE_KINDS.includes(kind));
  const ratings = terms.filter(({ kind }) => kind === 'rpe');
  return { head: main?.head, tokens, terms: [...(main?.terms ?? []), ...looseTerms, ...ratings] };
}

/** The screen asks how hard it was, so "eight, felt sharp" is an answer. */
function matchOpeningRating(tokens: Token[]): Term<'rpe'> | undefined {
  const startIndex = skipPhrases(tokens, 0, FILLER_PHRASES);
  const endIndex = startIndex + 1;
  const { value, isPlural, endsClause } = tokens[startIndex] ?? {};
  const standsAlone =
    endsClause ||
    endIndex === tokens.length ||
    hasPhraseAt(tokens, endIndex, ['felt', 'worked', 'i']);
  if (value === undefined || isPlural || !standsAlone) return undefined;
  return Number.isInteger(value) && isInRange(value, RPE_RANGE)
    ? { kind: 'rpe', value, startIndex, endIndex }
    : undefined;
}
