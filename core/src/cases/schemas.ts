import { z } from 'zod';
import {
  createRequiredTextSchema,
  createTextSchema,
  dateSchema,
  idSchema,
  phoneInputSchema,
  searchQuerySchema,
  timestampSchema,
} from '../api/fields.ts';
import { seriesSchema } from '../imaging/series.ts';
import { patientSummarySchema } from '../patients/schemas.ts';
import { CASE_STATUSES } from './status.ts';

export const MODALITIES = [
  'CT',
  'MR',
  'DX',
  'CR',
  'US',
  'MG',
  'PT',
  'NM',
  'XA',
  'RF',
  'OT',
] as const;
export type Modality = (typeof MODALITIES)[number];

/** In worklist order. */
export const PRIORITIES = ['stat', 'urgent', 'routine'] as const;
export type Priority = (typeof PRIORITIES)[number];

/** A worklist row. */
export const caseSummarySchema = z.object({
  id: idSchema,
  patientId: idSchema,
  patient: patientSummarySchema,
  locationId: idSchema,
  locationName: z.string(),
  locationTimezone: z.string(),
  modality: z.enum(MODALITIES),
  bodyPart: z.string(),
  priority: z.enum(PRIORITIES),
  status: z.enum(CASE_STATUSES),
  accessionNumber: z.string(),
  assigneeId: idSchema.nullable(),
  assigneeName: z.string().nullable(),
  hasImages: z.boolean(),
  isEnteredInError: z.boolean(),
  /** Raised when images arrive after the upload completed. */
  studyRevision: z.int(),
  /** The latest `studyRevision` that a reader has acknowledged. */
  acknowledgedStudyRevision: z.int(),
  createdAt: timestampSchema,
  uploadedAt: timestampSchema.nullable(),
  assignedAt: timestampSchema.nullable(),
  finalizedAt: timestampSchema.nullable(),
  /** `uploadedAt` plus the turnaround target of the priority. */
  dueAt: timestampSchema.nullable(),
});
export type CaseSummary = z.infer<typeof caseSummarySchema>;

export const priorCaseSchema = caseSummarySchema.extend({
  /** The date of acquisition, or of the upload if the files have none. */
  studyDate: dateSchema,
});
export type PriorCase = z.infer<typeof priorCaseSchema>;

const caseReleaseSchema = z.object({
  id: idSchema,
  authorName: z.string(),
  reason: z.string(),
  createdAt: timestampSchema,
});

export const caseSchema = caseSummarySchema.extend({
  visitId: idSchema.nullable(),
  /** False for a member who reads the case only through a grant. */
  isPatientReadable: z.boolean(),
  history: z.string(),
  referrerName: z.string(),
  referrerPhone: z.string().nullable(),
  studyInstanceUid: z.string().nullable(),
  /** Null unless a scanner sent the study and the caller is its location's staff or an admin. */
  transferStatus: z
    .enum(['awaiting_gateway', 'awaiting_timeout', 'complete'])
    .nullable(),
  /** Raised by each edit of the order. */
  revision: z.int(),
  series: z.array(seriesSchema),
  cancelledAt: timestampSchema.nullable(),
  cancellationReason: z.string().nullable(),
  /** Newest first. */
  releases: z.array(caseReleaseSchema),
});
export type Case = z.infer<typeof caseSchema>;

/** What the centre states about a study, editable until the report is final. */
export const caseOrderSchema = z.object({
  modality: z.enum(MODALITIES),
  bodyPart: createRequiredTextSchema(120),
  history: createTextSchema(10_000).default(''),
  priority: z.enum(PRIORITIES).default('routine'),
  accessionNumber: createTextSchema(64).default(''),
  referrerName: createTextSchema(200).default(''),
  referrerPhone: phoneInputSchema,
});
export type CaseOrder = z.infer<typeof caseOrderSchema>;

export const newCaseSchema = caseOrderSchema.extend({
  id: idSchema.optional(),
  patientId: idSchema,
  locationId: idSchema,
  visitId: idSchema.nullish(),
});
export type NewCase = z.infer<typeof newCaseSchema>;

export const MAX_ASSIGNMENT_SIZE = 200;

export const assignmentSchema = z.object({
  caseIds: z.array(idSchema).min(1).max(MAX_ASSIGNMENT_SIZE),
  assigneeId: idSchema,
});
export type Assignment = z.infer<typeof assignmentSchema>;

export const caseReasonSchema = z.object({
  reason: createRequiredTextSchema(500),
});

export const worklistFilterSchema = z.object({
  /** Matches the patient's name or MRN. */
  query: searchQuerySchema.optional(),
  /** The open statuses if absent. */
  statuses: z.array(z.enum(CASE_STATUSES)).min(1).max(20).optional(),
  priorities: z.array(z.enum(PRIORITIES)).min(1).max(20).optional(),
  modality: z.enum(MODALITIES).optional(),
  locationId: idSchema.optional(),
  isMine: z.boolean().optional(),
  assigneeId: idSchema.optional(),
  /** Past `dueAt`, or closed after it. */
  isOverdue: z.boolean().optional(),
  /** Final or cancelled in the last 7 days. */
  isRecentlyClosed: z.boolean().optional(),
  hasUnacknowledgedImages: z.boolean().optional(),
});
export type WorklistFilter = z.infer<typeof worklistFilterSchema>;
