import { buildInvitationPath } from '@sagitta/core/tenants/invitationPath.ts';
import {
  INVITATION_LIFETIME_DAYS,
  type Invitation,
} from '@sagitta/core/tenants/schemas.ts';
import { findUserByEmail } from '../auth/findUserByEmail.ts';
import type {
  Member,
  MemberContext,
} from '../infrastructure/database/contexts.ts';
import { ApiError } from '../infrastructure/http/ApiError.ts';
import {
  consumeAttempt,
  type RateLimit,
} from '../infrastructure/http/rateLimits.ts';
import type { MailMessage } from '../infrastructure/mail/Mailer.ts';
import type { Services } from '../services.ts';
import type { InvitationRow } from './invitations.ts';
import { getTenant } from './tenants.ts';

/** Per user, because one user can create any number of tenants. */
export const INVITATION_RATE_LIMIT: RateLimit = {
  name: 'invitations_per_user',
  maxAttempts: 500,
  windowSeconds: 3600,
};

/** Commits `saveInvitation`, then mails the invitation, so that the admin learns of a failed delivery. */
export async function sendInvitation(
  { services, member }: { services: Services; member: Member },
  saveInvitation: (context: MemberContext) => Promise<InvitationRow>,
): Promise<Invitation> {
  const { database, mailer, config, logger } = services;
  await consumeAttempt(database, [[INVITATION_RATE_LIMIT, member.userId]]);
  const { invitation, tenant } = await database.runInTenantTransaction(
    member,
    async (context) => ({
      invitation: await saveInvitation(context),
      tenant: await getTenant(context),
    }),
  );
  const { email } = invitation;
  const user = await findUserByEmail(database.db, email);
  const appUrl =
    config.PUBLIC_URL +
    buildInvitationPath({ name: user ? 'signIn' : 'register', email });
  try {
    await mailer.sendMail(buildMessage(invitation, tenant.name, appUrl));
  } catch (error) {
    logger.error({ error }, 'invitation mail failed');
    throw new ApiError(
      'invitation_mail_failed',
      'invitation was saved, but the SMTP server did not accept its message',
    );
  }
  return invitation;
}

/** The message holds no secret: signing in proves that the address is the invitee's. */
function buildMessage(
  { email, inviterName, language }: InvitationRow,
  tenantName: string,
  appUrl: string,
): MailMessage {
  const { subject, paragraphs } = {
    en: {
      subject: `Join ${tenantName} on Sagitta`,
      paragraphs: [
        `${inviterName} has invited you to join ${tenantName} on Sagitta.`,
        `Sign in or create an account with ${email}, then accept the invitation:\n${appUrl}`,
        `The invitation is valid for ${INVITATION_LIFETIME_DAYS} days. If you weren’t expecting it, ignore this message.`,
      ],
    },
    pl: {
      subject: `Dołącz do organizacji ${tenantName} w aplikacji Sagitta`,
      paragraphs: [
        `${inviterName} zaprasza Cię do organizacji ${tenantName} w aplikacji Sagitta.`,
        `Zaloguj się lub załóż konto na adres ${email}, a następnie przyjmij zaproszenie:\n${appUrl}`,
        `Zaproszenie jest ważne przez ${INVITATION_LIFETIME_DAYS} dni. Jeśli się go nie spodziewasz, zignoruj tę wiadomość.`,
      ],
    },
  }[language];
  return { to: email, subject, text: paragraphs.join('\n\n') };
}
