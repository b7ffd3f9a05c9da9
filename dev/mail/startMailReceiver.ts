import { buffer } from 'node:stream/consumers';
import type { MailMessage } from '@sagitta/server/infrastructure/mail/Mailer.ts';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';
import { listenOnLoopback } from '../system/listenOnLoopback.ts';

export interface MailReceiver extends AsyncDisposable {
  smtpUrl: string;
  /** Newest first. */
  messages: MailMessage[];
}

/** Starts an SMTP server on loopback that keeps every message and relays none. */
export async function startMailReceiver(
  onMessage?: (message: MailMessage) => void,
): Promise<MailReceiver> {
  const messages: MailMessage[] = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, { envelope }, callback) {
      buffer(stream)
        .then((source) => PostalMime.parse(source))
        .then(({ subject = '', text = '' }) => {
          for (const { address } of envelope.rcptTo) {
            const message = { to: address, subject, text };
            messages.unshift(message);
            onMessage?.(message);
          }
          callback();
        }, callback);
    },
  });
  const host = await listenOnLoopback(smtpServer);
  return {
    smtpUrl: `smtp://${host}`,
    messages,
    [Symbol.asyncDispose]: () =>
      new Promise((resolve) => smtpServer.close(resolve)),
  };
}
