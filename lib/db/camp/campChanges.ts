import { isCutClosed } from '@/lib/domain/camp/makeWeight';
import { addLocalDays, type LocalDate } from '@/lib/domain/common/dates';
import type { Macros } from '@/lib/domain/nutrition/macros';
import type { DailyTargets } from '@/lib/domain/nutrition/targets';
import type { Camp, RecordChange } from '@/types/records';

import type { QueryBuilder } from '../database';
import { createChange } from '../records';
import { findRecord } from '../recordTables';

export interface CampUpdate {
  changes: RecordChange[];
  undoChanges: RecordChange[];
  endsDeficit: boolean;
}

/** Sets `targets` from `today`, and schedules `maintenanceMacros` for the day after the weigh-in. */
export function listCutPlanChanges(
  camp: Camp,
  targets: DailyTargets,
  maintenanceMacros: Macros,
  today: LocalDate,
): RecordChange[] {
  return [
    createChange('nutrition_target', { ...targets, id: today }),
    createChange('nutrition_target', {
      ...targets,
      ...maintenanceMacros,
      id: getMaintenanceDate(camp),
    }),
  ];
}

/**
 * Builds the changes that save `camp`, or delete the camp `id` when it is null. If that makes an
 * applied cut plan obsolete, its scheduled maintenance targets move to `today`.
 */
export async function buildCampUpdate(
  db: QueryBuilder,
  id: string,
  camp: Camp | null,
  today: LocalDate,
): Promise<CampUpdate> {
  const stored = await findRecord(db, 'camp', id);
  const changes: RecordChange[] = [{ type: 'camp', id, record: camp }];
  const undoChanges: RecordChange[] = [{ type: 'camp', id, record: stored }];
  const maintenance =
    stored && today <= stored.weighInDate && isPlanObsolete(stored, camp, today)
      ? await findRecord(db, 'nutrition_target', getMaintenanceDate(stored))
      : null;
  if (maintenance) {
    const type = 'nutrition_target';
    changes.push(
      { type, id: maintenance.id, record: null },
      createChange(type, { ...maintenance, id: today }),
    );
    undoChanges.push(createChange(type, maintenance), {
      type,
      id: today,
      record: await findRecord(db, type, today),
    });
  }
  return { changes, undoChanges, endsDeficit: maintenance !== null };
}

function getMaintenanceDate({ weighInDate }: Camp): LocalDate {
  return addLocalDays(weighInDate, 1);
}

function isPlanObsolete(stored: Camp, camp: Camp | null, today: LocalDate): boolean {
  return (
    camp === null ||
    isCutClosed(camp, today) ||
    camp.weighInDate !== stored.weighInDate ||
    camp.targetKg !== stored.targetKg
  );
}
