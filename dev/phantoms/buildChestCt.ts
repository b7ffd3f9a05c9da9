import {
  type CtScan,
  defineAxialSeries,
  defineCoronalSeries,
  defineScoutSeries,
  getAxialBox,
  planSliceStack,
} from './acquisition/ctSeries.ts';
import {
  assembleStudy,
  getAnatomySeed,
  type PhantomOptions,
  type PhantomStudy,
} from './assembleStudy.ts';
import {
  createChestAnatomy,
  NODULE_CENTER,
} from './chest/createChestAnatomy.ts';
import { ENHANCED } from './chest/organs.ts';
import { drawTable } from './chest/thorax.ts';

export interface ChestCtOptions extends PhantomOptions {
  /** Of the axial series. */
  sliceCount?: number;
  /** Adds a solid nodule to the right upper lobe. */
  noduleDiameterMm?: number;
  /** The z of the carina in ImagePositionPatient. */
  tablePositionMm?: number;
}

const LUNG_WINDOW = { name: 'LUNG', center: -500, width: 1500 };
const MEDIASTINUM_WINDOW = { name: 'MEDIASTINUM', center: 40, width: 400 };

/** A contrast-enhanced chest CT: a frontal scout, an axial series and a coronal reformat. */
export function buildChestCt(options: ChestCtOptions = {}): PhantomStudy {
  const {
    sliceCount = 60,
    noduleDiameterMm = 0,
    tablePositionMm = -150,
  } = options;
  const drawChest = createChestAnatomy(
    getAnatomySeed(options),
    noduleDiameterMm,
    ENHANCED,
  );
  const scan: CtScan = {
    anatomy: (slice) => {
      drawTable(slice);
      drawChest(slice);
    },
    fieldOfView: 380,
    tablePosition: tablePositionMm,
  };
  const { x, y, z } = NODULE_CENTER;
  const radius = noduleDiameterMm / 2;
  const stack = planSliceStack({
    topZ: 115,
    length: 300,
    lesionZ: z,
    sliceCount,
  });
  return assembleStudy(options, {
    description: 'CT chest with contrast',
    bodyPart: 'CHEST',
    series: [
      defineScoutSeries(
        { ...scan, anatomy: drawChest },
        { fieldOfView: 420, topZ: 170, size: 192 },
        'frontal',
      ),
      defineAxialSeries(scan, stack, {
        description: 'Axial chest',
        kernel: 'STANDARD',
        noiseDeviation: 11,
        windows: [LUNG_WINDOW, MEDIASTINUM_WINDOW],
      }),
      defineCoronalSeries(scan, 150, {
        description: 'Coronal chest',
        kernel: 'STANDARD',
        noiseDeviation: 9,
        windows: [LUNG_WINDOW, MEDIASTINUM_WINDOW],
      }),
    ],
    lesion: {
      seriesIndex: 1,
      imageIndex: stack.lesionIndex,
      box: getAxialBox(scan, {
        minX: x - radius,
        minY: y - radius,
        maxX: x + radius,
        maxY: y + radius,
      }),
      sizeMm: noduleDiameterMm,
    },
  });
}
