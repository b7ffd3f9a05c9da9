import { HttpImageAnalyzer } from '@sagitta/server/insights/HttpImageAnalyzer.ts';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import {
  createChatReply,
  FAILED_REPLIES,
  startModelServer,
} from '../../support/modelServer.ts';

const WIDE_IMAGE = {
  modality: 'DX',
  hasHounsfieldUnits: false,
  renderPng: () =>
    sharp({
      create: { width: 100, height: 50, channels: 3, background: 'white' },
    })
      .png()
      .toBuffer(),
};
const FINDING = {
  image: 1,
  text: 'Nodule.',
  box_2d: [500, 100, 1000, 400],
  confidence: 0.8,
};

const analyzeImage = (settings) =>
  new HttpImageAnalyzer(settings).analyzeImages(
    [WIDE_IMAGE],
    'en',
    new AbortController().signal,
  );

test('pads the image to a square, and maps the box back onto the frame', async () => {
  await using modelServer = await startModelServer();
  modelServer.sendReply = createChatReply({
    findings: [{ ...FINDING, text: ' Small\0\nnodule. ' }],
  });
  expect(
    await analyzeImage({ url: modelServer.url, model: 'medgemma' }),
  ).toEqual({
    model: 'medgemma',
    findings: [
      {
        imageIndex: 0,
        text: 'Small nodule.',
        box: [0.1, 0.5, expect.closeTo(0.3), 0.5],
        confidence: 0.8,
      },
    ],
  });

  const [{ url, headers, body }] = modelServer.requests;
  expect([url, headers['content-type']]).toEqual([
    '/v1/chat/completions',
    'application/json',
  ]);
  const { model, messages, response_format } = JSON.parse(body);
  const [, { image_url }, prompt] = messages[0].content;
  expect(model).toBe('medgemma');
  expect(prompt.text).toContain(
    JSON.stringify(response_format.json_schema.schema),
  );
  const pixels = await sharp(Buffer.from(image_url.url.split(',')[1], 'base64'))
    .extractChannel(0)
    .raw()
    .toBuffer();
  expect([24, 25, 74, 75, 99].map((row) => pixels[row * 100])).toEqual([
    0, 255, 255, 0, 0,
  ]);
});

test('accepts JSON in a Markdown fence', async () => {
  await using modelServer = await startModelServer();
  modelServer.sendReply = createChatReply('```json\n{"findings": []}\n```\n');
  expect(await analyzeImage(modelServer)).toEqual({
    model: 'served-model',
    findings: [],
  });
});

test.each([
  ...FAILED_REPLIES,
  ...Object.entries({
    prose: 'The study is normal.',
    'truncated JSON': '{"findings": [{"image": 1',
    'an image that was not sent': { findings: [{ ...FINDING, image: 2 }] },
    'a box out of range': {
      findings: [{ ...FINDING, box_2d: [0, 0, 10, 1200] }],
    },
    'a confidence in percent': { findings: [{ ...FINDING, confidence: 80 }] },
  }).map(([title, content]) => [
    title,
    createChatReply(content),
    'malformed_reply',
  ]),
])('rejects %s', async (_title, sendReply, code) => {
  await using modelServer = await startModelServer();
  modelServer.sendReply = sendReply;
  const timeoutMs = code === 'timeout' ? 100 : 20_000;
  await expect(
    analyzeImage({ url: modelServer.url, timeoutMs }),
  ).rejects.toMatchObject({ code });
});
