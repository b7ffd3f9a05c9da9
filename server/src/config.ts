import { z } from 'zod';

const listSchema = z
  .string()
  .default('')
  .transform((text) =>
    text
      .toLowerCase()
      .split(/[\s,;]+/)
      .filter(Boolean),
  );

const modelServerUrlSchema = z
  .url({ protocol: /^https?$/ })
  .regex(/^[^@?#]+$/, 'expected a URL without credentials or a query')
  .optional();

const settingsSchema = z.object({
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'expected a postgresql:// URL'),
  DATABASE_POOL_SIZE: z.coerce.number().int().min(2).default(16),
  HOST: z.string().default('127.0.0.1'),
  PORT: z
    .string()
    .transform(Number)
    .pipe(z.int('expected an integer').min(0).max(65_535)),
  PUBLIC_URL: z
    .url({ protocol: /^https?$/ })
    .transform((url) => new URL(url).origin),
  TRUSTED_PROXIES: listSchema,
  STORAGE_DIRECTORY: z.string().optional(),
  S3_ENDPOINT: modelServerUrlSchema,
  S3_BUCKET: z
    .string()
    .regex(/^[\w.-]+$/, 'expected a bucket name, without a path')
    .optional(),
  S3_REGION: z.string().default('us-east-1'),
  S3_ACCESS_KEY_ID: z.string().optional(),
  S3_SECRET_ACCESS_KEY: z.string().optional(),
  S3_ADDRESSING_STYLE: z.enum(['path', 'virtual']).default('path'),
  S3_TIMEOUT_SECONDS: z.coerce.number().positive().default(20),
  STORAGE_ENCRYPTION_KEY: z
    .base64()
    .transform((text) => Buffer.from(text, 'base64'))
    .refine((key) => key.length === 32, 'expected 32 bytes in base64'),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.string(),
  SIGNUP_ALLOWLIST: listSchema,
  TRANSCRIBER_URL: modelServerUrlSchema,
  TRANSCRIBER_MODEL: z.string().optional(),
  TRANSCRIBER_API_KEY: z.string().optional(),
  IMAGE_ANALYZER_URL: modelServerUrlSchema,
  IMAGE_ANALYZER_MODEL: z.string().optional(),
  IMAGE_ANALYZER_API_KEY: z.string().optional(),
  VAPID_PRIVATE_KEY: z
    .string()
    .regex(/^[\w-]{43}$/, 'expected 32 bytes in base64url')
    .optional(),
  VAPID_SUBJECT: z.url({ protocol: /^(mailto|https)$/ }).optional(),
  APNS_URL: z.url({ protocol: /^https?$/ }).optional(),
  APNS_KEY_FILE: z.string().optional(),
  APNS_KEY_ID: z.string().optional(),
  APNS_TEAM_ID: z.string().optional(),
  APNS_BUNDLE_ID: z.string().optional(),
  FCM_URL: z.url({ protocol: /^https?$/ }).optional(),
  FCM_KEY_FILE: z.string().optional(),
  LOG_LEVEL: z
    .enum(['silent', 'error', 'warn', 'info', 'debug'])
    .default('info'),
});

function checkStorageSettings(
  settings: z.infer<typeof settingsSchema>,
  context: z.RefinementCtx,
): void {
  const addProblem = (name: string, message: string): void =>
    context.addIssue({ code: 'custom', path: [name], message });
  const s3Names = [
    'S3_ENDPOINT',
    'S3_BUCKET',
    'S3_ACCESS_KEY_ID',
    'S3_SECRET_ACCESS_KEY',
  ] as const;
  const unsetNames = s3Names.filter((name) => !settings[name]);
  if (unsetNames.length === s3Names.length) {
    if (!settings.STORAGE_DIRECTORY)
      addProblem('STORAGE_DIRECTORY', 'not set, and neither is S3_ENDPOINT');
  } else if (settings.STORAGE_DIRECTORY) {
    addProblem('STORAGE_DIRECTORY', 'expected either it or S3_ENDPOINT');
  } else {
    for (const name of unsetNames) addProblem(name, 'not set');
  }
}

const configSchema = settingsSchema.superRefine(checkStorageSettings, {
  when: () => true,
});

export type Config = z.infer<typeof configSchema>;
export type Environment = Record<string, string | undefined>;

/** A failure that the operator fixes in the settings. Entry points print only its message. */
export class StartupError extends Error {}

/** An empty variable counts as unset. */
export function parseConfig(
  environment: Environment,
  defaults: Environment = {},
): Config {
  const settings = Object.entries(environment)
    .map(([name, value]) => [name, value?.trim()] as const)
    .filter(([, value]) => value);
  const result = configSchema.safeParse(
    { ...defaults, ...Object.fromEntries(settings) },
    { error: (issue) => (issue.input === undefined ? 'not set' : undefined) },
  );
  if (result.success) return result.data;
  const problems = result.error.issues.map(
    (issue) => `${issue.path.join('.')}: ${issue.message}`,
  );
  throw new StartupError(`Invalid settings. ${problems.join('; ')}`);
}
