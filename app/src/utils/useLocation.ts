import type { Location } from '@sagitta/core/tenants/schemas.ts';
import { useLocationsQuery } from '../services/tenantService.ts';

/** One of the member's locations, once they have loaded. */
export function useLocation(
  locationId: string | undefined,
): Location | undefined {
  return useLocationsQuery().data?.items.find(({ id }) => id === locationId);
}
