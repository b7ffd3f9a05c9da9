import type { AlertMessage } from '@sagitta/core/notifications/alertMessage.ts';
import type {
  PushDestination,
  PushSettings,
} from '@sagitta/core/push/schemas.ts';

export const PUSH_TIMEOUT_MS = 10_000;
/** How long a gateway keeps a message for a device that is offline. */
export const PUSH_TTL_SECONDS = 4 * 3600;

/** `unregistered`: the gateway says that the destination no longer exists. */
export type PushOutcome = 'sent' | 'unregistered';

export interface PushSender {
  settings: PushSettings;
  /** Rejects on a failure that says nothing about the destination. */
  sendPush(
    destination: PushDestination,
    message: AlertMessage,
  ): Promise<PushOutcome>;
}

export class PushGatewayError extends Error {
  /** Repeats the message, which the log omits. */
  readonly code: string;

  constructor(gatewayName: string, status: number, reason = '') {
    super(`${gatewayName} answered ${status} ${reason}`.trim());
    this.code = this.message;
  }
}
