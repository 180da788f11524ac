import { createChange } from '@/lib/db/records';
import { exportData } from '@/lib/stores/transfer/exportData';
import { openTestRuntime } from '../../helpers/testRuntime';
import { createSampleRecords, createTestTask, getSharedFile } from '../../helpers/transfer';

export async function openSampleRuntime() {
  const runtime = await openTestRuntime();
  await runtime.records.applyChanges(
    Object.entries(createSampleRecords()).map(([type, record]) => createChange(type, record)),
  );
  return runtime;
}

export async function exportBlob(runtime, kind) {
  await exportData(runtime, kind, createTestTask());
  return getSharedFile(runtime).content;
}
