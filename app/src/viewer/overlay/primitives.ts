import type { Point } from '../geometry/points.ts';

/** The viewport is black in both themes, so these don't follow the theme. */
export const OVERLAY_COLORS = {
  text: '#E6E6E6',
  track: '#FFFFFF40',
  reference: '#E6E6E6A6',
  shadow: '#000000',
  /** Keeps every label colour at a contrast of 4.5 over white pixels. */
  backing: '#000000DB',
  accent: '#46B7C6',
  measurement: '#7CF29C',
  warning: '#F59E0B',
  ai: '#9A74FF',
};

export const FONT_SIZE = 12;
export const LINE_HEIGHT = 16;
export const EDGE_MARGIN = 8;

/** One line of text, which ends in an ellipsis if it exceeds `width`. */
export interface OverlayLabel {
  key: string;
  text: string;
  color: string;
  left: number;
  top: number;
  width: number;
  textAlign: 'left' | 'center' | 'right';
  /** Behind the text only, not the whole width. */
  backgroundColor?: string;
}

export interface OverlayPath {
  key: string;
  /** SVG path data, stroked with round caps. */
  data: string;
  color: string;
  strokeWidth: number;
  /** A colour, applied by the even-odd rule. */
  fill?: string;
  /** An SVG transform, for `data` in image coordinates. */
  transform?: string;
}

/** What is drawn over the pixels, in the viewport's layout units. Keys are unique. */
export type OverlayItem = OverlayLabel | OverlayPath;

/** A polyline of one point is a dot. */
export function createPath(
  key: string,
  polylines: Point[][],
  color: string,
  strokeWidth = 1.5,
): OverlayPath {
  const data = polylines
    .map(
      (points) =>
        `M${points.map(([x, y]) => `${x.toFixed(1)} ${y.toFixed(1)}`).join('L')}h0.01`,
    )
    .join('');
  return { key, data, color, strokeWidth };
}

/**
 * Adds a dark edge, which keeps a line visible over bone and contrast.
 * `scale` is the layout units per unit of a path that has a `transform`.
 */
export function addShadow(path: OverlayPath, scale = 1): OverlayPath[] {
  return [
    {
      ...path,
      key: `${path.key}-shadow`,
      color: OVERLAY_COLORS.backing,
      strokeWidth: path.strokeWidth + 1.5 / scale,
    },
    path,
  ];
}
