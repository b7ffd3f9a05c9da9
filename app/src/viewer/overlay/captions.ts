import { isVoiWindow, type Voi } from '@sagitta/core/imaging/lookupTable.ts';
import { getOrientationLetters } from '../geometry/orientationLetters.ts';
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
import {
  EDGE_MARGIN,
  LINE_HEIGHT,
  OVERLAY_COLORS,
  type OverlayLabel,
} from './primitives.ts';
import { hasScrubber, SCRUBBER_WIDTH } from './scrubber.ts';

const LETTER_WIDTH = 32;
/** A narrower viewport leaves out the secondary lines. */
const MIN_DETAILED_WIDTH = 300;

type Line = [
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

function stackLines(
  lines: Line[],
  box: Pick<OverlayLabel, 'left' | 'width' | 'textAlign'>,
  edge: { top: number } | { bottom: number },
): OverlayLabel[] {
  const labels = lines.flatMap(([key, text, color = OVERLAY_COLORS.text]) =>
    text ? [{ key, text, color }] : [],
  );
  const top =
    'top' in edge ? edge.top : edge.bottom - labels.length * LINE_HEIGHT;
  return labels.map((label, index) => ({
    ...label,
    ...box,
    top: top + index * LINE_HEIGHT,
  }));
}

/** The texts in the corners and on the edges. Identity and warnings can't be hidden. */
export function describeCaptions(
  { store, translateText }: Viewer,
  scene: Scene,
  hoverPoint: Point | null,
): OverlayLabel[] {
  const state = store.getState();
  const { image, size, content, viewport } = scene;
  const { caption } = viewport.stack;
  const { warning, measurement } = OVERLAY_COLORS;
  const isDetailed = state.showsDetails && size.width >= MIN_DETAILED_WIDTH;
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

  const right =
    size.width - (hasScrubber(scene) ? SCRUBBER_WIDTH : EDGE_MARGIN);
  const middle = size.width / 2;
  const leftBox = {
    left: EDGE_MARGIN,
    width: middle - LETTER_WIDTH / 3 - EDGE_MARGIN,
    textAlign: 'left',
  } as const;
  const rightBox = {
    left: middle + LETTER_WIDTH / 3,
    width: right - middle - LETTER_WIDTH / 3,
    textAlign: 'right',
  } as const;
  const fullBox = {
    left: EDGE_MARGIN,
    width: size.width - 2 * EDGE_MARGIN,
    textAlign: 'center',
  } as const;
  const topEdge = { top: EDGE_MARGIN };
  const middleEdge = { top: (size.height - LINE_HEIGHT) / 2 };
  const bottomEdge = { bottom: size.height - EDGE_MARGIN };
  const letters = getOrientationLetters(image, scene.matrix);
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
  // Half of a narrow viewport would cut off the name and the image number.
  const narrowBox = { ...leftBox, width: right - EDGE_MARGIN };
  const corners =
    size.width >= MIN_DETAILED_WIDTH
      ? [
          stackLines(patientLines, leftBox, topEdge),
          stackLines(studyLines, rightBox, topEdge),
          stackLines(frameLines, leftBox, bottomEdge),
          stackLines(displayLines, rightBox, bottomEdge),
        ]
      : [
          stackLines([...patientLines, ...studyLines], narrowBox, {
            top: topEdge.top + LINE_HEIGHT,
          }),
          stackLines([...displayLines, ...frameLines], narrowBox, {
            bottom: bottomEdge.bottom - LINE_HEIGHT,
          }),
        ];
  return [
    ...corners,
    stackLines([['topLetter', letters.top]], fullBox, topEdge),
    stackLines([['bottomLetter', letters.bottom]], fullBox, bottomEdge),
    stackLines([['leftLetter', letters.left]], leftBox, middleEdge),
    stackLines([['rightLetter', letters.right]], rightBox, middleEdge),
    stackLines(
      [
        [
          'preview',
          content?.frame.isPreview && translateText('preview'),
          warning,
        ],
      ],
      fullBox,
      { top: EDGE_MARGIN + 4 * LINE_HEIGHT },
    ),
    stackLines(
      [['loading', !content && !scene.failure && translateText('loading')]],
      fullBox,
      middleEdge,
    ),
  ].flat();
}
