import {
  defineAxialSeries,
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
import { getBounds } from './geometry/polygon.ts';
import { createHeadAnatomy } from './head/createHeadAnatomy.ts';
import { getHaematomaOutline, HAEMATOMA_CENTER } from './head/haematoma.ts';

export interface HeadCtOptions extends PhantomOptions {
  /** Of each axial series. */
  sliceCount?: number;
  /** Adds an acute left subdural haematoma, with a midline shift of 0.55 times its thickness. */
  haematomaThicknessMm?: number;
}

/** An unenhanced head CT: a lateral scout, a brain series and a bone series. */
export function buildHeadCt(options: HeadCtOptions = {}): PhantomStudy {
  const { sliceCount = 30, haematomaThicknessMm = 0 } = options;
  const scan = {
    anatomy: createHeadAnatomy(getAnatomySeed(options), haematomaThicknessMm),
    fieldOfView: 230,
    tablePosition: 0,
  };
  const stack = planSliceStack({
    topZ: 70,
    length: 135,
    lesionZ: HAEMATOMA_CENTER.z,
    sliceCount,
  });
  return assembleStudy(options, {
    description: 'CT head without contrast',
    bodyPart: 'HEAD',
    series: [
      defineScoutSeries(
        scan,
        { fieldOfView: 260, topZ: 100, size: 192 },
        'lateral',
      ),
      defineAxialSeries(scan, stack, {
        description: 'Axial brain',
        kernel: 'SOFT',
        noiseDeviation: 2.8,
        windows: [{ name: 'BRAIN', center: 40, width: 80 }],
      }),
      defineAxialSeries(scan, stack, {
        description: 'Axial bone',
        kernel: 'BONE',
        noiseDeviation: 32,
        windows: [{ name: 'BONE', center: 600, width: 2800 }],
      }),
    ],
    lesion: {
      seriesIndex: 1,
      imageIndex: stack.lesionIndex,
      box: getAxialBox(
        scan,
        getBounds(
          getHaematomaOutline(HAEMATOMA_CENTER.z, haematomaThicknessMm),
        ),
      ),
      sizeMm: haematomaThicknessMm,
    },
  });
}
