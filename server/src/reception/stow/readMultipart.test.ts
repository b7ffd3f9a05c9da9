import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { readMultipart } from './readMultipart.ts';

const PART_HEADERS = '\r\nContent-Type: application/dicom\r\n\r\n';

function buildBody(contents, boundary, epilogue = '') {
  const parts = contents.map(
    (content) => `--${boundary}${PART_HEADERS}${content}\r\n`,
  );
  return Buffer.from(`${parts.join('')}--${boundary}--${epilogue}`);
}

function* splitBytes(bytes, chunkSizes) {
  for (let offset = 0, index = 0; offset < bytes.length; index++) {
    yield bytes.subarray(
      offset,
      (offset += chunkSizes[index % chunkSizes.length]),
    );
  }
}

function readContents(chunks, boundary) {
  return Array.fromAsync(
    readMultipart(chunks, `multipart/related;boundary=${boundary}`),
    async (content) => Buffer.concat(await Array.fromAsync(content)).toString(),
  );
}

test('yields the same parts wherever the chunks end', async () => {
  const content = fc.string({
    unit: fc.constantFrom(
      '\r',
      '\n',
      '-',
      'x',
      '\r\n--',
      '\r\n--a',
      '-'.repeat(300),
    ),
  });
  await fc.assert(
    fc.asyncProperty(
      fc.array(content, { minLength: 1, maxLength: 4 }),
      fc.constantFrom('ab', '--ab', 'ab--', 'ab-'.repeat(24) + 'c'),
      fc.constantFrom('', '\r\n', '\r\nepilogue'),
      fc.array(
        fc.oneof(
          fc.integer({ min: 1, max: 4 }),
          fc.integer({ min: 1, max: 600 }),
        ),
        { minLength: 1 },
      ),
      async (contents, boundary, epilogue, chunkSizes) => {
        const chunks = splitBytes(
          buildBody(contents, boundary, epilogue),
          chunkSizes,
        );
        expect(await readContents(chunks, boundary)).toEqual(contents);
      },
    ),
    { numRuns: 1000 },
  );
});

test('refuses a body that ends anywhere before its close delimiter', async () => {
  const body = buildBody(['first', 'second'], 'ab');
  for (let byteCount = 0; byteCount < body.length; byteCount++) {
    await expect(
      readContents([body.subarray(0, byteCount)], 'ab'),
    ).rejects.toMatchObject({ code: 'malformed_request' });
  }
});

test('reads no further ahead than its caller', async () => {
  let chunkCount = 0;
  function* generateEndlessPart() {
    yield Buffer.from(`--ab${PART_HEADERS}`);
    for (; ; chunkCount++) yield Buffer.alloc(1024);
  }
  const parts = readMultipart(
    generateEndlessPart(),
    'multipart/related;boundary=ab',
  );
  const { value: content } = await parts.next();
  await content.next();
  expect(chunkCount).toBeLessThan(2);
});
