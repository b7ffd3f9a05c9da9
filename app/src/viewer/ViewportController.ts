import { getDistance, type Point } from './geometry/points.ts';
import {
  panView,
  zoomView,
  type ViewportSize,
  type ViewTransform,
} from './geometry/viewTransform.ts';
import {
  GestureRecognizer,
  type PointerStart,
} from './input/GestureRecognizer.ts';
import { handleTap, startDrag } from './input/gestures.ts';
import { describeOverlay } from './overlay/describeOverlay.ts';
import type { OverlayItem } from './overlay/primitives.ts';
import { createLayerBuilder, type ImageLayer } from './rendering/imageLayer.ts';
import { buildScene, getLosslessFrame, type Scene } from './scene.ts';
import { advanceCine } from './state/cine.ts';
import { scrollByFrames, scrollToFrame } from './state/scrolling.ts';
import type { Stack } from './state/study.ts';
import { updateViewport } from './state/viewerState.ts';
import type { Viewer } from './Viewer.ts';

const DOUBLE_TAP_MS = 300;
const DOUBLE_TAP_DISTANCE = 30;

export interface ViewportOutput {
  scene: Scene | null;
  layer: ImageLayer | null;
  overlay: OverlayItem[];
}

/** Runs one viewport on any platform: input goes in, and at most one output per animation frame comes out. */
export class ViewportController {
  readonly gestures: GestureRecognizer;
  readonly #viewer: Viewer;
  readonly #index: number;
  readonly #onOutput: (output: ViewportOutput) => void;
  readonly #unsubscribe: () => void;
  readonly #buildLayer = createLayerBuilder();
  #animationFrameId: number | null = null;
  #needsRender = false;
  #hoverPoint: Point | null = null;
  #crosshairPoint: Point | null = null;
  #lastTap: { time: number; point: Point } | null = null;
  #cineFrameStartTime: number | null = null;
  #shownStack: Stack | null = null;

  constructor(
    viewer: Viewer,
    viewportIndex: number,
    onOutput: (output: ViewportOutput) => void,
  ) {
    this.#viewer = viewer;
    this.#index = viewportIndex;
    this.#onOutput = onOutput;
    this.gestures = new GestureRecognizer({
      startDrag(start) {
        const scene = buildScene(viewer, viewportIndex);
        return scene && startDrag(viewer, scene, start);
      },
      handleTap: (start) => this.handleTap(start),
    });
    this.#unsubscribe = viewer.store.subscribe(this.scheduleRender);
    this.scheduleRender();
  }

  disposeResources(): void {
    this.gestures.cancelGesture();
    this.#unsubscribe();
    this.#viewer.loader.removeTarget(this.scheduleRender);
    if (this.#animationFrameId !== null)
      cancelAnimationFrame(this.#animationFrameId);
  }

  readonly scheduleRender = (): void => {
    this.#needsRender = true;
    this.#requestAnimationFrame();
  };

  #requestAnimationFrame(): void {
    this.#animationFrameId ??= requestAnimationFrame((time) => {
      this.gestures.flushMoves();
      const isPlaying = this.#advanceCine(time);
      this.#animationFrameId = null;
      // Most animation frames of a cine fall between two images.
      if (this.#needsRender) this.#renderScene();
      if (isPlaying) this.#requestAnimationFrame();
    });
  }

  /** Renders at once, so that the image follows a resize without a lag. A hidden viewport keeps its last size. */
  setSize(size: ViewportSize): void {
    if (size.width < 1 || size.height < 1) return;
    this.#viewer.store.setState(({ viewportSizes }) => ({
      viewportSizes: { ...viewportSizes, [this.#index]: size },
    }));
    this.#renderScene();
  }

  pressPointer(id: number, start: PointerStart): void {
    this.activateViewport();
    this.gestures.pressPointer(id, start);
  }

  movePointer(id: number, point: Point): void {
    this.gestures.movePointer(id, point);
    this.scheduleRender();
  }

  setHoverPoint(point: Point | null): void {
    this.#hoverPoint = point;
    this.scheduleRender();
  }

  setCrosshairPoint(point: Point | null): void {
    this.#crosshairPoint = point;
    this.scheduleRender();
  }

  scrollByFrames(frameCount: number): void {
    this.activateViewport();
    scrollByFrames(this.#viewer.store, this.#index, frameCount);
  }

  zoomAtPoint(factor: number, anchor: Point): void {
    this.#changeView((scene) => zoomView(scene, factor, anchor));
  }

  panByOffset(offset: Point): void {
    this.#changeView((scene) => panView(scene, offset));
  }

  #changeView(getView: (scene: Scene) => ViewTransform): void {
    const scene = buildScene(this.#viewer, this.#index);
    if (scene)
      updateViewport(this.#viewer.store, this.#index, {
        view: getView(scene),
      });
  }

  activateViewport(): void {
    const { store } = this.#viewer;
    if (store.getState().activeIndex !== this.#index)
      store.setState({ activeIndex: this.#index, draft: null });
  }

  handleTap(start: PointerStart): void {
    const time = performance.now();
    const isDoubleTap =
      this.#lastTap !== null &&
      time - this.#lastTap.time < DOUBLE_TAP_MS &&
      getDistance(start.point, this.#lastTap.point) < DOUBLE_TAP_DISTANCE;
    this.#lastTap = isDoubleTap ? null : { time, point: start.point };
    const scene = buildScene(this.#viewer, this.#index);
    if (scene) handleTap(this.#viewer, scene, start, isDoubleTap);
  }

  /** Returns whether the viewport is playing. */
  #advanceCine(time: number): boolean {
    const { store, loader } = this.#viewer;
    const viewport = store.getState().viewports[this.#index];
    if (!viewport?.isPlaying) {
      this.#cineFrameStartTime = null;
      return false;
    }
    const { frameIndex, elapsedMs } = advanceCine(
      viewport,
      time - (this.#cineFrameStartTime ?? time),
      // A failed frame is shown with its notice, so that playback doesn't freeze unexplained.
      (key) =>
        Boolean(loader.cache.getBestFrame(key) ?? loader.getFailure(key)),
    );
    this.#cineFrameStartTime = time - elapsedMs;
    scrollToFrame(store, this.#index, frameIndex);
    return true;
  }

  #renderScene(): void {
    this.#needsRender = false;
    const viewer = this.#viewer;
    const scene = buildScene(viewer, this.#index);
    this.#onOutput({
      scene,
      layer: this.#buildLayer(scene),
      overlay: scene
        ? describeOverlay(viewer, scene, this.#hoverPoint, this.#crosshairPoint)
        : [],
    });
    if (!scene) {
      viewer.loader.removeTarget(this.scheduleRender);
      return;
    }
    viewer.loader.setTarget(this.scheduleRender, scene.viewport);
    if (
      (scene.content || scene.failure) &&
      !viewer.store.getState().isFirstFrameSettled
    ) {
      viewer.store.setState({ isFirstFrameSettled: true });
    }
    if (getLosslessFrame(scene) && scene.viewport.stack !== this.#shownStack) {
      this.#shownStack = scene.viewport.stack;
      viewer.onStackShown(this.#shownStack);
    }
  }
}
