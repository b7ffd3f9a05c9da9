import { TEST_PATIENT } from '../fixtures/patients.ts';
import {
  type DicomPatient,
  formatFileName,
  getPatientAttributes,
  SIGNED_16_BIT_ATTRIBUTES,
} from './attributes.ts';
import { buildDicomFile, type DicomAttributes } from './buildDicomFile.ts';
import { createUid, SOP_CLASS_UIDS } from './uids.ts';

export interface TestSeriesOptions {
  description?: string;
  sliceCount?: number;
  rows?: number;
  columns?: number;
  /** [row, column] in mm, as in PixelSpacing. */
  pixelSpacing?: readonly [number, number];
  /** Slice `sliceIndex` lies at z = sliceIndex * sliceSpacing mm. */
  sliceSpacing?: number;
  /** The stored 16-bit value, which equals HU unless `attributes` sets a rescale. */
  getPixelValue?: (x: number, y: number, sliceIndex: number) => number;
  /** The compressed pixels of every file, in place of `getPixelValue`. */
  encapsulatedFrames?: Uint8Array[][];
  /** That of `encapsulatedFrames`, or else a native or the deflated transfer syntax. */
  transferSyntaxUid?: string;
  attributes?: DicomAttributes | ((sliceIndex: number) => DicomAttributes);
}

export interface TestStudyOptions {
  patient?: Partial<DicomPatient>;
  studyInstanceUid?: string;
  attributes?: DicomAttributes;
  series?: TestSeriesOptions[];
}

export interface NamedDicomFile {
  name: string;
  bytes: Buffer<ArrayBuffer>;
  sopInstanceUid: string;
}

interface TestSeries {
  seriesInstanceUid: string;
  description: string;
  files: NamedDicomFile[];
}

export interface TestStudy {
  studyInstanceUid: string;
  series: TestSeries[];
  files: NamedDicomFile[];
}

const DEFAULT_SERIES: TestSeriesOptions[] = [
  { description: 'Axial soft tissue', sliceCount: 5 },
  { description: 'Axial lung', sliceCount: 4 },
  { description: 'Axial bone', sliceCount: 3 },
];

/** The default pixel value in HU. It stays inside the default window (40/400) for 64x64x10. */
export function getTestPixelValue(
  x: number,
  y: number,
  sliceIndex: number,
): number {
  return 2 * x + y + 20 * sliceIndex - 150;
}

function buildTestSeries(
  studyAttributes: DicomAttributes,
  seriesNumber: number,
  {
    description = `Series ${seriesNumber}`,
    sliceCount = 3,
    rows = 64,
    columns = 64,
    pixelSpacing = [0.5, 0.5],
    sliceSpacing = 2,
    getPixelValue = getTestPixelValue,
    encapsulatedFrames,
    transferSyntaxUid,
    attributes,
  }: TestSeriesOptions,
): TestSeries {
  const seriesInstanceUid = createUid();
  const files = Array.from({ length: sliceCount }, (_, sliceIndex) => {
    const instanceAttributes = {
      ...SIGNED_16_BIT_ATTRIBUTES,
      SOPClassUID: SOP_CLASS_UIDS.ct,
      SOPInstanceUID: createUid(),
      ImageType: ['ORIGINAL', 'PRIMARY', 'AXIAL'],
      SeriesInstanceUID: seriesInstanceUid,
      SeriesNumber: seriesNumber,
      SeriesDescription: description,
      InstanceNumber: sliceIndex + 1,
      ImageOrientationPatient: [1, 0, 0, 0, 1, 0],
      ImagePositionPatient: [0, 0, sliceIndex * sliceSpacing],
      SliceThickness: Math.abs(sliceSpacing),
      PixelSpacing: pixelSpacing,
      Rows: rows,
      Columns: columns,
      RescaleIntercept: 0,
      RescaleSlope: 1,
      WindowCenter: 40,
      WindowWidth: 400,
      ...studyAttributes,
      ...(typeof attributes === 'function'
        ? attributes(sliceIndex)
        : attributes),
    };
    const pixelOptions = encapsulatedFrames
      ? { encapsulatedFrames }
      : {
          pixelData: new Int16Array(rows * columns).map((_value, index) =>
            getPixelValue(
              index % columns,
              Math.floor(index / columns),
              sliceIndex,
            ),
          ),
        };
    return {
      name: formatFileName(seriesNumber, sliceIndex + 1),
      bytes: buildDicomFile({
        attributes: instanceAttributes,
        ...pixelOptions,
        transferSyntaxUid,
      }),
      sopInstanceUid: instanceAttributes.SOPInstanceUID,
    };
  });
  return { seriesInstanceUid, description, files };
}

/** A small CT of TEST_PATIENT with fresh UIDs and predictable pixel values. */
export function buildTestStudy({
  patient,
  studyInstanceUid = createUid(),
  attributes,
  series: seriesOptions = DEFAULT_SERIES,
}: TestStudyOptions = {}): TestStudy {
  const studyAttributes = {
    ...getPatientAttributes({ ...TEST_PATIENT, ...patient }),
    StudyInstanceUID: studyInstanceUid,
    FrameOfReferenceUID: createUid(studyInstanceUid),
    StudyDate: '20260115',
    StudyTime: '093000',
    StudyDescription: 'CT chest',
    AccessionNumber: '',
    ReferringPhysicianName: '',
    Modality: 'CT',
    BodyPartExamined: 'CHEST',
    ...attributes,
  };
  const series = seriesOptions.map((options, index) =>
    buildTestSeries(studyAttributes, index + 1, options),
  );
  return {
    studyInstanceUid,
    series,
    files: series.flatMap(({ files }) => files),
  };
}
