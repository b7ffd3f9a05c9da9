import { z } from 'zod';
import { requireVerifiedTls } from './infrastructure/database/requireVerifiedTls.ts';
import { isLoopbackHost } from './infrastructure/isLoopbackHost.ts';
import {
  androidPackageSchema,
  fingerprintSchema,
  iosAppIdSchema,
} from './appLinks/settings.ts';

const listSchema = z
  .string()
  .default('')
  .transform((text) =>
    text
      .toLowerCase()
      .split(/[\s,;]+/)
      .filter(Boolean),
  );

/** Digits only, because `Number` reads the European 12.000 as 12. */
function createIntegerSchema(
  min: number,
  max = Number.MAX_SAFE_INTEGER,
): z.ZodType<number, string> {
  return z
    .string()
    .regex(/^\d+$/, 'expected an integer, without a unit or separators')
    .transform(Number)
    .pipe(z.number().min(min).max(max));
}

const portSchema = createIntegerSchema(0, 65_535);

export const secureUrlSchema = z
  .url({ protocol: /^https?$/, abort: true })
  .refine((url) => {
    const { protocol, hostname } = new URL(url);
    return protocol === 'https:' || isLoopbackHost(hostname);
  }, 'expected an https:// URL, unless the host is loopback');

const serviceUrlSchema = secureUrlSchema
  .regex(/^[^@?#]+$/, 'expected a URL without credentials or a query')
  .optional();

const encryptionKeySchema = z
  .base64()
  .transform((text) => Buffer.from(text, 'base64'))
  .refine((key) => key.length === 32, 'expected 32 bytes in base64');

const keywordSchema = z.string().toLowerCase();
const numberSchema = z.coerce.number({
  error: ({ input }) =>
    Number.isNaN(input) ? 'expected a number, without a unit' : undefined,
});

export const configSchema = z.object({
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'expected a postgresql:// URL')
    .regex(/^[^#]*$/, 'expected # to be written as %23')
    .transform((url, context) => {
      try {
        return requireVerifiedTls(url);
      } catch {
        context.addIssue(
          'malformed, or a certificate file that it names is unreadable',
        );
        return z.NEVER;
      }
    }),
  DATABASE_POOL_SIZE: createIntegerSchema(2).default(16),
  HOST: z.string().default('127.0.0.1'),
  PORT: portSchema,
  PROCESS_ROLE: keywordSchema
    .pipe(z.enum(['all', 'api', 'worker']))
    .default('all'),
  METRICS_HOST: z.string().default('127.0.0.1'),
  METRICS_PORT: portSchema.optional(),
  SHUTDOWN_DELAY_SECONDS: numberSchema.min(0).max(600).default(0),
  SHUTDOWN_TIMEOUT_SECONDS: createIntegerSchema(1, 86_400).default(25),
  RATE_LIMIT_PER_MINUTE: createIntegerSchema(1).default(12_000),
  BULK_RATE_LIMIT_PER_MINUTE: createIntegerSchema(1).default(300_000),
  PUBLIC_URL: z
    .url({ protocol: /^https?$/, error: 'expected an https:// URL' })
    .transform((url) => new URL(url).origin),
  TLS_CERTIFICATE_FILE: z.string().optional(),
  TLS_KEY_FILE: z.string().optional(),
  TRUSTED_PROXIES: listSchema,
  STORAGE_DIRECTORY: z.string().optional(),
  STORAGE_ALLOW_MISSING_FILES: z.stringbool().default(false),
  S3_ENDPOINT: serviceUrlSchema,
  S3_BUCKET: z
    .string()
    .regex(/^[\w.-]+$/, 'expected a bucket name, without a path')
    .optional(),
  S3_REGION: z.string().default('us-east-1'),
  S3_ACCESS_KEY_ID: z.string().optional(),
  S3_SECRET_ACCESS_KEY: z.string().optional(),
  S3_ADDRESSING_STYLE: keywordSchema
    .pipe(z.enum(['path', 'virtual']))
    .default('path'),
  S3_TIMEOUT_SECONDS: numberSchema.positive().default(10),
  STORAGE_ENCRYPTION_KEY: encryptionKeySchema,
  STORAGE_PREVIOUS_ENCRYPTION_KEY: encryptionKeySchema.optional(),
  SMTP_URL: z.url({
    protocol: /^smtps?$/,
    error:
      'expected an smtp:// or smtps:// URL, with its password percent-encoded',
  }),
  MAIL_FROM: z.string().regex(/\S@\S/, 'expected an e-mail address'),
  SIGNUP_ALLOWLIST: listSchema,
  STOW_INACTIVITY_SECONDS: createIntegerSchema(1, 3600).default(60),
  TRANSCRIBER_URL: serviceUrlSchema,
  TRANSCRIBER_MODEL: z.string().optional(),
  TRANSCRIBER_API_KEY: z.string().optional(),
  IMAGE_ANALYZER_URL: serviceUrlSchema,
  IMAGE_ANALYZER_MODEL: z.string().optional(),
  IMAGE_ANALYZER_API_KEY: z.string().optional(),
  VAPID_PRIVATE_KEY: z
    .string()
    .regex(/^[\w-]{43}$/, 'expected 32 bytes in base64url')
    .optional(),
  VAPID_SUBJECT: z.url({ protocol: /^(mailto|https)$/ }).optional(),
  APNS_URL: secureUrlSchema.optional(),
  APNS_KEY_FILE: z.string().optional(),
  APNS_KEY_ID: z.string().optional(),
  APNS_TEAM_ID: z.string().optional(),
  APNS_BUNDLE_ID: z.string().optional(),
  FCM_URL: secureUrlSchema.optional(),
  FCM_KEY_FILE: z.string().optional(),
  IOS_APP_ID: iosAppIdSchema.optional(),
  ANDROID_PACKAGE: androidPackageSchema.default('app.sagitta'),
  ANDROID_CERTIFICATE_FINGERPRINTS: listSchema.pipe(z.array(fingerprintSchema)),
  LOG_LEVEL: keywordSchema
    .pipe(z.enum(['silent', 'error', 'warn', 'info', 'debug']))
    .default('info'),
});
