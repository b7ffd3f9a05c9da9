import { X509Certificate } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import {
  ORTHANC_HTTP_PORT,
  ORTHANC_STABLE_AGE_SECONDS,
} from '@sagitta/core/reception/orthancConfiguration.ts';
import { z } from 'zod';
import { StartupError } from './errors.ts';

export type Settings = Record<string, string | undefined>;

const LOOPBACK_HOST_PATTERN = /^(localhost|127(\.\d+){3}|\[::1\])$/;

const urlSchema = z
  .url({ protocol: /^https?$/, error: 'expected an http:// or https:// URL' })
  .transform((text) => new URL(text));

const serviceUrlSchema = z
  .string()
  .pipe(urlSchema)
  .refine(
    ({ username, password }) => !username && !password,
    'expected a URL without credentials',
  );

// Between double quotes, the \n of "C:\new" is a line break.
const pathSchema = z
  .string()
  .regex(/^[^\n]*$/, 'write the path without double quotes');

const secondsSchema = z
  .string()
  .regex(/^\d+$/, 'expected a whole number of seconds, in digits only')
  .transform(Number)
  .pipe(z.number().min(1).max(86_400));

const settingsSchema = z.object({
  SAGITTA_URL: serviceUrlSchema
    .refine(
      ({ protocol, hostname }) =>
        protocol === 'https:' || LOOPBACK_HOST_PATTERN.test(hostname),
      'expected https://, because http:// is allowed only for this computer',
    )
    .transform(({ origin }) => origin),
  SAGITTA_API_KEY: z
    .string()
    .regex(/^[\w-]+$/, 'expected only the key, without spaces or brackets'),
  ORTHANC_URL: serviceUrlSchema
    .transform(({ origin, pathname }) => origin + pathname.replace(/\/+$/, ''))
    .default(`http://127.0.0.1:${ORTHANC_HTTP_PORT}`),
  ORTHANC_USERNAME: z.string().optional(),
  ORTHANC_PASSWORD: z.string().default(''),
  ORTHANC_STABLE_AGE_SECONDS: secondsSchema.default(ORTHANC_STABLE_AGE_SECONDS),
  STATE_DIRECTORY: pathSchema.default('state'),
  FORWARD_SINCE: z.iso.date('expected a date as YYYY-MM-DD').optional(),
  DELETE_AFTER_FORWARDING: z
    .stringbool('expected true or false')
    .default(false),
  CA_FILE: pathSchema.optional(),
  HTTPS_PROXY: urlSchema.transform(({ href }) => href).optional(),
  IDLE_TIMEOUT_SECONDS: secondsSchema.default(120),
  LOG_LEVEL: z
    .string()
    .toLowerCase()
    .pipe(z.enum(['error', 'warn', 'info', 'debug']))
    .default('info'),
});

export const SETTING_NAMES = Object.keys(settingsSchema.shape);

export interface Config extends z.infer<typeof settingsSchema> {
  /** The content of `CA_FILE`, in PEM. */
  caCertificates: string[];
}

/** Reads PEM, and the DER that Windows exports by default. */
function readCertificates(filePath: string): string[] {
  try {
    const bytes = readFileSync(filePath);
    const blocks = bytes
      .toString()
      .match(/-+BEGIN CERTIFICATE-+[^-]+-+END CERTIFICATE-+/g) ?? [bytes];
    return blocks.map((block) => new X509Certificate(block).toString());
  } catch (error) {
    throw new StartupError(
      `Invalid settings. CA_FILE: expected a file of certificates (${(error as Error).message})`,
    );
  }
}

/** A later source overrides an earlier one, and an empty value counts as unset. */
export function parseConfig(
  sources: Settings[],
  baseDirectory: string,
): Config {
  const settings = sources
    .flatMap((source) => Object.entries(source))
    .map(([name, value]) => [name, value?.trim()] as const)
    .filter(([, value]) => value);
  const { data, error } = settingsSchema.safeParse(
    Object.fromEntries(settings),
    { error: (issue) => (issue.input === undefined ? 'not set' : undefined) },
  );
  if (error) {
    const problems = error.issues.map(
      (issue) => `${issue.path.join('.')}: ${issue.message}`,
    );
    throw new StartupError(`Invalid settings. ${problems.join('; ')}`);
  }
  return {
    ...data,
    STATE_DIRECTORY: path.resolve(baseDirectory, data.STATE_DIRECTORY),
    // Plain HTTP must not leave this computer.
    HTTPS_PROXY: data.SAGITTA_URL.startsWith('https:')
      ? data.HTTPS_PROXY
      : undefined,
    caCertificates: data.CA_FILE
      ? readCertificates(path.resolve(baseDirectory, data.CA_FILE))
      : [],
  };
}
