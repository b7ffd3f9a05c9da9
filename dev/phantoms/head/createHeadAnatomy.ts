import { createNoise3D, type NoiseFunction3D } from 'simplex-noise';
import { createRandom } from '../createRandom.ts';
import type { Anatomy, AxialSlice } from '../geometry/AxialSlice.ts';
import { createStroke } from '../geometry/createStroke.ts';
import {
  getBounds,
  interpolateLinearly,
  mirrorToSide,
  offsetPolygon,
  type Polygon,
} from '../geometry/polygon.ts';
import type { Solid } from '../geometry/solids.ts';
import { HU } from '../tissues.ts';
import {
  BASAL_CISTERNS,
  BASAL_GANGLIA,
  BRAINSTEM,
  CALCIFICATIONS,
  CEREBELLAR_WHITE_MATTER,
  CEREBELLUM,
  FOURTH_VENTRICLE,
  SYLVIAN_FISSURES,
  THALAMI,
  VENTRICLES,
} from './brainStructures.ts';
import { drawFace } from './face.ts';
import { applyMassEffect, getHaematomaOutline } from './haematoma.ts';
import {
  CRANIAL_CAVITY,
  createMastoidCells,
  drawScalpAndSkull,
  drawSkullBase,
} from './skull.ts';
import { getFissureRanges, getSulci } from './sulci.ts';

const CEREBELLAR_FISSURE_DEPTHS = [3, 7, 11];

/** A band on the midline, with enough vertices to bend under mass effect. */
function createMidlineBand(
  [startY, endY]: [number, number],
  halfWidth: number,
): Polygon {
  const leftEdge = Array.from({ length: 17 }, (_, index) => ({
    x: halfWidth,
    y: interpolateLinearly(startY, endY, index / 16),
  }));
  return [...leftEdge, ...mirrorToSide(leftEdge, -1)];
}

function drawBrain(
  slice: AxialSlice,
  cavity: Polygon,
  noise: NoiseFunction3D,
  haematomaThicknessMm: number,
): void {
  const { z } = slice;
  const fillPolygon = (polygon: Polygon, hu: number, opacity = 1): void =>
    slice.fillPolygon(
      applyMassEffect(polygon, z, haematomaThicknessMm),
      hu,
      opacity,
    );
  const distortPolygon = (polygon: Polygon): Polygon =>
    polygon.map(({ x, y }) => ({
      x: x + 0.8 * noise(x / 22, y / 18, z / 20),
      y: y + 1.3 * noise(y / 22, x / 16, z / 20),
    }));
  // Sections above and below the plane blur the boundaries that cross the slice obliquely.
  const fillSolids = (solids: Solid[], hu: number, margin = 0): void => {
    for (const solid of solids) {
      for (const offset of [-0.4, 0.4]) {
        fillPolygon(
          offsetPolygon(
            distortPolygon(solid(z + offset * slice.thickness)),
            margin + 0.5,
          ),
          hu,
          0.3,
        );
      }
      fillPolygon(offsetPolygon(distortPolygon(solid(z)), margin), hu);
    }
  };
  const sulci = getSulci(cavity, z, noise);
  const fissureRanges = getFissureRanges(cavity, z);

  slice.fillPolygon(offsetPolygon(cavity, 1), HU.fluid);
  slice.fillPolygon(
    offsetPolygon(
      cavity,
      ({ x, y }) => -1.1 - 0.7 * noise(x / 12, y / 12, z / 12),
    ),
    HU.greyMatter,
  );
  fillPolygon(offsetPolygon(cavity, -4.5), HU.whiteMatter, 0.5);
  fillPolygon(offsetPolygon(cavity, -6.5), HU.whiteMatter);
  for (const range of fissureRanges)
    fillPolygon(createMidlineBand(range, 4.5), HU.greyMatter);
  for (const { start, end, radius } of sulci) {
    fillPolygon(createStroke(start, end, radius + 3.8), HU.greyMatter, 0.2);
    fillPolygon(createStroke(start, end, radius + 2.4), HU.greyMatter, 0.7);
  }
  fillSolids(SYLVIAN_FISSURES, HU.greyMatter, 3.6);
  fillSolids(BASAL_GANGLIA, HU.greyMatter);
  fillSolids(THALAMI, HU.thalamus);

  for (const { start, end, radius } of sulci) {
    const isEffaced = haematomaThicknessMm > 0 && start.x > 12;
    if (radius > 0)
      fillPolygon(
        createStroke(start, end, radius),
        HU.fluid,
        isEffaced ? 0.12 : 0.7,
      );
  }
  for (const range of fissureRanges) {
    fillPolygon(
      offsetPolygon(
        createMidlineBand(range, 1.4),
        ({ x, y }) => 0.6 * noise(x, y / 9, z / 15),
      ),
      HU.fluid,
      0.85,
    );
    fillPolygon(createMidlineBand(range, 0.55), HU.dura);
  }
  fillSolids(SYLVIAN_FISSURES, HU.fluid);

  fillSolids([CEREBELLUM], HU.whiteMatter, 1);
  fillSolids([CEREBELLUM], HU.greyMatter);
  for (const depth of CEREBELLAR_FISSURE_DEPTHS) {
    const fissure = offsetPolygon(
      CEREBELLUM(z),
      ({ x, y }) => 1.2 * noise(x / 12, y / 12, z / 9 + depth) - depth,
    );
    fillPolygon(fissure, HU.whiteMatter, 0.65);
    fillPolygon(offsetPolygon(fissure, -0.9), HU.greyMatter);
  }
  fillSolids([BASAL_CISTERNS], HU.fluid);
  fillSolids([BRAINSTEM, ...CEREBELLAR_WHITE_MATTER], HU.brainstem);
  fillSolids([...VENTRICLES, FOURTH_VENTRICLE], HU.fluid);
  fillSolids(CALCIFICATIONS, HU.calcification, -0.4);

  if (fissureRanges.length > 0) {
    const { maxY } = getBounds(cavity);
    const sagittalSinus = [
      { x: 0, y: maxY - 8 },
      { x: 5, y: maxY },
      { x: -5, y: maxY },
    ];
    slice.fillPolygon(sagittalSinus, HU.muscle);
  }
  slice.fillPolygon(
    getHaematomaOutline(z, haematomaThicknessMm),
    HU.acuteBlood,
  );
}

export function createHeadAnatomy(
  seed: string,
  haematomaThicknessMm: number,
): Anatomy {
  const random = createRandom(seed);
  const noise = createNoise3D(random);
  const mastoidCells = createMastoidCells(random);
  return (slice) => {
    drawScalpAndSkull(slice, noise);
    const cavity = CRANIAL_CAVITY(slice.z);
    if (cavity.length > 0) {
      slice.drawClipped([cavity], () =>
        drawBrain(slice, cavity, noise, haematomaThicknessMm),
      );
    }
    drawSkullBase(slice, mastoidCells);
    drawFace(slice);
  };
}
