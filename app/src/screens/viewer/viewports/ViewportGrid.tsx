import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { darkTheme } from '../../../constants/theme.ts';
import type { Viewer } from '../../../viewer/Viewer.ts';
import { Viewport } from './Viewport.tsx';

interface ViewportGridProps {
  viewer: Viewer;
  isFocused: boolean;
  /** Puts the two viewports of 1x2 above each other. */
  stacksVertically: boolean;
}

export function ViewportGrid({
  viewer,
  isFocused,
  stacksVertically,
}: ViewportGridProps): ReactNode {
  const viewportCount = useStore(viewer.store, (state) => state.viewportCount);
  const rows = {
    1: [[0]],
    2: stacksVertically ? [[0], [1]] : [[0, 1]],
    4: [
      [0, 1],
      [2, 3],
    ],
  }[viewportCount];
  return (
    <View style={styles.grid}>
      {rows.map((indexes) => (
        <View key={indexes[0]} style={styles.row}>
          {indexes.map((index) => (
            <Viewport
              key={index}
              viewer={viewer}
              viewportIndex={index}
              isFocused={isFocused}
            />
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flex: 1, backgroundColor: darkTheme.viewport },
  row: { flex: 1, flexDirection: 'row' },
});
