import assert from 'node:assert/strict';
import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { paginateListObjectsV2 } from '@aws-sdk/client-s3';
import { TEST_PASSWORD } from '../../../dev/fixtures/users.ts';

// Long enough not to occur in ciphertext by chance.
export const PATIENT = {
  firstName: 'Wilhelmina',
  lastName: 'Szczepanowska',
  birthDate: '1958-11-27',
  mrn: 'FT-7731905',
};
export const FINDING = 'Spiculated lingular nodule';

/** Every token is 256 bits in base64url. */
const TOKEN_PATTERN = /(?<![\w-])[\w-]{43}(?![\w-])/;
/** In every DICOM file, and in every PDF. */
const FORMAT_MARKERS = ['1.2.840.10008.', '%PDF-1.'];

export async function* readDirectoryFiles(directory) {
  const options = { recursive: true, withFileTypes: true };
  for (const entry of await readdir(directory, options)) {
    if (entry.isFile()) yield readFile(path.join(entry.parentPath, entry.name));
  }
}

export async function* readBucketObjects({ client, settings }) {
  const Bucket = settings.S3_BUCKET;
  for await (const page of paginateListObjectsV2({ client }, { Bucket })) {
    for (const { Key } of page.Contents ?? []) {
      const { Body } = await client.getObject({ Bucket, Key });
      yield Buffer.from(await Body.transformToByteArray());
    }
  }
}

/** Stops the processes, then searches all that they have logged and stored. */
export async function assertNoLeaks(
  { processes, environment, mailReceiver },
  storedFiles = readDirectoryFiles(environment.STORAGE_DIRECTORY),
) {
  const exitCodes = await Promise.all(
    processes.map((child) => child.stopProcess()),
  );
  assert.deepEqual(new Set(exitCodes), new Set([0]));
  const secrets = [
    ...Object.values(PATIENT),
    FINDING,
    TEST_PASSWORD,
    environment.STORAGE_ENCRYPTION_KEY,
    environment.S3_SECRET_ACCESS_KEY,
  ].filter(Boolean);
  const mailedCodes = mailReceiver.messages.flatMap(
    ({ subject }) => subject.match(/\b\d{6}\b/) ?? [],
  );
  const leakPattern = new RegExp(
    [
      ...secrets.map(RegExp.escape),
      ...mailedCodes.map((code) => `(?<![\\w.-])${code}(?![\\w.-])`),
      TOKEN_PATTERN.source,
      RegExp.escape(environment.DATABASE_URL),
    ].join('|'),
    'i',
  );
  const logLines = processes.flatMap((child) => child.logLines);
  assert.equal(environment.LOG_LEVEL, 'debug');
  assert.ok(logLines.some((line) => line.includes('/cases/:id/files')));
  assert.deepEqual(
    logLines.filter((line) => leakPattern.test(line)),
    [],
  );

  let fileCount = 0;
  for await (const bytes of storedFiles) {
    fileCount++;
    assert.deepEqual(
      [...secrets, ...FORMAT_MARKERS].filter((text) => bytes.includes(text)),
      [],
    );
  }
  assert.ok(fileCount > 0);
}
