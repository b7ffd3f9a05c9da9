-- Up Migration

ALTER TABLE gateways
  DROP COLUMN is_outage_alerted,
  -- The first of the consecutive heartbeats that report a failure.
  ADD COLUMN failing_since timestamptz(3),
  -- The statuses of the current outage that the admins have been alerted to.
  ADD COLUMN alerted_statuses text[] NOT NULL DEFAULT '{}';

ALTER TABLE notifications
  DROP CONSTRAINT notifications_kind_check,
  ADD CONSTRAINT notifications_kind_check CHECK (kind IN (
    'new', 'urgent', 'pending', 'images_added',
    'preliminary_signed', 'final_signed', 'addendum_signed', 'entered_in_error',
    'message', 'case_shared', 'critical_result', 'findings_changed', 'critical_escalated',
    'overdue', 'stat_awaiting_images', 'stat_upload_stalled', 'stat_not_started',
    'study_needs_review', 'study_incomplete', 'stat_needs_review', 'gateway_offline',
    'gateway_stalled', 'study_refused'));
