/** The app shows each action as `audit.actions.<action>`. */
export const AUDIT_ACTIONS = [
  // Accounts
  'signed_in',
  'access_refused',

  // Tenant administration
  'tenant_created',

  // Patients and visits
  'patient_opened',

  // Appointments, doctors and billing
  'invoices_exported',

  // Cases
  'case_created',
  'case_claimed',
  'study_opened',

  // Uploads and attachments
  'upload_completed',

  // Reports
  'report_opened',
  'report_signed',
] as const;

export type AuditAction = (typeof AUDIT_ACTIONS)[number];
