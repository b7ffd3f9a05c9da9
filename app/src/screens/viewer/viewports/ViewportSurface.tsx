import { GLView, type ExpoWebGLRenderingContext } from 'expo-gl';
import {
  useEffect,
  useLayoutEffect,
  useRef,
  useState,
  type ReactNode,
} from 'react';
import { AppState, PixelRatio, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import type { ViewportSize } from '../../../viewer/geometry/viewTransform.ts';
import { formatImageNumber } from '../../../viewer/overlay/cornerLines.ts';
import { GlRenderer } from '../../../viewer/rendering/GlRenderer.ts';
import {
  ViewportController,
  type ViewportOutput,
} from '../../../viewer/ViewportController.ts';
import { NativeOverlay } from './NativeOverlay.tsx';
import { useTouchGesture } from './useTouchGesture.ts';
import type { ViewportSurfaceProps } from './Viewport.tsx';

const SCROLL_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
const EMPTY_OUTPUT: ViewportOutput = { scene: null, layer: null, overlay: [] };

/** The only component that renders on a slice change or a window drag. */
export function ViewportSurface({
  viewer,
  viewportIndex,
  isFocused,
  onFailureChange,
}: ViewportSurfaceProps): ReactNode {
  const controllerRef = useRef<ViewportController>(null);
  const gesture = useTouchGesture(controllerRef);
  const [size, setSize] = useState<ViewportSize>();
  const [{ scene, layer, overlay }, setOutput] = useState(EMPTY_OUTPUT);

  useEffect(() => {
    if (!isFocused || !size) return;
    const controller = new ViewportController(viewer, viewportIndex, setOutput);
    controller.setSize(size);
    controllerRef.current = controller;
    return () => {
      controller.disposeResources();
      controllerRef.current = null;
    };
  }, [viewer, viewportIndex, isFocused, size]);

  const failure = scene?.failure ?? null;
  useEffect(() => onFailureChange(failure), [failure, onFailureChange]);

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        accessibilityRole="adjustable"
        accessibilityLabel={viewer.translateText('scrubber')}
        accessibilityValue={{
          text: scene ? formatImageNumber(viewer.translateText, scene) : '',
        }}
        accessibilityActions={SCROLL_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) =>
          controllerRef.current?.scrollByFrames(
            nativeEvent.actionName === 'increment' ? 1 : -1,
          )
        }
        onLayout={({ nativeEvent: { layout } }) =>
          setSize({
            width: layout.width,
            height: layout.height,
            pixelRatio: PixelRatio.get(),
          })
        }
        style={styles.surface}>
        {/* A resized GLView keeps its old buffer for a frame, so each size gets a new one. */}
        {size && (
          <GlCanvas
            key={`${size.width}x${size.height}`}
            size={size}
            layer={scene?.size === size ? layer : null}
          />
        )}
        <NativeOverlay items={overlay} />
      </View>
    </GestureDetector>
  );
}

function GlCanvas({
  size,
  layer,
}: Pick<ViewportOutput, 'layer'> & { size: ViewportSize }): ReactNode {
  const [target, setTarget] = useState<{
    gl: ExpoWebGLRenderingContext;
    renderer: GlRenderer;
  }>();
  // Drawn in the overlay's commit, so that the pixels and their number change together.
  useLayoutEffect(() => {
    if (!target) return;
    const drawLayer = (): void => {
      const { width, height, pixelRatio } = size;
      target.renderer.drawLayer(
        layer,
        Math.round(width * pixelRatio),
        Math.round(height * pixelRatio),
      );
      target.gl.endFrameEXP();
    };
    drawLayer();
    // iOS presents nothing while the app is in the background.
    const subscription = AppState.addEventListener(
      'change',
      (state) => state === 'active' && drawLayer(),
    );
    return () => subscription.remove();
  }, [target, layer, size]);

  return (
    <GLView
      msaaSamples={0}
      style={styles.canvas}
      // Android calls it again after it has destroyed the surface.
      onContextCreate={(gl) => {
        // The event can outlive its surface, and then every call of `gl` returns undefined.
        if (gl.getParameter(gl.MAX_TEXTURE_SIZE) === undefined) return;
        setTarget({ gl, renderer: new GlRenderer(gl) });
      }}
    />
  );
}

const styles = StyleSheet.create({
  surface: { flex: 1 },
  canvas: { flex: 1, pointerEvents: 'none' },
});
