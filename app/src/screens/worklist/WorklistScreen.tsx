import { hashKey } from '@tanstack/react-query';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '../../components/Layout.tsx';
import { MeasuredRow } from '../../components/lists/MeasuredRow.tsx';
import { PagedList } from '../../components/lists/PagedList.tsx';
import { StableRowsArea } from '../../components/lists/StableRowsArea.tsx';
import { useStableRows } from '../../components/lists/useStableRows.ts';
import { Screen } from '../../components/screen/Screen.tsx';
import { EmptyState } from '../../components/states/EmptyState.tsx';
import { spacing } from '../../constants/tokens.ts';
import { useWorklistQuery } from '../../services/worklistService.ts';
import {
  replaceWorklistFilter,
  useWorklistFilter,
} from '../../store/worklistFilterStore.ts';
import { useDebouncedValue } from '../../utils/useDebouncedValue.ts';
import { useIsWorkspace } from '../../utils/useLayout.ts';
import { ReviewNotice } from '../reception/review/ReviewNotice.tsx';
import { useCaseActions } from './actions/useCaseActions.tsx';
import { CasePane } from './CasePane.tsx';
import { CaseRow } from './CaseRow.tsx';
import { useOwnAvailability } from './readers/useOwnAvailability.tsx';
import { SelectionBar } from './SelectionBar.tsx';
import { useCaseSelection } from './useCaseSelection.ts';
import { useCaseTable } from './useCaseTable.tsx';
import { useUploadAction } from './useUploadAction.ts';
import { WorklistEmptyState } from './WorklistEmptyState.tsx';
import { WorklistHeaderButtons } from './WorklistHeaderButtons.tsx';
import { WorklistToolbar } from './WorklistToolbar.tsx';

const PAGE_SIZE = 100;

export function WorklistScreen(): ReactNode {
  const { t } = useTranslation();
  const storedFilter = useWorklistFilter();
  const filter = {
    ...storedFilter,
    query: useDebouncedValue(storedFilter.query),
  };
  const worklistQuery = useWorklistQuery(filter, PAGE_SIZE);
  const stableRows = useStableRows(
    worklistQuery.data,
    hashKey([filter, worklistQuery.isPlaceholderData]),
  );
  const selection = useCaseSelection(stableRows.rows);
  const isSelecting =
    selection !== undefined && selection.selectedCases.length > 0;
  const caseActions = useCaseActions({
    onSelectionAssigned: selection?.clearSelection,
  });
  const [previewedId, setPreviewedId] = useState<string>();
  const paneCaseId = useIsWorkspace() ? previewedId : undefined;
  const table = useCaseTable({
    caseActions,
    selection,
    paneCaseId,
    onPreview: setPreviewedId,
  });
  const availability = useOwnAvailability();
  const uploadAction = useUploadAction();
  return (
    <Row grows gap={undefined} align="stretch">
      <Screen
        title={t('sections.Worklist')}
        subtitle={availability?.label}
        width="full"
        scrolls={false}
        actions={<WorklistHeaderButtons availability={availability} />}
        primaryAction={!isSelecting && uploadAction}
        toolbar={<WorklistToolbar />}
        footer={
          isSelecting && (
            <SelectionBar
              selection={selection}
              onAssign={() =>
                caseActions.openAssignment(selection.selectedCases)
              }
            />
          )
        }>
        <StableRowsArea grows stableRows={stableRows}>
          <PagedList
            label={t('worklist.cases')}
            query={{ ...worklistQuery, data: stableRows.rows }}
            table={table}
            header={
              <MeasuredRow>
                <ReviewNotice style={{ marginBottom: spacing.sm }} />
              </MeasuredRow>
            }
            renderRow={(item) => (
              <CaseRow
                caseSummary={item}
                caseActions={caseActions}
                selection={selection}
              />
            )}
            emptyState={
              Object.values(filter).some(Boolean) ? (
                <EmptyState
                  icon={SearchX}
                  message={t('worklist.noMatches')}
                  action={{
                    variant: 'secondary',
                    label: t('common.clearFilters'),
                    onPress: () => replaceWorklistFilter({}),
                  }}
                />
              ) : (
                <WorklistEmptyState />
              )
            }
          />
        </StableRowsArea>
      </Screen>
      {paneCaseId !== undefined && (
        <CasePane
          key={paneCaseId}
          caseId={paneCaseId}
          caseActions={caseActions}
          onClose={() => setPreviewedId(undefined)}
        />
      )}
      {caseActions.sheet}
      {availability?.sheet}
    </Row>
  );
}
