import { getZonedDate } from '@sagitta/core/time/zonedTime.ts';
import { useLocationsQuery } from '../../services/tenantService.ts';
import { useCurrentTime } from '../../utils/useCurrentTime.ts';
import { useLocation } from '../../utils/useLocation.ts';

/** The current date at a location; without `locationId`, at the member's first. */
export function useLocationToday(locationId: string | undefined): string {
  const firstLocation = useLocationsQuery().data?.items[0];
  const location = useLocation(locationId) ?? firstLocation;
  return getZonedDate(useCurrentTime(), location?.timezone ?? 'UTC');
}
