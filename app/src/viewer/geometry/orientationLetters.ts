import type { FrameInfo, Vector3 } from '@sagitta/core/imaging/frameInfo.ts';
import type { Point } from './points.ts';
import { invertMatrix, transformVector, type Matrix } from './viewTransform.ts';

/** An axis that is oblique by more than about 15 degrees gets a second letter. */
const MIN_COMPONENT = 0.25;
const LETTERS = 'LPHRAF';

function getOppositeLetters(letters: string): string {
  return letters.replace(
    /./g,
    (letter) => LETTERS[(LETTERS.indexOf(letter) + 3) % 6]!,
  );
}

function getDirectionLetters(direction: Vector3): string {
  return direction
    .map((component, axis) => ({
      magnitude: Math.abs(component),
      letter: LETTERS[component > 0 ? axis : axis + 3],
    }))
    .filter(({ magnitude }) => magnitude > MIN_COMPONENT)
    .sort((a, b) => b.magnitude - a.magnitude)
    .map(({ letter }) => letter)
    .join('');
}

/** The patient direction at each edge of the screen; empty where the file doesn't give it. */
export function getOrientationLetters(
  info: Pick<FrameInfo, 'orientation' | 'patientOrientation'>,
  imageMatrix: Matrix,
): Record<'left' | 'top' | 'right' | 'bottom', string> {
  const axisLetters =
    info.orientation?.map(getDirectionLetters) ?? info.patientOrientation;
  const inverse = invertMatrix(imageMatrix);
  const getEdgeLetters = (screenDirection: Point): string => {
    const [x, y] = transformVector(inverse, screenDirection);
    const letters = axisLetters?.[Math.abs(x) > Math.abs(y) ? 0 : 1] ?? '';
    if (!/^[LPHRAF]{1,3}$/.test(letters)) return '';
    return x + y > 0 ? letters : getOppositeLetters(letters);
  };
  return {
    left: getEdgeLetters([-1, 0]),
    top: getEdgeLetters([0, -1]),
    right: getEdgeLetters([1, 0]),
    bottom: getEdgeLetters([0, 1]),
  };
}
