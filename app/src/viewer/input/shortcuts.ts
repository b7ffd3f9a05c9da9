import { convertToWindow } from '@sagitta/core/imaging/lookupTable.ts';
import type { Point } from '../geometry/points.ts';
import { requestDisplay } from '../state/arrangement.ts';
import { scrollByFrames } from '../state/scrolling.ts';
import { getActiveViewport, TOOLS, type Tool } from '../state/viewerState.ts';
import {
  CT_PRESETS,
  dragWindow,
  hasHounsfieldUnits,
} from '../state/windows.ts';
import {
  COMMANDS,
  defineViewportCommand,
  selectTool,
  selectVoi,
  type Command,
  type CommandName,
} from './commands.ts';

export const TOOL_KEYS: Record<Tool, string> = {
  scroll: 'S',
  window: 'W',
  pan: 'P',
  zoom: 'Z',
  distance: 'D',
  angle: 'A',
  ellipse: 'E',
  probe: 'X',
};

export const COMMAND_KEYS: Record<CommandName, string> = {
  invert: 'I',
  rotate: 'R',
  flipHorizontal: 'H',
  flipVertical: 'V',
  fit: 'F',
  actualSize: 'O',
  zoomIn: '+',
  zoomOut: '-',
  reset: 'Q',
  toggleCine: 'C',
  toggleLink: 'L',
  toggleSmoothing: 'N',
  toggleDetails: 'T',
  toggleFindings: 'B',
  markKeyImage: 'K',
  deleteSelection: 'Delete',
  cancel: 'Escape',
};

export const CROSSHAIR_KEY = 'M';

export const ARROW_DIRECTIONS: Record<string, Point> = {
  ArrowLeft: [-1, 0],
  ArrowRight: [1, 0],
  ArrowUp: [0, -1],
  ArrowDown: [0, 1],
};

function defineScrollCommand(frameCount: number): Command {
  return ({ store }) =>
    scrollByFrames(store, store.getState().activeIndex, frameCount);
}

function defineSeriesCommand(step: number): Command {
  return ({ store }) => {
    const state = store.getState();
    const stack = getActiveViewport(state)?.stack;
    const stacks = (stack && state.stacksByCaseId[stack.caseId]) ?? [];
    const nextStack = stack && stacks[stacks.indexOf(stack) + step];
    if (nextStack)
      requestDisplay(store, {
        caseId: nextStack.caseId,
        seriesId: nextStack.id,
      });
  };
}

/** Acts as a window drag of 15 pixels in the direction [x, y]. */
function defineWindowCommand([x, y]: Point): Command {
  return defineViewportCommand(({ content }) =>
    content
      ? { voi: dragWindow(convertToWindow(content.voi), [15 * x, 15 * y]) }
      : {},
  );
}

type Shortcut = [key: string, command: Command];

const SHORTCUTS: Shortcut[] = [
  ['ArrowDown', defineScrollCommand(1)],
  ['ArrowUp', defineScrollCommand(-1)],
  ['PageDown', defineScrollCommand(10)],
  ['PageUp', defineScrollCommand(-10)],
  ['End', defineScrollCommand(Infinity)],
  ['Home', defineScrollCommand(-Infinity)],
  ['ArrowRight', defineSeriesCommand(1)],
  ['ArrowLeft', defineSeriesCommand(-1)],
  ...Object.entries(ARROW_DIRECTIONS).map(([key, direction]): Shortcut => [
    `Shift+${key}`,
    defineWindowCommand(direction),
  ]),
  ['=', COMMANDS.zoomIn],
  ['0', (viewer) => selectVoi(viewer, null)],
  ...Object.values(CT_PRESETS).map((voi, index): Shortcut => [
    `${index + 1}`,
    defineViewportCommand(({ image }) =>
      hasHounsfieldUnits(image) ? { voi } : {},
    ),
  ]),
  ...TOOLS.map((tool): Shortcut => [
    TOOL_KEYS[tool],
    (viewer) => selectTool(viewer, tool),
  ]),
  ...Object.entries(COMMAND_KEYS).map(([name, key]): Shortcut => [
    key,
    COMMANDS[name as CommandName],
  ]),
];

/** `key` is a `KeyboardEvent.key`, in either case. An arrow key can have the prefix `Shift+`. */
export function findShortcut(key: string): Command | undefined {
  return SHORTCUTS.find(
    ([candidate]) => candidate.toLowerCase() === key.toLowerCase(),
  )?.[1];
}
