import { z } from 'zod';
import {
  createRequiredTextSchema,
  dateSchema,
  idSchema,
  timestampSchema,
} from '../api/fields.ts';
import {
  caseSummarySchema,
  MODALITIES,
  PRIORITIES,
  type Case,
} from '../cases/schemas.ts';
import { dicomPatientSchema, headerTextSchema } from '../dicom/header.ts';
import { newPatientSchema, patientSummarySchema } from '../patients/schemas.ts';
import { DEMOGRAPHIC_FIELDS } from '../uploads/demographics.ts';
import { MAX_CASE_FILES } from '../uploads/limits.ts';
import { MAX_REPORTED_REFUSALS, MAX_SCANNERS } from './limits.ts';

/** What a received study awaits before it is complete. */
export type TransferStatus = NonNullable<Case['transferStatus']>;

// The gateway

/** The error codes of `receiveInstance` after which sending the file again is useless. */
export const PERMANENT_REFUSAL_CODES = [
  'dicom_truncated',
  'dicom_invalid',
  'dicom_dimensions_mismatch',
  'instance_conflict',
  'case_too_large',
] as const;

/** `unreadable`: the gateway can't get the file from Orthanc. */
const INSTANCE_REFUSAL_REASONS = [
  ...PERMANENT_REFUSAL_CODES,
  'unreadable',
] as const;
export type InstanceRefusalReason = (typeof INSTANCE_REFUSAL_REASONS)[number];

const uidSchema = headerTextSchema.min(1);
const countSchema = z.int32().min(0);

/** A study of more files than a case holds is completed too, with the excess as refused. */
const MAX_DECLARED_INSTANCES = 2 * MAX_CASE_FILES;

export const studyCompletionSchema = z.object({
  studyInstanceUid: uidSchema,
  /** Every instance that the server must hold. */
  sopInstanceUids: z.array(uidSchema).max(MAX_DECLARED_INSTANCES),
  /** The case lists these as missing. */
  refusedInstances: z
    .array(
      z.object({
        sopInstanceUid: uidSchema,
        reason: z.enum(INSTANCE_REFUSAL_REASONS),
      }),
    )
    .max(MAX_DECLARED_INSTANCES)
    .default([]),
});
export type StudyCompletion = z.infer<typeof studyCompletionSchema>;

export const heartbeatSchema = z.object({
  version: createRequiredTextSchema(40),
  isOrthancReachable: z.boolean(),
  /** A study of the backlog fails at every attempt. */
  hasStalledStudy: z.boolean().default(false),
  /** What Orthanc holds and the server has yet to confirm. */
  backlogInstanceCount: countSchema,
  backlogStudyCount: countSchema,
  /** Since the gateway's first start. */
  refusedInstanceCount: countSchema,
  /** Newest first. */
  recentRefusals: z
    .array(
      z.object({
        at: timestampSchema,
        reason: z.enum(INSTANCE_REFUSAL_REASONS),
        /** Orthanc's own identifier of the instance: a hash, so no patient data. */
        orthancId: z.string().regex(/^[\da-f-]{1,64}$/),
      }),
    )
    .max(MAX_REPORTED_REFUSALS),
});
export type Heartbeat = z.infer<typeof heartbeatSchema>;

// Administration

const gatewaySchema = heartbeatSchema.extend({
  status: z.enum(['online', 'stalled', 'orthanc_unreachable', 'offline']),
  lastHeartbeatAt: timestampSchema,
});
export type Gateway = z.infer<typeof gatewaySchema>;

const apiKeySchema = z.object({
  id: idSchema,
  name: z.string(),
  /** The first characters of the secret. */
  prefix: z.string(),
  createdAt: timestampSchema,
  /** Accurate to a minute. */
  lastUsedAt: timestampSchema.nullable(),
  /** Null unless a gateway has sent a heartbeat with this key. */
  gateway: gatewaySchema.nullable(),
});
export type ApiKey = z.infer<typeof apiKeySchema>;

export const newApiKeySchema = z.object({
  name: createRequiredTextSchema(80),
});
export type NewApiKey = z.infer<typeof newApiKeySchema>;

export const createdApiKeySchema = apiKeySchema.extend({
  /** In no other response. */
  secret: z.string(),
});
export type CreatedApiKey = z.infer<typeof createdApiKeySchema>;

/** VR AE (PS3.5 6.2): printable ASCII without the backslash. */
const aeTitleSchema = createRequiredTextSchema(16).regex(
  /^[ -[\]-~]*$/,
  'invalid_ae_title',
);

/** Orthanc compares it with the caller's IPv4 address, and resolves no name. */
const hostSchema = createRequiredTextSchema(253).regex(
  z.regexes.ipv4,
  'invalid_host',
);

export const scannerSchema = z.object({
  aeTitle: aeTitleSchema,
  host: hostSchema,
});
export type Scanner = z.infer<typeof scannerSchema>;

