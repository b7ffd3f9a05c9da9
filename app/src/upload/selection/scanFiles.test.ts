import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { beforeEach, describe, expect, test, vi } from 'vitest';
import { buildTestStudy } from '../../../../dev/dicom/buildTestStudy.ts';
import {
  buildZip,
  encodeDeflate64,
} from '../../../../tests/support/archives.ts';
import { createMemoryFile } from '../files/SourceFile.ts';
import { exceedsCaseLimits, groupStudies } from './groupStudies.ts';
import { scanFiles } from './scanFiles.ts';

const TEXT_FILE = {
  name: 'README.TXT',
  bytes: Buffer.from('Insert the disc.'),
};

// React Native has it, and Node doesn't.
beforeEach(() => {
  vi.stubGlobal('requestIdleCallback', setImmediate);
});

const scanBytes = (files) =>
  scanFiles(files.map(({ name, bytes }) => createMemoryFile(name, bytes)));
const scanZip = async (files, options?) =>
  scanBytes([{ name: 'a.zip', bytes: await buildZip(files, options) }]);
const listOutcomes = (files) =>
  files.map(({ name, reason }) => [name, reason ?? 'dicom']);
const buildSlice = (name, { series, ...options } = {}) => ({
  name,
  bytes: buildTestStudy({ ...options, series: [{ sliceCount: 1, ...series }] })
    .files[0].bytes,
});

async function readWholeFile(file) {
  const chunks = [];
  await file.readChunks(async (chunk) => void chunks.push(chunk));
  return Buffer.concat(chunks);
}

