import * as z from 'zod';
import { createParsedSchema, createTextSchema } from '@/components/ui/fields/fieldSchemas';
import { getText } from '@/i18n/getText';
import { parseMinutesInput } from '@/lib/domain/common/duration';
import { MAX_NAME_LENGTH, MAX_SESSION_SEC } from '@/lib/domain/common/limits';
import { EDIT_SCOPES, isWeekly } from '@/lib/domain/gym/bookings';
import { ROUND_SESSION_TYPES, SESSION_TYPES } from '@/lib/domain/session/session';
import { DEFAULT_ROUND_SETUP, type RoundSetup } from '@/lib/domain/timer/roundSetup';
import type { Booking } from '@/types/gym';
import type { PersonalBooking } from '@/types/records';
import { INSTANT_SCHEMA } from '../instantSchema';

/** The fields that gym bookings and personal bookings share. */
type SessionPlan = Omit<PersonalBooking, 'id' | 'localDate'>;

const PLAN_FIELDS = z.object({
  type: z.enum(SESSION_TYPES),
  startAt: INSTANT_SCHEMA,
  venue: createTextSchema(MAX_NAME_LENGTH).transform((text) => text || null),
  roundSetup: z.custom<RoundSetup>().transform((setup) => (setup.roundCount > 0 ? setup : null)),
  reminderMin: z.array(z.number()),
});

export const PERSONAL_BOOKING_SCHEMA = PLAN_FIELDS.transform(omitHiddenRounds);

export const BOOKING_SCHEMA = PLAN_FIELDS.extend({
  durationMin: createParsedSchema(
    parseMinutesInput,
    { min: 60, max: MAX_SESSION_SEC },
    getText('gym.bookings.durationRange'),
  ).transform((durationSec) => Math.round(durationSec / 60)),
  fighterIds: z.array(z.string()).min(1, getText('gym.picker.required')),
  repeatsWeekly: z.boolean(),
  scope: z.enum(EDIT_SCOPES),
}).transform(omitHiddenRounds);

export type PlanInput = z.input<typeof PLAN_FIELDS>;
export type BookingInput = z.input<typeof BOOKING_SCHEMA>;

export function toPlanInput({
  type,
  startAt,
  venue,
  roundSetup,
  reminderMin,
}: SessionPlan): PlanInput {
  return {
    type,
    startAt: new Date(startAt),
    venue: venue ?? '',
    roundSetup: roundSetup ?? { ...DEFAULT_ROUND_SETUP, roundCount: 0 },
    reminderMin,
  };
}

export function toBookingInput(booking: Booking): BookingInput {
  return {
    ...toPlanInput(booking),
    durationMin: String(booking.durationMin),
    fighterIds: booking.fighterIds,
    repeatsWeekly: isWeekly(booking),
    scope: 'single',
  };
}

function omitHiddenRounds<T extends SessionPlan>(plan: T): T {
  return ROUND_SESSION_TYPES.includes(plan.type) ? plan : { ...plan, roundSetup: null };
}
