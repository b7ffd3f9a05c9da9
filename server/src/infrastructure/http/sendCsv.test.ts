import { once } from 'node:events';
import express from 'express';
import { expect, test } from 'vitest';
import { sendCsv } from './sendCsv.ts';

async function fetchCsv(rows, language = 'en-GB') {
  const app = express().get('/', (_request, response) =>
    sendCsv(response, { fileName: 'a.csv', header: ['A', 'B'], rows }),
  );
  await using server = app.listen(0, '127.0.0.1');
  await once(server, 'listening');
  const response = await fetch(`http://127.0.0.1:${server.address().port}`, {
    headers: { 'Accept-Language': language },
  });
  // Response.text() would drop the BOM.
  return Buffer.from(await response.arrayBuffer()).toString();
}

test('writes a BOM and the header when there is no row', async () => {
  expect(await fetchCsv([])).toBe('\uFEFFA,B\r\n');
});

test.for([
  ['=1+1', "'=1+1"],
  ['+48512345678', "'+48512345678"],
  ['-2+3', "'-2+3"],
  ['@SUM(A1)', "'@SUM(A1)"],
  [' =1', "' =1"],
  ['\t=1', `"'\t=1"`],
  ['a;=1', '"a;=1"'],
  ['a\n"b"', '"a\n""b"""'],
  ['007', "'007"],
  ['12E4', "'12E4"],
  ['3/2026', "'3/2026"],
  ['104.20', "'104.20"],
  ['12-03-26', "'12-03-26"],
  ['1234567890123456', "'1234567890123456"],
  ['2026-03-01', '2026-03-01'],
  ['Żółć 李', 'Żółć 李'],
])('writes the text %j as %j', async ([text, expected]) => {
  expect(await fetchCsv([[text, null]])).toBe(`\uFEFFA,B\r\n${expected},\r\n`);
});

test.for([
  ['en-US,pl;q=0.5', 'A,B\r\n-143.00,-1.5'],
  ['pl-PL,en;q=0.5', 'A;B\r\n"-143,00";"-1,5"'],
  ['zh-Hans-CN', 'A,B\r\n-143.00,-1.5'],
  ['*', 'A,B\r\n-143.00,-1.5'],
])(
  'uses the separators of Accept-Language %s',
  async ([language, expected]) => {
    expect(await fetchCsv([[{ decimal: '-143.00' }, -1.5]], language)).toBe(
      `\uFEFF${expected}\r\n`,
    );
  },
);

test('aborts the response when reading the rows fails', async () => {
  function* generateRows() {
    yield ['a', 'b'];
    throw new Error('connection lost');
  }
  await expect(fetchCsv(generateRows())).rejects.toThrow();
});
