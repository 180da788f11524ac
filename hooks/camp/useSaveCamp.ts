import { useState } from 'react';

import { getText } from '@/i18n/getText';
import { createChange } from '@/lib/db/records';
import { findLatestWeighIn } from '@/lib/db/weight/weighIns';
import { buildPhases, listPhaseLengths, proposePhaseLengths } from '@/lib/domain/camp/phases';
import { toInstant, toLocalDate } from '@/lib/domain/common/dates';
import type { Camp } from '@/types/records';

import { useFeatureAccess } from '../account/useAccount';
import { useSaveAndClose } from '../data/useSaveAndClose';
import { useUserRuntime } from '../runtime/useRuntime';

export type CampFields = Omit<Camp, 'id' | 'startKg' | 'phases' | 'officialKg' | 'result'>;

/** Returns a function that saves a camp. `currentKg` becomes the first weigh-in when there is none. */
export function useSaveCamp(
  original: Camp | null,
): (fields: CampFields, currentKg: number) => Promise<void> {
  const { database, services } = useUserRuntime();
  const saveAndClose = useSaveAndClose();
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

    const changes = [
      createChange('camp', {
        ...fields,
        id: original?.id ?? newId,
        startKg: startWeighIn?.kg ?? original?.startKg ?? currentKg,
        phases: buildPhases(fields, phaseLengths),
        // A postponement reopens the camp.
        officialKg: original && fields.weighInDate <= today ? original.officialKg : null,
        result: original && fields.fightDate <= today ? original.result : null,
      }),
    ];
    if (!latestWeighIn)
      changes.push(
        createChange('weigh_in', {
          id: services.createId(),
          measuredAt: toInstant(nowMs),
          localDate: today,
          kg: currentKg,
        }),
      );
    await saveAndClose(changes, getText('camp.form.saved'));
  };
}
