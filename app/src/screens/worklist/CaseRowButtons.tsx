import type { CaseSummary } from '@sagitta/core/cases/schemas.ts';
import { isCaseClaimable } from '@sagitta/core/cases/status.ts';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ButtonProps } from '../../components/Button.tsx';
import { IconButton } from '../../components/IconButton.tsx';
import { usePermission } from '../../store/memberContext.ts';
import type { CaseActions } from './actions/useCaseActions.tsx';
import { ClaimButton } from './ClaimButton.tsx';

interface CaseRowButtonsProps extends Pick<ButtonProps, 'variant'> {
  caseSummary: CaseSummary;
  caseActions: CaseActions;
}

export function CaseRowButtons({
  caseSummary,
  caseActions,
  variant,
}: CaseRowButtonsProps): ReactNode {
  const { t } = useTranslation();
  const canClaim = usePermission('cases:claim') && isCaseClaimable(caseSummary);
  return (
    <>
      {canClaim && <ClaimButton caseSummary={caseSummary} variant={variant} />}
      {caseActions.listActions(caseSummary).length > 0 && (
        <IconButton
          isPlain
          icon={Ellipsis}
          label={t('worklist.options')}
          onPress={() => caseActions.openMenu(caseSummary)}
        />
      )}
    </>
  );
}
