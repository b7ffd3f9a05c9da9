import { formatPatientTitle } from '@sagitta/core/patients/names.ts';
import FileText from 'lucide-react-native/icons/file-text';
import ScanEye from 'lucide-react-native/icons/scan-eye';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/IconButton.tsx';
import { PanelInset } from '../../components/screen/PanelInset.tsx';
import { Screen } from '../../components/screen/Screen.tsx';
import { QueryContent } from '../../components/states/QueryContent.tsx';
import type { ScreenProps } from '../../navigation/types.ts';
import { getVisibleData } from '../../services/api/getVisibleData.ts';
import { useCaseQuery } from '../../services/caseService.ts';
import { formatStudyName, joinLabels } from '../../utils/caseLabels.ts';
import { FlagResultButton } from '../criticalResults/FlagResultButton.tsx';
import { CompactStudyNotices } from '../upload/notices/CompactStudyNotices.tsx';
import { useActiveCase } from '../viewer/useActiveCase.ts';
import { PanelScrollView } from './PanelScrollView.tsx';
import { ReportPanel } from './ReportPanel.tsx';
import { ReportSkeleton } from './ReportSkeleton.tsx';

export function ReportScreen({
  route,
  navigation,
}: ScreenProps<'Report'>): ReactNode {
  const { t } = useTranslation();
  const { caseId } = route.params;
  const caseQuery = useCaseQuery(caseId);
  const visibleCase = getVisibleData(caseQuery);
  useActiveCase(caseId);
  return (
    <Screen
      title={
        visibleCase
          ? formatPatientTitle(visibleCase.patient)
          : t('report.title')
      }
      subtitle={
        visibleCase &&
        joinLabels(
          t('report.title'),
          formatStudyName(visibleCase),
          visibleCase.patient.mrn,
        )
      }
      icon={FileText}
      scrolls={false}
      actions={
        <>
          {visibleCase && (
            <FlagResultButton isIconOnly caseDetail={visibleCase} />
          )}
          {visibleCase?.hasImages && (
            <IconButton
              icon={ScanEye}
              label={t('report.openViewer')}
              onPress={() => navigation.push('Viewer', { caseId })}
            />
          )}
        </>
      }>
      <PanelInset>
        {visibleCase && <CompactStudyNotices caseDetail={visibleCase} />}
        <QueryContent
          query={caseQuery}
          skeleton={
            <PanelScrollView>
              <ReportSkeleton />
            </PanelScrollView>
          }>
          {(caseDetail) => <ReportPanel caseDetail={caseDetail} startsReport />}
        </QueryContent>
      </PanelInset>
    </Screen>
  );
}
