-- Up Migration

-- Measurements and key images. A frame is (instance_id, frame_number), because
-- a late slice changes its index.
CREATE TABLE measurements (
  tenant_id uuid NOT NULL,
  id uuid NOT NULL,
  case_id uuid NOT NULL,
  instance_id uuid NOT NULL,
  frame_number int NOT NULL CHECK (frame_number > 0),
  kind text NOT NULL CHECK (kind IN ('distance', 'angle', 'ellipse', 'probe', 'key_image')),
  label text NOT NULL,
  points jsonb NOT NULL,
  pixel_values jsonb,
  voi_window jsonb,
  author_id uuid NOT NULL,
  created_at timestamptz(3) NOT NULL,
  PRIMARY KEY (tenant_id, id),
  FOREIGN KEY (tenant_id, case_id) REFERENCES cases,
  FOREIGN KEY (tenant_id, instance_id) REFERENCES instances ON DELETE CASCADE,
  FOREIGN KEY (tenant_id, author_id) REFERENCES memberships (tenant_id, user_id)
);
COMMENT ON COLUMN measurements.kind IS '@type MeasurementKind from measurements/kinds.ts';
COMMENT ON COLUMN measurements.points IS '@type ImagePoint[] from measurements/schemas.ts';
COMMENT ON COLUMN measurements.pixel_values IS '@type PixelValues from measurements/schemas.ts';
COMMENT ON COLUMN measurements.voi_window IS '@type VoiWindow from imaging/frameInfo.ts';
CREATE INDEX ON measurements (tenant_id, case_id);
CREATE INDEX ON measurements (tenant_id, instance_id);

CREATE TABLE opened_series (
  tenant_id uuid NOT NULL,
  series_id uuid NOT NULL,
  user_id uuid NOT NULL,
  frame_count int NOT NULL,
  PRIMARY KEY (tenant_id, series_id, user_id),
  FOREIGN KEY (tenant_id, series_id) REFERENCES series ON DELETE CASCADE,
  FOREIGN KEY (tenant_id, user_id) REFERENCES memberships (tenant_id, user_id)
);

CALL enable_tenant_isolation('measurements');
CALL enable_tenant_isolation('opened_series');

-- They are a reader's working notes, so staff see them no more than drafts.
-- OFFSET 0 keeps the planner from hashing every visible case of the tenant.
GRANT SELECT, INSERT, DELETE, UPDATE (label, points, pixel_values, voi_window)
  ON measurements TO sagitta_member;
CREATE POLICY member_access ON measurements TO sagitta_member
  USING (tenant_id = (SELECT get_member_tenant_id()) AND (SELECT get_member_role()) <> 'staff' AND EXISTS (
    SELECT FROM cases WHERE cases.tenant_id = measurements.tenant_id AND cases.id = measurements.case_id OFFSET 0));
CREATE POLICY member_insert ON measurements AS RESTRICTIVE FOR INSERT TO sagitta_member
  WITH CHECK (author_id = (SELECT get_current_user_id()) AND EXISTS (
    SELECT FROM instances
    WHERE instances.tenant_id = measurements.tenant_id AND instances.id = measurements.instance_id
      AND instances.case_id = measurements.case_id OFFSET 0));

GRANT SELECT, INSERT, UPDATE (frame_count) ON opened_series TO sagitta_member;
CREATE POLICY member_access ON opened_series TO sagitta_member
  USING (tenant_id = (SELECT get_member_tenant_id()) AND user_id = (SELECT get_current_user_id()) AND EXISTS (
    SELECT FROM series WHERE series.tenant_id = opened_series.tenant_id AND series.id = opened_series.series_id OFFSET 0));
