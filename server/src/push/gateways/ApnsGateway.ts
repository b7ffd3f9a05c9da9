import type { KeyObject } from 'node:crypto';
import { once } from 'node:events';
import { connect, type ClientHttp2Session } from 'node:http2';
import { text } from 'node:stream/consumers';
import {
  ALARM_SOUND_FILE,
  type AlertMessage,
} from '@sagitta/core/notifications/alertMessage.ts';
import { SignJWT } from 'jose';
import type { Clock } from '../../infrastructure/clock.ts';
import {
  PUSH_TIMEOUT_MS,
  PUSH_TTL_SECONDS,
  PushGatewayError,
  type PushOutcome,
} from '../PushSender.ts';
import { createTokenCache, type TokenCache } from './createTokenCache.ts';

/** A firewall may drop an idle connection without telling either end. */
const IDLE_TIMEOUT_MS = 120_000;

interface ApnsSettings {
  url: string;
  privateKey: KeyObject;
  keyId: string;
  teamId: string;
  bundleId: string;
}

/** Apple Push Notification service, over one HTTP/2 connection with a provider token. */
export class ApnsGateway implements Disposable {
  readonly #settings: ApnsSettings;
  readonly #clock: Clock;
  readonly #tokenCache: TokenCache;
  #session: ClientHttp2Session | undefined;

  constructor(settings: ApnsSettings, clock: Clock) {
    this.#settings = settings;
    this.#clock = clock;
    this.#tokenCache = createTokenCache(() =>
      new SignJWT()
        .setProtectedHeader({ alg: 'ES256', kid: settings.keyId })
        .setIssuer(settings.teamId)
        .setIssuedAt(clock.now())
        .sign(settings.privateKey),
    );
  }

  async sendPush(token: string, message: AlertMessage): Promise<PushOutcome> {
    const { title, body, isAlarm, target } = message;
    const nowSeconds = Math.floor(this.#clock.now().getTime() / 1000);
    const [status, responseText] = await this.#postJson(
      {
        ':path': `/3/device/${token}`,
        authorization: `bearer ${await this.#tokenCache.getToken()}`,
        'apns-topic': this.#settings.bundleId,
        'apns-push-type': 'alert',
        'apns-collapse-id': target.notificationId,
        'apns-expiration': `${nowSeconds + PUSH_TTL_SECONDS}`,
      },
      {
        aps: {
          alert: { title, body },
          sound: isAlarm ? ALARM_SOUND_FILE : 'default',
          'interruption-level': isAlarm ? 'time-sensitive' : 'active',
        },
        // expo-notifications reads a notification's data from this key.
        body: target,
      },
    );
    if (status === 200) return 'sent';
    const { reason } = JSON.parse(responseText) as { reason: string };
    if (status === 410 || reason === 'BadDeviceToken') return 'unregistered';
    if (reason === 'ExpiredProviderToken') this.#tokenCache.clearToken();
    throw new PushGatewayError('APNs', status, reason);
  }

  async #postJson(
    headers: Record<string, string>,
    payload: object,
  ): Promise<[status: number, responseText: string]> {
    const session = this.#getSession();
    const signal = AbortSignal.timeout(PUSH_TIMEOUT_MS);
    try {
      const stream = session
        .request({ ':method': 'POST', ...headers }, { signal })
        .end(JSON.stringify(payload));
      return await Promise.all([
        once(stream, 'response', { signal }).then(
          ([response]) => (response as { ':status': number })[':status'],
        ),
        text(stream),
      ]);
    } catch (error) {
      session.destroy();
      throw error;
    }
  }

  #getSession(): ClientHttp2Session {
    if (!this.#session || this.#session.closed || this.#session.destroyed) {
      const session = connect(this.#settings.url);
      // Each open stream reports the same failure.
      session.on('error', () => undefined);
      session.setTimeout(IDLE_TIMEOUT_MS, () => session.close());
      this.#session = session;
    }
    return this.#session;
  }

  [Symbol.dispose](): void {
    this.#session?.destroy();
  }
}
