import type { CaseSummary } from '@sagitta/core/cases/schemas.ts';
import type { ReactNode } from 'react';
import {
  formatPatientReference,
  formatStudyName,
} from '../../utils/caseLabels.ts';
import { CaptionedCell } from '../lists/CaptionedCell.tsx';

export function CaseCell({
  caseSummary,
}: {
  caseSummary: CaseSummary;
}): ReactNode {
  return (
    <CaptionedCell
      isPrimary
      title={formatStudyName(caseSummary)}
      caption={formatPatientReference(caseSummary.patient)}
    />
  );
}
