import { CommonActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useNextCaseMutation } from '../../services/worklistService.ts';
import { showErrorToast, showInfoToast } from '../../utils/toasts.ts';

/** Opens the member's next case directly above the sections, so that read cases don't accumulate in the stack. */
export function useNextCase(): {
  openNextCase: () => void;
  isPending: boolean;
} {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { mutateAsync, isPending } = useNextCaseMutation();

  function openCase({ caseId }: { caseId: string | null }): void {
    if (caseId === null) return showInfoToast(t('worklist.noNextCase'));
    const stackNavigation = navigation.getParent() ?? navigation;
    stackNavigation.dispatch((state) =>
      CommonActions.reset({
        ...state,
        index: 1,
        routes: [
          ...state.routes.slice(0, 1),
          { name: 'Case', params: { caseId } },
        ],
      }),
    );
  }

  // Not a callback of mutate(): a signature unmounts the caller before this returns.
  function openNextCase(): void {
    mutateAsync({}).then(openCase, (error: unknown) =>
      showErrorToast(error, openNextCase),
    );
  }

  return { openNextCase, isPending };
}
