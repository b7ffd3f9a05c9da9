import { z } from 'zod';
import {
  createRequiredTextSchema,
  createTextSchema,
  dateSchema,
  idSchema,
} from '../api/fields.ts';

export const SEXES = ['F', 'M', 'O', 'U'] as const;
export type Sex = (typeof SEXES)[number];

/** What other records show of their patient. */
export const patientSummarySchema = z.object({
  id: idSchema,
  mrn: z.string(),
  /** Empty for a person with one name. */
  firstName: z.string(),
  lastName: z.string(),
  birthDate: dateSchema,
  sex: z.enum(SEXES),
});
export type PatientSummary = z.infer<typeof patientSummarySchema>;

export const newPatientSchema = z.object({
  id: idSchema.optional(),
  locationId: idSchema,
  mrn: createRequiredTextSchema(32),
  /** The centre's own patient ID: DICOM PatientID (0010,0020). */
  externalId: createTextSchema(64).optional(),
  firstName: createTextSchema(120),
  lastName: createRequiredTextSchema(120),
  birthDate: dateSchema,
  sex: z.enum(SEXES),
});
export type NewPatient = z.infer<typeof newPatientSchema>;
