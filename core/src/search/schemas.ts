import { z } from 'zod';
import { doctorSchema } from '../doctors/schemas.ts';
import { recordEntrySchema } from '../patients/recordEntries.ts';
import { patientSummarySchema } from '../patients/schemas.ts';

export const MAX_RESULTS_PER_KIND = 5;

export const searchResultSchema = z.union([
  patientSummarySchema.extend({ kind: z.literal('patient') }),
  doctorSchema
    .pick({ id: true, name: true, specialty: true, isArchived: true })
    .extend({ kind: z.literal('doctor') }),
  recordEntrySchema.and(z.object({ patient: patientSummarySchema })),
]);
export type SearchResult = z.infer<typeof searchResultSchema>;
