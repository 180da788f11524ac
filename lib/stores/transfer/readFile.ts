import {
  type BackupRecord,
  parseBackupLines,
  parseBackupText,
} from '@/lib/domain/transfer/backupFormat';
import { ImportError, MAX_IMPORT_BYTES } from '@/lib/domain/transfer/importError';
import { validateRecord } from '@/lib/domain/transfer/validateRecord';
import type { InputFile } from '@/types/services/transfer';

const CHUNK_BYTES = 256 * 1024;
const MAX_BATCH_RECORDS = 500;
// The server accepts no larger record.
const MAX_LINE_LENGTH = 8 * 1024 * 1024;

export interface BackupBatch {
  records: BackupRecord[];
  /** The part of the file that has been read, from 0 to 1. */
  fraction: number;
  /** Counts the rejected, invalid records left out so far. */
  unusableCount: number;
}

export function readFileText(file: InputFile): string {
  if (file.sizeBytes === 0) throw new ImportError('empty_file', 'sizeBytes is 0');
  if (file.sizeBytes > MAX_IMPORT_BYTES)
    throw new ImportError(
      'file_too_large',
      `sizeBytes must be at most ${MAX_IMPORT_BYTES}, got ${file.sizeBytes}`,
    );
  return new TextDecoder().decode(file.readBytes(0, file.sizeBytes));
}

/** Yields validated records. A file over MAX_IMPORT_BYTES is never in memory as a whole. */
export function* readBackupBatches(file: InputFile): Generator<BackupBatch> {
  let offset = 0;
  const values =
    file.sizeBytes > MAX_IMPORT_BYTES
      ? parseBackupLines(readLines(file, (chunkOffset) => (offset = chunkOffset)))
      : parseBackupText(readFileText(file));

  let records: BackupRecord[] = [];
  let recordCount = 0;
  let unusableCount = 0;
  let batchOffset = 0;
  for (const value of values) {
    const record = validateRecord(value, ++recordCount);
    if (record) records.push(record);
    else unusableCount++;
    if (records.length < MAX_BATCH_RECORDS && offset === batchOffset) continue;
    yield {
      records,
      unusableCount,
      fraction: Array.isArray(values) ? recordCount / values.length : offset / file.sizeBytes,
    };
    records = [];
    batchOffset = offset;
  }
  yield { records, unusableCount, fraction: 1 };
}

function* readLines(file: InputFile, onChunk: (offset: number) => void): Generator<string> {
  const decoder = new TextDecoder();
  let partialLine = '';
  for (let offset = 0; offset < file.sizeBytes; offset += CHUNK_BYTES) {
    onChunk(offset);
    const text = decoder.decode(file.readBytes(offset, CHUNK_BYTES), { stream: true });
    const lines = (partialLine + text).split('\n');
    partialLine = lines.pop() ?? '';
    yield* lines;
    if (partialLine.length > MAX_LINE_LENGTH)
      throw new ImportError('backup_too_large', `line length must be at most ${MAX_LINE_LENGTH}`);
  }
  yield partialLine;
}
