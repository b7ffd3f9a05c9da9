// SVG path data for a file's shutters and overlay planes, in image pixels, to fill by the even-odd rule.
import type { FrameInfo, Shutter } from './frameInfo.ts';
import type { OverlayPlane } from './overlayPlanes.ts';

const pathDataByPlane = new WeakMap<OverlayPlane, string>();

function getPlaneData(plane: OverlayPlane): string {
  const data =
    pathDataByPlane.get(plane) ??
    plane.runs
      .map(([x, y, length]) => `M${x} ${y}h${length}v1h${-length}z`)
      .join('');
  pathDataByPlane.set(plane, data);
  return data;
}

/** One path for each of an instance's `planes` that applies to the frame. */
export function listPlanePaths(
  { frameNumber }: FrameInfo,
  planes: OverlayPlane[],
): string[] {
  return planes
    .filter((plane) => (plane.frameNumber ?? frameNumber) === frameNumber)
    .map(getPlaneData);
}

/** The image with the shutter's opening cut out. A margin covers the last block of a reduced frame, which can exceed the image. */
function getShutterData(
  shutter: Shutter,
  { rows, columns, pixelAspectRatio }: FrameInfo,
): string {
  const imageData = `M${-columns} ${-rows}H${2 * columns}V${2 * rows}H${-columns}z`;
  if ('points' in shutter) return `${imageData}M${shutter.points.join('L')}z`;
  const { center, radius } = shutter;
  const arc = `a${radius} ${radius / pixelAspectRatio} 0 0 0`;
  return `${imageData}M${center[0] - radius} ${center[1]}${arc} ${2 * radius} 0${arc} ${-2 * radius} 0z`;
}

export function listShutterPaths(info: FrameInfo): string[] {
  return (info.shutters ?? []).map((shutter) => getShutterData(shutter, info));
}
