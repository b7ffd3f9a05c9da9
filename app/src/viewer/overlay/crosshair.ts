import type { Point } from '../geometry/points.ts';
import type { Scene } from '../scene.ts';
import type { TranslateText } from '../Viewer.ts';
import {
  addShadow,
  createPath,
  EDGE_MARGIN,
  LINE_HEIGHT,
  OVERLAY_COLORS,
  type OverlayItem,
} from './primitives.ts';

/** Leaves the marked pixel visible. */
const CENTER_GAP = 3;
const KEYBOARD_CROSSHAIR_RADIUS = 16;

export function getCrosshairLines([x, y]: Point, radius: number): Point[][] {
  return [-1, 1].flatMap((sign): Point[][] => [
    [
      [x + CENTER_GAP * sign, y],
      [x + radius * sign, y],
    ],
    [
      [x, y + CENTER_GAP * sign],
      [x, y + radius * sign],
    ],
  ]);
}

/** The keyboard's pointer, and a line that names its keys. */
export function describeCrosshair(
  translateText: TranslateText,
  { size }: Scene,
  point: Point,
): OverlayItem[] {
  const { accent, backing } = OVERLAY_COLORS;
  const lines = getCrosshairLines(point, KEYBOARD_CROSSHAIR_RADIUS);
  return [
    ...addShadow(createPath('crosshair', lines, accent)),
    {
      key: 'crosshairKeys',
      text: translateText('crosshair'),
      color: accent,
      backgroundColor: backing,
      left: EDGE_MARGIN,
      top: size.height - EDGE_MARGIN - 5 * LINE_HEIGHT,
      width: size.width - 2 * EDGE_MARGIN,
      textAlign: 'center',
    },
  ];
}
