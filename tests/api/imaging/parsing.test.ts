import { setImmediate } from 'node:timers/promises';
import { DicomError } from '@sagitta/core/dicom/DicomError.ts';
import { readDicomHeader } from '@sagitta/core/dicom/readDicomHeader.ts';
import { buildOrderFields } from '@sagitta/core/uploads/prefill.ts';
import { ByteReader } from '@sagitta/server/imaging/dicom/ByteReader.ts';
import { scanDicomFile } from '@sagitta/server/imaging/dicom/scanDicomFile.ts';
import { peekFileMeta } from '@sagitta/server/imaging/dicom/scanHeader.ts';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { PIXEL_FIXTURES } from '../../../dev/dicom/pixelFixtures.ts';
import { TRANSFER_SYNTAX_UIDS } from '../../../dev/dicom/uids.ts';
import { buildImage } from '../uploads/testFiles.ts';

const files = await Array.fromAsync(
  PIXEL_FIXTURES.filter(({ name }) => name.endsWith('-multiFrame')),
  (fixture) =>
    fixture.buildFile({ ViewCodeSequence: [{ CodeMeaning: 'lateral' }] }),
);
const fileArbitrary = fc.nat(files.length - 1).map((index) => files[index]);

async function scanBytes(bytes, chunkLength = bytes.length) {
  async function* splitIntoChunks() {
    for (let offset = 0; offset < bytes.length; offset += chunkLength) {
      yield bytes.subarray(offset, offset + chunkLength);
    }
  }
  const reader = new ByteReader(splitIntoChunks());
  return scanDicomFile(
    reader,
    await peekFileMeta(reader),
    'id',
    () => undefined,
  );
}

const readHeader = (bytes) => readDicomHeader(bytes, bytes.length).header;

const replaceBytes = (file, search, replacement) =>
  Buffer.from(
    file.toString('latin1').replace(search, () => replacement),
    'latin1',
  );

test('gives one result wherever the chunks of a file end', () =>
  fc.assert(
    fc.asyncProperty(
      fileArbitrary,
      fc.integer({ min: 1, max: 3000 }),
      async (file, chunkLength) => {
        const result = await scanBytes(file, chunkLength);
        expect(result.image.frames[0].view).toBe('lateral');
        expect(result).toEqual(await scanBytes(file));
      },
    ),
  ));

test('refuses a file that is cut anywhere', () =>
  fc.assert(
    fc.asyncProperty(
      fileArbitrary,
      fc.oneof(fc.nat(1000), fc.nat()),
      async (file, offset) => {
        // The last byte of a deflated file may be padding.
        const length = 132 + (offset % (file.length - 133));
        await expect(scanBytes(file.subarray(0, length))).rejects.toMatchObject(
          { code: 'dicom_truncated' },
        );
      },
    ),
    { numRuns: 500 },
  ));

test('fails only with DicomError when bytes of the header are changed', () =>
  fc.assert(
    fc.asyncProperty(
      fileArbitrary,
      fc.array(fc.tuple(fc.integer({ min: 132, max: 1100 }), fc.nat(255)), {
        minLength: 1,
        maxLength: 4,
      }),
      async (file, changes) => {
        const bytes = Buffer.from(file);
        for (const [offset, value] of changes) bytes[offset] = value;
        expect(readDicomHeader(bytes, bytes.length).status).not.toBe(
          'incomplete',
        );
        await scanBytes(bytes).catch((error) =>
          expect(error).toBeInstanceOf(DicomError),
        );
      },
    ),
    { numRuns: 1000 },
  ));

test("reads from a file's first bytes what the server reads, or asks for more", () =>
  fc.assert(
    fc.asyncProperty(
      fileArbitrary,
      fc.integer({ min: 132, max: 1500 }),
      async (file, length) => {
        const { header } = await scanBytes(file);
        expect(readHeader(file)).toEqual(header);
        expect([
          { status: 'incomplete' },
          { status: 'parsed', header },
        ]).toContainEqual(
          readDicomHeader(file.subarray(0, length), file.length),
        );
      },
    ),
  ));

test.each([
  ['no TransferSyntaxUID', '\x02\0\x10\0UI', '\x02\0\x11\0UI'],
  [
    'the wrong VR encoding declared',
    '1.2.840.10008.1.2.1\0',
    '1.2.840.10008.1.2\0\0\0',
  ],
  ['no group length', /(?<=DICM).{12}/s, ''],
  ['decimal commas', '0.5\\0.5', '0,5\\0,5'],
])('reads a file with %s', async (_title, search, replacement) => {
  const file = buildImage({ PixelSpacing: [0.5, 0.5] });
  const changedFile = replaceBytes(file, search, replacement);
  expect(changedFile.equals(file)).toBe(false);
  expect((await scanBytes(changedFile)).image).toEqual(
    (await scanBytes(file)).image,
  );
});