test('uses a zip library without an import() that would fail the Hermes compiler', async () => {
  const libraryPath = createRequire(import.meta.url).resolve(
    '@zip.js/zip.js/index-native.js',
  );
  expect(
    (await readFile(libraryPath, 'utf8')).match(/\bimport\(.*/g),
  ).toBeNull();
});

describe('scanFiles', () => {
  test('decides by content, and one bad file harms no other', async () => {
    const { bytes } = buildSlice('');
    const files = await scanFiles([
      createMemoryFile(
        'image.zip',
        Buffer.concat([Buffer.from('PK\x03\x04'), bytes.subarray(4)]),
      ),
      createMemoryFile('text.dcm', TEXT_FILE.bytes),
      createMemoryFile('empty', Buffer.alloc(0)),
      createMemoryFile('truncated', bytes.subarray(0, 400)),
      {
        name: 'scratched',
        byteCount: 9000,
        readRange: () => Promise.reject(new Error('EIO')),
      },
      {
        ...createMemoryFile('shrunk', bytes.subarray(0, 400)),
        byteCount: bytes.length,
      },
    ]);
    expect(listOutcomes(files)).toEqual([
      ['image.zip', 'dicom'],
      ['text.dcm', 'not_dicom'],
      ['empty', 'not_dicom'],
      ['truncated', 'dicom_truncated'],
      ['scratched', 'unreadable'],
      ['shrunk', 'unreadable'],
    ]);
  });

  test.each([
    ['deflated', {}, (file) => file],
    ['stored', { level: 0 }, (file) => file],
    ['zip64', { zip64: true }, (file) => file],
    ['Deflate64', {}, encodeDeflate64],
  ])(
    'restores the bytes of a %s entry',
    async (_title, options, encodeEntry) => {
      const slice = buildSlice('DICOM\\SE1\\IM1', {
        series: { getPixelValue: (x, y) => (y < 8 ? x : 0) },
      });
      const [file] = await scanZip([encodeEntry(slice)], options);
      expect(file.name).toBe('a.zip/DICOM/SE1/IM1');
      expect((await readWholeFile(file)).equals(slice.bytes)).toBe(true);
    },
  );

  test('reads a long header, but not the pixel data, of a zipped file', async () => {
    const slice = buildSlice('IM1', {
      series: {
        rows: 2048,
        columns: 1024,
        attributes: { ICCProfile: new Uint8Array(100_000) },
      },
    });
    const archive = createMemoryFile(
      'a.zip',
      await buildZip([slice], { level: 0 }),
    );
    let readByteCount = 0;
    const readRange = (offset, length) => {
      readByteCount += length;
      return archive.readRange(offset, length);
    };
    expect(listOutcomes(await scanFiles([{ ...archive, readRange }]))).toEqual([
      ['a.zip/IM1', 'dicom'],
    ]);
    expect(readByteCount).toBeLessThan(slice.bytes.length / 3);
  });

  test('fails to read an entry whose checksum is wrong', async () => {
    const bytes = await buildZip(
      [buildSlice('IM1', { series: { rows: 512, columns: 512 } })],
      { level: 0 },
    );
    bytes[400_000] ^= 1;
    const [file] = await scanBytes([{ name: 'a.zip', bytes }]);
    await expect(readWholeFile(file)).rejects.toThrow(/signature/);
  });

  test('refuses an encrypted, a truncated and an oversized archive by name', async () => {
    const slice = buildSlice('IM1');
    const options = {
      passThrough: true,
      compressionMethod: 8,
      uncompressedSize: 17 * 1024 ** 3,
      signature: 0,
    };
    const files = await scanBytes([
      { name: 'aes', bytes: await buildZip([slice], { password: 'secret' }) },
      {
        name: 'zipcrypto',
        bytes: await buildZip([slice], { password: 'secret', zipCrypto: true }),
      },
      { name: 'truncated', bytes: (await buildZip([slice])).subarray(0, 500) },
      { name: 'oversized', bytes: await buildZip([{ ...slice, options }]) },
    ]);
    expect(listOutcomes(files)).toEqual([
      ['aes', 'archive_encrypted'],
      ['zipcrypto', 'archive_encrypted'],
      ['truncated', 'archive_damaged'],
      ['oversized', 'archive_too_large'],
    ]);
  });

  test('opens one level of nested archives, and lists one without DICOM as a single file', async () => {
    const innermost = {
      name: 'c.zip',
      bytes: await buildZip([buildSlice('IM2')]),
    };
    const files = await scanZip([
      { name: 'b.zip', bytes: await buildZip([buildSlice('IM1'), innermost]) },
      { name: 'viewer.jar', bytes: await buildZip([TEXT_FILE]) },
    ]);
    expect(listOutcomes(files)).toEqual([
      ['a.zip/b.zip/IM1', 'dicom'],
      ['a.zip/b.zip/c.zip', 'archive_nested'],
      ['a.zip/viewer.jar', 'not_dicom'],
    ]);
  });

  test("skips a viewer's JAR that holds other JARs", async () => {
    const manifest = {
      name: 'META-INF/MANIFEST.MF',
      bytes: Buffer.from('Manifest-Version: 1.0'),
    };
    const bundle = await buildZip([
      manifest,
      { name: 'lib.jar', bytes: await buildZip([manifest]) },
    ]);
    expect(
      listOutcomes(
        await scanZip([
          buildSlice('IM1'),
          { name: 'viewer.jar', bytes: bundle },
        ]),
      ),
    ).toEqual([
      ['a.zip/IM1', 'dicom'],
      ['a.zip/viewer.jar', 'not_dicom'],
    ]);
  });
});

describe('groupStudies', () => {
  const listNames = (files) => files.map(({ name }) => name);

  test('separates studies and patients, but not spellings or missing values', async () => {
    const studyInstanceUid = '1.2.3';
    const { studies } = groupStudies(
      await scanBytes([
        buildSlice('no birth date', {
          studyInstanceUid,
          patient: { birthDate: '' },
        }),
        buildSlice('capitals', {
          studyInstanceUid,
          patient: { lastName: 'LINDQVÍST' },
        }),
        buildSlice('other patient', {
          studyInstanceUid,
          patient: { birthDate: '1990-01-01' },
        }),
        buildSlice('other study'),
      ]),
    );
    expect(studies.map(({ files }) => listNames(files))).toEqual([
      ['no birth date', 'capitals'],
      ['other patient'],
      ['other study'],
    ]);
    expect(studies[0].patient.birthDate).toBe('1961-04-23');
  });

  test('gives an excluded file to the nearest study, and marks one that may belong to either', async () => {
    const bytes = buildSlice('').bytes.subarray(0, 400);
    const { studies } = groupStudies(
      await scanBytes([
        buildSlice('a/1/IM1'),
        buildSlice('b/1/IM1'),
        { name: 'b/2/IM1', bytes },
        { name: 'IM1', bytes },
        TEXT_FILE,
      ]),
    );
    expect(studies.map(({ excludedFiles }) => excludedFiles)).toMatchObject([
      [{ name: 'IM1', isAmbiguous: true }],
      [
        { name: 'b/2/IM1', isAmbiguous: false },
        { name: 'IM1', isAmbiguous: true },
      ],
    ]);
  });

  test('keeps a file ambiguous after one of its studies has been started', async () => {
    const bytes = buildSlice('').bytes.subarray(0, 400);
    const files = await scanBytes([
      buildSlice('IM1'),
      buildSlice('IM2'),
      { name: 'Novak.dcm', bytes },
      TEXT_FILE,
    ]);
    expect(groupStudies(files, new Set([files[0]])).studies).toMatchObject([
      {
        files: [{ name: 'IM2' }],
        excludedFiles: [{ name: 'Novak.dcm', isAmbiguous: true }],
      },
    ]);
  });

  test('counts a file that was picked twice once towards 2 GB', async () => {
    const [first, second] = await scanBytes(buildTestStudy().files);
    const largeFile = { ...first, byteCount: 2 * 1024 ** 3 };
    expect(
      exceedsCaseLimits(groupStudies([largeFile, largeFile]).studies[0]),
    ).toBe(false);
    expect(
      exceedsCaseLimits(groupStudies([largeFile, second]).studies[0]),
    ).toBe(true);
  });
});
