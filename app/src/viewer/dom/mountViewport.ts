import type { FrameFailure } from '../loading/FrameLoader.ts';
import { CanvasRenderer } from '../rendering/CanvasRenderer.ts';
import type { ImageLayer } from '../rendering/imageLayer.ts';
import { getLosslessFrame } from '../scene.ts';
import type { Tool } from '../state/viewerState.ts';
import type { Viewer } from '../Viewer.ts';
import {
  ViewportController,
  type ViewportOutput,
} from '../ViewportController.ts';
import { SCRUBBER_WIDTH } from '../overlay/scrubber.ts';
import { bindPointerEvents } from './bindPointerEvents.ts';
import { mountCrosshair } from './mountCrosshair.ts';
import { FILL_PARENT_STYLE, mountOverlay } from './mountOverlay.ts';

const CURSORS: Partial<Record<Tool, string>> = {
  scroll: 'default',
  window: 'default',
  pan: 'grab',
  zoom: 'zoom-in',
};

function setAttributes(
  element: Element,
  attributes: Record<string, string | number | boolean>,
): void {
  for (const [name, value] of Object.entries(attributes)) {
    if (element.getAttribute(name) !== `${value}`)
      element.setAttribute(name, `${value}`);
  }
}

/** Runs a viewport inside `parent`, which must be positioned, until the returned function is called. */
export function mountViewport(
  parent: HTMLElement,
  viewer: Viewer,
  viewportIndex: number,
  onFailureChange: (failure: FrameFailure | null) => void,
): () => void {
  const host = parent.appendChild(document.createElement('div'));
  // Focusable, so that a click takes the keyboard away from the report editor.
  host.tabIndex = -1;
  host.style.cssText = `${FILL_PARENT_STYLE}contain:strict;background:#000;forced-color-adjust:none;outline:none;touch-action:none;user-select:none;-webkit-user-select:none`;
  const canvas = host.appendChild(document.createElement('canvas'));
  const renderer = new CanvasRenderer(canvas);
  const drawOverlay = mountOverlay(host);
  const slider = host.appendChild(document.createElement('div'));
  slider.style.cssText = `position:absolute;inset:2px 2px 2px auto;width:${SCRUBBER_WIDTH - 4}px;cursor:ns-resize`;
  setAttributes(slider, {
    role: 'slider',
    tabindex: 0,
    'aria-orientation': 'vertical',
    'aria-valuemin': 1,
  });

  let deviceWidth = 0;
  let deviceHeight = 0;
  let drawnLayer: ImageLayer | null | undefined;
  let reportedFailure: FrameFailure | null | undefined;

  function drawOutput({ scene, layer, overlay }: ViewportOutput): void {
    if (layer !== drawnLayer)
      renderer.drawLayer(layer, deviceWidth, deviceHeight);
    drawnLayer = layer;
    drawOverlay(overlay);
    host.style.cursor = CURSORS[viewer.store.getState().tool] ?? 'crosshair';
    setAttributes(canvas, {
      'aria-busy': !scene || !getLosslessFrame(scene),
      'data-image-matrix': scene?.matrix.join() ?? '',
    });
    setAttributes(slider, {
      'aria-label': viewer.translateText('scrubber'),
      'aria-valuemax': scene?.viewport.stack.frames.length ?? 1,
      'aria-valuenow': (scene?.viewport.frameIndex ?? 0) + 1,
    });
    setAttributes(crosshair, {
      'aria-label': viewer.translateText('crosshair'),
    });
    const failure = scene?.failure ?? null;
    if (failure !== reportedFailure) onFailureChange(failure);
    reportedFailure = failure;
  }

  const controller = new ViewportController(viewer, viewportIndex, drawOutput);
  const crosshair = mountCrosshair(host, viewer, controller, viewportIndex);
  const listeners = new AbortController();
  const { signal } = listeners;

  function resetCanvas(): void {
    if (host.clientWidth === 0) return;
    const pixelRatio = devicePixelRatio;
    deviceWidth = Math.floor(host.clientWidth * pixelRatio);
    deviceHeight = Math.floor(host.clientHeight * pixelRatio);
    const size = {
      width: deviceWidth / pixelRatio,
      height: deviceHeight / pixelRatio,
      pixelRatio,
    };
    drawnLayer = undefined;
    controller.setSize(size);
  }

  /** The ratio changes when the window moves to another monitor. */
  function watchPixelRatio(): void {
    matchMedia(`(resolution: ${devicePixelRatio}dppx)`).addEventListener(
      'change',
      () => {
        resetCanvas();
        watchPixelRatio();
      },
      { signal, once: true },
    );
  }

  const resizeObserver = new ResizeObserver(resetCanvas);
  resizeObserver.observe(host);
  resetCanvas();
  watchPixelRatio();
  canvas.addEventListener('contextrestored', resetCanvas, { signal });
  slider.addEventListener('focus', () => controller.activateViewport(), {
    signal,
  });
  bindPointerEvents(host, controller, signal);
  return () => {
    listeners.abort();
    resizeObserver.disconnect();
    // First, because the crosshair's blur schedules a render.
    host.remove();
    controller.disposeResources();
  };
}
