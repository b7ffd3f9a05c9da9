-- Up Migration

ALTER TABLE tenants
  ADD stat_target_minutes int NOT NULL DEFAULT 30 CHECK (stat_target_minutes > 0),
  ADD urgent_target_minutes int NOT NULL DEFAULT 240 CHECK (urgent_target_minutes > 0),
  ADD routine_target_minutes int NOT NULL DEFAULT 1440 CHECK (routine_target_minutes > 0);

ALTER TABLE cases ADD due_at timestamptz(3);

CREATE FUNCTION set_case_due_at() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  NEW.due_at := NEW.uploaded_at + interval '1 minute' * (
    SELECT CASE NEW.priority
      WHEN 'stat' THEN stat_target_minutes
      WHEN 'urgent' THEN urgent_target_minutes
      ELSE routine_target_minutes
    END
    FROM tenants WHERE id = NEW.tenant_id);
  RETURN NEW;
END
$$;

CREATE TRIGGER set_due_at BEFORE UPDATE OF priority, uploaded_at ON cases FOR EACH ROW
  WHEN ((NEW.priority, NEW.uploaded_at) IS DISTINCT FROM (OLD.priority, OLD.uploaded_at))
  EXECUTE FUNCTION set_case_due_at();
