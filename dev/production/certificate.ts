import { hash, X509Certificate } from 'node:crypto';
import tls from 'node:tls';
import type { LaunchOptions } from '@playwright/test';
import { generate } from 'selfsigned';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { getChromiumOptions } from '../getChromiumOptions.ts';

// GeneralName tags (RFC 5280 4.2.1.6).
const DNS_NAME = 2;
const IP_ADDRESS = 7;

/** In PEM, named as in the options of `tls.createServer`. */
export interface TestCertificate {
  cert: string;
  key: string;
}

let certificate: Promise<TestCertificate> | undefined;

async function createTrustedCertificate(): Promise<TestCertificate> {
  const { cert, private: key } = await generate(
    [{ name: 'commonName', value: 'localhost' }],
    {
      keyType: 'ec',
      algorithm: 'sha256',
      extensions: [
        {
          name: 'subjectAltName',
          altNames: [
            { type: DNS_NAME, value: 'localhost' },
            { type: IP_ADDRESS, ip: '127.0.0.1' },
          ],
        },
      ],
    },
  );
  tls.setDefaultCACertificates([...tls.getCACertificates(), cert]);
  return { cert, key };
}

/** Returns this process's self-signed certificate for loopback, which its TLS clients then trust. */
export function getTestCertificate(): Promise<TestCertificate> {
  return (certificate ??= createTrustedCertificate());
}

/** A Node process trusts the certificate if `NODE_EXTRA_CA_CERTS` names `certificateFile`. */
export async function writeTestCertificate(
  directory: string,
): Promise<{ certificateFile: string; keyFile: string }> {
  const { cert, key } = await getTestCertificate();
  const certificateFile = path.join(directory, 'certificate.pem');
  const keyFile = path.join(directory, 'key.pem');
  await writeFile(certificateFile, cert);
  await writeFile(keyFile, key, { mode: 0o600 });
  return { certificateFile, keyFile };
}

/** Trusts this one key. Playwright's `ignoreHTTPSErrors` would disable the HTTP cache. */
export async function getTrustingChromiumOptions(): Promise<LaunchOptions> {
  const { publicKey } = new X509Certificate((await getTestCertificate()).cert);
  const spki = publicKey.export({ type: 'spki', format: 'der' });
  const { args = [], ...options } = getChromiumOptions();
  return {
    ...options,
    args: [
      ...args,
      `--ignore-certificate-errors-spki-list=${hash('sha256', spki, 'base64')}`,
    ],
  };
}
