import { getOrientationLetters } from '../geometry/orientationLetters.ts';
import type { Point } from '../geometry/points.ts';
import type { Scene } from '../scene.ts';
import type { Viewer } from '../Viewer.ts';
import { listCornerLines, type Line } from './cornerLines.ts';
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
  viewer: Viewer,
  scene: Scene,
  hoverPoint: Point | null,
): OverlayLabel[] {
  const { translateText } = viewer;
  const { image, size, content } = scene;
  const isWide = size.width >= MIN_DETAILED_WIDTH;
  const { patientLines, studyLines, frameLines, displayLines } =
    listCornerLines(viewer, scene, hoverPoint, isWide);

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
  // Half of a narrow viewport would cut off the name and the image number.
  const narrowBox = { ...leftBox, width: right - EDGE_MARGIN };
  const corners = isWide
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
          OVERLAY_COLORS.warning,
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
