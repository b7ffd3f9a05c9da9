import { useNavigation } from '@react-navigation/native';
import type { CaseSummary } from '@sagitta/core/cases/schemas.ts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, type ButtonProps } from '../../components/Button.tsx';
import { useClaimCaseMutation } from '../../services/caseService.ts';
import { useIsOffline } from '../../services/offline/useIsOffline.ts';
import { showErrorToast } from '../../utils/toasts.ts';

interface ClaimButtonProps extends Pick<ButtonProps, 'variant'> {
  caseSummary: CaseSummary;
}

/** Claims a case and opens it. */
export function ClaimButton({
  caseSummary: { id },
  variant,
}: ClaimButtonProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const claimMutation = useClaimCaseMutation();
  const isOffline = useIsOffline();

  // Not a callback of mutate(): the claim can unmount this row before it returns.
  function claimAndOpenCase(): void {
    claimMutation.mutateAsync({ params: { id } }).then(
      () => navigation.navigate('Case', { caseId: id }),
      (error: unknown) => showErrorToast(error, claimAndOpenCase),
    );
  }

  return (
    <Button
      isCompact
      variant={variant}
      label={t('worklist.claim')}
      disabled={isOffline}
      isBusy={claimMutation.isPending}
      onPress={claimAndOpenCase}
    />
  );
}
