import { useIsFocused, useNavigation } from '@react-navigation/native';
import type { Case } from '@sagitta/core/cases/schemas.ts';
import ImageOff from 'lucide-react-native/icons/image-off';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Column } from '../../components/Layout.tsx';
import { EmptyState } from '../../components/states/EmptyState.tsx';
import { QueryContent } from '../../components/states/QueryContent.tsx';
import { CompactStudyNotices } from '../upload/notices/CompactStudyNotices.tsx';
import { SaveFailureNotice } from './measurements/SaveFailureNotice.tsx';
import { PriorLoader } from './PriorLoader.tsx';
import { SeriesButton } from './series/SeriesButton.tsx';
import { SeriesStrip } from './series/SeriesPicker.tsx';
import { Toolbar } from './toolbar/Toolbar.tsx';
import { useActiveCase } from './useActiveCase.ts';
import { useStudy, useViewer } from './useViewer.ts';
import { useViewerLayout } from './useViewerLayout.ts';
import { ViewportGrid } from './viewports/ViewportGrid.tsx';
import { ViewportSkeleton } from './viewports/ViewportSkeleton.tsx';

/** A case's series, toolbar and viewports. It fills its parent. */
export function StudyViewer({ caseDetail }: { caseDetail: Case }): ReactNode {
  // The key gives each case its own canvases.
  return <KeyedStudyViewer key={caseDetail.id} caseDetail={caseDetail} />;
}

function KeyedStudyViewer({ caseDetail }: { caseDetail: Case }): ReactNode {
  const { t } = useTranslation();
  const layout = useViewerLayout();
  const isFocused = useIsFocused();
  const viewer = useViewer(caseDetail.id);
  const manifestQuery = useStudy(viewer, caseDetail.id, caseDetail);
  const priorCaseIds = useStore(viewer.store, (state) => state.priorCaseIds);
  const stacks = useStore(
    viewer.store,
    (state) => state.stacksByCaseId[state.caseId],
  );
  useActiveCase(caseDetail.id);
  const navigation = useNavigation();
  // iOS would take a window or pan drag to the right for its back gesture.
  useEffect(
    () => navigation.setOptions({ gestureEnabled: false }),
    [navigation],
  );
  useEffect(() => {
    if (isFocused) viewer.loader.setBackgroundStacks(stacks ?? []);
  }, [viewer, stacks, isFocused]);

  const toolbar = (
    <Toolbar viewer={viewer} layout={layout} isFocused={isFocused} />
  );
  return (
    <Column grows>
      <CompactStudyNotices caseDetail={caseDetail} />
      <SaveFailureNotice />
      {priorCaseIds.map((priorCaseId) => (
        <PriorLoader
          key={priorCaseId}
          viewer={viewer}
          priorCaseId={priorCaseId}
          patientId={caseDetail.patientId}
        />
      ))}
      {layout === 'desktop' && toolbar}
      {layout === 'portrait' && (
        <SeriesButton viewer={viewer} caseDetail={caseDetail} />
      )}
      <View style={styles.body}>
        {layout === 'desktop' && <SeriesStrip viewer={viewer} />}
        <Column grows>
          <QueryContent query={manifestQuery} skeleton={<ViewportSkeleton />}>
            {({ series }) =>
              series.length > 0 ? (
                <ViewportGrid
                  viewer={viewer}
                  isFocused={isFocused}
                  stacksVertically={layout === 'portrait'}
                />
              ) : (
                <EmptyState icon={ImageOff} message={t('viewer.noImages')} />
              )
            }
          </QueryContent>
        </Column>
        {layout === 'landscape' && toolbar}
      </View>
      {layout === 'portrait' && toolbar}
    </Column>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1, flexDirection: 'row' },
});
