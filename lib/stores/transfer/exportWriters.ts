import { strToU8 } from 'fflate';
import { getText } from '@/i18n/getText';
import type { Database } from '@/lib/db/database';
import {
  findNextRouteId,
  findRecordedRoute,
  listFieldNames,
  listRecordPage,
  RECORD_TYPES,
  type VersionedRow,
} from '@/lib/db/transfer/exportQueries';
import {
  formatBackupFooter,
  formatBackupHeader,
  formatBackupRecord,
} from '@/lib/domain/transfer/backupFormat';
import { BYTE_ORDER_MARK, formatCsvRows, listCsvLayouts } from '@/lib/domain/transfer/csvLayouts';
import { formatGpx, type RecordedRoute } from '@/lib/domain/transfer/gpx';
import type { RecordType } from '@/types/records';
import type { OutputFile } from '@/types/services/transfer';
import { createZipWriter } from './zipWriter';

export interface ExportJob {
  database: Database;
  file: OutputFile;
  exportedAt: string;
  /** Called after each page with the number of records of `type` written so far. */
  onPage: (type: RecordType, writtenCount: number) => void;
}

export async function writeBackup(job: ExportJob): Promise<void> {
  const appendText = (text: string): void => job.file.appendBytes(strToU8(text));
  let recordCount = 0;
  appendText(formatBackupHeader(job.exportedAt));
  for (const type of RECORD_TYPES) {
    await visitPages(job, type, (rows) => {
      const lines = rows.map(({ record: { id, ...data }, updatedAt, syncState }) =>
        formatBackupRecord(
          { type, id, updatedAt, data, ...(syncState === 'rejected' && { isRejected: true }) },
          recordCount++,
        ),
      );
      appendText(lines.join(''));
    });
  }
  appendText(formatBackupFooter(recordCount));
}

export async function writeCsvArchive(job: ExportJob): Promise<void> {
  const zip = createZipWriter(job.file);
  for (const type of RECORD_TYPES) {
    for (const { baseName, header, formatRecords } of listCsvLayouts(type, listFieldNames(type))) {
      const entry = zip.addEntry(`${baseName}.csv`);
      entry.appendText(BYTE_ORDER_MARK + formatCsvRows([header]));
      await visitPages(job, type, (rows) =>
        entry.appendText(formatRecords(rows.map(({ record }) => record))),
      );
      entry.close();
    }
  }
  zip.close();
}

export async function writeGpxArchive({ database, file, onPage }: ExportJob): Promise<void> {
  const zip = createZipWriter(file);
  const countByName = new Map<string, number>();
  const findNextId = (afterId: string): Promise<string | undefined> =>
    database.read((db) => findNextRouteId(db, afterId));
  let routeCount = 0;
  for (let id = await findNextId(''); id !== undefined; id = await findNextId(id)) {
    const sessionId = id;
    const recordedRoute = await database.read((db) => findRecordedRoute(db, sessionId));
    if (recordedRoute) {
      const { baseName, text } = buildGpxFile(recordedRoute);
      const nameCount = (countByName.get(baseName) ?? 0) + 1;
      countByName.set(baseName, nameCount);
      zip.addFile(nameCount === 1 ? `${baseName}.gpx` : `${baseName}-${nameCount}.gpx`, text);
    }
    onPage('route', ++routeCount);
  }
  zip.close();
}

export function buildGpxFile(recordedRoute: RecordedRoute): { baseName: string; text: string } {
  const { localDate } = recordedRoute.session;
  const mode = recordedRoute.session.mode ?? 'run';
  return {
    baseName: `${localDate}-${mode}`,
    text: formatGpx(recordedRoute, `${getText(`common.modes.${mode}`)} ${localDate}`),
  };
}

/** Each page is a separate read, so that a running timer's writes are not held up. */
async function visitPages(
  { database, onPage }: ExportJob,
  type: RecordType,
  visitPage: (rows: VersionedRow[]) => void,
): Promise<void> {
  let afterId = '';
  let rowCount = 0;
  for (;;) {
    const rows = await database.read((db) => listRecordPage(db, type, afterId));
    const lastRow = rows.at(-1);
    if (!lastRow) return;
    visitPage(rows);
    afterId = lastRow.record.id;
    rowCount += rows.length;
    onPage(type, rowCount);
  }
}
