import type { CaseSummary } from '@sagitta/core/cases/schemas.ts';
import { isCaseAssignable } from '@sagitta/core/cases/status.ts';
import type { ReactNode } from 'react';
import { Checkbox } from '../../components/Checkbox.tsx';
import { formatCaseReference } from '../../utils/caseLabels.ts';
import type { CaseSelection } from './useCaseSelection.ts';

interface CaseCheckboxProps {
  caseSummary: CaseSummary;
  selection: CaseSelection;
}

export function CaseCheckbox({
  caseSummary,
  selection,
}: CaseCheckboxProps): ReactNode {
  return (
    isCaseAssignable(caseSummary.status) && (
      <Checkbox
        isLabelHidden
        label={formatCaseReference(caseSummary)}
        value={selection.isSelected(caseSummary.id)}
        onChange={() => selection.toggleCase(caseSummary.id)}
      />
    )
  );
}
