-- Up Migration

-- The app's language at the latest sign-in, for e-mails that no request causes.
ALTER TABLE users ADD language text NOT NULL DEFAULT 'en';
COMMENT ON COLUMN users.language IS '@type Language from auth/schemas.ts';
GRANT SELECT (language) ON users TO sagitta_system;

ALTER TABLE challenges ADD language text NOT NULL DEFAULT 'en';
COMMENT ON COLUMN challenges.language IS '@type Language from auth/schemas.ts';
