// The display shutters and overlay planes that a DICOM file holds beside its pixels.
import type { Shutter } from '@sagitta/core/imaging/frameInfo.ts';
import type { OverlayPlane } from '@sagitta/core/imaging/overlayPlanes.ts';
import { getMagnification } from '../geometry/viewTransform.ts';
import type { Scene } from '../scene.ts';
import type { StackFrame } from '../state/study.ts';
import type { ViewerState } from '../state/viewerState.ts';
import { addShadow, OVERLAY_COLORS, type OverlayPath } from './primitives.ts';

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

/** The image with the shutter's opening cut out. A margin covers the last block of a reduced frame, which can exceed the image. */
function getShutterData(
  shutter: Shutter,
  { rows, columns, pixelAspectRatio }: StackFrame,
): string {
  const imageData = `M${-columns} ${-rows}H${2 * columns}V${2 * rows}H${-columns}z`;
  if ('points' in shutter) return `${imageData}M${shutter.points.join('L')}z`;
  const { center, radius } = shutter;
  const arc = `a${radius} ${radius / pixelAspectRatio} 0 0 0`;
  return `${imageData}M${center[0] - radius} ${center[1]}${arc} ${2 * radius} 0${arc} ${-2 * radius} 0z`;
}

export function describeFileGraphics(
  { overlaysByInstanceId }: ViewerState,
  scene: Scene,
): OverlayPath[] {
  const { image, matrix, size } = scene;
  const magnification = getMagnification(scene);
  const { shadow, text } = OVERLAY_COLORS;
  const transform = `matrix(${matrix.join(' ')})`;
  const planes = (overlaysByInstanceId[image.instanceId]?.planes ?? []).filter(
    ({ frameNumber }) =>
      image.frameNumber === (frameNumber ?? image.frameNumber),
  );
  return [
    ...(image.shutters ?? []).map((shutter, index) => ({
      key: `shutter-${index}`,
      data: getShutterData(shutter, image),
      color: shadow,
      fill: shadow,
      strokeWidth: 0,
      transform,
    })),
    ...planes.flatMap((plane, index) =>
      addShadow(
        {
          key: `overlayPlane-${index}`,
          data: getPlaneData(plane),
          color: text,
          fill: text,
          // Keeps a line one device pixel wide in a reduced image.
          strokeWidth: Math.max(0, 1 / magnification - 1),
          transform,
        },
        magnification / size.pixelRatio,
      ),
    ),
  ];
}
