import { MIN_TOUCH_SIZE, spacing } from '../../../constants/tokens.ts';
import { TOOLS } from '../../../viewer/state/viewerState.ts';
import type { ActionName } from './icons.ts';

export const GROUP_GAP = spacing.md;

const GROUPS: ActionName[][] = [
  [...TOOLS],
  [
    'presets',
    'invert',
    'rotate',
    'flipHorizontal',
    'flipVertical',
    'fit',
    'actualSize',
    'reset',
  ],
  ['series', 'layout', 'toggleLink', 'toggleCine'],
  ['markKeyImage', 'measurements', 'toggleFindings'],
  ['toggleSmoothing', 'toggleDetails', 'secondWindow', 'shortcuts', 'more'],
];

/** The first moves under "More" first. */
const OVERFLOW_ORDER: ActionName[] = [
  'toggleSmoothing',
  'toggleDetails',
  'shortcuts',
  'flipVertical',
  'flipHorizontal',
  'rotate',
  'actualSize',
  'fit',
  'toggleLink',
  'invert',
  'secondWindow',
  'layout',
  'measurements',
  'markKeyImage',
  'toggleCine',
];

export function countFittingButtons(width: number): number {
  return Math.floor((width - (GROUPS.length - 1) * GROUP_GAP) / MIN_TOUCH_SIZE);
}

/** The buttons in each of a phone's two lines. From 360 wide, the first line holds all tools. */
export function countPhoneLineButtons(windowWidth: number): number {
  return Math.min(
    TOOLS.length,
    Math.floor((windowWidth - 2 * spacing.xs) / MIN_TOUCH_SIZE),
  );
}

/** Splits the available actions into at most `buttonCount` grouped buttons, and the rest. */
export function arrangeActions(
  isAvailable: (name: ActionName) => boolean,
  buttonCount: number,
): { groups: ActionName[][]; overflow: ActionName[] } {
  const actionCount = GROUPS.flat().filter(
    (name) => name !== 'more' && isAvailable(name),
  ).length;
  const overflow =
    actionCount > buttonCount
      ? OVERFLOW_ORDER.filter(isAvailable).slice(
          0,
          actionCount - buttonCount + 1,
        )
      : [];
  const isShown = (name: ActionName): boolean =>
    name === 'more'
      ? overflow.length > 0
      : isAvailable(name) && !overflow.includes(name);
  return {
    groups: GROUPS.map((group) => group.filter(isShown)).filter(
      (group) => group.length > 0,
    ),
    overflow: GROUPS.flat().filter((name) => overflow.includes(name)),
  };
}
