import { createTransport } from 'nodemailer';
import { isLoopbackHost } from '../isLoopbackHost.ts';
import type { Mailer, MailMessage } from './Mailer.ts';

const TIMEOUT_MS = 10_000;

export class SmtpMailer implements Mailer {
  readonly #transport;

  constructor(smtpUrl: string, from: string) {
    // nodemailer reads transport options from the URL's query.
    const url = new URL(smtpUrl);
    const isRemote = !isLoopbackHost(url.hostname);
    const defaultOptions = {
      requireTLS: isRemote,
      // A local mail server offers STARTTLS with a certificate for another name.
      'tls.rejectUnauthorized': isRemote,
      connectionTimeout: TIMEOUT_MS,
      greetingTimeout: TIMEOUT_MS,
      socketTimeout: TIMEOUT_MS,
    };
    for (const [name, value] of Object.entries(defaultOptions)) {
      if (!url.searchParams.has(name)) url.searchParams.set(name, `${value}`);
    }
    this.#transport = createTransport(url.href, { from });
  }

  async sendMail(message: MailMessage): Promise<void> {
    await this.#transport.sendMail({ ...message });
  }
}
