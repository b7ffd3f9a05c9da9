import Pause from 'lucide-react-native/icons/pause';
import { useDeferredValue, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { IconButton } from '../../../components/IconButton.tsx';
import { OptionSheet } from '../../../components/OptionSheet.tsx';
import { Text } from '../../../components/Text.tsx';
import { MIN_TOUCH_SIZE, spacing } from '../../../constants/tokens.ts';
import { useCanSaveMeasurements } from '../../../services/measurementService.ts';
import { viewerWindow } from '../../../services/platform/viewerWindow';
import { joinLabels } from '../../../utils/caseLabels.ts';
import { showInfoToast } from '../../../utils/toasts.ts';
import { COMMANDS, selectTool } from '../../../viewer/input/commands.ts';
import {
  getActiveViewport,
  isTool,
  TOOLS,
  type ViewerState,
} from '../../../viewer/state/viewerState.ts';
import type { Viewer } from '../../../viewer/Viewer.ts';
import type { ViewerLayout } from '../useViewerLayout.ts';
import {
  arrangeActions,
  countFittingButtons,
  countPhoneLineButtons,
  GROUP_GAP,
} from './arrangeActions.ts';
import { ACTION_ICONS, type ActionName } from './icons.ts';
import { isSheetName, TOOLBAR_SHEETS, type SheetName } from './sheets.tsx';
import { HAS_SHORTCUTS, useShortcuts } from './useShortcuts';

type ActionFlags = Partial<Record<ActionName, boolean>>;

function getToggleStates(state: ViewerState): ActionFlags {
  const viewport = getActiveViewport(state);
  return {
    ...Object.fromEntries(TOOLS.map((tool) => [tool, tool === state.tool])),
    invert: viewport?.isInverted === true,
    toggleCine: viewport?.isPlaying === true,
    toggleLink: state.isLinked,
    toggleSmoothing: state.isSmoothed,
    toggleDetails: state.showsDetails,
    toggleFindings: state.showsFindings,
  };
}

interface ToolbarProps {
  viewer: Viewer;
  layout: ViewerLayout;
  isFocused: boolean;
}

export function Toolbar({
  viewer,
  layout,
  isFocused,
}: ToolbarProps): ReactNode {
  const { t } = useTranslation();
  const { store } = viewer;
  const [sheetName, setSheetName] = useState<SheetName | 'more' | null>(null);
  const [desktopButtonCount, setDesktopButtonCount] = useState(
    2 * TOOLS.length,
  );
  useShortcuts(viewer, isFocused, () => setSheetName('shortcuts'));
  const toggleStates = useStore(store, useShallow(getToggleStates));
  const tool = useStore(store, (state) => state.tool);
  const canPlay = useStore(
    store,
    (state) => (getActiveViewport(state)?.stack.frames.length ?? 0) > 1,
  );
  const activeCaseId = useStore(
    store,
    (state) => getActiveViewport(state)?.stack.caseId ?? state.caseId,
  );
  const isDesktop = layout === 'desktop';
  // The first image is painted before the desktop's row of buttons renders.
  const showsButtons = useDeferredValue(true, !isDesktop);
  const availability: ActionFlags = {
    series: layout === 'landscape',
    toggleLink: useStore(store, (state) => state.viewportCount > 1),
    toggleFindings: useStore(store, (state) => state.findings.length > 0),
    markKeyImage: useCanSaveMeasurements(store.getState().caseId),
    secondWindow: isDesktop && viewerWindow.canOpen(),
    shortcuts: isDesktop && HAS_SHORTCUTS,
  };
  const disabledStates: ActionFlags = {
    toggleCine: !canPlay,
    markKeyImage: !useCanSaveMeasurements(activeCaseId),
  };
  const lineButtonCount = countPhoneLineButtons(useWindowDimensions().width);
  const { groups, overflow } = arrangeActions(
    (name) => availability[name] ?? true,
    isDesktop ? desktopButtonCount : 2 * lineButtonCount,
  );

  function runAction(name: ActionName): void {
    if (isTool(name)) selectTool(viewer, name);
    else if (name === 'more' || isSheetName(name)) setSheetName(name);
    else if (name !== 'secondWindow') COMMANDS[name](viewer);
    else if (!viewerWindow.openWindow())
      showInfoToast(t('viewer.secondWindow.blocked'));
  }

  const shownNames = groups.flat();
  const phoneLines = [
    shownNames.slice(0, lineButtonCount),
    shownNames.slice(lineButtonCount),
  ];
  const lines = (isDesktop ? groups : phoneLines).map((names, index) => (
    <View
      key={index}
      style={[
        layout !== 'landscape' && styles.row,
        !isDesktop && styles.phoneLine,
      ]}>
      {names.map((name) => (
        <IconButton
          key={name}
          icon={
            name === 'toggleCine' && toggleStates[name]
              ? Pause
              : ACTION_ICONS[name]
          }
          label={t(`viewer.actions.${name}`)}
          isActive={toggleStates[name]}
          disabled={disabledStates[name] === true}
          haptic="selection"
          onPress={() => runAction(name)}
        />
      ))}
    </View>
  ));
  const toolbarProps = {
    role: 'toolbar',
    'aria-label': t('viewer.toolbar'),
  } as const;
  const OpenSheet =
    sheetName && sheetName !== 'more' && TOOLBAR_SHEETS[sheetName];
  const closeSheet = (): void => setSheetName(null);

  return (
    <>
      {layout === 'landscape' ? (
        <ScrollView
          {...toolbarProps}
          style={styles.landscape}
          contentContainerStyle={styles.landscapeContent}>
          {lines}
        </ScrollView>
      ) : (
        <View
          {...toolbarProps}
          style={styles[layout]}
          onLayout={({ nativeEvent }) =>
            setDesktopButtonCount(countFittingButtons(nativeEvent.layout.width))
          }>
          {layout === 'portrait' && (
            <Text
              variant="small"
              color="secondary"
              align="center"
              numberOfLines={1}>
              {joinLabels(
                t(`viewer.actions.${tool}`),
                t(`viewer.hints.${tool}`),
              )}
            </Text>
          )}
          {showsButtons && lines}
        </View>
      )}
      {OpenSheet && <OpenSheet viewer={viewer} onDismiss={closeSheet} />}
      {sheetName === 'more' && (
        <OptionSheet
          title={t('viewer.actions.more')}
          options={overflow.map((name) => ({
            value: name,
            label: t(`viewer.actions.${name}`),
            caption:
              name in toggleStates
                ? t(toggleStates[name] ? 'viewer.on' : 'viewer.off')
                : undefined,
            icon: ACTION_ICONS[name],
            tone: toggleStates[name] ? 'accent' : 'neutral',
          }))}
          onSelect={runAction}
          onDismiss={closeSheet}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  phoneLine: { justifyContent: 'space-evenly' },
  portrait: { padding: spacing.xs },
  landscape: { flexGrow: 0 },
  landscapeContent: {
    flexGrow: 1,
    flexDirection: 'row',
    paddingHorizontal: spacing.xs,
  },
  desktop: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    minHeight: MIN_TOUCH_SIZE,
    columnGap: GROUP_GAP,
    marginHorizontal: spacing.sm,
    marginVertical: spacing.xs,
  },
});
