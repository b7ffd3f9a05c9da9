import { X509Certificate } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { rootCertificates } from 'node:tls';
import { expect, test } from 'vitest';
import { createTemporaryDirectory } from '../../dev/system/createTemporaryDirectory.ts';
import { parseConfig } from './config.ts';
import { readSettingsFile } from './readSettingsFile.ts';

const REQUIRED_SETTINGS = {
  SAGITTA_URL: 'https://sagitta.test',
  SAGITTA_API_KEY: 'secret',
};

const parseSettings = (settings, directory = '/opt/gateway') =>
  parseConfig([REQUIRED_SETTINGS, settings], directory);

const createDirectory = () => createTemporaryDirectory('settings');

test('names every missing setting', () => {
  expect(() => parseConfig([{ SAGITTA_URL: ' ' }], '/')).toThrow(
    'SAGITTA_URL: not set; SAGITTA_API_KEY: not set',
  );
});

test('deletes nothing and keeps its state beside the settings by default', () => {
  expect(parseSettings({})).toMatchObject({
    DELETE_AFTER_FORWARDING: false,
    ORTHANC_URL: 'http://127.0.0.1:8042',
    STATE_DIRECTORY: '/opt/gateway/state',
  });
});

test.for([
  ['SAGITTA_URL', 'http://sagitta.test'],
  ['SAGITTA_URL', 'http://127.0.0.1.sagitta.test'],
  ['SAGITTA_URL', 'sagitta.test'],
  ['SAGITTA_API_KEY', 'Bearer secret'],
  ['ORTHANC_URL', 'http://user:secret@localhost:8042'],
  ['SAGITTA_API_KEY', '<secret>'],
  ['ORTHANC_URL', 'localhost:8042'],
  ['ORTHANC_STABLE_AGE_SECONDS', '1.200'],
  ['IDLE_TIMEOUT_SECONDS', '1.000'],
  ['FORWARD_SINCE', '01/02/2026'],
  ['DELETE_AFTER_FORWARDING', 'sometimes'],
  ['IDLE_TIMEOUT_SECONDS', '2 minutes'],
  ['STATE_DIRECTORY', 'C:\new'],
  ['CA_FILE', 'absent.pem'],
])('refuses %s=%j by name, without quoting a secret', ([name, value]) => {
  const parseInvalidSettings = () => parseSettings({ [name]: value });
  expect(parseInvalidSettings).toThrow(`Invalid settings. ${name}: `);
  expect(parseInvalidSettings).not.toThrow('secret');
});

test.for([
  ['SAGITTA_URL', ' https://Sagitta.test/worklist ', 'https://sagitta.test'],
  ['SAGITTA_URL', 'http://localhost:3000/', 'http://localhost:3000'],
  ['SAGITTA_URL', 'http://[::1]:3000', 'http://[::1]:3000'],
  ['ORTHANC_URL', 'http://pacs.test/orthanc/', 'http://pacs.test/orthanc'],
  ['DELETE_AFTER_FORWARDING', 'False', false],
  ['DELETE_AFTER_FORWARDING', 'TRUE', true],
  ['LOG_LEVEL', 'DEBUG', 'debug'],
])('reads %s=%j as %j', ([name, value, expected]) => {
  expect(parseSettings({ [name]: value })[name]).toBe(expected);
});

test('sends no plain HTTP through a proxy', () => {
  const config = parseSettings({
    SAGITTA_URL: 'http://localhost:3000',
    HTTPS_PROXY: 'http://proxy.test:3128',
  });
  expect(config.HTTPS_PROXY).toBeUndefined();
});

test.for(['utf8', 'utf16le'])(
  'reads a Windows settings file in %s with a byte order mark',
  async (encoding) => {
    await using directory = await createDirectory();
    const filePath = path.join(directory.path, 'gateway.env');
    const text =
      '\ufeffSAGITTA_API_KEY = "secret"\r\n\r\n; Note\r\n # Note\r\nca_file=C:\\new\\ca.cer # Note\r\nORTHANC_PASSWORD="a#b"\r\n';
    await writeFile(filePath, text, encoding);
    expect(readSettingsFile(filePath)).toEqual({
      ORTHANC_PASSWORD: 'a#b',
      SAGITTA_API_KEY: 'secret',
      CA_FILE: 'C:\\new\\ca.cer',
    });
  },
);

test.for([
  ['FORWARD_SINSE=secret', 'expected NAME=value'],
  ['FORWARD_SINCE: secret', 'expected NAME=value'],
  ['set LOG_LEVEL=secret', 'expected NAME=value'],
  ['secret', 'expected NAME=value'],
  ['ORTHANC_PASSWORD=secret#1', 'put a value that contains # in single quotes'],
  ['ORTHANC_PASSWORD=secreté', 'save the file with the encoding UTF-8'],
])(
  'refuses the line %j by its number, without quoting it',
  async ([line, problem]) => {
    await using directory = await createDirectory();
    const filePath = path.join(directory.path, 'gateway.env');
    await writeFile(filePath, `LOG_LEVEL=info\r\n${line}\r\n`, 'latin1');
    const readFile = () => readSettingsFile(filePath);
    expect(readFile).toThrow(`Line 2 of ${filePath}: ${problem}`);
    expect(readFile).not.toThrow('secret');
  },
);

test('reads CA_FILE as several PEM certificates or one in DER', async () => {
  await using directory = await createDirectory();
  const readCaFile = async (content) => {
    await writeFile(path.join(directory.path, 'ca'), content);
    const config = parseSettings({ CA_FILE: 'ca' }, directory.path);
    return config.caCertificates.map((text) => text.trim());
  };
  const certificates = rootCertificates
    .slice(0, 2)
    .map((text) => new X509Certificate(text));
  const expected = certificates.map((entry) => entry.toString().trim());
  expect(await readCaFile(expected.join('\r\n'))).toEqual(expected);
  expect(await readCaFile(certificates[0].raw)).toEqual([expected[0]]);
});
