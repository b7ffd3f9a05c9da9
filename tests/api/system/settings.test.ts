import { randomBytes } from 'node:crypto';
import { mkdtempDisposable, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { parseEnv } from 'node:util';
import { DAY_MS } from '@sagitta/core/time/durations.ts';
import { parseConfig } from '@sagitta/server/config.ts';
import { migrateDatabase } from '@sagitta/server/infrastructure/database/migrateDatabase.ts';
import { productionChecks } from '@sagitta/server/productionChecks.ts';
import pg from 'pg';
import { generate } from 'selfsigned';
import { afterAll, expect, onTestFinished, test, vi } from 'vitest';
import { parseDevConfig } from '../../../dev/config.ts';
import {
  replaceDatabaseName,
  runMaintenanceStatement,
} from '../../../dev/database/databases.ts';

const directory = await mkdtempDisposable(path.join(tmpdir(), 'sagitta-'));
afterAll(() => directory.remove());

const SETTINGS = {
  DATABASE_URL: 'postgresql://sagitta@localhost/sagitta',
  PORT: '3000',
  PUBLIC_URL: 'https://sagitta.test',
  TRUSTED_PROXIES: 'loopback',
  STORAGE_DIRECTORY: path.join(directory.path, 'new/storage'),
  STORAGE_ENCRYPTION_KEY: randomBytes(32).toString('base64'),
  SMTP_URL: 'smtp://127.0.0.1',
  MAIL_FROM: 'Sagitta <no-reply@sagitta.test>',
};

/** Leaves out the web build, which these tests don't need. */
function listProblems(overrides) {
  try {
    parseConfig({ ...SETTINGS, ...overrides }, {}, productionChecks);
    return [];
  } catch (error) {
    expect(error.message).toMatch(/^Invalid settings/);
    return error.message
      .split('\n  ')
      .slice(1)
      .filter((line) => !line.startsWith('app/dist'));
  }
}

async function writeCertificate(hostname, options) {
  const { cert, private: key } = await generate(
    [{ name: 'commonName', value: hostname }],
    {
      keyType: 'ec',
      algorithm: 'sha256',
      extensions: [
        { name: 'subjectAltName', altNames: [{ type: 2, value: hostname }] },
      ],
      ...options,
    },
  );
  const prefix = path.join(directory.path, crypto.randomUUID());
  await writeFile(`${prefix}.crt`, cert);
  await writeFile(`${prefix}.key`, key);
  return {
    TRUSTED_PROXIES: '',
    TLS_CERTIFICATE_FILE: `${prefix}.crt`,
    TLS_KEY_FILE: `${prefix}.key`,
  };
}

const buildKey = (getByte) =>
  Buffer.from(
    Array.from({ length: 32 }, (_, index) => getByte(index)),
  ).toString('base64');

test.for([
  {},
  { TRUSTED_PROXIES: '10.0.0.0/8, fd00::/8 192.0.2.7' },
  { LOG_LEVEL: 'INFO', S3_ADDRESSING_STYLE: 'Path' },
  { PROCESS_ROLE: 'Worker', PORT: '', TRUSTED_PROXIES: '' },
  {
    TRANSCRIBER_URL: 'http://[::1]:8080',
    IMAGE_ANALYZER_URL: 'https://model.test',
  },
])('accepts %j', (overrides) => {
  expect(listProblems(overrides)).toEqual([]);
});

test.for([
  ['TLS_CERTIFICATE_FILE: not set', { TRUSTED_PROXIES: '' }],
  ['TLS_KEY_FILE: not set', { TLS_CERTIFICATE_FILE: 'a.crt' }],
  ['PUBLIC_URL: expected an https', { PUBLIC_URL: 'http://sagitta.test' }],
  ...[
    '*',
    'true',
    '0.0.0.0/0',
    '::/0',
    '0.0.0.0/1',
    '128.0.0.0/1',
    '2000::/3',
    '::ffff:0:0/96',
  ].map((list) => ['TRUSTED_PROXIES: ', { TRUSTED_PROXIES: list }]),
  ...[
    parseDevConfig({
      STORAGE_ENCRYPTION_KEY: '',
    }).STORAGE_ENCRYPTION_KEY.toString('base64'),
    buildKey(() => 0),
    buildKey((index) => index),
    buildKey((index) => [0xde, 0xad, 0xbe, 0xef][index % 4]),
  ].map((key) => [
    'STORAGE_ENCRYPTION_KEY: expected random',
    { STORAGE_ENCRYPTION_KEY: key },
  ]),
  [
    'STORAGE_DIRECTORY: not a writable',
    { STORAGE_DIRECTORY: import.meta.filename },
  ],
  ['STORAGE_DIRECTORY: not set', { STORAGE_DIRECTORY: '' }],
  ['SMTP_URL: expected an smtp', { SMTP_URL: 'localhost:25' }],
  [
    'SHUTDOWN_TIMEOUT_SECONDS: expected an integer',
    { SHUTDOWN_TIMEOUT_SECONDS: '30s' },
  ],
  ['DATABASE_POOL_SIZE: Too small', { DATABASE_POOL_SIZE: '1' }],
  ['METRICS_PORT: not set', { METRICS_HOST: '10.0.0.5' }],
  ['VAPID_PRIVATE_KEY: not set', { VAPID_SUBJECT: 'mailto:a@sagitta.test' }],
  ['TRANSCRIBER_URL: not set', { TRANSCRIBER_API_KEY: 'key' }],
  ['TRANSCRIBER_URL: Invalid URL', { TRANSCRIBER_URL: 'model' }],
  [
    'TRANSCRIBER_URL: expected an https',
    { TRANSCRIBER_URL: 'http://model.test' },
  ],
  [
    'IMAGE_ANALYZER_URL: expected an https',
    { IMAGE_ANALYZER_URL: 'http://127.0.0.1.test' },
  ],
  [
    'DATABASE_URL: malformed',
    { DATABASE_URL: 'postgresql://db.test/a?sslrootcert=missing.pem' },
  ],
])('refuses with "%s" for %j', ([message, overrides]) => {
  expect(listProblems(overrides)).toEqual([expect.stringContaining(message)]);
});

test('reads the first line of a .env file that has a byte order mark', () => {
  const settings = { ...SETTINGS, ...parseEnv('\uFEFFPROCESS_ROLE=api \r\n') };
  expect(parseConfig(settings).PROCESS_ROLE).toBe('api');
  expect(
    parseConfig({ PROCESS_ROLE: 'worker', ...settings }).PROCESS_ROLE,
  ).toBe('worker');
});

test('refuses a database whose encoding is not UTF-8', async () => {
  const { DATABASE_URL } = parseDevConfig();
  const name = `sagitta_test_${randomBytes(6).toString('hex')}`;
  await runMaintenanceStatement(
    DATABASE_URL,
    `CREATE DATABASE ${name} TEMPLATE template0 ENCODING SQL_ASCII LOCALE 'C'`,
  );
  onTestFinished(() =>
    runMaintenanceStatement(DATABASE_URL, `DROP DATABASE ${name}`),
  );
  await expect(
    migrateDatabase(replaceDatabaseName(DATABASE_URL, name)),
  ).rejects.toThrow('DATABASE_URL is not in UTF-8');
});

test('refuses to run without certificate checks', () => {
  onTestFinished(() => void vi.unstubAllEnvs());
  vi.stubEnv('NODE_TLS_REJECT_UNAUTHORIZED', '0');
  expect(listProblems({})).toEqual([
    expect.stringMatching(/^NODE_TLS_REJECT_UNAUTHORIZED/),
  ]);
});

test.for([
  ['PROCES_ROLE', ['PROCESS_ROLE']],
  ['SIGNUP_ALLOW_LIST', ['SIGNUP_ALLOWLIST']],
  ['metrics_port', ['METRICS_PORT']],
  ['\uFEFFPROCESS_ROLE', []],
  ['LOGLEVEL', []],
  ['SSL_KEY_FILE', []],
])('takes the variable %s for a misspelling of %j', ([name, settingNames]) => {
  onTestFinished(() => void vi.unstubAllEnvs());
  vi.stubEnv(name, 'api');
  expect(listProblems({})).toEqual(
    settingNames.map(
      (settingName) => `${name}: not a setting. Did you mean ${settingName}?`,
    ),
  );
});

test('reports missing, malformed and weak settings at once', () => {
  const problems = listProblems({
    SMTP_URL: '',
    PORT: 'https',
    PUBLIC_URL: 'http://sagitta.test',
    STORAGE_ENCRYPTION_KEY: buildKey(() => 1),
    FCM_URL: 'http://push.test',
  });
  expect(problems.map((line) => line.split(':')[0]).toSorted()).toEqual([
    'FCM_KEY_FILE',
    'FCM_URL',
    'PORT',
    'PUBLIC_URL',
    'SMTP_URL',
    'STORAGE_ENCRYPTION_KEY',
  ]);
});

test("checks a certificate's name, dates, strength and key", async () => {
  const valid = await writeCertificate('*.sagitta.test');
  const otherHost = await writeCertificate('other.test');
  const expired = await writeCertificate('sagitta.test', {
    notBeforeDate: new Date(Date.now() - 2 * DAY_MS),
    notAfterDate: new Date(Date.now() - DAY_MS),
  });
  const weak = await writeCertificate('sagitta.test', {
    keyType: 'rsa',
    keySize: 1024,
  });
  valid.PUBLIC_URL = 'https://app.sagitta.test:8443';
  expect(listProblems(valid)).toEqual([]);
  expect(listProblems({ ...otherHost, TRUSTED_PROXIES: 'loopback' })).toEqual(
    [],
  );
  for (const [overrides, message] of [
    [otherHost, 'TLS_CERTIFICATE_FILE: not issued for sagitta.test'],
    [expired, 'TLS_CERTIFICATE_FILE: expired at'],
    [weak, 'TLS_CERTIFICATE_FILE: its RSA key has 1024 bits'],
    [
      { ...valid, TLS_KEY_FILE: otherHost.TLS_KEY_FILE },
      'TLS_KEY_FILE: not the key',
    ],
    [
      { ...valid, TLS_KEY_FILE: valid.TLS_CERTIFICATE_FILE },
      'TLS_KEY_FILE: expected its content in PEM',
    ],
    [
      { ...valid, TLS_CERTIFICATE_FILE: 'missing.crt' },
      'TLS_CERTIFICATE_FILE: cannot read the file (ENOENT)',
    ],
  ]) {
    expect(listProblems(overrides)).toEqual([expect.stringContaining(message)]);
  }
});

test.for([
  // pg passes these options to tls.connect, whose defaults verify the chain and the name.
  ['postgresql://db.test/a', {}],
  ['postgresql://db.test/a?sslmode=prefer', {}],
  ['postgresql://db.test/a?sslmode=require&uselibpqcompat=true', {}],
  ['postgresql://localhost/a?host=db.test', {}],
  ['postgresql://db.test/a?sslmode=disable', false],
  ['postgresql://LOCALHOST/a', false],
  ['postgresql://[::1]/a', false],
  ['postgresql://user@/a?host=/run/postgresql', false],
  ['postgresql://%2Frun%2Fpostgresql/a', false],
])('gives %s the TLS options %j', ([url, expectedOptions]) => {
  const { DATABASE_URL } = parseConfig({ ...SETTINGS, DATABASE_URL: url });
  expect(new pg.Client({ connectionString: DATABASE_URL }).ssl).toEqual(
    expectedOptions,
  );
});
