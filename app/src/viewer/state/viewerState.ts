import type {
  FrameReference,
  Vector3,
  VoiWindow,
} from '@sagitta/core/imaging/frameInfo.ts';
import type { Voi } from '@sagitta/core/imaging/lookupTable.ts';
import type { InstanceOverlays } from '@sagitta/core/imaging/overlayPlanes.ts';
import type { StoredFinding } from '@sagitta/core/insights/schemas.ts';
import type { Measurement } from '@sagitta/core/measurements/schemas.ts';
import { createStore, type StoreApi } from 'zustand/vanilla';
import {
  DEFAULT_VIEW,
  type ViewportSize,
  type ViewTransform,
} from '../geometry/viewTransform.ts';
import type { Stack, StackFrame } from './study.ts';

const MEASUREMENT_TOOLS = ['distance', 'angle', 'ellipse', 'probe'] as const;
export const TOOLS = [
  'scroll',
  'window',
  'pan',
  'zoom',
  ...MEASUREMENT_TOOLS,
] as const;
export type Tool = (typeof TOOLS)[number];
export type MeasurementTool = (typeof MEASUREMENT_TOOLS)[number];

export function isTool(name: string): name is Tool {
  return TOOLS.some((tool) => tool === name);
}

export function isMeasurementTool(tool: Tool): tool is MeasurementTool {
  return MEASUREMENT_TOOLS.some((name) => name === tool);
}

/** The layouts 1, 1x2 and 2x2. */
export type ViewportCount = 1 | 2 | 4;

export interface ViewportState {
  stack: Stack;
  frameIndex: number;
  view: ViewTransform;
  /** Null follows each frame's default. */
  voi: Voi | null;
  isInverted: boolean;
  isPlaying: boolean;
}

/** Without `seriesId` and `frame`, it opens the study beside the current one. */
export interface DisplayRequest {
  caseId: string;
  seriesId?: string;
  frame?: FrameReference;
  window?: VoiWindow | null;
  showsFindings?: true;
}

export interface ViewerState {
  /** The case being read. Every other study is a prior. */
  caseId: string;
  priorCaseIds: string[];
  stacksByCaseId: Record<string, Stack[]>;
  /** Waits for its study's manifest. */
  pendingRequest: DisplayRequest | null;
  viewportCount: ViewportCount;
  /** Always four, so that a viewport outlasts a smaller layout. */
  viewports: (ViewportState | null)[];
  /** The last state of each stack that another has replaced in its viewport. */
  replacedViewportsByStackId: Record<string, ViewportState>;
  viewportSizes: Record<number, ViewportSize>;
  activeIndex: number;
  tool: Tool;
  isLinked: boolean;
  /** Per coordinate space, the point that the reader declared to be the same anatomy. */
  linkAnchors: Record<string, Vector3>;
  /** False shows magnified pixels as blocks. */
  isSmoothed: boolean;
  showsDetails: boolean;
  showsFindings: boolean;
  findings: StoredFinding[];
  overlaysByInstanceId: Record<string, InstanceOverlays>;
  measurementsByCaseId: Record<string, Measurement[]>;
  /** Being drawn or dragged. It hides the saved measurement with the same id. */
  draft: Measurement | null;
  selectedMeasurementId: string | null;
  /** False until a frame has been shown or has failed. Other downloads wait for it. */
  isFirstFrameSettled: boolean;
}

export type ViewerStore = StoreApi<ViewerState>;

export const DEFAULT_PRESENTATION = {
  view: DEFAULT_VIEW,
  voi: null,
  isInverted: false,
  isPlaying: false,
};

export function createViewerStore(caseId: string): ViewerStore {
  return createStore<ViewerState>()(() => ({
    caseId,
    priorCaseIds: [],
    stacksByCaseId: {},
    pendingRequest: null,
    viewportCount: 1,
    viewports: [null, null, null, null],
    replacedViewportsByStackId: {},
    viewportSizes: {},
    activeIndex: 0,
    tool: 'scroll',
    isLinked: true,
    linkAnchors: {},
    isSmoothed: true,
    showsDetails: true,
    showsFindings: false,
    findings: [],
    overlaysByInstanceId: {},
    measurementsByCaseId: {},
    draft: null,
    selectedMeasurementId: null,
    isFirstFrameSettled: false,
  }));
}

export function getActiveViewport(state: ViewerState): ViewportState | null {
  return state.viewports[state.activeIndex] ?? null;
}

export function getCurrentFrame({
  stack,
  frameIndex,
}: Pick<ViewportState, 'stack' | 'frameIndex'>): StackFrame {
  return stack.frames[frameIndex]!;
}

/** The saved measurements and key images on a viewport's current frame. */
export function getFrameMeasurements(
  state: ViewerState,
  viewport: ViewportState,
): Measurement[] {
  const { instanceId, frameNumber } = getCurrentFrame(viewport);
  return (state.measurementsByCaseId[viewport.stack.caseId] ?? []).filter(
    (item) =>
      item.instanceId === instanceId && item.frameNumber === frameNumber,
  );
}

/** The selection counts only while it is on screen, so that nothing is deleted unseen. */
export function getEditableSelection(
  state: ViewerState,
): Measurement | undefined {
  const viewport = getActiveViewport(state);
  if (!viewport || !state.selectedMeasurementId) return undefined;
  return getFrameMeasurements(state, viewport).find(
    ({ id, isEditable }) => isEditable && id === state.selectedMeasurementId,
  );
}

export function updateViewport(
  store: ViewerStore,
  viewportIndex: number,
  changes: Partial<ViewportState>,
): void {
  store.setState(({ viewports }) => ({
    viewports: viewports.map((viewport, index) =>
      viewport && index === viewportIndex
        ? { ...viewport, ...changes }
        : viewport,
    ),
  }));
}
