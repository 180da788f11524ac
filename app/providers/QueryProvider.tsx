import { QueryCache, QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { type PropsWithChildren, type ReactElement, useEffect, useState } from 'react';
import { useUserRuntime } from '@/hooks/runtime/useRuntime';
import { logUnexpectedError } from '@/lib/api/errors';

function createQueryClient(): QueryClient {
  return new QueryClient({
    queryCache: new QueryCache({ onError: logUnexpectedError }),
    // Queries read SQLite, so they run offline and stay fresh until a commit invalidates them.
    // gcTime is 0 so that a form never takes its initial values from an invalidated result.
    defaultOptions: {
      queries: { networkMode: 'always', staleTime: Infinity, gcTime: 0, retry: false },
    },
  });
}

/** Gives each user a query cache that follows the commits to their database. */
export function QueryProvider({ children }: PropsWithChildren): ReactElement {
  const { database } = useUserRuntime();
  const [queryClient] = useState(createQueryClient);

  useEffect(
    () =>
      database.subscribeToCommits((wasWritten) => {
        void queryClient.invalidateQueries({
          predicate: (query) => query.meta?.tables?.some(wasWritten) ?? false,
        });
      }),
    [database, queryClient],
  );

  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}