test.each(['implicitLittleEndian', 'explicitLittleEndian'])(
  'reads a sequence of 1 MB in %s over several turns of the event loop',
  async (syntaxName) => {
    const items = [10, 20, 30].map((WindowCenter) => ({
      ReferencedImageSequence: Array(40).fill({
        ImageComments: 'x'.repeat(9000),
      }),
      FrameVOILUTSequence: [{ WindowCenter, WindowWidth: 400 }],
    }));
    const file = buildImage(
      { NumberOfFrames: 3, PerFrameFunctionalGroupsSequence: items },
      {
        pixelData: new Uint16Array(12),
        transferSyntaxUid: TRANSFER_SYNTAX_UIDS[syntaxName],
      },
    );
    let isDone = false;
    let turnCount = 0;
    const scan = scanBytes(file).finally(() => (isDone = true));
    for (; !isDone; turnCount++) await setImmediate();
    const { frames } = (await scan).image;
    expect(frames.map(({ windows }) => windows[0].center)).toEqual([
      10, 20, 30,
    ]);
    expect(turnCount).toBeGreaterThan(7);
    await expect(scanBytes(file.subarray(0, 600_000))).rejects.toMatchObject({
      code: 'dicom_truncated',
    });
  },
);

test.each([
  ['directly', ''],
  ['between long values', `\x09\0\x00\x10LT\0\x10${'x'.repeat(0x1000)}`],
])('refuses sequences that are nested without end, %s', async (_, filler) => {
  const nesting =
    `\x09\0\x01\x10SQ\0\0\xff\xff\xff\xff\xfe\xff\0\xe0\xff\xff\xff\xff${filler}`.repeat(
      1000,
    );
  const file = replaceBytes(buildImage(), '\x10\0\x10\0PN', nesting);
  await expect(scanBytes(file)).rejects.toMatchObject({
    code: 'dicom_invalid',
  });
});

test.each([
  ['ISO_IR 100', 'M\xfcller', 'Müller'],
  ['ISO-IR 100', 'M\xfcller', 'Müller'],
  ['ISO_IR 101', 'Wa\xb3\xeasa', 'Wałęsa'],
  ['ISO_IR 148', 'I\xfe\xfdk', 'Işık'],
  ['ISO_IR 203', 'B\xbduf', 'Bœuf'],
  ['ISO_IR 166', '\xca\xc1', 'สม'],
  ['ISO_IR 192', '\xe7\x8e\x8b', '王'],
  ['GBK', '\xcd\xf5', '王'],
  ['\\ISO 2022 IR 87', 'A=\x1b$B;3ED\x1b(B', 'A=山田'],
  ['\\ISO 2022 IR 58', 'A=\x1b$)A\xcd\xf5', 'A=王'],
  ['ISO 2022 IR 87', 'A=\x1b$B;3ED\x1b(B', 'A=山田'],
  ['\\ISO 2022 IR 149', 'A=\xc8\xab', 'A=홍'],
  ['ISO_IR 149', '\xc8\xab', '홍'],
  ['\\ISO 2022 IR 101', 'Wa\xb3\xeasa', 'Wałęsa'],
  ['UNKNOWN', 'M\xfcller', 'M\ufffdller'],
])('decodes a name in %s', (term, encodedName, expected) => {
  const encodeElement = (prefix, value) => `${prefix}\x20\0${value.padEnd(32)}`;
  const file = replaceBytes(
    buildImage({ PatientName: 'NAME' }),
    '\x10\0\x10\0PN\x04\0NAME',
    encodeElement('\x08\0\x05\0CS', term) +
      encodeElement('\x10\0\x10\0PN', encodedName),
  );
  expect(readHeader(file).patient.name).toBe(expected);
});

test('prefills an order from the files of a study', async () => {
  const headers = [
    { Modality: 'SR', AccessionNumber: 'A7' },
    {
      Modality: 'CT',
      BodyPartExamined: 'CHEST',
      ReferringPhysicianName: 'Osei^Kofi',
    },
    {
      Modality: 'PT',
      RequestedProcedurePriority: 'STAT',
      AdditionalPatientHistory: 'Cough',
    },
  ].map((attributes) => readHeader(buildImage(attributes)));
  expect(buildOrderFields(headers)).toEqual({
    modality: 'PT',
    bodyPart: 'Chest',
    history: 'Cough',
    priority: 'stat',
    accessionNumber: 'A7',
    referrerName: 'Kofi Osei',
  });
});
