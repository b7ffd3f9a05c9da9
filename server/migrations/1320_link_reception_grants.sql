-- Up Migration

-- The case query reads these too. Without a policy, a link sees no row of them.
GRANT SELECT ON received_studies, file_groups TO sagitta_link;
