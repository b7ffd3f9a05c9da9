import { imagingRoutes } from '@sagitta/core/imaging/routes.ts';
import { expect } from 'vitest';
import { addOverlayPlane } from '../../../dev/dicom/addOverlayPlane.ts';
import { uploadTestStudy } from '../../../dev/fixtures/studies.ts';
import { listAuditActions } from '../../support/listAuditActions.ts';
import { buildImage, buildSlices } from '../uploads/testFiles.ts';
import { uploadSeries } from './frameRequests.ts';
import { test } from './sharedTenantTest.ts';

test('describes a study, and audits a prefetch apart from an opening', async ({
  server,
  tenant,
  api,
}) => {
  const params = await uploadTestStudy(tenant);
  await api.callRoute(imagingRoutes.getManifest, {
    params,
    query: { purpose: 'prefetch' },
  });
  expect(await listAuditActions(server, params.id)).toContain(
    'study_prefetched',
  );
  expect(await listAuditActions(server, params.id)).not.toContain(
    'study_opened',
  );

  const manifest = await api.callRoute(imagingRoutes.getManifest, { params });
  expect(await listAuditActions(server, params.id)).toContain('study_opened');
  expect(manifest).toMatchObject({
    studyRevision: 1,
    studyDate: '2026-01-15',
    studyTime: '09:30:00',
    studyDescription: 'CT chest',
    series: [5, 4, 3].map((frameCount) => ({
      frameCount,
      pixelSpacingMm: [0.5, 0.5],
      defaultLevel: 40,
      defaultWindow: 400,
    })),
  });
  expect(Object.keys(manifest.series[0].frames[1]).toSorted()).toEqual([
    'instanceId',
    'instanceNumber',
    'position',
  ]);
});

const buildRegion = (PhysicalUnitsXDirection, RegionLocationMinX0) => ({
  PhysicalUnitsXDirection,
  PhysicalUnitsYDirection: 3,
  PhysicalDeltaX: 0.025,
  PhysicalDeltaY: 0.05,
  RegionLocationMinX0,
  RegionLocationMinY0: 0,
  RegionLocationMaxX1: 1,
  RegionLocationMaxY1: 1,
});

test.for([
  [
    { Modality: 'CT', PixelSpacing: [0.5, 0.25] },
    {
      spacing: { row: 0.5, column: 0.25, source: 'patient' },
      pixelAspectRatio: 2,
    },
  ],
  [
    { Modality: 'CT', PixelSpacing: [0, 0], PixelAspectRatio: [3, 4] },
    { spacing: null, pixelAspectRatio: 0.75 },
  ],
  [
    { Modality: 'DX', ImagerPixelSpacing: [0.2, 0.2] },
    { spacing: { row: 0.2, source: 'detector' } },
  ],
  [
    {
      Modality: 'DX',
      ImagerPixelSpacing: [0.2, 0.2],
      PixelSpacing: [0.2, 0.2],
    },
    { spacing: { source: 'detector' } },
  ],
  [
    {
      Modality: 'DX',
      ImagerPixelSpacing: [0.2, 0.2],
      PixelSpacing: [0.18, 0.18],
    },
    { spacing: { row: 0.18, source: 'calibrated' } },
  ],
  [
    {
      Modality: 'US',
      SequenceOfUltrasoundRegions: [buildRegion(4, 0), buildRegion(3, 1)],
    },
    {
      spacing: { source: 'ultrasound' },
      ultrasoundRegions: [{ row: 0.5, column: 0.25, minX: 1 }],
    },
  ],
  [
    {
      ImageLaterality: 'L',
      ViewPosition: 'MLO',
      PatientOrientation: ['A', 'FR'],
      LossyImageCompression: '01',
    },
    {
      laterality: 'L',
      view: 'MLO',
      patientOrientation: ['A', 'FR'],
      isLossy: true,
      orientation: null,
    },
  ],
  [
    { CineRate: 25, WindowCenter: 0, WindowWidth: 0 },
    { frameTimeMs: 40, windows: [], isLossy: false },
  ],
  [{}, { hasOverlayPlane: false, hasDisplayShutter: false }],
  [
    { Modality: 'CT', RescaleIntercept: -1024, RescaleSlope: 1 },
    { valueUnit: 'HU' },
  ],
])('reads %j', async ([attributes, expected], { tenant }) => {
  const { frames } = await uploadSeries(tenant, [buildImage(attributes)]);
  expect(frames).toMatchObject([expected]);
});

