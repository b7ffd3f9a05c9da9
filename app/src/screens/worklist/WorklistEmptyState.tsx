import CircleCheck from 'lucide-react-native/icons/circle-check';
import Inbox from 'lucide-react-native/icons/inbox';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/states/EmptyState.tsx';
import { QueryContent } from '../../components/states/QueryContent.tsx';
import { useWorklistQuery } from '../../services/worklistService.ts';
import { useUploadAction } from './useUploadAction.ts';

/** Tells a new tenant apart from one whose cases have all been read. */
export function WorklistEmptyState(): ReactNode {
  const { t } = useTranslation();
  const uploadAction = useUploadAction();
  const finalCasesQuery = useWorklistQuery({ statuses: ['final'] }, 1);
  const emptyKey = uploadAction ? 'worklist.empty' : 'worklist.emptyForReader';
  return (
    <QueryContent query={finalCasesQuery} skeleton={null}>
      {({ length }) => (
        <EmptyState
          icon={length > 0 ? CircleCheck : Inbox}
          message={t(length > 0 ? 'worklist.allRead' : emptyKey)}
          action={uploadAction}
        />
      )}
    </QueryContent>
  );
}
