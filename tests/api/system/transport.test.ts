import { once } from 'node:events';
import { writeFile } from 'node:fs/promises';
import tls from 'node:tls';
import { TlsTransport } from '@sagitta/server/infrastructure/http/TlsTransport.ts';
import { createLogger } from '@sagitta/server/infrastructure/logger.ts';
import { SmtpMailer } from '@sagitta/server/infrastructure/mail/SmtpMailer.ts';
import { isAllowedOrigin } from '@sagitta/server/infrastructure/realtime/isAllowedOrigin.ts';
import { generate } from 'selfsigned';
import { SMTPServer } from 'smtp-server';
import { onTestFinished, vi } from 'vitest';
import { isLoopbackHost } from '@sagitta/server/infrastructure/isLoopbackHost.ts';
import { parseDevConfig } from '../../../dev/config.ts';
import { createTestUser } from '../../../dev/fixtures/users.ts';
import { writeTestCertificate } from '../../../dev/production/certificate.ts';
import { startTestServer } from '../../../dev/startTestServer.ts';
import { createTemporaryDirectory } from '../../../dev/system/createTemporaryDirectory.ts';
import { listenOnLoopback } from '../../../dev/system/listenOnLoopback.ts';
import { expect, test } from '../../support/apiTest.ts';
import { connectSocket } from '../../support/sockets.ts';

vi.mock('@sagitta/server/infrastructure/isLoopbackHost.ts', { spy: true });

function createTransport(settings, logger = createLogger('silent')) {
  return new TlsTransport(parseDevConfig(settings), logger);
}

function generateUntrustedCertificate() {
  return generate([{ name: 'commonName', value: 'renewed' }], {
    keyType: 'ec',
    algorithm: 'sha256',
    extensions: [
      { name: 'subjectAltName', altNames: [{ type: 7, ip: '127.0.0.1' }] },
    ],
  });
}

test('serves only the probes to a request that the proxy did not receive over HTTPS', async () => {
  const settings = { TRUSTED_PROXIES: 'loopback' };
  await using server = await startTestServer({
    settings,
    adapters: { transport: createTransport(settings) },
  });
  const { api } = await createTestUser(server);
  const secureHeaders = { 'X-Forwarded-Proto': 'https' };
  for (const headers of [
    {},
    { 'X-Forwarded-Proto': 'http' },
    { 'X-Forwarded-Proto': 'http, https' },
  ]) {
    for (const urlPath of ['/me', '/app/', '/s/', '/openapi.json']) {
      const response = await fetch(server.url + urlPath, { headers });
      expect([response.status, (await response.json()).error.code]).toEqual([
        403,
        'https_required',
      ]);
    }
    await expect(connectSocket(api, headers)).rejects.toThrow(
      'websocket error',
    );
  }
  for (const urlPath of ['/health', '/health/live', '/health/ready']) {
    expect((await fetch(server.url + urlPath)).status).toBe(200);
  }
  const headers = { ...secureHeaders, Authorization: `Bearer ${api.token}` };
  expect((await fetch(`${server.url}/me`, { headers })).status).toBe(200);
  await connectSocket(api, secureHeaders);
});

test.for([
  ['10.0.1.7', true],
  ['::ffff:10.0.1.7', true],
  ['10.0.2.7', false],
  [undefined, false],
])('believes X-Forwarded-Proto from %s: %s', ([remoteAddress, isSecure]) => {
  const transport = createTransport({ TRUSTED_PROXIES: '10.0.1.0/24' });
  const request = {
    socket: { remoteAddress },
    headers: { 'x-forwarded-proto': 'https' },
  };
  expect(transport.isSecureRequest(request)).toBe(isSecure);
});

