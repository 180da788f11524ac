import type { Round, Session, SessionType, Template } from '@/types/records';
import type { Range } from '../common/numbers';
import { getRoundsDurationSec } from '../session/session';
import { buildRounds, type RoundSetup } from './roundSetup';
import type { TimerPlan } from './timerRun';

export type TemplateFeature = 'templates' | 'circuits';

export type Station = NonNullable<Template['stations']>[number];

/** What the timer starts from: the setup form or a template. With `stations`, `roundCount` is the lap count. */
export interface TimerSetup extends RoundSetup {
  type: SessionType;
  name?: string;
  stations?: Station[] | null;
  templateId?: string;
}

export const MAX_STATION_COUNT = 20;
export const STATION_WORK_RANGE_SEC: Range = { min: 10, max: 600 };
export const DEFAULT_STATION: Station = { name: '', workSec: 45, restSec: 15 };

/** A circuit has one round per station and lap. The last round has no rest. */
export function buildSetupRounds({ stations, ...setup }: Omit<TimerSetup, 'type'>): Round[] {
  if (!stations) return buildRounds(setup);
  return Array.from({ length: setup.roundCount }, () => stations)
    .flat()
    .map(({ name, workSec, restSec }, index, rounds) => ({
      index,
      stationName: name,
      workSec,
      restSec: index < rounds.length - 1 ? restSec : 0,
    }));
}

export function buildTimerPlan(setup: TimerSetup, preparationSec: number): TimerPlan {
  return {
    type: setup.type,
    name: setup.name,
    rounds: buildSetupRounds(setup),
    stationCount: setup.stations?.length,
    preparationSec,
    templateId: setup.templateId ?? null,
  };
}

/** Returns the fields of a session that completed `template`. */
export function buildSessionDraft(template: Template): Partial<Session> {
  const rounds = buildSetupRounds(template);
  return {
    type: template.type,
    rounds,
    durationSec: getRoundsDurationSec(rounds),
    templateId: template.id,
  };
}

export function getTemplateFeature({ stations }: Pick<TimerSetup, 'stations'>): TemplateFeature {
  return stations ? 'circuits' : 'templates';
}
