import { between, desc, gt, lte, sum } from 'drizzle-orm';
import { addLocalDays, type LocalDate } from '@/lib/domain/common/dates';
import { TRAINING_WINDOW_DAYS } from '@/lib/domain/nutrition/energy';
import {
  type BodyFigures,
  type DailyTargets,
  getDefaultTargets,
  getEnergyInputs,
} from '@/lib/domain/nutrition/targets';
import type { Profile, RecordChange } from '@/types/records';
import type { QueryBuilder } from '../database';
import { createChange } from '../records';
import { weighIns } from '../schema/camp';
import { nutritionTargets } from '../schema/nutrition';
import { sessions } from '../schema/sessions';

export const BODY_FIGURE_TABLES = [weighIns, sessions];

/** Reads only records up to `localDate`, so that a later weigh-in does not change a past day. */
export async function readBodyFigures(
  db: QueryBuilder,
  localDate: LocalDate,
): Promise<BodyFigures> {
  const [weighIn] = await db
    .select({ kg: weighIns.kg })
    .from(weighIns)
    .where(lte(weighIns.localDate, localDate))
    .orderBy(desc(weighIns.localDate), desc(weighIns.measuredAt))
    .limit(1);
  const [training] = await db
    .select({ durationSec: sum(sessions.durationSec).mapWith(Number) })
    .from(sessions)
    .where(
      between(sessions.localDate, addLocalDays(localDate, 1 - TRAINING_WINDOW_DAYS), localDate),
    );
  return {
    latestKg: weighIn?.kg ?? null,
    dailyTrainingHours: (training?.durationSec ?? 0) / 3600 / TRAINING_WINDOW_DAYS,
  };
}

/** Returns the latest targets saved on or before `localDate`, or that date's defaults. */
export async function readDailyTargets(
  db: QueryBuilder,
  profile: Profile,
  localDate: LocalDate,
): Promise<DailyTargets> {
  const [saved] = await db
    .select()
    .from(nutritionTargets)
    .where(lte(nutritionTargets.id, localDate))
    .orderBy(desc(nutritionTargets.id))
    .limit(1);
  if (saved) return saved;
  const figures = await readBodyFigures(db, localDate);
  return getDefaultTargets(getEnergyInputs(profile, figures, localDate));
}

/** Sets `targets` from `startDate`. The targets that a cut plan scheduled take only the water. */
export async function listTargetChanges(
  db: QueryBuilder,
  targets: DailyTargets,
  startDate: LocalDate,
): Promise<RecordChange[]> {
  const scheduled = await db
    .select()
    .from(nutritionTargets)
    .where(gt(nutritionTargets.id, startDate));
  return [
    createChange('nutrition_target', { ...targets, id: startDate }),
    ...scheduled.map((row) =>
      createChange('nutrition_target', { ...row, waterMl: targets.waterMl }),
    ),
  ];
}
