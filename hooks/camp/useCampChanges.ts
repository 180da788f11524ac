import { useState } from 'react';

import { getText } from '@/i18n/getText';
import { buildCampUpdate } from '@/lib/db/camp/campChanges';
import { createChange } from '@/lib/db/records';
import { findLatestWeighIn } from '@/lib/db/weight/weighIns';
import { buildPhases, listPhaseLengths, proposePhaseLengths } from '@/lib/domain/camp/phases';
import { toInstant, toLocalDate } from '@/lib/domain/common/dates';
import type { Camp, RecordChange } from '@/types/records';

import { useFeatureAccess } from '../account/useAccount';
import { useSaveAndClose } from '../data/useSaveAndClose';
import { useToday } from '../runtime/useClock';
import { useUserRuntime } from '../runtime/useRuntime';
import { useShowToast } from '../ui/useShowToast';

export type CampFields = Omit<Camp, 'id' | 'startKg' | 'phases' | 'officialKg' | 'result'>;

/** Returns a function that saves `camp` with `otherChanges` and closes the form. */
export function useSaveCamp(): (camp: Camp, otherChanges?: RecordChange[]) => Promise<void> {
  const { database } = useUserRuntime();
  const today = useToday();
  const saveAndClose = useSaveAndClose();

  return async (camp, otherChanges = []) => {
    const { changes, endsDeficit } = await database.read((db) =>
      buildCampUpdate(db, camp.id, camp, today),
    );
    await saveAndClose(
      [...changes, ...otherChanges],
      getText(endsDeficit ? 'camp.form.savedWithTargets' : 'camp.form.saved'),
    );
  };
}

/** Unlike useDeleteRecord, the delete and its Undo also cover the targets of an applied cut plan. */
export function useDeleteCamp(): (id: string) => Promise<void> {
  const { database, records } = useUserRuntime();
  const today = useToday();
  const showToast = useShowToast();

  return async (id) => {
    const { changes, undoChanges, endsDeficit } = await database.read((db) =>
      buildCampUpdate(db, id, null, today),
    );
    await records.applyChanges(changes);
    showToast({
      message: getText(endsDeficit ? 'camp.form.deletedWithTargets' : 'camp.form.deleted'),
      action: { label: getText('common.undo'), onPress: () => records.applyChanges(undoChanges) },
    });
  };
}

/** Returns the camp form's submit handler. `currentKg` becomes the first weigh-in when there is none. */
export function useSubmitCampForm(
  original: Camp | null,
): (fields: CampFields, currentKg: number) => Promise<void> {
  const { database, services } = useUserRuntime();
  const saveCamp = useSaveCamp();
  const canUsePhases = useFeatureAccess('camp_phases') === 'allowed';
  const [newId] = useState(services.createId);

  return async (fields, currentKg) => {
    const nowMs = services.clock.now();
    const today = toLocalDate(nowMs);
    const latestWeighIn = await database.read(findLatestWeighIn);
    const startWeighIn = await database.read((db) => findLatestWeighIn(db, fields.startDate));
    const phaseLengths =
      !original && canUsePhases
        ? proposePhaseLengths(fields, (key) => getText(`camp.phases.names.${key}`))
        : listPhaseLengths(original?.phases ?? []);

    const camp = {
      ...fields,
      id: original?.id ?? newId,
      startKg: startWeighIn?.kg ?? original?.startKg ?? currentKg,
      phases: buildPhases(fields, phaseLengths),
      // A postponement reopens the camp.
      officialKg: original && fields.weighInDate <= today ? original.officialKg : null,
      result: original && fields.fightDate <= today ? original.result : null,
    };
    const weighIn = {
      id: services.createId(),
      measuredAt: toInstant(nowMs),
      localDate: today,
      kg: currentKg,
    };
    await saveCamp(camp, latestWeighIn ? [] : [createChange('weigh_in', weighIn)]);
  };
}
