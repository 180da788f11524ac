import { getText } from '@/i18n/getText';
import type { RecordType } from '@/types/records';
import { useDeleteRecord } from './useRecords';

/** Returns the `deletion` of a FormScreen. */
export function useDeletion(
  type: RecordType,
  { id, name }: { id: string; name: string },
  label: string = getText('common.deleteEntry'),
): { label: string; onDelete: () => Promise<void> } {
  const deleteRecord = useDeleteRecord();
  return {
    label,
    onDelete: () => deleteRecord(type, id, getText('common.entryDeleted', { name })),
  };
}
