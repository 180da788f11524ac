import type { UseQueryResult } from '@tanstack/react-query';
import { useRef } from 'react';
import { getText } from '@/i18n/getText';
import { findRecord, RECORD_TABLES } from '@/lib/db/recordTables';
import type { RecordOf, RecordType } from '@/types/records';
import { useUserRuntime } from '../runtime/useRuntime';
import { useShowToast } from '../ui/useShowToast';
import { useDatabaseQuery } from './useDatabaseQuery';

const DOUBLE_TAP_MS = 400;

/** The data is null when `id` is undefined or the record does not exist. */
export function useRecord<T extends RecordType>(
  type: T,
  id: string | undefined,
): UseQueryResult<RecordOf<T> | null> {
  return useDatabaseQuery({
    queryKey: ['record', type, id],
    tables: [RECORD_TABLES[type]],
    read: async (db) => (id === undefined ? null : findRecord(db, type, id)),
  });
}

/** Returns a function that deletes a record and shows `message` with Undo. */
export function useDeleteRecord(): (
  type: RecordType,
  id: string,
  message: string,
) => Promise<void> {
  const { records } = useUserRuntime();
  const showToast = useShowToast();
  return async (type, id, message) => {
    const undoChanges = await records.deleteRecord(type, id);
    if (undoChanges.length > 0)
      showToast({
        message,
        action: { label: getText('common.undo'), onPress: () => records.applyChanges(undoChanges) },
      });
  };
}

/** Returns a function for one-tap logging. It ignores a double tap, and shows `message` with Undo. */
export function useQuickSave(): <T extends RecordType>(
  type: T,
  record: RecordOf<T>,
  message: string,
) => Promise<void> {
  const { records, services } = useUserRuntime();
  const showToast = useShowToast();
  const lastSaveMsRef = useRef(0);
  return async (type, record, message) => {
    const nowMs = services.clock.now();
    if (Math.abs(nowMs - lastSaveMsRef.current) < DOUBLE_TAP_MS) return;
    lastSaveMsRef.current = nowMs;
    await records.saveRecord(type, record);
    services.haptics.playHaptic('success');
    showToast({
      message,
      action: {
        label: getText('common.undo'),
        onPress: () => records.deleteRecord(type, record.id),
      },
    });
  };
}
