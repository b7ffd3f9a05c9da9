import { formatPatientTitle } from '@sagitta/core/patients/names.ts';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { useLayoutEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatPatientCaption } from '../../components/patients/patientLabels.ts';
import { FooterButton } from '../../components/screen/FooterButton.tsx';
import { Screen } from '../../components/screen/Screen.tsx';
import { QueryContent } from '../../components/states/QueryContent.tsx';
import { CardSkeletons } from '../../components/states/Skeleton.tsx';
import type { ScreenProps } from '../../navigation/types.ts';
import { getVisibleData } from '../../services/api/getVisibleData.ts';
import { useCaseQuery } from '../../services/caseService.ts';
import { useManifestQuery } from '../../services/imagingService.ts';
import { useCaseRoom } from '../../services/realtimeService.ts';
import { findPrefetchedCase } from '../../store/prefetchStore.ts';
import { preloadFirstFrame } from '../../store/viewerStore.ts';
import { useCasePermission } from '../../store/memberContext.ts';
import { formatStudyName, joinLabels } from '../../utils/caseLabels.ts';
import { useIsTablet, useIsWorkspace } from '../../utils/useLayout.ts';
import { ChatButton } from '../chat/ChatButtons.tsx';
import { FlagResultButton } from '../criticalResults/FlagResultButton.tsx';
import { ShareButton } from '../sharing/ShareButton.tsx';
import { useActiveCase } from '../viewer/useActiveCase.ts';
import { CaseActionBar } from './CaseActionBar.tsx';
import { CaseMenu } from './CaseMenu.tsx';
import { CaseOverview } from './CaseOverview.tsx';
import { CaseStateChips } from './CaseStateChips.tsx';
import { AfterFirstImage } from './workspace/AfterFirstImage.tsx';
import { Workspace, WorkspaceSkeleton } from './workspace/Workspace.tsx';

export function CaseScreen({
  navigation,
  route,
}: ScreenProps<'Case'>): ReactNode {
  const { t } = useTranslation();
  const { caseId } = route.params;
  const isTablet = useIsTablet();
  const isWide = useIsWorkspace();
  const caseQuery = useCaseQuery(caseId, {
    placeholderData: isWide
      ? findPrefetchedCase(caseId)?.caseDetail
      : undefined,
  });
  // Requested beside the case, not after it.
  useLayoutEffect(() => {
    if (isWide) preloadFirstFrame(caseId);
  }, [caseId, isWide]);
  useManifestQuery(caseId, { enabled: isWide });
  useActiveCase(caseId);
  const visibleCase = getVisibleData(caseQuery);
  const canWrite = useCasePermission('cases:write', visibleCase);
  useCaseRoom(visibleCase?.id);
  const isWorkspace = isWide && visibleCase?.hasImages !== false;
  const Content = isWorkspace ? Workspace : CaseOverview;
  const actions = visibleCase && (
    <>
      {isWorkspace && <CaseStateChips caseDetail={visibleCase} />}
      {isWorkspace ? (
        <FlagResultButton caseDetail={visibleCase} />
      ) : (
        <ChatButton caseId={caseId} />
      )}
      <ShareButton caseDetail={visibleCase} />
      <CaseMenu key={caseId} caseDetail={visibleCase} />
    </>
  );
  const uploadButton = canWrite && visibleCase?.status === 'uploading' && (
    <FooterButton
      label={t('orders.upload')}
      onPress={() => navigation.navigate('Upload', { caseId })}
    />
  );

  return (
    <Screen
      icon={ScanLine}
      title={
        visibleCase ? formatPatientTitle(visibleCase.patient) : t('case.title')
      }
      subtitle={
        visibleCase &&
        joinLabels(
          formatStudyName(visibleCase),
          isTablet
            ? formatPatientCaption(visibleCase.patient)
            : visibleCase.patient.mrn,
        )
      }
      width={isWorkspace ? 'full' : 'page'}
      scrolls={!isWorkspace}
      actions={
        isWorkspace ? (
          <AfterFirstImage key={caseId} caseId={caseId}>
            {actions}
          </AfterFirstImage>
        ) : (
          actions
        )
      }
      footer={
        visibleCase?.hasImages
          ? !isWorkspace && <CaseActionBar caseDetail={visibleCase} />
          : uploadButton
      }>
      <QueryContent
        query={caseQuery}
        skeleton={
          isWorkspace ? (
            <WorkspaceSkeleton />
          ) : (
            <CardSkeletons count={4} minHeight={140} />
          )
        }>
        {(caseDetail) => <Content key={caseId} caseDetail={caseDetail} />}
      </QueryContent>
    </Screen>
  );
}
