-- Up Migration

CREATE TABLE notifications (
  tenant_id uuid NOT NULL,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL,
  kind text NOT NULL CHECK (kind IN (
    'new', 'urgent', 'pending', 'images_added',
    'preliminary_signed', 'final_signed', 'addendum_signed', 'entered_in_error',
    'message', 'case_shared', 'critical_result', 'findings_changed', 'critical_escalated',
    'overdue', 'stat_awaiting_images', 'stat_upload_stalled', 'stat_not_started')),
  case_id uuid NOT NULL,
  read boolean NOT NULL DEFAULT false,
  created_at timestamptz(3) NOT NULL,
  PRIMARY KEY (tenant_id, id),
  FOREIGN KEY (tenant_id, case_id) REFERENCES cases,
  FOREIGN KEY (tenant_id, user_id) REFERENCES memberships (tenant_id, user_id)
);
COMMENT ON COLUMN notifications.kind IS '@type NotificationKind from notifications/kinds.ts';
CREATE INDEX ON notifications (tenant_id, user_id, created_at, id);
CREATE INDEX ON notifications (tenant_id, user_id, created_at) WHERE NOT read;
CREATE UNIQUE INDEX ON notifications (tenant_id, case_id, kind, user_id) WHERE NOT read;

CALL enable_tenant_isolation('notifications');

GRANT SELECT, UPDATE (read) ON notifications TO sagitta_member;
CREATE POLICY recipient_access ON notifications TO sagitta_member
  USING (tenant_id = (SELECT get_member_tenant_id()) AND user_id = (SELECT get_current_user_id()));
