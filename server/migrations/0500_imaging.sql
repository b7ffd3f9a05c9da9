-- Up Migration

CREATE TABLE series (
  tenant_id uuid NOT NULL,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  case_id uuid NOT NULL,
  series_uid text NOT NULL,
  series_number int,
  description text NOT NULL,
  modality text NOT NULL,
  frame_count int NOT NULL DEFAULT 0,
  pixel_spacing_mm double precision[],
  default_window double precision,
  default_level double precision,
  PRIMARY KEY (tenant_id, id),
  UNIQUE (tenant_id, case_id, series_uid),
  FOREIGN KEY (tenant_id, case_id) REFERENCES cases
);

CALL enable_tenant_isolation('series');

GRANT SELECT ON series TO sagitta_member;
CREATE POLICY member_read ON series FOR SELECT TO sagitta_member
  USING (tenant_id = (SELECT get_member_tenant_id())
    AND EXISTS (SELECT FROM cases WHERE cases.id = series.case_id));
