-- Up Migration

-- The language of the default templates and of AI findings.
ALTER TABLE tenants ADD report_language text NOT NULL DEFAULT 'en';
COMMENT ON COLUMN tenants.report_language IS '@type Language from auth/schemas.ts';
