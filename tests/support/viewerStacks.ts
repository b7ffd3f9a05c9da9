import { randomUUID } from 'node:crypto';
import { buildStacks } from '../../app/src/viewer/state/study.ts';

/** An axial CT stack of 1 mm pixels, with one frame at each z of `positions`. */
export function buildTestStack(
  positions,
  { caseId = 'current', ...info } = {},
) {
  const frames = positions.map((z) => ({
    instanceId: randomUUID(),
    frameNumber: 1,
    rows: 128,
    columns: 128,
    rescale: { slope: 1, intercept: 0 },
    valueUnit: 'HU',
    windows: [],
    voiLuts: [],
    spacing: { row: 1, column: 1, source: 'patient' },
    position: [0, 0, z],
    orientation: [
      [1, 0, 0],
      [0, 1, 0],
    ],
    frameOfReferenceUid: '1.2.3',
    ...info,
  }));
  const series = {
    id: randomUUID(),
    kind: 'diagnostic',
    modality: 'CT',
    frameCount: frames.length,
    frames,
  };
  return buildStacks(
    { caseId, series: [series] },
    { isPrior: caseId !== 'current' },
  )[0];
}

export function listPositions(count, step = 1, first = 0) {
  return Array.from({ length: count }, (_, index) => first + index * step);
}
