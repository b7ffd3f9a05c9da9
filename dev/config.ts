import { userInfo } from 'node:os';
import path from 'node:path';
import {
  parseConfig,
  type Config,
  type Environment,
} from '@sagitta/server/config.ts';

export const PROJECT_DIRECTORY = path.join(import.meta.dirname, '..');

/** Reads the settings with development defaults. `overrides` take precedence over the environment. */
export function parseDevConfig(overrides: Environment = {}): Config {
  const environment = { ...process.env, ...overrides };
  const port = environment.PORT || '3000';
  const databaseUser = environment.PGUSER || userInfo().username;
  return parseConfig(environment, {
    DATABASE_URL: `postgresql://${encodeURIComponent(databaseUser)}@localhost/sagitta_dev`,
    PORT: port,
    PUBLIC_URL: `http://127.0.0.1:${port}`,
    STORAGE_DIRECTORY: environment.S3_ENDPOINT
      ? undefined
      : path.join(PROJECT_DIRECTORY, '.data/storage'),
    STORAGE_ENCRYPTION_KEY: btoa('sagitta development storage key.'),
    SMTP_URL: 'smtp://127.0.0.1',
    MAIL_FROM: 'Sagitta <no-reply@sagitta.test>',
    SIGNUP_ALLOWLIST: '*',
    SHUTDOWN_TIMEOUT_SECONDS: '5',
    LOG_LEVEL: 'warn',
  });
}
