import {
  buildLookupTable,
  convertToModalityValue,
} from '@sagitta/core/imaging/lookupTable.ts';
import { expect } from 'vitest';
import {
  fetchFrame,
  fetchRenderedFrame,
  fetchSeries,
} from './frameRequests.ts';

function expectClose(actual, expected, tolerance, label) {
  const expectedValues = [expected].flat(2);
  const snappedValues = [actual].flat(2).map((value, index) => {
    const expectedValue = expectedValues[index];
    const limit = tolerance + 1e-6 * (1 + Math.abs(expectedValue));
    return Math.abs(value - expectedValue) <= limit ? expectedValue : value;
  });
  expect(snappedValues, label).toEqual(expectedValues);
}

function expectPixelValues(frame, info, expected, tolerance) {
  const channels = info.isColor ? [0, 1, 2] : [0];
  const getValue = (pixelIndex, channel) =>
    convertToModalityValue(
      info,
      frame.pixels[pixelIndex * channels.length + channel],
    );
  expectClose(
    expected.probes.map(([x, y]) =>
      channels.map((channel) => getValue(y * frame.columns + x, channel)),
    ),
    expected.probes.map(([, , value]) => value),
    tolerance,
    'probes',
  );
  const statistics = channels.map((channel) => {
    const { pixels, minValue, maxValue } = frame;
    const histogram = new Uint32Array(maxValue - minValue + 1);
    for (let index = channel; index < pixels.length; index += channels.length) {
      histogram[pixels[index] - minValue]++;
    }
    const result = { min: Infinity, max: -Infinity, mean: 0 };
    histogram.forEach((count, index) => {
      if (count === 0) return;
      const value = convertToModalityValue(info, minValue + index);
      result.min = Math.min(result.min, value);
      result.max = Math.max(result.max, value);
      result.mean += (value * count) / (frame.rows * frame.columns);
    });
    return result;
  });
  for (const name of ['min', 'max', 'mean']) {
    expectClose(
      statistics.map((result) => result[name]),
      expected[name],
      tolerance,
      name,
    );
  }
}

/** `firstIndex` is where the instance's frames start in the series. */
export async function expectImage(api, series, firstIndex, entry) {
  const { instanceId } = series.frames[firstIndex];
  const findIndex = (frameNumber) =>
    series.frames.findIndex(
      (info) =>
        info.instanceId === instanceId && info.frameNumber === frameNumber,
    );
  const firstInfo = series.frames[findIndex(1)];
  const { rows, columns, pixelSpacing, pixelAspectRatio } = entry;
  expect(firstInfo).toMatchObject({ rows, columns });
  const listSpacing = (spacing) =>
    spacing ? [spacing.row, spacing.column] : [];
  expectClose(
    listSpacing(firstInfo.spacing),
    listSpacing(pixelSpacing),
    0,
    'spacing',
  );
  if (pixelAspectRatio && !pixelSpacing) {
    expect(firstInfo.pixelAspectRatio).toBeCloseTo(
      pixelAspectRatio[0] / pixelAspectRatio[1],
    );
  }
  if (!firstInfo.isColor)
    expect(firstInfo.windows).toMatchObject(entry.windows);

  for (const expected of entry.frames) {
    const n = findIndex(expected.index + 1);
    const info = series.frames[n];
    const frame = await fetchFrame(api, series.id, n);
    expect([frame.instanceId, frame.frameNumber]).toEqual([
      instanceId,
      expected.index + 1,
    ]);
    expectPixelValues(frame, info, expected, entry.tolerance);
    const probeIndexes = expected.probes.map(([x, y]) => y * columns + x);
    if (expected.displayValues) {
      const { samples } = await fetchRenderedFrame(api, series.id, n);
      expect(samples.length).toBe(rows * columns);
      expectClose(
        probeIndexes.map((index) => samples[index]),
        expected.displayValues,
        expected.displayTolerance,
        'displayValues',
      );
    }
    if (expected.voiLutDisplayValues) {
      const { values, firstValue } = buildLookupTable(
        frame,
        info,
        info.voiLuts[0],
      );
      expectClose(
        probeIndexes.map((index) => values[frame.pixels[index] - firstValue]),
        expected.voiLutDisplayValues,
        expected.displayTolerance,
        'voiLutDisplayValues',
      );
    }
  }
}

/** Compares case `id` with a study entry: its series, their order, and the samples' pixels. */
export async function expectStudy(server, api, id, study) {
  const allSeries = await fetchSeries(api, id);
  expect(allSeries).toHaveLength(study.series.length);
  const rows = await server.ownerDb
    .selectFrom('instances')
    .select(['id', 'sopInstanceUid'])
    .where('caseId', '=', id)
    .execute();
  const uidsById = new Map(rows.map((row) => [row.id, row.sopInstanceUid]));

  for (const expected of study.series) {
    const series = allSeries.find(
      ({ seriesUid }) => seriesUid === expected.uid,
    );
    expect(series.frameCount).toBe(expected.frameCount);
    expect(series.kind).toBe(
      /scout|topogram/i.test(series.description) ? 'localizer' : 'diagnostic',
    );
    const uids = series.frames.map(({ instanceId }) =>
      uidsById.get(instanceId),
    );
    // InstanceNumber runs volume by volume in the series with repeated positions.
    const expectedOrder = {
      same: expected.displayOrder,
      reversed: expected.displayOrder.toReversed(),
      different: expected.displayOrder.toSorted(
        (a, b) => a.instanceNumber - b.instanceNumber,
      ),
    }[expected.instanceNumberOrder];
    expect([...new Set(uids)]).toEqual(
      expectedOrder.map((file) => file.sopInstanceUid),
    );
    for (const sample of expected.samples) {
      await expectImage(
        api,
        series,
        uids.indexOf(sample.sopInstanceUid),
        sample,
      );
    }
  }
}
