import { isTransientError } from './ApiError.ts';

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
