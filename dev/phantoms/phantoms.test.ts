import { data } from 'dcmjs';
import { describe, expect, test } from 'vitest';
import { buildChestCt } from './buildChestCt.ts';
import { buildChestRadiograph } from './buildChestRadiograph.ts';
import { buildHeadCt } from './buildHeadCt.ts';

function readImage(file) {
  const header = data.DicomMetaDictionary.naturalizeDataset(
    data.DicomMessage.readFile(file.buildBytes().buffer).dict,
  );
  const values = Float32Array.from(
    new Uint16Array(header.PixelData[0]),
    (value) => value * header.RescaleSlope + header.RescaleIntercept,
  );
  const [spacing] = header.PixelSpacing ?? header.ImagerPixelSpacing;
  const [originX, originY] = header.ImagePositionPatient ?? [0, 0];
  const getIndex = (x, y) =>
    Math.round((y - originY) / spacing) * header.Columns +
    Math.round((x - originX) / spacing);
  // Arguments are in mm: patient coordinates for an axial image.
  const getProfile = (startX, endX, y) => [
    ...values.subarray(getIndex(startX, y), getIndex(endX, y)),
  ];
  const getMean = (x, y) => {
    const samples = [-1, 0, 1].flatMap((offset) =>
      getProfile(x - 2, x + 2, y + offset),
    );
    return samples.reduce((sum, value) => sum + value) / samples.length;
  };
  const getBoxCenter = (box) => [
    originX + (box.x + box.width / 2) * header.Columns * spacing,
    originY + (box.y + box.height / 2) * header.Rows * spacing,
  ];
  return { header, spacing, getProfile, getMean, getBoxCenter };
}

function readLesionImage({ files, lesion }) {
  return readImage(
    files.find((file) => file.sopInstanceUid === lesion.sopInstanceUid),
  );
}

function expectWithin(actual, expected, tolerance) {
  expect(actual).toBeGreaterThanOrEqual(expected - tolerance);
  expect(actual).toBeLessThanOrEqual(expected + tolerance);
}

describe('buildHeadCt', () => {
  test('gives air, white matter, grey matter and CSF their HU', () => {
    const study = buildHeadCt();
    const { getMean } = readImage(study.series[1].files[15]);
    expect(study.lesion).toBeNull();
    expectWithin(getMean(100, -100), -1000, 4);
    expectWithin(getMean(22, -44), 27, 4);
    expectWithin(getMean(25, -6), 39, 4);
    expectWithin(getMean(27, 32), 7, 4);
  });

  test('puts the haematoma on the left, with the requested thickness', () => {
    const study = buildHeadCt({ haematomaThicknessMm: 11 });
    const { getProfile, getBoxCenter, spacing } = readLesionImage(study);
    const measureBlood = (startX, endX) =>
      getProfile(startX, endX, 0).filter((hu) => hu > 55 && hu < 90).length *
      spacing;
    expect(getBoxCenter(study.lesion.box)[0]).toBeGreaterThan(30);
    expectWithin(measureBlood(20, 66), 11, 1.2);
    expect(measureBlood(-62, -20)).toBe(0);
  });
});

describe('buildChestCt', () => {
  test('gives lung, fat, trachea and enhanced aorta their HU', () => {
    const { getMean, getProfile } = readImage(
      buildChestCt({ sliceCount: 1 }).series[1].files[0],
    );
    const lung = getProfile(50, 100, 20).sort((a, b) => a - b);
    expectWithin(lung[lung.length >> 2], -860, 30);
    expectWithin(getMean(140, -25), -100, 15);
    expectWithin(getMean(-3, 7), -1000, 15);
    expectWithin(getMean(26, 20), 210, 15);
  });

  test.each([6, 14])(
    'puts a nodule of %d mm in the right lung',
    (noduleDiameterMm) => {
      const study = buildChestCt({ noduleDiameterMm });
      const { getProfile, getBoxCenter, spacing } = readLesionImage(study);
      const [x, y] = getBoxCenter(study.lesion.box);
      const reach = noduleDiameterMm / 2 + 1.5;
      expect(x).toBeLessThan(-40);
      expectWithin(
        getProfile(x - reach, x + reach, y).filter((hu) => hu > -410).length *
          spacing,
        noduleDiameterMm,
        spacing,
      );
    },
  );

  test('offsets the slices by tablePositionMm', () => {
    const [current, prior] = [-150, 85].map(
      (tablePositionMm) =>
        readLesionImage(buildChestCt({ noduleDiameterMm: 8, tablePositionMm }))
          .header,
    );
    expect(
      prior.ImagePositionPatient[2] - current.ImagePositionPatient[2],
    ).toBe(235);
    expect(prior.FrameOfReferenceUID).not.toBe(current.FrameOfReferenceUID);
  });

  test('builds the same bytes whatever was rendered before', () => {
    const [first, second] = [buildChestCt(), buildChestCt()];
    first.files[40].buildBytes();
    expect(
      first.files[20].buildBytes().equals(second.files[20].buildBytes()),
    ).toBe(true);
  });
});

describe('buildChestRadiograph', () => {
  test('shows the heart on image right and the nodule in its box', () => {
    const study = buildChestRadiograph({ noduleDiameterMm: 24 });
    const { getMean, getBoxCenter } = readLesionImage(study);
    const [x, y] = getBoxCenter(study.lesion.box);
    const midlineX = 195;
    expect(x).toBeLessThan(midlineX);
    expect(getMean(x, y)).toBeGreaterThan(getMean(2 * midlineX - x, y) + 300);
    expect(getMean(midlineX + 60, 245)).toBeGreaterThan(
      getMean(midlineX - 60, 245) + 300,
    );
  });
});
