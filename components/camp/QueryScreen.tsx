import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { QueryView } from '@/components/ui/feedback/QueryView';
import { DetailScreen } from '@/components/ui/screens/DetailScreen';

interface QueryScreenProps<T> {
  title: string;
  query: UseQueryResult<T>;
  children: (data: T) => ReactElement;
}

/** Renders a screen from a query's data, or a screen for its loading or error state. */
export function QueryScreen<T>({ title, query, children }: QueryScreenProps<T>): ReactElement {
  if (query.data !== undefined) return children(query.data);
  return (
    <DetailScreen title={title}>
      <QueryView query={query}>{() => null}</QueryView>
    </DetailScreen>
  );
}
