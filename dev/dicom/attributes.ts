import type { DicomAttributes } from './buildDicomFile.ts';

export interface DicomPatient {
  firstName: string;
  lastName: string;
  /** YYYY-MM-DD. */
  birthDate: string;
  sex: string;
  /** PatientID, which is empty by default. */
  patientId?: string;
}

export function formatDicomDate(isoDate: string): string {
  return isoDate.replaceAll('-', '');
}

export function getPatientAttributes(patient: DicomPatient): DicomAttributes {
  return {
    SpecificCharacterSet: 'ISO_IR 192',
    PatientName: `${patient.lastName}^${patient.firstName}`,
    PatientID: patient.patientId ?? '',
    PatientBirthDate: formatDicomDate(patient.birthDate),
    PatientSex: patient.sex,
  };
}

export const SIGNED_16_BIT_ATTRIBUTES = {
  SamplesPerPixel: 1,
  PhotometricInterpretation: 'MONOCHROME2',
  BitsAllocated: 16,
  BitsStored: 16,
  HighBit: 15,
  PixelRepresentation: 1,
} satisfies DicomAttributes;

export function formatFileName(
  seriesNumber: number,
  instanceNumber: number,
): string {
  return `S${seriesNumber}-IM${String(instanceNumber).padStart(4, '0')}.dcm`;
}
