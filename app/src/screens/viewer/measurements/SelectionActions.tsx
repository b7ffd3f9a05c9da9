import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import {
  EDGE_MARGIN,
  LINE_HEIGHT,
} from '../../../viewer/overlay/primitives.ts';
import { getEditableSelection } from '../../../viewer/state/viewerState.ts';
import type { Viewer } from '../../../viewer/Viewer.ts';
import { MeasurementButtons } from './MeasurementButtons.tsx';

/** Floats over the active viewport, below the patient's name, while a measurement is selected. */
export function SelectionActions({ viewer }: { viewer: Viewer }): ReactNode {
  const measurement = useStore(viewer.store, getEditableSelection);
  if (!measurement) return null;
  return (
    <View style={styles.actions}>
      <MeasurementButtons key={measurement.id} measurement={measurement} />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: {
    position: 'absolute',
    flexDirection: 'row',
    left: EDGE_MARGIN / 2,
    top: EDGE_MARGIN + 4 * LINE_HEIGHT,
  },
});
