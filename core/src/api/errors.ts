import { z } from 'zod';
import { auditErrorStatuses } from '../audit/errors.ts';
import { attachmentErrorStatuses } from '../attachments/errors.ts';
import { authErrorStatuses } from '../auth/errors.ts';
import { billingErrorStatuses } from '../billing/errors.ts';
import { appointmentErrorStatuses } from '../appointments/errors.ts';
import { caseErrorStatuses } from '../cases/errors.ts';
import { correctionErrorStatuses } from '../corrections/errors.ts';
import { dictationErrorStatuses } from '../dictation/errors.ts';
import { imagingErrorStatuses } from '../imaging/errors.ts';
import { insightErrorStatuses } from '../insights/errors.ts';
import { logoErrorStatuses } from '../logos/errors.ts';
import { measurementErrorStatuses } from '../measurements/errors.ts';
import { patientErrorStatuses } from '../patients/errors.ts';
import { receptionErrorStatuses } from '../reception/errors.ts';
import { reportErrorStatuses } from '../reports/errors.ts';
import { sharingErrorStatuses } from '../sharing/errors.ts';
import { tenantErrorStatuses } from '../tenants/errors.ts';
import { uploadErrorStatuses } from '../uploads/errors.ts';

/** The HTTP status of each error code. The app shows the text `errors.<code>`. */
export const ERROR_STATUSES = {
  validation_failed: 400,
  malformed_request: 400,
  unauthenticated: 401,
  forbidden: 403,
  not_a_member: 403,
  https_required: 403,
  not_found: 404,
  revision_conflict: 409,
  id_conflict: 409,
  stored_file_missing: 410,
  body_too_large: 413,
  body_too_deep: 413,
  session_locked: 423,
  rate_limited: 429,
  internal_error: 500,
  service_unavailable: 503,
  storage_unavailable: 503,
  storage_full: 503,
  ...appointmentErrorStatuses,
  ...auditErrorStatuses,
  ...attachmentErrorStatuses,
  ...authErrorStatuses,
  ...billingErrorStatuses,
  ...caseErrorStatuses,
  ...correctionErrorStatuses,
  ...dictationErrorStatuses,
  ...imagingErrorStatuses,
  ...insightErrorStatuses,
  ...logoErrorStatuses,
  ...measurementErrorStatuses,
  ...patientErrorStatuses,
  ...receptionErrorStatuses,
  ...reportErrorStatuses,
  ...sharingErrorStatuses,
  ...tenantErrorStatuses,
  ...uploadErrorStatuses,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUSES;

export const errorResponseSchema = z.object({
  error: z.object({
    code: z.string(),
    /** For programmers. */
    message: z.string(),
    /** A validation code per field path. The app shows `validation.<code>`. */
    fields: z.record(z.string(), z.string()).optional(),
    /** Values that the client needs to explain or resolve the error. */
    details: z.record(z.string(), z.unknown()).optional(),
  }),
});

export type ErrorResponse = z.infer<typeof errorResponseSchema>;
export type ErrorContext = Pick<ErrorResponse['error'], 'fields' | 'details'>;
