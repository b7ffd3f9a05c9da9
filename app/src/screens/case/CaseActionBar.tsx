import { useNavigation } from '@react-navigation/native';
import type { Case } from '@sagitta/core/cases/schemas.ts';
import { isCaseClaimable } from '@sagitta/core/cases/status.ts';
import { canSignCase, canWriteReport } from '@sagitta/core/reports/access.ts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, type ButtonProps } from '../../components/Button.tsx';
import { Row } from '../../components/Layout.tsx';
import { spacing } from '../../constants/tokens.ts';
import { useClaimCaseMutation } from '../../services/caseService.ts';
import { useIsOffline } from '../../services/offline/useIsOffline.ts';
import { useMember } from '../../store/memberContext.ts';
import { useIsTablet } from '../../utils/useLayout.ts';

/** The viewer, and the member's next step towards the report. */
export function CaseActionBar({ caseDetail }: { caseDetail: Case }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const reportAction = useReportAction(caseDetail);
  const buttonStyle = useIsTablet() ? styles.tabletButton : styles.phoneButton;
  return (
    <Row align="stretch" justify="flex-end">
      <Button
        variant={reportAction ? 'secondary' : 'primary'}
        label={t('case.openViewer')}
        style={buttonStyle}
        onPress={() => navigation.navigate('Viewer', { caseId: caseDetail.id })}
      />
      {reportAction && <Button style={buttonStyle} {...reportAction} />}
    </Row>
  );
}

function useReportAction(caseDetail: Case): ButtonProps | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const member = useMember();
  const claimMutation = useClaimCaseMutation();
  const isOffline = useIsOffline();
  const { id, status } = caseDetail;
  if (!canSignCase(caseDetail, member)) return null;
  const onPress = (): void => navigation.navigate('Report', { caseId: id });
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

const styles = StyleSheet.create({
  phoneButton: { flex: 1, paddingHorizontal: spacing.sm },
  tabletButton: { minWidth: 240 },
});
