import type { ReactNode } from 'react';
import { isTransientError } from '../../services/api/ApiError.ts';
import { ErrorState } from './ErrorState.tsx';

export interface QueryState<Data> {
  data: Data | undefined;
  error: Error | null;
  refetch: () => unknown;
}

/** Cached data outlasts a transient failure, but not a refusal. */
export function getVisibleData<Data>(
  query: QueryState<Data>,
): Data | undefined {
  return query.error && !isTransientError(query.error) ? undefined : query.data;
}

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
