-- Up Migration

-- Without its own index range, a filter that few closed cases match reads a location's whole history.
CREATE INDEX ON cases (tenant_id, status, modality, location_id, closed_at, id);
CREATE INDEX ON cases (tenant_id, status, priority, location_id, closed_at, id) WHERE priority <> 'routine';
CREATE INDEX ON cases (tenant_id, status, location_id, closed_at, id) WHERE due_at < closed_at;
DROP INDEX cases_tenant_id_assignee_id_location_id_idx;
CREATE INDEX ON cases (tenant_id, assignee_id, location_id, status, closed_at, id) WHERE assignee_id IS NOT NULL;

-- Tests the patient of each row of a list, and a sample of all patients, without reading the table.
CREATE UNIQUE INDEX patients_search_text_index ON patients (tenant_id, id) INCLUDE (search_text, location_ids);
