import { z } from 'zod';
import { defineRoute } from '../api/defineRoute.ts';
import { idParamsSchema } from '../api/fields.ts';
import { caseSchema } from '../cases/schemas.ts';
import { MAX_OMITTED_FILES_PER_REQUEST } from './limits.ts';
import {
  caseFilesSchema,
  caseMoveSchema,
  mismatchResolutionSchema,
  omittedFileSchema,
  patientMismatchesSchema,
  storedFileSchema,
  studyLookupSchema,
  studyMatchesSchema,
  studyStateSchema,
  uploadCompletionSchema,
  uploadResultSchema,
} from './schemas.ts';

export const uploadRoutes = {
  findStudyMatches: defineRoute({
    method: 'POST',
    path: '/uploads/matches',
    summary: "Find a study's case, patients and open orders from its headers",
    access: 'cases:write',
    body: studyLookupSchema,
    response: studyMatchesSchema,
  }),
  uploadFile: defineRoute({
    method: 'POST',
    path: '/cases/:id/files',
    summary: 'Add one DICOM file to a case',
    access: 'cases:write',
    rateClass: 'bulk',
    allowsLockedSession: true,
    params: idParamsSchema,
    bodyContentType: 'application/dicom',
    response: uploadResultSchema,
  }),
  listStoredFiles: defineRoute({
    method: 'GET',
    path: '/cases/:id/stored-files',
    summary: 'List every file that a case holds, so that an upload can resume',
    access: 'cases:write',
    params: idParamsSchema,
    response: z.object({ files: z.array(storedFileSchema) }),
  }),
  recordOmittedFiles: defineRoute({
    method: 'POST',
    path: '/cases/:id/omitted-files',
    summary: 'Record selected files that the sender skipped or dropped',
    access: 'cases:write',
    allowsLockedSession: true,
    params: idParamsSchema,
    body: z.object({
      files: z.array(omittedFileSchema).max(MAX_OMITTED_FILES_PER_REQUEST),
    }),
    maxBodyBytes: 2 * 1024 * 1024,
  }),
  completeUpload: defineRoute({
    method: 'POST',
    path: '/cases/:id/complete-upload',
    summary: 'End the upload and put the case on the worklist',
    access: 'cases:write',
    allowsLockedSession: true,
    params: idParamsSchema,
    body: uploadCompletionSchema,
    response: studyStateSchema,
  }),
  getCaseFiles: defineRoute({
    method: 'GET',
    path: '/cases/:id/files',
    summary: "List a case's non-image objects, and the files that it lacks",
    access: 'cases:read',
    params: idParamsSchema,
    response: caseFilesSchema,
  }),
  getInstancePdf: defineRoute({
    method: 'GET',
    path: '/instances/:id/pdf',
    summary: 'Get the document of an Encapsulated PDF object',
    access: 'cases:read',
    params: idParamsSchema,
    responseContentType: 'application/pdf',
  }),
  getPatientMismatches: defineRoute({
    method: 'GET',
    path: '/cases/:id/patient-mismatches',
    summary: "Compare a case's withheld files with its patient's record",
    access: 'cases:write',
    params: idParamsSchema,
    response: patientMismatchesSchema,
  }),
  resolvePatientMismatch: defineRoute({
    method: 'POST',
    path: '/cases/:id/resolve-patient-mismatch',
    summary: 'Confirm or discard one group of withheld files',
    access: 'cases:write',
    params: idParamsSchema,
    body: mismatchResolutionSchema,
  }),
  moveCase: defineRoute({
    method: 'POST',
    path: '/cases/:id/move',
    summary: 'Move an unsigned case to another patient',
    access: 'cases:manage',
    params: idParamsSchema,
    body: caseMoveSchema,
    response: caseSchema,
  }),
  acknowledgeImages: defineRoute({
    method: 'POST',
    path: '/cases/:id/acknowledge-images',
    summary:
      'Acknowledge late images; after Final, record that they change nothing',
    access: 'reports:write',
    params: idParamsSchema,
    /** The revision that the reader saw. */
    body: z.object({ studyRevision: z.int().min(1) }),
    response: studyStateSchema,
  }),
};
