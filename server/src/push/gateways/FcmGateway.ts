import { createPrivateKey } from 'node:crypto';
import {
  getAndroidChannelId,
  type AlertMessage,
} from '@sagitta/core/notifications/alertMessage.ts';
import { HOUR_MS } from '@sagitta/core/time/durations.ts';
import { SignJWT } from 'jose';
import { z } from 'zod';
import { secureUrlSchema } from '../../configSchema.ts';
import type { Clock } from '../../infrastructure/clock.ts';
import {
  PUSH_TIMEOUT_MS,
  PUSH_TTL_SECONDS,
  PushGatewayError,
  type PushOutcome,
} from '../PushSender.ts';
import { createTokenCache, type TokenCache } from './createTokenCache.ts';

const MESSAGING_SCOPE = 'https://www.googleapis.com/auth/firebase.messaging';

export const serviceAccountSchema = z.object({
  project_id: z.string(),
  client_email: z.string(),
  private_key: z.string().transform((pem) => createPrivateKey(pem)),
  token_uri: secureUrlSchema,
});
type ServiceAccount = z.infer<typeof serviceAccountSchema>;

const accessTokenSchema = z.object({ access_token: z.string() });
const errorSchema = z.object({
  error: z.object({
    details: z.array(z.object({ errorCode: z.string().optional() })),
  }),
});

/** Exchanges a signed assertion for an OAuth access token (RFC 7523). */
async function fetchAccessToken(
  account: ServiceAccount,
  now: Date,
): Promise<string> {
  const assertion = await new SignJWT({ scope: MESSAGING_SCOPE })
    .setProtectedHeader({ alg: 'RS256', typ: 'JWT' })
    .setIssuer(account.client_email)
    .setAudience(account.token_uri)
    .setIssuedAt(now)
    .setExpirationTime(new Date(now.getTime() + HOUR_MS))
    .sign(account.private_key);
  const response = await fetch(account.token_uri, {
    method: 'POST',
    body: new URLSearchParams({
      grant_type: 'urn:ietf:params:oauth:grant-type:jwt-bearer',
      assertion,
    }),
    signal: AbortSignal.timeout(PUSH_TIMEOUT_MS),
  });
  const responseText = await response.text();
  if (!response.ok) throw new PushGatewayError('token_uri', response.status);
  return accessTokenSchema.parse(JSON.parse(responseText)).access_token;
}

/** Firebase Cloud Messaging's HTTP v1 API, which is Android's push gateway. */
export class FcmGateway {
  readonly #sendUrl: URL;
  readonly #tokenCache: TokenCache;

  constructor(url: string, account: ServiceAccount, clock: Clock) {
    const path = `/v1/projects/${account.project_id}/messages:send`;
    this.#sendUrl = new URL(path, url);
    this.#tokenCache = createTokenCache(() =>
      fetchAccessToken(account, clock.now()),
    );
  }

  async sendPush(token: string, message: AlertMessage): Promise<PushOutcome> {
    // expo-notifications builds the notification from these keys.
    const data = {
      title: message.title,
      message: message.body,
      channelId: getAndroidChannelId(message),
      tag: message.target.notificationId,
      body: JSON.stringify(message.target),
    };
    // Doze defers a data message of normal priority.
    const android = { priority: 'HIGH', ttl: `${PUSH_TTL_SECONDS}s` };
    const response = await fetch(this.#sendUrl, {
      method: 'POST',
      headers: {
        Authorization: `Bearer ${await this.#tokenCache.getToken()}`,
        'Content-Type': 'application/json',
      },
      body: JSON.stringify({ message: { token, data, android } }),
      signal: AbortSignal.timeout(PUSH_TIMEOUT_MS),
    });
    const responseBody: unknown = await response.json().catch(() => null);
    if (response.ok) return 'sent';
    const errorCode = errorSchema
      .safeParse(responseBody)
      .data?.error.details.find((detail) => detail.errorCode)?.errorCode;
    if (errorCode === 'UNREGISTERED') return 'unregistered';
    if (response.status === 401) this.#tokenCache.clearToken();
    throw new PushGatewayError('FCM', response.status, errorCode);
  }
}
