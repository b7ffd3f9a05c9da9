import { useMemo, type RefObject } from 'react';
import {
  usePanGesture,
  type PanGesture,
  type PanGestureConfig,
} from 'react-native-gesture-handler';
import { recordUserActivity } from '../../../services/session/userActivity.ts';
import type { ViewportController } from '../../../viewer/ViewportController.ts';

function buildGestureConfig(
  controllerRef: RefObject<ViewportController | null>,
): PanGestureConfig {
  return {
    disableReanimated: true,
    minDistance: 0,
    onTouchesDown({ changedTouches }) {
      recordUserActivity();
      for (const { id, x, y } of changedTouches)
        controllerRef.current?.pressPointer(id, {
          point: [x, y],
          source: 'touch',
        });
    },
    onTouchesMove({ changedTouches }) {
      for (const { id, x, y } of changedTouches)
        controllerRef.current?.movePointer(id, [x, y]);
    },
    onTouchesUp({ changedTouches }) {
      for (const { id } of changedTouches)
        controllerRef.current?.gestures.releasePointer(id);
    },
    onTouchesCancel: () => controllerRef.current?.gestures.cancelGesture(),
  };
}

/** Passes raw touches to the engine, so that a phone and a browser classify gestures alike. */
export function useTouchGesture(
  controllerRef: RefObject<ViewportController | null>,
): PanGesture {
  return usePanGesture(
    useMemo(() => buildGestureConfig(controllerRef), [controllerRef]),
  );
}
