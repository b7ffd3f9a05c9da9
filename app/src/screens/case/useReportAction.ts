import { useNavigation } from '@react-navigation/native';
import type { Case } from '@sagitta/core/cases/schemas.ts';
import { isCaseClaimable } from '@sagitta/core/cases/status.ts';
import { canSignCase, canWriteReport } from '@sagitta/core/reports/access.ts';
import { useTranslation } from 'react-i18next';
import type { ButtonProps } from '../../components/Button.tsx';
import { useClaimCaseMutation } from '../../services/caseService.ts';
import { useIsOffline } from '../../services/offline/useIsOffline.ts';
import { useMember } from '../../store/memberContext.ts';

/** The member's next step towards the report. Null if they can't sign the case. */
export function useReportAction(
  caseDetail: Case | undefined,
): Pick<ButtonProps, 'label' | 'disabled' | 'isBusy' | 'onPress'> | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const member = useMember();
  const claimMutation = useClaimCaseMutation();
  const isOffline = useIsOffline();
  if (!caseDetail || !canSignCase(caseDetail, member)) return null;
  const { id, status } = caseDetail;
  const onPress = (): void =>
    navigation.navigate('Report', { caseId: id }, { pop: true });
  if (isCaseClaimable(caseDetail)) {
    return {
      label: t('case.claimAndReport'),
      disabled: isOffline,
      isBusy: claimMutation.isPending,
      onPress: () =>
        claimMutation.mutate({ params: { id } }, { onSuccess: onPress }),
    };
  }
  if (!canWriteReport(caseDetail, member.userId)) {
    return { label: t('case.openReport'), onPress };
  }
  return {
    label: t(
      status === 'assigned' ? 'case.startReport' : 'case.continueReport',
    ),
    onPress,
  };
}
