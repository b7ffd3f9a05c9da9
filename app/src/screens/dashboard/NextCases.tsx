import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ShortList } from '../../components/lists/ShortList.tsx';
import { StableRowsArea } from '../../components/lists/StableRowsArea.tsx';
import { useStableRows } from '../../components/lists/useStableRows.ts';
import { Section } from '../../components/Section.tsx';
import { QueryContent } from '../../components/states/QueryContent.tsx';
import { CardSkeletons } from '../../components/states/Skeleton.tsx';
import { useWorklistQuery } from '../../services/worklistService.ts';
import { useIsDesktop } from '../../utils/useLayout.ts';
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
  const rowHeight = useIsDesktop() ? undefined : 120;
  return (
    <StableRowsArea stableRows={stableRows}>
      <Section title={t('dashboard.nextCases')}>
        <QueryContent
          query={{
            ...casesQuery,
            data: stableRows.rows?.slice(0, NEXT_CASE_COUNT),
          }}
          skeleton={
            <CardSkeletons count={NEXT_CASE_COUNT} minHeight={rowHeight} />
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
