import {
  type DicomPatient,
  formatDicomDate,
  formatFileName,
  getPatientAttributes,
} from '../dicom/attributes.ts';
import {
  buildDicomFile,
  type DicomAttributes,
} from '../dicom/buildDicomFile.ts';
import { createUid } from '../dicom/uids.ts';
import { TEST_PATIENT } from '../fixtures/patients.ts';

export interface StudyFields {
  /** YYYY-MM-DD. */
  date?: string;
  /** HH:mm or HH:mm:ss. */
  time?: string;
  description?: string;
  accessionNumber?: string;
  /** A DICOM person name, such as `Okafor^Ngozi`. */
  referrer?: string;
  institution?: string;
  /** By default it is derived from the options, so that equal options give equal files. */
  studyInstanceUid?: string;
}

export interface PhantomOptions {
  patient?: DicomPatient;
  study?: StudyFields;
}

interface PhantomFile {
  name: string;
  sopInstanceUid: string;
  /** Renders the image on each call. */
  buildBytes: () => Buffer<ArrayBuffer>;
}

/** The top left corner and the size, as fractions of the image's width and height. */
export type NormalizedBox = Record<'x' | 'y' | 'width' | 'height', number>;

interface PhantomLesion {
  seriesInstanceUid: string;
  sopInstanceUid: string;
  seriesIndex: number;
  imageIndex: number;
  box: NormalizedBox;
  sizeMm: number;
}

export interface PhantomStudy {
  studyInstanceUid: string;
  series: {
    seriesInstanceUid: string;
    description: string;
    files: PhantomFile[];
  }[];
  files: PhantomFile[];
  lesion: PhantomLesion | null;
}

export interface SeriesDefinition {
  description: string;
  attributes: DicomAttributes;
  /** `renderPixels` returns the 12-bit samples of a square image. */
  images: {
    attributes?: DicomAttributes;
    renderPixels: (noiseSeed: string) => Uint16Array;
  }[];
}

interface StudyDefinition {
  description: string;
  bodyPart: string;
  series: SeriesDefinition[];
  /** A `sizeMm` of 0 stands for a normal study. */
  lesion: Omit<PhantomLesion, 'seriesInstanceUid' | 'sopInstanceUid'>;
}

/** All studies of one patient share a seed, and so show the same vessels and sulci. */
export function getAnatomySeed({
  patient = TEST_PATIENT,
}: PhantomOptions): string {
  return `${patient.lastName}/${patient.birthDate}`;
}

export function assembleStudy(
  options: PhantomOptions,
  definition: StudyDefinition,
): PhantomStudy {
  const { patient = TEST_PATIENT, study = {} } = options;
  const studyInstanceUid =
    study.studyInstanceUid ??
    createUid(JSON.stringify([definition.description, options]));
  const studyAttributes = {
    ...getPatientAttributes(patient),
    StudyInstanceUID: studyInstanceUid,
    StudyID: '1',
    StudyDate: formatDicomDate(study.date ?? '2026-01-15'),
    StudyTime: (study.time ?? '09:30').replaceAll(':', '').padEnd(6, '0'),
    StudyDescription: study.description ?? definition.description,
    AccessionNumber: study.accessionNumber ?? '',
    ReferringPhysicianName: study.referrer ?? '',
    InstitutionName: study.institution,
    BodyPartExamined: definition.bodyPart,
    Manufacturer: 'Sagitta',
    ManufacturerModelName: 'Synthetic phantom',
    SamplesPerPixel: 1,
    PhotometricInterpretation: 'MONOCHROME2',
    BitsAllocated: 16,
    BitsStored: 12,
    HighBit: 11,
    PixelRepresentation: 0,
  };
  const series = definition.series.map(
    ({ description, attributes, images }, seriesIndex) => {
      const seriesInstanceUid = createUid(`${studyInstanceUid}/${seriesIndex}`);
      const files = images.map((image, imageIndex): PhantomFile => {
        const sopInstanceUid = createUid(`${seriesInstanceUid}/${imageIndex}`);
        return {
          name: formatFileName(seriesIndex + 1, imageIndex + 1),
          sopInstanceUid,
          buildBytes: () => {
            const pixelData = image.renderPixels(sopInstanceUid);
            return buildDicomFile({
              pixelData,
              attributes: {
                ...studyAttributes,
                FrameOfReferenceUID: attributes.ImageOrientationPatient
                  ? createUid(studyInstanceUid)
                  : undefined,
                SeriesInstanceUID: seriesInstanceUid,
                SeriesNumber: seriesIndex + 1,
                SeriesDescription: description,
                SOPInstanceUID: sopInstanceUid,
                InstanceNumber: imageIndex + 1,
                Rows: Math.sqrt(pixelData.length),
                Columns: Math.sqrt(pixelData.length),
                ...attributes,
                ...image.attributes,
              },
            });
          },
        };
      });
      return { seriesInstanceUid, description, files };
    },
  );
  const { lesion } = definition;
  const lesionSeries = series[lesion.seriesIndex]!;
  return {
    studyInstanceUid,
    series,
    files: series.flatMap(({ files }) => files),
    lesion:
      lesion.sizeMm > 0
        ? {
            ...lesion,
            seriesInstanceUid: lesionSeries.seriesInstanceUid,
            sopInstanceUid:
              lesionSeries.files[lesion.imageIndex]!.sopInstanceUid,
          }
        : null,
  };
}
