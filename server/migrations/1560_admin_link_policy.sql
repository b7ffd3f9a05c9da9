-- Up Migration

-- An admin has every location, so their list of the tenant's links needs no call per row.
ALTER POLICY member_access ON share_links
  USING (tenant_id = (SELECT get_member_tenant_id())
    AND ((SELECT get_member_role() = 'admin') OR is_own_case(case_id)));
