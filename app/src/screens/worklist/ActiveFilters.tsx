import type { WorklistFilter } from '@sagitta/core/cases/schemas.ts';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../components/Chip.tsx';
import { IconButton } from '../../components/IconButton.tsx';
import { Row } from '../../components/Layout.tsx';
import { useLocationsQuery } from '../../services/tenantService.ts';
import { replaceWorklistFilter } from '../../store/worklistFilterStore.ts';

/** Names the filters that no tab shows, so that a persisted one can't hide cases unnoticed. */
export function ActiveFilters({
  filter,
}: {
  filter: WorklistFilter;
}): ReactNode {
  const { t } = useTranslation();
  const locations = useLocationsQuery().data?.items;
  const { statuses = [], priorities = [], modality, locationId } = filter;
  const labels = [
    ...priorities.map((priority) => t(`priority.${priority}`)),
    ...statuses.map((status) => t(`caseStatus.${status}`)),
    modality,
    locationId &&
      (locations?.find(({ id }) => id === locationId)?.name ??
        t('caseFields.location')),
    filter.isMine && t('worklist.views.mine'),
    filter.isOverdue && t('worklist.views.overdue'),
    filter.isRecentlyClosed && t('worklist.recentlyClosed'),
    filter.hasUnacknowledgedImages && t('worklist.views.newImages'),
  ].flatMap((label) => label || []);
  if (labels.length === 0) return null;
  return (
    <Row wraps gap="xs">
      {labels.map((label) => (
        <Chip key={label} label={label} tone="accent" />
      ))}
      <IconButton
        isPlain
        icon={X}
        label={t('worklist.showAllOpen')}
        onPress={() => replaceWorklistFilter({})}
      />
    </Row>
  );
}
