import type { ReactNode } from 'react';
import {
  getVisibleData,
  type QueryState,
} from '../../services/api/getVisibleData.ts';
import { ErrorState } from './ErrorState.tsx';

interface QueryContentProps<Data> {
  query: QueryState<Data>;
  skeleton: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Shows a query's skeleton, its error with a retry, or its data. */
export function QueryContent<Data>({
  query,
  skeleton,
  children,
}: QueryContentProps<Data>): ReactNode {
  const data = getVisibleData(query);
  if (data !== undefined) return children(data);
  if (!query.error) return skeleton;
  return <ErrorState error={query.error} onRetry={query.refetch} />;
}
