import type { Reader } from '@sagitta/core/allocation/schemas.ts';
import type { CaseSummary } from '@sagitta/core/cases/schemas.ts';
import { hasLocation } from '@sagitta/core/tenants/access.ts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Sheet } from '../../../components/Sheet.tsx';
import { Text } from '../../../components/Text.tsx';
import { useAssignCasesMutation } from '../../../services/caseService.ts';
import { formatCaseReference } from '../../../utils/caseLabels.ts';
import { showSuccessToast } from '../../../utils/toasts.ts';
import { ReaderList } from '../readers/ReaderList.tsx';

interface AssignSheetProps {
  cases: CaseSummary[];
  onAssigned?: () => void;
  onDismiss: () => void;
}

export function AssignSheet({
  cases,
  onAssigned,
  onDismiss,
}: AssignSheetProps): ReactNode {
  const { t } = useTranslation();
  const assignMutation = useAssignCasesMutation();

  function assignCases({ userId, displayName }: Reader): void {
    assignMutation.mutate(
      { body: { caseIds: cases.map(({ id }) => id), assigneeId: userId } },
      {
        onSuccess() {
          showSuccessToast(t('worklist.assigned', { displayName }));
          onAssigned?.();
          onDismiss();
        },
      },
    );
  }

  function getNote(reader: Reader): string | undefined {
    if (cases.every(({ assigneeId }) => assigneeId === reader.userId))
      return t('readers.currentAssignee');
    const isLocal = cases.every(({ locationId }) =>
      hasLocation(reader, locationId),
    );
    return isLocal ? undefined : t('readers.otherLocation');
  }

  return (
    <Sheet
      title={t('worklist.assignTitle', { count: cases.length })}
      onDismiss={onDismiss}>
      <Text variant="caption" color="secondary" numberOfLines={2}>
        {cases.map(formatCaseReference).join(', ')}
      </Text>
      <ReaderList
        getNote={getNote}
        disabled={assignMutation.isPending}
        onSelect={assignCases}
      />
    </Sheet>
  );
}
