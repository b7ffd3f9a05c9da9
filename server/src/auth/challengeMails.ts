import { CODE_LIFETIME_MS } from '@sagitta/core/auth/codeLimits.ts';
import type { Language } from '@sagitta/core/auth/schemas.ts';
import { MINUTE_MS } from '@sagitta/core/time/durations.ts';
import type { MailMessage } from '../infrastructure/mail/Mailer.ts';

/** A decoy answers like a real challenge, but its e-mail explains why it has no code. */
export const DECOY_KINDS = [
  'already_registered',
  'not_invited',
  'no_account',
] as const;

export type ChallengeKind =
  'sign_in' | 'registration' | 'reset' | (typeof DECOY_KINDS)[number];

type MailTexts = Record<ChallengeKind, [subject: string, ...body: string[]]>;

const LIFETIME_MINUTES = CODE_LIFETIME_MS / MINUTE_MS;

function buildEnglishTexts(code: string, appUrl: string): MailTexts {
  const validity = `It works once, for ${LIFETIME_MINUTES} minutes. Don’t share it with anyone.`;
  const unrequested = 'If this wasn’t you, you can ignore this message.';
  return {
    sign_in: [
      `${code} is your Sagitta sign-in code`,
      `Your sign-in code is ${code}.`,
      validity,
      'If you didn’t just try to sign in, someone else knows your password. Change it now.',
    ],
    registration: [
      `${code} is your Sagitta confirmation code`,
      `Enter the code ${code} to finish creating your account.`,
      validity,
      unrequested,
    ],
    reset: [
      `${code} is your Sagitta password reset code`,
      `Enter the code ${code} to choose a new password.`,
      validity,
      unrequested,
    ],
    already_registered: [
      'You already have a Sagitta account',
      'Someone tried to create an account with this address, but it already has one.',
      `Sign in, or reset your password, at ${appUrl}`,
      unrequested,
    ],
    not_invited: [
      'You need an invitation to join Sagitta',
      'Someone tried to create an account with this address, but it hasn’t been invited.',
      'Ask your organisation’s admin for an invitation, then try again.',
      unrequested,
    ],
    no_account: [
      'This address has no Sagitta account',
      'Someone asked to reset the password for this address, but it has no account. You may have registered with another address.',
      unrequested,
    ],
  };
}

function buildPolishTexts(code: string, appUrl: string): MailTexts {
  const validity = `Kod jest jednorazowy i ważny przez ${LIFETIME_MINUTES} minut. Nie udostępniaj go nikomu.`;
  const unrequested = 'Jeśli to nie Ty, zignoruj tę wiadomość.';
  return {
    sign_in: [
      `${code} to Twój kod logowania do aplikacji Sagitta`,
      `Twój kod logowania to ${code}.`,
      validity,
      'Jeśli to nie Ty próbujesz się zalogować, ktoś zna Twoje hasło. Zmień je jak najszybciej.',
    ],
    registration: [
      `${code} to Twój kod potwierdzający w aplikacji Sagitta`,
      `Wpisz kod ${code}, aby dokończyć zakładanie konta.`,
      validity,
      unrequested,
    ],
    reset: [
      `${code} to Twój kod do zmiany hasła w aplikacji Sagitta`,
      `Wpisz kod ${code}, aby ustawić nowe hasło.`,
      validity,
      unrequested,
    ],
    already_registered: [
      'Masz już konto w aplikacji Sagitta',
      'Ktoś próbował założyć konto na ten adres, ale takie konto już istnieje.',
      `Zaloguj się lub zresetuj hasło na stronie ${appUrl}`,
      unrequested,
    ],
    not_invited: [
      'Do aplikacji Sagitta potrzebujesz zaproszenia',
      'Ktoś próbował założyć konto na ten adres, ale nie ma dla niego zaproszenia.',
      'Poproś administratora swojej organizacji o zaproszenie i spróbuj ponownie.',
      unrequested,
    ],
    no_account: [
      'Ten adres nie ma konta w aplikacji Sagitta',
      'Ktoś poprosił o zresetowanie hasła dla tego adresu, ale takie konto nie istnieje. Być może Twoje konto jest założone na inny adres.',
      unrequested,
    ],
  };
}

const TEXT_BUILDERS = { en: buildEnglishTexts, pl: buildPolishTexts };

const UNBLOCK_TEXTS: Record<Language, string> = {
  en: 'If Sagitta tells you that there were too many attempts, open this link on the same device. It works for a day. Don’t share it with anyone.',
  pl: 'Jeśli Sagitta informuje o zbyt wielu próbach, otwórz ten link na tym samym urządzeniu. Link jest ważny przez dobę. Nie udostępniaj go nikomu.',
};

/** Holds no text from the requester, who may not own the address. */
export function buildChallengeMail(
  kind: ChallengeKind,
  language: Language,
  {
    code,
    appUrl,
    unblockUrl,
  }: { code: string; appUrl: string; unblockUrl?: string },
): Omit<MailMessage, 'to'> {
  const [subject, ...paragraphs] = TEXT_BUILDERS[language](code, appUrl)[kind];
  if (unblockUrl) paragraphs.push(`${UNBLOCK_TEXTS[language]}\n${unblockUrl}`);
  return { subject, text: paragraphs.join('\n\n') };
}
