import type {
  Mailer,
  MailMessage,
} from '@sagitta/server/infrastructure/mail/Mailer.ts';

export class MemoryMailer implements Mailer {
  /** Newest first. */
  readonly messages: MailMessage[] = [];

  sendMail(message: MailMessage): Promise<void> {
    this.messages.unshift(message);
    return Promise.resolve();
  }
}
