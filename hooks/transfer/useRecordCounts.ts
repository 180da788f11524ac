import type { UseQueryResult } from '@tanstack/react-query';
import { RECORD_TABLES } from '@/lib/db/recordTables';
import { countRecords, type RecordCounts } from '@/lib/db/transfer/exportQueries';
import { useDatabaseQuery } from '../data/useDatabaseQuery';

export function useRecordCounts(): UseQueryResult<RecordCounts> {
  return useDatabaseQuery({
    queryKey: ['recordCounts'],
    tables: Object.values(RECORD_TABLES),
    read: countRecords,
  });
}