test('keeps its certificate through half a renewal, then serves the new one', async () => {
  await using directory = await createTemporaryDirectory('transport');
  const { certificateFile, keyFile } = await writeTestCertificate(
    directory.path,
  );
  const logLines = [];
  const transport = createTransport(
    {
      TLS_CERTIFICATE_FILE: certificateFile,
      TLS_KEY_FILE: keyFile,
      PUBLIC_URL: 'https://127.0.0.1',
    },
    createLogger('info', { write: (line) => logLines.push(line) }),
  );
  await using server = transport.createHttpServer({}, (_, response) =>
    response.end(),
  );
  await listenOnLoopback(server);
  async function getServedName(options) {
    const socket = tls.connect({
      host: '127.0.0.1',
      port: server.address().port,
      ...options,
    });
    await once(socket, 'secureConnect');
    const { subject } = socket.getPeerCertificate();
    socket.destroy();
    return subject.CN;
  }
  expect(await getServedName()).toBe('localhost');

  const renewed = await generateUntrustedCertificate();
  await writeFile(certificateFile, renewed.cert);
  await expect
    .poll(() => logLines.join())
    .toContain('TLS_KEY_FILE: not the key');
  expect(await getServedName()).toBe('localhost');
  await writeFile(keyFile, renewed.private);
  await expect.poll(() => getServedName({ ca: renewed.cert })).toBe('renewed');
});

test.for([
  [undefined, 'sagitta.test', true],
  ['https://sagitta.test', 'internal:3000', true],
  // React Native repeats the port of the socket's URL.
  ['https://sagitta.test:443', 'sagitta.test', true],
  ['https://alias.test:8443', 'alias.test:8443', true],
  ['http://sagitta.test', 'sagitta.test', false],
  ['https://sagitta.test.other.test', 'sagitta.test', false],
  ['null', 'sagitta.test', false],
])('allows the origin %s on the host %s: %s', ([origin, host, isAllowed]) => {
  expect(
    isAllowedOrigin({ headers: { origin, host } }, 'https://sagitta.test'),
  ).toBe(isAllowed);
});

test("refuses a socket from another site's page", async ({ server }) => {
  const { api } = await createTestUser(server);
  await expect(
    connectSocket(api, { Origin: 'https://other.test' }),
  ).rejects.toThrow('websocket error');
  await connectSocket(api, { Origin: server.url });
});

test.for(['/health', '/me', '/s/unknown', '/missing'])(
  'sends the security headers for %s',
  async (urlPath, { server }) => {
    const { headers } = await fetch(server.url + urlPath);
    expect(headers.get('Strict-Transport-Security')).toContain(
      'max-age=31536000',
    );
    expect(headers.get('Permissions-Policy')).toContain('geolocation=()');
    expect(headers.get('Cache-Control')).toBe('no-store');
    const policy = headers.get('Content-Security-Policy');
    expect(policy.split(';')).toEqual(
      expect.arrayContaining([
        "default-src 'self'",
        "base-uri 'none'",
        "form-action 'self'",
        "frame-ancestors 'self'",
        "object-src 'none'",
      ]),
    );
    expect(policy).not.toMatch(/script-src[^;]*'unsafe-|https?:|\*/);
  },
);

test.for([
  ['no STARTTLS', ['AUTH', 'STARTTLS'], /STARTTLS/],
  ['an untrusted certificate', ['AUTH'], /self-signed/],
])(
  'sends mail to an SMTP server with %s only on loopback',
  async ([, disabledCommands, message]) => {
    const { cert, private: key } = await generateUntrustedCertificate();
    let messageCount = 0;
    const smtpServer = new SMTPServer({
      cert,
      key,
      disabledCommands,
      disableReverseLookup: true,
      closeTimeout: 100,
      onData(stream, _session, callback) {
        messageCount++;
        stream.resume().on('end', callback);
      },
    }).on('error', () => undefined);
    const host = await listenOnLoopback(smtpServer);
    onTestFinished(() => new Promise((resolve) => smtpServer.close(resolve)));
    const sendMail = () =>
      new SmtpMailer(`smtp://${host}`, 'a@sagitta.test').sendMail({
        to: 'b@sagitta.test',
        subject: 'Test',
        text: 'Test',
      });

    vi.mocked(isLoopbackHost).mockReturnValueOnce(false);
    await expect(sendMail()).rejects.toThrow(message);
    await sendMail();
    expect(messageCount).toBe(1);
  },
);
