// What the toolbar and the keyboard do. Each command applies to the active viewport.
import type { Voi } from '@sagitta/core/imaging/lookupTable.ts';
import {
  fitView,
  flipView,
  rotateView,
  zoomToActualSize,
  zoomView,
} from '../geometry/viewTransform.ts';
import { buildScene, type Scene } from '../scene.ts';
import {
  DEFAULT_PRESENTATION,
  getEditableSelection,
  getFrameMeasurements,
  updateViewport,
  type Tool,
  type ViewportState,
} from '../state/viewerState.ts';
import type { Viewer } from '../Viewer.ts';
import { createMeasurement } from './measurementTools.ts';

export type Command = (viewer: Viewer) => void;

export function defineViewportCommand(
  getChanges: (scene: Scene) => Partial<ViewportState>,
): Command {
  return (viewer) => {
    const scene = buildScene(viewer, viewer.store.getState().activeIndex);
    if (scene)
      updateViewport(viewer.store, scene.viewportIndex, getChanges(scene));
  };
}

function defineZoomCommand(factor: number): Command {
  return defineViewportCommand((scene) => ({
    view: zoomView(scene, factor, [
      scene.size.width / 2,
      scene.size.height / 2,
    ]),
  }));
}

function defineToggleCommand(
  name: 'isLinked' | 'isSmoothed' | 'showsDetails' | 'showsFindings',
): Command {
  return ({ store }) => store.setState((state) => ({ [name]: !state[name] }));
}

export function selectTool({ store }: Viewer, tool: Tool): void {
  store.setState({ tool, draft: null, selectedMeasurementId: null });
}

export function selectVoi({ store }: Viewer, voi: Voi | null): void {
  updateViewport(store, store.getState().activeIndex, { voi });
}

export const COMMANDS = {
  invert: defineViewportCommand(({ viewport }) => ({
    isInverted: !viewport.isInverted,
  })),
  rotate: defineViewportCommand((scene) => ({ view: rotateView(scene) })),
  flipHorizontal: defineViewportCommand(({ view }) => ({
    view: flipView(view, 'horizontal'),
  })),
  flipVertical: defineViewportCommand(({ view }) => ({
    view: flipView(view, 'vertical'),
  })),
  fit: defineViewportCommand(({ view }) => ({ view: fitView(view) })),
  actualSize: defineViewportCommand((scene) => ({
    view: zoomToActualSize(scene),
  })),
  zoomIn: defineZoomCommand(Math.SQRT2),
  zoomOut: defineZoomCommand(Math.SQRT1_2),
  reset: defineViewportCommand(() => DEFAULT_PRESENTATION),
  toggleCine: defineViewportCommand(({ viewport }) => ({
    isPlaying: !viewport.isPlaying && viewport.stack.frames.length > 1,
  })),
  toggleLink: defineToggleCommand('isLinked'),
  toggleSmoothing: defineToggleCommand('isSmoothed'),
  toggleDetails: defineToggleCommand('showsDetails'),
  toggleFindings: defineToggleCommand('showsFindings'),
  /** Selects the frame's key image if it has one, so that a second press loses no label. */
  markKeyImage: (viewer) => {
    const state = viewer.store.getState();
    const scene = buildScene(viewer, state.activeIndex);
    if (!scene?.content) return;
    let keyImage = getFrameMeasurements(state, scene.viewport).find(
      ({ kind }) => kind === 'key_image',
    );
    if (!keyImage) {
      keyImage = createMeasurement(viewer, scene, 'key_image');
      viewer.saveMeasurement(keyImage);
    }
    viewer.store.setState({ selectedMeasurementId: keyImage.id });
  },
  deleteSelection: (viewer) => {
    const measurement = getEditableSelection(viewer.store.getState());
    if (measurement) viewer.deleteMeasurement(measurement);
  },
  cancel: ({ store }) =>
    store.setState({ draft: null, selectedMeasurementId: null }),
} satisfies Record<string, Command>;

export type CommandName = keyof typeof COMMANDS;
