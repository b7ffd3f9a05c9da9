import type { FrameInfo } from '@sagitta/core/imaging/frameInfo.ts';
import {
  listPlanePaths,
  listShutterPaths,
} from '@sagitta/core/imaging/graphicsPaths.ts';
import type { OverlayPlane } from '@sagitta/core/imaging/overlayPlanes.ts';

/** In output pixels. It keeps a white line visible over bone. */
const EDGE_WIDTH = 0.75;

function buildPath(data: string, color: string, strokeWidth: number): string {
  return `<path d="${data}" fill="${color}" stroke="${color}" stroke-width="${strokeWidth}"/>`;
}

/** The layer to put over a frame that is rendered at `size`, or null if it would be empty. */
export function buildGraphicsSvg(
  info: FrameInfo,
  planes: OverlayPlane[],
  size: { width: number; height: number },
): string | null {
  const reduction = info.columns / size.width;
  // Keeps a line one output pixel wide in a reduced image.
  const strokeWidth = Math.max(0, reduction - 1);
  const paths = [
    ...listShutterPaths(info).map((data) => buildPath(data, 'black', 0)),
    ...listPlanePaths(info, planes).flatMap((data) => [
      buildPath(data, 'black', strokeWidth + 2 * EDGE_WIDTH * reduction),
      buildPath(data, 'white', strokeWidth),
    ]),
  ];
  if (paths.length === 0) return null;
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${size.width}" height="${size.height}"
    viewBox="0 0 ${info.columns} ${info.rows}" preserveAspectRatio="none"
    fill-rule="evenodd" stroke-linejoin="round">${paths.join('')}</svg>`;
}
