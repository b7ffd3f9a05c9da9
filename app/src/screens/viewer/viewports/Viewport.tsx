import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { Column } from '../../../components/Layout.tsx';
import { darkTheme } from '../../../constants/theme.ts';
import type { FrameFailure } from '../../../viewer/loading/FrameLoader.ts';
import type { Viewer } from '../../../viewer/Viewer.ts';
import { SelectionActions } from '../measurements/SelectionActions.tsx';
import { StudyBanner } from './StudyBanner.tsx';
import { ViewportNotice } from './ViewportNotice.tsx';
import { ViewportSurface } from './ViewportSurface';

interface ViewportProps {
  viewer: Viewer;
  viewportIndex: number;
  /** A viewer under another screen draws and loads nothing. */
  isFocused: boolean;
}

export interface ViewportSurfaceProps extends ViewportProps {
  onFailureChange: (failure: FrameFailure | null) => void;
}

export function Viewport(props: ViewportProps): ReactNode {
  const { viewer, viewportIndex } = props;
  const { t } = useTranslation();
  const [failure, setFailure] = useState<FrameFailure | null>(null);
  const { stack, isActive, isAlone, isComparing } = useStore(
    viewer.store,
    useShallow(({ viewports, viewportCount, activeIndex }) => ({
      stack: viewports[viewportIndex]?.stack,
      isActive: activeIndex === viewportIndex,
      isAlone: viewportCount === 1,
      isComparing: viewports
        .slice(0, viewportCount)
        .some((viewport) => viewport?.stack.caption.isPrior),
    })),
  );
  const idleColor = stack?.caption.isPrior
    ? darkTheme.fills.warning
    : darkTheme.border;
  return (
    <Column
      grows
      role="group"
      aria-label={t('viewer.viewport', { number: viewportIndex + 1 })}
      aria-current={isActive}
      style={[
        styles.viewport,
        {
          borderColor:
            isActive && !isAlone ? darkTheme.fills.accent : idleColor,
        },
      ]}>
      {/* Every viewport gets a banner, so that both studies are shown at one scale. */}
      {isComparing && stack && (
        <StudyBanner
          viewer={viewer}
          viewportIndex={viewportIndex}
          stack={stack}
        />
      )}
      <Column grows>
        <ViewportSurface {...props} onFailureChange={setFailure} />
        {!stack && <ViewportNotice message={t('viewer.emptyViewport')} />}
        {stack && failure && (
          <ViewportNotice
            message={t(`viewer.failures.${failure}`)}
            onRetry={() => viewer.loader.retryFrames()}
          />
        )}
        {isActive && <SelectionActions viewer={viewer} />}
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  viewport: { borderWidth: 1, overflow: 'hidden' },
});
