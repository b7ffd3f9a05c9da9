import { z } from 'zod';
import { dateSchema, idSchema, timestampSchema } from '../api/fields.ts';
import { APPOINTMENT_STATUSES } from '../appointments/schemas.ts';
import { invoiceSummarySchema } from '../billing/schemas.ts';
import { caseSummarySchema } from '../cases/schemas.ts';

const entryShape = {
  id: idSchema,
  at: timestampSchema,
  locationName: z.string(),
  locationTimezone: z.string(),
};

/** One of a patient's records, as the timeline and search show it. */
export const recordEntrySchema = z.discriminatedUnion('kind', [
  z.object({
    ...entryShape,
    kind: z.literal('visit'),
    reason: z.string(),
    doctorName: z.string(),
  }),
  z.object({
    ...entryShape,
    kind: z.literal('appointment'),
    status: z.enum(APPOINTMENT_STATUSES),
    doctorName: z.string(),
  }),
  caseSummarySchema
    .pick({
      modality: true,
      bodyPart: true,
      priority: true,
      status: true,
      accessionNumber: true,
      studyRevision: true,
      acknowledgedStudyRevision: true,
      isEnteredInError: true,
    })
    .extend({
      ...entryShape,
      kind: z.literal('case'),
      /** StudyDate (0008,0020). `at` is the time of the upload, or of the order before it. */
      studyDate: dateSchema.nullable(),
      /** The series for the thumbnail; null without images. */
      seriesId: idSchema.nullable(),
    }),
  z.object({
    ...entryShape,
    kind: z.literal('report'),
    caseId: idSchema,
    modality: caseSummarySchema.shape.modality,
    bodyPart: z.string(),
    isEnteredInError: z.boolean(),
    status: z.enum(['preliminary', 'final', 'addendum']),
    signerName: z.string(),
  }),
  invoiceSummarySchema
    .pick({ number: true, status: true, total: true, currency: true })
    .extend({ ...entryShape, kind: z.literal('invoice') }),
]);
export type RecordEntry = z.infer<typeof recordEntrySchema>;
