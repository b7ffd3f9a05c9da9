import { z } from 'zod';
import {
  createRequiredTextSchema,
  createTextSchema,
  dateSchema,
  emailSchema,
  idSchema,
  phoneInputSchema,
  searchQuerySchema,
} from '../api/fields.ts';
import { revisionSchema } from '../api/revisions.ts';
import { calendarDateSchema } from '../time/calendarDates.ts';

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

export const patientListItemSchema = patientSummarySchema.extend({
  phone: z.string().nullable(),
  /** Only those that are the caller's too. */
  locationIds: z.array(idSchema),
});
export type PatientListItem = z.infer<typeof patientListItemSchema>;

export const patientSchema = patientListItemSchema.extend({
  email: z.string().nullable(),
  /** Those of the first of `locationIds`. Each location keeps its own. */
  notes: z.string(),
  /** Those of the caller's other locations, or of every other for the patient's radiologist. */
  otherNotes: z.array(
    z.object({
      locationId: idSchema,
      locationName: z.string(),
      text: z.string(),
    }),
  ),
  /** The centres' own patient IDs, at the caller's locations. */
  identifiers: z.array(
    z.object({ locationId: idSchema, externalId: z.string() }),
  ),
  revision: z.int(),
});
export type Patient = z.infer<typeof patientSchema>;

/** Invisible format characters, which come with pasted text, would defeat uniqueness. */
const mrnSchema = z
  .string()
  .overwrite((mrn) => mrn.replace(/\p{Cf}/gu, ''))
  .pipe(createRequiredTextSchema(32));

/** The centre's own patient ID: DICOM PatientID (0010,0020). */
const externalIdSchema = createTextSchema(64);

const patientFieldsSchema = z.object({
  /** Gives the phone's country, the current date, and the owner of `externalId` and `notes`. */
  locationId: idSchema,
  mrn: mrnSchema,
  externalId: externalIdSchema.optional(),
  firstName: createTextSchema(120),
  lastName: createRequiredTextSchema(120),
  birthDate: calendarDateSchema,
  sex: z.enum(SEXES),
  phone: phoneInputSchema,
  email: z
    .string()
    .transform((email) => email.trim() || null)
    .pipe(emailSchema.nullable())
    .nullish(),
  notes: createTextSchema(10_000).optional(),
});

export const newPatientSchema = patientFieldsSchema.extend({
  id: idSchema.optional(),
});
export type NewPatient = z.infer<typeof newPatientSchema>;
export type PatientFormValues = z.input<typeof newPatientSchema>;

/** `locationId` defaults to the caller's only location. */
export const newPatientRequestSchema = newPatientSchema.partial({
  locationId: true,
});
export type NewPatientRequest = z.infer<typeof newPatientRequestSchema>;

/** An absent field keeps its value. */
export const patientUpdateSchema = patientFieldsSchema.partial().extend({
  revision: revisionSchema.optional(),
  /** The ID that `externalId` replaces. A patient can have several at one location. */
  previousExternalId: externalIdSchema.optional(),
});
export type PatientUpdate = z.infer<typeof patientUpdateSchema>;

export const patientFilterSchema = z.object({
  /** Matches the name, MRN, phone number or the centre's own ID. */
  query: searchQuerySchema.optional(),
  locationId: idSchema.optional(),
});
export type PatientFilter = z.infer<typeof patientFilterSchema>;

export const duplicateLookupSchema = patientFieldsSchema.pick({
  firstName: true,
  lastName: true,
  birthDate: true,
});
export type DuplicateLookup = z.infer<typeof duplicateLookupSchema>;
