import { createPrivateKey, X509Certificate } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { checkServerIdentity } from 'node:tls';
import type { Config } from '../../config.ts';
import { SettingsError } from '../startupErrors.ts';

const MIN_RSA_BITS = 2048;

export interface Certificate {
  /** The chain in PEM, the server's own certificate first. */
  cert: string;
  key: string;
  expiresAt: Date;
}

function readPemFile<Parsed>(
  filePath: string,
  parsePem: (pem: string) => Parsed,
): { pem: string; parsed: Parsed } | string {
  try {
    const pem = readFileSync(filePath, 'utf8');
    return { pem, parsed: parsePem(pem) };
  } catch (error) {
    const { syscall, code } = error as NodeJS.ErrnoException;
    return syscall
      ? `cannot read the file (${code})`
      : 'expected its content in PEM, without a passphrase';
  }
}

function findCertificateProblem(
  certificate: X509Certificate,
  { PUBLIC_URL, TRUSTED_PROXIES }: Partial<Config>,
): string | undefined {
  const { validFromDate, validToDate, publicKey } = certificate;
  if (validToDate < new Date()) {
    return `expired at ${validToDate.toISOString()}`;
  }
  if (validFromDate > new Date()) {
    return `not valid before ${validFromDate.toISOString()}`;
  }
  const rsaBits = publicKey.asymmetricKeyDetails?.modulusLength;
  if (rsaBits && rsaBits < MIN_RSA_BITS) {
    return `its RSA key has ${rsaBits} bits, expected at least ${MIN_RSA_BITS}`;
  }
  // A proxy connects by an internal name.
  if (!PUBLIC_URL || TRUSTED_PROXIES?.length) return undefined;
  const host = new URL(PUBLIC_URL).hostname.replace(/[[\]]/g, '');
  return (
    checkServerIdentity(host, certificate.toLegacyObject()) &&
    `not issued for ${host}, the host of PUBLIC_URL`
  );
}

/** Returns null unless both files are set. Throws SettingsError for a pair that clients would refuse. */
export function loadCertificate(config: Partial<Config>): Certificate | null {
  if (!config.TLS_CERTIFICATE_FILE || !config.TLS_KEY_FILE) return null;
  const certificate = readPemFile(
    config.TLS_CERTIFICATE_FILE,
    (pem) => new X509Certificate(pem),
  );
  const key = readPemFile(config.TLS_KEY_FILE, createPrivateKey);
  if (typeof certificate === 'string' || typeof key === 'string') {
    throw new SettingsError({
      TLS_CERTIFICATE_FILE: typeof certificate === 'string' && certificate,
      TLS_KEY_FILE: typeof key === 'string' && key,
    });
  }
  const problems = {
    TLS_CERTIFICATE_FILE: findCertificateProblem(certificate.parsed, config),
    TLS_KEY_FILE:
      !certificate.parsed.checkPrivateKey(key.parsed) &&
      'not the key of TLS_CERTIFICATE_FILE',
  };
  if (Object.values(problems).some(Boolean)) throw new SettingsError(problems);
  return {
    cert: certificate.pem,
    key: key.pem,
    expiresAt: certificate.parsed.validToDate,
  };
}
