import { strToU8 } from 'fflate';
import {
  countRecords,
  findRecordedRoute,
  RECORD_TYPES,
  type RecordCounts,
} from '@/lib/db/transfer/exportQueries';
import { toInstant, toLocalDate } from '@/lib/domain/common/dates';
import { sumBy } from '@/lib/domain/common/numbers';
import type { RecordType } from '@/types/records';
import type { FileFormat, OutputFile } from '@/types/services/transfer';
import type { UserContext } from '../userContext';
import {
  buildGpxFile,
  type ExportJob,
  writeBackup,
  writeCsvArchive,
  writeGpxArchive,
} from './exportWriters';
import { reportProgress, type TransferTask } from './transferTask';

export type ExportKind = 'backup' | 'spreadsheets' | 'routes';

interface Exporter {
  format: FileFormat;
  types: RecordType[];
  writeFile: (job: ExportJob) => Promise<void>;
}

const EXPORTERS: Record<ExportKind, Exporter> = {
  backup: { format: 'json', types: RECORD_TYPES, writeFile: writeBackup },
  spreadsheets: { format: 'zip', types: RECORD_TYPES, writeFile: writeCsvArchive },
  routes: { format: 'zip', types: ['route'], writeFile: writeGpxArchive },
};

// The approximate size of a record relative to a weigh-in, so that progress moves evenly.
const PROGRESS_WEIGHTS: Partial<RecordCounts> = { heart_rate_series: 40, route: 300 };

/** Writes one export in pages, then opens the share sheet. */
export function exportData(
  { database, services }: UserContext,
  kind: ExportKind,
  task: TransferTask,
): Promise<void> {
  const { format, types, writeFile } = EXPORTERS[kind];
  const nowMs = services.clock.now();
  const file = services.fileSharing.createFile(`roundbook-${kind}-${toLocalDate(nowMs)}`, format);
  const sumWeights = (counts: Partial<RecordCounts>): number =>
    sumBy(types, (type) => (counts[type] ?? 0) * (PROGRESS_WEIGHTS[type] ?? 1));

  return writeAndShare(file, async () => {
    const totalWeight = sumWeights(await database.read(countRecords));
    const writtenCounts: Partial<RecordCounts> = {};
    await writeFile({
      database,
      file,
      exportedAt: toInstant(nowMs),
      onPage(type, writtenCount) {
        writtenCounts[type] = Math.max(writtenCounts[type] ?? 0, writtenCount);
        reportProgress(task, sumWeights(writtenCounts) / totalWeight);
      },
    });
    reportProgress(task, 1);
  });
}

export async function shareRoute(
  { database, services }: UserContext,
  sessionId: string,
): Promise<void> {
  const recordedRoute = await database.read((db) => findRecordedRoute(db, sessionId));
  if (!recordedRoute) throw new Error(`session has no route, sessionId=${sessionId}`);
  const { baseName, text } = buildGpxFile(recordedRoute);
  const file = services.fileSharing.createFile(baseName, 'gpx');
  await writeAndShare(file, async () => file.appendBytes(strToU8(text)));
}

async function writeAndShare(file: OutputFile, writeContent: () => Promise<void>): Promise<void> {
  try {
    await writeContent();
  } catch (error) {
    file.discard();
    throw error;
  }
  await file.share();
}
