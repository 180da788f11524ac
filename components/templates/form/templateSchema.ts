import * as z from 'zod';
import { createNameSchema } from '@/components/ui/fields/fieldSchemas';
import { getText } from '@/i18n/getText';
import { MAX_SESSION_SEC } from '@/lib/domain/common/limits';
import { getRoundsDurationSec, SESSION_TYPES } from '@/lib/domain/session/session';
import { buildSetupRounds } from '@/lib/domain/timer/templates';
import type { Template } from '@/types/records';

/** The numbers come from steppers, which keep them in range. */
export function createTemplateSchema(): z.ZodType<Template, Template> {
  const durations = { workSec: z.number(), restSec: z.number() };
  return z
    .object({
      id: z.string(),
      name: createNameSchema(),
      type: z.enum(SESSION_TYPES),
      roundCount: z.number(),
      ...durations,
      stations: z.array(z.object({ name: createNameSchema(), ...durations })).nullable(),
    })
    .refine((template) => getRoundsDurationSec(buildSetupRounds(template)) <= MAX_SESSION_SEC, {
      path: ['roundCount'],
      message: getText('timer.circuits.tooLong'),
    });
}
