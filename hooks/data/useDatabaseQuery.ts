import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Table } from 'drizzle-orm';
import type { QueryBuilder } from '@/lib/db/database';
import { useUserRuntime } from '../runtime/useRuntime';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: { tables?: Table[] };
  }
}

interface DatabaseQuery<T> {
  queryKey: unknown[];
  /** The query runs again after a commit to any of these. */
  tables: Table[];
  read: (db: QueryBuilder) => Promise<T>;
  /** Shows the previous key's result while a new key loads. */
  keepsPreviousData?: boolean;
}

export function useDatabaseQuery<T>({
  queryKey,
  tables,
  read,
  keepsPreviousData,
}: DatabaseQuery<T>): UseQueryResult<T> {
  const { database } = useUserRuntime();
  return useQuery({
    queryKey,
    queryFn: () => database.read(read),
    meta: { tables },
    placeholderData: keepsPreviousData ? keepPreviousData : undefined,
  });
}
