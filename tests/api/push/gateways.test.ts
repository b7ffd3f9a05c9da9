// The real senders, against local servers that record each request.
import {
  createDecipheriv,
  createECDH,
  generateKeyPairSync,
  hkdfSync,
  randomBytes,
  randomUUID,
} from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import http from 'node:http';
import http2 from 'node:http2';
import path from 'node:path';
import { buffer } from 'node:stream/consumers';
import { buildAlertMessage } from '@sagitta/core/notifications/alertMessage.ts';
import { systemClock } from '@sagitta/server/infrastructure/clock.ts';
import { createPushSender } from '@sagitta/server/push/createPushSender.ts';
import { jwtVerify } from 'jose';
import { expect, onTestFinished, test } from 'vitest';
import { parseDevConfig } from '../../../dev/config.ts';
import { generateVAPIDKeys } from 'web-push';
import { createTemporaryDirectory } from '../../../dev/system/createTemporaryDirectory.ts';
import { listenOnLoopback } from '../../../dev/system/listenOnLoopback.ts';

const target = {
  tenantId: randomUUID(),
  caseId: randomUUID(),
  notificationId: randomUUID(),
  kind: 'urgent',
};
const message = buildAlertMessage({ ...target, priority: 'stat' }, 'en');

/** Answers with the queued `[status, body, headers]`, then with 200. Status 0 closes the connection. */
async function startGateway(protocol) {
  const requests = [];
  const responses = [];
  const server = protocol.createServer(async (request, response) => {
    const { url, headers } = request;
    requests.push({ url, headers, body: await buffer(request) });
    const [status, body = {}, responseHeaders] = responses.shift() ?? [200];
    if (status === 0) request.stream.session.destroy();
    else response.writeHead(status, responseHeaders).end(JSON.stringify(body));
  });
  const host = await listenOnLoopback(server);
  onTestFinished(() => void server.close());
  return {
    url: `http://${host}`,
    requests,
    responses,
  };
}

async function writeKeyFile(content) {
  const directory = await createTemporaryDirectory('push');
  onTestFinished(() => directory.remove());
  const filePath = path.join(directory.path, 'key');
  await writeFile(filePath, content);
  return filePath;
}

function createSender(settings) {
  const sender = createPushSender(parseDevConfig(settings), systemClock);
  onTestFinished(() => sender[Symbol.dispose]());
  return sender;
}

const exportPem = (privateKey) =>
  privateKey.export({ type: 'pkcs8', format: 'pem' });

/** RFC 8291 section 3.4 and RFC 8188 section 2, for a single record. */
function decryptWebPush(body, receiver, authSecret) {
  const salt = body.subarray(0, 16);
  const senderKey = body.subarray(21, 86);
  const keyInfo = Buffer.concat([
    Buffer.from('WebPush: info\0'),
    receiver.getPublicKey(),
    senderKey,
  ]);
  const keyMaterial = hkdfSync(
    'sha256',
    receiver.computeSecret(senderKey),
    authSecret,
    keyInfo,
    32,
  );
  const deriveBytes = (name, length) =>
    Buffer.from(
      hkdfSync(
        'sha256',
        keyMaterial,
        salt,
        `Content-Encoding: ${name}\0`,
        length,
      ),
    );
  const decipher = createDecipheriv(
    'aes-128-gcm',
    deriveBytes('aes128gcm', 16),
    deriveBytes('nonce', 12),
  ).setAuthTag(body.subarray(-16));
  const record = Buffer.concat([
    decipher.update(body.subarray(86, -16)),
    decipher.final(),
  ]);
  return JSON.parse(record.subarray(0, record.lastIndexOf(2)));
}

test('is off without keys, and names an incomplete or unusable setting', async () => {
  expect(createSender({}).settings).toEqual({
    platforms: [],
    vapidPublicKey: null,
  });
  const { url } = await startGateway(http);
  expect(() => createSender({ FCM_URL: url })).toThrow('FCM_KEY_FILE: not set');
  const keyFile = await writeKeyFile('{}');
  expect(() => createSender({ FCM_URL: url, FCM_KEY_FILE: keyFile })).toThrow(
    'FCM_KEY_FILE: the key is unreadable or malformed',
  );
});

test('sends to APNs over HTTP/2 with one ES256 token', async () => {
  const { url, requests, responses } = await startGateway(http2);
  const { privateKey, publicKey } = generateKeyPairSync('ec', {
    namedCurve: 'P-256',
  });
  const sender = createSender({
    APNS_URL: url,
    APNS_KEY_FILE: await writeKeyFile(exportPem(privateKey)),
    APNS_KEY_ID: 'KEY1234567',
    APNS_TEAM_ID: 'TEAM123456',
    APNS_BUNDLE_ID: 'app.sagitta',
  });
  const sendPush = () =>
    sender.sendPush({ platform: 'ios', token: 'abc123' }, message);

  expect(sender.settings.platforms).toEqual(['ios']);
  expect(await sendPush()).toBe('sent');
  const [{ headers, body }] = requests;
  expect(headers).toMatchObject({
    ':method': 'POST',
    ':path': '/3/device/abc123',
    'apns-topic': 'app.sagitta',
    'apns-push-type': 'alert',
    'apns-collapse-id': target.notificationId,
  });
  expect(
    await jwtVerify(headers.authorization.replace('bearer ', ''), publicKey, {
      maxTokenAge: '1h',
    }),
  ).toMatchObject({
    protectedHeader: { alg: 'ES256', kid: 'KEY1234567' },
    payload: { iss: 'TEAM123456' },
  });
  expect(JSON.parse(body)).toEqual({
    aps: {
      alert: {
        title: 'STAT case waiting',
        body: 'Open Sagitta to see the STAT case.',
      },
      sound: 'alarm.wav',
      'interruption-level': 'time-sensitive',
    },
    body: target,
  });

  responses.push(
    [410, { reason: 'Unregistered' }],
    [400, { reason: 'BadDeviceToken' }],
    [403, { reason: 'InvalidProviderToken' }],
    [0],
  );
  expect(await sendPush()).toBe('unregistered');
  expect(await sendPush()).toBe('unregistered');
  await expect(sendPush()).rejects.toThrow('403 InvalidProviderToken');
  await expect(sendPush()).rejects.toThrow();
  expect(await sendPush()).toBe('sent');
  expect(requests.at(-1).headers.authorization).toBe(headers.authorization);
});

