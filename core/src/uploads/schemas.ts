import { z } from 'zod';
import { idSchema } from '../api/fields.ts';
import { caseSummarySchema } from '../cases/schemas.ts';
import { dicomPatientSchema, headerTextSchema } from '../dicom/header.ts';
import { patientSummarySchema } from '../patients/schemas.ts';
import { DEMOGRAPHIC_FIELDS } from './demographics.ts';

/** Files that are no part of the study. */
export const SKIP_REASONS = ['not_dicom', 'media_directory'] as const;
export type SkipReason = (typeof SKIP_REASONS)[number];

/** Files of the study that the case lacks. */
export const DROP_REASONS = [
  'dicom_truncated',
  'dicom_invalid',
  'dicom_dimensions_mismatch',
  'instance_conflict',
  'case_too_large',
  'patient_mismatch',
  'unreadable',
  'transfer_failed',
] as const;
export type DropReason = (typeof DROP_REASONS)[number];

/** Images that are stored, but that no viewer shows. */
const UNDISPLAYABLE_REASONS = [
  'unsupported_transfer_syntax',
  'unsupported_pixel_format',
  'decoding_failed',
] as const;
export type UndisplayableReason = (typeof UNDISPLAYABLE_REASONS)[number];

/** A locked session receives it, so it holds no patient data. */
export const uploadResultSchema = z.object({
  uploadStatus: z.enum(['stored', 'duplicate', 'skipped']),
  /** Why the file was skipped, or why a stored image can't be displayed. */
  reason: z.enum([...SKIP_REASONS, ...UNDISPLAYABLE_REASONS]).nullable(),
  /** Stored, but hidden from readers until its patient is confirmed. */
  isWithheld: z.boolean(),
});
export type UploadResult = z.infer<typeof uploadResultSchema>;

export const uploadCompletionSchema = z.object({
  /** Confirms every withheld file. */
  confirmPatientMismatch: z.boolean().default(false),
  /** The number of distinct instances that the case must hold at least. */
  expectedFileCount: z.int().min(0).default(0),
});
export type UploadCompletion = z.infer<typeof uploadCompletionSchema>;

export const studyStateSchema = caseSummarySchema.pick({
  id: true,
  status: true,
  studyRevision: true,
  acknowledgedStudyRevision: true,
  uploadedAt: true,
});
export type StudyState = z.infer<typeof studyStateSchema>;

export const storedFileSchema = z.object({
  sopInstanceUid: z.string(),
  byteCount: z.int(),
  /** In hexadecimal. */
  sha256: z.string(),
});
export type StoredFile = z.infer<typeof storedFileSchema>;

export const omittedFileSchema = z.object({
  fileName: z.string().max(4096),
  reason: z.enum([...SKIP_REASONS, ...DROP_REASONS]),
  /** The entry is removed when this instance, or else this file name, is stored. */
  sopInstanceUid: headerTextSchema.optional(),
  /** Tells apart files that have no UID and the same name. */
  discriminator: z.string().max(64).optional(),
});
export type OmittedFile = z.infer<typeof omittedFileSchema>;
export type OmissionReason = OmittedFile['reason'];

/** The app shows `reason` as `imaging.fileReasons.<reason>`. */
const fileProblemSchema = z.object({
  /** Empty if the sender gave none. */
  fileName: z.string(),
  outcome: z.enum(['dropped', 'undisplayable', 'skipped']),
  reason: z.enum([...DROP_REASONS, ...UNDISPLAYABLE_REASONS, ...SKIP_REASONS]),
});
export type FileProblem = z.infer<typeof fileProblemSchema>;

/** A non-image DICOM object. The app shows `kind` as `imaging.documentKinds.<kind>`. */
const caseDocumentSchema = z.object({
  instanceId: idSchema,
  /** `getInstancePdf` opens a `pdf`. */
  kind: z.enum([
    'pdf',
    'structured_report',
    'key_object_selection',
    'presentation_state',
    'other',
  ]),
  title: z.string(),
  fileName: z.string(),
  byteCount: z.int(),
});
export type CaseDocument = z.infer<typeof caseDocumentSchema>;

export const caseFilesSchema = z.object({
  storedFileCount: z.int(),
  withheldFileCount: z.int(),
  /** Dropped or undisplayable. */
  missingFileCount: z.int(),
  skippedFileCount: z.int(),
  /** What counts towards `MAX_CASE_BYTES`. */
  byteCount: z.int(),
  /** As the first stored file states it. */
  filePatient: dicomPatientSchema.nullable(),
  /** The first 500. */
  documents: z.array(caseDocumentSchema),
  /** The first 500 of each outcome, skipped files last. */
  problems: z.array(fileProblemSchema),
});
export type CaseFiles = z.infer<typeof caseFilesSchema>;

const mismatchedFieldsSchema = z.array(z.enum(DEMOGRAPHIC_FIELDS));

export const patientMismatchesSchema = z.object({
  record: patientSummarySchema.extend({ externalIds: z.array(z.string()) }),
  /** The withheld files, grouped by the patient that they state. */
  mismatches: z.array(
    z.object({
      mismatchId: z.string(),
      filePatient: dicomPatientSchema,
      mismatchedFields: mismatchedFieldsSchema,
      fileCount: z.int(),
    }),
  ),
});
export type PatientMismatches = z.infer<typeof patientMismatchesSchema>;

export const mismatchResolutionSchema = z.object({
  mismatchId: z.string().max(64),
  resolution: z.enum(['confirm', 'discard']),
});
export type MismatchResolution = z.infer<typeof mismatchResolutionSchema>;

export const caseMoveSchema = z.object({
  patientId: idSchema,
  /** Needed if the case's stored files contradict that patient. */
  confirmPatientMismatch: z.boolean().default(false),
});
export type CaseMove = z.infer<typeof caseMoveSchema>;

export const studyLookupSchema = z.object({
  locationId: idSchema,
  studyInstanceUid: headerTextSchema,
  accessionNumber: headerTextSchema.default(''),
  patient: dicomPatientSchema,
});
export type StudyLookup = z.infer<typeof studyLookupSchema>;

export const studyMatchesSchema = z.object({
  /** The location's case that already holds this study, unless it is cancelled. */
  existingCase: caseSummarySchema.nullable(),
  /** Best first. */
  patients: z.array(
    z.object({
      patient: patientSummarySchema,
      mismatchedFields: mismatchedFieldsSchema,
    }),
  ),
  /** Cases that await images: those with the accession number, then those of `patients`. */
  openOrders: z.array(caseSummarySchema),
});
export type StudyMatches = z.infer<typeof studyMatchesSchema>;
