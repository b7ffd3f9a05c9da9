import { formatPatientTitle } from '@sagitta/core/patients/names.ts';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { useLayoutEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Column } from '../../components/Layout.tsx';
import { Screen } from '../../components/screen/Screen.tsx';
import { BackButton } from '../../components/screen/ScreenHeader.tsx';
import { QueryContent } from '../../components/states/QueryContent.tsx';
import type { ScreenProps } from '../../navigation/types.ts';
import { useCaseQuery } from '../../services/caseService.ts';
import { useManifestQuery } from '../../services/imagingService.ts';
import { preloadFirstFrame, showSeries } from '../../store/viewerStore.ts';
import { formatStudyName, joinLabels } from '../../utils/caseLabels.ts';
import { DiscussFrameButton } from '../chat/ChatButtons.tsx';
import { ReportButton } from './ReportButton.tsx';
import { StudyViewer } from './StudyViewer.tsx';
import { useViewerLayout } from './useViewerLayout.ts';
import { ViewportSkeleton } from './viewports/ViewportSkeleton.tsx';

export function ViewerScreen({ route }: ScreenProps<'Viewer'>): ReactNode {
  const { t } = useTranslation();
  const { caseId, seriesId } = route.params;
  const caseQuery = useCaseQuery(caseId);
  // Starts it beside the case instead of after it.
  useManifestQuery(caseId);
  useLayoutEffect(() => {
    if (seriesId) showSeries(caseId, seriesId);
    preloadFirstFrame(caseId);
  }, [caseId, seriesId]);

  const actions = (
    <>
      <DiscussFrameButton caseId={caseId} />
      <ReportButton caseId={caseId} />
    </>
  );
  const content = (
    <QueryContent query={caseQuery} skeleton={<ViewportSkeleton />}>
      {(caseDetail) => <StudyViewer caseDetail={caseDetail} />}
    </QueryContent>
  );
  if (useViewerLayout() === 'landscape') {
    return (
      <SafeAreaView style={styles.landscape}>
        <Column>
          <BackButton />
          {actions}
        </Column>
        <Column grows>{content}</Column>
      </SafeAreaView>
    );
  }
  const caseDetail = caseQuery.data;
  return (
    <Screen
      title={
        caseDetail ? formatPatientTitle(caseDetail.patient) : t('viewer.title')
      }
      subtitle={
        caseDetail &&
        joinLabels(formatStudyName(caseDetail), caseDetail.patient.mrn)
      }
      icon={ScanLine}
      width="full"
      scrolls={false}
      actions={actions}>
      {content}
    </Screen>
  );
}

const styles = StyleSheet.create({
  landscape: { flex: 1, flexDirection: 'row' },
});
