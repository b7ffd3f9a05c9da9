import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PagedList } from '../../components/lists/PagedList.tsx';
import { Screen } from '../../components/screen/Screen.tsx';
import { EmptyState } from '../../components/states/EmptyState.tsx';
import { useWorklistQuery } from '../../services/worklistService.ts';
import {
  replaceWorklistFilter,
  useWorklistFilterStore,
} from '../../store/worklistFilterStore.ts';
import { useDebouncedValue } from '../../utils/useDebouncedValue.ts';
import { CaseRow } from './CaseRow.tsx';
import { useCaseTable } from './useCaseTable.tsx';
import { useUploadAction } from './useUploadAction.ts';
import { WorklistEmptyState } from './WorklistEmptyState.tsx';
import { WorklistToolbar } from './WorklistToolbar.tsx';

export function WorklistScreen(): ReactNode {
  const { t } = useTranslation();
  const storedFilter = useWorklistFilterStore();
  const filter = {
    ...storedFilter,
    query: useDebouncedValue(storedFilter.query),
  };
  const worklistQuery = useWorklistQuery(filter);
  const table = useCaseTable();
  const uploadAction = useUploadAction();
  return (
    <Screen
      title={t('sections.Worklist')}
      width="full"
      scrolls={false}
      primaryAction={uploadAction}
      toolbar={<WorklistToolbar />}>
      <PagedList
        label={t('worklist.cases')}
        query={worklistQuery}
        table={table}
        renderRow={(item) => <CaseRow caseSummary={item} />}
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
    </Screen>
  );
}
