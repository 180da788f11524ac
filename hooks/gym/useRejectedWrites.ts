import type { UseQueryResult } from '@tanstack/react-query';
import { getText } from '@/i18n/getText';
import { deleteWrite, listWrites, type QueuedWrite, restoreWrite } from '@/lib/db/gym/writeQueue';
import { gymWrites } from '@/lib/db/schema/gym';
import { useDatabaseQuery } from '../data/useDatabaseQuery';
import { useUserRuntime } from '../runtime/useRuntime';
import { type Action, useAction } from '../ui/useAction';
import { useShowToast } from '../ui/useShowToast';

export function useRejectedWrites(): UseQueryResult<QueuedWrite[]> {
  return useDatabaseQuery({
    queryKey: ['rejectedGymWrites'],
    tables: [gymWrites],
    read: (db) => listWrites(db, 'rejected'),
  });
}

/** Deletes a rejected write and offers Undo. */
export function useDiscardWrite(): Action<[QueuedWrite]> {
  const { database } = useUserRuntime();
  const showToast = useShowToast();
  return useAction(async (write) => {
    await database.write((db) => deleteWrite(db, write));
    showToast({
      message: getText('gym.unsent.discarded'),
      action: {
        label: getText('common.undo'),
        onPress: () => database.write((db) => restoreWrite(db, write)),
      },
    });
  });
}
