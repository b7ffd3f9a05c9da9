import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListSkeleton } from '../../components/lists/ListSkeleton.tsx';
import { ShortList } from '../../components/lists/ShortList.tsx';
import { StableRowsArea } from '../../components/lists/StableRowsArea.tsx';
import { useStableRows } from '../../components/lists/useStableRows.ts';
import { Section } from '../../components/Section.tsx';
import { QueryContent } from '../../components/states/QueryContent.tsx';
import { useWorklistQuery } from '../../services/worklistService.ts';
import { useCaseActions } from '../worklist/actions/useCaseActions.tsx';
import { CaseRow } from '../worklist/CaseRow.tsx';
import { useCaseTable } from '../worklist/useCaseTable.tsx';
import { WorklistEmptyState } from '../worklist/WorklistEmptyState.tsx';

const NEXT_CASE_COUNT = 4;

export function NextCases(): ReactNode {
  const { t } = useTranslation();
  const casesQuery = useWorklistQuery({}, NEXT_CASE_COUNT);
  const stableRows = useStableRows(casesQuery.data);
  const caseActions = useCaseActions();
  const table = useCaseTable({ caseActions });
  return (
    <StableRowsArea stableRows={stableRows}>
      <Section title={t('dashboard.nextCases')}>
        <QueryContent
          query={{
            ...casesQuery,
            data: stableRows.rows?.slice(0, NEXT_CASE_COUNT),
          }}
          skeleton={
            <ListSkeleton
              table={table}
              count={NEXT_CASE_COUNT}
              minHeight={120}
            />
          }>
          {(cases) =>
            cases.length > 0 ? (
              <ShortList
                items={cases}
                getKey={({ id }) => id}
                table={table}
                renderRow={(item) => (
                  <CaseRow caseSummary={item} caseActions={caseActions} />
                )}
              />
            ) : (
              <WorklistEmptyState />
            )
          }
        </QueryContent>
      </Section>
      {caseActions.sheet}
    </StableRowsArea>
  );
}