test('orders the frames of an enhanced object by their own positions', async ({
  tenant,
}) => {
  const attributes = {
    NumberOfFrames: 3,
    SharedFunctionalGroupsSequence: [
      {
        PlaneOrientationSequence: [
          { ImageOrientationPatient: [1, 0, 0, 0, 1, 0] },
        ],
        PixelMeasuresSequence: [{ PixelSpacing: [2, 2], SliceThickness: 5 }],
      },
    ],
    PerFrameFunctionalGroupsSequence: [5, 15, 10].map((z) => ({
      PlanePositionSequence: [{ ImagePositionPatient: [0, 0, z] }],
      PixelValueTransformationSequence: [
        { RescaleSlope: z, RescaleIntercept: 0 },
      ],
    })),
  };
  const file = buildImage(attributes, { pixelData: new Uint16Array(12) });
  expect((await uploadSeries(tenant, [file])).frames).toMatchObject(
    [
      [1, 5],
      [3, 10],
      [2, 15],
    ].map(([frameNumber, z]) => ({
      frameNumber,
      position: [0, 0, z],
      rescale: { slope: z },
      sliceThickness: 5,
    })),
  );
});

test.for([
  [
    'localizer',
    () => [buildImage({ ImageType: ['ORIGINAL', 'PRIMARY', 'LOCALIZER'] })],
  ],
  [
    'dose_screen',
    () => [buildImage({ Modality: 'CT', SeriesDescription: 'Dose Report' })],
  ],
  [
    'diagnostic',
    () => buildSlices(1, { series: { description: 'Low dose chest' } }),
  ],
])('recognizes a series of kind %s', async ([kind, buildFiles], { tenant }) => {
  expect(await uploadSeries(tenant, buildFiles())).toMatchObject({ kind });
});

test.for([
  [
    'a run that continues on the next row',
    [{ bitmap: ['#..##', '##...'] }],
    [
      {
        frameNumber: null,
        runs: [
          [0, 0, 1],
          [3, 0, 2],
          [0, 1, 2],
        ],
      },
    ],
  ],
  [
    'two groups, an origin and several frames',
    [
      { bitmap: ['.'.repeat(9) + '#'.repeat(23)], origin: [3, -1] },
      {
        group: 0x601e,
        bitmap: ['#.', '..', '.#'],
        frames: { count: 3, firstNumber: 2 },
      },
    ],
    [
      { frameNumber: null, runs: [[7, 2, 23]] },
      { frameNumber: 2, runs: [[0, 0, 1]] },
      { frameNumber: 4, runs: [[1, 0, 1]] },
    ],
  ],
  ['too few bits', [{ bitmap: ['#'.repeat(16), ''] }], []],
  ['too many runs', [{ bitmap: Array(301).fill('#.'.repeat(100)) }], []],
])(
  'reads overlay planes with %s',
  async ([, overlays, planes], { tenant, api }) => {
    const { frames } = await uploadSeries(tenant, [
      overlays.reduce(addOverlayPlane, buildImage()),
    ]);
    expect(frames).toMatchObject([{ hasOverlayPlane: true }]);
    expect(
      await api.callRoute(imagingRoutes.getInstanceOverlays, {
        params: frames[0],
      }),
    ).toEqual({ planes, isComplete: planes.length > 0 });
  },
);

test('keeps the order and values of a series that is described in several batches', async ({
  tenant,
}) => {
  const expectedFrames = Array.from({ length: 600 }, (_, index) => ({
    frameNumber: index + 1,
    position: [0, 0, index],
    rescale: { slope: 1 + Math.floor(index / 100) },
  }));
  const file = buildImage(
    {
      NumberOfFrames: expectedFrames.length,
      ImageOrientationPatient: [1, 0, 0, 0, 1, 0],
      PerFrameFunctionalGroupsSequence: expectedFrames.map(
        ({ position, rescale }) => ({
          PlanePositionSequence: [{ ImagePositionPatient: position }],
          PixelValueTransformationSequence: [
            { RescaleSlope: rescale.slope, RescaleIntercept: 0 },
          ],
        }),
      ),
    },
    { pixelData: new Uint16Array(4 * expectedFrames.length) },
  );
  expect((await uploadSeries(tenant, [file])).frames).toMatchObject(
    expectedFrames,
  );
});