test('sends to FCM with an access token, which it renews after a 401', async () => {
  const { url, requests, responses } = await startGateway(http);
  const { privateKey, publicKey } = generateKeyPairSync('rsa', {
    modulusLength: 2048,
  });
  const account = {
    project_id: 'sagitta-test',
    client_email: 'push@sagitta.test',
    private_key: exportPem(privateKey),
    token_uri: `${url}/token`,
  };
  const sender = createSender({
    FCM_URL: url,
    FCM_KEY_FILE: await writeKeyFile(JSON.stringify(account)),
  });
  const sendPush = () =>
    sender.sendPush({ platform: 'android', token: 'a:b' }, message);

  responses.push([200, { access_token: 'first' }]);
  expect(await Promise.all([sendPush(), sendPush()])).toEqual(['sent', 'sent']);
  expect(requests).toHaveLength(3);
  const form = new URLSearchParams(requests[0].body.toString());
  expect(form.get('grant_type')).toBe(
    'urn:ietf:params:oauth:grant-type:jwt-bearer',
  );
  expect(
    (await jwtVerify(form.get('assertion'), publicKey)).payload,
  ).toMatchObject({
    iss: account.client_email,
    aud: account.token_uri,
    scope: 'https://www.googleapis.com/auth/firebase.messaging',
  });
  expect(requests[1]).toMatchObject({
    url: '/v1/projects/sagitta-test/messages:send',
    headers: { authorization: 'Bearer first' },
  });
  const sentMessage = JSON.parse(requests[1].body).message;
  expect(sentMessage).toMatchObject({
    token: 'a:b',
    android: { priority: 'HIGH' },
    data: {
      title: 'STAT case waiting',
      message: 'Open Sagitta to see the STAT case.',
      channelId: 'alarms',
    },
  });
  expect(JSON.parse(sentMessage.data.body)).toEqual(target);

  responses.push(
    [404, { error: { details: [{ errorCode: 'UNREGISTERED' }] } }],
    [404],
    [401],
    [200, { access_token: 'second' }],
  );
  expect(await sendPush()).toBe('unregistered');
  await expect(sendPush()).rejects.toThrow('FCM answered 404');
  await expect(sendPush()).rejects.toThrow('FCM answered 401');
  expect(await sendPush()).toBe('sent');
  expect(requests.at(-1).headers.authorization).toBe('Bearer second');
});

test('encrypts and signs a Web Push message, and follows no redirect', async () => {
  const { url, requests, responses } = await startGateway(http);
  const { privateKey, publicKey } = generateVAPIDKeys();
  const sender = createSender({
    VAPID_PRIVATE_KEY: privateKey,
    VAPID_SUBJECT: 'mailto:operations@sagitta.test',
  });
  const receiver = createECDH('prime256v1');
  const authSecret = randomBytes(16);
  const keys = {
    p256dh: receiver.generateKeys('base64url'),
    auth: authSecret.toString('base64url'),
  };
  const sendPush = () =>
    sender.sendPush(
      { platform: 'web', endpoint: `${url}/push/1`, keys },
      message,
    );

  expect(sender.settings).toEqual({
    platforms: ['web'],
    vapidPublicKey: publicKey,
  });
  responses.push([201], [410], [429], [307, {}, { Location: `${url}/moved` }]);
  expect(await sendPush()).toBe('sent');
  const [{ headers, body }] = requests;
  expect(headers).toMatchObject({
    'content-encoding': 'aes128gcm',
    urgency: 'high',
    ttl: '14400',
  });
  expect(decryptWebPush(body, receiver, authSecret)).toEqual(message);
  const verificationKey = await crypto.subtle.importKey(
    'raw',
    Buffer.from(publicKey, 'base64url'),
    { name: 'ECDSA', namedCurve: 'P-256' },
    false,
    ['verify'],
  );
  const { payload } = await jwtVerify(
    /t=([^,]+)/.exec(headers.authorization)[1],
    verificationKey,
  );
  expect(payload).toMatchObject({
    aud: url,
    sub: 'mailto:operations@sagitta.test',
  });

  expect(await sendPush()).toBe('unregistered');
  await expect(sendPush()).rejects.toThrow('429');
  await expect(sendPush()).rejects.toThrow('307');
  expect(requests).toHaveLength(4);
});
