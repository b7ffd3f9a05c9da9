import { useLocationsQuery } from '../services/tenantService.ts';

export function useLocationNames(): (locationIds: string[]) => string {
  const locations = useLocationsQuery().data?.items ?? [];
  return (locationIds) =>
    locations
      .filter(({ id }) => locationIds.includes(id))
      .map(({ name }) => name)
      .join(', ');
}
