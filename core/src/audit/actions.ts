/** The app shows each action as `audit.actions.<action>`. */
export const AUDIT_ACTIONS = [
  // Accounts
  'signed_in',
  'sign_in_failed',
  'signed_out',
  'password_refused',
  'password_reset',
  'password_changed',
  'device_revoked',
  'profile_updated',
  'disclaimer_accepted',
  'access_refused',

  // Tenant administration
  'tenant_created',
  'tenant_updated',
  'location_created',
  'location_updated',
  'invitation_sent',
  'invitation_resent',
  'invitation_revoked',
  'invitation_accepted',
  'invitation_declined',
  'access_changed',
  'member_deactivated',
  'member_reactivated',
  'case_released',
  'audit_log_exported',

  // Patients and visits
  'patient_opened',
  'patient_created',
  'patient_updated',
  'patient_linked',
  'patient_unlinked',
  'visit_created',
  'visit_updated',
  'order_updated',

  // Appointments, doctors and billing
  'appointment_booked',
  'appointment_changed',
  'doctor_added',
  'doctor_changed',
  'doctor_deleted',
  'invoice_created',
  'invoice_changed',
  'invoice_issued',
  'invoice_paid',
  'invoice_voided',
  'invoice_pdf_exported',
  'invoices_exported',

  // Corrections
  'patient_deleted',
  'patient_merged',
  'appointment_deleted',
  'visit_deleted',
  'case_deleted',
  'invoice_deleted',

  // Cases
  'case_created',
  'case_claimed',
  'case_assigned',
  'case_allocated',
  'case_cancelled',
  'reader_on_duty',
  'reader_off_duty',
  'statistics_exported',
  'study_opened',
  'study_prefetched',

  // Uploads and attachments
  'upload_completed',
  'patient_mismatch_confirmed',
  'withheld_files_discarded',
  'case_moved',
  'images_added',
  'images_acknowledged',
  'no_change_recorded',
  'document_opened',
  'attachment_added',
  'attachment_removed',

  // Receiving from scanners
  'api_key_created',
  'api_key_revoked',
  'receiver_updated',
  'study_received',
  'study_review_opened',
  'study_review_resolved',
  'study_review_discarded',

  // Critical results
  'critical_result_flagged',
  'findings_changed_flagged',
  'critical_result_acknowledged',
  'critical_result_phoned',
  'critical_result_escalated',
  'critical_result_reopened',

  // Sharing
  'share_link_created',
  'share_link_opened',
  'share_link_images_opened',
  'share_link_pin_refused',
  'share_link_revoked',
  'case_shared',
  'case_share_withdrawn',
  'study_exported',

  // Reports
  'report_opened',
  'report_signed',
  'addendum_signed',
  'report_entered_in_error',
  'report_pdf_exported',
  'template_saved',
  'template_deleted',
] as const;

export type AuditAction = (typeof AUDIT_ACTIONS)[number];
