import { updateDependentScores } from '@/lib/db/readiness/readinessDays';
import { sessions } from '@/lib/db/schema/sessions';
import type { RecordCounts } from '@/lib/db/transfer/exportQueries';
import {
  compareRecords,
  type RestoreStatus,
  writeRestoredRecords,
} from '@/lib/db/transfer/restoreRecords';
import type { LocalDate } from '@/lib/domain/common/dates';
import type { InputFile } from '@/types/services/transfer';
import type { UserContext } from '../userContext';
import { readBackupBatches } from './readFile';
import { reportProgress, type TransferTask } from './transferTask';

export interface RestoreOptions {
  restoresDeleted: boolean;
  /** Applies to the profile of another account. */
  replacesProfile: boolean;
}

export interface RestorePreview {
  countByStatus: Record<RestoreStatus, number>;
  /** Counts the missing and newer records. */
  countByType: Partial<RecordCounts>;
  unusableCount: number;
  defaultOptions: RestoreOptions;
}

/** Validates the whole of `file` and compares it with the database. Writes nothing. */
export async function previewRestore(
  { database, userId }: UserContext,
  file: InputFile,
  task: TransferTask,
): Promise<RestorePreview> {
  const countByStatus = { missing: 0, newer: 0, current: 0, deleted: 0, other_profile: 0 };
  const countByType: Partial<RecordCounts> = {};
  let unusableCount = 0;
  for (const batch of readBackupBatches(file)) {
    const compared = await database.read((db) => compareRecords(db, userId, batch.records));
    for (const { type, status } of compared) {
      countByStatus[status]++;
      if (status === 'missing' || status === 'newer')
        countByType[type] = (countByType[type] ?? 0) + 1;
    }
    unusableCount = batch.unusableCount;
    reportProgress(task, batch.fraction);
  }
  const sessionCount = await database.read(async (db) => db.$count(sessions));
  return {
    countByStatus,
    countByType,
    unusableCount,
    defaultOptions: { restoresDeleted: false, replacesProfile: sessionCount === 0 },
  };
}

export function listRestoredStatuses({
  restoresDeleted,
  replacesProfile,
}: RestoreOptions): RestoreStatus[] {
  const statuses: RestoreStatus[] = ['missing', 'newer'];
  if (restoresDeleted) statuses.push('deleted');
  if (replacesProfile) statuses.push('other_profile');
  return statuses;
}

/** Restores `file` in one transaction and returns the number of records written. */
export function restoreBackup(
  { database, userId, services }: UserContext,
  file: InputFile,
  options: RestoreOptions,
  task: TransferTask,
): Promise<number> {
  const statuses = listRestoredStatuses(options);
  return database.write(async (db) => {
    const readinessDates: LocalDate[] = [];
    let restoredCount = 0;
    for (const { records, fraction } of readBackupBatches(file)) {
      const compared = await compareRecords(db, userId, records);
      const restored = compared.filter((record) => statuses.includes(record.status));
      await writeRestoredRecords(db, restored);
      for (const { type, id } of restored) if (type === 'readiness') readinessDates.push(id);
      restoredCount += restored.length;
      reportProgress(task, fraction);
    }
    // Restored days and stored days can share a baseline.
    await updateDependentScores(db, readinessDates, services.clock.now());
    return restoredCount;
  });
}
