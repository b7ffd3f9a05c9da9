import AppWindow from 'lucide-react-native/icons/app-window';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/states/EmptyState.tsx';
import { QueryContent } from '../../components/states/QueryContent.tsx';
import { useCaseQuery } from '../../services/caseService.ts';
import { viewerWindow } from '../../services/platform/viewerWindow';
import type { ActiveCase } from '../../services/platform/ViewerWindow.types.ts';
import { useMember } from '../../store/memberContext.ts';
import { getViewerStore } from '../../store/viewerStore.ts';
import { requestDisplay } from '../../viewer/state/arrangement.ts';
import { StudyViewer } from './StudyViewer.tsx';
import { ViewportSkeleton } from './viewports/ViewportSkeleton.tsx';

/** The second window. It has no case of its own, so it can't show another patient than the main window. */
export function ViewerWindowScreen(): ReactNode {
  const { t } = useTranslation();
  const { tenantId } = useMember();
  const [activeCase, setActiveCase] = useState<ActiveCase | null>(null);
  useEffect(
    () =>
      viewerWindow.followCase({
        onCaseChange: setActiveCase,
        onDisplayRequest: (caseId, request) =>
          requestDisplay(getViewerStore(caseId), request),
      }),
    [],
  );
  if (activeCase?.tenantId === tenantId)
    return <FollowedCase key={activeCase.caseId} caseId={activeCase.caseId} />;
  return (
    <EmptyState
      icon={AppWindow}
      message={t(
        activeCase
          ? 'viewer.secondWindow.otherTenant'
          : 'viewer.secondWindow.empty',
      )}
    />
  );
}

function FollowedCase({ caseId }: { caseId: string }): ReactNode {
  return (
    <QueryContent query={useCaseQuery(caseId)} skeleton={<ViewportSkeleton />}>
      {(caseDetail) => <StudyViewer caseDetail={caseDetail} />}
    </QueryContent>
  );
}