/** Of two scanners with one AE title, Orthanc accepts only the first. */
const scannerListSchema = z
  .array(scannerSchema)
  .max(MAX_SCANNERS)
  .superRefine((scanners, context) => {
    const titles = scanners.map(({ aeTitle }) => aeTitle.toUpperCase());
    const index = titles.findIndex(
      (title, titleIndex) => titles.indexOf(title) < titleIndex,
    );
    if (index < 0) return;
    context.addIssue({
      code: 'custom',
      message: 'duplicate_ae_title',
      path: [index, 'aeTitle'],
    });
  });

/** A location's Orthanc, and the scanners that may send to it. */
export const receiverSchema = z.object({
  aeTitle: aeTitleSchema,
  port: z.int().min(1).max(65_535),
  scanners: scannerListSchema,
});
export type Receiver = z.infer<typeof receiverSchema>;

export const receiverUpdateSchema = receiverSchema.extend({
  /** The `revision` that the edit started from. */
  revision: z.int().min(0).optional(),
});
export type ReceiverUpdate = z.infer<typeof receiverUpdateSchema>;

export const locationReceptionSchema = z.object({
  locationId: idSchema,
  locationName: z.string(),
  receiver: receiverSchema.extend({ revision: z.int() }),
  /** Those not revoked, oldest first. */
  apiKeys: z.array(apiKeySchema),
});
export type LocationReception = z.infer<typeof locationReceptionSchema>;

// Review

/** Why a study waits. docs/receiving.md defines each. */
const REVIEW_REASONS = [
  /** The PatientID is known, but the name, birth date or sex differs. */
  'demographics_mismatch',
  /** An open order has the accession number, but is for another patient. */
  'order_patient_mismatch',
  /** Several open orders fit, or one may fit but the study has no accession number. */
  'ambiguous_order',
  /** Several patients fit, or one is similar but lacks this PatientID. */
  'ambiguous_patient',
  /** The files state too little to identify or register a patient. */
  'incomplete_demographics',
  /** Other files of the study state another patient. */
  'mixed_patients',
  /** The study's case or order was cancelled, or its report was entered in error. */
  'case_cancelled',
] as const;
export type ReviewReason = (typeof REVIEW_REASONS)[number];

const REVIEW_STATUSES = ['waiting', 'resolved', 'discarded'] as const;
export type ReviewStatus = (typeof REVIEW_STATUSES)[number];

export const studyReviewSummarySchema = z.object({
  id: idSchema,
  locationId: idSchema,
  locationName: z.string(),
  reason: z.enum(REVIEW_REASONS),
  filePatient: dicomPatientSchema,
  modality: z.enum(MODALITIES),
  bodyPart: z.string(),
  priority: z.enum(PRIORITIES),
  accessionNumber: z.string(),
  studyDate: dateSchema.nullable(),
  instanceCount: z.int(),
  /** The sender hasn't finished. The study can be resolved anyway. */
  isReceiving: z.boolean(),
  /** The study has waited since then. */
  createdAt: timestampSchema,
});
export type StudyReviewSummary = z.infer<typeof studyReviewSummarySchema>;

const mismatchedFieldsSchema = z.array(z.enum(DEMOGRAPHIC_FIELDS));

export const studyReviewSchema = studyReviewSummarySchema.extend({
  status: z.enum(REVIEW_STATUSES),
  /** Set once it is resolved. */
  caseId: idSchema.nullable(),
  /** IssuerOfPatientID (0010,0021). */
  issuer: z.string(),
  history: z.string(),
  referrerName: z.string(),
  /** Best first. Both lists are empty unless the study waits. */
  patients: z.array(
    z.object({
      patient: patientSummarySchema.extend({
        externalIds: z.array(z.string()),
      }),
      mismatchedFields: mismatchedFieldsSchema,
    }),
  ),
  orders: z.array(
    z.object({
      order: caseSummarySchema,
      mismatchedFields: mismatchedFieldsSchema,
    }),
  ),
});
export type StudyReview = z.infer<typeof studyReviewSchema>;

/** `buildPatientFields(filePatient)` gives the initial values. The server generates the MRN. */
export const reviewPatientSchema = newPatientSchema.pick({
  firstName: true,
  lastName: true,
  birthDate: true,
  sex: true,
});

/** An order or patient may be any at the study's location, not only a candidate. */
export const reviewResolutionSchema = z.discriminatedUnion('resolution', [
  z.object({ resolution: z.literal('order'), caseId: idSchema }),
  z.object({ resolution: z.literal('patient'), patientId: idSchema }),
  z.object({
    resolution: z.literal('new_patient'),
    patient: reviewPatientSchema,
  }),
  z.object({ resolution: z.literal('discard') }),
]);
export type ReviewResolution = z.infer<typeof reviewResolutionSchema>;
