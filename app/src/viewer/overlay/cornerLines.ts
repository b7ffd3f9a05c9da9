import { isVoiWindow, type Voi } from '@sagitta/core/imaging/lookupTable.ts';
import { getSlicePosition } from '../geometry/patientSpace.ts';
import type { Point } from '../geometry/points.ts';
import { getMagnification } from '../geometry/viewTransform.ts';
import {
  formatDecimal,
  formatModalityValue,
  formatPixel,
} from '../measuring/measurementTexts.ts';
import { readPixel } from '../measuring/pixelValues.ts';
import { findImagePoint, getLosslessFrame, type Scene } from '../scene.ts';
import { isOffLinkedLevel } from '../state/scrolling.ts';
import { formatSeriesName } from '../state/study.ts';
import { getFrameMeasurements } from '../state/viewerState.ts';
import type { TranslateText, Viewer } from '../Viewer.ts';
import { OVERLAY_COLORS } from './primitives.ts';

export type Line = [
  key: string,
  text: string | false | null | undefined,
  color?: string,
];

export function formatImageNumber(
  translateText: TranslateText,
  { viewport }: Scene,
): string {
  return translateText('imageNumber', {
    number: viewport.frameIndex + 1,
    total: viewport.stack.frames.length,
  });
}

export function formatVoi(translateText: TranslateText, voi: Voi): string {
  if (!isVoiWindow(voi)) return voi.label ?? 'VOI LUT';
  const formatValue = (value: number): string =>
    formatModalityValue(
      translateText,
      voi.width >= 20 ? Math.round(value) : value,
    );
  return translateText('window', {
    width: formatValue(voi.width),
    center: formatValue(voi.center),
  });
}

function formatHoveredPixel(
  translateText: TranslateText,
  scene: Scene,
  hoverPoint: Point | null,
): string {
  const frame = getLosslessFrame(scene);
  const point = hoverPoint && findImagePoint(scene, hoverPoint);
  const values = frame && point && readPixel(frame, scene.image, point);
  return values ? formatPixel(translateText, scene.image, values) : '';
}

export function listCornerLines(
  { store, translateText }: Viewer,
  scene: Scene,
  hoverPoint: Point | null,
  isWide: boolean,
): Record<
  'patientLines' | 'studyLines' | 'frameLines' | 'displayLines',
  Line[]
> {
  const state = store.getState();
  const { image, content, viewport } = scene;
  const { caption } = viewport.stack;
  const { warning, measurement } = OVERLAY_COLORS;
  const isDetailed = state.showsDetails && isWide;
  const formatLength = (
    key: 'position' | 'thickness',
    value: number | null,
  ): string | false =>
    isDetailed &&
    value !== null &&
    translateText(key, {
      value: formatDecimal(
        translateText,
        value,
        key === 'thickness' && (value * 10) % 1 ? 2 : 1,
      ),
    });
  const isKeyImage = getFrameMeasurements(state, viewport).some(
    ({ kind }) => kind === 'key_image',
  );
  const isOverlayDrawn =
    state.showsDetails &&
    state.overlaysByInstanceId[image.instanceId]?.isComplete;
  const isShutterDrawn = state.showsDetails && Boolean(image.shutters?.length);
  const studyColor = caption.isPrior ? warning : undefined;

  // U means an unpaired body part, which has no side to show.
  const laterality = image.laterality !== 'U' && image.laterality;
  const patientLines: Line[] = [
    ['patientName', caption.patientName],
    ['patientDetails', isDetailed && caption.patientDetails],
    ['view', [laterality, image.view].filter(Boolean).join(' ')],
    ['keyImage', isKeyImage && translateText('keyImage'), measurement],
  ];
  const studyLines: Line[] = [
    ['studyDate', caption.studyDate, studyColor],
    ['studyName', isDetailed && caption.studyName, studyColor],
    ['series', state.showsDetails && formatSeriesName(viewport.stack)],
  ];
  const frameLines: Line[] = [
    ['thickness', formatLength('thickness', image.sliceThickness)],
    [
      'position',
      formatLength('position', image.plane && getSlicePosition(image.plane)),
    ],
    ['imageNumber', formatImageNumber(translateText, scene)],
  ];
  const displayLines: Line[] = [
    [
      'pixel',
      isDetailed && formatHoveredPixel(translateText, scene, hoverPoint),
    ],
    [
      'offLevel',
      isOffLinkedLevel(state, viewport) && translateText('offLevel'),
      warning,
    ],
    ['lossy', image.isLossy && translateText('lossy'), warning],
    [
      'overlayPlane',
      image.hasOverlayPlane && !isOverlayDrawn && translateText('overlayPlane'),
      warning,
    ],
    [
      'displayShutter',
      image.hasDisplayShutter &&
        translateText(isShutterDrawn ? 'shutterApplied' : 'displayShutter'),
      isShutterDrawn ? undefined : warning,
    ],
    [
      'mirrored',
      viewport.view.isMirrored && translateText('mirrored'),
      warning,
    ],
    [
      'zoom',
      isDetailed &&
        translateText('zoom', {
          percent: Math.round(getMagnification(scene) * 100),
        }),
    ],
    [
      'window',
      state.showsDetails && content && formatVoi(translateText, content.voi),
    ],
  ];
  return { patientLines, studyLines, frameLines, displayLines };
}
