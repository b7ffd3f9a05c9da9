import type { Reader } from '@sagitta/core/allocation/schemas.ts';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../../components/Chip.tsx';
import type { TableColumn } from '../../../components/lists/Table.tsx';
import { useLocationsQuery } from '../../../services/tenantService.ts';
import { formatLocations } from '../../admin/accessLabels.ts';
import {
  formatAvailability,
  getAvailabilityIcon,
} from './availabilityLabels.ts';

export function useReaderColumns(): TableColumn<Reader>[] {
  const { t } = useTranslation();
  const locations = useLocationsQuery().data?.items ?? [];
  return [
    {
      title: t('caseFields.assignee'),
      flex: 1.4,
      isPrimary: true,
      renderCell: ({ displayName }) => displayName,
    },
    {
      title: t('admin.fields.locations'),
      renderCell: (reader) => formatLocations(reader, locations),
    },
    {
      title: t('availability.title'),
      renderCell: (reader) => (
        <Chip
          icon={getAvailabilityIcon(reader)}
          tone={reader.isAvailable ? 'success' : 'neutral'}
          label={formatAvailability(reader)}
        />
      ),
    },
    {
      title: t('caseStatus.assigned'),
      width: 100,
      isNumeric: true,
      renderCell: ({ assignedCount }) => `${assignedCount}`,
    },
    {
      title: t('caseStatus.in_progress'),
      width: 90,
      isNumeric: true,
      renderCell: ({ inProgressCount }) => `${inProgressCount}`,
    },
  ];
}
