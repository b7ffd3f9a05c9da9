import type { AlertMessage } from '@sagitta/core/notifications/alertMessage.ts';
import type {
  PushDestination,
  PushSettings,
} from '@sagitta/core/push/schemas.ts';
import type {
  PushOutcome,
  PushSender,
} from '@sagitta/server/push/PushSender.ts';

export class MemoryPushSender implements PushSender {
  /** Like a server without keys, until a test names platforms. */
  settings: PushSettings = { platforms: [], vapidPublicKey: null };
  readonly pushes: { destination: PushDestination; message: AlertMessage }[] =
    [];

  sendPush(
    destination: PushDestination,
    message: AlertMessage,
  ): Promise<PushOutcome> {
    this.pushes.push({ destination, message });
    return Promise.resolve('sent');
  }
}
