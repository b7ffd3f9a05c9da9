import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocationsQuery } from '../../services/tenantService.ts';
import { FilterTabs, type FilterTabsProps } from '../FilterTabs.tsx';

/** Filters a list by location, for a member who has several. */
export function LocationTabs(
  props: Pick<FilterTabsProps<string | undefined>, 'value' | 'onChange'>,
): ReactNode {
  const { t } = useTranslation();
  const locations = useLocationsQuery().data?.items ?? [];
  if (locations.length < 2) return null;
  return (
    <FilterTabs
      label={t('caseFields.location')}
      options={[
        { value: undefined, label: t('admin.team.allLocations') },
        ...locations.map(({ id, name }) => ({ value: id, label: name })),
      ]}
      {...props}
    />
  );
}
