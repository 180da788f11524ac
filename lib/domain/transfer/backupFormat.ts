import { z } from 'zod';
import type { RecordType } from '@/types/records';
import { ImportError } from './importError';

const FORMAT_NAME = 'roundbook';
const FORMAT_VERSION = 1;

export interface BackupRecord {
  type: RecordType;
  id: string;
  updatedAt: number;
  data: Record<string, unknown>;
  /** The server had refused the record when it was exported. */
  isRejected?: true;
}

const headerSchema = z.object({ format: z.literal(FORMAT_NAME), version: z.int().positive() });

export function formatBackupHeader(exportedAt: string): string {
  return `{"format":"${FORMAT_NAME}","version":${FORMAT_VERSION},"exportedAt":"${exportedAt}","records":[`;
}

/** Formats the record at `index` on a line of its own, after the separator that precedes it. */
export function formatBackupRecord(record: BackupRecord, index: number): string {
  return `${index === 0 ? '' : ','}\n${JSON.stringify(record)}`;
}

export function formatBackupFooter(recordCount: number): string {
  return `\n],"recordCount":${recordCount}}\n`;
}

/** Returns the unvalidated records of a backup with any whitespace and key order. */
export function parseBackupText(text: string): unknown[] {
  const backup = parseJson(text);
  if (!backup && text.includes(`"${FORMAT_NAME}"`))
    throw new ImportError('incomplete_backup', 'backup is not valid JSON');
  checkHeader(backup);
  if (!Array.isArray(backup?.records))
    throw new ImportError('incomplete_backup', 'records must be an array');
  checkRecordCount(backup.recordCount, backup.records.length);
  return backup.records;
}

/** Yields the unvalidated records of a backup that has one record a line, as it was written. */
export function* parseBackupLines(lines: Iterable<string>): Generator<unknown> {
  let hasHeader = false;
  let expectedCount: unknown;
  let recordCount = 0;
  for (const rawLine of lines) {
    const line = rawLine.trim();
    if (line === '') continue;
    if (!hasHeader) {
      const header = parseJson(`${line}]}`);
      if (!header) throw new ImportError('backup_too_large', 'first line is not a backup header');
      checkHeader(header);
      hasHeader = true;
    } else if (line.startsWith(']')) {
      expectedCount = parseJson(`{"records":[${line}`)?.recordCount;
    } else {
      recordCount++;
      const record = parseJson(line.endsWith(',') ? line.slice(0, -1) : line);
      if (!record)
        throw new ImportError('incomplete_backup', `record ${recordCount} is not valid JSON`);
      yield record;
    }
  }
  checkRecordCount(expectedCount, recordCount);
}

function parseJson(text: string): Record<string, unknown> | null {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

function checkHeader(value: unknown): void {
  const header = headerSchema.safeParse(value).data;
  if (!header)
    throw new ImportError('not_a_backup', `format must be "${FORMAT_NAME}", with a version`);
  if (header.version > FORMAT_VERSION)
    throw new ImportError(
      'newer_version',
      `version must be at most ${FORMAT_VERSION}, got ${header.version}`,
    );
}

function checkRecordCount(expected: unknown, actual: number): void {
  if (expected !== actual)
    throw new ImportError(
      'incomplete_backup',
      `recordCount is ${expected}, but the file has ${actual} records`,
    );
}
