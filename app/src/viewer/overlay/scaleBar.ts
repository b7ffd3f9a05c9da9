import { invertMatrix, transformVector } from '../geometry/viewTransform.ts';
import { computeLength } from '../measuring/measurementGeometry.ts';
import { formatDecimal, qualifySize } from '../measuring/measurementTexts.ts';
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

const BAR_LENGTHS_MM = [200, 100, 50, 20, 10, 5, 2, 1, 0.5, 0.2, 0.1];
const MAX_BAR_WIDTH = 140;
const TICK_HEIGHT = 4;

/** Absent without spacing, and on an ultrasound image whose regions have different scales. */
export function describeScaleBar(
  translateText: TranslateText,
  { image, matrix, size }: Scene,
): OverlayItem[] {
  const { spacing, ultrasoundRegions } = image;
  if (!spacing) return [];
  if (
    spacing.source === 'ultrasound' &&
    ultrasoundRegions.some(({ column }) => column !== spacing.column)
  )
    return [];
  const mmPerUnit = computeLength(
    [0, 0],
    transformVector(invertMatrix(matrix), [1, 0]),
    spacing,
  );
  const lengthMm = BAR_LENGTHS_MM.find(
    (length) => length / mmPerUnit <= Math.min(MAX_BAR_WIDTH, size.width / 3),
  );
  if (!lengthMm) return [];
  const left = EDGE_MARGIN + 1;
  const right = left + lengthMm / mmPerUnit;
  const y = size.height - 2 * EDGE_MARGIN - 3 * LINE_HEIGHT;
  return [
    ...addShadow(
      createPath(
        'scaleBar',
        [
          [
            [left, y - TICK_HEIGHT],
            [left, y],
            [right, y],
            [right, y - TICK_HEIGHT],
          ],
        ],
        OVERLAY_COLORS.text,
        1,
      ),
    ),
    {
      key: 'scale',
      text: qualifySize(
        translateText,
        `${formatDecimal(translateText, lengthMm, lengthMm < 1 ? 1 : 0)} mm`,
        spacing,
      ),
      color: OVERLAY_COLORS.text,
      left: EDGE_MARGIN,
      top: y - TICK_HEIGHT - LINE_HEIGHT,
      width: size.width - 2 * EDGE_MARGIN,
      textAlign: 'left',
    },
  ];
}
