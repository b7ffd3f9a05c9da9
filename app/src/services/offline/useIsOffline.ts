import { useIsOnline } from '../connectivityService.ts';
import { useShowsStoredRecords } from './offlineCache.ts';

/** Whether the records on screen may be out of date, and so are read-only. */
export function useIsOffline(): boolean {
  const showsStoredRecords = useShowsStoredRecords();
  return !useIsOnline() || showsStoredRecords;
}
