import type { Case } from '@sagitta/core/cases/schemas.ts';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Column } from '../../../components/Layout.tsx';
import { CardSkeletons } from '../../../components/states/Skeleton.tsx';
import { useTheme } from '../../../constants/theme.ts';
import { PanelScrollView } from '../../report/PanelScrollView.tsx';
import { StudyViewer } from '../../viewer/StudyViewer.tsx';
import { ViewportSkeleton } from '../../viewer/viewports/ViewportSkeleton.tsx';
import { AfterFirstImage } from './AfterFirstImage.tsx';
import { ResizablePanel } from './ResizablePanel.tsx';
import { WorkspacePanels } from './WorkspacePanels.tsx';

/** The images beside everything else that a reader needs, with no navigation between them. */
export function Workspace({ caseDetail }: { caseDetail: Case }): ReactNode {
  return (
    <WorkspaceLayout
      viewer={<StudyViewer caseDetail={caseDetail} />}
      panel={
        <AfterFirstImage caseId={caseDetail.id} skeleton={<PanelSkeleton />}>
          <WorkspacePanels caseDetail={caseDetail} />
        </AfterFirstImage>
      }
    />
  );
}

export function WorkspaceSkeleton(): ReactNode {
  return (
    <WorkspaceLayout viewer={<ViewportSkeleton />} panel={<PanelSkeleton />} />
  );
}

function PanelSkeleton(): ReactNode {
  return (
    <PanelScrollView>
      <CardSkeletons count={3} minHeight={120} />
    </PanelScrollView>
  );
}

function WorkspaceLayout({
  viewer,
  panel,
}: Record<'viewer' | 'panel', ReactNode>): ReactNode {
  const theme = useTheme();
  return (
    <View style={[styles.workspace, { borderColor: theme.border }]}>
      <Column grows>{viewer}</Column>
      <ResizablePanel>{panel}</ResizablePanel>
    </View>
  );
}

const styles = StyleSheet.create({
  workspace: { flex: 1, flexDirection: 'row', borderTopWidth: 1 },
});
