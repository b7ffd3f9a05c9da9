import { createECDH } from 'node:crypto';
import type { AlertMessage } from '@sagitta/core/notifications/alertMessage.ts';
import type { PushSubscription } from 'web-push';
import {
  PUSH_TIMEOUT_MS,
  PUSH_TTL_SECONDS,
  PushGatewayError,
  type PushOutcome,
} from '../PushSender.ts';

/** Web Push (RFC 8030), with encrypted payloads (RFC 8291) and VAPID (RFC 8292). */
export class WebPushGateway {
  readonly publicKey: string;
  readonly #privateKey: string;
  readonly #subject: string;

  constructor(subject: string, privateKey: string) {
    const keyPair = createECDH('prime256v1');
    keyPair.setPrivateKey(privateKey, 'base64url');
    this.publicKey = keyPair.getPublicKey('base64url');
    this.#privateKey = privateKey;
    this.#subject = subject;
  }

  async sendPush(
    subscription: PushSubscription,
    message: AlertMessage,
  ): Promise<PushOutcome> {
    // Loaded on first use, to keep a restart short.
    const { generateRequestDetails } = await import('web-push');
    const { endpoint, method, headers, body } = generateRequestDetails(
      subscription,
      JSON.stringify(message),
      {
        vapidDetails: {
          subject: this.#subject,
          publicKey: this.publicKey,
          privateKey: this.#privateKey,
        },
        TTL: PUSH_TTL_SECONDS,
        urgency: message.isAlarm ? 'high' : 'normal',
      },
    );
    const response = await fetch(endpoint, {
      method,
      headers,
      body: new Uint8Array(body),
      // A redirect could lead outside the accepted push services.
      redirect: 'manual',
      signal: AbortSignal.timeout(PUSH_TIMEOUT_MS),
    });
    await response.body?.cancel();
    if (response.ok) return 'sent';
    if ([404, 410].includes(response.status)) return 'unregistered';
    throw new PushGatewayError('Web Push', response.status);
  }
}
