import { z } from 'zod';
import {
  createRequiredTextSchema,
  createTextSchema,
  idSchema,
  timestampSchema,
} from '../api/fields.ts';
import { revisionSchema } from '../api/revisions.ts';
import { MODALITIES } from '../cases/schemas.ts';
import { criticalResultSchema } from '../criticalResults/schemas.ts';
import { measurementSchema } from '../measurements/schemas.ts';
import { patientSummarySchema } from '../patients/schemas.ts';
import { MAX_ADDENDUM_LENGTH, MAX_TEMPLATE_SECTION_COUNT } from './limits.ts';

export const SIGNATURE_STATUSES = ['final', 'preliminary'] as const;
export type SignatureStatus = (typeof SIGNATURE_STATUSES)[number];
export type ReportStatus = 'draft' | SignatureStatus | 'addended';

const counterSchema = z.int32().min(0);

export const draftUpdateSchema = z.object({
  bodyHtml: z.string(),
  templateId: idSchema.nullable().default(null),
  /** The revision that the text was edited from. */
  draftRevision: counterSchema,
  /** One open editor. Its saves never conflict with each other. */
  editorId: idSchema.nullable().default(null),
  /** Counts that editor's edits, so that a delayed save can't replace a later one. */
  editSequence: counterSchema.default(0),
});
export type DraftUpdate = z.infer<typeof draftUpdateSchema>;
export type DraftContent = Pick<DraftUpdate, 'bodyHtml' | 'templateId'>;

/** The working copy, with the `editorId` and `editSequence` of its latest save. */
export const draftSchema = draftUpdateSchema.extend({
  updatedAt: timestampSchema,
});
export type Draft = z.infer<typeof draftSchema>;

const signatureShape = {
  id: idSchema.optional(),
  /** The case's `studyRevision` as the signer saw it. */
  studyRevision: counterSchema,
  reauthToken: z.string().min(1).max(256),
};

/** Makes the centre acknowledge the new version, like a critical result. */
const changedFindingsSchema = z.boolean().optional();

export const newSignatureSchema = draftUpdateSchema.extend({
  ...signatureShape,
  status: z.enum(SIGNATURE_STATUSES),
  hasChangedFindings: changedFindingsSchema,
});
export type NewSignature = z.infer<typeof newSignatureSchema>;

export const addendumFieldsSchema = z.object({
  text: createRequiredTextSchema(MAX_ADDENDUM_LENGTH),
  /** Withdraws a report that was signed for the wrong patient. */
  isEnteredInError: z.boolean().default(false),
  hasChangedFindings: changedFindingsSchema,
});

export const newAddendumSchema = addendumFieldsSchema.extend(signatureShape);
export type NewAddendum = z.infer<typeof newAddendumSchema>;

const signedRecordSchema = z.object({
  version: z.int(),
  authorId: idSchema,
  signerName: z.string(),
  studyRevision: z.int(),
});

const addendumSchema = signedRecordSchema.extend({
  id: idSchema,
  text: z.string(),
  isEnteredInError: z.boolean(),
  createdAt: timestampSchema,
});
export type Addendum = z.infer<typeof addendumSchema>;

export const keyImageSchema = measurementSchema.pick({
  instanceId: true,
  frameNumber: true,
  window: true,
  label: true,
});
export type KeyImage = z.infer<typeof keyImageSchema>;

const reportVersionSchema = signedRecordSchema.extend({
  status: z.enum(SIGNATURE_STATUSES),
  bodyHtml: z.string(),
  /** The patient's details and the key images are those at `signedAt`. */
  patient: patientSummarySchema,
  keyImages: z.array(keyImageSchema),
  signedAt: timestampSchema,
});
export type ReportVersion = z.infer<typeof reportVersionSchema>;

/** The latest signed text. Its `version` also counts the addenda. */
export const signedReportSchema = reportVersionSchema.extend({
  id: idSchema,
  caseId: idSchema,
  status: z.enum([...SIGNATURE_STATUSES, 'addended']),
  isEnteredInError: z.boolean(),
  /** The zone in which signature times are shown. */
  locationTimezone: z.string(),
  /** Newest first. */
  addenda: z.array(addendumSchema),
  /** Superseded preliminary reports, newest first. */
  earlierVersions: z.array(reportVersionSchema),
  /** Oldest first. */
  criticalResults: z.array(criticalResultSchema),
});
export type SignedReport = z.infer<typeof signedReportSchema>;

const templateSectionSchema = z.object({
  title: createRequiredTextSchema(80),
  /** Plain text, one paragraph per line. */
  defaultText: createTextSchema(5000),
});
export type TemplateSection = z.infer<typeof templateSectionSchema>;

export const templateFieldsSchema = z.object({
  name: createRequiredTextSchema(120),
  modality: z.enum(MODALITIES),
  /** Comma-separated words that are looked for in an order's body part. */
  bodyParts: createTextSchema(300).default(''),
  sections: z
    .array(templateSectionSchema)
    .min(1)
    .max(MAX_TEMPLATE_SECTION_COUNT),
});
export type TemplateFields = z.infer<typeof templateFieldsSchema>;

export const templateSchema = templateFieldsSchema.extend({
  id: idSchema,
  revision: revisionSchema,
});
export type ReportTemplate = z.infer<typeof templateSchema>;

export const macroFieldsSchema = z.object({
  /** Typed after a full stop. It starts with a letter, so that ".5" stays a number. */
  shortcut: createRequiredTextSchema(30)
    .toLowerCase()
    .overwrite((shortcut) => shortcut.replace(/^\./, ''))
    .regex(/^\p{L}[\p{L}\p{N}]*$/u, 'invalid_shortcut'),
  text: createRequiredTextSchema(5000),
});

export const macroSchema = macroFieldsSchema.extend({ id: idSchema });
export type Macro = z.infer<typeof macroSchema>;
