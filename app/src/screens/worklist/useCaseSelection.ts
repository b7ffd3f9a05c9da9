import {
  MAX_ASSIGNMENT_SIZE,
  type CaseSummary,
} from '@sagitta/core/cases/schemas.ts';
import { isCaseAssignable } from '@sagitta/core/cases/status.ts';
import { useState } from 'react';
import { usePermission } from '../../store/memberContext.ts';

export interface CaseSelection {
  /** Only cases that are in the list and can still be assigned. */
  selectedCases: CaseSummary[];
  isSelected: (caseId: string) => boolean;
  toggleCase: (caseId: string) => void;
  selectAllCases: () => void;
  clearSelection: () => void;
}

/** Undefined for a member who can't assign. */
export function useCaseSelection(
  cases: CaseSummary[] = [],
): CaseSelection | undefined {
  const [selectedIds, setSelectedIds] = useState(new Set<string>());
  if (!usePermission('cases:manage')) return undefined;

  const assignableCases = cases.filter(({ status }) =>
    isCaseAssignable(status),
  );
  function selectCases(predicate: (caseId: string) => boolean): void {
    const caseIds = assignableCases.map(({ id }) => id).filter(predicate);
    setSelectedIds(new Set(caseIds.slice(0, MAX_ASSIGNMENT_SIZE)));
  }
  return {
    selectedCases: assignableCases.filter(({ id }) => selectedIds.has(id)),
    isSelected: (caseId) => selectedIds.has(caseId),
    toggleCase: (caseId) =>
      selectCases((id) => selectedIds.has(id) !== (id === caseId)),
    selectAllCases: () => selectCases(() => true),
    clearSelection: () => setSelectedIds(new Set()),
  };
}
