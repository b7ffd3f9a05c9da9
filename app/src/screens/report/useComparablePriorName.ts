import type { Case } from '@sagitta/core/cases/schemas.ts';
import { findComparablePrior } from '@sagitta/core/insights/findComparablePrior.ts';
import { usePriorCasesQuery } from '../../services/caseService.ts';
import { formatStudyName } from '../../utils/caseLabels.ts';
import { formatCalendarDate } from '../../utils/dateFormats.ts';

/** The patient's most comparable other study as a report cites it, such as `CT Chest, 5 Mar 2019`. */
export function useComparablePriorName(caseDetail: Case): string | undefined {
  const prior = findComparablePrior(
    caseDetail,
    usePriorCasesQuery(caseDetail.id).data?.items ?? [],
  );
  return (
    prior && `${formatStudyName(prior)}, ${formatCalendarDate(prior.studyDate)}`
  );
}
