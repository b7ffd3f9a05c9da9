import { createServer } from 'node:http';
import { buffer } from 'node:stream/consumers';
import { listenOnLoopback } from '../../dev/system/listenOnLoopback.ts';

/** Starts like an M4A file. */
export const TEST_RECORDING = Buffer.from('\0\0\0\x1cftypM4A samples');

/** A local HTTP server that records its requests and answers through `sendReply`. */
export async function startModelServer() {
  const httpServer = createServer(async (request, response) => {
    const { url, headers } = request;
    modelServer.requests.push({ url, headers, body: await buffer(request) });
    modelServer.sendReply(response);
  });
  const host = await listenOnLoopback(httpServer);
  const modelServer = {
    url: `http://${host}`,
    requests: [],
    sendReply: (_response) => undefined,
    [Symbol.asyncDispose]() {
      httpServer.closeAllConnections();
      return httpServer[Symbol.asyncDispose]();
    },
  };
  return modelServer;
}

export const createJsonReply = (json) => (response) =>
  response.end(JSON.stringify(json));

export const createChatReply = (content) =>
  createJsonReply({
    model: 'served-model',
    choices: [
      {
        message: {
          content:
            typeof content === 'string' ? content : JSON.stringify(content),
        },
      },
    ],
  });

/** [title, reply, ModelServerError code] */
export const FAILED_REPLIES = [
  ['no answer', () => undefined, 'timeout'],
  ['a stalled body', (response) => response.write('{"te'), 'timeout'],
  ['a closed connection', (response) => response.destroy(), 'unreachable'],
  [
    'an error status',
    (response) => response.writeHead(500).end('{"text":"x"}'),
    'status_500',
  ],
  [
    'a redirect',
    (response) => response.writeHead(307, { Location: '/moved' }).end(),
    'status_307',
  ],
  [
    '200 with an error',
    createJsonReply({ error: 'failed to read audio', text: '' }),
    'error_reply',
  ],
  [
    'HTML',
    (response) => response.end('<html>Sign in</html>'),
    'malformed_reply',
  ],
  ['null', createJsonReply(null), 'malformed_reply'],
  [
    'JSON of another shape',
    createJsonReply({ text: 7, choices: [] }),
    'malformed_reply',
  ],
  [
    'an endless body',
    (response) => response.write(' '.repeat(2e6)),
    'malformed_reply',
  ],
];
