import * as z from 'zod';
import {
  allowBlank,
  createDecimalSchema,
  createParsedSchema,
  createTextSchema,
} from '@/components/ui/fields/fieldSchemas';
import { getText } from '@/i18n/getText';
import { getEditedLocalDate, toInstant } from '@/lib/domain/common/dates';
import { getDistanceQuantity, METERS_PER_UNIT } from '@/lib/domain/common/distance';
import { formatMinutesInput, parseMinutesInput } from '@/lib/domain/common/duration';
import { MAX_NAME_LENGTH, MAX_SESSION_SEC } from '@/lib/domain/common/limits';
import { ROADWORK_MODES, ROUND_SESSION_TYPES, SESSION_TYPES } from '@/lib/domain/session/session';
import {
  buildRounds,
  getRoundSetup,
  isSameRoundSetup,
  type RoundSetup,
} from '@/lib/domain/timer/roundSetup';
import type { DistanceUnit, Session } from '@/types/records';
import type { Clock } from '@/types/services/core';

const DISTANCE_RANGE = { min: 0.01, max: 1000 };

export interface SessionInput extends Pick<Session, 'type' | 'rpe' | 'notes'> {
  startAt: Date;
  duration: string;
  roundSetup: RoundSetup;
  sparringPartner: string;
  mode: NonNullable<Session['mode']>;
  distance: string;
}

export function toSessionInput(session: Session, unit: DistanceUnit): SessionInput {
  return {
    type: session.type,
    rpe: session.rpe,
    notes: session.notes,
    startAt: new Date(session.startAt),
    duration: formatMinutesInput(session.durationSec),
    roundSetup: getRoundSetup(session.rounds),
    sparringPartner: session.sparringPartner ?? '',
    mode: session.mode ?? 'run',
    distance: session.distanceM ? getDistanceQuantity(session.distanceM, unit).value : '',
  };
}

/** Converts the form to a session. A field that still shows the value of `original` keeps it exactly. */
export function createSessionSchema(
  original: Session,
  unit: DistanceUnit,
  clock: Clock,
): z.ZodType<Session, SessionInput> {
  const initial = toSessionInput(original, unit);
  const sessionSchema = z
    .object({
      type: z.enum(SESSION_TYPES),
      rpe: z.number().nullable(),
      notes: createTextSchema(),
      startAt: z
        .date()
        .refine(
          (date) => +date <= Math.max(clock.now(), +initial.startAt),
          getText('history.form.future'),
        ),
      duration: createParsedSchema(
        parseMinutesInput,
        { min: 1, max: MAX_SESSION_SEC },
        getText('history.form.durationRange'),
      ),
      roundSetup: z.custom<RoundSetup>(),
      sparringPartner: createTextSchema(MAX_NAME_LENGTH),
      mode: z.enum(ROADWORK_MODES),
      distance: allowBlank(createDecimalSchema(DISTANCE_RANGE)),
    })
    .transform(
      ({ type, rpe, notes, startAt, duration, roundSetup, sparringPartner, mode, distance }) => {
        const rounds = isSameRoundSetup(roundSetup, initial.roundSetup)
          ? original.rounds
          : buildRounds(roundSetup).map((round) => ({ ...original.rounds[round.index], ...round }));
        const distanceM =
          distance === Number(initial.distance)
            ? original.distanceM
            : distance && distance * METERS_PER_UNIT[unit];
        return {
          ...original,
          type,
          rpe,
          notes,
          startAt: toInstant(startAt),
          localDate: getEditedLocalDate(
            { instant: original.startAt, localDate: original.localDate },
            startAt,
          ),
          durationSec: duration,
          rounds: ROUND_SESSION_TYPES.includes(type) || original.source === 'timer' ? rounds : [],
          sparringPartner: sparringPartner || null,
          mode: type === 'roadwork' ? mode : null,
          distanceM: type === 'roadwork' ? distanceM : null,
        };
      },
    );
  return z.preprocess(clearHiddenFields, sessionSchema);
}

/** Blanks the text fields that `input.type` hides, so that their errors cannot block Save. */
function clearHiddenFields(input: SessionInput): SessionInput {
  return {
    ...input,
    sparringPartner: input.type === 'sparring' ? input.sparringPartner : '',
    distance: input.type === 'roadwork' ? input.distance : '',
  };
}
