import { format } from 'date-fns/format';
import { createFoodSource } from '@/lib/adapters/nutrition/foodSource';
import { formatClock } from '@/lib/domain/common/duration';
import { formatAmount } from '@/lib/domain/nutrition/amounts';
import { parseDay } from '@/lib/domain/speech/parseDay';
import { parseSession } from '@/lib/domain/speech/parseSession';
import { getItemInstant } from '@/lib/domain/speech/spokenItem';
import { getRoundSetup } from '@/lib/domain/timer/roundSetup';

/** Wednesday 13 January 2027, 20:00. */
export const SPEECH_NOW_MS = +new Date(2027, 0, 13, 20);

const SQUAD = ['Alex Grant', 'Sam Okafor', 'Sam Reid', 'Noor Haddad', 'José Ortiz'].map((name) => ({
  userId: name,
  name,
}));
export const COACH_CONTEXT = { coachId: 'coach', squad: SQUAD };

const foodSource = createFoodSource();

export function parseTestDay(transcript, context = {}) {
  return parseDay(transcript, {
    nowMs: SPEECH_NOW_MS,
    weightUnit: 'kg',
    coachId: null,
    squad: [],
    createId: () => crypto.randomUUID(),
    findFoods: foodSource.find,
    ...context,
  });
}

/** Returns the values that a session is presented with as understood, and the text kept beside them. */
export function describeSession(transcript) {
  const { fields, assumptions } = parseSession(transcript, SPEECH_NOW_MS);
  const record = { startAt: SPEECH_NOW_MS, ...fields };
  return {
    values: describeItem({ type: 'session', record, assumptions }),
    keptText: fields.notes.toLowerCase(),
  };
}

export async function describeDay(transcript, context) {
  const { items, unreadPhrases } = await parseTestDay(transcript, context);
  const notes = items.flatMap(({ record }) => record.notes || []);
  return {
    values: items.map(describeItem).join(' | '),
    keptText: [...notes, ...unreadPhrases].join(' | ').toLowerCase(),
    unreadPhrases,
  };
}

/** Omits assumed values, except a day other than today. */
function describeItem(item) {
  const { type, record, assumptions } = item;
  const omitIfAssumed = (assumption, text) => (assumptions.includes(assumption) ? '' : text);
  const setup = record.rounds?.length ? getRoundSetup(record.rounds) : record.roundSetup;
  const instant = getItemInstant(item);
  const day = format(instant, 'EEEd');
  const isDurationDerived =
    setup &&
    record.durationSec === setup.roundCount * (setup.workSec + setup.restSec) - setup.restSec;
  const foodAmount = record.servingLabel
    ? `${record.servingCount} ${record.servingLabel}`
    : `${Math.round(record.quantityG)}g`;
  return [
    type.endsWith('booking') && 'book',
    omitIfAssumed('type', record.mode ?? record.type),
    setup &&
      `${setup.roundCount}x${omitIfAssumed('roundLength', setup.workSec)}${omitIfAssumed('rest', `/${setup.restSec}`)}`,
    record.distanceM && `${Math.round(record.distanceM)}m`,
    record.durationSec &&
      !isDurationDerived &&
      omitIfAssumed('duration', formatClock(record.durationSec)),
    record.durationMin && omitIfAssumed('duration', formatClock(record.durationMin * 60)),
    record.rpe && `rpe${record.rpe}`,
    record.sparringPartner && `vs ${record.sparringPartner}`,
    record.fighterIds?.join('+'),
    record.kg && `${formatAmount(record.kg, 1)}kg`,
    record.name && `${record.name} ${omitIfAssumed('amount', foodAmount)}`.trim(),
    record.ml && `water ${omitIfAssumed('amount', record.ml)}`.trim(),
    day !== format(SPEECH_NOW_MS, 'EEEd') && day,
    omitIfAssumed('time', format(instant, '@HH:mm')),
  ]
    .filter(Boolean)
    .join(' ');
}
