import { PRIORITIES } from '@sagitta/core/cases/schemas.ts';
import { CASE_STATUSES } from '@sagitta/core/cases/status.ts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button.tsx';
import { listModalityOptions } from '../../components/cases/listModalityOptions.ts';
import { Checkbox } from '../../components/Checkbox.tsx';
import { SelectField } from '../../components/fields/SelectField.tsx';
import { Sheet } from '../../components/Sheet.tsx';
import { useLocationsQuery } from '../../services/tenantService.ts';
import { usePermission } from '../../store/memberContext.ts';
import {
  replaceWorklistFilter,
  updateWorklistFilter,
  useWorklistFilter,
} from '../../store/worklistFilterStore.ts';

export function WorklistFilterSheet({
  onDismiss,
}: {
  onDismiss: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const filter = useWorklistFilter();
  const canClaim = usePermission('cases:claim');
  const locations = useLocationsQuery().data?.items ?? [];
  const anyOption = { value: undefined, label: t('common.all') };
  return (
    <Sheet title={t('worklist.filters')} onDismiss={onDismiss}>
      <SelectField
        label={t('caseFields.status')}
        value={filter.statuses?.join()}
        placeholder={filter.statuses
          ?.map((status) => t(`caseStatus.${status}`))
          .join(', ')}
        options={[
          { value: undefined, label: t('worklist.allOpen') },
          ...CASE_STATUSES.map((value) => ({
            value,
            label: t(`caseStatus.${value}`),
          })),
        ]}
        onChange={(value) =>
          updateWorklistFilter({
            statuses: value
              ? CASE_STATUSES.filter((status) => status === value)
              : undefined,
            isRecentlyClosed: undefined,
            hasUnacknowledgedImages: undefined,
          })
        }
      />
      <SelectField
        label={t('caseFields.priority')}
        value={filter.priorities?.join()}
        placeholder={filter.priorities
          ?.map((priority) => t(`priority.${priority}`))
          .join(', ')}
        options={[
          anyOption,
          ...PRIORITIES.map((value) => ({
            value,
            label: t(`priority.${value}`),
          })),
        ]}
        onChange={(value) =>
          updateWorklistFilter({
            priorities: value
              ? PRIORITIES.filter((priority) => priority === value)
              : undefined,
          })
        }
      />
      <SelectField
        label={t('caseFields.modality')}
        value={filter.modality}
        options={[anyOption, ...listModalityOptions()]}
        onChange={(modality) => updateWorklistFilter({ modality })}
      />
      <SelectField
        label={t('caseFields.location')}
        value={filter.locationId}
        options={[
          anyOption,
          ...locations.map(({ id, name }) => ({ value: id, label: name })),
        ]}
        onChange={(locationId) => updateWorklistFilter({ locationId })}
      />
      {canClaim && (
        <Checkbox
          label={t('worklist.onlyMine')}
          value={Boolean(filter.isMine)}
          onChange={(isMine) =>
            updateWorklistFilter({ isMine: isMine || undefined })
          }
        />
      )}
      <Button label={t('worklist.showCases')} onPress={onDismiss} />
      <Button
        isCompact
        variant="text"
        label={t('common.clearFilters')}
        onPress={() => replaceWorklistFilter({})}
      />
    </Sheet>
  );
}
