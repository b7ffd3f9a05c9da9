import { useNavigation } from '@react-navigation/native';
import { isCaseClaimable } from '@sagitta/core/cases/status.ts';
import FilePlus from 'lucide-react-native/icons/file-plus';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/IconButton.tsx';
import { useCaseQuery } from '../../services/caseService.ts';
import { useReportAction } from '../case/useReportAction.ts';

/** Opens the report, and first claims a case that the member could claim. */
export function ReportButton({ caseId }: { caseId: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: caseDetail } = useCaseQuery(caseId);
  const action = useReportAction(caseDetail);
  if (caseDetail && isCaseClaimable(caseDetail) && action && !action.disabled) {
    return (
      <IconButton
        icon={FilePlus}
        color="accent"
        label={action.label}
        disabled={action.isBusy}
        onPress={action.onPress}
      />
    );
  }
  return (
    <IconButton
      icon={FileText}
      label={t('viewer.report')}
      onPress={() => navigation.navigate('Report', { caseId }, { pop: true })}
    />
  );
}
