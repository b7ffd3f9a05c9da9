-- Up Migration

CREATE TABLE ai_insights (
  tenant_id uuid NOT NULL,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  case_id uuid NOT NULL,
  status text NOT NULL CHECK (status IN ('pending', 'done', 'failed')),
  findings jsonb NOT NULL,
  draft_text text NOT NULL DEFAULT '',
  model text NOT NULL,
  analyzed_image_count int NOT NULL,
  image_count int NOT NULL,
  study_revision int NOT NULL,
  created_at timestamptz(3) NOT NULL,
  PRIMARY KEY (tenant_id, id),
  UNIQUE (tenant_id, case_id),
  FOREIGN KEY (tenant_id, case_id) REFERENCES cases
);
COMMENT ON COLUMN ai_insights.status IS '@type InsightStatus from insights/schemas.ts';
COMMENT ON COLUMN ai_insights.findings IS '@type StoredFinding[] from insights/schemas.ts';

CALL enable_tenant_isolation('ai_insights');

GRANT SELECT ON ai_insights TO sagitta_member;
CREATE POLICY member_read ON ai_insights FOR SELECT TO sagitta_member
  USING (tenant_id = (SELECT get_member_tenant_id()) AND (SELECT get_member_role()) <> 'staff' AND EXISTS (
    SELECT FROM cases WHERE cases.tenant_id = ai_insights.tenant_id AND cases.id = ai_insights.case_id OFFSET 0));
