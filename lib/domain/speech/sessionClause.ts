import type { Session, SessionType } from '@/types/records';
import { MAX_NAME_LENGTH } from '../common/limits';
import { getRoundsDurationSec, ROUND_SESSION_TYPES } from '../session/session';
import { buildRounds, DEFAULT_ROUND_SETUP } from '../timer/roundSetup';
import { type Assumption, listAssumptions } from './spokenItem';
import { quoteTerms, type Utterance } from './terms/freeText';
import { filterTerms, findTerm, type Term } from './terms/term';

const MIN_USUAL_WORK_SEC = 120;

export interface SessionReading {
  /** Has only the fields that were said, or that follow from them. */
  fields: Partial<Session> & Pick<Session, 'type'>;
  assumptions: Assumption[];
  usedTerms: Term[];
}

/** Reads everything but the time and the notes. */
export function readSessionTerms(
  utterance: Utterance,
  terms: Term[],
  defaultType: SessionType,
): SessionReading {
  const activity = findTerm(terms, 'activity')?.value;
  const type = activity?.type ?? inferType(terms, defaultType);
  const distance = type === 'roadwork' ? findTerm(terms, 'distanceM') : undefined;
  const rounds = ROUND_SESSION_TYPES.includes(type) ? findTerm(terms, 'rounds') : undefined;
  const work = rounds && !rounds.value.workSec ? findTerm(terms, 'workSec') : undefined;
  const workSec = rounds?.value.workSec ?? work?.value;
  const rest = rounds && findTerm(terms, 'restSec');
  // A duration shorter than the rounds belongs to something else.
  const minDurationSec = (rounds?.value.roundCount ?? 0) * (workSec ?? MIN_USUAL_WORK_SEC);
  const duration = filterTerms(terms, 'durationSec').find(({ value }) => value >= minDurationSec);
  const rpe = findTerm(terms, 'rpe');
  const partner = type === 'sparring' ? findTerm(terms, 'person') : undefined;

  const fields: SessionReading['fields'] = { type };
  if (activity?.mode) fields.mode = activity.mode;
  if (distance) fields.distanceM = distance.value;
  if (rounds) {
    fields.rounds = buildRounds({
      ...DEFAULT_ROUND_SETUP,
      ...rounds.value,
      ...(work && { workSec: work.value }),
      ...(rest && { restSec: rest.value }),
    });
    fields.durationSec = getRoundsDurationSec(fields.rounds);
  }
  if (duration) fields.durationSec = duration.value;
  if (rpe) fields.rpe = rpe.value;
  if (partner)
    fields.sparringPartner = quoteTerms(utterance, terms, [partner])
      .join('')
      .slice(0, MAX_NAME_LENGTH);

  const typeNames = filterTerms(terms, 'activity').filter(
    ({ value }) => value.type === type && !value.isSpecific,
  );
  return {
    fields,
    assumptions: listAssumptions({
      type: !activity,
      duration: !duration && !rounds,
      roundLength: rounds && workSec === undefined,
      rest: rounds && !rest,
    }),
    usedTerms: [...typeNames, distance, rounds, work, rest, duration, rpe, partner].filter(
      (term) => term !== undefined,
    ),
  };
}

function inferType(terms: Term[], defaultType: SessionType): SessionType {
  if (findTerm(terms, 'distanceM')) return 'roadwork';
  const hasOpponent = findTerm(terms, 'rounds') && findTerm(terms, 'person');
  return defaultType === 'other' && hasOpponent ? 'sparring' : defaultType;
}

export function formatNotes(quotations: string[]): string {
  const notes = quotations.join(', ');
  return notes.charAt(0).toUpperCase() + notes.slice(1);
}
