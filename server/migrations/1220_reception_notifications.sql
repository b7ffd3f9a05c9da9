-- Up Migration

-- A notification concerns a case, a study that needs review, or a location's gateway.
ALTER TABLE notifications
  ALTER COLUMN case_id DROP NOT NULL,
  ADD COLUMN study_review_id uuid,
  ADD COLUMN location_id uuid,
  ADD FOREIGN KEY (tenant_id, study_review_id) REFERENCES file_groups,
  ADD FOREIGN KEY (tenant_id, location_id) REFERENCES locations,
  ADD CONSTRAINT notifications_subject_check CHECK (num_nonnulls(case_id, study_review_id, location_id) = 1),
  DROP CONSTRAINT notifications_kind_check,
  ADD CONSTRAINT notifications_kind_check CHECK (kind IN (
    'new', 'urgent', 'pending', 'images_added',
    'preliminary_signed', 'final_signed', 'addendum_signed', 'entered_in_error',
    'message', 'case_shared', 'critical_result', 'findings_changed', 'critical_escalated',
    'overdue', 'stat_awaiting_images', 'stat_upload_stalled', 'stat_not_started',
    'study_needs_review', 'study_incomplete', 'stat_needs_review', 'gateway_offline'));

CREATE UNIQUE INDEX ON notifications (tenant_id, study_review_id, kind, user_id) WHERE NOT read;
CREATE UNIQUE INDEX ON notifications (tenant_id, location_id, kind, user_id) WHERE NOT read;
