import { accessSync, constants, existsSync, mkdirSync } from 'node:fs';
import path from 'node:path';
import leven from 'leven';
import proxyAddress from 'proxy-addr';
import type { Config, SettingsCheck } from './config.ts';
import { configSchema } from './configSchema.ts';
import { systemClock } from './infrastructure/clock.ts';
import { WEB_DIRECTORY } from './infrastructure/http/createWebAppHandler.ts';
import { loadCertificate } from './infrastructure/http/loadCertificate.ts';
import type { SettingsProblems } from './infrastructure/startupErrors.ts';
import { createPushSender } from './push/createPushSender.ts';

/** 32 random bytes have about 30 distinct values, and fewer than 16 less often than once in 10^17. */
const MIN_DISTINCT_KEY_VALUES = 16;

/** Public name servers, which are nobody's proxy: a list that covers one is far too wide. They are only compared. */
const PUBLIC_ADDRESSES = [
  '9.9.9.9',
  '170.247.170.2',
  '198.41.0.4',
  '2001:503:ba3e::2:30',
];

/** Shorter names resemble other programs' variables, such as LOGLEVEL. */
const MIN_COMPARED_NAME_LENGTH = 12;

/** A misspelt optional setting would silently take its default. */
function checkSpelling(): SettingsProblems {
  const unsetNames = Object.keys(configSchema.shape).filter(
    (name) => name.length >= MIN_COMPARED_NAME_LENGTH && !(name in process.env),
  );
  return Object.fromEntries(
    Object.keys(process.env).map((variableName) => {
      const similarName = unsetNames.find(
        (name) => leven(name, variableName.toUpperCase()) <= 1,
      );
      const isSetting = variableName.trim() in configSchema.shape;
      return [
        variableName,
        !isSetting &&
          similarName &&
          `not a setting. Did you mean ${similarName}?`,
      ];
    }),
  );
}

export function checkEncryptionKey({
  STORAGE_ENCRYPTION_KEY: key,
}: Partial<Config>): SettingsProblems {
  if (!key) return {};
  const isText = key.every(
    (byte) => byte === 0x0a || (byte >= 0x20 && byte < 0x7f),
  );
  const steps = key.map((byte, index) => byte - (key[index - 1] ?? 0));
  const isPattern = [key, steps].some(
    (values) => new Set(values).size < MIN_DISTINCT_KEY_VALUES,
  );
  return {
    STORAGE_ENCRYPTION_KEY:
      (isText || isPattern) &&
      'expected random bytes, as from `openssl rand -base64 32`, not text or a pattern',
  };
}

function checkTransport(config: Partial<Config>): SettingsProblems {
  return {
    PUBLIC_URL:
      config.PUBLIC_URL?.startsWith('http:') && 'expected an https:// URL',
    TLS_CERTIFICATE_FILE:
      config.PROCESS_ROLE !== 'worker' &&
      !config.TLS_CERTIFICATE_FILE &&
      !config.TRUSTED_PROXIES?.length &&
      'not set. Set it and TLS_KEY_FILE, or name the proxy that terminates TLS in TRUSTED_PROXIES',
    NODE_TLS_REJECT_UNAUTHORIZED:
      process.env.NODE_TLS_REJECT_UNAUTHORIZED === '0' &&
      'turns off all certificate checks. Name a private authority in NODE_EXTRA_CA_CERTS instead',
  };
}

function checkTrustedProxies({
  TRUSTED_PROXIES = [],
}: Partial<Config>): SettingsProblems {
  try {
    const isTrustedProxy = proxyAddress.compile(TRUSTED_PROXIES);
    return {
      TRUSTED_PROXIES:
        PUBLIC_ADDRESSES.some(isTrustedProxy) &&
        'trusts much of the Internet. Name only your proxies',
    };
  } catch {
    return {
      TRUSTED_PROXIES:
        'expected the addresses or subnets of your proxies, such as 10.0.1.0/24, or loopback',
    };
  }
}

function checkCertificate(config: Partial<Config>): void {
  if (config.PROCESS_ROLE !== 'worker') loadCertificate(config);
}

function checkPushKeys(config: Partial<Config>): void {
  createPushSender(config, systemClock)[Symbol.dispose]();
}

function checkStorageDirectory({
  STORAGE_DIRECTORY,
}: Partial<Config>): SettingsProblems {
  if (!STORAGE_DIRECTORY) return {};
  try {
    mkdirSync(STORAGE_DIRECTORY, { recursive: true, mode: 0o700 });
    // A trial write would keep a server with a full disk from serving what it has.
    accessSync(
      STORAGE_DIRECTORY,
      constants.R_OK | constants.W_OK | constants.X_OK,
    );
    return {};
  } catch (error) {
    const { code } = error as NodeJS.ErrnoException;
    return { STORAGE_DIRECTORY: `not a writable directory (${code})` };
  }
}

function checkWebBuild({ PROCESS_ROLE }: Partial<Config>): SettingsProblems {
  return {
    'app/dist':
      PROCESS_ROLE !== 'worker' &&
      !existsSync(path.join(WEB_DIRECTORY, 'index.html')) &&
      'holds no web app. Run `npm run build`',
  };
}

/** What a server for real patients needs beyond well-formed settings. */
export const productionChecks: SettingsCheck[] = [
  checkSpelling,
  checkEncryptionKey,
  checkTransport,
  checkTrustedProxies,
  checkCertificate,
  checkPushKeys,
  checkStorageDirectory,
  checkWebBuild,
];
