import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionTitle } from '../../components/Card.tsx';
import { Column } from '../../components/Layout.tsx';
import { MeasuredRow } from '../../components/lists/MeasuredRow.tsx';
import { StableRowsArea } from '../../components/lists/StableRowsArea.tsx';
import { useStableRows } from '../../components/lists/useStableRows.ts';
import { QueryContent } from '../../components/states/QueryContent.tsx';
import { CardSkeletons } from '../../components/states/Skeleton.tsx';
import { useWorklistQuery } from '../../services/worklistService.ts';
import { useCaseActions } from '../worklist/actions/useCaseActions.tsx';
import { CaseRow } from '../worklist/CaseRow.tsx';
import { WorklistEmptyState } from '../worklist/WorklistEmptyState.tsx';

const NEXT_CASE_COUNT = 4;

export function NextCases(): ReactNode {
  const { t } = useTranslation();
  const casesQuery = useWorklistQuery({}, NEXT_CASE_COUNT);
  const stableRows = useStableRows(casesQuery.data);
  const caseActions = useCaseActions();
  return (
    <StableRowsArea stableRows={stableRows}>
      <Column gap="sm">
        <SectionTitle title={t('dashboard.nextCases')} />
        <QueryContent
          query={{
            ...casesQuery,
            data: stableRows.rows?.slice(0, NEXT_CASE_COUNT),
          }}
          skeleton={<CardSkeletons count={NEXT_CASE_COUNT} minHeight={120} />}>
          {(cases) =>
            cases.length > 0 ? (
              cases.map((item) => (
                <MeasuredRow key={item.id}>
                  <CaseRow caseSummary={item} caseActions={caseActions} />
                </MeasuredRow>
              ))
            ) : (
              <WorklistEmptyState />
            )
          }
        </QueryContent>
      </Column>
      {caseActions.sheet}
    </StableRowsArea>
  );
}
