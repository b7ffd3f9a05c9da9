import { PRIORITIES, type CaseSummary } from '@sagitta/core/cases/schemas.ts';
import Flag from 'lucide-react-native/icons/flag';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PRIORITY_TONES } from '../../../components/cases/CaseChips.tsx';
import { OptionSheet } from '../../../components/OptionSheet.tsx';
import { useCasePriorityMutation } from '../../../services/caseService.ts';
import { useTenantQuery } from '../../../services/tenantService.ts';
import { formatDuration } from '../../../utils/dateFormats.ts';

interface PrioritySheetProps {
  caseSummary: CaseSummary;
  onDismiss: () => void;
}

export function PrioritySheet({
  caseSummary,
  onDismiss,
}: PrioritySheetProps): ReactNode {
  const { t } = useTranslation();
  const tenant = useTenantQuery().data;
  const priorityMutation = useCasePriorityMutation();
  return (
    <OptionSheet
      title={t('worklist.changePriority')}
      options={PRIORITIES.map((value) => ({
        value,
        label: t(`priority.${value}`),
        caption:
          tenant &&
          t('worklist.target', {
            duration: formatDuration(tenant[`${value}TargetMinutes`]),
          }),
        icon: Flag,
        tone: PRIORITY_TONES[value],
      }))}
      value={caseSummary.priority}
      onSelect={(priority) =>
        priorityMutation.mutate({
          params: { id: caseSummary.id },
          body: { priority },
        })
      }
      onDismiss={onDismiss}
    />
  );
}
