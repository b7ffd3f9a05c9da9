// An unsigned addendum or an untranscribed recording is orphaned once the user
// can no longer open the form or the editor that would offer it again.
import type { Case } from '@sagitta/core/cases/schemas.ts';
import { canSignCase, canWriteReport } from '@sagitta/core/reports/access.ts';
import { useEffect, useState } from 'react';
import { hasErrorCode } from '../../../services/api/ApiError.ts';
import { useCaseQueries } from '../../../services/caseService.ts';
import { useMember } from '../../../store/memberContext.ts';
import { formatCaseReference } from '../../../utils/caseLabels.ts';
import { showErrorToast } from '../../../utils/toasts.ts';
import type { Dictation } from '../../dictation/Dictation.ts';
import {
  restoreDictation,
  useDictationStore,
} from '../../dictation/dictationStore.ts';
import { listRecordedCaseIds } from '../../dictation/storedRecordings.ts';
import {
  createLocalRecordStore,
  listRecordCaseIds,
  subscribeToRecordRemoval,
  subscribeToRecordWrite,
} from './localRecords.ts';
import type { LocalAddendum } from './useAddendumDraft.ts';

interface DeniedCase {
  caseId: string;
  /** Undefined if the user can't read the case either. */
  caseName: string | undefined;
}

function useDeniedCases(
  caseIds: string[],
  isAllowed: (caseDetail: Case) => boolean,
): DeniedCase[] {
  const deniedCases = useCaseQueries(caseIds, (queries) => {
    // A refetch clears the error of a query without data, which doesn't mean that access is back.
    if (queries.some((query) => query.isLoading && query.errorUpdateCount > 0))
      return null;
    return caseIds.flatMap((caseId, index): DeniedCase[] => {
      const { data, error } = queries[index] ?? {};
      if (hasErrorCode(error, 'not_found'))
        return [{ caseId, caseName: undefined }];
      return data && !isAllowed(data)
        ? [{ caseId, caseName: formatCaseReference(data) }]
        : [];
    });
  });
  const [settledCases, setSettledCases] = useState(deniedCases ?? []);
  if (deniedCases && deniedCases !== settledCases) setSettledCases(deniedCases);
  return settledCases;
}

export function useOrphanedAddenda(): (LocalAddendum & DeniedCase)[] {
  const member = useMember();
  const [caseIds, setCaseIds] = useState<string[]>([]);
  const [addenda, setAddenda] = useState<(LocalAddendum & DeniedCase)[]>([]);
  useEffect(() => {
    const loadCaseIds = (): void =>
      void listRecordCaseIds('addendum').then(
        (ids) => setCaseIds([...ids]),
        showErrorToast,
      );
    loadCaseIds();
    const unsubscribers = [
      subscribeToRecordRemoval(loadCaseIds),
      subscribeToRecordWrite((kind, caseId) => {
        if (kind === 'addendum')
          setCaseIds((ids) => (ids.includes(caseId) ? ids : [...ids, caseId]));
      }),
    ];
    return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
  }, []);

  const deniedCases = useDeniedCases(caseIds, (caseDetail) =>
    canSignCase(caseDetail, member),
  );
  // Each removal replaces `caseIds`, also if the case has another record.
  useEffect(() => {
    let isCurrent = true;
    Promise.all(
      deniedCases.map(async (deniedCase) => {
        const store = createLocalRecordStore<LocalAddendum>(
          'addendum',
          deniedCase.caseId,
        );
        const records = await store.listRecords();
        return records.map((record) => ({ ...record, ...deniedCase }));
      }),
    ).then((lists) => isCurrent && setAddenda(lists.flat()), showErrorToast);
    return () => {
      isCurrent = false;
    };
  }, [deniedCases, caseIds]);
  return addenda;
}

export function useOrphanedRecordings(): (DeniedCase & {
  dictation: Dictation;
})[] {
  const { tenantId, userId } = useMember();
  const dictations = useDictationStore((state) => state.dictationsByCaseId);
  const [storedCaseIds, setStoredCaseIds] = useState<string[]>([]);
  useEffect(() => {
    listRecordedCaseIds(tenantId).then(setStoredCaseIds, showErrorToast);
  }, [tenantId, dictations]);

  const activeCaseIds = Object.keys(dictations).filter(
    (caseId) => dictations[caseId]?.tenantId === tenantId,
  );
  const deniedCases = useDeniedCases(
    [...new Set([...storedCaseIds, ...activeCaseIds])],
    (caseDetail) => canWriteReport(caseDetail, userId),
  );
  useEffect(() => {
    for (const { caseId } of deniedCases) void restoreDictation(caseId);
  }, [deniedCases]);
  return deniedCases.flatMap((deniedCase) => {
    const dictation = dictations[deniedCase.caseId];
    return dictation ? { ...deniedCase, dictation } : [];
  });
}
