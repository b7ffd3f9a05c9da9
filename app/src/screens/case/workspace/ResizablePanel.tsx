import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useTheme } from '../../../constants/theme.ts';
import { radii } from '../../../constants/tokens.ts';
import { usePreferencesStore } from '../../../store/preferencesStore.ts';

const MIN_WIDTH = 380;
/** The side rail, the series strip and a usable viewport. */
const MIN_REMAINING_WIDTH = 720;
const HANDLE_WIDTH = 10;
const STEPS: Record<string, number> = {
  ArrowLeft: 20,
  increment: 20,
  ArrowRight: -20,
  decrement: -20,
};

/** A panel at the window's right edge, whose width is dragged or set with the arrow keys. */
export function ResizablePanel({
  children,
}: {
  children: ReactNode;
}): ReactNode {
  const { t } = useTranslation();
  const theme = useTheme();
  const { width: windowWidth } = useWindowDimensions();
  const maxWidth = windowWidth - MIN_REMAINING_WIDTH;
  const clampWidth = (value: number): number =>
    Math.round(Math.max(MIN_WIDTH, Math.min(maxWidth, value)));
  const width = clampWidth(
    usePreferencesStore((state) => state.workspacePanelWidth),
  );

  function setWidth(value: number): void {
    usePreferencesStore.setState({ workspacePanelWidth: clampWidth(value) });
  }

  return (
    <>
      <View
        accessible
        role="slider"
        tabIndex={0}
        aria-label={t('case.panelWidth')}
        aria-valuenow={width}
        aria-valuemin={MIN_WIDTH}
        aria-valuemax={maxWidth}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={({ nativeEvent }) =>
          setWidth(width + (STEPS[nativeEvent.actionName] ?? 0))
        }
        onKeyDown={(event) => {
          const step = STEPS[event.nativeEvent.key];
          if (step === undefined) return;
          event.stopPropagation();
          setWidth(width + step);
        }}
        hitSlop={{ left: 17, right: 17 }}
        onStartShouldSetResponder={() => true}
        onResponderTerminationRequest={() => false}
        onResponderMove={({ nativeEvent }) =>
          setWidth(windowWidth - nativeEvent.pageX - HANDLE_WIDTH / 2)
        }
        style={[
          styles.handle,
          WEB_HANDLE_STYLE,
          { borderColor: theme.border },
        ]}>
        <View style={[styles.grip, { backgroundColor: theme.fieldBorder }]} />
      </View>
      <View role="complementary" style={{ width }}>
        {children}
      </View>
    </>
  );
}

const WEB_HANDLE_STYLE = Platform.select<object>({
  web: {
    cursor: 'col-resize',
    userSelect: 'none',
    touchAction: 'none',
  },
});

const styles = StyleSheet.create({
  handle: {
    alignItems: 'center',
    justifyContent: 'center',
    width: HANDLE_WIDTH,
    borderLeftWidth: 1,
    outlineOffset: -2,
  },
  grip: { width: 4, height: 40, borderRadius: radii.full },
});
